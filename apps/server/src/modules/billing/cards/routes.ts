import { CONFIDENTIAL, HOUR_MS, refuse, REPEATABLE, type Platform } from '../../../platform';
import { lockLiveRider } from '../../identity';
import { callOffPayments, isForRide, openPaymentsOf } from '../payments/payments';
import { orUnavailable } from '../payments/stripe-calls';
import type { Purchases } from '../purchases/purchases';
import { cardsOf, makeDefault, removeCard, requireCard } from './saved-cards';
import type { CardSetups } from './setups';

/** Keeps an account from being used to try out stolen cards. */
const SETUP_LIMIT = { max: 20, windowMs: HOUR_MS };

export function addCardRoutes(
  { http, db, clock, limits }: Platform,
  setups: CardSetups,
  purchases: Purchases,
): void {
  http.route('GET /wallet/cards', async ({ userId }) => ({ items: await cardsOf(db, userId) }));

  http.route(
    'POST /wallet/cards/setup',
    async ({ userId }) => {
      await limits.spend(`card setups ${userId}`, SETUP_LIMIT);
      return orUnavailable(setups.begin(userId));
    },
    CONFIDENTIAL,
  );

  http.route(
    'POST /wallet/cards',
    async ({ userId, body }) => {
      const setup = await orUnavailable(setups.complete(body.setupIntentId));
      if (setup?.userId !== userId) throw refuse.not_found();
      if (!setup.card) throw refuse.card_not_saved();
      return setup.card;
    },
    REPEATABLE,
  );

  http.route('POST /wallet/cards/:id/default', ({ userId, params }) =>
    db.transaction(async (tx) => {
      return makeDefault(await lockLiveRider(tx, userId), await requireCard(tx, userId, params.id));
    }),
  );

  http.route('DELETE /wallet/cards/:id', ({ userId, params }) =>
    db.transaction(async (tx) => {
      const rider = await lockLiveRider(tx, userId);
      const card = await requireCard(tx, userId, params.id);
      await removeCard(rider, card, clock.now());
      // A fare moves to the card that is left. A purchase is the rider's to make again.
      for (const payment of await openPaymentsOf(tx, userId)) {
        if (payment.cardToken !== card.token) continue;
        if (isForRide(payment)) await callOffPayments(tx, [payment.id], clock.now());
        else await purchases.drop(rider, payment.refId, 'cancelled');
      }
    }),
  );
}
