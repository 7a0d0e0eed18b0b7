import { endpoints } from '@scooter/core/api';
import { useSandbox, type Client } from '@scooter/sandbox/testing';
import { hire } from '@scooter/sandbox/testing/accounts';
import { MAKES, newBox, openFleet, openFleetOfOne } from '@scooter/sandbox/testing/fleet';
import { beginRide, finishRide, reserve } from '@scooter/sandbox/testing/ride';
import { box, pointAt, polygon } from '@scooter/sandbox/testing/zones';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { describeVehicle } from '..';

const sandbox = await useSandbox({ demo: false });
const { fleet } = sandbox.server;
const { simulator } = sandbox.standIns.fleet;
const admin = await sandbox.admin();
const { client: crew, id: crewId } = await hire(sandbox, 'crew');
const { client: colleague } = await hire(sandbox, 'crew');

const send = (step: string, id: string, body: object = {}, who: Client = crew) =>
  who.request('POST', `/ops/crew/vehicles/${id}/${step}`, body);
async function act(step: string, id: string, body?: object, who?: Client) {
  const reply = await send(step, id, body, who);
  expect(reply.status, JSON.stringify(reply.body)).toBe(200);
  return reply.body;
}
async function workIn(cityId: string, query = {}, who = crew) {
  const { items } = await who.call('GET /ops/crew/vehicles', {
    query: { cityId, ...pointAt(10_000, 0), ...query },
  });
  return items.filter((vehicle) => vehicle.cityId === cityId);
}
const viewOf = (id: string) => describeVehicle(fleet.require(id));
const isLocked = (id: string) => simulator.get(id)?.condition.locked;

async function reportDamage(id: string, part: 'brakes' | 'mirrors') {
  const rider = await sandbox.rider({ name: 'Giulia Conti' });
  const ride = await beginRide(sandbox, { vehicle: viewOf(id), rider });
  const report = await ride.rider.call('POST /trips/:id/damage', {
    params: ride.params,
    body: { part, description: 'Call Giulia about it' },
  });
  await finishRide(sandbox, ride);
  return report;
}

describe('the crew role', () => {
  it('opens only these routes', async () => {
    const opened = [];
    for (const [key, { access }] of Object.entries(endpoints)) {
      if (access === 'public' || key === 'POST /ops/auth/sign-out') continue;
      const [method = '', path = ''] = key.split(' ');
      const { status } = await crew.request(method, path.replace(/:\w+/g, randomUUID()));
      const isRefused = access === 'signed' ? status >= 400 : status === 403;
      if (!isRefused) opened.push(key.replace(/^\w+ \/ops\/crew\/vehicles.*/, 'the crew’s page'));
    }
    expect(new Set(opened)).toEqual(new Set(['GET /ops/me', 'GET /ops/cities', 'the crew’s page']));
  });

  it('is told nothing of a rider, nor where one is', async () => {
    const { cityId, id } = await openFleetOfOne(sandbox);
    const { userId, tripId } = await reportDamage(id, 'mirrors');
    const seen = JSON.stringify([
      await workIn(cityId),
      await act('take', id),
      await act('done', id),
    ]);
    expect(seen).toContain('mirrors');
    expect(seen).not.toMatch(new RegExp(`Giulia|${userId}|${tripId}`));

    await beginRide(sandbox, { vehicle: viewOf(id) });
    expect(await workIn(cityId)).toEqual([]);
    expect(await workIn(cityId, { search: viewOf(id).plate })).toMatchObject([
      { heldBy: 'rider', street: null },
    ]);
    for (const step of ['take', 'horn', 'unlock', 'lock', 'open', 'pick-up', 'drop-off', 'done'])
      expect((await send(step, id)).body.code).toBe('vehicle_held');
  });
});

