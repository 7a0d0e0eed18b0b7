import type { Currency } from '@scooter/core';
import { eq, sql } from 'drizzle-orm';
import { inEveryLanguage, Refusal, type Db, type Translated } from '../../platform';
import { users } from '../riders';

export interface Debt {
  currency: Currency;
  debtCents: number;
}

const PAY_FIRST: Translated<(amount: string) => string> = {
  en: (amount) => `Pay your debt of ${amount} first`,
  es: (amount) => `Paga primero tu deuda de ${amount}`,
  fr: (amount) => `Réglez d’abord votre dette de ${amount}`,
  it: (amount) => `Salda prima il tuo debito di ${amount}`,
};

/** A column for any query on `users`, so that a busy path can check debt without another trip. */
export const riderDebt = sql<Debt | null>`(
  select json_build_object('currency', currency, 'debtCents', debt_cents) from wallets
  where user_id = users.id and debt_cents > 0 order by currency limit 1)`;

export async function requireNoDebt(db: Db, userId: string): Promise<void> {
  const [rider] = await db.select({ debt: riderDebt }).from(users).where(eq(users.id, userId));
  refuseIfOwing(rider?.debt ?? null);
}

/** Debt in any currency counts, so the refusal names the amount. */
export function refuseIfOwing(owing: Debt | null): void {
  if (!owing) return;
  const style = { style: 'currency', currency: owing.currency } as const;
  const text = inEveryLanguage((language) =>
    PAY_FIRST[language]((owing.debtCents / 100).toLocaleString(language, style)),
  );
  throw new Refusal(409, 'debt', text);
}
