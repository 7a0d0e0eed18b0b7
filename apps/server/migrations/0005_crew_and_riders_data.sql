-- Fills what 0004 added, for data that is already stored.
-- One switch governed every push, so each rider goes on getting what they got.
UPDATE "users" SET "trip_alerts_on" = false WHERE NOT "notifications_on";--> statement-breakpoint

UPDATE vehicles SET plate_key = translate(plate_key, ' .·‐‑–—-', '');--> statement-breakpoint
-- Of the vehicles that share a plate, the one that is ridden or was heard from last stays rentable.
UPDATE vehicles SET is_duplicate = true FROM (
  SELECT id, row_number() OVER (
    PARTITION BY plate_key
    ORDER BY state IN ('reserved', 'in_trip') DESC, state = 'maintenance', reported_at DESC NULLS LAST, id DESC
  ) AS place
  FROM vehicles LEFT JOIN vehicle_reports ON vehicle_id = id
) AS ranked WHERE ranked.id = vehicles.id AND place > 1;--> statement-breakpoint
CREATE UNIQUE INDEX vehicles_rented_plate ON vehicles (plate_key) WHERE retired_at IS NULL AND NOT is_duplicate;--> statement-breakpoint
UPDATE vehicles SET idle_since = ended_at FROM (
  SELECT vehicle_id, max(end_at) AS ended_at FROM trips WHERE end_at IS NOT NULL GROUP BY vehicle_id
) AS ridden WHERE ridden.vehicle_id = vehicles.id;--> statement-breakpoint
-- A purchase now says why it failed.
UPDATE "purchases" SET "status" = CASE
  WHEN EXISTS (SELECT FROM "payments" WHERE "ref_id" = "purchases"."id" AND "status" IN ('declined', 'too_small'))
  THEN 'declined' ELSE 'cancelled' END
WHERE "status" = 'failed';--> statement-breakpoint
-- A pass that is still unpaid gets its deadline.
UPDATE "payments" SET "expires_at" = "created_at" + interval '15 minutes'
WHERE "purpose" = 'pass' AND "due_at" IS NOT NULL AND "expires_at" IS NULL;--> statement-breakpoint
-- Charges that came after nothing was owed, and the refunds of any excess, had no row.
INSERT INTO "wallet_transactions" ("id", "user_id", "currency", "type", "amount_cents", "credit_cents", "ref_id", "created_at")
SELECT p."id", p."user_id", p."currency", 'late_charge',
  coalesce((SELECT sum("card_cents") FROM "bills" WHERE "payment_id" = p."id"), 0) - p."amount_cents", 0, p."id", p."created_at"
FROM "payments" p
WHERE p."status" = 'succeeded'
  AND NOT EXISTS (SELECT FROM "bills" WHERE "id" = p."ref_id" AND "payment_id" = p."id" AND "owed_as" = 'pending' AND "card_cents" > 0)
  AND NOT EXISTS (SELECT FROM "wallet_transactions" WHERE "ref_id" = p."id" AND "type" = 'debt');--> statement-breakpoint
INSERT INTO "wallet_transactions" ("id", "user_id", "currency", "type", "amount_cents", "credit_cents", "ref_id", "created_at")
SELECT r."id", p."user_id", p."currency", 'refund', r."amount_cents", 0, p."id", r."created_at"
FROM "card_refunds" r JOIN "payments" p ON p."id" = r."payment_id"
ON CONFLICT DO NOTHING;--> statement-breakpoint
-- A booking's purchase names the whole stay, so that booking it again resumes it.
UPDATE "purchases" SET "item" = concat_ws(' ', r."point_id", r."model", to_char(r."start_date", 'YYYY-MM-DD'), to_char(r."end_date", 'YYYY-MM-DD'))
FROM "long_rentals" r WHERE r."id" = "purchases"."id";--> statement-breakpoint
-- Every live booking is due for its first review, which sets its deadlines by the server's clock.
UPDATE long_rentals SET due_at = created_at WHERE status IN ('requested', 'confirmed', 'active');--> statement-breakpoint
UPDATE long_rentals
SET cancelled_as = CASE WHEN purchases.status = 'paid' THEN 'rider' ELSE 'unpaid' END
FROM purchases WHERE purchases.id = long_rentals.id AND long_rentals.status = 'cancelled';--> statement-breakpoint
-- A vehicle's page lists its damage reports by this column.

UPDATE damage_reports SET vehicle_id = trips.vehicle_id, user_id = trips.user_id
FROM trips WHERE trips.id = damage_reports.trip_id AND damage_reports.vehicle_id IS NULL;--> statement-breakpoint

UPDATE vehicles SET has_alarm = true WHERE id IN (SELECT vehicle_id FROM alerts WHERE kind = 'moved_while_locked' AND closed_at IS NULL);
