CREATE TABLE "resumed_purchases" (
	"request_key" uuid PRIMARY KEY NOT NULL,
	"purchase_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "box_profiles" (
	"name" text PRIMARY KEY NOT NULL,
	"data" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gateway_outages" (
	"ended_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"began_at" timestamp (3) with time zone NOT NULL,
	"away_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_contacts" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"email" text,
	"phone" text,
	"insurer_name" text,
	"insurer_policy" text,
	"insurer_phone" text,
	CONSTRAINT "support_contacts_one_row" CHECK ("support_contacts"."id")
);
--> statement-breakpoint
ALTER TABLE "payments" DROP CONSTRAINT "payments_refId_unique";--> statement-breakpoint
ALTER TABLE "vehicles" DROP CONSTRAINT "vehicles_city_plate";--> statement-breakpoint
ALTER TABLE "alerts" ALTER COLUMN "vehicle_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "bills" ADD COLUMN "promised_credit_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "fingerprint" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "returned_cents" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "news_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "user_id" uuid;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "ref_id" uuid;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "summary" text;--> statement-breakpoint
ALTER TABLE "vehicle_import_batches" ADD COLUMN "staff_id" uuid;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "is_duplicate" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "model" text;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "vin" text;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "imei" text;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "profile" text;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "needs_check" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "retired_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "idle_since" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "handled_by" uuid;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "handled_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "unlocked_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "trip_alerts_on" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "target" jsonb;--> statement-breakpoint
ALTER TABLE "resumed_purchases" ADD CONSTRAINT "resumed_purchases_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_ref_id_index" ON "payments" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_open" ON "purchases" USING btree ("user_id") WHERE "purchases"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_once_per_record" ON "alerts" USING btree ("ref_id","kind") WHERE "alerts"."ref_id" is not null;--> statement-breakpoint
CREATE INDEX "vehicles_plate" ON "vehicles" USING btree ("plate_key");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_vin" ON "vehicles" USING btree ("vin") WHERE "vehicles"."retired_at" is null;--> statement-breakpoint
CREATE INDEX "vehicles_in_hand" ON "vehicles" USING btree ("handled_until") WHERE "vehicles"."handled_by" is not null;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_imei" UNIQUE("imei");