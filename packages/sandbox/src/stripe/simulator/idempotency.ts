import type { Account } from './account';
import { ApiError, invalidRequest } from './errors';
import type { Answer } from './objects';

const KEY_LIFE_MS = 24 * 3_600_000;
const MAX_KEY_LENGTH = 255;

/** Replays the first answer under a key, a decline included, and forgets the key after a day. */
export function onceForKey(
  { store, now }: Account,
  key: string,
  request: string,
  act: () => Answer,
): Answer {
  if (key.length > MAX_KEY_LENGTH) return invalidRequest('The idempotency key is too long.').answer;
  const id = `key_${key}`;
  const atMs = now().getTime();

  const first = store.find('replay', id);
  if (first && atMs - first.atMs < KEY_LIFE_MS) {
    if (first.request === request) return first.answer;
    const message = 'This key was first used with other parameters.';
    return new ApiError(400, { type: 'idempotency_error', message }).answer;
  }

  const answer = act();
  const failedValidation = answer.status === 400 || answer.status === 404;
  if (!failedValidation) store.put({ object: 'replay', id, request, answer, atMs });
  return answer;
}
