import { setTimeout } from 'node:timers/promises';
import { waitUntil, type Daemon } from '@scooter/sandbox/services';
import { auditAtRest, unfinishedWork } from '../shared/audit';
import { Dice } from '../shared/dice';
import { offerGoods } from '../shared/goods';
import { Phone } from '../shared/phone';
import { Promises, type Shop } from '../shared/shopper';
import { Tally } from '../shared/tally';
import { Balancer } from './balancer';
import { Commuter } from './commuter';
import type { Target } from './target';

const RIDERS = 10;
const MOMENTS = [
  'POST /trips/:id/start',
  'POST /trips/:id/finish',
  'POST /packs/:id/purchase',
] as const;
const KILLS_PER_SERVICE_CRASH = 15;
const KILLS_PER_KILLED_START = 10;
const OUTAGE_MS = 1000;

/** Kills the target's servers under load, then holds its books against what riders were told. */
export async function crash(
  startTarget: (vehicleCount: number) => Promise<Target>,
  { kills, seed }: { kills: number; seed: number },
): Promise<Tally> {
  const target = await startTarget(RIDERS);
  return new CrashRun(target, new Dice(String(seed))).play(kills).finally(target.close);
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

  async play(kills: number): Promise<Tally> {
    const commuters = await this.hireCommuters();
    const work = [
      ...commuters.map((commuter) => commuter.commuteUntil(this.over.signal)),
      this.wreck(kills),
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
        return new Commuter(shop, vehicle, { userId, phone, dice: this.dice.for(index) });
      }),
    );
  }

  private async wreck(kills: number): Promise<void> {
    for (let kill = 0; kill < kills; kill++) {
      const { url, daemon } = this.dice.pick(this.target.servers);
      const moment = MOMENTS[kill % MOMENTS.length] ?? MOMENTS[0];
      await this.balancer.midway(url, moment, this.over.signal);
      await daemon.kill();
      this.tally.add(`kills during ${moment}`);
      if (kill % KILLS_PER_KILLED_START === 1) await this.killWhileStarting(daemon);
      await daemon.start();
      if (kill % KILLS_PER_SERVICE_CRASH === 0) await this.crashServices();
      await this.target.hurryHeartbeats();
    }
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
    tally.add('trips', promises.trips.size);
    tally.add('card charges', stripe.charges().length);
    for (const { kind } of promises.orders) tally.add(`orders: ${kind}`);
  }
}
