import { useNow } from './useNow';

/** A countdown on the server's clock. It shows 1 until the deadline itself, and stops at 0. */
export function useSecondsUntil(deadline: string): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - useNow()) / 1000));
}
