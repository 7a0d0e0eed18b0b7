import { expect, test } from 'vitest';
import { formatMoney, parseCents, parseDecimal, parseWhole } from './numbers';

test.each([
  ['0,29', 29],
  ['0.29', 29],
  [' 19.9 ', 1990],
  ['12', 1200],
  ['12,', 1200],
  [',5', 50],
  ['1.15', 115],
  ['0', 0],
])('the amount "%s" is %i cents', (typed, cents) => {
  expect(parseCents(typed)).toBe(cents);
});

test.each(['', '.', '1,000', '1.000,50', '1 000', '-5', '1e3', '€5', '9999999999'])(
  'the amount "%s" is refused rather than guessed',
  (typed) => {
    expect(parseCents(typed)).toBeNaN();
  },
);

test('an empty field is never read as zero', () => {
  expect([parseWhole(' '), parseDecimal('')]).toEqual([NaN, NaN]);
});

test('degrees take a comma and a minus sign', () => {
  expect(parseDecimal('-9,1393')).toBe(-9.1393);
});

test('a ledger shows which way the money went', () => {
  const amounts = [250, -250].map((cents) => formatMoney(cents, 'EUR', { signed: true }));
  expect(amounts).toEqual(['+€2.50', '-€2.50']);
});
