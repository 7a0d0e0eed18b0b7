import { sql } from 'drizzle-orm';
import { Refusal, staffRefusal, type Call } from '../../platform';
import {
  addToTimeline,
  amendTrip,
  lockOwnTrip,
  lockTrip,
  refundableCents,
  trips as tripTable,
  type TripRow,
} from '../trips';
import type { ReviewContext } from './context';
import { refuse } from './refusals';

/** These are safe to repeat, and a stored answer would keep the rider's data after a deletion. */
const UNSTORED = { replay: false };

export function addDisputeRoutes(context: ReviewContext): void {
  const { http, trips } = context;
  http.route('POST /trips/:id/dispute', async (call) => trips.view(await dispute(context, call)));
  http.route('GET /ops/disputes', ({ query }) =>
    trips.queue(sql`${tripTable.state} = 'disputed'`, query),
  );
  http.route(
    'POST /ops/trips/:id/refund',
    async (call) => trips.viewForStaff(await refund(context, call)),
    UNSTORED,
  );
  http.route(
    'POST /ops/trips/:id/uphold',
    async (call) => trips.viewForStaff(await uphold(context, call)),
    UNSTORED,
  );
}

const wasBilled = ({ startAt, closedAt }: TripRow): boolean =>
  startAt !== null && closedAt !== null;

function dispute(
  { db, clock }: ReviewContext,
  { userId, params, body }: Call<'POST /trips/:id/dispute'>,
): Promise<TripRow> {
  return db.transaction(async (tx) => {
    const trip = await lockOwnTrip(tx, userId, params.id);
    if (trip.state === 'disputed') return trip;
    if (!wasBilled(trip)) throw refuse.nothing_to_dispute();
    if (trip.dispute) throw refuse.dispute_settled();
    return amendTrip(tx, trip, {
      ...addToTimeline(trip, 'disputed', clock.now().getTime()),
      state: 'disputed',
      dispute: { reason: body.reason, status: 'open', note: null },
    });
  });
}

async function refund(
  { db, clock, fares }: ReviewContext,
  { params, body, requestKey }: Call<'POST /ops/trips/:id/refund'>,
): Promise<TripRow> {
  const refunded = await db.transaction(async (tx) => {
    const trip = await lockTrip(tx, params.id);
    if (!wasBilled(trip)) throw staffRefusal(409, 'not_billed', 'This trip has no fare to refund');
    const before = await refundableCents(fares, tx, trip);
    const { amountCents, seen } = body;
    const isOvertaken =
      seen && (seen.refundableCents !== before || seen.isDisputed !== (trip.state === 'disputed'));
    // Only trying it tells a colleague's refund from a repeat of this one.
    await fares
      .refund(tx, { tripId: trip.id, amountCents, key: requestKey })
      .catch((error: unknown) => {
        throw isOvertaken && error instanceof Refusal ? decidedByColleague() : error;
      });
    const isRepeat = (await refundableCents(fares, tx, trip)) === before;
    if (isRepeat) return trip;
    if (isOvertaken) throw decidedByColleague();
    return amendTrip(tx, trip, settle(trip, 'refunded', body.note, clock.now()));
  });
  await fares.collect(refunded.id);
  return refunded;
}

function uphold(
  { db, clock }: ReviewContext,
  { params, body }: Call<'POST /ops/trips/:id/uphold'>,
): Promise<TripRow> {
  return db.transaction(async (tx) => {
    const trip = await lockTrip(tx, params.id);
    const { dispute } = trip;
    if (!dispute) throw staffRefusal(409, 'no_open_dispute', 'This trip has no open dispute');
    if (dispute.status === 'upheld' && dispute.note === body.note) return trip;
    if (dispute.status !== 'open') throw decidedByColleague();
    return amendTrip(tx, trip, settle(trip, 'upheld', body.note, clock.now()));
  });
}

function decidedByColleague(): Refusal {
  const message = 'A colleague has already decided on this trip. Reload it to see how';
  return staffRefusal(409, 'already_decided', message);
}

function settle(
  trip: TripRow,
  status: 'refunded' | 'upheld',
  note: string | undefined,
  now: Date,
): TripRow {
  const { dispute } = trip;
  const earlierNote = dispute?.status === status ? dispute.note : null;
  return {
    ...addToTimeline(trip, status, now.getTime()),
    state: 'ended',
    dispute: dispute && { ...dispute, status, note: note ?? earlierNote },
  };
}
