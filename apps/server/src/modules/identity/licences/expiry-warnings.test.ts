import { addDays, utcDateOf } from '@scooter/core';
import { useSandbox } from '@scooter/sandbox/testing';
import {
  licenceForm,
  newEmail,
  showLicence,
  signIn,
  titlesSentTo,
} from '@scooter/sandbox/testing/accounts';
import { expect, it } from 'vitest';

const sandbox = await useSandbox({ demo: false, frozenAt: new Date('2030-03-04T07:00:00Z') });
const [HOUR, DAY] = [3600, 24 * 3600];

const inDays = async (days: number) => addDays(utcDateOf(await sandbox.now()), days);

async function riderExpiringIn(days: number) {
  const email = newEmail();
  const rider = await signIn(sandbox, { email });
  await showLicence(sandbox, rider, { expiry: await inDays(days) });
  async function warningsAfter(seconds: number) {
    await sandbox.advance(seconds);
    return titlesSentTo(sandbox, email).filter((title) => title.includes('expires'));
  }
  return { rider, warningsAfter };
}

it('warns on the mornings 30 and 7 days before, once each, by message and push', async () => {
  const { rider, warningsAfter } = await riderExpiringIn(30);
  await rider.call('PUT /me/push-token', { body: { token: 'ExponentPushToken[expiring]' } });

  expect(await warningsAfter(HOUR - 1)).toEqual([]);
  expect(await warningsAfter(1)).toEqual([
    expect.stringMatching(/expires on (3 April|April 3,) 2030$/),
  ]);
  expect(sandbox.standIns.messages.expo.delivered[0]).toMatchObject({
    title: expect.stringContaining('expires'),
    data: { screen: 'licence' },
  });
  expect(await warningsAfter(23 * DAY - 1)).toHaveLength(1);
  expect(await warningsAfter(1)).toHaveLength(2);
  expect(await warningsAfter(6 * DAY)).toHaveLength(2);
  expect(await warningsAfter(6 * DAY)).toHaveLength(2);
});

it('gives one warning when both are overdue, and none once the licence has expired', async () => {
  const [late, expired] = [await riderExpiringIn(45), await riderExpiringIn(39)];

  expect(await late.warningsAfter(40 * DAY)).toHaveLength(1);
  expect(await late.warningsAfter(DAY)).toHaveLength(1);
  expect(await expired.warningsAfter(0)).toEqual([]);
});

it('is silent while a renewal is in review, and warns of that one in its turn', async () => {
  const { rider, warningsAfter } = await riderExpiringIn(20);
  expect(await warningsAfter(0)).toHaveLength(1);
  const params = await rider.call('POST /me/licence', {
    body: await licenceForm({ expiry: await inDays(60) }),
  });
  expect(await warningsAfter(15 * DAY)).toHaveLength(1);

  await (await sandbox.admin()).call('POST /ops/licences/:id/approve', { params });
  expect(await warningsAfter(14 * DAY)).toHaveLength(1);
  expect(await warningsAfter(DAY)).toHaveLength(2);
});
