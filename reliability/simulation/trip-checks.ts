import type { Tariff } from '@scooter/core/api';
import type { Db } from '@scooter/server';
import { sql } from 'drizzle-orm';
import { requireNone, Violation } from '../shared/violation';
import { faultFreeFareCents, type Diary, type Stretch } from './fare-model';

type Billed = { id: string; costCents: number; timeline: unknown; passes: Stretch[] };

/** Holds the bills of rides that are over against their riders' diaries. */
export async function checkFares(db: Db, diaries: Diary[], tariff: Tariff): Promise<void> {
  const billed = await readBills(db, diaries);
  const fares = diaries.map((diary) => {
    const trip = billed.get(diary.tripId);
    if (!trip) throw new Violation('nothing stuck', [diary]);
    return { ...trip, diary, fairCents: faultFreeFareCents(diary, tariff, trip.passes) };
  });
  const dearer = fares.filter(({ costCents, fairCents }) => costCents > fairCents);
  requireNone(
    'no charge without an unlock',
    dearer.filter(({ diary }) => diary.unlockedAt === null),
  );
  requireNone('no fare above the fault-free one', dearer);
  requireNone(
    'an undisturbed fare is exact',
    fares.filter(({ diary, costCents, fairCents }) => !diary.isDisturbed && costCents < fairCents),
  );
}

async function readBills(db: Db, diaries: Diary[]): Promise<Map<string, Billed>> {
  const ids = sql.param(diaries.map(({ tripId }) => tripId));
  const { rows } = await db.execute<Billed>(sql`
    select id, cost_cents as "costCents", timeline, (
      select coalesce(json_agg(json_build_object(
        'from', extract(epoch from start_at) / 60, 'to', extract(epoch from end_at) / 60)), '[]')
      from passes where user_id = trips.user_id and end_at > trips.created_at) as passes
    from trips where id = any(${ids}::uuid[]) and closed_at is not null`);
  return new Map(rows.map((row) => [row.id, row]));
}
