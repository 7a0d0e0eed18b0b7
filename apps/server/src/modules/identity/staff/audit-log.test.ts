import { useSandbox } from '@scooter/sandbox/testing';
import { hire, licenceForm, signIn } from '@scooter/sandbox/testing/accounts';
import { openFleetOfOne } from '@scooter/sandbox/testing/fleet';
import { expect, it, vi } from 'vitest';
import { refuse } from '../../../platform';

const sandbox = await useSandbox({ demo: false });
const admin = await sandbox.admin();

it('records each change and each look at a licence photo, and no other read', async () => {
  const { id: staffId, client: agent } = await hire(sandbox, 'agent');
  const rider = await signIn(sandbox);
  const { id } = await rider.call('POST /me/licence', { body: await licenceForm() });

  await agent.call('GET /ops/riders', { query: { search: 'ana' } });
  await agent.call('GET /ops/licences/:id/photos/:side', { params: { id, side: 'back' } });
  await agent.call('POST /ops/licences/:id/reject', {
    params: { id },
    body: { reason: 'Blurred' },
  });
  await agent.send('POST /ops/licences/:id/approve', { params: { id } });

  const { items } = await admin.call('GET /ops/audit');
  expect(items.filter((entry) => entry.staffId === staffId)).toMatchObject([
    {
      action: 'POST /ops/licences/:id/reject',
      targetId: id,
      details: { reason: 'Blurred' },
      staffName: 'Pat Desk',
      confirmed: true,
    },
    { action: 'GET /ops/licences/:id/photos/:side', targetId: id, details: { side: 'back' } },
  ]);
});

it('pages from the newest entry back', async () => {
  const [older, newer] = [await hire(sandbox, 'agent'), await hire(sandbox, 'agent')];
  const first = await admin.call('GET /ops/audit', { query: { limit: 1 } });
  const second = await admin.call('GET /ops/audit', {
    query: { limit: 1, cursor: first.nextCursor },
  });

  expect([first.items[0]?.targetId, second.items[0]?.targetId]).toEqual([newer.id, older.id]);
});

it('holds an entry before the action is done, and leaves it unconfirmed after a fault', async () => {
  const { id } = await openFleetOfOne(sandbox);
  const entry = async () =>
    (await admin.call('GET /ops/audit')).items.find(({ targetId }) => targetId === id);
  let entryAtCommand;
  vi.spyOn(sandbox.server.fleet, 'command').mockImplementationOnce(async () => {
    entryAtCommand = await entry();
    throw refuse.unavailable();
  });

  expect((await admin.send('POST /ops/vehicles/:id/horn', { params: { id } })).status).toBe(503);
  expect(entryAtCommand).toMatchObject({ action: 'POST /ops/vehicles/:id/horn', confirmed: false });
  expect(await entry()).toEqual(entryAtCommand);
});
