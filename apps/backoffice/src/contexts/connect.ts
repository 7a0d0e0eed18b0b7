import { ApiClient } from '@scooter/core/client';
import { v4 as uuid } from 'uuid';

/** Longer than the server waits for a vehicle, and enough to upload the largest import. */
const TIMEOUT_MS = 120_000;

export interface Connection {
  api: ApiClient;
  /** The server's time, which a desk's clock may not match. */
  serverNow: () => Date;
}

export function connect(token: string | null, onTokenRefused: () => void): Connection {
  let clockOffsetMs = 0;
  const api = new ApiClient({
    apiUrl: '',
    token,
    onTokenRefused,
    language: () => 'en',
    noAnswerText: () => 'The server did not answer. Check your connection, then try again.',
    timeoutMs: () => TIMEOUT_MS,
    newIdempotencyKey: () => uuid(),
    onServerTime(instant) {
      const serverTimeMs = Date.parse(instant);
      if (!Number.isNaN(serverTimeMs)) clockOffsetMs = serverTimeMs - Date.now();
    },
  });
  return { api, serverNow: () => new Date(Date.now() + clockOffsetMs) };
}
