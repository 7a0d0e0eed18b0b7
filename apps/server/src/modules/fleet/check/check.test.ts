import { useSandbox } from '@scooter/sandbox/testing';
import { FittedBox } from '@scooter/sandbox/testing/fitted-box';
import { forceState, MAKES, newBox, openFleetOfOne } from '@scooter/sandbox/testing/fleet';
import { isLocked, openAlertsOn } from '@scooter/sandbox/testing/ride-checks';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

const sandbox = await useSandbox({ demo: false });
const { fleet } = sandbox.server;
const admin = await sandbox.admin();

const send = (id: string, seenLocked?: boolean) =>
  admin.send('POST /ops/vehicles/:id/check', { params: { id }, body: { seenLocked } });
const check = async (id: string, seenLocked?: boolean) => (await send(id, seenLocked)).body;
const actionsOf = ({ steps }) => steps.map(({ action }) => action);

async function withNewBox(change = {}, make: (typeof MAKES)[number] = 'askoll') {
  const vehicle = await openFleetOfOne(sandbox, { ...newBox(make), isChecked: false });
  await sandbox.setVehicle(vehicle.id, change);
  return vehicle;
}

/** A sound twin is given 20 s, which a wrong polarity would use up. */
function waitBriefly() {
  const spy = vi.spyOn(sandbox.standIns.fleet, 'obeysAtOnce').mockReturnValue(false);
  onTestFinished(() => spy.mockRestore());
}

describe('a new box', () => {
  it.each(MAKES)('on %s is off the map until it has passed', async (make) => {
    const vehicle = await withNewBox({}, make);
    expect(fleet.isRentable(vehicle.id)).toBe(false);
    const accessory = make === 'outputs' ? 'unsupported' : 'confirmed';
    expect(await check(vehicle.id, true)).toMatchObject({
      passed: true,
      lockedAtStart: true,
      topCaseOpen: make === 'outputs' ? null : true,
      steps: [
        { action: 'unlock', outcome: 'confirmed', locked: false, words: expect.any(String) },
        { action: 'lock', outcome: 'confirmed', locked: true },
        { action: 'open_top_case', outcome: accessory },
        { action: 'horn', outcome: accessory },
      ],
    });
    await sandbox.advance(600);
    expect([fleet.isRentable(vehicle.id), isLocked(sandbox, vehicle)]).toEqual([true, true]);
    expect(await openAlertsOn(sandbox, vehicle)).toEqual([]);
  });

  it('that stands unlocked is locked first, and passes with nobody beside it', async () => {
    const { id } = await withNewBox({ locked: false });
    const result = await check(id);
    expect(actionsOf(result)).toEqual(['lock', 'unlock', 'lock', 'open_top_case', 'horn']);
    expect([result.passed, fleet.isRentable(id)]).toEqual([true, true]);
  });

  it('passes by obeying the lock commands, though it ignores the top case and the horn', async () => {
    const fitted = await FittedBox.create(sandbox, { isChecked: false });
    const command = fleet.command.bind(fleet);
    const spy = vi
      .spyOn(fleet, 'command')
      .mockImplementation((id, action, cause, ms) => command(id, action, cause, ms && 50));
    onTestFinished(() => spy.mockRestore());
    const checking = check(fitted.id);
    expect([await fitted.obey(), await fitted.obey()]).toEqual([
      'askoll_unlock 0',
      'askoll_unlock 1',
    ]);
    const { passed, steps } = await checking;
    expect([passed, steps.at(-1).outcome]).toEqual([true, 'no_answer']);
    expect(fleet.isRentable(fitted.id)).toBe(true);
  });

  it('stays in maintenance after passing, if it was there', async () => {
    const { id } = await openFleetOfOne(sandbox, { ...newBox(), state: 'maintenance' });
    expect([(await check(id)).passed, fleet.require(id).state]).toEqual([true, 'maintenance']);
  });
});

