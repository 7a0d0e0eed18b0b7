import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { useSandbox } from '../../testing';
import { MAKES, newBox, newPlate, openFleetOfOne } from '../../testing/fleet';
import { beginRide, finishRide, freshVehicle, legalSpotNear } from '../../testing/ride';
import { isLocked, isOnMap } from '../../testing/ride-checks';
import { pointAt } from '../../testing/zones';
import { handshake } from './wire';

const sandbox = await useSandbox();
const { fleet } = sandbox.server;
const { simulator } = sandbox.standIns.fleet;
const admin = await sandbox.admin();

const near = ({ lat, lng }: { lat: number; lng: number }) => ({
  lat: expect.closeTo(lat, 6),
  lng: expect.closeTo(lng, 6),
});
const command = (id: string, action: 'lock' | 'unlock') =>
  fleet.command(id, action, { by: 'server' });
/** In maintenance, the server leaves the lock as it finds it. */
const openBox = async (make?: (typeof MAKES)[number]) =>
  (await openFleetOfOne(sandbox, { state: 'maintenance', ...newBox(make) })).id;

it('starts the demo with twins of every make on the map', () => {
  const onMap = [...fleet.all()].filter(({ id, imei }) => imei && fleet.isRentable(id));
  expect(onMap).toHaveLength(18);
  expect(new Set(onMap.map(({ profile }) => profile))).toEqual(new Set(MAKES));
});

it('takes a rider from the map to a receipt with the distance ridden', async () => {
  const rider = await sandbox.rider();
  const vehicle = await freshVehicle(rider, { hasBox: true });
  const ride = await beginRide(sandbox, { rider, vehicle });
  expect(isLocked(sandbox, vehicle)).toBe(false);
  await sandbox.advance(120);
  await sandbox.setVehicle(vehicle.id, await legalSpotNear(rider, vehicle, 800));
  expect(await finishRide(sandbox, ride)).toMatchObject({
    state: 'ended',
    costCents: 50 + 2 * 33,
    distanceKm: expect.closeTo(0.8, 1),
  });
  expect(isLocked(sandbox, vehicle)).toBe(true);
  expect(await isOnMap(sandbox, vehicle)).toBe(true);
});

it.each(MAKES)('%s reports and obeys, but does not lock while it moves', async (make) => {
  const id = await openBox(make);
  expect(await command(id, 'unlock')).toBe('confirmed');
  const change = { ...pointAt(-40, 300), batteryPct: 42, speedKmh: 20 };
  await sandbox.setVehicle(id, change);
  expect(fleet.get(id)?.report).toMatchObject({ ...change, ...near(change), locked: false });
  const locking = command(id, 'lock');
  await expect.poll(() => Promise.race([locking, sandbox.setVehicle(id, {})])).toBe('moving');
  await sandbox.setVehicle(id, { speedKmh: 0 });
  expect(await command(id, 'lock')).toBe('confirmed');
  expect(simulator.get(id)?.condition.locked).toBe(true);
});

describe.each([
  ['a box', () => openBox()],
  ['MQTT', async () => (await openFleetOfOne(sandbox, { state: 'maintenance' })).id],
])('a twin on %s', (_name, open) => {
  it.concurrent('obeys late', async () => {
    const id = await open();
    await sandbox.setVehicle(id, { fault: 'late' });
    expect(await command(id, 'unlock')).toBe('no_answer');
    await expect.poll(() => fleet.get(id)?.report?.locked, { timeout: 20_000 }).toBe(false);
  });

  it.concurrent.each(['deaf', 'silent'] as const)('ignores commands while %s', async (fault) => {
    const id = await open();
    await sandbox.setVehicle(id, { fault });
    expect(await command(id, 'unlock')).toBe('no_answer');
    await sandbox.setVehicle(id, { fault: 'twice' });
    expect(fleet.get(id)?.report?.locked).toBe(true);
    expect(await command(id, 'unlock')).toBe('confirmed');
  });

  it.each(['silent', 'no_fix', 'frozen_fix'] as const)('hides a move while %s', async (fault) => {
    const id = await open();
    await sandbox.setVehicle(id, { fault });
    await sandbox.setVehicle(id, pointAt(0, 900));
    await sandbox.advance(120);
    expect(fleet.get(id)).toMatchObject(near(pointAt(0, 0)));
    await sandbox.setVehicle(id, { fault: 'none' });
    expect(fleet.get(id)).toMatchObject(near(pointAt(0, 900)));
  });

  it('signals a tow, a crash and a pulled plug', async () => {
    const id = await open();
    const signalled: string[] = [];
    fleet.onReport((vehicle, { signals = {} }) => {
      const raised = Object.entries(signals).filter(([, isOn]) => isOn);
      if (vehicle.id === id) signalled.push(...raised.map(([name]) => name));
    });
    await sandbox.setVehicle(id, { ...pointAt(0, 50), towed: true });
    await sandbox.setVehicle(id, { crashed: true });
    await sandbox.setVehicle(id, { unplugged: true });
    await sandbox.setVehicle(id, { unplugged: false });
    expect([...new Set(signalled)]).toEqual(['towing', 'crash', 'unplugged']);
    expect(fleet.get(id)?.report).toMatchObject({ batteryPct: 100, signals: { unplugged: false } });
  });
});

it('sends what it stored without a signal, which joins the history and is not the present', async () => {
  const id = await openBox();
  await sandbox.setVehicle(id, { fault: 'silent' });
  await sandbox.advance(10);
  await sandbox.setVehicle(id, { locked: false });
  await sandbox.advance(600);
  await sandbox.setVehicle(id, { locked: true });
  await sandbox.advance(600);
  const presents: (boolean | undefined)[] = [];
  fleet.onReport((vehicle) => vehicle.id === id && presents.push(vehicle.report?.locked));
  await sandbox.setVehicle(id, { fault: 'none' });
  expect(new Set(presents)).toEqual(new Set([true]));
  const { items } = await admin.call('GET /ops/vehicles/:id/history', { params: { id } });
  const late = items.filter(({ kind }) => kind === 'vehicle.reported_late');
  expect(late.map(({ data }) => data.locked)).toContain(false);
});

it('gives an imported IMEI no twin, and lets that box in at the port that it names', async () => {
  const { cityId } = await openFleetOfOne(sandbox);
  const [plate, imei] = [newPlate(), '356307042441013'];
  const body = `plate,type,imei,profile\n${plate},scooter,${imei},askoll`;
  await admin.call('POST /ops/cities/:id/vehicles', { params: { id: cityId }, body });
  await sandbox.advance(60);
  const real = fleet.inCity(cityId).find((vehicle) => vehicle.plate === plate)!;
  expect([simulator.get(real.id), real.report]).toEqual([undefined, null]);

  const socket = connect((await sandbox.sandbox<{ port: number }>('teltonika')).port, '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  socket.write(handshake(imei));
  expect(await once(socket, 'data')).toEqual([Buffer.of(1)]);
});
