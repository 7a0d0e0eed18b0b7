import { randomUUID } from 'node:crypto';
import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import { licenceForm, showLicence, titlesSentTo } from '@scooter/sandbox/testing/accounts';
import { newcomer } from '@scooter/sandbox/testing/money';
import { freshVehicle } from '@scooter/sandbox/testing/ride';
import { expect, it } from 'vitest';

const sandbox = await useSandbox();
const admin = await sandbox.admin();

const newNumber = () => randomUUID().slice(0, 13);
const block = ({ userId: id }: Rider) =>
  admin.call('POST /ops/riders/:id/block', { params: { id }, body: { reason: 'Fraud' } });
const unblock = ({ userId: id }: Rider) =>
  admin.call('POST /ops/riders/:id/unblock', { params: { id } });

async function holderOf(number: string): Promise<Rider> {
  const rider = await newcomer(sandbox);
  await showLicence(sandbox, rider, { number });
  return rider;
}

async function refusalFor(rider: Rider): Promise<string | undefined> {
  const body = { vehicleId: (await freshVehicle(rider)).id };
  return (await rider.send('POST /reservations', { body })).body.code;
}

async function numberOfDeletedOffender(): Promise<string> {
  const number = newNumber();
  const rider = await holderOf(number);
  await block(rider);
  await rider.call('DELETE /me');
  return number;
}

it('follows the licence through each new account, and says so to the rider', async () => {
  const number = await numberOfDeletedOffender();
  await (await holderOf(number)).call('DELETE /me');
  const third = await holderOf(number.toUpperCase().replace('-', ' '));
  await sandbox.advance(0);

  expect(await refusalFor(third)).toBe('account_blocked');
  expect(titlesSentTo(sandbox, (await third.call('GET /me')).email!)[0]).toBe(
    'Your account is blocked',
  );
  expect(await refusalFor(await holderOf(newNumber()))).toBeUndefined();
});

it('is shown to the reviewer, and spares a rider who only typed the number', async () => {
  const rider = await newcomer(sandbox);
  const body = await licenceForm({ number: await numberOfDeletedOffender() });
  const { id } = await rider.call('POST /me/licence', { body });
  expect((await admin.call('GET /ops/licences')).items).toMatchObject([{ id, carriesBlock: true }]);

  await showLicence(sandbox, rider);
  expect(await refusalFor(rider)).toBeUndefined();
});

it('is lifted for good', async () => {
  const number = await numberOfDeletedOffender();
  const pardoned = await holderOf(number);
  await unblock(pardoned);
  await pardoned.call('DELETE /me');

  expect(await refusalFor(await holderOf(number))).toBeUndefined();
});

it('stays on the numbers that a renewal replaced, until it is lifted', async () => {
  const [first, second] = [newNumber(), newNumber()];
  const rider = await holderOf(first);
  await block(rider);
  await showLicence(sandbox, rider, { number: second });
  await showLicence(sandbox, rider);

  expect(await refusalFor(await holderOf(first))).toBe('account_blocked');
  await unblock(rider);
  expect(await refusalFor(await holderOf(second))).toBeUndefined();
});

it('takes to a licence that was still in review, but not to one that staff rejected', async () => {
  const [pending, borrowed] = [newNumber(), newNumber()];
  for (const number of [pending, borrowed]) {
    const rider = await newcomer(sandbox);
    const params = await rider.call('POST /me/licence', { body: await licenceForm({ number }) });
    await block(rider);
    if (number === borrowed)
      await admin.call('POST /ops/licences/:id/reject', { params, body: { reason: 'Not yours' } });
    await rider.call('DELETE /me');
  }

  expect(await refusalFor(await holderOf(pending))).toBe('account_blocked');
  expect(await refusalFor(await holderOf(borrowed))).toBeUndefined();
});
