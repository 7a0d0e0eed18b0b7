import { inEveryLanguage, Refusal, type Db, type Translated } from '../../platform';
import { balancesOf } from '../ledger';

const PAY_FIRST: Translated<(amount: string) => string> = {
  en: (amount) => `Pay your debt of ${amount} first`,
  es: (amount) => `Paga primero tu deuda de ${amount}`,
  fr: (amount) => `Réglez d’abord votre dette de ${amount}`,
  it: (amount) => `Salda prima il tuo debito di ${amount}`,
};

/** Debt in any currency counts, so the refusal names the amount. */
export async function requireNoDebt(db: Db, userId: string): Promise<void> {
  const owing = (await balancesOf(db, userId)).find(({ debtCents }) => debtCents > 0);
  if (!owing) return;
  const style = { style: 'currency', currency: owing.currency } as const;
  const text = inEveryLanguage((language) =>
    PAY_FIRST[language]((owing.debtCents / 100).toLocaleString(language, style)),
  );
  throw new Refusal(409, 'debt', text);
}
