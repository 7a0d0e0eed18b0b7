import { z } from 'zod';
import { cents, currency, id, instant, list, pageQuery, priceCents, text } from './common';
import type { EndpointTable } from './endpoint';

const durationHours = z.literal([24, 48]);
const currencyQuery = z.object({ currency: currency.optional() });

export const pass = z.object({
  id,
  userId: id,
  durationHours,
  startAt: instant,
  endAt: instant,
  priceCents,
  currency,
});
export const passOffer = z.object({ durationHours, priceCents, currency, active: z.boolean() });
export const pack = z.object({
  id,
  priceCents,
  bonusCents: priceCents,
  currency,
  active: z.boolean(),
});

export const paymentMethod = z.object({
  id,
  userId: id,
  token: z.string(),
  brand: z.string(),
  last4: z.string(),
  expMonth: z.int(),
  expYear: z.int(),
  isDefault: z.boolean(),
});

/**
 * A decline is a 409 instead. On `requires_action` the app confirms `action` with Stripe, then
 * calls `POST /payments/:id/retry`. `paymentId` is null when credit covered everything.
 */
export const paymentOutcome = z.object({
  status: z.enum(['succeeded', 'pending', 'requires_action']),
  paymentId: id.nullable(),
  action: z.object({ clientSecret: z.string(), paymentMethodToken: z.string() }).nullable(),
});

export const openPayment = z.object({
  id,
  purpose: z.enum(['trip', 'debt', 'pack', 'pass', 'booking']),
  status: z.enum(['pending', 'requires_action']),
  amountCents: cents,
  currency,
  createdAt: instant,
});

export const wallet = z.object({
  currency,
  creditCents: cents,
  debtCents: cents,
  carriedCents: cents,
  activePass: pass.nullable(),
  queuedPasses: z.array(pass),
  openPayments: z.array(openPayment),
});

export const walletTx = z.object({
  id,
  userId: id,
  type: z.enum([
    'pack',
    'referral',
    'promo',
    'trip',
    'refund',
    'pass',
    'booking',
    'debt',
    'goodwill',
  ]),
  /** What the rider gained (above zero) or was billed (below). */
  amountCents: cents,
  /** The part of it that changed the credit balance. Over all rows, these add up to that balance. */
  creditCents: cents,
  currency,
  createdAt: instant,
  refId: z.string(),
});

export const promotion = z.object({
  id,
  code: z.string(),
  title: z.string(),
  creditCents: priceCents,
  currency,
  validFrom: instant,
  validTo: instant,
  maxUsesPerUser: z.int(),
});
const staffPromotion = promotion.extend({
  publishedAt: instant.nullable(),
  notifiedAt: instant.nullable(),
  uses: z.int(),
});
// ISO 8601 allows years, such as 0000, that PostgreSQL cannot store.
const offerDate = instant.refine(
  (date) => date >= new Date('1970-01-01') && date < new Date('9999-12-31'),
);
const promotionForm = z.object({
  code: text(40),
  title: text(120),
  creditCents: priceCents.min(1),
  currency,
  validFrom: offerDate,
  validTo: offerDate,
  maxUsesPerUser: z.int().min(1).max(1000),
});
export const referralReward = z.object({ currency, rewardCents: priceCents });

export type Pass = z.input<typeof pass>;
export type PassOffer = z.input<typeof passOffer>;
export type Pack = z.input<typeof pack>;
export type PaymentMethod = z.input<typeof paymentMethod>;
export type PaymentOutcome = z.input<typeof paymentOutcome>;
export type OpenPayment = z.input<typeof openPayment>;
export type Wallet = z.input<typeof wallet>;
export type WalletTx = z.input<typeof walletTx>;
export type Promotion = z.input<typeof promotion>;
export type StaffPromotion = z.input<typeof staffPromotion>;

