import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { SavedCard } from '../../gateways/stripe';
import { found, onlyRow, prepared, type Db } from '../../platform';
import { refuse } from './refusals';
import { cards, stripeRemovals } from './tables';

// Whatever writes here needs the rider locked.

export type Card = typeof cards.$inferSelect;

const selectCards = prepared('cards_of', (db) =>
  db
    .select()
    .from(cards)
    .where(and(eq(cards.userId, sql.placeholder('userId')), isNull(cards.removedAt)))
    .orderBy(desc(cards.id)),
);

export function cardsOf(db: Db, userId: string): Promise<Card[]> {
  return selectCards(db).execute({ userId });
}

export async function defaultCardOf(db: Db, userId: string): Promise<Card | undefined> {
  return (await cardsOf(db, userId)).find((card) => card.isDefault);
}

export async function requireDefaultCard(db: Db, userId: string): Promise<Card> {
  const card = await defaultCardOf(db, userId);
  if (!card) throw refuse.no_card();
  return card;
}

export async function requireCard(db: Db, userId: string, cardId: string): Promise<Card> {
  return found((await cardsOf(db, userId)).find(({ id }) => id === cardId));
}

/** A new card becomes the default, since it is often added because the old one failed. */
export async function addCard(
  tx: Db,
  card: SavedCard & Pick<Card, 'userId' | 'customerId'>,
): Promise<Card | undefined> {
  const [added] = await tx.insert(cards).values(card).onConflictDoNothing().returning();
  if (added) return makeDefault(tx, added);
  return (await cardsOf(tx, card.userId)).find(({ token }) => token === card.token);
}

export async function makeDefault(tx: Db, { id, userId }: Card): Promise<Card> {
  await tx.update(cards).set({ isDefault: false }).where(eq(cards.userId, userId));
  return onlyRow(
    await tx.update(cards).set({ isDefault: true }).where(eq(cards.id, id)).returning(),
  );
}

export async function removeCard(tx: Db, card: Card, now: Date): Promise<void> {
  await tx.update(cards).set({ removedAt: now, isDefault: false }).where(eq(cards.id, card.id));
  await tx.insert(stripeRemovals).values({ kind: 'card', stripeId: card.token, dueAt: now });
  const [newest] = await cardsOf(tx, card.userId);
  if (card.isDefault && newest) await makeDefault(tx, newest);
}
