import { randomUUID } from 'node:crypto';
import type { MqttClient } from 'mqtt';
import type { ReportMessage } from './protocol';
import { PacketWriter, readPacket, type Notice, type Relayed } from './relay-packets';

const TOPIC_ROOT = 'gateways/';
/** How long a routine report waits for others to share its packet. */
const GATHER_MS = 20;

/** Carries what boxes say and are told between processes, in order, over the broker. */
export class Relay {
  isJoined = false;
  onMessage: (message: Relayed, sender: string) => void = () => undefined;
  onJoinedOrLeft: () => void = () => undefined;

  private readonly topic = TOPIC_ROOT + randomUUID();
  private readonly writer = new PacketWriter();
  private client: MqttClient | null = null;
  private gathering: NodeJS.Timeout | undefined;
  private hurrying: NodeJS.Immediate | undefined;

  /** A broker whose role for us lacks the relay refuses this, and serves MQTT vehicles as before. */
  async join(client: MqttClient): Promise<void> {
    this.client = client;
    const granted = await client.subscribeAsync(`${TOPIC_ROOT}+`, { qos: 0 }).catch(() => null);
    this.setJoined(granted !== null);
  }

  setJoined(isJoined: boolean): void {
    if (isJoined === this.isJoined) return;
    this.isJoined = isJoined;
    this.onJoinedOrLeft();
  }

  send(notice: Notice): void {
    this.writer.addNotice(notice);
    this.hurry();
  }

  sendReport(vehicleId: string, report: ReportMessage): void {
    this.writer.addReport(vehicleId, report);
    this.gathering ??= setTimeout(this.publish, GATHER_MS);
  }

  /** Publishes at the end of this turn of the event loop. */
  hurry(): void {
    this.hurrying ??= setImmediate(this.publish);
  }

  readonly publish = (): void => {
    clearTimeout(this.gathering);
    clearImmediate(this.hurrying);
    this.gathering = this.hurrying = undefined;
    for (const packet of this.writer.takePackets())
      if (this.isJoined) this.client?.publish(this.topic, packet, { qos: 0 });
  };

  /** False if the message is not the relay's. */
  take(topic: string, payload: Buffer): boolean {
    if (!topic.startsWith(TOPIC_ROOT)) return false;
    if (topic !== this.topic)
      for (const message of readPacket(payload)) this.onMessage(message, topic);
    return true;
  }
}
