import type { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import type { Db } from '../../../platform';
import { walletTransactions } from '../../billing';
import { users } from '../../identity';
import { cellsOf, isoText, PAGE_SIZE, streamCsv } from './csv';
import { restOfPeriod, type Period } from './period';

const { id, createdAt: at, userId, type, currency, amountCents, refId } = walletTransactions;

const COLUMNS = {
  transaction_id: id,
  created_at: isoText(at),
  rider_id: userId,
  rider_name: users.name,
  type,
  currency,
  amount_cents: amountCents,
  ref_id: refId,
};

/** Every rider's wallet transactions in a period, oldest first. */
export function exportTransactions(db: Db, period: Period): Readable {
  return streamCsv(COLUMNS, (last) =>
    db
      .select({ id, at, cells: cellsOf(COLUMNS) })
      .from(walletTransactions)
      .innerJoin(users, eq(users.id, userId))
      .where(restOfPeriod(period, { at, id }, last))
      .orderBy(at, id)
      .limit(PAGE_SIZE),
  );
}
