import type { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import { walletTransactions } from '../bills/tables';
import { users } from '../riders/tables';
import { PAGE_SIZE, streamCsv } from './csv';
import { type Period, type Place, restOfPeriod } from './period';

type Row = Awaited<ReturnType<typeof readPage>>[number];

/** Every rider's wallet transactions in a period, oldest first. */
export function exportTransactions(db: Db, period: Period): Readable {
  return streamCsv<Row>(
    {
      transaction_id: (row) => row.id,
      created_at: (row) => row.at,
      rider_id: (row) => row.userId,
      rider_name: (row) => row.riderName,
      type: (row) => row.type,
      currency: (row) => row.currency,
      amount_cents: (row) => row.amountCents,
      ref_id: (row) => row.refId,
    },
    (last) => readPage(db, period, last),
  );
}

function readPage(db: Db, period: Period, last: Place | undefined) {
  const { id, createdAt: at, userId, type, currency, amountCents, refId } = walletTransactions;
  return db
    .select({ id, at, userId, type, currency, amountCents, refId, riderName: users.name })
    .from(walletTransactions)
    .innerJoin(users, eq(users.id, userId))
    .where(restOfPeriod(period, { at, id }, last))
    .orderBy(at, id)
    .limit(PAGE_SIZE);
}
