import { createHash } from 'node:crypto';
import type { Client } from '@scooter/sandbox/testing/client';

/** The answer to a GET. A photo is given as its hash. */
export async function answerTo(client: Client, path: string): Promise<object> {
  const { status, body } = await client.request<object>('GET', path);
  if (status !== 200) throw new Error(`GET ${path} answered ${status}: ${JSON.stringify(body)}`);
  return Buffer.isBuffer(body) ? { sha256: createHash('sha256').update(body).digest('hex') } : body;
}
