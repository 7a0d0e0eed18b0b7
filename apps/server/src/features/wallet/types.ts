import type { Currency } from '@scooter/core';
import type { Db } from '../../platform';

export interface WalletService {
  /** Refuses a rider who has debt in any currency. */
  requireNoDebt(db: Db, userId: string): Promise<void>;
  creditCents(userId: string, currency: Currency): Promise<number>;
}
