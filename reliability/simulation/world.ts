import type { City } from '@scooter/core/api';
import type { Client } from '@scooter/sandbox/testing/client';
import { NO_FAULTS, type StripeSimulator } from '@scooter/sandbox/stripe';
import type { TestSandbox } from '@scooter/sandbox/testing/test-sandbox';
import { MINUTE_MS } from '@scooter/server';
import { auditAtRest, auditHolds, auditLedger } from '../shared/audit';
import type { Dice } from '../shared/dice';
import type { Goods } from '../shared/goods';
import { Promises, type Shop } from '../shared/shopper';
import { Tally } from '../shared/tally';
import { requireNone } from '../shared/violation';
import { checkFares } from './fare-checks';
import type { Diary } from './fare-model';
import { Rounds } from './rounds';
import { Street } from './street';

export interface Scenery {
  city: City;
  goods: Goods;
  /** Reads the map for everyone, once a round. */
  onlooker: Client;
  photo: Buffer;
}

const ROUNDS_PER_LEDGER_CHECK = 25;
/** Past the deadline of an idle trip or a reservation. */
const LONG_ROUND = { every: 17, minutes: 35 };
/** Past the longest pause, and past the day for which Stripe remembers a key. */
const NIGHT = { every: 60, minutes: 25 * 60 };
/** In minutes: for locks and retries, and then past the week that a fare waits for 3-D Secure. */
const CALM_ROUNDS = [2, 2, 8 * 24 * 60, 2];

/** All that surrounds the riders: time, the street, Stripe's moods, and the checks between rounds. */
export class World implements Shop {
  readonly rounds = new Rounds();
  readonly tally = new Tally();
  readonly promises = new Promises();
  /** Rides that ended in this round. */
  readonly diaries: Diary[] = [];
  readonly street: Street;
  readonly stripe: StripeSimulator;
  readonly goods: Goods;
  readonly photo: Buffer;

  constructor(
    private readonly sandbox: TestSandbox,
    private readonly scenery: Scenery,
    private readonly dice: Dice,
  ) {
    ({ goods: this.goods, photo: this.photo } = scenery);
    this.street = new Street(sandbox.standIns.fleet.simulator, this.tally);
    this.stripe = sandbox.standIns.stripe.simulator;
  }

  now(): Date {
    return this.sandbox.server.platform.clock.now();
  }

  get minute(): number {
    return this.now().getTime() / MINUTE_MS;
  }

  async turn(): Promise<void> {
    await this.sandbox.standIns.fleet.settle();
    await this.check();
    this.tally.add('rounds');
    this.street.repairSome(this.dice);
    this.changeStripesMood();
    await this.sandbox.advance(this.roundMinutes() * 60);
    const query = { cityId: this.scenery.city.id };
    this.street.showMap((await this.scenery.onlooker.call('GET /vehicles', { query })).items);
  }

  /** Stops every fault, and expects the server to clear up with no help from riders or staff. */
  async calmDown(): Promise<void> {
    const { platform, fleet } = this.sandbox.server;
    await this.check();
    this.street.repairAll();
    Object.assign(this.stripe.faults, NO_FAULTS);
    for (const minutes of CALM_ROUNDS) await this.sandbox.advance(minutes * 60);
    await auditAtRest(platform.db, this.stripe, this.promises);
    const ids = fleet.inCity(this.scenery.city.id).map(({ id }) => id);
    requireNone(
      'nothing stuck',
      ids.filter((id) => !this.street.isLocked(id) || !fleet.isRentable(id)),
    );
    this.tally.add('card charges', this.stripe.charges().length);
    this.tally.add('card refunds', this.stripe.refunds().length);
    for (const { kind } of this.promises.orders) this.tally.add(`orders: ${kind}`);
  }

  private async check(): Promise<void> {
    const { db } = this.sandbox.server.platform;
    await auditHolds(db);
    await checkFares(db, this.diaries.splice(0), this.scenery.city.tariffs.scooter);
    if (this.tally.of('rounds') % ROUNDS_PER_LEDGER_CHECK === 0) await auditLedger(db);
  }

  /** Never under two minutes, by when the server knows that a silent vehicle's report is old. */
  private roundMinutes(): number {
    const round = this.tally.of('rounds');
    const long = [NIGHT, LONG_ROUND].find(({ every }) => round % every === 0);
    return long?.minutes ?? this.dice.between(2, 4);
  }

  private changeStripesMood(): void {
    const { dice } = this;
    const { outage, decline } = Object.assign(this.stripe.faults, {
      outage: dice.chance(0.05),
      decline: dice.chance(0.02),
      lostAnswerRate: dice.pick([0.02, 0.05, 0.3]),
      refundStatus: dice.chance(0.1) ? 'failed' : 'succeeded',
      webhookDropRate: 0.3,
      webhookRepeatRate: 0.2,
      webhookMaxDelayMs: 150,
    });
    if (outage) this.tally.add('fault: round without Stripe');
    if (decline) this.tally.add('fault: round of declines');
  }
}
