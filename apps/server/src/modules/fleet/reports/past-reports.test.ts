import { startTestSandbox } from '@scooter/sandbox/testing';
import { FittedBox } from '@scooter/sandbox/testing/fitted-box';
import { finishRide } from '@scooter/sandbox/testing/ride';
import { pointAt } from '@scooter/sandbox/testing/zones';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { vehicleReports } from '../tables';

const sandbox = await startTestSandbox({
  demo: false,
  settings: { VEHICLE_TIMEOUT_MS: '20000', LOG_LEVEL: 'silent' },
});
afterAll(sandbox.close);
const { fleet, platform } = sandbox.server;
const admin = await sandbox.admin();

const ago = (seconds) => sandbox.clock.now().getTime() - seconds * 1000;
const near = ({ lat, lng }) => ({ lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) });

async function lateEvents({ id }) {
  const { items } = await admin.call('GET /ops/vehicles/:id/history', { params: { id } });
  return items
    .filter(({ kind }) => kind === 'vehicle.reported_late')
    .sort((a, b) => a.at.localeCompare(b.at));
}

it('keeps stored records in the history, once each, and out of the present', async () => {
  const fitted = await FittedBox.create(sandbox);
  const present = fleet.get(fitted.id).report;
  const stored = [
    fitted.moment({ atMs: ago(900), locked: false, batteryPct: 3, ...pointAt(900, 0) }),
    fitted.moment({ atMs: ago(20), locked: true, io: { 246: 1 } }),
  ];
  for (let time = 0; time < 2; time++) expect(await fitted.box.send(...stored)).toBe(2);

  expect(fleet.get(fitted.id).report).toBe(present);
  expect(fleet.isRentable(fitted.id)).toBe(true);
  expect(await lateEvents(fitted)).toMatchObject([
    { at: new Date(ago(900)).toISOString(), ...near(pointAt(900, 0)), data: { locked: false } },
    { at: new Date(ago(20)).toISOString(), data: { locked: true, alarms: ['towing'] } },
  ]);
});

it('leaves out those that say nothing, but keeps each turn of the lock when they come newest first', async () => {
  const fitted = await FittedBox.create(sandbox);
  for (const seconds of [100, 200, 300, 400, 500, 600])
    await fitted.report({ atMs: ago(seconds), locked: seconds !== 400 });
  const kept = (await lateEvents(fitted)).map(({ at, data }) => [Date.parse(at), data.locked]);
  expect(kept).toEqual([
    [ago(500), true],
    [ago(400), false],
    [ago(300), true],
  ]);
});

it('adds a stretch ridden offline to its trip’s route, as the rider’s data', async () => {
  const fitted = await FittedBox.create(sandbox);
  const ride = await fitted.beginRide();
  await sandbox.advance(300);
  const riding = (seconds, eastM) =>
    fitted.report({ atMs: ago(seconds), locked: false, speedKmh: 30, ...pointAt(eastM, 0) });
  await fitted.report({ locked: false });
  await riding(100, 200);
  await riding(200, 400);
  const { route } = await admin.call('GET /ops/trips/:id', { params: ride.params });
  expect(route).toEqual([0, 400, 200].map((eastM) => near(pointAt(eastM, 0))));

  await Promise.all([fitted.obey(), finishRide(sandbox, ride)]);
  await ride.rider.call('DELETE /me');
  await riding(250, 600);
  const places = (await lateEvents(fitted)).map(({ lat, userId }) => [lat, userId]);
  expect(places).toEqual(Array(3).fill([null, null]));
});

it('acknowledges a turned lock only once it and its trip are stored', async () => {
  const fitted = await FittedBox.create(sandbox);
  const { params } = await fitted.beginRide();
  const stored = async () => {
    const [report] = await platform.db
      .select()
      .from(vehicleReports)
      .where(eq(vehicleReports.vehicleId, fitted.id));
    const { rows } = await platform.db.execute(
      sql`select state from trips where id = ${params.id}`,
    );
    return [report.locked, rows[0].state];
  };
  expect(await stored()).toEqual([false, 'riding']);

  const lock = fitted.moment({ locked: true });
  const outage = vi.spyOn(platform.db, 'transaction').mockRejectedValue(new Error('Down'));
  onTestFinished(() => outage.mockRestore());
  expect(await fitted.box.send(lock)).toBeNull();
  outage.mockRestore();

  await fitted.connect();
  expect(await fitted.box.send(lock)).toBe(1);
  expect(await stored()).toEqual([true, 'paused']);
});
