import { startTestSandbox } from '@scooter/sandbox/testing';
import { FittedBox } from '@scooter/sandbox/testing/fitted-box';
import { afterAll, expect, it } from 'vitest';
import { DEFAULT_PROFILES } from '../../../gateways/vehicles';

const sandbox = await startTestSandbox({ demo: false, settings: { VEHICLE_TIMEOUT_MS: '20000' } });
afterAll(sandbox.close);
const { fleet } = sandbox.server;
const admin = await sandbox.admin();

function correct(name, { commands, ...rest }) {
  const defaults = DEFAULT_PROFILES[name];
  const body = { ...defaults, ...rest, commands: { ...defaults.commands, ...commands } };
  return admin.send('PUT /ops/profiles/:name', { params: { name }, body });
}

it('uses corrected words at once, keeps the vehicles on the map, and audits it', async () => {
  const { id, box } = await FittedBox.create(sandbox, { profile: 'outputs' });
  const { body } = await correct('outputs', { commands: { horn: ' setdigout ?1 ' } });
  expect(body).toMatchObject({ vehicleCount: 1, defaults: { commands: { horn: null } } });
  fleet.tell(id, 'horn', { by: 'server' });
  expect(await box.commands.next()).toBe('setdigout ?1');
  expect(fleet.isRentable(id)).toBe(true);
  const [entry] = (await admin.call('GET /ops/audit')).items;
  expect(entry.action).toBe('PUT /ops/profiles/:name');
  expect(JSON.stringify(entry)).toMatch(/outputs.*setdigout \?1|setdigout \?1.*outputs/);
});

it('reads a connected box by a corrected polarity, and has only that profile’s vehicles checked again', async () => {
  const [govecs, askoll] = [
    await FittedBox.create(sandbox, { profile: 'govecs' }),
    await FittedBox.create(sandbox),
  ];
  await correct('govecs', { lock: { id: 1121, lockedValue: 1 } });
  await govecs.report({ io: { 1121: 1 } });
  expect(fleet.get(govecs.id).report.locked).toBe(true);
  expect(fleet.offMapReasons(govecs.id)).toEqual(['needs_check']);
  expect(fleet.offMapReasons(askoll.id)).toEqual([]);
});

it('lets the lock’s words change under a rider, but not how it is read', async () => {
  const fitted = await FittedBox.create(sandbox);
  await fitted.beginRide();
  const refused = await correct('askoll', { lock: { id: 846, lockedValue: 0 } });
  expect([refused.status, refused.body.code]).toEqual([409, 'vehicle_held']);
  expect((await admin.call('GET /ops/profiles')).items[0].data).toEqual(DEFAULT_PROFILES.askoll);
  expect(fleet.get(fitted.id).needsCheck).toBe(false);

  expect((await correct('askoll', { commands: { lock: 'askoll_unlock1' } })).status).toBe(200);
  expect(fleet.get(fitted.id).needsCheck).toBe(true);
});

it.each(['', 'setdigout 1?', 'one\ntwo', 'cerrá', 'x'.repeat(161)])(
  'refuses %j as a lock’s words',
  async (lock) => {
    const { status, body } = await correct('outputs', { commands: { lock } });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['commands.lock']]);
  },
);
