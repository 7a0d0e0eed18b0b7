import type { Currency } from '@scooter/core';
import type { wallet } from '@scooter/core/api';
import type { z } from 'zod';
import type { Db } from '../../platform';
import { balancesOf, type Balances } from '../ledger';
import { passesEndingAfter } from '../passes';
import { hasExpired, openPaymentsOf } from '../payments';

export type WalletView = z.output<typeof wallet>;

const EMPTY = { creditCents: 0, debtCents: 0, carriedCents: 0 };

export async function balancesIn(
  db: Db,
  userId: string,
  currency: Currency,
): Promise<Pick<Balances, keyof typeof EMPTY>> {
  return (await balancesOf(db, userId)).find((it) => it.currency === currency) ?? EMPTY;
}

/** Reads running totals and what is still open, so a long history costs nothing. */
export async function readWallet(
  db: Db,
  userId: string,
  currency: Currency,
  now: Date,
): Promise<WalletView> {
  const [balances, passes, payments] = await Promise.all([
    balancesIn(db, userId, currency),
    passesEndingAfter(db, userId, currency, now),
    openPaymentsOf(db, userId),
  ]);
  return {
    ...balances,
    currency,
    activePass: passes.find((pass) => pass.startAt <= now) ?? null,
    queuedPasses: passes.filter((pass) => pass.startAt > now),
    openPayments: payments
      .filter((payment) => payment.currency === currency)
      .filter((payment) => payment.status === 'pending' || !hasExpired(payment, now)),
  };
}
