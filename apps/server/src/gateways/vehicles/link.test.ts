import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startBroker } from '@scooter/sandbox/testing/fleet';
import mqtt, { type MqttClient } from 'mqtt';
import { pino } from 'pino';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { roundTrip } from './connection';
import {
  CONTROL_TOPIC,
  newCredentials,
  requestToRenew,
  type VehicleCredentials,
} from './credentials';
import { VehicleLink } from './link';
import { ALL_COMMANDS, ALL_REPORTS, commandTopic } from './protocol';

// With TEST_MQTT_URL, these run against a Mosquitto that is set up as in deploy/mosquitto.
const folder = mkdtempSync(join(tmpdir(), 'broker-'));
const embedded = await startBroker(join(folder, 'accounts.json'));
const url = process.env.TEST_MQTT_URL ?? embedded.operatorUrl;
const link = new VehicleLink({ url, nowMs: Date.now, log: pino({ level: 'silent' }) });
const heardFrom: string[] = [];
await link.open((vehicleId) => heardFrom.push(vehicleId));

afterAll(async () => {
  await link.close();
  await embedded.close();
  rmSync(folder, { recursive: true });
});

const patiently = { timeout: 30_000 };

async function connect(
  { username, password }: Partial<VehicleCredentials>,
  clientId = username,
): Promise<MqttClient> {
  const address = `mqtt://${new URL(url).host}`;
  const client = await mqtt.connectAsync(
    address,
    { username, password, clientId, reconnectPeriod: 0 },
    false,
  );
  onTestFinished(() => client.endAsync(true));
  return client;
}

/** One broker drops the message and the other the client, so either ends the wait. */
async function publishForbidden(client: MqttClient, topic: string, payload: string): Promise<void> {
  client.publish(topic, payload);
  await roundTrip(client);
  await link.drain();
}

describe('a vehicle with issued credentials', () => {
  it('reports, and receives its commands', async () => {
    const credentials = await link.issueCredentials(randomUUID());
    const vehicle = await connect(credentials);
    const received: unknown[] = [];
    vehicle.on('message', (_topic, payload) => received.push(JSON.parse(payload.toString())));
    await vehicle.subscribeAsync(credentials.commandTopic, { qos: 1 });

    const command = { id: 'c1', action: 'horn', expiresAt: 1 } as const;
    link.send(credentials.username, command);
    await vehicle.publishAsync(credentials.reportTopic, '{}');

    await vi.waitFor(() => expect(received).toEqual([command]), patiently);
    await vi.waitFor(() => expect(heardFrom).toContain(credentials.username), patiently);
  });

  it('cannot subscribe to anything else', async () => {
    const vehicle = await connect(await link.issueCredentials(randomUUID()));
    for (const topic of [commandTopic(randomUUID()), ALL_COMMANDS, ALL_REPORTS, '#']) {
      await expect(vehicle.subscribeAsync(topic)).rejects.toThrow('Subscribe error');
    }
  });

  it('cannot report as another vehicle', async () => {
    const other = await link.issueCredentials(randomUUID());
    await publishForbidden(
      await connect(await link.issueCredentials(randomUUID())),
      other.reportTopic,
      '{}',
    );
    expect(heardFrom).not.toContain(other.username);
  });

  it('cannot issue credentials', async () => {
    const wanted = newCredentials(randomUUID());
    const vehicle = await connect(await link.issueCredentials(randomUUID()));
    await publishForbidden(vehicle, CONTROL_TOPIC, JSON.stringify(requestToRenew(wanted, 'r1')));
    await expect(connect(wanted)).rejects.toThrow('Connection refused');
  });

  it('cannot take another vehicle’s connection by using its client id', async () => {
    const credentials = await link.issueCredentials(randomUUID());
    await expect(connect(credentials, randomUUID())).rejects.toThrow('Connection refused');
  });

  it('is cut off when new ones are issued', async () => {
    const old = await link.issueCredentials(randomUUID());
    const vehicle = await connect(old);
    const renewed = await link.issueCredentials(old.username);

    await vi.waitFor(() => expect(vehicle.connected).toBe(false), patiently);
    await expect(connect(old)).rejects.toThrow('Connection refused');
    expect((await connect(renewed)).connected).toBe(true);
  });

  it('keeps them, and its connection, when first ones are asked for again', async () => {
    const first = await link.issueFirstCredentials(randomUUID());
    const vehicle = await connect(first);
    expect(await link.issueFirstCredentials(first.username)).toBeNull();
    await roundTrip(vehicle);
    expect(vehicle.connected).toBe(true);
    expect((await connect(first)).connected).toBe(true);
  });

  it('is cut off for good when they are revoked, however often', async () => {
    const credentials = await link.issueCredentials(randomUUID());
    const vehicle = await connect(credentials);
    await link.revokeCredentials(credentials.username);
    await link.revokeCredentials(credentials.username);

    await vi.waitFor(() => expect(vehicle.connected).toBe(false), patiently);
    await expect(connect(credentials)).rejects.toThrow('Connection refused');
  });
});

it('admits nobody without a password', async () => {
  const { username } = await link.issueCredentials(randomUUID());
  await expect(connect({})).rejects.toThrow('Connection refused');
  await expect(connect({ username })).rejects.toThrow('Connection refused');
});
