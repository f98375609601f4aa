CREATE TABLE "attempt_answers" (
	"attempt_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"revision_id" uuid NOT NULL,
	"chosen_index" smallint,
	"flagged" boolean NOT NULL,
	"changed_at" timestamp with time zone,
	"correct" boolean,
	CONSTRAINT "attempt_answers_attempt_id_question_id_pk" PRIMARY KEY("attempt_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "attempt_focus_stats" (
	"attempt_id" uuid NOT NULL,
	"focus_area_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	"answered_count" smallint NOT NULL,
	"correct_count" smallint NOT NULL,
	CONSTRAINT "attempt_focus_stats_attempt_id_focus_area_id_pk" PRIMARY KEY("attempt_id","focus_area_id")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"area_code" text NOT NULL,
	"kind" text NOT NULL,
	"target" jsonb,
	"revision_ids" uuid[] NOT NULL,
	"status" text DEFAULT 'in_progress' NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"deadline_at" timestamp with time zone,
	"submitted_at" timestamp with time zone,
	"score_pct" smallint,
	"correct_count" smallint,
	"current_index" smallint DEFAULT 0 NOT NULL,
	"time_zone" text NOT NULL,
	"free_test_number" smallint,
	"is_amendable" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"session_token_hash" text PRIMARY KEY NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"parent_refresh_hash" text,
	"session_id" uuid NOT NULL,
	"session_token_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "session_tokens_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"last_used_refresh_hash" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttle_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "areas" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"full_test_length" integer NOT NULL,
	"time_limit_min" integer NOT NULL,
	"blueprint_edition" text NOT NULL,
	"content_version" integer DEFAULT 1 NOT NULL,
	"is_edited" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"revision_id" uuid NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"is_edited" boolean NOT NULL,
	CONSTRAINT "content_items_kind_key_unique" UNIQUE("kind","key")
);
--> statement-breakpoint
CREATE TABLE "content_revisions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"item_id" uuid NOT NULL,
	"revision_number" integer NOT NULL,
	"area_code" text NOT NULL,
	"focus_area_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"editor_id" uuid,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "content_revisions_number_unique" UNIQUE("item_id","revision_number")
);
--> statement-breakpoint
CREATE TABLE "drawings" (
	"id" text PRIMARY KEY NOT NULL,
	"svg" text NOT NULL,
	"is_edited" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "focus_areas" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"area_code" text NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"question_count" integer NOT NULL,
	"topics" text[] NOT NULL,
	CONSTRAINT "focus_areas_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"free_cases_used" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "card_reviews" (
	"profile_id" uuid NOT NULL,
	"flashcard_id" uuid NOT NULL,
	"box" smallint NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"last_result" boolean NOT NULL,
	CONSTRAINT "card_reviews_profile_id_flashcard_id_pk" PRIMARY KEY("profile_id","flashcard_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"display_name" text NOT NULL,
	"role" text DEFAULT 'student' NOT NULL,
	"target_areas" text[] DEFAULT '{}' NOT NULL,
	"exam_date" date,
	"reminder_on" boolean DEFAULT false NOT NULL,
	"reminder_time" text DEFAULT '19:00' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "activity_days" (
	"profile_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "activity_days_profile_id_local_date_time_zone_pk" PRIMARY KEY("profile_id","local_date","time_zone")
);
--> statement-breakpoint
CREATE TABLE "question_history" (
	"profile_id" uuid NOT NULL,
	"area_code" text NOT NULL,
	"question_id" uuid NOT NULL,
	"last_seen_at" timestamp with time zone,
	"marked_at" timestamp with time zone,
	"is_missed" boolean DEFAULT false NOT NULL,
	"is_saved" boolean DEFAULT false NOT NULL,
	CONSTRAINT "question_history_profile_id_area_code_question_id_pk" PRIMARY KEY("profile_id","area_code","question_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"revision_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"comment" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "attempt_answers" ADD CONSTRAINT "attempt_answers_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_focus_stats" ADD CONSTRAINT "attempt_focus_stats_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_revisions" ADD CONSTRAINT "content_revisions_item_id_content_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "content_revisions" ADD CONSTRAINT "content_revisions_focus_area_id_focus_areas_id_fk" FOREIGN KEY ("focus_area_id") REFERENCES "public"."focus_areas"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "focus_areas" ADD CONSTRAINT "focus_areas_area_code_areas_code_fk" FOREIGN KEY ("area_code") REFERENCES "public"."areas"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_reviews" ADD CONSTRAINT "card_reviews_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_reviews" ADD CONSTRAINT "card_reviews_flashcard_id_content_items_id_fk" FOREIGN KEY ("flashcard_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_days" ADD CONSTRAINT "activity_days_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_history" ADD CONSTRAINT "question_history_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_revision_id_content_revisions_id_fk" FOREIGN KEY ("revision_id") REFERENCES "public"."content_revisions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempt_answers_revision_id_index" ON "attempt_answers" USING btree ("revision_id");--> statement-breakpoint
CREATE INDEX "attempt_focus_stats_profile_id_submitted_at_index" ON "attempt_focus_stats" USING btree ("profile_id","submitted_at");--> statement-breakpoint
CREATE INDEX "attempts_profile_id_submitted_at_index" ON "attempts" USING btree ("profile_id","submitted_at");--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_open_full_unique" ON "attempts" USING btree ("profile_id","area_code") WHERE kind = 'full' and status = 'in_progress';--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_free_test_unique" ON "attempts" USING btree ("profile_id","area_code","free_test_number") WHERE free_test_number is not null;--> statement-breakpoint
CREATE INDEX "attempts_open_untimed_index" ON "attempts" USING btree ("profile_id") WHERE kind <> 'full' and status = 'in_progress';--> statement-breakpoint
CREATE INDEX "attempts_open_deadline_index" ON "attempts" USING btree ("deadline_at") WHERE status = 'in_progress' and deadline_at is not null;--> statement-breakpoint
CREATE INDEX "session_tokens_session_id_index" ON "session_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_profile_id_index" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "content_revisions_area_code_index" ON "content_revisions" USING btree ("area_code");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_unique" ON "reports" USING btree ("profile_id","subject_id","reason","comment") WHERE "reports"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "reports_profile_id_index" ON "reports" USING btree ("profile_id");