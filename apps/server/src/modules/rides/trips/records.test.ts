import { Client, useSandbox } from '@scooter/sandbox/testing';
import {
  beginRide,
  finishRide,
  legalSpotNear,
  parkingPhoto,
  uploadPhoto,
  wholeRide,
} from '@scooter/sandbox/testing/ride';
import { isLocked, openAlertsOf, readTrip } from '@scooter/sandbox/testing/ride-checks';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { newId, onlyRow } from '../../../platform';
import { TRIPS_PER_EXPORT_PAGE } from '../rider-data';
import { trips } from '../tables';

const sandbox = await useSandbox();
const admin = await sandbox.admin();

describe('the parking photo', () => {
  it('is taken with the upload token of its own trip, which opens nothing else', async () => {
    const [ride, other] = [await beginRide(sandbox), await beginRide(sandbox)];
    const queue = new Client(sandbox.url, (await finishRide(sandbox, ride)).photoUploadToken ?? '');
    const body = await parkingPhoto();

    const { parkingPhotoUrl } = await queue.call('PUT /trips/:id/photo', { ...ride, body });

    expect((await readTrip(ride)).parkingPhotoUrl).toBe(parkingPhotoUrl);
    expect((await queue.send('PUT /trips/:id/photo', { ...other, body })).status).toBe(401);
    expect((await queue.send('GET /trips/:id/photo', ride)).status).toBe(401);
  });

  it('replaces one from an earlier stop, and then stays whatever is sent', async () => {
    const ride = await beginRide(sandbox);
    const send = async (colour: string): Promise<unknown> => {
      await ride.rider.call('PUT /trips/:id/photo', { ...ride, body: await parkingPhoto(colour) });
      return ride.rider.call('GET /trips/:id/photo', ride);
    };
    await ride.rider.call('POST /trips/:id/park', { ...ride, body: {} });
    const earlier = await send('red');
    await ride.rider.call('POST /trips/:id/resume', ride);
    await sandbox.advance(60);
    await finishRide(sandbox, ride);

    const final = await send('green');

    expect(final).not.toEqual(earlier);
    expect(await send('blue')).toEqual(final);
  });

  it('must be an image', async () => {
    const ride = await beginRide(sandbox);

    expect(
      (await ride.rider.send('PUT /trips/:id/photo', { ...ride, body: 'not a picture' })).status,
    ).toBe(400);
  });

  it('is flagged when missing after 24 hours, until it arrives', async () => {
    const ride = await beginRide(sandbox);
    await finishRide(sandbox, ride);

    await sandbox.advance(24 * 3600 - 1);
    expect(await openAlertsOf(sandbox, ride)).toEqual([]);
    await sandbox.advance(1);
    expect(await openAlertsOf(sandbox, ride)).toEqual(['missing_photo']);
    await uploadPhoto(ride);
    expect(await openAlertsOf(sandbox, ride)).toEqual([]);
  });
});

describe('a rider’s trips', () => {
  it('page newest first', async () => {
    const rider = await sandbox.rider();
    const ids: string[] = [];
    for (let count = 0; count < 3; count += 1)
      ids.unshift((await wholeRide(sandbox, { rider })).trip.id);

    const first = await rider.call('GET /trips', { query: { limit: 2 } });
    const second = await rider.call('GET /trips', {
      query: { limit: 2, cursor: first.nextCursor },
    });

    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect(second.nextCursor).toBeUndefined();
  });

  it('are missing to every other rider', async () => {
    const ride = await beginRide(sandbox);
    await uploadPhoto(ride);
    const stranger = await sandbox.rider();
    const body = {
      helmetStored: true,
      photoTakenAt: new Date(),
      reason: 'No',
      part: 'brakes',
      description: 'No',
    };
    const actions = ['start', 'cancel', 'pause', 'resume', 'park', 'finish', 'dispute', 'damage'];

    const replies = await Promise.all([
      stranger.send('GET /trips/:id', ride),
      stranger.send('GET /trips/:id/photo', ride),
      stranger.send('PUT /trips/:id/photo', { ...ride, body: await parkingPhoto() }),
      ...actions.map((action) =>
        stranger.request('POST', `/trips/${ride.trip.id}/${action}`, body),
      ),
    ]);

    expect(replies.map(({ status }) => status)).toEqual(Array(11).fill(404));
    expect((await stranger.call('GET /trips')).items).toEqual([]);
    expect((await readTrip(ride)).state).toBe('riding');
  });

  it('are in the rider’s data export, with their routes', async () => {
    const ride = await beginRide(sandbox);
    const spot = await legalSpotNear(sandbox, ride.vehicle, 100);
    await sandbox.setVehicle(ride.vehicle.id, spot);

    expect((await ride.rider.send('GET /me/export')).body).toMatchObject({
      reservations: [{ vehicleId: ride.vehicle.id }],
      trips: [{ id: ride.trip.id, startLat: ride.vehicle.lat, route: [spot] }],
    });
  });

  it('are all in that export once and in order, however many there are', async () => {
    const { rider, trip } = await wholeRide(sandbox);
    const { db } = sandbox.server.platform;
    const row = onlyRow(await db.select().from(trips).where(eq(trips.id, trip.id)));
    const ids = Array.from({ length: 2 * TRIPS_PER_EXPORT_PAGE }, () => newId());
    await db.insert(trips).values(ids.map((id) => ({ ...row, id, reservationId: null })));

    expect(await rider.call('GET /me/export')).toMatchObject({
      trips: [trip.id, ...ids].sort().map((id) => ({ id })),
    });
  });

  it('block deletion while live, and afterwards keep only what the accounts need', async () => {
    const ride = await beginRide(sandbox);
    await sandbox.advance(61);
    await sandbox.setVehicle(ride.vehicle.id, await legalSpotNear(sandbox, ride.vehicle, 100));
    expect((await ride.rider.send('DELETE /me')).body.message).toBe('End your trip first');
    const { photoUploadToken } = await finishRide(sandbox, ride);
    await uploadPhoto(ride);
    await ride.rider.call('POST /trips/:id/dispute', {
      ...ride,
      body: { reason: 'Ask for Marta' },
    });
    await sandbox.advance(1);
    expect((await admin.call('GET /ops/trips/:id', ride)).route).toHaveLength(2);

    await ride.rider.call('DELETE /me');

    const queue = new Client(sandbox.url, photoUploadToken ?? '');
    expect(
      (await queue.send('PUT /trips/:id/photo', { ...ride, body: await parkingPhoto() })).status,
    ).toBe(404);
    expect(await admin.call('GET /ops/trips/:id', ride)).toMatchObject({
      costCents: 116,
      route: [],
      startLat: null,
      endLat: null,
      parkingPhotoUrl: null,
      dispute: null,
    });
  });
});

describe('staff', () => {
  it('find a live trip and end it, which locks the vehicle', async () => {
    const ride = await beginRide(sandbox);
    const live = async () =>
      (await admin.call('GET /ops/trips', { query: { vehicleId: ride.vehicle.id, live: 'true' } }))
        .items;
    await sandbox.advance(61);
    expect(await live()).toMatchObject([{ id: ride.trip.id }]);

    const ended = await admin.call('POST /ops/trips/:id/end', {
      ...ride,
      body: { reason: 'Flat phone' },
    });

    expect(ended).toMatchObject({ endReason: 'staff', costCents: 116, photoUploadToken: null });
    expect(await live()).toEqual([]);
    await expect.poll(() => isLocked(sandbox, ride.vehicle)).toBe(true);
  });
});
