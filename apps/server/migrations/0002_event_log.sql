CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"by" text,
	"staff_id" uuid,
	"user_id" uuid,
	"city_id" uuid,
	"vehicle_id" uuid,
	"trip_id" uuid,
	"lat" double precision,
	"lng" double precision,
	"data" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "trip_points" ADD COLUMN "at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "events_vehicle_id_id_index" ON "events" USING btree ("vehicle_id","id") WHERE "events"."vehicle_id" is not null;--> statement-breakpoint
CREATE INDEX "events_user_id_index" ON "events" USING btree ("user_id") WHERE "events"."user_id" is not null;--> statement-breakpoint
CREATE INDEX "events_city_id_at_index" ON "events" USING btree ("city_id","at");