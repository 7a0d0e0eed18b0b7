import { Client, useSandbox } from '@scooter/sandbox/testing';
import { newEmail, requestCode, signIn } from '@scooter/sandbox/testing/accounts';
import { describe, expect, it, onTestFinished } from 'vitest';
import { oneTimeCodes, signIns } from '../tables';

const sandbox = await useSandbox({ demo: false, settings: { LOG_LEVEL: 'silent' } });
const { inbox } = sandbox.standIns.messages;

const ask = (body: { email?: string; phone?: string }) => sandbox.send('POST /auth/otp', { body });
const verify = (email: string, code: string) =>
  sandbox.send('POST /auth/verify', { body: { email, code } });
const otherThan = (code: string): string => (code === '000000' ? '000001' : '000000');

describe('signing in', () => {
  it('makes an account the first time, and finds it again whatever the email’s case', async () => {
    const first = await verify(
      'ana@example.com',
      await requestCode(sandbox, { email: ' Ana@Example.com ' }),
    );
    const second = await verify(
      'ANA@example.com',
      await requestCode(sandbox, { email: 'ana@example.com' }),
    );

    expect([first.body.isNewUser, second.body.isNewUser]).toEqual([true, false]);
    expect(await new Client(sandbox.url, first.body.token).call('GET /me')).toMatchObject({
      email: 'ana@example.com',
      name: null,
      licence: null,
      notificationsOn: false,
      creditCents: 0,
    });
  });

  it('takes one phone number however it is written', async () => {
    const first = await signIn(sandbox, { phone: '0044 (0)7400 123-456' });
    const second = await signIn(sandbox, { phone: '+44 7400 123456' });

    expect(second.userId).toBe(first.userId);
    expect((await second.call('GET /me')).phone).toBe('+447400123456');
  });

  it('answers a known and an unknown address alike', async () => {
    const email = newEmail();
    await signIn(sandbox, { email });
    const [known, unknown] = [await ask({ email }), await ask({ email: newEmail() })];

    expect([known.status, known.body]).toEqual([200, unknown.body]);
  });

  it('writes to the rider in their language, and starts the account in it', async () => {
    const email = newEmail();
    const headers = { 'accept-language': 'it-IT' };
    await sandbox.call('POST /auth/otp', { body: { email }, headers });
    const code = await sandbox.codeSentTo(email);
    const { token } = await sandbox.call('POST /auth/verify', { body: { email, code }, headers });

    expect(inbox.read(email).messages[0]?.title).toBe(`${code} è il tuo codice Lampo`);
    expect((await new Client(sandbox.url, token).call('GET /me')).language).toBe('it');
  });

  it.each([
    [{ email: 'nobody' }, 'email'],
    [{ email: 'a@example.com\r\nBcc: b@example.com' }, 'email'],
    [{ phone: '612 345 678' }, 'phone'],
    [{ phone: '+34 612 345' }, 'phone'],
  ])('refuses %j beside its field', async (contact, field) => {
    const { status, body } = await ask(contact);
    expect([status, Object.keys(body.fields ?? {})]).toEqual([400, [field]]);
  });

  it.each([null, ' '])('takes %j for the contact that a form left empty', async (phone) => {
    expect((await ask({ email: newEmail(), phone })).status).toBe(200);
  });

  it.each([{}, { email: 'a@example.com', phone: '+34612345678' }])(
    'wants one contact, not %j',
    async (contact) => {
      expect((await ask(contact)).body.code).toBe('one_contact_needed');
    },
  );

  it('stores neither the code, its address nor the token', async () => {
    const email = newEmail();
    const { token } = await signIn(sandbox);
    const code = await requestCode(sandbox, { email });
    const { db } = sandbox.server.platform;
    const stored = JSON.stringify([
      await db.select().from(oneTimeCodes),
      await db.select().from(signIns),
    ]);

    for (const secret of [email, `"${code}"`, token]) expect(stored).not.toContain(secret);
  });
});

