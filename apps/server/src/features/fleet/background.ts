import type { Platform } from '../../platform';

/** Work that reports set off and no request waits for. */
export class Background {
  private readonly running = new Set<Promise<void>>();

  constructor(private readonly log: Platform['log']) {}

  /** Neither a throw nor a rejection reaches the caller, which has other vehicles to attend to. */
  run(work: () => Promise<void> | undefined): void {
    try {
      const promise = work();
      if (promise) this.track(promise);
    } catch (error) {
      this.fail(error);
    }
  }

  async idle(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  private track(promise: Promise<void>): void {
    const tracked = promise
      .catch((error: unknown) => this.fail(error))
      .finally(() => this.running.delete(tracked));
    this.running.add(tracked);
  }

  private fail(err: unknown): void {
    this.log.error({ err }, 'handling a vehicle report failed');
  }
}
