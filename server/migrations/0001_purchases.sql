CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"original_transaction_id" text NOT NULL,
	"user_id" uuid,
	"plan" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"grace_ends_at" timestamp with time zone,
	"event_at" timestamp with time zone NOT NULL,
	CONSTRAINT "purchases_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
ALTER TABLE "store_events" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "store_events" CASCADE;--> statement-breakpoint
ALTER TABLE "entitlements" DROP CONSTRAINT "entitlements_purchase";--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_original_transaction_id_index" ON "purchases" USING btree ("original_transaction_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");