import { useSandbox } from '@scooter/sandbox/testing';
import { newEmail, requestCode, signIn } from '@scooter/sandbox/testing/accounts';
import { beginRide } from '@scooter/sandbox/testing/ride';
import { expect, it } from 'vitest';

const sandbox = await useSandbox();

async function submit(form: { contact: string; code?: string }): Promise<string> {
  return String(
    await sandbox.call('POST /delete-account', { body: new URLSearchParams(form).toString() }),
  );
}

async function deleteByPage(contact: string): Promise<string> {
  await submit({ contact });
  return submit({ contact, code: await sandbox.codeSentTo(contact) });
}

it('opens without signing in, in the visitor’s language', async () => {
  const page = await sandbox.call('GET /delete-account', { headers: { 'accept-language': 'es' } });
  expect(String(page)).toContain('<h1>Elimina tu cuenta</h1>');
});

it('deletes the account of whoever has the code', async () => {
  const rider = await signIn(sandbox, { phone: '+33612345678' });

  expect(await deleteByPage('0033 6 12 34 56 78')).toContain('Your account has been deleted');
  expect((await rider.send('GET /me')).status).toBe(401);
});

it('deletes nothing for a wrong code, or for a sign-in code', async () => {
  const email = newEmail();
  const rider = await signIn(sandbox, { email });

  expect(await submit({ contact: email, code: await requestCode(sandbox, { email }) })).toContain(
    'no longer works',
  );
  await submit({ contact: email });
  expect(await submit({ contact: email, code: '' })).toContain('That code is not right');
  expect((await rider.send('GET /me')).status).toBe(200);
});

it('says that there is no account only to the owner of the address', async () => {
  const contact = newEmail();

  expect(await submit({ contact })).toContain('The code that we sent');
  expect(await submit({ contact, code: await sandbox.codeSentTo(contact) })).toContain(
    'No account uses',
  );
});

it('gives the reason when the account cannot go yet', async () => {
  const { rider } = await beginRide(sandbox);
  expect(await deleteByPage((await rider.call('GET /me')).email ?? '')).toContain(
    'End your trip first',
  );
});

it('shows what was typed as text', async () => {
  expect(await submit({ contact: '"><b>' })).toContain('value="&quot;&gt;&lt;b&gt;"');
});
