import type { City, ResponseOf } from '@scooter/core/api';
import { sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Platform } from '../../../platform';
import { trips } from '../../rides';

type Figures = ResponseOf<'GET /ops/cities/:id/figures'>;

/** The last days up to today, oldest first. A trip counts on the day that it was closed. */
export async function dailyFigures(
  { db, clock }: Platform,
  city: City,
  dayCount: number,
): Promise<Figures> {
  const today = DateTime.fromJSDate(clock.now(), { zone: city.timeZone });
  const days = Array.from({ length: dayCount }, (_, ago) => {
    const day = today.minus({ days: ago });
    return {
      date: day.toISODate(),
      first: day.startOf('day').toISO(),
      last: day.endOf('day').toISO(),
    };
  });
  // One range of an index for each day: no trip's time is converted, and nothing is sorted.
  const { rows } = await db.execute<Figures['days'][number]>(sql`
    select day.date, totals.trips, totals."takingsCents"
    from json_to_recordset(${JSON.stringify(days)}::text::json)
      as day (date text, first timestamptz, last timestamptz)
    cross join lateral (
      select count(*)::int as trips, coalesce(sum(${trips.costCents}), 0)::float8 as "takingsCents"
      from ${trips}
      where ${trips.cityId} = ${city.id} and ${trips.startAt} is not null
        and ${trips.closedAt} between day.first and day.last
    ) as totals
    order by day.date`);
  return { currency: city.currency, days: rows };
}
