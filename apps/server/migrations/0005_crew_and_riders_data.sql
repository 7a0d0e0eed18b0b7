-- Fills what 0004 added, for data that is already stored.
--> statement-breakpoint
-- One switch governed every push, so each rider goes on getting what they got.
UPDATE "users" SET "trip_alerts_on" = false WHERE NOT "notifications_on";

--> statement-breakpoint
UPDATE vehicles SET plate_key = translate(plate_key, ' .·‐‑–—-', '');
--> statement-breakpoint
-- Of the vehicles that share a plate, the one that is ridden or was heard from last stays rentable.
UPDATE vehicles SET is_duplicate = true FROM (
  SELECT id, row_number() OVER (
    PARTITION BY plate_key
    ORDER BY state IN ('reserved', 'in_trip') DESC, state = 'maintenance', reported_at DESC NULLS LAST, id DESC
  ) AS place
  FROM vehicles LEFT JOIN vehicle_reports ON vehicle_id = id
) AS ranked WHERE ranked.id = vehicles.id AND place > 1;
--> statement-breakpoint
CREATE UNIQUE INDEX vehicles_rented_plate ON vehicles (plate_key) WHERE retired_at IS NULL AND NOT is_duplicate;
--> statement-breakpoint
UPDATE vehicles SET idle_since = ended_at FROM (
  SELECT vehicle_id, max(end_at) AS ended_at FROM trips WHERE end_at IS NOT NULL GROUP BY vehicle_id
) AS ridden WHERE ridden.vehicle_id = vehicles.id;
