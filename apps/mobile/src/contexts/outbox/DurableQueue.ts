import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@scooter/core/client';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

const FINAL_STATUSES = [400, 404, 409, 413];

/** The server has judged the request itself, or has it already, so another try would change nothing. */
export function isFinalRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isUnanswered && FINAL_STATUSES.includes(error.status);
}

/**
 * At most one job an id, written to storage before it is sent and retried until `deliver`
 * resolves. A job that can never succeed must therefore resolve too.
 */
export class DurableQueue<Job> {
  private jobs: readonly Job[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly sending = new Set<Job>();
  private readonly loading: Promise<void>;
  private deliver?: (job: Job) => Promise<void>;
  private retryMs = FIRST_RETRY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly storageKey: string,
    private readonly idOf: (job: Job) => string,
  ) {
    this.loading = AsyncStorage.getItem(storageKey).then((stored) => {
      if (stored) this.publish(JSON.parse(stored) as Job[]);
    });
  }

  readonly getJobs = (): readonly Job[] => this.jobs;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Sends at once, and keeps sending until the returned function is called. */
  run(deliver: (job: Job) => Promise<void>): () => void {
    this.deliver = deliver;
    this.retryMs = FIRST_RETRY_MS;
    void this.loading.then(() => this.sendAll());
    return () => {
      this.deliver = undefined;
      clearTimeout(this.retryTimer);
    };
  }

  /** Resolves once the job is stored. */
  async add(job: Job): Promise<void> {
    await this.update((jobs) => [
      ...jobs.filter((other) => this.idOf(other) !== this.idOf(job)),
      job,
    ]);
    this.retryMs = FIRST_RETRY_MS;
    this.sendAll();
  }

  remove(id: string): Promise<void> {
    return this.update((jobs) => jobs.filter((job) => this.idOf(job) !== id));
  }

  clear(): Promise<void> {
    return this.update(() => []);
  }

  private sendAll(): void {
    for (const job of this.jobs) void this.send(job);
  }

  private async send(job: Job): Promise<void> {
    if (!this.deliver || this.sending.has(job)) return;
    this.sending.add(job);
    try {
      await this.deliver(job);
      await this.update((jobs) => jobs.filter((other) => other !== job));
    } catch {
      this.retryLater();
    } finally {
      this.sending.delete(job);
    }
  }

  private retryLater(): void {
    clearTimeout(this.retryTimer);
    if (!this.deliver) return;
    this.retryTimer = setTimeout(() => this.sendAll(), this.retryMs);
    this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
  }

  private async update(change: (jobs: readonly Job[]) => readonly Job[]): Promise<void> {
    await this.loading;
    this.publish(change(this.jobs));
    await AsyncStorage.setItem(this.storageKey, JSON.stringify(this.jobs));
  }

  private publish(jobs: readonly Job[]): void {
    this.jobs = jobs;
    for (const listener of this.listeners) listener();
  }
}