describe('a wrong polarity fails, moves nothing and reaches no rider', () => {
  it.each([
    ['command', true, undefined, 'not_turned'],
    ['command', false, false, 'not_turned'],
    ['report', true, undefined, 'not_turned'],
    ['report', false, undefined, 'not_turned'],
    ['report', true, true, 'contradicted'],
    ['both', true, true, 'contradicted'],
    ['both', false, false, 'contradicted'],
  ])('of %s (locked: %s, seen locked: %s)', async (inverted, locked, seenLocked, problem) => {
    waitBriefly();
    const vehicle = await withNewBox({ inverted, locked });
    await sandbox.advance(300);
    expect(await check(vehicle.id, seenLocked)).toMatchObject({ passed: false, problem });
    await sandbox.advance(600);
    await sandbox.advance(60);
    expect([fleet.isRentable(vehicle.id), isLocked(sandbox, vehicle)]).toEqual([false, locked]);
  });

  it('nor does a correction that reverses the other signal, though checked at once', async () => {
    const { id } = await withNewBox({ inverted: 'command' }, 'govecs');
    const { items } = await admin.call('GET /ops/profiles');
    const { data } = items.find(({ name }) => name === 'govecs');
    const correct = (changes) =>
      admin.call('PUT /ops/profiles/:name', {
        params: { name: 'govecs' },
        body: { ...data, ...changes },
      });
    onTestFinished(() => correct({}));

    await correct({ lock: { ...data.lock, lockedValue: 1 } });
    expect(await check(id, true)).toMatchObject({ problem: 'no_report', steps: [] });
    await sandbox.advance(60);
    expect(await check(id, true)).toMatchObject({ problem: 'contradicted', steps: [] });

    const { lock, unlock } = data.commands;
    await correct({ commands: { ...data.commands, lock: unlock, unlock: lock } });
    await sandbox.advance(60);
    expect((await check(id, true)).passed).toBe(true);
  });
});

describe('a check', () => {
  it.each(['reserved', 'in_trip'] as const)('is refused while %s', async (state) => {
    const { id } = await openFleetOfOne(sandbox);
    await forceState(sandbox, id, 'available', state);
    expect(await send(id)).toMatchObject({ status: 409, body: { code: 'vehicle_held' } });
    expect(fleet.require(id)).toMatchObject({ needsCheck: false, report: { locked: true } });
  });

  it('takes a vehicle that fails off the map, and locks it if it obeys too late', async () => {
    const vehicle = await openFleetOfOne(sandbox);
    await sandbox.setVehicle(vehicle.id, { fault: 'late' });
    expect(actionsOf(await check(vehicle.id))).toEqual(['unlock']);
    await sandbox.advance(2);
    expect(isLocked(sandbox, vehicle)).toBe(false);
    await sandbox.advance(2);
    expect([fleet.isRentable(vehicle.id), isLocked(sandbox, vehicle)]).toEqual([false, true]);
  });

  it('does not vouch for a box that was swapped while it ran', async () => {
    const { id } = await withNewBox();
    const command = fleet.command.bind(fleet);
    const spy = vi.spyOn(fleet, 'command').mockImplementation(async (...call) => {
      const outcome = await command(...call);
      const body = { imei: '356307042441013' };
      if (call[1] === 'horn') await admin.call('PATCH /ops/vehicles/:id', { params: { id }, body });
      return outcome;
    });
    onTestFinished(() => spy.mockRestore());
    expect([(await check(id)).problem, fleet.isRentable(id)]).toEqual(['box_changed', false]);
    expect(sandbox.standIns.fleet.simulator.get(id)).toBeUndefined();
  });

  it('that breaks off after the unlock admits no second one, and leaves it locked', async () => {
    const vehicle = await withNewBox();
    const command = fleet.command.bind(fleet);
    const spy = vi
      .spyOn(fleet, 'command')
      .mockImplementationOnce(command)
      .mockImplementationOnce(() => new Promise(() => undefined));
    onTestFinished(() => spy.mockRestore());
    const gone = new AbortController();
    const headers = { authorization: `Bearer ${admin.token}` };
    const url = `${sandbox.url}/ops/vehicles/${vehicle.id}/check`;
    void fetch(url, { method: 'POST', headers, signal: gone.signal }).catch(() => undefined);
    await vi.waitUntil(() => spy.mock.calls.length === 2, { timeout: 20_000 });
    gone.abort();

    expect(isLocked(sandbox, vehicle)).toBe(false);
    expect((await send(vehicle.id)).body.code).toBe('vehicle_open');
    await sandbox.advance(101);
    expect([fleet.isRentable(vehicle.id), isLocked(sandbox, vehicle)]).toEqual([false, true]);
    expect(await openAlertsOn(sandbox, vehicle)).toEqual([]);
  });
});
