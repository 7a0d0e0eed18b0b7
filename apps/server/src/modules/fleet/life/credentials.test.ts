import { useSandbox } from '@scooter/sandbox/testing';
import { openFleet, openFleetOfOne, setBrokerDown } from '@scooter/sandbox/testing/fleet';
import mqtt from 'mqtt';
import Papa from 'papaparse';
import { expect, it, onTestFinished, vi } from 'vitest';
import { VEHICLE_TOPIC } from '../registry/loader';
import { vehicles } from '../tables';

const sandbox = await useSandbox({ demo: false });
const { fleet, platform } = sandbox.server;
const admin = await sandbox.admin();

const issueFor = (id, body = {}) =>
  admin.call('POST /ops/cities/:id/credentials', { params: { id }, body });
const issueOne = (id) => admin.call('POST /ops/vehicles/:id/credentials', { params: { id } });
const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

async function admits({ username, password }) {
  const { address } = sandbox.standIns.fleet.broker;
  const options = { username, password, clientId: username, reconnectPeriod: 0 };
  const client = await mqtt.connectAsync(address, options, false).catch(() => null);
  await client?.endAsync();
  return client !== null;
}

/** Past the importer, so that its twin is silent from the start and it never reports. */
function addUnconnected(cityId, plate) {
  return platform.db.transaction(async (tx) => {
    const [{ id }] = await tx
      .insert(vehicles)
      .values({ ...fleet.inCity(cityId)[0].stored, id: undefined, plate, plateKey: plate })
      .returning();
    const { simulator } = sandbox.standIns.fleet;
    simulator.add({ ...simulator.get(fleet.inCity(cityId)[0].id).condition, id, fault: 'silent' });
    await platform.changes.publish(tx, VEHICLE_TOPIC, [id]);
    return id;
  });
}

it('gives one file for the MQTT vehicles that have no password, and cuts nobody off', async () => {
  const { cityId, ids } = await openFleet(sandbox, [
    { plate: '=1+1' },
    { plate: 'BOX', imei: '356307042441013', profile: 'askoll' },
    { plate: 'NEW', vin: 'VIN1' },
    { plate: 'STREET' },
  ]);
  const inTheStreet = await issueOne(ids[3]);
  const { csv, ...counts } = await issueFor(cityId);

  expect(counts).toEqual({ issued: 2, kept: 1, keptUnused: 0 });
  expect(rowsOf(csv)).toMatchObject([
    { plate: "'=1+1", username: ids[0], password: expect.stringMatching(/^[\da-f]{48}$/) },
    { plate: 'NEW', vin: 'VIN1', report_topic: expect.stringContaining(ids[2]) },
  ]);
  expect(await issueFor(cityId)).toMatchObject({ issued: 0, kept: 3 });
  for (const credentials of [...rowsOf(csv), inTheStreet])
    expect(await admits(credentials)).toBe(true);
  expect(JSON.stringify(await admin.call('GET /ops/audit'))).not.toContain(rowsOf(csv)[0].password);
});

it('replaces a lost file, but only for vehicles that have never reported', async () => {
  const { cityId } = await openFleetOfOne(sandbox, { plate: 'HEARD' });
  await addUnconnected(cityId, 'UNHEARD');
  await sandbox.advance(60);
  const [heard, lost] = rowsOf((await issueFor(cityId)).csv);
  expect(await issueFor(cityId)).toMatchObject({ issued: 0, kept: 2, keptUnused: 1 });

  const renewed = rowsOf((await issueFor(cityId, { replaceUnused: true })).csv);
  expect(renewed).toMatchObject([{ plate: 'UNHEARD' }]);
  expect([await admits(heard), await admits(lost), await admits(renewed[0])]).toEqual([
    true,
    false,
    true,
  ]);
});

it('hands over what it has issued when the broker fails midway, and goes on from there', async () => {
  const { cityId, ids } = await openFleet(sandbox, [{}, {}, {}]);
  const link = fleet.channels.broker;
  const issue = link.issueFirstCredentials.bind(link);
  vi.spyOn(link, 'issueFirstCredentials')
    .mockImplementationOnce(issue)
    .mockRejectedValueOnce(new Error('The broker is out of reach'));

  const first = await issueFor(cityId);
  const rest = await issueFor(cityId, { cursor: first.nextCursor });
  expect([first.issued, rest.issued, rest.nextCursor]).toEqual([1, 2, undefined]);
  expect(rowsOf(first.csv + rest.csv).map(({ username }) => username)).toEqual(ids);
});

it('takes the password of a vehicle that is retired, even if the broker is down just then', async () => {
  const { id } = await openFleetOfOne(sandbox);
  const credentials = await issueOne(id);
  onTestFinished(() => setBrokerDown(sandbox, false));
  await setBrokerDown(sandbox, true);
  await admin.call('POST /ops/vehicles/:id/retire', { params: { id } });
  await setBrokerDown(sandbox, false);
  await sandbox.advance(0);
  expect(await admits(credentials)).toBe(false);
});

it('takes the password of an MQTT box that is swapped out', async () => {
  const { id } = await openFleetOfOne(sandbox);
  const credentials = await issueOne(id);
  const body = { imei: '356307042441021', profile: 'govecs' };
  await admin.call('PATCH /ops/vehicles/:id', { params: { id }, body });
  expect(await admits(credentials)).toBe(false);
});
