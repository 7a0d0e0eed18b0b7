import { offsetByM } from '@scooter/core';
import { useSandbox } from '@scooter/sandbox/testing';
import { beginRide, finishRide, wholeRide } from '@scooter/sandbox/testing/ride';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { events } from '../../platform/tables';
import { tripPoints } from '../rides/tables';

const DAY_SECONDS = 86_400;
const sandbox = await useSandbox();
const admin = await sandbox.admin();

const historyOf = async ({ id }) =>
  (await admin.call('GET /ops/vehicles/:id/history', { params: { id } })).items.toReversed();
const inBrief = ({ by, data }) =>
  [by, data.to ?? data.action ?? data.step].filter(Boolean).join(': ');

it('keeps a ride’s states, commands and steps, with who, where and when', async () => {
  const ride = await beginRide(sandbox);
  const startedAt = await sandbox.now();
  const endedAt = await sandbox.advance(120);
  await finishRide(sandbox, ride);

  const history = await historyOf(ride.vehicle);
  expect(history.map(inBrief)).toEqual([
    'rider: reserved',
    'rider: in_trip',
    'rider: open_top_case',
    'rider: unlock',
    'unlocked',
    'parked',
    'rider: open_top_case',
    'rider: lock',
    'locked',
    'ended',
    'rider: available',
  ]);
  const { lat, lng } = ride.vehicle;
  for (const event of history) expect(event).toMatchObject({ userId: ride.rider.userId, lat, lng });
  expect(history[1]).toMatchObject({
    at: startedAt.toISOString(),
    tripId: ride.trip.id,
    data: { from: 'reserved' },
  });
  expect(history.at(-1).at).toBe(endedAt.toISOString());
});

it('names the member of staff behind a command, and says that it went unanswered', async () => {
  const { vehicle } = await wholeRide(sandbox);
  await sandbox.setVehicle(vehicle.id, { fault: 'deaf' });
  await admin.send('POST /ops/vehicles/:id/horn', { params: { id: vehicle.id } });

  expect((await historyOf(vehicle)).slice(-2)).toMatchObject([
    { by: 'staff', staffId: (await admin.call('GET /ops/me')).id, data: { action: 'horn' } },
    { kind: 'vehicle.command_failed', data: { action: 'horn', outcome: 'no_answer' } },
  ]);
});

it('names the member of staff who ended a trip', async () => {
  const { vehicle, params } = await beginRide(sandbox);
  await admin.call('POST /ops/trips/:id/end', { params, body: { reason: 'Stuck' } });
  const ending = (await historyOf(vehicle)).find(({ data }) => data.from === 'in_trip');
  expect(ending).toMatchObject({ by: 'staff', staffId: (await admin.call('GET /ops/me')).id });
});

it('times each point of a route', async () => {
  const { vehicle, trip } = await beginRide(sandbox);
  const movedAt = await sandbox.advance(60);
  await sandbox.setVehicle(vehicle.id, offsetByM(vehicle, 300, 0));

  const points = await sandbox.server.platform.db
    .select()
    .from(tripPoints)
    .where(eq(tripPoints.tripId, trip.id));
  expect(points.map(({ at }) => at)).toEqual([movedAt]);
});

it('forgets who a deleted rider was and where they went, and keeps what the vehicle did', async () => {
  const { rider, vehicle } = await wholeRide(sandbox);
  const before = await historyOf(vehicle);
  expect(JSON.stringify(await rider.call('GET /me/export'))).toContain('vehicle.command');
  await rider.call('DELETE /me');

  const nobody = { userId: null, tripId: null, lat: null, lng: null };
  expect(await historyOf(vehicle)).toEqual(before.map((event) => ({ ...event, ...nobody })));
  expect(await sandbox.server.platform.db.$count(events, eq(events.userId, rider.userId))).toBe(0);
});

it('drops events after 400 days', async () => {
  const { vehicle, rider } = await wholeRide(sandbox);
  const count = () => sandbox.server.platform.db.$count(events, eq(events.userId, rider.userId));
  const kept = await count();
  await sandbox.advance(399 * DAY_SECONDS);
  expect(await count()).toBe(kept);
  await sandbox.advance(2 * DAY_SECONDS);
  expect([await count(), await historyOf(vehicle)]).toEqual([0, []]);
});
