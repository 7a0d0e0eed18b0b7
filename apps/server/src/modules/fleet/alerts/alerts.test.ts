import { randomUUID } from 'node:crypto';
import type { Alert } from '@scooter/core/api';
import { useSandbox } from '@scooter/sandbox/testing';
import {
  forceState,
  openFleet,
  openFleetOfOne,
  setBrokerDown,
} from '@scooter/sandbox/testing/fleet';
import { expect, it, onTestFinished } from 'vitest';
import { raiseAlert } from './alerts';

const sandbox = await useSandbox({ demo: false });
const { db, clock } = sandbox.server.platform;
const raise = (alert) => db.transaction((tx) => raiseAlert(tx, alert, clock.now()));
const admin = await sandbox.admin();

async function alertsOf(vehicleId: string): Promise<Alert[]> {
  await sandbox.advance(0);
  const { items } = await admin.call('GET /ops/alerts', { query: { limit: 100 } });
  return items.filter((alert) => alert.vehicleId === vehicleId);
}

it('raises a low battery once, and closes it after a charge', async () => {
  const { id } = await openFleetOfOne(sandbox, { plate: 'LOW', batteryPct: 9 });
  await sandbox.advance(60);
  await sandbox.setVehicle(id, { batteryPct: 8 });
  expect(await alertsOf(id)).toMatchObject([{ kind: 'low_battery', plate: 'LOW', tripId: null }]);
  await sandbox.setVehicle(id, { batteryPct: 100 });
  expect(await alertsOf(id)).toEqual([]);
});

it('does not bring back what staff closed, until it has been cured and happens again', async () => {
  const { id } = await openFleetOfOne(sandbox, { batteryPct: 9 });
  const [alert] = await alertsOf(id);
  await admin.call('POST /ops/alerts/:id/resolve', { params: { id: alert?.id ?? '' } });
  expect(await alertsOf(id)).toEqual([]);

  await sandbox.setVehicle(id, { batteryPct: 100 });
  await sandbox.advance(60);
  await sandbox.setVehicle(id, { batteryPct: 3 });
  expect(await alertsOf(id)).toHaveLength(1);
});

it('raises nothing for a vehicle in maintenance', async () => {
  const { id } = await openFleetOfOne(sandbox, { batteryPct: 0, state: 'maintenance' });
  expect(await alertsOf(id)).toEqual([]);
});

it('raises a silent vehicle, and closes it when it speaks', async () => {
  const { id } = await openFleetOfOne(sandbox);
  await sandbox.setVehicle(id, { fault: 'silent' });
  await sandbox.advance(30 * 60);
  expect(await alertsOf(id)).toMatchObject([{ kind: 'silent_vehicle' }]);
  await sandbox.setVehicle(id, { fault: 'none' });
  expect(await alertsOf(id)).toEqual([]);
});

it('does not count our own broker’s outage as a vehicle’s silence', async () => {
  const { id } = await openFleetOfOne(sandbox);
  await sandbox.setVehicle(id, { fault: 'silent' });
  onTestFinished(() => setBrokerDown(sandbox, false));
  await setBrokerDown(sandbox, true);
  await sandbox.advance(45 * 60);
  expect(await alertsOf(id)).toEqual([]);

  await setBrokerDown(sandbox, false);
  await sandbox.advance(29 * 60);
  expect(await alertsOf(id)).toEqual([]);
  await sandbox.advance(60);
  expect(await alertsOf(id)).toMatchObject([{ kind: 'silent_vehicle' }]);
});

it('raises a missed lock once for a trip, and closes it when the vehicle locks', async () => {
  const { id } = await openFleetOfOne(sandbox);
  await sandbox.setVehicle(id, { fault: 'deaf' });
  await forceState(sandbox, id, 'available', 'offline');
  await sandbox.setVehicle(id, { locked: false });
  const alert = { kind: 'no_lock', vehicleId: id, tripId: randomUUID() } as const;
  await raise(alert);
  await raise(alert);
  expect(await alertsOf(id)).toMatchObject([alert]);

  await sandbox.setVehicle(id, { fault: 'none' });
  expect(await alertsOf(id)).toEqual([]);
});

it('pages one kind, oldest first', async () => {
  const { ids } = await openFleet(sandbox, [{}, {}, {}]);
  const kind = 'missing_photo';
  for (const vehicleId of ids) await raise({ kind, vehicleId, tripId: randomUUID() });
  const first = await admin.call('GET /ops/alerts', { query: { kind, limit: 2 } });
  const second = await admin.call('GET /ops/alerts', { query: { kind, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map((alert) => alert.vehicleId)).toEqual(ids);
  expect(second.nextCursor).toBeUndefined();
});

it('cannot resolve an alert that does not exist', async () => {
  const { status } = await admin.send('POST /ops/alerts/:id/resolve', {
    params: { id: randomUUID() },
  });
  expect(status).toBe(404);
});
