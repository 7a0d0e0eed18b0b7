CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append only', TG_TABLE_NAME;
END
$$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE FUNCTION on_vehicle_state_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Open data feeds must not let anyone follow a vehicle from one trip to the next.
  IF OLD.state = 'in_trip' THEN
    NEW.public_id := gen_random_uuid();
  END IF;
  -- Here rather than in the caller, so that reserving takes one statement and no map misses it.
  INSERT INTO changes (topic, key) VALUES ('vehicle', NEW.id::text);
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER vehicle_state_change BEFORE UPDATE OF state ON vehicles
FOR EACH ROW WHEN (OLD.state <> NEW.state) EXECUTE FUNCTION on_vehicle_state_change();
