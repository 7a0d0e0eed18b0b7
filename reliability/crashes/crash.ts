import { setTimeout } from 'node:timers/promises';
import { ALARM_KINDS } from '@scooter/core';
import { waitUntil, type Daemon } from '@scooter/sandbox/services';
import { sql } from 'drizzle-orm';
import { auditAtRest, unfinishedWork } from '../shared/audit';
import { Dice } from '../shared/dice';
import { offerGoods } from '../shared/goods';
import { Phone } from '../shared/phone';
import { Promises, type Shop } from '../shared/shopper';
import { Tally } from '../shared/tally';
import { requireNone } from '../shared/violation';
import { Balancer } from './balancer';
import { Commuter } from './commuter';
import type { Target, Victim } from './target';

export interface Plan {
  kills: number;
  seed: number;
  onProgress(line: string): void;
}

const RIDERS = 6;
/** The others buy no credit, so that their fares go to the card. */
const PACK_BUYERS = 2;
const MOMENTS = [
  'POST /trips/:id/start',
  'POST /trips/:id/finish',
  'POST /packs/:id/purchase',
] as const;
const WAVES_PER_SERVICE_CRASH = 10;
const KILLS_PER_KILLED_START = 10;
const OUTAGE_MS = 1000;

/** Kills the target's servers under load, then holds its books against what riders were told. */
export async function crash(
  startTarget: (vehicleCount: number) => Promise<Target>,
  plan: Plan,
): Promise<Tally> {
  const target = await startTarget(RIDERS);
  return new CrashRun(target, new Dice(String(plan.seed))).play(plan).finally(target.close);
}

class CrashRun {
  private readonly tally = new Tally();
  private readonly promises = new Promises();
  private readonly over = new AbortController();
  private readonly balancer: Balancer;

  constructor(
    private readonly target: Target,
    private readonly dice: Dice,
  ) {
    const urls = target.servers.map(({ url }) => url);
    this.balancer = new Balancer(urls, dice.for('balancer'), this.tally);
  }

  async play(plan: Plan): Promise<Tally> {
    const commuters = await this.hireCommuters();
    const work = [
      ...commuters.map((commuter) => commuter.commuteUntil(this.over.signal)),
      this.wreck(plan),
    ];
    await Promise.all(work.map((each) => each.finally(() => this.over.abort())));
    await this.audit();
    return this.tally;
  }

  private async hireCommuters(): Promise<Commuter[]> {
    const { target, promises } = this;
    const goods = await offerGoods(target.admin, new Date());
    const shop: Shop = { goods, promises, now: () => new Date() };
    return Promise.all(
      target.vehicles.map(async (vehicle, index) => {
        const { userId, token } = await target.rider();
        const phone = new Phone(this.balancer.network, token);
        const habits = { vehicle, buysPacks: index < PACK_BUYERS };
        return new Commuter(shop, habits, { userId, phone, dice: this.dice.for(index) });
      }),
    );
  }

  /** A wave kills one server or all of them, each at a moment of its own. */
  private async wreck({ kills, onProgress }: Plan): Promise<void> {
    const { target, dice } = this;
    for (let wave = 0, done = 0; done < kills; wave++) {
      const chosen = dice.chance(0.5) ? target.servers : [dice.pick(target.servers)];
      const victims = chosen.slice(0, kills - done);
      await Promise.all(victims.map((victim) => this.killAndRestart(victim, done++)));
      if (wave % WAVES_PER_SERVICE_CRASH === 0) await this.crashServices();
      await target.hurryHeartbeats();
      onProgress(`${done} kills in ${this.promises.trips.size} trips`);
    }
  }

  private async killAndRestart({ url, daemon }: Victim, turn: number): Promise<void> {
    const moment = MOMENTS[turn % MOMENTS.length] ?? MOMENTS[0];
    await this.balancer.midway(url, moment, this.over.signal);
    await daemon.kill();
    this.tally.add(`kills during ${moment}`);
    if (turn % KILLS_PER_KILLED_START === 1) await this.killWhileStarting(daemon);
    await daemon.start();
  }

  private async killWhileStarting(daemon: Daemon): Promise<void> {
    const starting = Promise.allSettled([daemon.start()]);
    await Promise.race([starting, setTimeout(this.dice.between(500, 3000))]);
    await daemon.kill();
    await starting;
    this.tally.add('further kills during a restart');
  }

  private async crashServices(): Promise<void> {
    for (const [name, daemon] of Object.entries(this.target.services)) {
      const { url } = this.dice.pick(this.target.servers);
      await this.balancer.midway(url, this.dice.pick(MOMENTS), this.over.signal);
      await daemon.kill();
      await setTimeout(OUTAGE_MS);
      await daemon.start();
      this.tally.add(`crashes of ${name}`);
    }
  }

  private async audit(): Promise<void> {
    const { target, tally, promises } = this;
    const { db, stripe } = await target.openBooks();
    // If the wait is in vain, the audit says what is stuck.
    await Promise.allSettled([
      waitUntil('the jobs are done', async () => (await unfinishedWork(db)).length === 0),
    ]);
    await auditAtRest(db, stripe, promises);
    const alarms = await db.execute(
      sql`select kind, vehicle_id from alerts where kind in ${ALARM_KINDS}`,
    );
    requireNone('no false alarm', alarms.rows);
    tally.add('trips', promises.trips.size);
    tally.add('card charges', stripe.charges().length);
    for (const { kind } of promises.orders) tally.add(`orders: ${kind}`);
  }
}
