import { offsetByM } from '@scooter/core';
import type { Trip } from '@scooter/core/api';
import { waitUntil } from '@scooter/sandbox/services';
import type { Client } from '@scooter/sandbox/testing/client';
import { parkingPhoto } from '@scooter/sandbox/testing/ride';
import type { Installation } from './installations';

export const LEG = { metres: 200, seconds: 40 };

/** What riders do outside the app's own requests: ride, park, and fill in Stripe's card form. */
export class Town {
  constructor(
    private readonly installation: Installation,
    private readonly staff: Client,
  ) {}

  /** Moves the trip's vehicle north, one leg at a time, until the server has each in the route. */
  async ride({ id, vehicleId }: Pick<Trip, 'id' | 'vehicleId'>, legs: number): Promise<void> {
    const { simulator } = this.installation;
    const vehicle = simulator.get(vehicleId);
    if (!vehicle) throw new Error(`The simulator does not know vehicle ${vehicleId}`);
    const pointCount = async (): Promise<number> =>
      (await this.staff.call('GET /ops/trips/:id', { params: { id } })).route.length;

    for (let leg = 0; leg < legs; leg += 1) {
      const countBefore = await pointCount();
      await this.installation.advance(LEG.seconds);
      simulator.adjust(vehicle, offsetByM(vehicle.condition, 0, LEG.metres));
      await waitUntil('the route has grown', async () => (await pointCount()) > countBefore);
    }
  }

  /** Resolves once the fare has been paid, or has become a debt. */
  async finish(rider: Client, { id }: Pick<Trip, 'id'>): Promise<Trip> {
    const params = { id };
    const photoTakenAt = this.installation.clock.now().toISOString();
    const read = (): Promise<Trip> => rider.call('GET /trips/:id', { params });
    await rider.call('POST /trips/:id/park', { params, body: {} });
    await rider.call('PUT /trips/:id/photo', { params, body: await parkingPhoto() });
    await rider.call('POST /trips/:id/finish', {
      params,
      body: { helmetStored: true, photoTakenAt },
    });
    await waitUntil(
      'the fare is settled',
      async () => (await read()).payment?.status !== 'pending',
    );
    return read();
  }

  async addCard(rider: Client, testCard: string): Promise<void> {
    const { setupIntentId, clientSecret } = await rider.call('POST /wallet/cards/setup');
    this.installation.stripe.confirmSetup(clientSecret, testCard);
    const { id } = await rider.call('POST /wallet/cards', { body: { setupIntentId } });
    await rider.call('POST /wallet/cards/:id/default', { params: { id } });
  }
}
