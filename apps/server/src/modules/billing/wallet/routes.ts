import type { Currency } from '@scooter/core';
import type { wallet } from '@scooter/core/api';
import type { z } from 'zod';
import { refuse, REPEATABLE, type Db, type Platform } from '../../../platform';
import type { Bills } from '../bills/bills';
import { balancesIn } from '../ledger';
import { passesEndingAfter } from '../passes';
import type { Collector } from '../payments/collector';
import { findPayment, hasExpired, openPaymentsOf } from '../payments/payments';
import { DebtPayer } from './debt';
import { statementPage } from './statement';

export function addWalletRoutes(platform: Platform, bills: Bills, collector: Collector): void {
  const { http, db, config, clock } = platform;

  const debtPayer = new DebtPayer(platform, bills, collector);

  http.route('GET /wallet', ({ userId, query }) =>
    readWallet(db, userId, query.currency ?? config.defaultCurrency, clock.now()),
  );

  http.route('GET /wallet/transactions', ({ userId, query }) => statementPage(db, userId, query));

  http.route(
    'POST /wallet/debt/pay',
    ({ userId, body, requestKey }) =>
      debtPayer.pay({ userId, currency: body.currency, requestKey }),
    REPEATABLE,
  );

  http.route(
    'POST /payments/:id/retry',
    async ({ userId, params }) => {
      const payment = await findPayment(db, params.id);
      if (payment?.userId !== userId) throw refuse.not_found();
      return collector.outcome(payment.id);
    },
    REPEATABLE,
  );
}

export type WalletView = z.output<typeof wallet>;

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
