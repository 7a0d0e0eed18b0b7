import type { HttpRequest } from '../http';

interface IntentOptions {
  /**
   * Keeps a request's key even after a different request was tried, as a refund needs. By default
   * a change of mind starts afresh, so that a vehicle picked again is reserved again.
   */
  outlastsOtherRequests?: boolean;
}

/**
 * One thing that a person means to do. Trying the same request again after a lost answer reuses
 * its idempotency key, so the server acts once.
 */
export class Intent {
  private readonly unsettledKeys = new Map<string, string>();

  constructor(private readonly options: IntentOptions = {}) {}

  keyFor(request: HttpRequest, newKey: () => string): string {
    const attempt = fingerprint(request);
    const key = this.unsettledKeys.get(attempt) ?? newKey();
    if (!this.options.outlastsOtherRequests) this.unsettledKeys.clear();
    this.unsettledKeys.set(attempt, key);
    return key;
  }

  /** The server has given its verdict, so the same request would now be a new one. */
  settle(request: HttpRequest): void {
    this.unsettledKeys.delete(fingerprint(request));
  }
}

/** As JSON alone, every file would look the same. */
function fingerprint(request: HttpRequest): string {
  return JSON.stringify(request, (_, value: unknown) =>
    value instanceof File ? [value.name, value.size, value.lastModified] : value,
  );
}
