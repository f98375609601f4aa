CREATE TABLE "user_achievements" (
	"profile_id" uuid NOT NULL,
	"achievement_id" text NOT NULL,
	"earned_at" timestamp with time zone NOT NULL,
	CONSTRAINT "user_achievements_profile_id_achievement_id_pk" PRIMARY KEY("profile_id","achievement_id")
);
--> statement-breakpoint
ALTER TABLE "user_achievements" ADD CONSTRAINT "user_achievements_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_scores_index" ON "attempts" USING btree ("profile_id","area_code","kind","submitted_at","score_pct","correct_count") WHERE status = 'submitted';