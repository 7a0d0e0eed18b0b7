import { setImmediate } from 'node:timers/promises';

let nextTurn: Promise<void> | undefined;

/**
 * Resolves, for all who call it in one turn of the event loop, once that turn's sockets are read.
 * Their requests then take each later step together, while its code is still in the processor's
 * caches, where one at a time would find it evicted by the last answer's system call.
 */
export function inLockstep(): Promise<void> {
  return (nextTurn ??= setImmediate().then(() => (nextTurn = undefined)));
}
