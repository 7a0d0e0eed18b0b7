import { EventEmitter, once } from 'node:events';
import { found } from '@scooter/server';
import {
  ALL_COMMANDS,
  commandMessage,
  type CommandMessage,
  connectToBroker,
  decode,
  type ReportMessage,
  reportTopic,
  roundTrip,
  vehicleIdOf,
} from '@scooter/server/vehicles';
import type { MqttClient } from 'mqtt';
import { type Adjustment, type Condition, NEW_CONDITION, obeysAtOnce } from './condition';
import { LateCommands } from './late-commands';
import { Box } from './teltonika/box';
import { makeOf } from './teltonika/imei';
import type { Gateway } from './teltonika/modem';
import { SimulatedVehicle } from './vehicle';

const TICK_MS = 1_000;
const HEARTBEAT_MS = { locked: 45_000, unlocked: 5_000 };
/** A fleet that all reported at once drifts apart, as only this share may report in a tick. */
const HEARTBEAT_SHARE_PER_TICK = 1 / 30;
const BURST_SIZE = 500;
const MIN_HEARTBEATS_PER_TICK = 50;

export interface SimulatorOptions {
  /** With an account that may use every vehicle's topics. */
  brokerUrl: string;
  nowMs: () => number;
  /** How long a `late` vehicle takes to obey. */
  lateMs: number;
}

export type VehicleSeed = Pick<Condition, 'lat' | 'lng' | 'batteryPct'> &
  Partial<Condition> & { id: string; fullRangeKm: number; imei?: string | null };

interface Events {
  /** A report was made. Without a connection it is lost, unless a box keeps it. */
  reported: [vehicleId: string, report: ReportMessage];
  /** The gateway has acknowledged all that this vehicle's box sent, or has turned it away. */
  boxRested: [vehicleId: string];
  answered: [];
  changed: [vehicle: SimulatedVehicle];
  subscribed: [];
}

/**
 * Any number of vehicles: behind one MQTT connection, or each with a Teltonika box that has a
 * connection of its own. It works against any broker and server.
 */
export class Simulator extends EventEmitter<Events> {
  /** Where boxes connect. */
  readonly gateways: Gateway[] = [];
  private readonly vehicles = new Map<string, SimulatedVehicle>();
  private readonly boxes = new Map<string, Box>();
  private readonly lateCommands: LateCommands;
  private readonly client: MqttClient;
  private readonly ticker = setInterval(() => this.sendHeartbeats(), TICK_MS).unref();

  static async start(options: SimulatorOptions): Promise<Simulator> {
    const simulator = new Simulator(options);
    await once(simulator, 'subscribed');
    return simulator;
  }

  private constructor(private readonly options: SimulatorOptions) {
    super();
    this.lateCommands = new LateCommands(options, (vehicle, command) =>
      this.obey(vehicle, command),
    );
    // No keepalive: sharing a process with a busy server would only get it thrown off.
    this.client = connectToBroker(options.brokerUrl, { keepalive: 0 });
    this.client.on('connect', () => {
      this.client.subscribe(ALL_COMMANDS, { qos: 1 }, (error) => error ?? this.emit('subscribed'));
    });
    this.client.on('message', (topic, payload) => {
      const vehicle = this.vehicles.get(vehicleIdOf(topic));
      const command = decode(commandMessage, payload);
      if (vehicle && command && !this.hasBox(vehicle.id)) this.receive(vehicle, command);
    });
    // The client reconnects by itself, which is all that a vehicle can do about a broker.
    this.client.on('error', () => undefined);
  }

  get isConnected(): boolean {
    return this.client.connected;
  }

  get(id: string): SimulatedVehicle | undefined {
    return this.vehicles.get(id);
  }

  hasBox(id: string): boolean {
    return this.boxes.has(id);
  }

  /** The vehicle first reports at the next heartbeat, or when told to. */
  add({ id, fullRangeKm, imei = null, ...condition }: VehicleSeed): SimulatedVehicle {
    const vehicle = new SimulatedVehicle(
      id,
      fullRangeKm,
      { ...NEW_CONDITION, ...condition },
      this.options.nowMs,
    );
    this.vehicles.set(id, vehicle);
    this.fit(vehicle, imei);
    return vehicle;
  }

  /** Gives a vehicle the simulated box with this IMEI. With null, it speaks MQTT. */
  fit(vehicle: SimulatedVehicle, imei: string | null): void {
    if (this.boxes.get(vehicle.id)?.imei === imei) return;
    this.removeBox(vehicle.id);
    if (imei === null) return;
    const box = new Box(vehicle, {
      imei,
      make: found(makeOf(imei)),
      gateways: this.gateways,
      onCommand: (command) => this.receive(vehicle, command),
      onRecordAsked: () => this.answer(vehicle),
      onRested: () => this.emit('boxRested', vehicle.id),
    });
    this.boxes.set(vehicle.id, box);
  }

