import type { Requirements } from '@scooter/core';
import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import { licenceForm, signIn } from '@scooter/sandbox/testing/accounts';
import { expect, it } from 'vitest';
import { inEveryLanguage, type Refusal } from '../../../platform';
import { requireEligible } from './eligibility';
import { lockRider } from './lock';

const sandbox = await useSandbox({ demo: false });
const admin = await sandbox.admin();

/** The accepted terms' version, or the refusal's code. */
function verdict(
  { userId }: Rider,
  requirements: Partial<Requirements> = {},
): Promise<number | string> {
  const { platform } = sandbox.server;
  return platform.db
    .transaction(async (tx) =>
      requireEligible(await lockRider(tx, userId), {
        onDate: '2030-03-04',
        minAge: 18,
        ...requirements,
      }),
    )
    .catch((refusal: Refusal) => refusal.code);
}

async function approvedRider(
  birthDate: string,
  licence?: Parameters<typeof licenceForm>[0],
): Promise<Rider> {
  const rider = await signIn(sandbox);
  await rider.call('PATCH /me', { body: { name: 'Ana', birthDate, acceptTerms: true } });
  const { id } = await rider.call('POST /me/licence', { body: await licenceForm(licence) });
  await admin.call('POST /ops/licences/:id/approve', { params: { id } });
  return rider;
}

it('names each step of sign-up that is still to do', async () => {
  const rider = await signIn(sandbox);
  expect(await verdict(rider)).toBe('profile_incomplete');
  await rider.call('PATCH /me', {
    body: { name: 'Ana', birthDate: '2000-01-01', acceptTerms: false },
  });
  expect(await verdict(rider)).toBe('terms_not_accepted');
  await rider.call('PATCH /me', { body: { acceptTerms: true } });
  expect(await verdict(rider)).toBe('licence_missing');
  const { id } = await rider.call('POST /me/licence', { body: await licenceForm() });
  expect(await verdict(rider)).toBe('licence_pending');
  await admin.call('POST /ops/licences/:id/reject', {
    params: { id },
    body: { reason: 'Blurred' },
  });
  expect(await verdict(rider)).toBe('licence_rejected');
});

it('takes a licence through its expiry day, for the categories that it holds', async () => {
  const rider = await approvedRider('2000-01-01', { expiry: '2031-06-30', categories: 'AM,B' });

  expect(await verdict(rider, { onDate: '2031-06-30', categories: ['A1', 'B'] })).toBe(1);
  expect(await verdict(rider, { onDate: '2031-07-01' })).toBe('licence_expired');
  expect(await verdict(rider, { validThrough: '2031-07-01' })).toBe('licence_expires_too_soon');
  expect(await verdict(rider, { categories: ['A2', 'A'] })).toBe('licence_category');
});

it('lets a rider go on while their renewal is pending', async () => {
  const rider = await approvedRider('2000-01-01');
  await rider.call('POST /me/licence', { body: await licenceForm() });

  expect(await verdict(rider)).toBe(1);
});

it('applies a city’s minimum age from the birthday, by the date that staff reviewed', async () => {
  const rider = await approvedRider('2009-03-05');
  expect(await verdict(rider, { minAge: 21, onDate: '2030-03-05' })).toBe(1);
  expect(await verdict(rider, { minAge: 21 })).toBe('too_young');

  await rider.call('PATCH /me', { body: { birthDate: '1980-01-01' } });
  expect(await verdict(rider, { minAge: 21 })).toBe('too_young');
});

it('refuses a blocked rider until the block is lifted', async () => {
  const rider = await approvedRider('2000-01-01');
  const params = { id: rider.userId };

  await admin.call('POST /ops/riders/:id/block', {
    params,
    body: { reason: 'Rode on the pavement' },
  });
  expect(await verdict(rider)).toBe('account_blocked');
  await admin.call('POST /ops/riders/:id/unblock', { params });
  expect(await verdict(rider)).toBe(1);
});

it('asks for new terms to be accepted, except of a rider who has already reserved', async () => {
  const rider = await approvedRider('2000-01-01');
  await admin.call('POST /ops/terms', { body: { texts: inEveryLanguage(() => 'New terms') } });

  expect(await verdict(rider)).toBe('terms_not_accepted');
  expect(await verdict(rider, { needsCurrentTerms: false })).toBe(1);
  await rider.call('PATCH /me', { body: { acceptTerms: true } });
  expect(await verdict(rider)).toBe(2);
});
