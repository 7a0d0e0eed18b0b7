import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { EndpointKey, ResponseOf } from '@scooter/core/api';
import type { Parts, Reply } from '@scooter/sandbox/testing/client';
import { Violation } from './violation';

export type Answer<K extends EndpointKey> = Reply<ResponseOf<K>>;

/** Carries one request, and gives null when no reply comes back. */
export type Network = <K extends EndpointKey>(
  token: string,
  key: K,
  parts: Parts<K>,
) => Promise<Answer<K> | null>;

const RETRY_DELAY_MS = 50;
const GIVE_UP_AFTER_MS = 180_000;

/** Calls the API as the app does: what goes unanswered is tried again under the same key. */
export class Phone {
  constructor(
    private readonly network: Network,
    private readonly token: string,
  ) {}

  async send<K extends EndpointKey>(key: K, parts?: Parts<K>): Promise<Answer<K>> {
    const keyed = { ...parts, idempotencyKey: randomUUID() } as Parts<K>;
    const giveUpAtMs = performance.now() + GIVE_UP_AFTER_MS;
    while (performance.now() < giveUpAtMs) {
      const reply = await this.network(this.token, key, keyed);
      if (reply?.status === 500) throw new Violation('no server error', [{ key, ...parts }]);
      if (reply && reply.status !== 503) return requireUnderstood(key, reply);
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Violation('nothing stuck', [`${key} was never answered`]);
  }
}

/** Riders here send only valid requests about things that they were told exist. */
function requireUnderstood<K extends EndpointKey>(key: K, reply: Answer<K>): Answer<K> {
  const { status, body } = reply;
  // Deleting signs the rider out, so that is how its repeat is answered.
  if (status === 401 && key === 'DELETE /me') return { ...reply, status: 204 };
  if (status === 401 || status === 404)
    throw new Violation('no acknowledged write lost', [{ key, status, body }]);
  if (status === 400 || status === 403) throw new Error(`${key}: ${JSON.stringify(body)}`);
  return reply;
}

export const succeeded = ({ status }: { status: number }): boolean => status < 400;
