import { Socket } from 'node:net';
import mqtt, { type IClientOptions, type MqttClient } from 'mqtt';

/** A dead connection is noticed within one and a half of these, before a command times out. */
const KEEPALIVE_SECONDS = 10;
const RECONNECT_DELAY_MS = 500;
const CONNECT_TIMEOUT_MS = 5_000;

/** Connects, and reconnects until ended. The caller subscribes on each `connect` event. */
export function connectToBroker(url: string, options: IClientOptions = {}): MqttClient {
  const client = mqtt.connect(url, {
    protocolVersion: 4,
    keepalive: KEEPALIVE_SECONDS,
    connectTimeout: CONNECT_TIMEOUT_MS,
    reconnectPeriod: RECONNECT_DELAY_MS,
    reconnectOnConnackError: true,
    resubscribe: false,
    queueQoSZero: false,
    ...options,
  });
  client.on('connect', () => {
    // Otherwise each small packet waits about 40 ms for the acknowledgement of the one before.
    if (client.stream instanceof Socket) client.stream.setNoDelay(true);
  });
  return client;
}

/**
 * Ends when the broker answers, or the connection is lost. The broker answers in order, and leaving
 * a topic that was never joined changes nothing.
 */
export async function roundTrip(client: MqttClient): Promise<void> {
  if (client.connected) await client.unsubscribeAsync('round-trip').catch(() => undefined);
}
