import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import Stripe from 'stripe';
import type { Account } from './account';
import { newId, type StoredObject } from './objects';

export interface StripeEvent {
  object: 'event';
  id: string;
  type: string;
  data: { object: StoredObject };
}

/** Posts one event to the server, and gives the status of its answer. */
export type WebhookTarget = (body: string, headers: Record<string, string>) => Promise<number>;

const RETRY_DELAYS_MS = [100, 400, 1500];

export function newEvent(type: string, object: StoredObject): StripeEvent {
  return { object: 'event', id: newId('evt'), type, data: { object } };
}

/** Takes the servers in turn, as a load balancer would. */
export function postingTo(urls: readonly [string, ...string[]]): WebhookTarget {
  let turn = 0;
  return async (body, headers) => {
    const url = urls[turn++ % urls.length] ?? urls[0];
    const response = await fetch(url, { method: 'POST', body, headers });
    await response.arrayBuffer();
    return response.status;
  };
}

export class Webhooks {
  /** Events are dropped until this is set. */
  target: WebhookTarget | undefined;
  readonly #underWay = new Set<Promise<void>>();
  readonly #closing = new AbortController();

  constructor(
    private readonly secret: string,
    private readonly account: Pick<Account, 'faults' | 'random'>,
  ) {
    // Every waiting delivery listens for the close, and there may be thousands.
    setMaxListeners(0, this.#closing.signal);
  }

  emit(event: StripeEvent): void {
    const { faults, random } = this.account;
    if (!this.target || random() < faults.webhookDropRate) return;
    this.#schedule(event);
    if (random() < faults.webhookRepeatRate) this.#schedule({ ...event, id: newId('evt') });
  }

  /** One signed delivery, now, whatever the faults. */
  async send(event: StripeEvent): Promise<number> {
    if (!this.target) throw new Error('No webhook target is set');
    const payload = JSON.stringify(event);
    const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret: this.secret });
    return this.target(payload, {
      'content-type': 'application/json',
      'stripe-signature': signature,
    });
  }

  /** Resolves once every event has been delivered or given up. */
  async idle(): Promise<void> {
    while (this.#underWay.size > 0) await Promise.all(this.#underWay);
  }

  async close(): Promise<void> {
    this.#closing.abort();
    await this.idle();
  }

  #schedule(event: StripeEvent): void {
    const delivery = this.#deliver(event).finally(() => this.#underWay.delete(delivery));
    this.#underWay.add(delivery);
  }

  async #deliver(event: StripeEvent): Promise<void> {
    const { faults, random } = this.account;
    for (const delayMs of [random() * faults.webhookMaxDelayMs, ...RETRY_DELAYS_MS]) {
      const status = await this.#sendAfter(delayMs, event).catch(() => null);
      if (status === 200) return;
    }
  }

  async #sendAfter(delayMs: number, event: StripeEvent): Promise<number> {
    await sleep(delayMs, undefined, { signal: this.#closing.signal });
    return this.send(event);
  }
}
