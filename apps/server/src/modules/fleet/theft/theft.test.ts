import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import { hire } from '@scooter/sandbox/testing/accounts';
import { MAKES, newBox, openFleetOfOne, rowAt } from '@scooter/sandbox/testing/fleet';
import { beginRide, finishRide, reserve, slideToStart } from '@scooter/sandbox/testing/ride';
import { box, pointAt, polygon } from '@scooter/sandbox/testing/zones';
import { describe, expect, it } from 'vitest';
import { describeVehicle } from '..';

const sandbox = await useSandbox({ demo: false });
const { fleet } = sandbox.server;
const { simulator } = sandbox.standIns.fleet;
const admin = await sandbox.admin();

/** In a service area 4 km wide, where it has stood for a while. */
async function parked(row = {}) {
  const { cityId, id } = await openFleetOfOne(sandbox, row);
  await admin.call('POST /ops/cities/:id/zones', {
    params: { id: cityId },
    body: JSON.stringify(polygon(box(-2000, -2000, 2000, 2000))),
  });
  for (let count = 0; count < 3; count++) await sandbox.advance(45);
  return describeVehicle(fleet.require(id));
}

async function alertsOn(id: string) {
  const { items } = await admin.call('GET /ops/alerts', { query: { limit: 100 } });
  return items.filter(({ vehicleId }) => vehicleId === id);
}
const kindsOn = async (id: string) => (await alertsOn(id)).map(({ kind }) => kind);
const clear = ({ id }: { id: string }) =>
  admin.call('POST /ops/alerts/:id/resolve', { params: { id } });

/** With no word from the vehicle's own sensors. */
async function carry(id: string, eastM: number) {
  simulator.adjust(simulator.get(id)!, pointAt(eastM, 0));
  await sandbox.advance(45);
}

const mailOf = (rider: Rider) =>
  rider.call('GET /me').then(({ email }) => sandbox.standIns.messages.inbox.read(email).messages);

describe.each(['mqtt', ...MAKES] as const)('a vehicle on %s', (kind) => {
  const parkedOne = () => parked(kind === 'mqtt' ? {} : newBox(kind));

  it('that is carried off is hidden, and leaves a trail, until staff clear it', async () => {
    const { id } = await parkedOne();
    await carry(id, 600);
    await carry(id, 1500);
    expect(await kindsOn(id)).toEqual(['moved_while_locked']);
    expect(fleet.offMapReasons(id)).toEqual(['alarm']);
    const trail = await admin.call('GET /ops/vehicles/:id/trail', { params: { id } });
    expect(trail.items.map(({ lng }) => lng)).toEqual(
      [0, 600, 1500].map((eastM) => expect.closeTo(pointAt(eastM, 0).lng, 5)),
    );

    await sandbox.advance(3600);
    expect(fleet.isRentable(id)).toBe(false);
    await clear((await alertsOn(id))[0]!);
    await sandbox.advance(45);
    expect([await kindsOn(id), fleet.isRentable(id)]).toEqual([[], true]);
    await carry(id, 300);
    expect(await kindsOn(id)).toEqual(['moved_while_locked']);
  });

  it.each([
    [{ towed: true }, 'moved_while_locked'],
    [{ locked: false }, 'unlocked_without_trip'],
    [{ unplugged: true }, 'unplugged'],
    [{ crashed: true }, 'crash'],
  ])('that reports %o raises one alarm', async (change, alarm) => {
    const { id } = await parkedOne();
    await sandbox.setVehicle(id, change);
    await sandbox.advance(45);
    expect(await kindsOn(id)).toEqual([alarm]);
    expect(fleet.require(id).report?.locked).toBe(true);
    expect(fleet.isRentable(id)).toBe(false);
    await clear((await alertsOn(id))[0]!);
    await sandbox.advance(45);
    expect(await kindsOn(id)).toEqual([]);
  });

  it('raises none for bad fixes, a move by the crew, an import or a ride', async () => {
    const vehicle = await parkedOne();
    const { id, cityId, plate } = vehicle;
    for (const change of [
      { falseFix: pointAt(150_000, 0) },
      { fault: 'no_fix' },
      { fault: 'frozen_fix', ...pointAt(900, 0) },
      { fault: 'none' },
      pointAt(-900, 0),
    ] as const) {
      await sandbox.setVehicle(id, change);
      await sandbox.advance(45);
    }
    await fleet.importer.run(cityId, [rowAt(plate, pointAt(0, 0))]);
    const ride = await beginRide(sandbox, { vehicle });
    await sandbox.advance(120);
    await sandbox.setVehicle(id, pointAt(0, 1200));
    await finishRide(sandbox, ride);
    await sandbox.advance(45);
    expect([await kindsOn(id), fleet.isRentable(id)]).toEqual([[], true]);
  });
});

