-- Fills what 0004 added, for data that is already stored.
--> statement-breakpoint
-- One switch governed every push, so each rider goes on getting what they got.
UPDATE "users" SET "trip_alerts_on" = false WHERE NOT "notifications_on";
