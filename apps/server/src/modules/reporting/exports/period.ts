import { sql, type Column, type SQL } from 'drizzle-orm';
import { addMs, DAY_MS, staffRefusal } from '../../../platform';

/** From `start`, up to but not including `end`. */
export interface Period {
  start: Date;
  end: Date;
}

/** A row's place in the order of an export. */
export interface Place {
  at: Date | null;
  id: string;
}

/** The UTC days from one date to another, both included. */
export function periodOf({ from, to }: { from: string; to: string }): Period {
  if (from > to) {
    const message = 'The last day cannot be before the first';
    throw staffRefusal(400, 'invalid_input', message, { to: message });
  }
  return { start: new Date(from), end: addMs(new Date(to), DAY_MS) };
}

/** The rows of a period that follow `last` in the order of time and then id. */
export function restOfPeriod(
  { start, end }: Period,
  columns: { at: Column; id: Column },
  last: Place | undefined,
): SQL {
  const from = toTimestamp(last?.at ?? start);
  const inPeriod = sql`${columns.at} >= ${from} and ${columns.at} < ${toTimestamp(end)}`;
  return last
    ? sql`${inPeriod} and (${columns.at} > ${from} or ${columns.id} > ${last.id})`
    : inPeriod;
}

/** By epoch seconds, since PostgreSQL cannot parse the ISO text of the year 0 or 10000. */
function toTimestamp(date: Date): SQL {
  return sql`to_timestamp(${date.getTime() / 1000})::timestamptz(3)`;
}
