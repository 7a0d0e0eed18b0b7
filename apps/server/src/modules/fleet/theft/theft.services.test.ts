import { offsetByM } from '@scooter/core';
import { startCluster } from '@scooter/sandbox/services';
import { afterAll, expect, it } from 'vitest';

const SOON = { timeout: 60_000 };

const cluster = await startCluster({ gateways: true });
afterAll(cluster.close);
const { processes, simulator, backstage, admin } = cluster;
const { vehicles } = await cluster.openCity(4, 2);
const hasBox = ({ id }) => backstage.fleet.require(id).imei !== null;
const [stolenBox, openedBox] = vehicles.filter(hasBox);
const [stolen, opened] = vehicles.filter((vehicle) => !hasBox(vehicle));

const alerted = async () =>
  (await admin.call('GET /ops/alerts')).items.map(({ kind, plate }) => `${plate} ${kind}`).sort();

async function restartAll() {
  await Promise.all(processes.map((each) => each.kill()));
  await Promise.all(processes.map((each) => each.start()));
}

async function crewOn(process, index) {
  const { staff, signIns } = backstage.identity;
  const { id } = await staff.add({ email: `crew${index}@example.com`, name: 'Crew', role: 'crew' });
  return { id, client: process.as({ token: await signIns.beginForStaff(id, null) }) };
}

it('gives a job to one member, and locks what they forgot after their process has died', async () => {
  const [first] = processes;
  const crew = await Promise.all(processes.map(crewOn));
  const jobs = [];
  for (const { id } of [opened, openedBox]) {
    const replies = await Promise.all(
      crew.map(({ client }) => client.send('POST /ops/crew/vehicles/:id/take', { params: { id } })),
    );
    expect(replies.map(({ body }) => body.code ?? 'won').sort()).toEqual(['job_taken', 'won']);
    const winner = crew[replies.findIndex(({ status }) => status === 200)];
    await first.as(winner.client).call('POST /ops/crew/vehicles/:id/unlock', { params: { id } });
    jobs.push({ id, staffId: winner.id });
  }
  const areLocked = () => jobs.map(({ id }) => simulator.get(id).condition.locked);
  expect(areLocked()).toEqual([false, false]);

  await first.kill();
  // These processes run on real time, so the deadline is brought forward.
  for (const { id, staffId } of jobs)
    await backstage.platform.db.transaction((tx) =>
      backstage.fleet.handling.take(tx, id, staffId, { forMs: 3_600_000, unlockedForMs: 0 }),
    );
  await expect.poll(areLocked, { timeout: 240_000 }).toEqual([true, true]);
  await first.start();
  expect(await alerted()).toEqual([]);
}, 300_000);

it('raises one alarm for a theft that both processes see, and calls once', async () => {
  for (const vehicle of [stolen, stolenBox])
    simulator.adjust(simulator.get(vehicle.id), { ...offsetByM(vehicle, 400, 0), towed: true });
  const alarms = [stolen, stolenBox].map(({ plate }) => `${plate} moved_while_locked`).sort();
  await expect.poll(alerted, SOON).toEqual(alarms);
  const mail = () => cluster.messages.inbox.read('admin@lampo.example').messages;
  await expect.poll(mail, SOON).toHaveLength(1);
  const { db } = backstage.platform;
  await expect.poll(async () => (await db.execute('table staff_notices')).rows, SOON).toEqual([]);

  await restartAll();
  await simulator.catchUp();
  expect(await alerted()).toEqual(alarms);
  expect(mail()).toHaveLength(1);
  const rider = await cluster.rider();
  const refused = await rider.send('POST /reservations', { body: { vehicleId: stolen.id } });
  expect(refused.body.code).toBe('vehicle_unavailable');
}, 300_000);