describe('a code', () => {
  it('may be pasted with spaces', async () => {
    const email = newEmail();
    const code = await requestCode(sandbox, { email });
    expect((await verify(email, ` ${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(200);
  });

  it('works once, even when it arrives five times at once', async () => {
    const email = newEmail();
    const code = await requestCode(sandbox, { email });
    const replies = await Promise.all(Array.from({ length: 5 }, () => verify(email, code)));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  it('signs in a repeat of the request that used it, and no other', async () => {
    const email = newEmail();
    const body = { email, code: await requestCode(sandbox, { email }) };
    const statusUnder = async (idempotencyKey: string): Promise<number> =>
      (await sandbox.send('POST /auth/verify', { body, idempotencyKey })).status;

    expect(await Promise.all([statusUnder('first'), statusUnder('first')])).toEqual([200, 200]);
    expect(await statusUnder('second')).toBe(400);
    expect((await verify(email, body.code)).body.code).toBe('code_expired');
  });

  it('still works on the fifth try', async () => {
    const email = newEmail();
    const code = await requestCode(sandbox, { email });
    for (let tries = 0; tries < 4; tries += 1) await verify(email, otherThan(code));

    expect((await verify(email, code)).status).toBe(200);
  });

  it('allows five guesses, however many arrive at once', async () => {
    const email = newEmail();
    const code = await requestCode(sandbox, { email });
    const guesses = await Promise.all(
      Array.from({ length: 20 }, () => verify(email, otherThan(code))),
    );

    expect(guesses.filter(({ body }) => body.code === 'code_wrong')).toHaveLength(5);
    expect((await verify(email, code)).body.code).toBe('code_expired');
  });

  it('lasts ten minutes', async () => {
    const [early, late] = [newEmail(), newEmail()];
    const earlyCode = await requestCode(sandbox, { email: early });
    const lateCode = await requestCode(sandbox, { email: late });

    await sandbox.advance(599);
    expect((await verify(early, earlyCode)).status).toBe(200);
    await sandbox.advance(1);
    expect((await verify(late, lateCode)).body.code).toBe('code_expired');
  });

  it('opens no other address', async () => {
    const code = await requestCode(sandbox, { email: newEmail() });
    expect((await verify(newEmail(), code)).status).toBe(400);
  });
});

describe('a repeated request for a code', () => {
  const askUnder = async (idempotencyKey: string, email: string): Promise<number> =>
    (await sandbox.send('POST /auth/otp', { body: { email }, idempotencyKey })).status;

  it('sends no second code, and leaves the first one good', async () => {
    const email = newEmail();
    const statuses = await Promise.all([askUnder('one', email), askUnder('one', email)]);

    expect([...statuses, await askUnder('one', email)]).toEqual([200, 200, 200]);
    expect(inbox.read(email).messages).toHaveLength(1);
    expect((await verify(email, await sandbox.codeSentTo(email))).status).toBe(200);
  });

  it('sends one if the first could not be sent, or has run out', async () => {
    const email = newEmail();
    inbox.isDown = true;
    expect(await askUnder('one', email).finally(() => (inbox.isDown = false))).toBe(503);
    await askUnder('one', email);
    await sandbox.advance(600);
    await askUnder('one', email);

    expect(inbox.read(email).messages).toHaveLength(2);
  });
});

describe('when a code cannot be sent', () => {
  it('names an address that takes no messages', async () => {
    inbox.unreachable.add('gone@example.com').add('+34600000001');

    expect((await ask({ email: 'gone@example.com' })).body.code).toBe('email_unreachable');
    expect((await ask({ phone: '+34600000001' })).body.code).toBe('phone_unreachable');
  });

  it('says so during an outage', async () => {
    inbox.isDown = true;
    onTestFinished(() => void (inbox.isDown = false));

    expect((await ask({ email: newEmail() })).status).toBe(503);
    expect((await ask({ phone: '+34600000002' })).status).toBe(503);
  });
});
