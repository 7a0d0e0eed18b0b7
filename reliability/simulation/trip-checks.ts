import type { Tariff } from '@scooter/core/api';
import type { Db } from '@scooter/server';
import { sql } from 'drizzle-orm';
import { DAY_PASS_CENTS } from '../shared/goods';
import type { Tally } from '../shared/tally';
import { requireNone, Violation } from '../shared/violation';
import { countDistance } from './distances';
import { dayAt, endOf, trueFareCents, type Day, type Diary, type Stretch } from './fare-model';

type Billed = {
  id: string;
  userId: string;
  startAt: number | null;
  endAt: number;
  costCents: number;
  distanceM: number;
  endReason: string;
  day: Day | null;
  timeline: unknown;
  passes: Stretch[];
};

/** Holds the bills of rides that are over against their riders' diaries. */
export class TripChecks {
  private readonly ridden: Diary[] = [];
  private readonly daysByRider = new Map<string, Day>();

  constructor(
    private readonly db: Db,
    private readonly tariff: Tariff,
    private readonly tally: Tally,
  ) {}

  /** Last of all, since a vehicle that was silent has by then said how far it went. */
  async countDistances(): Promise<void> {
    const billed = await this.readBills(this.ridden);
    for (const diary of this.ridden)
      countDistance(this.tally, diary, billed.get(diary.tripId)?.distanceM ?? 0);
  }

  async check(diaries: Diary[]): Promise<void> {
    const billed = await this.readBills(diaries);
    const trips = diaries.map((diary) => {
      const trip = billed.get(diary.tripId);
      if (!trip) throw new Violation('nothing stuck', [diary]);
      const terms = { tariff: this.tariff, passes: trip.passes, dayPassCents: DAY_PASS_CENTS };
      const trueCents = trueFareCents(diary, terms, this.daysByRider.get(trip.userId));
      this.noteSpending(trip);
      if (trip.startAt !== null) this.ridden.push(diary);
      if (trip.startAt !== null && diary.hasBox) this.tally.add('trips on a Teltonika box');
      if (!diary.isDisturbed && trueCents > 0) this.tally.add('fares that had to be exact');
      return { ...trip, diary, trueCents };
    });
    const dearer = trips.filter(({ costCents, trueCents }) => costCents > trueCents);
    requireNone(
      'no charge without an unlock',
      dearer.filter(({ diary }) => diary.unlockedAt === null),
    );
    requireNone('no fare above the true one', dearer);
    requireNone(
      'only a tow ends a trip as carried off',
      trips.filter(({ diary, endReason }) => endReason === 'carried_off' && !diary.wasTowed),
    );
    requireNone(
      'an undisturbed fare is exact',
      trips.filter(
        ({ diary, costCents, trueCents }) => !diary.isDisturbed && costCents < trueCents,
      ),
    );
  }

  /** A fault can lower a fare, so a day adds up what was billed. Only the receipt splits that over two days. */
  private noteSpending({ userId, startAt, endAt, costCents, day: onReceipt }: Billed): void {
    if (startAt === null) return;
    const day = dayAt(startAt, this.daysByRider.get(userId));
    const next =
      endAt > endOf(day) ? onReceipt : { ...day, spentCents: day.spentCents + costCents };
    if (next?.spentCents) this.daysByRider.set(userId, next);
    else this.daysByRider.delete(userId);
    if (next?.spentCents === DAY_PASS_CENTS) this.tally.add('fares at the best price');
  }

  private async readBills(diaries: Diary[]): Promise<Map<string, Billed>> {
    const ids = sql.param(diaries.map(({ tripId }) => tripId));
    const { rows } = await this.db.execute<Billed>(sql`
      select id, user_id as "userId", cost_cents as "costCents", distance_m as "distanceM",
        (extract(epoch from start_at) * 1000)::float8 as "startAt",
        (extract(epoch from end_at) * 1000)::float8 as "endAt",
        end_reason as "endReason", receipt -> 'day' as day, timeline, (
          select coalesce(json_agg(json_build_object('from', extract(epoch from start_at) * 1000,
            'to', extract(epoch from end_at) * 1000)), '[]')
          from passes where user_id = trips.user_id and end_at > trips.created_at and not is_earned
        ) as passes
      from trips where id = any(${ids}::uuid[]) and closed_at is not null`);
    return new Map(rows.map((row) => [row.id, row]));
  }
}
