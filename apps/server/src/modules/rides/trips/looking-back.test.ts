import { useSandbox } from '@scooter/sandbox/testing';
import {
  beginRide,
  finishRide,
  legalSpotNear,
  reserve,
  standingAt,
} from '@scooter/sandbox/testing/ride';
import { expect, it } from 'vitest';

const sandbox = await useSandbox();

it('names the trip that a reservation became', async () => {
  const rider = await sandbox.rider();
  const { id, vehicle } = await reserve(rider);
  const read = () => rider.call('GET /reservations/:id', { params: { id } });
  expect((await read()).tripId).toBeNull();

  const body = { reservationId: id, position: standingAt(vehicle) };
  const trip = await rider.call('POST /trips', { body });
  expect((await read()).tripId).toBe(trip.id);
});

it('gives a trip’s route to its rider alone', async () => {
  const ride = await beginRide(sandbox);
  const { rider, vehicle, params } = ride;
  const end = await legalSpotNear(rider, vehicle, 400);
  await sandbox.advance(60);
  await sandbox.setVehicle(vehicle.id, end);
  await finishRide(sandbox, ride);

  const near = ({ lat, lng }) => ({ lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) });
  const { points } = await rider.call('GET /trips/:id/route', { params });
  expect([points[0], points.at(-1)]).toEqual([near(vehicle), near(end)]);
  const stranger = await sandbox.rider();
  expect((await stranger.send('GET /trips/:id/route', { params })).status).toBe(404);
});
