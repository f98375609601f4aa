CREATE TABLE "daily_schedule" (
	"date" date PRIMARY KEY NOT NULL,
	"scenario_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scenario_runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"scenario_id" uuid NOT NULL,
	"revision_id" uuid NOT NULL,
	"status" text DEFAULT 'in_progress' NOT NULL,
	"is_daily" boolean DEFAULT false NOT NULL,
	"claimed_date" date,
	"steps_taken" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"chosen_cause" text,
	"grade" smallint,
	"result" jsonb,
	"grading_attempt" integer DEFAULT 0 NOT NULL,
	"grading_deadline_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"submitted_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "daily_schedule" ADD CONSTRAINT "daily_schedule_scenario_id_content_items_id_fk" FOREIGN KEY ("scenario_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scenario_runs" ADD CONSTRAINT "scenario_runs_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scenario_runs" ADD CONSTRAINT "scenario_runs_scenario_id_content_items_id_fk" FOREIGN KEY ("scenario_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scenario_runs" ADD CONSTRAINT "scenario_runs_revision_id_content_revisions_id_fk" FOREIGN KEY ("revision_id") REFERENCES "public"."content_revisions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "scenario_runs_profile_id_created_at_index" ON "scenario_runs" USING btree ("profile_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "scenario_runs_open_unique" ON "scenario_runs" USING btree ("profile_id","scenario_id") WHERE status = 'in_progress';--> statement-breakpoint
CREATE UNIQUE INDEX "scenario_runs_claim_unique" ON "scenario_runs" USING btree ("profile_id","claimed_date") WHERE claimed_date is not null;--> statement-breakpoint
CREATE INDEX "scenario_runs_grading_deadline_index" ON "scenario_runs" USING btree ("grading_deadline_at") WHERE status = 'grading';