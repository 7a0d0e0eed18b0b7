import type { Currency } from '@scooter/core';
import type { wallet } from '@scooter/core/api';
import type { z } from 'zod';
import { refuse, REPEATABLE, type Db, type Platform } from '../../../platform';
import type { Bills } from '../bills/bills';
import { totalOwed, type Bill } from '../bills/purse';
import { owingBills } from '../bills/purse-store';
import { balancesIn } from '../ledger';
import { passesEndingAfter } from '../passes';
import type { Collector } from '../payments/collector';
import {
  findPayment,
  hasExpired,
  isForRide,
  openPaymentsOf,
  type OpenPayment,
} from '../payments/payments';
import type { Purchases } from '../purchases/purchases';
import { DebtPayer } from './debt';
import { statementPage } from './statement';

export function addWalletRoutes(
  platform: Platform,
  bills: Bills,
  collector: Collector,
  purchases: Purchases,
): void {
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
      return isForRide(payment) ? collector.outcome(payment.id) : purchases.complete(payment.refId);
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
  const open = payments.filter((payment) => payment.currency === currency);
  const collecting = open.length > 0 ? await owingBills(db, { userId, currency }) : [];
  const inACharge = collecting.filter((bill) => bill.owedAs === 'carried' && bill.paymentId);
  return {
    ...balances,
    currency,
    carriedCents: balances.carriedCents - totalOwed(inACharge),
    activePass: passes.find((pass) => pass.startAt <= now) ?? null,
    queuedPasses: passes.filter((pass) => pass.startAt > now),
    openPayments: open.flatMap((payment) => asRiderSeesIt(payment, collecting, now)),
  };
}

/** A payment that was called off stands for the one that will replace it, if any. */
function asRiderSeesIt(payment: OpenPayment, owing: Bill[], now: Date): OpenPayment[] {
  if (!hasExpired(payment, now)) return [payment];
  const collected = owing.filter((bill) => bill.paymentId === payment.id);
  const isStillOwed = collected.some((bill) => bill.owedAs !== 'carried');
  if (payment.status !== 'pending' || !isStillOwed) return [];
  return [{ ...payment, amountCents: totalOwed(collected) }];
}
