import { readdirSync, readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { plateKey } from '@scooter/core';
import { expect, it, onTestFinished } from 'vitest';

const FOLDER = new URL('../apps/server/migrations/', import.meta.url);
const migrations = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(new URL(name, FOLDER), 'utf8'));
const LAST_WITH_PLATES_BY_CITY = 3;

it('keeps every vehicle that shares a plate, and lets the ridden or last heard one be rented', async () => {
  const db = await PGlite.create();
  onTestFinished(() => db.close());
  for (const sql of migrations.slice(0, LAST_WITH_PLATES_BY_CITY + 1)) await db.exec(sql);
  await db.exec(`
    insert into cities (id, name, currency, time_zone, centre_lat, centre_lng, min_age, tariffs, settings, created_at)
    select gen_random_uuid(), name, 'EUR', 'UTC', 0, 0, 18, '{}', '{}', now() from unnest('{A,B}'::text[]) name;

    create temp table given as select gen_random_uuid() as id, * from (values
      ('A', '1004 VLC', 'in_trip', 9), ('B', '1004 VLC', 'available', 1), ('A', '1004-vlc', 'available', null),
      ('A', 'M.5–X', 'available', 9), ('B', 'M5X', 'available', 1),
      ('B', 'ALONE', 'maintenance', null)
    ) as rows (city, plate, state, hours_ago);
    insert into vehicles (id, city_id, plate, plate_key, type, state, full_range_km, placed_lat, placed_lng, placed_battery_pct)
    select given.id, cities.id, plate, upper(plate), 'scooter', state, 80, 0, 0, 100 from given join cities on name = city;
    insert into vehicle_reports (vehicle_id, lat, lng, battery_pct, locked, speed_kmh, reported_at)
    select id, 0, 0, 100, true, 0, now() - hours_ago * interval '1 hour' from given where hours_ago is not null;`);

  for (const sql of migrations.slice(LAST_WITH_PLATES_BY_CITY + 1)) await db.exec(sql);

  const { rows } = await db.query(
    'select name, plate, plate_key, is_duplicate from vehicles join cities on cities.id = city_id',
  );
  const rentable = rows.filter((row) => !row.is_duplicate).map((row) => `${row.name} ${row.plate}`);
  expect(rentable.sort()).toEqual(['A 1004 VLC', 'B ALONE', 'B M5X']);
  expect(rows.map((row) => row.plate_key)).toEqual(rows.map((row) => plateKey(row.plate)));
  expect(rows).toHaveLength(6);
  await expect(db.exec('update vehicles set is_duplicate = false')).rejects.toThrow('unique');
});
