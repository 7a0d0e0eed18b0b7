import { isLicenceExpiringOn } from '@scooter/core';
import type { Licence } from '@scooter/core/api';
import { useToday } from './useToday';

export type LicenceState = Licence['status'] | 'expiring';

/** The licence's status, with an approved one that is near its expiry set apart. */
export function useLicenceState(licence: Licence | null | undefined): LicenceState | undefined {
  const today = useToday();
  const isExpiring = licence?.status === 'approved' && isLicenceExpiringOn(licence.expiry, today);
  return isExpiring ? 'expiring' : licence?.status;
}
