import { useSandbox } from '@scooter/sandbox/testing';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ChangeFeed } from './change-feed';

const { db, changes } = (await useSandbox({ demo: false })).server.platform;

it('lets no cache answer from a view that is 2 s old, even if polling has stopped', async () => {
  const elsewhere = await ChangeFeed.open(db);
  const heard = [];
  elsewhere.subscribe('topic', (keys) => void heard.push(...keys));
  await db.transaction((tx) => changes.publish(tx, 'topic', ['key']));

  const later = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 2000);
  onTestFinished(() => later.mockRestore());
  await elsewhere.recent();
  expect(heard).toEqual(['key']);
});
