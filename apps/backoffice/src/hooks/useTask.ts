import { useState } from 'react';

export interface Task {
  isRunning: boolean;
  error: Error | null;
  /** Never rejects: a failure lands in `error`. */
  run: (work: () => Promise<unknown>) => Promise<void>;
  clearError: () => void;
}

/** The progress and failure of work that a button starts. */
export function useTask(): Task {
  const [isRunning, setRunning] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning) return;
    setRunning(true);
    setError(null);
    try {
      await work();
    } catch (failure) {
      setError(failure instanceof Error ? failure : new Error(String(failure)));
    } finally {
      setRunning(false);
    }
  }

  return { isRunning, error, run, clearError: () => setError(null) };
}
