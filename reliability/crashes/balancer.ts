import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { EndpointKey } from '@scooter/core/api';
import { Client } from '@scooter/sandbox/testing/client';
import type { Dice } from '../shared/dice';
import type { Network } from '../shared/phone';
import type { Tally } from '../shared/tally';

interface Flight {
  isOver: boolean;
}

const FIRST_GUESS_MS = 30;

/** Sends each request to any server, dead or alive, and knows which are under way. */
export class Balancer {
  private readonly departures = new EventEmitter<Record<string, [Flight]>>();
  private readonly lastDurationsMs = new Map<EndpointKey, number>();

  constructor(
    private readonly urls: string[],
    private readonly dice: Dice,
    private readonly tally: Tally,
  ) {}

  readonly network: Network = async (token, key, parts) => {
    const url = this.dice.pick(this.urls);
    const flight = { isOver: false };
    const sentAtMs = performance.now();
    this.departures.emit(`${url} ${key}`, flight);
    const reply = await new Client(url, token).send(key, parts).catch(() => null);
    flight.isOver = true;
    if (reply) this.lastDurationsMs.set(key, performance.now() - sentAtMs);
    if (reply) this.tally.add(`answers: ${reply.status}`);
    return reply;
  };

  /** Resolves at a random moment while that server has such a request and has not answered it. */
  async midway(url: string, key: EndpointKey, signal: AbortSignal): Promise<void> {
    const [flight] = (await once(this.departures, `${url} ${key}`, { signal })) as [Flight];
    await setTimeout(this.dice.fraction() * (this.lastDurationsMs.get(key) ?? FIRST_GUESS_MS));
    if (flight.isOver) await this.midway(url, key, signal);
  }
}
