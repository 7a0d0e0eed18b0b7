import { getRandomValues } from 'expo-crypto';

/**
 * One thing that the rider means to do. Trying the same request again after a lost answer reuses
 * its idempotency key, so the server acts once.
 */
export class Intent {
  private unanswered?: { request: string; key: string };

  keyFor(request: string): string {
    if (this.unanswered?.request !== request) {
      // Unlike randomUUID, this also works on a page served over plain HTTP.
      this.unanswered = { request, key: getRandomValues(new Uint32Array(4)).join('-') };
    }
    return this.unanswered.key;
  }

  settle(): void {
    this.unanswered = undefined;
  }
}
