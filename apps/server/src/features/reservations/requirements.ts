import type { City } from '@scooter/core/api';
import { DateTime } from 'luxon';
import type { Requirements } from '../eligibility';

/** Licence and age count by the city's own date. */
export function requirementsIn({ timeZone, minAge }: City, now: Date): Requirements {
  return { onDate: DateTime.fromJSDate(now, { zone: timeZone }).toFormat('yyyy-MM-dd'), minAge };
}
