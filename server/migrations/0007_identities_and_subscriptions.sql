CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"profile_id" uuid NOT NULL,
	"plan_id" text NOT NULL,
	"renewal" text NOT NULL,
	"expires_at" timestamp with time zone,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "apple_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"profile_id" uuid NOT NULL,
	"apple_grant" jsonb,
	CONSTRAINT "provider_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_identities" ADD CONSTRAINT "provider_identities_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "subscriptions_profile_id_index" ON "subscriptions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "provider_identities_profile_id_index" ON "provider_identities" USING btree ("profile_id");