import { useSandbox } from '@scooter/sandbox/testing';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { defineEvent } from './event-log';
import { events, loosePhotos } from './tables';

const sandbox = await useSandbox({ demo: false });
const { db, events: log } = sandbox.server.platform;
const stored = ({ name }) => db.$count(events, eq(events.kind, name));

it('runs reactions after the work and before the commit, and follow-ups once after that', async () => {
  const [cause, effect] = [defineEvent('test.cause'), defineEvent('test.effect')];
  const order = [];
  const followUp = async () => order.push(`committed with ${await stored(effect)} effect`);
  log.on(cause, async (tx) => {
    order.push('reaction');
    tx.record(effect, {});
    tx.afterCommit(followUp);
  });
  await db.transaction(async (tx) => {
    tx.record(cause, {});
    tx.afterCommit(followUp);
    order.push('work');
  });
  expect(order).toEqual(['work', 'reaction', 'committed with 1 effect']);
});

it('keeps neither the change nor its event, and follows nothing up, when a reaction fails', async () => {
  const doomed = defineEvent('test.doomed');
  log.on(doomed, () => Promise.reject(new Error('refused')));
  let wasFollowedUp = false;
  const attempt = db.transaction(async (tx) => {
    await tx.insert(loosePhotos).values({ key: 'doomed', removeAt: new Date('2099-01-01') });
    tx.record(doomed, {});
    tx.afterCommit(async () => (wasFollowedUp = true));
  });
  await expect(attempt).rejects.toThrow('refused');
  expect([await stored(doomed), await db.$count(loosePhotos), wasFollowedUp]).toEqual([
    0,
    0,
    false,
  ]);
});
