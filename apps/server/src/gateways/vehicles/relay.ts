import { randomUUID } from 'node:crypto';
import type { MqttClient } from 'mqtt';
import { z } from 'zod';
import { answerMessage, commandMessage, decode, reportMessage } from './protocol';

const TOPIC_ROOT = 'gateways/';
export const ALL_RELAYS = `${TOPIC_ROOT}+`;

/** With its topic, under the broker's `max_packet_size`. */
const MAX_PACKET_BYTES = 3900;

const vehicleId = z.string();
const relayed = z.compile(
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('report'), vehicleId, report: reportMessage }),
    z.object({ kind: z.literal('command'), vehicleId, command: commandMessage }),
    z.object({ kind: z.literal('answer'), vehicleId, answer: answerMessage }),
    z.object({ kind: z.literal('connected'), vehicleId }),
    // A process asks who runs a gateway, and those that do say so, until they stop.
    z.object({ kind: z.enum(['roll_call', 'pulse', 'stopped']) }),
  ]),
);

export type Relayed = z.infer<typeof relayed>;

/**
 * Carries what boxes say and are told between processes, over the broker. What is sent in one turn
 * of the event loop travels together, a line of JSON each.
 */
export class Relay {
  isJoined = false;
  onMessage: (message: Relayed, sender: string) => void = () => undefined;
  onJoinedOrLeft: () => void = () => undefined;

  private readonly topic = TOPIC_ROOT + randomUUID();
  private client: MqttClient | null = null;
  private waiting = '';

  /** A broker whose role for us lacks the relay refuses this, and serves MQTT vehicles as before. */
  async join(client: MqttClient): Promise<void> {
    this.client = client;
    const granted = await client.subscribeAsync(ALL_RELAYS, { qos: 0 }).catch(() => null);
    this.setJoined(granted !== null);
  }

  setJoined(isJoined: boolean): void {
    if (isJoined === this.isJoined) return;
    this.isJoined = isJoined;
    this.onJoinedOrLeft();
  }

  /** Messages hold only ASCII, so their length is their size. */
  send(message: Relayed): void {
    const line = JSON.stringify(message);
    if (this.waiting.length + line.length >= MAX_PACKET_BYTES) this.publish();
    if (this.waiting) {
      this.waiting += `\n${line}`;
    } else {
      this.waiting = line;
      setImmediate(this.publish);
    }
  }

  readonly publish = (): void => {
    if (this.waiting && this.isJoined) this.client?.publish(this.topic, this.waiting, { qos: 0 });
    this.waiting = '';
  };

  /** False if the message is not the relay's. Lines of a kind that only a later version knows are skipped. */
  take(topic: string, payload: Buffer): boolean {
    if (!topic.startsWith(TOPIC_ROOT)) return false;
    if (topic === this.topic) return true;
    for (const line of payload.toString().split('\n')) {
      const message = decode(relayed, line);
      if (message) this.onMessage(message, topic);
    }
    return true;
  }
}
