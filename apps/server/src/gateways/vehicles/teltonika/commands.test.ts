import { startTestSandbox } from '@scooter/sandbox/testing';
import { FittedBox } from '@scooter/sandbox/testing/fitted-box';
import { forceState } from '@scooter/sandbox/testing/fleet';
import { finishRide } from '@scooter/sandbox/testing/ride';
import { askollFrame, newImei, ScriptedBox } from '@scooter/sandbox/testing/scripted-box';
import { afterAll, expect, it } from 'vitest';

const sandbox = await startTestSandbox({ demo: false, settings: { VEHICLE_TIMEOUT_MS: '5000' } });
afterAll(sandbox.close);
const { fleet } = sandbox.server;
const admin = await sandbox.admin();

const ask = ({ id }, action) => fleet.command(id, action, { by: 'server' });

/** In a trip, so that nothing else commands it. */
async function held(moment) {
  const fitted = await FittedBox.create(sandbox);
  await forceState(sandbox, fitted.id, 'available', 'in_trip');
  await fitted.report(moment);
  return fitted;
}

it('carries a whole ride', async () => {
  const fitted = await FittedBox.create(sandbox);
  const ride = await fitted.beginRide();
  expect(ride.trip.state).toBe('riding');
  await sandbox.advance(61);
  await fitted.report({ locked: false });
  const [words, trip] = await Promise.all([fitted.obey(), finishRide(sandbox, ride)]);
  expect(words).toBe('askoll_unlock 1');
  expect(trip).toMatchObject({ state: 'ended', costCents: expect.any(Number) });
  await expect.poll(() => fleet.offMapReasons(fitted.id)).toEqual([]);
});

it('sends one command at a time, and passes each response on', async () => {
  const fitted = await held({ locked: true });
  const answers = [];
  fleet.onAnswer(({ id }, { action, words }) => id === fitted.id && answers.push([action, words]));
  fleet.tell(fitted.id, 'open_top_case', { by: 'server' });
  const horn = ask(fitted, 'horn');
  expect(await fitted.box.commands.next()).toBe('askoll_tc');
  await fleet.idle();
  await fitted.report({ locked: true });
  expect(fitted.box.commands.unread).toEqual([]);
  fitted.box.respond('Opened');
  expect(await fitted.box.commands.next()).toBe('askoll_horn');
  fitted.box.respond('Beep');
  expect(await horn).toBe('confirmed');
  expect(answers).toEqual([
    ['open_top_case', 'Opened'],
    ['horn', 'Beep'],
  ]);
});

it('goes on to the next command when a response never comes', async () => {
  const fitted = await held({ locked: true });
  for (const action of ['horn', 'unlock']) fleet.tell(fitted.id, action, { by: 'server' });
  expect(await fitted.box.commands.next()).toBe('askoll_horn');
  expect(await fitted.box.commands.next()).toBe('askoll_unlock 0');
});

it('takes neither a response nor a stored record for a turned lock', async () => {
  const fitted = await held({ locked: true });
  const outcome = ask(fitted, 'unlock');
  await fitted.box.commands.next();
  fitted.box.respond('Unlocked');
  await fitted.report({ locked: false, atMs: sandbox.clock.now().getTime() - 3_600_000 });
  expect(await outcome).toBe('no_answer');
});

it('confirms a lock that the last record already showed, and returns its vehicle to service', async () => {
  const fitted = await FittedBox.create(sandbox);
  await forceState(sandbox, fitted.id, 'available', 'offline');
  const locking = admin.call('POST /ops/vehicles/:id/lock', { params: { id: fitted.id } });
  await fitted.box.commands.next();
  fitted.box.respond();
  expect((await locking).state).toBe('available');
});

it('does not go by that record once an unlock has been sent after it', async () => {
  const fitted = await held({ locked: true });
  fleet.tell(fitted.id, 'unlock', { by: 'server' });
  const outcome = ask(fitted, 'lock');
  for (const words of ['askoll_unlock 0', 'askoll_unlock 1']) {
    expect(await fitted.box.commands.next()).toBe(words);
    fitted.box.respond();
  }
  expect(await outcome).toBe('no_answer');
});

it('sends no lock to a moving vehicle, unless it has just stopped', async () => {
  const fitted = await held({ locked: false, speedKmh: 30 });
  expect(await ask(fitted, 'lock')).toBe('moving');
  fleet.tell(fitted.id, 'lock', { by: 'server' });
  await fitted.report({ locked: false, speedKmh: 20 });
  await fitted.report({ locked: false });
  await fitted.report({ locked: false, speedKmh: 4 });
  expect(fitted.box.commands.unread).toEqual([]);

  fleet.tell(fitted.id, 'lock', { by: 'server' });
  await fitted.report({ locked: false });
  expect(await fitted.box.commands.next()).toBe('askoll_unlock 1');
});

it('counts it as no answer when a vehicle has gone silent while moving', async () => {
  const fitted = await held({ locked: false, speedKmh: 30 });
  sandbox.clock.skip(60_000);
  expect(await ask(fitted, 'lock')).toBe('no_answer');
  expect(fitted.box.commands.unread).toEqual([]);
});

it('recalls a lock that a dead connection could still deliver', async () => {
  const fitted = await held({ locked: false });
  expect(await ask(fitted, 'lock')).toBe('no_answer');
  await fitted.box.closed;
});

it('replaces an older connection, and repeats on the new one only what still holds', async () => {
  const fitted = await held({ locked: false });
  const older = fitted.box;
  fleet.tell(fitted.id, 'horn', { by: 'server' });
  sandbox.clock.skip(5000);
  for (const action of ['unlock', 'lock']) fleet.tell(fitted.id, action, { by: 'server' });
  await fitted.connect();
  await older.closed;
  // It may have been ridden off while it was away, so the lock waits for a fresh record.
  await fitted.report({ locked: false, atMs: sandbox.clock.now().getTime() - 30_000 });
  expect(fitted.box.commands.unread).toEqual([]);
  await fitted.report({ locked: false });
  expect(await fitted.box.commands.next()).toBe('askoll_unlock 1');
});

it('says so when a profile has no such command', async () => {
  const { id } = await FittedBox.create(sandbox, { profile: 'outputs' });
  const { status, body } = await admin.send('POST /ops/vehicles/:id/horn', { params: { id } });
  expect([status, body.code]).toEqual([409, 'unsupported_command']);
});

it('drops a box that is swapped, and then its successor when the vehicle retires', async () => {
  const fitted = await FittedBox.create(sandbox);
  const [params, imei, { port }] = [{ id: fitted.id }, newImei(), fleet.channels.boxes];
  await admin.call('PATCH /ops/vehicles/:id', { params, body: { imei } });
  await fitted.box.closed;
  await expect(fitted.connect()).rejects.toThrow('refused');

  const successor = await ScriptedBox.connect(port, imei);
  await successor.exchange(askollFrame(fitted.moment({ locked: true, batteryPct: 33 })));
  expect(fleet.get(fitted.id).batteryPct).toBe(33);
  await admin.call('POST /ops/vehicles/:id/retire', { params });
  await successor.closed;
});
