import { useSandbox } from '@scooter/sandbox/testing';
import { hire } from '@scooter/sandbox/testing/accounts';
import { cityNamed } from '@scooter/sandbox/testing/ride';
import { expect, it } from 'vitest';

const sandbox = await useSandbox();
const admin = await sandbox.admin();

const CONTACTS = {
  email: 'help@example.com',
  phone: '+34 930 000 000',
  insurerName: 'Mutua',
  insurerPolicy: 'P-1',
  insurerPhone: null,
};
const save = (change = {}, staff = admin) =>
  staff.send('PUT /ops/support', { body: { ...CONTACTS, ...change } });

it('gives the apps and the public feed what staff have set', async () => {
  await save();

  expect(await sandbox.call('GET /app-config')).toMatchObject({
    supportUrl: 'mailto:help@example.com',
    support: CONTACTS,
  });
  const { id } = await cityNamed(sandbox);
  const feed = await fetch(`${sandbox.url}/gbfs/${id}/system_information.json`);
  expect((await feed.json()).data.email).toBe(CONTACTS.email);
});

it('falls back on the SUPPORT_EMAIL setting', async () => {
  await save({ email: null });

  const { defaultEmail, email } = await admin.call('GET /ops/support');
  expect({ defaultEmail, email }).toEqual({ defaultEmail: 'support@lampo.example', email: null });
  expect((await sandbox.call('GET /app-config')).supportUrl).toBe(`mailto:${defaultEmail}`);
});

it.each([{ email: 'help' }, { phone: '930 000 000' }, { insurerPhone: '+34 9,30;' }])(
  'refuses %o, which a phone could not use',
  async (change) => {
    const { status, body } = await save(change);
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(change)]);
  },
);

it('lets only an administrator change them', async () => {
  expect((await save({}, (await hire(sandbox, 'agent')).client)).status).toBe(403);
});
