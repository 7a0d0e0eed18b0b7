/**
 * Lets many callers share runs of one task. Runs never overlap, and a call is answered by a run
 * that began after it was made.
 */
export function coalesce<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;
  return () => {
    if (!waiting) {
      waiting = previous.then(() => {
        waiting = undefined;
        return task();
      });
      previous = waiting.catch(() => undefined);
    }
    return waiting;
  };
}
