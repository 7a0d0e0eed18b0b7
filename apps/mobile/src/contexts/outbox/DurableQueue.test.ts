import AsyncStorage from '@react-native-async-storage/async-storage';
import { DurableQueue } from './DurableQueue';

const KEY = 'queue';
const job = { tripId: 'trip-1' };
const idOf = ({ tripId }: typeof job) => tripId;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('a job is in storage by the time it is first sent', async () => {
  const queue = new DurableQueue(KEY, idOf);
  const seen: unknown[] = [];
  queue.run(async () => void seen.push(await AsyncStorage.getItem(KEY)));
  await queue.add(job);
  await jest.runAllTimersAsync();

  expect(seen).toEqual([JSON.stringify([job])]);
  expect(await AsyncStorage.getItem(KEY)).toBe('[]');
});

test('a failing job is retried ever more slowly, but never less than once a minute', async () => {
  const queue = new DurableQueue(KEY, idOf);
  await queue.add(job);
  const start = Date.now();
  const triedAtSeconds: number[] = [];
  queue.run(async () => {
    if (triedAtSeconds.push((Date.now() - start) / 1000) < 9) throw new Error('No network');
  });
  await jest.runAllTimersAsync();

  expect(triedAtSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  expect(queue.getJobs()).toEqual([]);
});

test('jobs outlive a restart, and one that fails holds up no other', async () => {
  await new DurableQueue(KEY, idOf).add(job);
  const restarted = new DurableQueue(KEY, idOf);
  await restarted.add({ tripId: 'trip-2' });
  const stop = restarted.run(async ({ tripId }) => {
    if (tripId === job.tripId) throw new Error('No network');
  });
  await jest.advanceTimersByTimeAsync(0);
  stop();

  expect(restarted.getJobs()).toEqual([job]);
});

test('a newer job for the same trip survives the delivery of the one that it replaced', async () => {
  const queue = new DurableQueue<{ tripId: string; take: number }>(KEY, idOf);
  const finishers: (() => void)[] = [];
  queue.run(() => new Promise((resolve) => finishers.push(resolve)));
  await queue.add({ ...job, take: 1 });
  await queue.add({ ...job, take: 2 });
  finishers[0]();
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.getJobs()).toEqual([{ ...job, take: 2 }]);
});
