import type { Currency } from '../vocabulary';

/** The least that Stripe will charge. Anything smaller is carried to the next charge. */
export const MINIMUM_CHARGE_CENTS: Record<Currency, number> = {
  EUR: 50,
  GBP: 30,
  CHF: 50,
  DKK: 250,
  SEK: 300,
  NOK: 300,
  PLN: 200,
  RON: 200,
  CZK: 1500,
  HUF: 17_500,
};