  remove(id: string): void {
    this.removeBox(id);
    this.vehicles.delete(id);
  }

  /** Changes a vehicle, which reports it. One that is told to fall silent reports a last time. */
  adjust(vehicle: SimulatedVehicle, adjustment: Adjustment): void {
    const reports = vehicle.adjustAndReport(adjustment);
    if (reports.length > 0) this.send(vehicle, reports);
    else this.report(vehicle);
    this.emit('changed', vehicle);
  }

  report(vehicle: SimulatedVehicle, ack?: ReportMessage['ack']): void {
    if (vehicle.condition.fault === 'silent')
      return this.boxes.get(vehicle.id)?.store(vehicle.reportNow());
    // A command that got through shows that the network is back.
    this.send(vehicle, ack ? vehicle.reportNow({ ack }) : vehicle.heartbeat());
  }

  /** In place of reports that were lost, which may include the last one of a vehicle now silent. */
  async reportAgain(ids: string[]): Promise<void> {
    const vehicles = ids.flatMap((id) => this.vehicles.get(id) ?? []);
    await this.inBursts(vehicles, (vehicle) => this.send(vehicle, vehicle.reportNow()));
  }

  /** Catches up with a clock that has jumped: overdue commands are obeyed, and everyone reports. */
  async catchUp(): Promise<void> {
    const nowMs = this.options.nowMs();
    this.lateCommands.obeyOverdue();
    const due = [...this.vehicles.values()].filter(
      (vehicle) => nowMs - vehicle.lastReportAtMs >= TICK_MS,
    );
    await this.inBursts(due, (vehicle) => this.report(vehicle));
  }

  /** For a clock that is moved in small steps: only those report whose turn it is. */
  keepUp(): void {
    this.lateCommands.obeyOverdue();
    this.sendHeartbeats();
  }

  /** For work that makes many vehicles report: it goes no faster than the broker, and lets others run. */
  async inBursts<Item>(items: readonly Item[], work: (item: Item) => void): Promise<void> {
    for (const [index, item] of items.entries()) {
      work(item);
      if ((index + 1) % BURST_SIZE === 0) await this.drain();
    }
  }

  /** A round trip to the broker, by the end of which what it had for us has arrived. */
  async drain(): Promise<void> {
    await roundTrip(this.client);
  }

  async stop(): Promise<void> {
    clearInterval(this.ticker);
    this.lateCommands.forgetAll();
    for (const box of this.boxes.values()) box.close();
    await this.client.endAsync(true);
  }

  private removeBox(id: string): void {
    this.boxes.get(id)?.close();
    if (this.boxes.delete(id)) this.emit('boxRested', id);
  }

  private receive(vehicle: SimulatedVehicle, command: CommandMessage): void {
    if (command.expiresAt < vehicle.clockMs()) return;
    const { fault } = vehicle.condition;
    if (fault === 'late') this.lateCommands.postpone(vehicle, command);
    if (!obeysAtOnce(fault)) return;
    this.lateCommands.overrule(vehicle, command);
    this.obey(vehicle, command);
    if (fault === 'twice') this.obey(vehicle, command);
  }

  private obey(vehicle: SimulatedVehicle, command: CommandMessage): void {
    const ack = vehicle.obey(command);
    if (this.boxes.get(vehicle.id)?.respond(command) ?? true) this.report(vehicle, ack);
    this.emit('answered');
    this.emit('changed', vehicle);
  }

  private answer(vehicle: SimulatedVehicle): void {
    this.send(vehicle, vehicle.reportNow());
    this.emit('answered');
  }

  private send(vehicle: SimulatedVehicle, reports: ReportMessage[]): void {
    if (reports.length === 0) return;
    const box = this.boxes.get(vehicle.id);
    if (box) box.send(reports);
    else this.publish(vehicle, reports);
    for (const report of reports) this.emit('reported', vehicle.id, report);
  }

  private publish(vehicle: SimulatedVehicle, reports: ReportMessage[]): void {
    const topic = reportTopic(vehicle.id);
    for (const report of reports) {
      const payload = JSON.stringify(report);
      this.client.publish(topic, payload);
      if (vehicle.condition.fault === 'twice') this.client.publish(topic, payload);
    }
  }

  private sendHeartbeats(): void {
    const nowMs = this.options.nowMs();
    let allowance = MIN_HEARTBEATS_PER_TICK + this.vehicles.size * HEARTBEAT_SHARE_PER_TICK;
    for (const vehicle of this.vehicles.values()) {
      const { locked, fault } = vehicle.condition;
      const intervalMs = locked ? HEARTBEAT_MS.locked : HEARTBEAT_MS.unlocked;
      const isMute = fault === 'silent' && !this.hasBox(vehicle.id);
      if (isMute || nowMs - vehicle.lastReportAtMs < intervalMs) continue;
      if (!locked || allowance-- > 0) this.report(vehicle);
    }
  }
}
