import type { Invariant } from '../shared/violation';

export interface Edit {
  /** From `apps/server`. */
  file: string;
  /** Must occur exactly once. */
  find: string;
  replace: string;
}

export interface Sabotage {
  /** The guard that the edits take away. */
  guard: string;
  edits: Edit[];
  /** Any one of these shows that the simulation noticed. */
  breaks: Invariant[];
}

const TABLES = 'migrations/0000_tables.sql';

const inModule = (file: string, find: string, replace: string): Edit => ({
  file: `src/modules/${file}`,
  find,
  replace,
});

const inCore = (file: string, find: string, replace: string): Edit => ({
  file: `../../packages/core/src/${file}`,
  find,
  replace,
});

const notUnique = (index: string): Edit => ({
  file: TABLES,
  find: `CREATE UNIQUE INDEX "${index}"`,
  replace: `CREATE INDEX "${index}"`,
});

export const SABOTAGES: Sabotage[] = [
  {
    guard: 'Only an available vehicle can be taken',
    edits: [
      notUnique('reservations_one_per_vehicle'),
      notUnique('trips_live_by_vehicle'),
      inModule(
        'rides/reservations/reserving.ts',
        "{ from: 'available', to",
        "{ from: ['available', 'reserved', 'in_trip'], to",
      ),
    ],
    breaks: ['one holder a vehicle'],
  },
  {
    guard: 'A rider holds one vehicle',
    edits: [notUnique('reservations_one_per_rider')],
    breaks: ['one ride a rider'],
  },
  {
    guard: 'The meter starts at the confirmed unlock',
    edits: [
      inModule(
        'rides/trips/starting.ts',
        "? ask(trip, 'start', now) :",
        "? { ...ask(trip, 'start', now), startAt: new Date(now) } :",
      ),
    ],
    breaks: ['no charge without an unlock'],
  },
  {
    guard: 'The meter stops at the photo',
    edits: [inModule('rides/lifecycle/steps.ts', 'parking?.photoAt ?? null', 'null')],
    breaks: ['no fare above the true one'],
  },
  {
    guard: 'An unanswered pause counts from the request',
    edits: [inModule('rides/trips/pausing.ts', 'openPause(trip, from)', 'trip')],
    breaks: ['no fare above the true one'],
  },
  {
    guard: 'A pause ends when the rider rides on',
    edits: [
      inModule(
        'rides/lifecycle/steps.ts',
        'dropRequest(closePause(trip, at))',
        'dropRequest(trip)',
      ),
    ],
    breaks: ['an undisturbed fare is exact'],
  },
  {
    guard: 'A trip is written only over the version that was read',
    edits: [
      inModule('rides/trips/store.ts', ", eq(trips.version, sql.placeholder('knownVersion'))", ''),
    ],
    breaks: ['no server error', 'the books balance', 'one holder a vehicle'],
  },
  {
    guard: 'A repeated purchase finds the first',
    edits: [
      {
        file: 'src/platform/http/idempotency.ts',
        find: 'return hasIdempotencyKey(request)',
        replace: 'return false',
      },
    ],
    breaks: ['nothing bought twice'],
  },
  {
    guard: 'A repeated charge carries the same key',
    edits: [
      {
        file: 'src/gateways/stripe/charges.ts',
        find: 'payment-${id}',
        replace: '${Math.random()}',
      },
    ],
    breaks: ['the books equal Stripe’s'],
  },
  {
    guard: 'A repeated refund carries the same key',
    edits: [
      { file: 'src/gateways/stripe/refunds.ts', find: 'refund-${id}', replace: '${Math.random()}' },
    ],
    breaks: ['the books equal Stripe’s'],
  },
  {
    guard: 'A posting has two sides',
    edits: [inModule('billing/ledger.ts', 'amountCents !== 0', 'amountCents > 0')],
    breaks: ['the books balance'],
  },
  {
    guard: 'A job finishes payments left open',
    edits: [
      inModule(
        'billing/payments/collector.ts',
        '(id) => this.advance(id)',
        'async () => undefined',
      ),
    ],
    breaks: ['nothing stuck'],
  },
  {
    guard: 'A vehicle left unlocked is locked',
    edits: [
      inModule('fleet/reports/lock-guard.ts', 'return this.lock(vehicle);', 'return undefined;'),
    ],
    breaks: ['nothing stuck'],
  },
  {
    guard: 'A red light is not taken for parking',
    edits: [
      inModule('fleet/commands.ts', 'isStranded || isSurelyParked(', 'true || isSurelyParked('),
    ],
    breaks: ['no lock on a ridden vehicle'],
  },
  {
    guard: 'Riding on makes the photo void',
    edits: [
      inModule('rides/lifecycle/reports.ts', 'latest(trip.movedAt, riddenAt)', 'trip.movedAt'),
    ],
    breaks: ['an undisturbed fare is exact'],
  },
  {
    guard: 'One fix does not move a vehicle',
    edits: [inCore('ride/motion/position.ts', 'dissent >= CONFIRMING_FIXES', 'dissent >= 1')],
    // A rider whose vehicle has jumped out of town cannot finish.
    breaks: ['only a tow ends a trip as carried off', 'distances are true', 'nothing stuck'],
  },
  {
    guard: 'A lost connection is free',
    edits: [inModule('rides/lifecycle/outages.ts', 'if (!since) return trip;', 'return trip;')],
    breaks: ['no fare above the true one'],
  },
  {
    guard: 'A booking takes stock',
    edits: [inModule('rentals/booking.ts', 'await takeStock(tx, stay, offer);', '')],
    breaks: ['no overbooking', 'no server error'],
  },
];
