import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { toPage, type Db, type Page, type PageQuery } from '../../../platform';
import type { Bill, Line } from '../bills/purse';
import { bills, walletTransactions } from '../tables';

export type StatementLine = Omit<typeof walletTransactions.$inferSelect, 'key'> & {
  creditCents: number;
};

export function lineForBill({
  id,
  kind,
  totalCents,
}: Pick<Bill, 'id' | 'kind' | 'totalCents'>): Line {
  return { type: kind, amountCents: -totalCents, creditCents: null, refId: id };
}

export async function findLine(
  db: Db,
  key: string,
): Promise<typeof walletTransactions.$inferSelect | undefined> {
  const [line] = await db.select().from(walletTransactions).where(eq(walletTransactions.key, key));
  return line;
}

export async function statementPage(
  db: Db,
  userId: string,
  query: PageQuery,
): Promise<Page<StatementLine>> {
  return toPage(await selectLines(db, userId, query.cursor).limit(query.limit + 1), query);
}

export function wholeStatement(db: Db, userId: string): Promise<StatementLine[]> {
  return selectLines(db, userId);
}

function selectLines(db: Db, userId: string, beforeId?: string) {
  const { id, type, amountCents, currency, refId, createdAt } = walletTransactions;
  const creditSpent = db
    .select({ cents: bills.creditCents })
    .from(bills)
    .where(eq(bills.id, refId));
  const creditCents = sql`coalesce(${walletTransactions.creditCents}, -${creditSpent})`.mapWith(
    Number,
  );
  return db
    .select({
      id,
      userId: walletTransactions.userId,
      type,
      amountCents,
      creditCents,
      currency,
      refId,
      createdAt,
    })
    .from(walletTransactions)
    .where(and(eq(walletTransactions.userId, userId), beforeId ? lt(id, beforeId) : undefined))
    .orderBy(desc(id));
}
