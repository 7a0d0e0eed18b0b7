import { addPrivacyRoutes } from '../features/privacy';
import { addProfileRoutes } from '../features/profile';
import type { Platform } from '../platform';
import type { Accounts } from './accounts';
import type { Money } from './money';

export function wireProfile(
  platform: Platform,
  { accounts, money }: { accounts: Accounts; money: Money },
): void {
  addProfileRoutes(platform, {
    creditCents: (userId, currency) => money.wallet.creditCents(userId, currency),
    hasPaidTrip: (tx, userId) => money.referrals.hasPaidTrip(tx, userId),
  });
  addPrivacyRoutes(platform, {
    codes: accounts.codes,
    removals: [accounts.photos.removeDiscarded, money.removeAtStripe],
  });
}
