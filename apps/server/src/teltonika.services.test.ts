import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { run, ServeProcess, startCluster } from '@scooter/sandbox/services';
import { newPlate, rowAt } from '@scooter/sandbox/testing/fleet';
import { beginRide, finishRide, slideToStart } from '@scooter/sandbox/testing/ride';
import { newImei, ScriptedBox } from '@scooter/sandbox/testing/scripted-box';
import { pointAt } from '@scooter/sandbox/testing/zones';
import { afterAll, afterEach, expect, it } from 'vitest';

/** Longer than a gateway may be away without that being an outage. */
const OUTAGE_MS = 20_000;

const cluster = await startCluster({ gateways: true });
const [first, second] = cluster.processes;
const folder = mkdtempSync(join(tmpdir(), 'plain-'));
const plain = await ServeProcess.create(cluster.cli, folder, {
  ...cluster.settings,
  TELTONIKA_NETWORKS: '',
});
await plain.start();
const everyProcess = [first, second, plain];
afterEach(() => Promise.all(everyProcess.map((each) => each.start())));
afterAll(async () => {
  await plain.kill();
  await cluster.close();
  rmSync(folder, { recursive: true });
});
const {
  cityId,
  vehicles: [mqttVehicle],
} = await cluster.openCity(1);

const send = (box, locked) => box.send({ atMs: Date.now(), ...pointAt(0, 0), locked });
const vehicleOn = (process, id) =>
  process.as(cluster.admin).call('GET /ops/vehicles/:id', { params: { id } });
const hornOn = (process, id) =>
  process.as(cluster.admin).send('POST /ops/vehicles/:id/horn', { params: { id } });

/** On the first process, and heard by all. */
async function connectedBox() {
  const { fleet } = cluster.backstage;
  const imei = newImei();
  const fitting = { imei, profile: 'askoll', isChecked: true };
  await fleet.importer.run(cityId, [rowAt(newPlate(), pointAt(0, 0), fitting)]);
  const { id } = fleet.inCity(cityId).find((vehicle) => vehicle.imei === imei);
  const box = await ScriptedBox.connect(first.gateway.port, imei);
  for (const process of everyProcess) {
    const isHeard = async () => (await send(box, true)) && (await vehicleOn(process, id)).locked;
    await expect.poll(isHeard).toBe(true);
  }
  return { id, imei, box };
}

/** The rider is on the process that has no gateway. */
async function ridingBox() {
  const { id, imei, box } = await connectedBox();
  const rider = plain.as(await cluster.rider());
  const { params } = await slideToStart(null, { rider, vehicle: { id } });
  const started = rider.call('POST /trips/:id/start', { params });
  do box.respond();
  while ((await box.commands.next()) !== 'askoll_unlock 0');
  box.respond();
  await send(box, false);
  expect((await started).state).toBe('riding');
  return { id, imei, box, rider, params };
}

it('follows a box to another process, which ends its older connection', async () => {
  const { id, imei, box: older } = await connectedBox();
  const box = await ScriptedBox.connect(second.gateway.port, imei);
  await older.closed;
  for (const process of everyProcess) {
    const horn = hornOn(process, id);
    expect(await box.commands.next()).toBe('askoll_horn');
    box.respond();
    expect((await horn).status).toBe(204);
  }
});

it('keeps an acknowledged lock when every process is killed at once', async () => {
  const { id, box, rider, params } = await ridingBox();
  await Promise.all([second.kill(), plain.kill()]);
  expect(await send(box, true)).toBe(1);
  await first.kill();
  await plain.start();
  expect((await vehicleOn(plain, id)).locked).toBe(true);
  expect((await rider.call('GET /trips/:id', { params })).state).toBe('paused');
});

it('hands a command to a box whose process died, once it is back on another', async () => {
  const { id, imei } = await connectedBox();
  await first.kill();
  const horn = hornOn(plain, id);
  await setTimeout(500);
  const box = await ScriptedBox.connect(second.gateway.port, imei);
  expect(await box.commands.next()).toBe('askoll_horn');
  box.respond();
  expect((await horn).status).toBe(204);
});

it('neither counts nor bills the time without any gateway, for boxes alone', async () => {
  cluster.simulator.report(cluster.simulator.get(mqttVehicle.id));
  const { imei, rider, params } = await ridingBox();
  const mqttRide = await beginRide(null, {
    rider: plain.as(await cluster.rider()),
    vehicle: mqttVehicle,
  });
  await Promise.all([first.kill(), second.stop()]);
  await setTimeout(OUTAGE_MS);
  const body = { helmetStored: true, photoTakenAt: new Date().toISOString() };
  await rider.call('POST /trips/:id/park', { params, body: {} });
  for (let attempt = 0; attempt < 3; attempt++)
    expect((await rider.send('POST /trips/:id/finish', { params, body })).status).toBe(503);

  await first.start();
  const box = await ScriptedBox.connect(first.gateway.port, imei);
  await send(box, true);
  const trip = await rider.call('GET /trips/:id', { params });
  expect(trip.state).toBe('ended');
  expect(trip.timeline.map(({ kind }) => kind)).toContain('outage');
  const { timeline } = await finishRide({ now: () => new Date() }, mqttRide);
  expect(timeline.map(({ kind }) => kind)).not.toContain('outage');
});

it('serves MQTT vehicles on a broker that was set up without the relay, and boxes once it has it', async () => {
  const { id, box } = await connectedBox();
  const { port, password } = new URL(cluster.mosquitto.url);
  const dynsec = (...command) =>
    run('mosquitto_ctrl', [
      '-h',
      '127.0.0.1',
      '-p',
      port,
      '-u',
      'admin',
      '-P',
      password,
      'dynsec',
      ...command,
    ]);
  const statusOf = async (vehicleId) => (await hornOn(plain, vehicleId)).status;

  await dynsec('removeRoleACL', 'server', 'subscribeLiteral', 'gateways/+');
  await expect.poll(() => plain.output()).toContain('refused the relay');
  expect([await statusOf(mqttVehicle.id), await statusOf(id)]).toEqual([204, 503]);

  await dynsec('addRoleACL', 'server', 'subscribeLiteral', 'gateways/+', 'allow');
  void box.commands.next().then(() => box.respond());
  await expect.poll(() => statusOf(id)).toBe(204);
});
