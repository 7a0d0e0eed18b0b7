import { pino } from 'pino';
import { Registry } from 'prom-client';
import { expect, it } from 'vitest';
import { Jobs } from './jobs';

it('runs what became due through work that another run of a sweep took', async () => {
  const jobs = new Jobs(pino({ level: 'silent' }), new Registry());
  const [overdueTrips, outbox, sent] = [['trip'], [], []];
  const moveOne = (from, to) => async () => from.length > 0 && to.push(from.pop()) > 0;
  jobs.sweep('send messages', 1000, moveOne(outbox, sent));
  jobs.sweep('another sweep', 1000, async () => void (await endTrips()));
  const endTrips = jobs.sweep('end trips', 1000, moveOne(overdueTrips, outbox));

  await jobs.runDue();

  expect(sent).toEqual(['trip']);
});
