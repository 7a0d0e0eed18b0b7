import type { Adjustment } from '../fleet/condition';
import { Client } from './client';

export class Rider extends Client {
  constructor(
    url: string,
    override readonly token: string,
    readonly userId: string,
  ) {
    super(url, token);
  }
}

export type VehicleChange = Adjustment;

/** Steers a running sandbox through its `/sandbox` routes. As a client, it is not signed in. */
export class Driver extends Client {
  /** An adult with an approved licence and a working card, unless `testCard` says otherwise. */
  async rider(
    options: { name?: string; testCard?: string | null; referredByCode?: string } = {},
  ): Promise<Rider> {
    const { token, userId } = await this.sandbox<{ token: string; userId: string }>(
      'riders',
      options,
    );
    return new Rider(this.url, token, userId);
  }

  async admin(): Promise<Client> {
    return new Client(this.url, (await this.sandbox<{ token: string }>('staff', {})).token);
  }

  async now(): Promise<Date> {
    return new Date((await this.sandbox<{ now: string }>('clock')).now);
  }

  /** Skips time, and resolves once everything due has run. */
  async advance(seconds: number): Promise<Date> {
    return new Date(
      (await this.sandbox<{ now: string }>('clock', { advanceSeconds: seconds })).now,
    );
  }

  async setVehicle(vehicleId: string, change: VehicleChange): Promise<void> {
    await this.sandbox(`vehicles/${vehicleId}`, change);
  }

  async setStripe(faults: {
    outage?: boolean;
    decline?: boolean;
    silent?: boolean;
    refundStatus?: 'succeeded' | 'pending' | 'failed';
  }): Promise<void> {
    await this.sandbox('stripe', faults);
  }

  async codeSentTo(contact: string): Promise<string> {
    return (await this.sandbox<{ code: string }>(`inbox?to=${encodeURIComponent(contact)}`)).code;
  }
}
