import type { City } from '@scooter/core/api';
import { DateTime } from 'luxon';
import type { Db } from '../../platform';
import type { ReservationContext } from './context';

/**
 * Locks the rider, and refuses unless licence and age hold on the city's own date. Gives the version
 * of the terms that they accepted.
 */
export function requireFitToRide(
  { eligibility, clock }: Pick<ReservationContext, 'eligibility' | 'clock'>,
  tx: Db,
  { userId, city, needsCurrentTerms }: { userId: string; city: City; needsCurrentTerms: boolean },
): Promise<number> {
  const onDate = DateTime.fromJSDate(clock.now(), { zone: city.timeZone }).toFormat('yyyy-MM-dd');
  return eligibility.require(tx, userId, { onDate, minAge: city.minAge, needsCurrentTerms });
}
