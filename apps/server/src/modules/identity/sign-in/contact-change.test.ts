import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import { newEmail, requestCode, signIn, titlesSentTo } from '@scooter/sandbox/testing/accounts';
import { expect, it } from 'vitest';

const sandbox = await useSandbox({ demo: false });

type Contact = { email: string } | { phone: string };

const askCode = (rider: Rider, body: Contact) => rider.send('POST /me/contact/otp', { body });
const verify = (rider: Rider, contact: Contact, code: string, idempotencyKey?: string) =>
  rider.send('POST /me/contact/verify', { body: { ...contact, code }, idempotencyKey });

async function change(rider: Rider, contact: Contact) {
  await askCode(rider, contact);
  return verify(rider, contact, await sandbox.codeSentTo(Object.values(contact)[0]!));
}

it('moves the sign-in to the new email once its code is entered, and tells the old one', async () => {
  const [old, email] = [newEmail(), newEmail()];
  const rider = await signIn(sandbox, { email: old });
  await askCode(rider, { email: ` ${email.toUpperCase()}` });
  const code = await sandbox.codeSentTo(email);
  expect((await verify(rider, { email }, `${code}0`)).body.code).toBe('code_wrong');
  expect((await rider.call('GET /me')).email).toBe(old);

  expect((await verify(rider, { email }, code, 'lost')).status).toBe(204);
  expect((await verify(rider, { email }, code, 'lost')).status).toBe(204);
  await sandbox.advance(0);
  expect(titlesSentTo(sandbox, old).slice(0, -1)).toEqual(['Your Lampo account has a new email']);
  expect((await signIn(sandbox, { email })).userId).toBe(rider.userId);
  expect((await signIn(sandbox, { email: old })).userId).not.toBe(rider.userId);
  const found = await (await sandbox.admin()).call('GET /ops/riders', { query: { search: email } });
  expect(found.items).toMatchObject([{ id: rider.userId }]);
});

it('tells the email of a first phone number, and that number of the next', async () => {
  const [email, first, next] = [newEmail(), '+34611000111', '+34611000222'];
  const rider = await signIn(sandbox, { email });
  for (const phone of [first, next]) await change(rider, { phone });
  await sandbox.advance(0);

  expect(await rider.call('GET /me')).toMatchObject({ email, phone: next });
  for (const told of [email, first])
    expect(titlesSentTo(sandbox, told).slice(0, -1)).toEqual([
      'Your Lampo account has a new phone number',
    ]);
});

it('lets only the owner of an address learn that it has an account', async () => {
  const [taken, free] = [{ email: newEmail() }, { email: newEmail() }];
  const [owner, rider] = [await signIn(sandbox, taken), await signIn(sandbox)];
  const answersFor = async (contact: Contact) =>
    [await askCode(rider, contact), await verify(rider, contact, 'guess')].map(
      ({ status, body }) => ({ status, body }),
    );

  expect(await answersFor(taken)).toEqual(await answersFor(free));
  expect((await change(rider, taken)).body.code).toBe('email_in_use');
  expect((await signIn(sandbox, taken)).userId).toBe(owner.userId);
});

it('takes no code that was sent for signing in, or to another address, and gives none that signs in', async () => {
  const [rider, email] = [await signIn(sandbox), newEmail()];
  expect((await verify(rider, { email }, await requestCode(sandbox, { email }))).status).toBe(400);

  const other = newEmail();
  await askCode(rider, { email: other });
  const code = await sandbox.codeSentTo(other);
  expect((await verify(rider, { email }, code)).status).toBe(400);
  expect((await sandbox.send('POST /auth/verify', { body: { email: other, code } })).status).toBe(
    400,
  );
});

it('sends a rider ten codes an hour', async () => {
  const rider = await signIn(sandbox);
  const statuses = [];
  for (let n = 0; n < 11; n++) statuses.push((await askCode(rider, { email: newEmail() })).status);
  expect(statuses.slice(-2)).toEqual([200, 429]);
});
