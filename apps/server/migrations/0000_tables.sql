CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"trip_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"cured_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"centre_lat" double precision NOT NULL,
	"centre_lng" double precision NOT NULL,
	"min_age" integer NOT NULL,
	"tariffs" jsonb NOT NULL,
	"settings" jsonb NOT NULL,
	"zones_version" integer DEFAULT 0 NOT NULL,
	"source" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cities_source_unique" UNIQUE("source")
);
--> statement-breakpoint
CREATE TABLE "city_zones" (
	"city_id" uuid PRIMARY KEY NOT NULL,
	"json" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicle_reports" (
	"vehicle_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"battery_pct" integer NOT NULL,
	"locked" boolean NOT NULL,
	"speed_kmh" double precision NOT NULL,
	"ordinal" bigint NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"public_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"city_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"type" text NOT NULL,
	"state" text NOT NULL,
	"full_range_km" double precision NOT NULL,
	"placed_lat" double precision NOT NULL,
	"placed_lng" double precision NOT NULL,
	"placed_battery_pct" integer NOT NULL,
	CONSTRAINT "vehicles_city_plate" UNIQUE("city_id","plate")
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"topic" text NOT NULL,
	"key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotent_requests" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"leased_until" timestamp (3) with time zone NOT NULL,
	"status" integer,
	"body" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "city_zones" ADD CONSTRAINT "city_zones_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_once_per_trip" ON "alerts" USING btree ("trip_id","kind") WHERE "alerts"."trip_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_once_per_condition" ON "alerts" USING btree ("kind","vehicle_id") WHERE "alerts"."trip_id" is null and "alerts"."cured_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_open" ON "alerts" USING btree ("id") WHERE "alerts"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_open_by_kind" ON "alerts" USING btree ("kind","id") WHERE "alerts"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "changes_xid_index" ON "changes" USING btree ("xid");--> statement-breakpoint
CREATE INDEX "idempotent_requests_owner_id_index" ON "idempotent_requests" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "idempotent_requests_expires_at_index" ON "idempotent_requests" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "rate_counters_expires_at_index" ON "rate_counters" USING btree ("expires_at");