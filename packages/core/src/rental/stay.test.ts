import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, checkStay, priceStay } from '.';

const rates = { dayCents: 4000, monthCents: 17_900 };

describe('the price of a stay', () => {
  test.each([
    ['4 days', '2030-05-10', '2030-05-14', 16_000],
    ['5 days, where a month is cheaper', '2030-05-10', '2030-05-15', 17_900],
    ['a month', '2030-05-10', '2030-06-10', 17_900],
    ['a month and a day', '2030-05-10', '2030-06-11', 21_900],
    ['31 January to the end of February', '2030-01-31', '2030-02-28', 17_900],
    ['31 January to 1 March', '2030-01-31', '2030-03-01', 21_900],
    ['a stay over 29 February', '2032-02-28', '2032-03-01', 8000],
    ['a year', '2030-05-10', '2031-05-10', 12 * 17_900],
  ])('%s', (_name, start, end, priceCents) => {
    expect(priceStay(start, end, rates).priceCents).toBe(priceCents);
  });

  test('never falls as the stay grows', () => {
    const cents = fc.integer({ min: 1, max: 50_000 });
    fc.assert(
      fc.property(
        fc.nat(1500),
        fc.integer({ min: 1, max: 364 }),
        cents,
        cents,
        (offset, days, dayCents, monthCents) => {
          const start = addDays('2030-01-01', offset);
          const price = (length) =>
            priceStay(start, addDays(start, length), { dayCents, monthCents }).priceCents;
          expect(price(days + 1)).toBeGreaterThanOrEqual(price(days));
        },
      ),
      { seed: 25 },
    );
  });
});

test.each([
  ['2030-05-10', '2030-05-11', null],
  ['2030-05-09', '2030-05-11', 'start_in_past'],
  ['2030-05-10', '2030-05-10', 'end_not_after_start'],
  ['2030-05-10', '2031-05-10', null],
  ['2030-05-10', '2031-05-11', 'too_long'],
  ['2031-03-01', '2032-03-01', null],
  ['2032-02-29', '2033-02-28', null],
  ['2032-02-29', '2033-03-01', 'too_long'],
])('a stay from %s to %s is judged %s', (start, end, problem) => {
  expect(checkStay(start, end, '2030-05-10')).toBe(problem);
});
