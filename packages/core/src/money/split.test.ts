import { expect, test } from 'vitest';
import { splitPrice, type Funds } from './split';

const funds = (creditCents: number, carriedCents = 0): Funds => ({
  currency: 'EUR',
  creditCents,
  carriedCents,
});
const NOTHING = {
  currency: 'EUR',
  creditCents: 0,
  cardCents: 0,
  broughtForwardCents: 0,
  carriedCents: 0,
};

test.each([
  ['credit goes before the card', funds(300), { creditCents: 300, cardCents: 700 }],
  ['enough credit leaves the card alone', funds(5000, 30), { creditCents: 1000 }],
  ['the least charge is charged', funds(950), { creditCents: 950, cardCents: 50 }],
  ['a cent less is carried', funds(951), { creditCents: 951, carriedCents: 49 }],
  [
    'what was carried joins the charge',
    funds(980, 30),
    { creditCents: 980, cardCents: 50, broughtForwardCents: 30 },
  ],
])('%s', (_name, given, parts) => {
  expect(splitPrice({ kind: 'pass', priceCents: 1000 }, given)).toEqual({ ...NOTHING, ...parts });
});

test('credit does not buy credit', () => {
  expect(splitPrice({ kind: 'pack', priceCents: 1000 }, funds(5000))).toEqual({
    ...NOTHING,
    cardCents: 1000,
  });
});
