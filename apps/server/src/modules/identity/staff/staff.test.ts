import { useSandbox } from '@scooter/sandbox/testing';
import { hire, newEmail, requestCode } from '@scooter/sandbox/testing/accounts';
import { expect, it } from 'vitest';

const sandbox = await useSandbox({ demo: false });
const admin = await sandbox.admin();

it('lets an agent do an agent’s work and no more', async () => {
  const { client: agent, email } = await hire(sandbox, 'agent');

  expect(await agent.call('GET /ops/me')).toMatchObject({ email, role: 'agent' });
  expect((await agent.send('GET /ops/staff')).status).toBe(403);
  expect((await agent.send('GET /me')).status).toBe(403);
});

it('answers a stranger as it does staff, but sends no code', async () => {
  const email = newEmail();
  const reply = await sandbox.send('POST /ops/auth/otp', { body: { email } });

  expect([reply.status, reply.body]).toEqual([200, { expiresInSeconds: 600 }]);
  expect(await sandbox.codeSentTo(email)).toBeNull();
});

it('takes no rider’s code for a staff sign-in', async () => {
  const { email } = await hire(sandbox, 'agent');
  const code = await requestCode(sandbox, { email });

  expect((await sandbox.send('POST /ops/auth/verify', { body: { email, code } })).status).toBe(400);
});

it('refuses a second member with the same email', async () => {
  const { email } = await hire(sandbox, 'agent');
  const body = { email: email.toUpperCase(), name: 'Twin', role: 'admin' } as const;

  expect((await admin.send('POST /ops/staff', { body })).body.code).toBe('staff_exists');
});

it('applies a new role to a token already in use', async () => {
  const { id, client } = await hire(sandbox, 'admin');
  await client.call('GET /ops/staff');
  await admin.call('PATCH /ops/staff/:id', { params: { id }, body: { role: 'agent' } });

  expect((await client.send('GET /ops/staff')).status).toBe(403);
});

it('ends a member’s tokens with their access, and does not revive them', async () => {
  const { id, client } = await hire(sandbox, 'agent');
  await client.call('GET /ops/me');

  for (const active of [false, true]) {
    await admin.call('PATCH /ops/staff/:id', { params: { id }, body: { active } });
    expect((await client.send('GET /ops/me')).status).toBe(401);
  }
});

it('signs staff out after a week', async () => {
  const { client } = await hire(sandbox, 'agent');
  await client.call('GET /ops/me');
  await sandbox.advance(7 * 24 * 3600);

  expect((await client.send('GET /ops/me')).status).toBe(401);
});

it('keeps one administrator when two remove each other at once', async () => {
  await hire(sandbox, 'admin');
  const { staff } = sandbox.server.identity;
  const administrators = (await admin.call('GET /ops/staff')).items.filter(
    ({ role }) => role === 'admin',
  );
  const outcomes = await Promise.allSettled(
    administrators.map(({ id }) => staff.changeAccess(id, { active: false })),
  );

  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'last_administrator' } },
  ]);
});