export const moneyEndpoints = {
  'GET /wallet': {
    access: 'rider',
    summary: 'Credit, debt, passes and open payments in one currency',
    query: currencyQuery,
    response: wallet,
  },
  'GET /wallet/transactions': {
    access: 'rider',
    summary: 'Transactions',
    query: pageQuery,
    response: list(walletTx),
  },
  'POST /wallet/debt/pay': {
    access: 'rider',
    summary: 'Pay the debt by card',
    body: currencyQuery,
    response: paymentOutcome,
  },
  'GET /wallet/cards': { access: 'rider', summary: 'Saved cards', response: list(paymentMethod) },
  'POST /wallet/cards/setup': {
    access: 'rider',
    summary: 'Begin saving a card',
    response: z.object({ setupIntentId: z.string(), clientSecret: z.string() }),
  },
  'POST /wallet/cards': {
    access: 'rider',
    summary: 'Save the card of a setup that succeeded',
    body: z.object({ setupIntentId: text(100).regex(/^\w+$/) }),
    status: 201,
    response: paymentMethod,
  },
  'POST /wallet/cards/:id/default': {
    access: 'rider',
    summary: 'Charge this card from now on',
    response: paymentMethod,
  },
  'DELETE /wallet/cards/:id': { access: 'rider', summary: 'Remove a card' },
  'POST /payments/:id/retry': {
    access: 'rider',
    summary: 'Look again at a payment that is still open',
    response: paymentOutcome,
  },
  'GET /packs': {
    access: 'rider',
    summary: 'Packs for sale',
    query: currencyQuery,
    response: list(pack),
  },
  'POST /packs/:id/purchase': { access: 'rider', summary: 'Buy a pack', response: paymentOutcome },
  'GET /passes': {
    access: 'rider',
    summary: 'Passes for sale',
    query: currencyQuery,
    response: list(passOffer),
  },
  'POST /passes': {
    access: 'rider',
    summary: 'Buy a pass. With `quotedCents`, a changed price is refused',
    body: currencyQuery.extend({ durationHours, quotedCents: cents.optional() }),
    response: paymentOutcome,
  },
  'GET /promotions': { access: 'rider', summary: 'Current offers', response: list(promotion) },
  'POST /promotions/redeem': {
    access: 'rider',
    summary: 'Redeem a code',
    body: z.object({ code: text(60) }),
    response: z.object({ creditCents: cents, currency }),
  },
  'GET /referrals': {
    access: 'rider',
    summary: 'The rider’s code and what it earns',
    query: currencyQuery,
    response: referralReward.extend({ code: z.string(), friendsRewarded: z.int() }),
  },
  'POST /webhooks/stripe': {
    access: 'signed',
    summary: 'Stripe’s signed events',
    upload: { as: 'bytes', maxBytes: 512 * 1024 },
    response: z.object({ received: z.boolean() }),
  },

  'GET /ops/riders/:id/wallets': {
    access: 'agent',
    summary: 'A rider’s balances',
    response: list(wallet),
  },
  'GET /ops/riders/:id/transactions': {
    access: 'agent',
    summary: 'A rider’s ledger',
    query: pageQuery,
    response: list(walletTx),
  },
  'POST /ops/riders/:id/goodwill': {
    access: 'agent',
    summary: 'Give credit',
    body: z.object({ amountCents: priceCents.min(1).max(1_000_000), currency, reason: text(500) }),
    response: wallet,
  },
  'POST /ops/riders/:id/waive-debt': {
    access: 'agent',
    summary: 'Waive a debt',
    body: z.object({ currency, reason: text(500) }),
    response: wallet,
  },
  'GET /ops/packs': { access: 'agent', summary: 'Every pack', response: list(pack) },
  'POST /ops/packs': {
    access: 'admin',
    summary: 'Put a pack on sale',
    body: pack.omit({ id: true, active: true }),
    status: 201,
    response: pack,
  },
  'PATCH /ops/packs/:id': {
    access: 'admin',
    summary: 'Withdraw a pack, or restore it',
    body: z.object({ active: z.boolean() }),
    response: pack,
  },
  'GET /ops/passes': { access: 'agent', summary: 'Every pass price', response: list(passOffer) },
  'PUT /ops/passes': {
    access: 'admin',
    summary: 'Set a pass’s price',
    body: passOffer,
    response: passOffer,
  },
  'GET /ops/promotions': {
    access: 'agent',
    summary: 'Every promotion',
    query: pageQuery,
    response: list(staffPromotion),
  },
  'POST /ops/promotions': {
    access: 'agent',
    summary: 'Create a code. It is listed once published',
    body: promotionForm,
    status: 201,
    response: staffPromotion,
  },
  'PATCH /ops/promotions/:id': {
    access: 'agent',
    summary: 'Retitle a promotion or move its end',
    body: promotionForm.pick({ title: true, validTo: true }).partial(),
    response: staffPromotion,
  },
  'POST /ops/promotions/:id/publish': {
    access: 'agent',
    summary: 'List an offer, and push it to riders who agreed',
    body: z.object({ notify: z.boolean() }),
    response: staffPromotion,
  },
  'GET /ops/referral-rewards': {
    access: 'agent',
    summary: 'The referral reward in each currency',
    response: list(referralReward),
  },
  'PUT /ops/referral-rewards': {
    access: 'admin',
    summary: 'Set a referral reward',
    body: referralReward,
    response: referralReward,
  },
} as const satisfies EndpointTable;
