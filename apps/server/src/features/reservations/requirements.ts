import type { City } from '@scooter/core/api';
import { dateIn } from '../../platform';
import type { Requirements } from '../eligibility';

/** Licence and age count by the city's own date. */
export function requirementsIn({ timeZone, minAge }: City, now: Date): Requirements {
  return { onDate: dateIn(timeZone, now), minAge };
}
