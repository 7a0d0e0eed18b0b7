CREATE TABLE "outages" (
	"ended_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"began_at" timestamp (3) with time zone NOT NULL,
	"away_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_pulse" (
	"id" integer PRIMARY KEY NOT NULL,
	"alive_at" timestamp (3) with time zone NOT NULL,
	"served_at" timestamp (3) with time zone NOT NULL,
	"away_ms" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "best_price_offers" (
	"currency" text PRIMARY KEY NOT NULL,
	"is_on" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "vehicle_reports" ALTER COLUMN "ordinal" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "damage_reports" ALTER COLUMN "trip_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ALTER COLUMN "report_ordinal" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "passes" ADD COLUMN "is_earned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle_reports" ADD COLUMN "is_located" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle_reports" ADD COLUMN "timing" jsonb;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "is_withdrawn" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD COLUMN "user_id" uuid;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD COLUMN "vehicle_id" uuid;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD COLUMN "is_free" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD COLUMN "photo_key" text;--> statement-breakpoint
ALTER TABLE "reservations" ADD COLUMN "tariff" jsonb;--> statement-breakpoint
ALTER TABLE "reservations" ADD COLUMN "cancel_reason" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "reserved_tariff" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "best_price" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "last_report" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "track" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "ridden_unseen" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "without_connection" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "reported_parts" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "free_within_m" double precision;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "fare_review" text;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD CONSTRAINT "damage_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD CONSTRAINT "damage_reports_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "damage_reports_by_rider" ON "damage_reports" USING btree ("user_id","created_at");--> statement-breakpoint
-- Terms are written at the first start, so they tell an upgrade from a new installation.
INSERT INTO "best_price_offers" ("currency", "is_on")
SELECT unnest(ARRAY['EUR', 'GBP', 'CHF', 'DKK', 'SEK', 'NOK', 'PLN', 'RON', 'CZK', 'HUF']), false
WHERE EXISTS (SELECT FROM "terms");--> statement-breakpoint
-- 1.0 kept no pulse. The last report that it saved says when it last ran, as in a restored backup.
INSERT INTO "service_pulse" ("id", "alive_at", "served_at")
SELECT 1, max("reported_at"), max("reported_at") FROM "vehicle_reports" HAVING count(*) > 0;
