import { addLongRentals } from '../features/long-rentals';
import {
  addRentalPointRoutes,
  createPoint,
  listPoints,
  type PointForm,
} from '../features/rental-points';
import type { Platform } from '../platform';
import type { Accounts } from './accounts';
import type { Money } from './money';

export interface Rentals {
  hasPoints(): Promise<boolean>;
  openPoints(forms: PointForm[]): Promise<void>;
}

export function wireRentals(
  platform: Platform,
  { accounts, money }: { accounts: Accounts; money: Money },
): Rentals {
  const { db, clock } = platform;
  addRentalPointRoutes(platform);
  addLongRentals(platform, {
    eligibility: accounts.eligibility,
    wallet: money.wallet,
    purchases: money.purchases,
  });
  return {
    hasPoints: async () => (await listPoints(db, clock.now())).length > 0,
    openPoints: (forms) =>
      db.transaction(async (tx) => {
        for (const form of forms) await createPoint(tx, form);
      }),
  };
}
