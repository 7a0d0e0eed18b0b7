import { normaliseCode } from '@scooter/core';
import { and, desc, eq, getTableColumns, gt, isNotNull, lt, lte, type SQL } from 'drizzle-orm';
import { found, staffRefusal, toPage, type Db, type Page, type PageQuery } from '../../platform';
import { promotions, redemptions } from './tables';

export type Promotion = typeof promotions.$inferSelect;
export type NewPromotion = Omit<typeof promotions.$inferInsert, 'id'>;
export type CountedPromotion = Promotion & { uses: number };

export function currentOffers(db: Db, now: Date): Promise<Promotion[]> {
  const { publishedAt, validFrom, validTo } = promotions;
  return db
    .select()
    .from(promotions)
    .where(and(isNotNull(publishedAt), lte(validFrom, now), gt(validTo, now)))
    .orderBy(desc(publishedAt));
}

export async function promotionPage(db: Db, query: PageQuery): Promise<Page<CountedPromotion>> {
  const older = query.cursor ? lt(promotions.id, query.cursor) : undefined;
  return toPage(await selectCounted(db, older, query.limit + 1), query);
}

export async function createPromotion(db: Db, form: NewPromotion): Promise<CountedPromotion> {
  const code = normaliseCode(form.code);
  if (!code) throw wrongField(400, 'code', 'code_empty', 'Enter a code');
  if (form.validTo <= form.validFrom)
    throw wrongField(400, 'validTo', 'ends_before_start', 'The end must come after the start');
  const [created] = await db
    .insert(promotions)
    .values({ ...form, code })
    .onConflictDoNothing()
    .returning();
  if (!created) throw wrongField(409, 'code', 'code_taken', 'Another promotion has this code');
  return { ...created, uses: 0 };
}

/**
 * `revise` sees the promotion as it is, which stays so until the transaction ends. An end before the
 * start calls it off.
 */
export async function revisePromotion(
  tx: Db,
  id: string,
  revise: (current: Promotion) => Promise<Partial<Promotion>> | Partial<Promotion>,
): Promise<CountedPromotion> {
  const isThis = eq(promotions.id, id);
  const [current] = await tx.select().from(promotions).where(isThis).for('no key update');
  const revised = { ...found(current), ...(await revise(found(current))) };
  await tx.update(promotions).set(revised).where(isThis);
  return found((await selectCounted(tx, isThis, 1))[0]);
}

function selectCounted(db: Db, which: SQL | undefined, limit: number): Promise<CountedPromotion[]> {
  const uses = db.$count(redemptions, eq(redemptions.promotionId, promotions.id));
  return db
    .select({ ...getTableColumns(promotions), uses })
    .from(promotions)
    .where(which)
    .orderBy(desc(promotions.id))
    .limit(limit);
}

function wrongField(status: number, field: string, code: string, message: string): Error {
  return staffRefusal(status, code, message, { [field]: message });
}