describe.each([
  ['its check', (vehicle) => admin.call('POST /ops/vehicles/:id/check', { params: vehicle })],
  ['a trip', async (vehicle) => finishRide(sandbox, await beginRide(sandbox, { vehicle }))],
])('a vehicle that has not reported since %s', (_what, use) => {
  async function justLocked() {
    const vehicle = await parked(newBox('askoll'));
    // A real clock runs on between a report and what the server makes of it.
    const tick = setInterval(() => sandbox.clock.skip(1), 1);
    await use(vehicle).finally(() => clearInterval(tick));
    sandbox.clock.skip(20_000);
    await sandbox.server.platform.changes.catchUp();
    return vehicle.id;
  }

  it('raises an alarm when it is set down elsewhere', async () => {
    const id = await justLocked();
    Object.assign(simulator.get(id)!.condition, pointAt(1900, 0));
    for (let count = 0; count < 3; count++) await sandbox.advance(30);
    expect(await kindsOn(id)).toEqual(['moved_while_locked']);
  });

  it('is hidden from its third fix on the way, and raises an alarm at its fifth', async () => {
    const id = await justLocked();
    const seen = [];
    for (let step = 1; step <= 5; step++) {
      Object.assign(simulator.get(id)!.condition, pointAt(330 * step, 0));
      await sandbox.advance(30);
      seen.push(fleet.offMapReasons(id)[0]);
    }
    expect(seen.slice(2)).toEqual(['moving', 'moving', 'alarm']);
  });

  it('raises an alarm when it unlocks by itself', async () => {
    const id = await justLocked();
    await sandbox.setVehicle(id, { locked: false });
    expect(await kindsOn(id)).toEqual(['unlocked_without_trip']);
  });
});

it('stays hidden until its last alarm is cleared', async () => {
  const { id } = await parked();
  await sandbox.setVehicle(id, { unplugged: true, crashed: true });
  const [first, second] = await alertsOn(id);
  await clear(first!);
  expect(fleet.isRentable(id)).toBe(false);
  await clear(second!);
  expect(fleet.isRentable(id)).toBe(true);
});

it('takes a late unlock for no theft, unless someone rides off on it', async () => {
  const { id } = await parked();
  await sandbox.setVehicle(id, { fault: 'late' });
  await fleet.command(id, 'unlock', { by: 'server' });
  await sandbox.advance(5);
  expect(fleet.require(id).report?.locked).toBe(false);
  expect(await kindsOn(id)).toEqual([]);

  await sandbox.setVehicle(id, { fault: 'no_fix', speedKmh: 30 });
  for (let count = 0; count < 4; count++) await sandbox.advance(10);
  expect(await kindsOn(id)).toContain('unlocked_without_trip');
});

describe('a rider', () => {
  it('whose reserved vehicle is carried off is told, and it does not count against them', async () => {
    const vehicle = await parked();
    const rider = await sandbox.rider();
    const { id } = await reserve(rider, vehicle);
    await carry(vehicle.id, 800);
    expect(await rider.call('GET /reservations/:id', { params: { id } })).toMatchObject({
      status: 'cancelled',
      cancelReason: 'withdrawn',
    });
    expect((await mailOf(rider))[0]?.body).toContain('You pay nothing');
    expect(fleet.offMapReasons(vehicle.id)).toEqual(['alarm']);
  });

  it('pays nothing for one that is carried off before its unlock', async () => {
    const vehicle = await parked();
    const { rider, params } = await slideToStart(sandbox, { vehicle });
    await carry(vehicle.id, 800);
    expect(await rider.call('GET /trips/:id', { params })).toMatchObject({
      state: 'ended',
      costCents: 0,
    });
  });

  it('whose paused vehicle is carried off leaves one alarm behind', async () => {
    const vehicle = await parked();
    const { rider, params } = await beginRide(sandbox, { vehicle });
    await rider.call('POST /trips/:id/pause', { params });
    await sandbox.advance(45);
    for (const eastM of [500, 900, 1300, 1700]) await carry(vehicle.id, eastM);
    expect(await alertsOn(vehicle.id)).toMatchObject([
      { kind: 'moved_while_locked', tripId: params.id },
    ]);
    expect(fleet.isRentable(vehicle.id)).toBe(false);
  });

  it('who crashes rides on, and staff are shown the trip', async () => {
    const vehicle = await parked();
    const ride = await beginRide(sandbox, { vehicle });
    await sandbox.setVehicle(vehicle.id, { crashed: true });
    expect(await alertsOn(vehicle.id)).toMatchObject([{ kind: 'crash', tripId: ride.params.id }]);
    expect(await ride.rider.call('GET /trips/:id', ride)).toMatchObject({ state: 'riding' });
    await finishRide(sandbox, ride);
    await sandbox.advance(0);
    expect(fleet.offMapReasons(vehicle.id)).toEqual(['alarm']);
  });

  it('may leave the area, but not by 10 km', async () => {
    const vehicle = await parked();
    await beginRide(sandbox, { vehicle });
    await sandbox.setVehicle(vehicle.id, pointAt(11_000, 0));
    await sandbox.advance(15);
    expect(await kindsOn(vehicle.id)).toEqual([]);
    await sandbox.setVehicle(vehicle.id, pointAt(13_000, 0));
    await sandbox.advance(15);
    expect(await kindsOn(vehicle.id)).toEqual(['outside_area']);
  });
});

