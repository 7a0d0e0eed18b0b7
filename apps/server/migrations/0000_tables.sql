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
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"action" text NOT NULL,
	"target_id" text,
	"user_id" uuid,
	"details" jsonb,
	"confirmed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"contact_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"request_key" uuid NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid,
	"staff_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "sign_ins_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sign_ins_one_owner" CHECK (num_nonnulls("sign_ins"."user_id", "sign_ins"."staff_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "bills" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"kind" text NOT NULL,
	"total_cents" bigint NOT NULL,
	"credit_cents" bigint NOT NULL,
	"card_cents" bigint NOT NULL,
	"owed_cents" bigint NOT NULL,
	"owed_as" text NOT NULL,
	"waived_cents" bigint NOT NULL,
	"brought_forward_cents" bigint NOT NULL,
	"refunded_cents" bigint NOT NULL,
	"refunded_to_credit_cents" bigint NOT NULL,
	"refunded_to_card_cents" bigint NOT NULL,
	"payment_id" uuid,
	CONSTRAINT "bills_add_up" CHECK ("bills"."total_cents" = "bills"."credit_cents" + "bills"."card_cents" + "bills"."owed_cents" + "bills"."waived_cents"),
	CONSTRAINT "bills_refund_within_total" CHECK ("bills"."refunded_cents" <= "bills"."total_cents")
);
--> statement-breakpoint
CREATE TABLE "card_refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"payment_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"status" text NOT NULL,
	"stripe_refund_id" text,
	"due_at" timestamp (3) with time zone,
	"attempts" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"type" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"credit_cents" bigint,
	"ref_id" uuid NOT NULL,
	"key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallet_transactions_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"customer_id" text NOT NULL,
	"token" text NOT NULL,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"exp_month" integer NOT NULL,
	"exp_year" integer NOT NULL,
	"is_default" boolean DEFAULT false NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "cards_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "stripe_customers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"customer_id" text NOT NULL,
	CONSTRAINT "stripe_customers_customerId_unique" UNIQUE("customer_id")
);
--> statement-breakpoint
CREATE TABLE "stripe_removals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"stripe_id" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"attempts" integer DEFAULT 0 NOT NULL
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
CREATE TABLE "damage_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"part" text NOT NULL,
	"description" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "vehicle_import_batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"city_id" uuid NOT NULL,
	"rows" json NOT NULL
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
	"plate_key" text NOT NULL,
	"type" text NOT NULL,
	"state" text NOT NULL,
	"full_range_km" double precision NOT NULL,
	"placed_lat" double precision NOT NULL,
	"placed_lng" double precision NOT NULL,
	"placed_battery_pct" integer NOT NULL,
	CONSTRAINT "vehicles_city_plate" UNIQUE("city_id","plate_key")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"posting_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"account" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"ref_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"credit_cents" bigint DEFAULT 0 NOT NULL,
	"pending_cents" bigint DEFAULT 0 NOT NULL,
	"debt_cents" bigint DEFAULT 0 NOT NULL,
	"carried_cents" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "wallets_user_id_currency_pk" PRIMARY KEY("user_id","currency"),
	CONSTRAINT "wallets_not_negative" CHECK (least("wallets"."credit_cents", "wallets"."pending_cents", "wallets"."debt_cents", "wallets"."carried_cents") >= 0)
);
--> statement-breakpoint
CREATE TABLE "licence_holders" (
	"fingerprint" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "licences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"number" text NOT NULL,
	"fingerprint" text NOT NULL,
	"expiry" date NOT NULL,
	"categories" text[] NOT NULL,
	"front_key" text NOT NULL,
	"back_key" text NOT NULL,
	"status" text NOT NULL,
	"reject_reason" text,
	"reviewed_birth_date" date,
	"reviewed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "long_rentals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"point_id" uuid NOT NULL,
	"model" text NOT NULL,
	"categories" text[] NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"currency" text NOT NULL,
	"price_cents" integer NOT NULL,
	"late_cancel_fee_cents" integer NOT NULL,
	"refund_cents" integer DEFAULT 0 NOT NULL,
	"terms_version" integer NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"text" jsonb NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"last_token" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"text" jsonb NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"channel" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"receipt_id" text,
	"receipt_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"price_cents" bigint NOT NULL,
	"bonus_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pass_offers" (
	"currency" text NOT NULL,
	"duration_hours" integer NOT NULL,
	"price_cents" bigint NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "pass_offers_currency_duration_hours_pk" PRIMARY KEY("currency","duration_hours")
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"duration_hours" integer NOT NULL,
	"price_cents" bigint NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"purpose" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"status" text NOT NULL,
	"customer_id" text NOT NULL,
	"card_token" text NOT NULL,
	"card_brand" text,
	"card_last4" text,
	"intent_id" text,
	"client_secret" text,
	"expires_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	"attempts" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_refId_unique" UNIQUE("ref_id")
);
--> statement-breakpoint
CREATE TABLE "loose_photos" (
	"key" text PRIMARY KEY NOT NULL,
	"remove_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"credit_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"valid_to" timestamp (3) with time zone NOT NULL,
	"max_uses_per_user" integer NOT NULL,
	"published_at" timestamp (3) with time zone,
	"notified_at" timestamp (3) with time zone,
	CONSTRAINT "promotions_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"promotion_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"licence_fingerprint" text
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"kind" text NOT NULL,
	"item" text NOT NULL,
	"price_cents" bigint NOT NULL,
	"status" text NOT NULL,
	"request_key" uuid NOT NULL,
	CONSTRAINT "purchases_requestKey_unique" UNIQUE("request_key")
);
--> statement-breakpoint
CREATE TABLE "first_fares" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"licence_fingerprint" text NOT NULL,
	"referrer_id" uuid,
	CONSTRAINT "first_fares_userId_unique" UNIQUE("user_id"),
	CONSTRAINT "first_fares_licenceFingerprint_unique" UNIQUE("licence_fingerprint")
);
--> statement-breakpoint
CREATE TABLE "referral_rewards" (
	"currency" text PRIMARY KEY NOT NULL,
	"reward_cents" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rental_days" (
	"point_id" uuid NOT NULL,
	"model" text NOT NULL,
	"day" date NOT NULL,
	"booked" integer NOT NULL,
	"stock" integer NOT NULL,
	CONSTRAINT "rental_days_point_id_model_day_pk" PRIMARY KEY("point_id","model","day"),
	CONSTRAINT "rental_days_within_stock" CHECK ("rental_days"."booked" between 0 and "rental_days"."stock")
);
--> statement-breakpoint
CREATE TABLE "rental_offers" (
	"point_id" uuid NOT NULL,
	"model" text NOT NULL,
	"day_cents" integer NOT NULL,
	"month_cents" integer NOT NULL,
	"categories" text[] NOT NULL,
	"stock" integer NOT NULL,
	CONSTRAINT "rental_offers_point_id_model_pk" PRIMARY KEY("point_id","model")
);
--> statement-breakpoint
CREATE TABLE "rental_points" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"opens_at" text NOT NULL,
	"closes_at" text NOT NULL,
	"late_cancel_fee_days" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"request_key" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"status" text NOT NULL,
	"holding" boolean NOT NULL,
	"unused" boolean DEFAULT false NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"reminded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"terms_version" integer,
	"given" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"phone" text,
	"name" text,
	"birth_date" date,
	"language" text NOT NULL,
	"referral_code" text NOT NULL,
	"referred_by" uuid,
	"notifications_on" boolean DEFAULT false NOT NULL,
	"accepted_terms_version" integer,
	"blocked_reason" text,
	"search_terms" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_referralCode_unique" UNIQUE("referral_code")
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"version" integer PRIMARY KEY NOT NULL,
	"texts" jsonb NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_points" (
	"trip_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "trip_points_trip_id_version_pk" PRIMARY KEY("trip_id","version")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"reservation_id" uuid,
	"user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"city_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"vehicle_type" text NOT NULL,
	"currency" text NOT NULL,
	"tariff" jsonb NOT NULL,
	"terms_version" integer NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"start_at" timestamp (3) with time zone,
	"end_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"end_reason" text,
	"pauses" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"timeline" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"request" jsonb,
	"parking" jsonb,
	"relock_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	"report_ordinal" bigint NOT NULL,
	"locked" boolean DEFAULT true NOT NULL,
	"spot" jsonb,
	"moved_at" timestamp (3) with time zone NOT NULL,
	"idle_since" timestamp (3) with time zone NOT NULL,
	"distance_m" double precision DEFAULT 0 NOT NULL,
	"start_lat" double precision,
	"start_lng" double precision,
	"cost_cents" integer DEFAULT 0 NOT NULL,
	"paused_seconds" integer DEFAULT 0 NOT NULL,
	"pass_id" uuid,
	"receipt" jsonb,
	"photo_key" text,
	"photo_slid_at" timestamp (3) with time zone,
	"photo_due_at" timestamp (3) with time zone,
	"photo_review" jsonb,
	"dispute" jsonb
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
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_refunds" ADD CONSTRAINT "card_refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_transactions" ADD CONSTRAINT "wallet_transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stripe_customers" ADD CONSTRAINT "stripe_customers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "city_zones" ADD CONSTRAINT "city_zones_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD CONSTRAINT "damage_reports_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicle_import_batches" ADD CONSTRAINT "vehicle_import_batches_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licence_holders" ADD CONSTRAINT "licence_holders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licences" ADD CONSTRAINT "licences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD CONSTRAINT "long_rentals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "long_rentals" ADD CONSTRAINT "long_rentals_point_id_rental_points_id_fk" FOREIGN KEY ("point_id") REFERENCES "public"."rental_points"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_promotion_id_promotions_id_fk" FOREIGN KEY ("promotion_id") REFERENCES "public"."promotions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "first_fares" ADD CONSTRAINT "first_fares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "first_fares" ADD CONSTRAINT "first_fares_referrer_id_users_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rental_days" ADD CONSTRAINT "rental_days_point_id_rental_points_id_fk" FOREIGN KEY ("point_id") REFERENCES "public"."rental_points"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rental_offers" ADD CONSTRAINT "rental_offers_point_id_rental_points_id_fk" FOREIGN KEY ("point_id") REFERENCES "public"."rental_points"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_referred_by_users_id_fk" FOREIGN KEY ("referred_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_points" ADD CONSTRAINT "trip_points_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_once_per_trip" ON "alerts" USING btree ("trip_id","kind") WHERE "alerts"."trip_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_once_per_condition" ON "alerts" USING btree ("kind","vehicle_id") WHERE "alerts"."trip_id" is null and "alerts"."cured_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_open" ON "alerts" USING btree ("id") WHERE "alerts"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_open_by_kind" ON "alerts" USING btree ("kind","id") WHERE "alerts"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "audit_entries_user_id_index" ON "audit_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "one_time_codes_expires_at_index" ON "one_time_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_staff_id_index" ON "sign_ins" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "bills_owed" ON "bills" USING btree ("user_id") WHERE "bills"."owed_cents" > 0;--> statement-breakpoint
CREATE INDEX "card_refunds_due" ON "card_refunds" USING btree ("due_at") WHERE "card_refunds"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "wallet_transactions_user_id_id_index" ON "wallet_transactions" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "wallet_transactions_created_at_id_index" ON "wallet_transactions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "cards_user_id_index" ON "cards" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cards_one_default" ON "cards" USING btree ("user_id") WHERE "cards"."is_default";--> statement-breakpoint
CREATE INDEX "stripe_removals_due_at_index" ON "stripe_removals" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "damage_reports_by_trip" ON "damage_reports" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "damage_reports_open" ON "damage_reports" USING btree ("id") WHERE "damage_reports"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "licence_holders_user_id_index" ON "licence_holders" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "licences_user_id_status_index" ON "licences" USING btree ("user_id","status");--> statement-breakpoint
CREATE INDEX "licences_queue_index" ON "licences" USING btree ("id") WHERE "licences"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "long_rentals_user_id_id_index" ON "long_rentals" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "long_rentals_point_id_id_index" ON "long_rentals" USING btree ("point_id","id");--> statement-breakpoint
CREATE INDEX "long_rentals_status_id_index" ON "long_rentals" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "notices_channel_due_at_index" ON "notices" USING btree ("channel","due_at");--> statement-breakpoint
CREATE INDEX "notices_user_id_index" ON "notices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_sign_in_id_index" ON "push_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_receipt_due_at_index" ON "push_tokens" USING btree ("receipt_due_at");--> statement-breakpoint
CREATE INDEX "passes_user_id_end_at_index" ON "passes" USING btree ("user_id","end_at");--> statement-breakpoint
CREATE INDEX "payments_user_id_index" ON "payments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_open" ON "payments" USING btree ("user_id") WHERE "payments"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_due" ON "payments" USING btree ("due_at") WHERE "payments"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "loose_photos_remove_at_index" ON "loose_photos" USING btree ("remove_at");--> statement-breakpoint
CREATE INDEX "promotions_valid_to_index" ON "promotions" USING btree ("valid_to") WHERE "promotions"."published_at" is not null;--> statement-breakpoint
CREATE INDEX "redemptions_user_id_index" ON "redemptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "redemptions_promotion_id_licence_fingerprint_index" ON "redemptions" USING btree ("promotion_id","licence_fingerprint");--> statement-breakpoint
CREATE INDEX "first_fares_referrer_id_index" ON "first_fares" USING btree ("referrer_id");--> statement-breakpoint
CREATE INDEX "rental_days_day_index" ON "rental_days" USING btree ("day");--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_request" ON "reservations" USING btree ("request_key");--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_one_per_rider" ON "reservations" USING btree ("user_id") WHERE "reservations"."holding";--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_one_per_vehicle" ON "reservations" USING btree ("vehicle_id") WHERE "reservations"."holding";--> statement-breakpoint
CREATE INDEX "reservations_by_rider" ON "reservations" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "reservations_active" ON "reservations" USING btree ("expires_at") WHERE "reservations"."status" = 'active';--> statement-breakpoint
CREATE INDEX "consents_user_id_index" ON "consents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin (array_to_tsvector("search_terms"));--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_per_reservation" ON "trips" USING btree ("reservation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "trips_live_by_vehicle" ON "trips" USING btree ("vehicle_id") WHERE "trips"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "trips_by_rider" ON "trips" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "trips_by_vehicle" ON "trips" USING btree ("vehicle_id","id");--> statement-breakpoint
CREATE INDEX "trips_by_city" ON "trips" USING btree ("city_id","id");--> statement-breakpoint
CREATE INDEX "trips_live" ON "trips" USING btree ("id") WHERE "trips"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "trips_closed" ON "trips" USING btree ("closed_at","id") WHERE "trips"."closed_at" is not null;--> statement-breakpoint
CREATE INDEX "trips_takings" ON "trips" USING btree ("city_id","closed_at","cost_cents") WHERE "trips"."closed_at" is not null and "trips"."start_at" is not null;--> statement-breakpoint
CREATE INDEX "trips_due" ON "trips" USING btree ("due_at") WHERE "trips"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "trips_photo_due" ON "trips" USING btree ("photo_due_at") WHERE "trips"."photo_due_at" is not null;--> statement-breakpoint
CREATE INDEX "trips_photo_unreviewed" ON "trips" USING btree ("id") WHERE "trips"."photo_key" is not null and "trips"."photo_review" is null;--> statement-breakpoint
CREATE INDEX "trips_disputed" ON "trips" USING btree ("id") WHERE "trips"."state" = 'disputed';--> statement-breakpoint
CREATE INDEX "changes_xid_index" ON "changes" USING btree ("xid");--> statement-breakpoint
CREATE INDEX "idempotent_requests_owner_id_index" ON "idempotent_requests" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "idempotent_requests_expires_at_index" ON "idempotent_requests" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "rate_counters_expires_at_index" ON "rate_counters" USING btree ("expires_at");