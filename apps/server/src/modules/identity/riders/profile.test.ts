import type { RequestOf } from '@scooter/core/api';
import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import { newEmail, requestCode, signIn } from '@scooter/sandbox/testing/accounts';
import { wholeRide } from '@scooter/sandbox/testing/ride';
import { describe, expect, it } from 'vitest';

const sandbox = await useSandbox();

const change = (rider: Rider, body: RequestOf<'PATCH /me'>['body']) =>
  rider.send('PATCH /me', { body });
const codeOf = async (rider: Rider): Promise<string> => (await rider.call('GET /me')).referralCode;
const refer = async (friend: Rider, referrer: Rider) =>
  change(friend, { referredByCode: await codeOf(referrer) });

describe('the profile', () => {
  it.each(['Zoë O’Brien-Łukasz', '李明', 'محمد علي', '<b>=1+1'])(
    'keeps the name %s',
    async (name) => {
      expect((await change(await signIn(sandbox), { name: ` ${name} ` })).body.name).toBe(name);
    },
  );

  it('changes only what is sent', async () => {
    const rider = await sandbox.rider();
    const before = await rider.call('GET /me');

    expect((await change(rider, {})).body).toEqual(before);
    expect((await change(rider, { referredByCode: '' })).body).toEqual(before);
    expect((await change(rider, { referredByCode: null })).body).toEqual(before);
    expect((await change(rider, { language: 'fr' })).body).toEqual({
      ...before,
      language: 'fr',
      hasOwnLanguage: true,
    });
  });

  it('has a language of its own once one is chosen, or any but the default is known', async () => {
    const [english, email] = [await signIn(sandbox), newEmail()];
    expect((await english.call('GET /me')).hasOwnLanguage).toBe(false);
    expect((await change(english, { language: 'en' })).body.hasOwnLanguage).toBe(true);

    const body = { email, code: await requestCode(sandbox, { email }) };
    await sandbox.call('POST /auth/verify', { body, headers: { 'accept-language': 'es' } });
    const onEnglishPhone = await signIn(sandbox, { email });
    expect(await onEnglishPhone.call('GET /me')).toMatchObject({
      language: 'es',
      hasOwnLanguage: true,
    });
  });

  it('takes a rider from their eighteenth birthday', async () => {
    const rider = await signIn(sandbox);

    expect((await change(rider, { birthDate: '2012-03-05' })).body.fields).toEqual({
      birthDate: 'You must be at least 18 to ride',
    });
    expect((await change(rider, { birthDate: '2012-03-04' })).status).toBe(200);
  });

  it.each([
    { birthDate: '2031-01-01' },
    { birthDate: '2000-02-30' },
    { name: '...' },
    { referredByCode: 'NOBODY' },
  ])('refuses %j beside its field, and saves none of the form', async (wrong) => {
    const rider = await signIn(sandbox);
    const { body } = await change(rider, { name: 'Ana', acceptTerms: true, ...wrong });

    expect(Object.keys(body.fields ?? {})).toEqual(Object.keys(wrong));
    expect(await rider.call('GET /me')).toMatchObject({ name: null, acceptedTermsVersion: null });
  });

  it('records each consent and withdrawal once, with its time', async () => {
    const rider = await signIn(sandbox);
    const givenAt = (await sandbox.now()).toISOString();
    await change(rider, { acceptTerms: true, notificationsOn: true });
    const withdrawnAt = (await sandbox.advance(60)).toISOString();
    await change(rider, { acceptTerms: true, notificationsOn: false, tripAlertsOn: false });

    expect(await rider.call('GET /me/export')).toMatchObject({
      profile: {
        consents: [
          { subject: 'terms', termsVersion: 1, createdAt: givenAt },
          { subject: 'notifications', given: true, createdAt: givenAt },
          { subject: 'notifications', given: false, createdAt: withdrawnAt },
          { subject: 'trip_alerts', given: false, createdAt: withdrawnAt },
        ],
      },
    });
  });
});

describe('a referral code', () => {
  it('is read without case or spaces, and may be sent again but not swapped', async () => {
    const [friend, referrer, other] = [
      await signIn(sandbox),
      await signIn(sandbox),
      await signIn(sandbox),
    ];
    const referredByCode = (await codeOf(referrer)).toLowerCase().replace(/^.../, '$& ');

    expect((await change(friend, { referredByCode })).body.referredBy).toBe(referrer.userId);
    expect((await refer(friend, referrer)).status).toBe(200);
    expect((await refer(friend, other)).body.code).toBe('already_referred');
  });

  it('cannot be one’s own, or close a circle', async () => {
    const [first, second, third] = [
      await signIn(sandbox),
      await signIn(sandbox),
      await signIn(sandbox),
    ];
    await refer(second, first);
    await refer(third, second);

    expect((await refer(first, first)).body.code).toBe('referral_code_own');
    expect((await refer(first, third)).body.code).toBe('referral_circular');
  });

  it('works for one of two riders who name each other at once', async () => {
    const [ana, bea] = [await signIn(sandbox), await signIn(sandbox)];
    const replies = await Promise.all([refer(ana, bea), refer(bea, ana)]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('comes too late after a paid trip', async () => {
    const { rider } = await wholeRide(sandbox);
    expect((await refer(rider, await signIn(sandbox))).body.code).toBe('referral_too_late');
  });
});
