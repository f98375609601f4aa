CREATE TABLE "active_players" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"match_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "match_connections" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"connection_id" uuid NOT NULL,
	"session_id" uuid,
	"process_id" uuid NOT NULL,
	"disconnected_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mode" text NOT NULL,
	"code" text,
	"area_code" text,
	"host_id" uuid,
	"guest_id" uuid,
	"host_elo" integer NOT NULL,
	"guest_elo" integer DEFAULT 1000 NOT NULL,
	"revision_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"phase" text,
	"deadline_at" timestamp with time zone NOT NULL,
	"closed_round_count" smallint DEFAULT 0 NOT NULL,
	"choices" jsonb DEFAULT '[{},{}]'::jsonb NOT NULL,
	"scores" smallint[] DEFAULT '{0,0}' NOT NULL,
	"winner_seat" smallint,
	"elo_delta" smallint[] DEFAULT '{0,0}' NOT NULL,
	"end_reason" text,
	"created_at" timestamp with time zone NOT NULL,
	"finished_at" timestamp with time zone,
	"version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "process_leases" (
	"process_id" uuid PRIMARY KEY NOT NULL,
	"renewed_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rating_counts" (
	"elo" integer PRIMARY KEY NOT NULL,
	"player_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"elo" integer DEFAULT 1000 NOT NULL,
	"best_elo" integer DEFAULT 1000 NOT NULL,
	"matches" integer DEFAULT 0 NOT NULL,
	"wins" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "active_players" ADD CONSTRAINT "active_players_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "active_players" ADD CONSTRAINT "active_players_match_id_matches_id_fk" FOREIGN KEY ("match_id") REFERENCES "public"."matches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_connections" ADD CONSTRAINT "match_connections_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_connections" ADD CONSTRAINT "match_connections_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_host_id_profiles_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matches" ADD CONSTRAINT "matches_guest_id_profiles_id_fk" FOREIGN KEY ("guest_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "active_players_match_id_index" ON "active_players" USING btree ("match_id");--> statement-breakpoint
CREATE INDEX "match_connections_session_id_index" ON "match_connections" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "match_connections_disconnected_at_index" ON "match_connections" USING btree ("disconnected_at") WHERE "match_connections"."disconnected_at" is not null;--> statement-breakpoint
CREATE INDEX "matches_host_id_finished_at_index" ON "matches" USING btree ("host_id","finished_at");--> statement-breakpoint
CREATE INDEX "matches_guest_id_finished_at_index" ON "matches" USING btree ("guest_id","finished_at");--> statement-breakpoint
CREATE UNIQUE INDEX "matches_code_unique" ON "matches" USING btree ("code") WHERE "matches"."code" is not null;--> statement-breakpoint
CREATE INDEX "matches_active_index" ON "matches" USING btree ("status","deadline_at") WHERE status in ('waiting', 'live');--> statement-breakpoint
CREATE INDEX "matches_unplayed_index" ON "matches" USING btree ("created_at") WHERE end_reason in ('expired', 'withdrawn');--> statement-breakpoint
CREATE INDEX "ratings_leaderboard_index" ON "ratings" USING btree ("elo","profile_id") WHERE matches > 0;