describe('a job', () => {
  it('goes to one of two who ask at once, and to no rider', async () => {
    const { cityId, id } = await openFleetOfOne(sandbox, { batteryPct: 15 });
    const replies = await Promise.all([crew, colleague].map((who) => send('take', id, {}, who)));
    expect(replies.map(({ body }) => body.code ?? 'taken').sort()).toEqual(['job_taken', 'taken']);
    const loser = replies[0]?.status === 200 ? colleague : crew;
    expect(await workIn(cityId, {}, loser)).toEqual([]);
    expect((await send('unlock', id, {}, loser)).body.code).toBe('job_taken');
    await expect(reserve(await sandbox.rider(), viewOf(id))).rejects.toThrow('vehicle_unavailable');

    await sandbox.advance(45 * 60);
    expect(await workIn(cityId, {}, loser)).toMatchObject([{ id, isOnMap: true }]);
  });

  it.each(['mqtt', ...MAKES] as const)('moves a vehicle on %s with no alarm', async (kind) => {
    const { id } = await openFleetOfOne(sandbox, kind === 'mqtt' ? {} : newBox(kind));
    for (let count = 0; count < 3; count++) await sandbox.advance(45);
    await act('unlock', id);
    await sandbox.setVehicle(id, { unplugged: true });
    await sandbox.setVehicle(id, { unplugged: false });
    await act('lock', id);
    await act('pick-up', id);
    for (const eastM of [1000, 2000, 3000]) {
      simulator.adjust(simulator.get(id)!, { ...pointAt(eastM, 0), towed: true });
      await sandbox.advance(3600);
    }
    expect((await send('done', id)).body.code).toBe('picked_up');
    await act('drop-off', id, { position: pointAt(4000, 0) });
    await act('unlock', id);
    expect(await act('done', id, { note: 'By the station' })).toMatchObject({
      isOnMap: true,
      job: null,
      street: { locked: true, lng: expect.closeTo(pointAt(4000, 0).lng, 5) },
    });
    for (let count = 0; count < 5; count++) await sandbox.advance(45);
    expect(fleet.isRentable(id)).toBe(true);
    const { items } = await admin.call('GET /ops/vehicles/:id/history', { params: { id } });
    expect(items.find(({ kind }) => kind === 'vehicle.job_done')).toMatchObject({
      staffId: crewId,
      data: { note: 'By the station' },
    });
  });

  it('offers a vehicle only once its fixes have caught up with the van', async () => {
    const { id } = await openFleetOfOne(sandbox);
    for (let count = 0; count < 3; count++) await sandbox.advance(45);
    await act('take', id);
    Object.assign(simulator.get(id)!.condition, pointAt(3000, 0));
    await sandbox.advance(45);
    expect(await act('done', id)).toMatchObject({ isOnMap: false });
    for (let count = 0; count < 2; count++) await sandbox.advance(45);
    expect(fleet.isRentable(id)).toBe(true);
    expect(viewOf(id).lng).toBeCloseTo(pointAt(3000, 0).lng, 5);
  });

  it('closes only the damage that was repaired, and keeps an unsafe vehicle out', async () => {
    const { id } = await openFleetOfOne(sandbox);
    const mirrors = await reportDamage(id, 'mirrors');
    const brakes = await reportDamage(id, 'brakes');
    const refused = await send('done', id, { repairedIds: [mirrors.id], inService: true });
    expect(refused.body.code).toBe('still_damaged');
    expect(await act('done', id)).toMatchObject({ isOnMap: false, needs: ['damage'] });
    expect(await act('done', id, { repairedIds: [brakes.id], inService: true })).toMatchObject({
      isOnMap: true,
      damage: [{ part: 'mirrors' }],
    });
  });

  it('clears an alarm only when asked to', async () => {
    const { id } = await openFleetOfOne(sandbox);
    await sandbox.setVehicle(id, { crashed: true });
    expect(await act('done', id)).toMatchObject({ isOnMap: false, needs: ['alarm'] });
    expect(await act('done', id, { clearsAlarm: true })).toMatchObject({ isOnMap: true });
  });
});

describe('an unlock', () => {
  it('is audited, and undone when forgotten, but never on the move', async () => {
    const { id } = await openFleetOfOne(sandbox);
    await act('unlock', id);
    expect((await admin.call('GET /ops/audit')).items[0]).toMatchObject({
      staffId: crewId,
      action: 'POST /ops/crew/vehicles/:id/unlock',
      targetId: id,
    });
    await sandbox.advance(9 * 60);
    await sandbox.setVehicle(id, { speedKmh: 20 });
    await sandbox.advance(5 * 60);
    expect((await send('done', id)).body.code).toBe('vehicle_moving');
    await sandbox.setVehicle(id, { speedKmh: 0 });
    await sandbox.advance(60);
    expect(isLocked(id)).toBe(false);
    await sandbox.advance(130);
    expect(isLocked(id)).toBe(true);
  });

  it('keeps a vehicle that does not answer its lock off the map until it does', async () => {
    const { id } = await openFleetOfOne(sandbox);
    await act('unlock', id);
    await sandbox.setVehicle(id, { fault: 'deaf' });
    expect(await act('done', id)).toMatchObject({ job: null, isOnMap: false });
    await sandbox.setVehicle(id, { fault: 'none' });
    await sandbox.advance(5);
    expect([isLocked(id), fleet.isRentable(id)]).toEqual([true, true]);
  });
});

// Last, since it leaves every vehicle idle.
it('lists what needs work, my own first and then the nearest', async () => {
  const { cityId, ids } = await openFleet(sandbox, [
    { batteryPct: 19 },
    {},
    { batteryPct: 20, plate: 'Z 1004-VLC' },
    { batteryPct: 5, state: 'maintenance' },
    pointAt(5000, 0),
  ]);
  const [low = '', damaged = '', inWorkshop, stray, sound = ''] = ids;
  await admin.call('POST /ops/cities/:id/zones', {
    params: { id: cityId },
    body: JSON.stringify(polygon(box(-2000, -2000, 2000, 2000))),
  });
  await reportDamage(damaged, 'mirrors');
  await sandbox.advance(15);
  const needs = async () => (await workIn(cityId)).map(({ id, needs }) => [id, ...needs]);
  expect(await needs()).toEqual([
    [stray, 'outside_area'],
    [damaged, 'damage'],
    [low, 'low_battery'],
  ]);
  await act('take', low);
  expect((await needs())[0]).toEqual([low, 'low_battery']);
  expect(await workIn(cityId, { search: '1004vlc' })).toMatchObject([{ id: sound, needs: [] }]);

  await sandbox.advance(3 * 86_400);
  await act('give-up', sound);
  expect(await needs()).toContainEqual([sound, 'idle']);
  await act('done', sound);
  expect((await needs()).flat()).not.toContain(sound);
  expect((await needs()).flat()).not.toContain(inWorkshop);
});
