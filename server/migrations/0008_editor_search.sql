ALTER TABLE "content_revisions" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(jsonb_path_query_array(content - 'figure', 'strict $.** ? (@.type() == "string")')::text)) STORED;--> statement-breakpoint
CREATE INDEX "review_events_quiz_revision_id_index" ON "review_events" USING btree ("quiz_revision_id");--> statement-breakpoint
-- With search_text, a question passes the default 2 kB target, and compression would slow every read.
ALTER TABLE "content_revisions" SET (toast_tuple_target = 8160);
