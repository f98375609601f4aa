CREATE TABLE "review_events" (
	"profile_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"flashcard_id" uuid NOT NULL,
	"revision_id" uuid NOT NULL,
	"quiz_revision_id" uuid NOT NULL,
	"chosen_index" smallint NOT NULL,
	"correct" boolean NOT NULL,
	"reviewed_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "review_events_profile_id_id_pk" PRIMARY KEY("profile_id","id")
);
--> statement-breakpoint
ALTER TABLE "review_events" ADD CONSTRAINT "review_events_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_events" ADD CONSTRAINT "review_events_flashcard_id_content_items_id_fk" FOREIGN KEY ("flashcard_id") REFERENCES "public"."content_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_events" ADD CONSTRAINT "review_events_revision_id_content_revisions_id_fk" FOREIGN KEY ("revision_id") REFERENCES "public"."content_revisions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_events" ADD CONSTRAINT "review_events_quiz_revision_id_content_revisions_id_fk" FOREIGN KEY ("quiz_revision_id") REFERENCES "public"."content_revisions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "review_events_profile_id_flashcard_id_index" ON "review_events" USING btree ("profile_id","flashcard_id");