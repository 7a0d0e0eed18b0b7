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
CREATE TABLE "broker_revocations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gateway_outages" (
	"ended_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"began_at" timestamp (3) with time zone NOT NULL,
	"away_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trail_points" (
	"id" uuid PRIMARY KEY NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"city_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "licence_blocks" (
	"fingerprint" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"contact" jsonb NOT NULL,
	"message" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rental_extensions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"price_cents" integer NOT NULL,
	"status" text NOT NULL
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
ALTER TABLE "alerts" ADD COLUMN "call_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "called_at" timestamp (3) with time zone;--> statement-breakpoint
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
ALTER TABLE "vehicles" ADD COLUMN "is_picked_up" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "has_alarm" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "licences" ADD COLUMN "new_details" jsonb;--> statement-breakpoint
ALTER TABLE "staff_members" ADD COLUMN "is_on_call" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "staff_members" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_chosen_language" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "trip_alerts_on" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "expiry_warned_on" date;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "target" jsonb;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "contact" jsonb;--> statement-breakpoint
ALTER TABLE "promotions" ADD COLUMN "titles" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "cancelled_as" text;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "awaited_from" date;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "is_reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "is_overdue" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "attempts" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "plate" text;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "picked_up_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "pick_up_mileage_km" integer;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "pick_up_condition" text;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "returned_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "return_mileage_km" integer;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD COLUMN "return_condition" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "refunds" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "resumed_purchases" ADD CONSTRAINT "resumed_purchases_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licence_blocks" ADD CONSTRAINT "licence_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rental_extensions" ADD CONSTRAINT "rental_extensions_booking_id_long_rentals_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."long_rentals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "trail_points_vehicle_id_id_index" ON "trail_points" USING btree ("vehicle_id","id");--> statement-breakpoint
CREATE INDEX "trail_points_city_id_at_index" ON "trail_points" USING btree ("city_id","at");--> statement-breakpoint
CREATE INDEX "licence_blocks_user_id_index" ON "licence_blocks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rental_extensions_booking_id_index" ON "rental_extensions" USING btree ("booking_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rental_extensions_one_open" ON "rental_extensions" USING btree ("booking_id") WHERE "rental_extensions"."status" = 'open';--> statement-breakpoint
CREATE INDEX "payments_ref_id_index" ON "payments" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_open" ON "purchases" USING btree ("user_id") WHERE "purchases"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_once_per_record" ON "alerts" USING btree ("ref_id","kind") WHERE "alerts"."ref_id" is not null;--> statement-breakpoint
CREATE INDEX "alerts_to_call" ON "alerts" USING btree ("call_at") WHERE "alerts"."call_at" is not null and "alerts"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_called" ON "alerts" USING btree ("called_at") WHERE "alerts"."called_at" is not null;--> statement-breakpoint
CREATE INDEX "vehicles_plate" ON "vehicles" USING btree ("plate_key");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_vin" ON "vehicles" USING btree ("vin") WHERE "vehicles"."retired_at" is null;--> statement-breakpoint
CREATE INDEX "vehicles_in_hand" ON "vehicles" USING btree ("handled_until") WHERE "vehicles"."handled_by" is not null;--> statement-breakpoint
CREATE INDEX "licences_expiry_index" ON "licences" USING btree ("expiry") WHERE "licences"."status" = 'approved';--> statement-breakpoint
CREATE INDEX "long_rentals_by_reference" ON "long_rentals" USING btree (right("id"::text, 8));--> statement-breakpoint
CREATE INDEX "long_rentals_due" ON "long_rentals" USING btree ("due_at") WHERE "long_rentals"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "long_rentals_overdue" ON "long_rentals" USING btree ("point_id","model") WHERE "long_rentals"."is_overdue";--> statement-breakpoint
CREATE INDEX "damage_reports_by_vehicle" ON "damage_reports" USING btree ("vehicle_id","id");--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_imei" UNIQUE("imei");