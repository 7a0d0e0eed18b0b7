import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { MqttClient } from 'mqtt';
import type { Channel, ChannelNeeds } from './channel';
import { connectToBroker, roundTrip } from './connection';
import {
  CONTROL_RESPONSE_TOPIC,
  CONTROL_TOPIC,
  controlResponse,
  newCredentials,
  requestToCreate,
  requestToDelete,
  requestToRenew,
  type ControlRequest,
  type ControlResponse,
  type VehicleCredentials,
} from './credentials';
import {
  ALL_REPORTS,
  commandTopic,
  decode,
  reportMessage,
  vehicleIdOf,
  type CommandMessage,
  type ReportMessage,
} from './protocol';
import type { Relay } from './relay';

const CONTROL_TIMEOUT_MS = 5_000;
const ROLE_EXISTS = 'Role already exists';
const CLIENT_EXISTS = 'Client already exists';

/** `report` is null when the payload was malformed. */
export type ReportHandler = (vehicleId: string, report: ReportMessage | null) => void;

export interface LinkOptions extends ChannelNeeds {
  /** With the username and password, as in `mqtts://server:secret@broker.example:8883`. */
  url: string;
}

/** The server's one connection to the broker, and the channel to vehicles that speak MQTT. */
export class VehicleLink implements Channel {
  listeningSinceMs: number | null = null;
  outages = 0;

  private client: MqttClient | null = null;
  private readonly controlResponses = new EventEmitter<Record<string, [ControlResponse]>>();
  private lastError = '';

  constructor(
    private readonly options: LinkOptions,
    private readonly relay?: Relay,
  ) {}

  /** Resolves once the first attempt has worked or failed. Later ones follow by themselves. */
  open(onReport: ReportHandler): Promise<void> {
    const client = connectToBroker(this.options.url, { clientId: `server-${randomUUID()}` });
    this.client = client;
    client.on('message', (topic, payload) => {
      if (topic === CONTROL_RESPONSE_TOPIC) this.takeControlResponse(payload);
      else if (!this.relay?.take(topic, payload))
        onReport(vehicleIdOf(topic), decode(reportMessage, payload));
    });
    client.on('error', (error) => this.logOnce(error));
    return new Promise((resolve) => {
      client.on('connect', () => void this.listen(client).then(resolve));
      client.on('close', () => {
        this.relay?.setJoined(false);
        this.noteOutage(client);
        resolve();
      });
    });
  }

  async close(): Promise<void> {
    await this.client?.endAsync(true);
  }

  isInUse(): boolean {
    return true;
  }

  /** Vehicles connect to the broker, so no process's end cuts one off. */
  awaitsReturnOf(): boolean {
    return false;
  }

  /** A command that an outage cuts off is resent on return, and by then may have expired. */
  send(vehicleId: string, command: CommandMessage, clockLeadMs = 0): void {
    if (!this.client?.connected) return;
    // The vehicle judges the expiry by its own clock.
    const message = { ...command, expiresAt: command.expiresAt + clockLeadMs };
    this.client.publish(commandTopic(vehicleId), JSON.stringify(message), { qos: 1 });
  }

  /** A round trip to the broker, by the end of which it has all that was sent before. */
  async drain(): Promise<void> {
    if (this.client) await roundTrip(this.client);
  }

  /** Throws unless the broker says that the new password is in force. */
  async issueCredentials(vehicleId: string): Promise<VehicleCredentials> {
    const credentials = newCredentials(vehicleId);
    await this.control((id) => requestToRenew(credentials, id), [ROLE_EXISTS, CLIENT_EXISTS]);
    return credentials;
  }

  /** Null for a vehicle that has an account, whose password stays in force. */
  async issueFirstCredentials(vehicleId: string): Promise<VehicleCredentials | null> {
    const credentials = newCredentials(vehicleId);
    const errors = await this.control(
      (id) => requestToCreate(credentials, id),
      [ROLE_EXISTS, CLIENT_EXISTS],
    );
    return errors.includes(CLIENT_EXISTS) ? null : credentials;
  }

  async revokeCredentials(vehicleId: string): Promise<void> {
    await this.control(
      (id) => requestToDelete(vehicleId, id),
      ['Client not found', 'Role not found'],
    );
  }

  /** Gives those of the broker's errors that were expected, and throws on any other. */
  private async control(
    request: (id: string) => ControlRequest,
    expected: string[],
  ): Promise<string[]> {
    const client = this.connected();
    const requestId = randomUUID();
    const signal = AbortSignal.timeout(CONTROL_TIMEOUT_MS);
    const answer = once(this.controlResponses, requestId, { signal }) as Promise<[ControlResponse]>;
    // At most once: a copy resent after an outage would set a password that nobody was shown.
    client.publish(CONTROL_TOPIC, JSON.stringify(request(requestId)), { qos: 0 });
    const errors = (await answer)[0].responses.flatMap(({ error }) => error ?? []);
    if (errors.every((error) => expected.includes(error))) return errors;
    throw new Error(`The broker refused: ${errors.join('; ')}`);
  }

  private connected(): MqttClient {
    if (!this.client?.connected) throw new Error('The broker is out of reach');
    return this.client;
  }

  private async listen(client: MqttClient): Promise<void> {
    try {
      await this.relay?.join(client);
      await client.subscribeAsync([ALL_REPORTS, CONTROL_RESPONSE_TOPIC], { qos: 1 });
      this.listeningSinceMs = this.options.nowMs();
      this.lastError = '';
      this.options.log.info('Listening to vehicles');
      if (this.relay?.isJoined === false)
        this.options.log.warn('The broker refused the relay for boxes. See docs/teltonika.md');
    } catch (error) {
      this.options.log.error({ err: error }, 'The broker refused our subscription');
      // Hanging up makes the client try again, so a corrected role needs no restart.
      client.stream.destroy();
    }
  }

  private noteOutage(client: MqttClient): void {
    if (this.listeningSinceMs === null) return;
    this.listeningSinceMs = null;
    this.outages += 1;
    if (!client.disconnecting) this.options.log.warn('Lost the broker');
  }

  private logOnce(error: Error): void {
    if (error.message === this.lastError) return;
    this.lastError = error.message;
    this.options.log.warn({ err: error }, 'The broker connection failed');
  }

  private takeControlResponse(payload: Buffer): void {
    const response = decode(controlResponse, payload);
    const requestId = response?.responses[0]?.correlationData;
    if (response && requestId) this.controlResponses.emit(requestId, response);
  }
}
