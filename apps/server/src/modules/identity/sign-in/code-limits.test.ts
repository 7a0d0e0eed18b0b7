import { useSandbox } from '@scooter/sandbox/testing';
import { newEmail } from '@scooter/sandbox/testing/accounts';
import { beforeEach, expect, it } from 'vitest';

const sandbox = await useSandbox({
  demo: false,
  settings: {
    LOG_LEVEL: 'silent',
    CODES_PER_ADDRESS_PER_HOUR: '30',
    SMS_CODES_PER_HOUR: '3',
    SMS_CALLING_CODES: '34,39',
  },
});

const ask = (body: { email?: string; phone?: string }) => sandbox.send('POST /auth/otp', { body });

async function countSent(requests: number, contactOf: (index: number) => object): Promise<number> {
  const replies = await Promise.all(
    Array.from({ length: requests }, (_, index) => ask(contactOf(index))),
  );
  expect(replies.filter(({ status }) => status !== 200 && status !== 429)).toEqual([]);
  return replies.filter(({ status }) => status === 200).length;
}

beforeEach(() => sandbox.advance(24 * 3600));

it('sends one contact five codes in ten minutes, and twenty in a day', async () => {
  const email = newEmail();
  const sent = [];
  for (let round = 0; round < 5; round += 1) {
    sent.push(await countSent(6, () => ({ email })));
    await sandbox.advance(3600);
  }
  expect(sent).toEqual([5, 5, 5, 5, 0]);
});

it('limits one network address across contacts', async () => {
  expect(await countSent(35, () => ({ email: newEmail() }))).toBe(30);
});

it('stops texting at the hourly budget, while email goes on', async () => {
  expect(await countSent(8, (index) => ({ phone: `+3461234567${index}` }))).toBe(3);
  expect((await ask({ email: newEmail() })).status).toBe(200);
});

it('texts no country outside the list', async () => {
  const phone = '+12025550123';

  expect((await ask({ phone })).body.code).toBe('phone_unreachable');
  expect(await sandbox.codeSentTo(phone)).toBeNull();
});