it('watches a vehicle that a rider’s report withdrew, but not one that staff did', async () => {
  const [reported, inWorkshop] = [await parked(), await parked()];
  const rider = await sandbox.rider();
  const { id } = await reserve(rider, reported);
  await rider.call('POST /reservations/:id/damage', { params: { id }, body: { part: 'brakes' } });
  await admin.call('POST /ops/vehicles/:id/maintenance', {
    params: inWorkshop,
    body: { on: true },
  });
  await sandbox.advance(45);
  for (const { id } of [reported, inWorkshop]) await carry(id, 800);
  expect(await kindsOn(reported.id)).toEqual(['moved_while_locked']);
  expect(await kindsOn(inWorkshop.id)).toEqual([]);
});

describe('whoever is on call', () => {
  const { inbox } = sandbox.standIns.messages;
  const alarmsTo = (address: string) =>
    inbox
      .read(address)
      .messages.map(({ title, body }) => `${title}\n${body}`)
      .filter((text) => text.includes('alarm'));

  it('is the administrators, until someone is named', async () => {
    const { id, plate } = await parked();
    await sandbox.advance(300);
    await sandbox.advance(300);
    await sandbox.setVehicle(id, { unplugged: true });
    await sandbox.advance(0);
    expect(alarmsTo('admin@lampo.example')[0]).toContain(`${plate} was unplugged`);
  });

  it('hears of the first alarm at once and of the rest together, through a mail outage', async () => {
    const vehicles = [];
    for (let count = 0; count < 8; count++) vehicles.push(await parked());
    const { id, email } = await hire(sandbox, 'crew');
    const { phone } = await admin.call('PATCH /ops/staff/:id', {
      params: { id },
      body: { isOnCall: true, phone: '+34 612 34 56 78' },
    });
    const adminHad = alarmsTo('admin@lampo.example').length;
    for (const vehicle of vehicles) {
      await sandbox.setVehicle(vehicle.id, { towed: true });
      await sandbox.advance(5);
    }
    expect(alarmsTo(email)).toEqual([expect.stringContaining(`${vehicles[0]!.plate} moved`)]);

    inbox.isDown = true;
    await sandbox.advance(300);
    inbox.isDown = false;
    await sandbox.advance(60);
    await sandbox.advance(3600);
    for (const address of [email, phone!])
      expect(alarmsTo(address)).toEqual([
        expect.stringMatching(/7 alarms[^]*and 2 more[^]*\/office\/queues\/alerts/),
        expect.anything(),
      ]);
    expect(alarmsTo('admin@lampo.example')).toHaveLength(adminHad);
  });

  it('hears of a vehicle that left the area, unless staff put it there', async () => {
    const { id, email } = await hire(sandbox, 'agent');
    await admin.call('PATCH /ops/staff/:id', { params: { id }, body: { isOnCall: true } });
    const [placed, stolen] = [await parked(), await parked()];
    await sandbox.setVehicle(placed.id, pointAt(9000, 0));
    await carry(stolen.id, 150_000);
    for (let count = 0; count < 3; count++) await sandbox.advance(300);
    expect(await kindsOn(placed.id)).toEqual(['outside_area']);
    expect(alarmsTo(email).join()).toContain(`${stolen.plate} left the area`);
    expect(alarmsTo(email).join()).not.toContain(placed.plate);
  });
});
