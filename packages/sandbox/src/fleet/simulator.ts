import { EventEmitter, once } from 'node:events';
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
  Partial<Condition> & { id: string; fullRangeKm: number };

interface LateCommand {
  vehicle: SimulatedVehicle;
  command: CommandMessage;
  dueAtMs: number;
  timer: NodeJS.Timeout;
}

interface Events {
  /** A report was made. Without a connection it is lost. */
  reported: [vehicleId: string, report: ReportMessage];
  changed: [vehicle: SimulatedVehicle];
  subscribed: [];
}

const movesLock = ({ action }: CommandMessage): boolean => action === 'lock' || action === 'unlock';

/** Any number of vehicles behind one MQTT connection. It works against any broker and server. */
export class Simulator extends EventEmitter<Events> {
  private readonly vehicles = new Map<string, SimulatedVehicle>();
  private readonly lateCommands = new Set<LateCommand>();
  private readonly client: MqttClient;
  private readonly ticker = setInterval(() => this.sendHeartbeats(), TICK_MS).unref();

  static async start(options: SimulatorOptions): Promise<Simulator> {
    const simulator = new Simulator(options);
    await once(simulator, 'subscribed');
    return simulator;
  }

  private constructor(private readonly options: SimulatorOptions) {
    super();
    // No keepalive: sharing a process with a busy server would only get it thrown off.
    this.client = connectToBroker(options.brokerUrl, { keepalive: 0 });
    this.client.on('connect', () => {
      this.client.subscribe(ALL_COMMANDS, { qos: 1 }, (error) => error ?? this.emit('subscribed'));
    });
    this.client.on('message', (topic, payload) => this.receive(vehicleIdOf(topic), payload));
    // The client reconnects by itself, which is all that a vehicle can do about a broker.
    this.client.on('error', () => undefined);
  }

  get isConnected(): boolean {
    return this.client.connected;
  }

  get(id: string): SimulatedVehicle | undefined {
    return this.vehicles.get(id);
  }

  /** The vehicle first reports at the next heartbeat, or when told to. */
  add({ id, fullRangeKm, ...condition }: VehicleSeed): SimulatedVehicle {
    const vehicle = new SimulatedVehicle(
      id,
      fullRangeKm,
      { ...NEW_CONDITION, ...condition },
      this.options.nowMs,
    );
    this.vehicles.set(id, vehicle);
    return vehicle;
  }

  /** Changes a vehicle, which reports it. One that is told to fall silent reports a last time. */
  adjust(vehicle: SimulatedVehicle, adjustment: Adjustment): void {
    this.send(vehicle, vehicle.adjustAndReport(adjustment));
    this.emit('changed', vehicle);
  }

  report(vehicle: SimulatedVehicle, ack?: ReportMessage['ack']): void {
    if (vehicle.condition.fault === 'silent') return;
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
    this.obeyOverdue();
    const due = [...this.vehicles.values()].filter(
      (vehicle) => nowMs - vehicle.lastReportAtMs >= TICK_MS,
    );
    await this.inBursts(due, (vehicle) => this.report(vehicle));
  }

  /** For a clock that is moved in small steps: only those report whose turn it is. */
  keepUp(): void {
    this.obeyOverdue();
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
    for (const late of this.lateCommands) this.forget(late);
    await this.client.endAsync(true);
  }

  private receive(vehicleId: string, payload: Buffer): void {
    const vehicle = this.vehicles.get(vehicleId);
    const command = decode(commandMessage, payload);
    if (!vehicle || !command || command.expiresAt < vehicle.clockMs()) return;
    const { fault } = vehicle.condition;
    if (fault === 'late') this.postpone(vehicle, command);
    if (obeysAtOnce(fault)) this.obeyNow(vehicle, command);
    if (fault === 'twice') this.obey(vehicle, command);
  }

  /** A lock or unlock overrules those that the vehicle has not got round to. */
  private obeyNow(vehicle: SimulatedVehicle, command: CommandMessage): void {
    for (const late of movesLock(command) ? this.lateCommands : []) {
      if (late.vehicle === vehicle && movesLock(late.command)) this.forget(late);
    }
    this.obey(vehicle, command);
  }

  private postpone(vehicle: SimulatedVehicle, command: CommandMessage): void {
    const { nowMs, lateMs } = this.options;
    const timer = setTimeout(() => this.obeyLate(late), lateMs).unref();
    const late: LateCommand = { vehicle, command, dueAtMs: nowMs() + lateMs, timer };
    this.lateCommands.add(late);
  }

  private obeyOverdue(): void {
    for (const late of this.lateCommands) {
      if (late.dueAtMs <= this.options.nowMs()) this.obeyLate(late);
    }
  }

  private obeyLate(late: LateCommand): void {
    this.forget(late);
    this.obey(late.vehicle, late.command);
  }

  private forget(late: LateCommand): void {
    clearTimeout(late.timer);
    this.lateCommands.delete(late);
  }

  private obey(vehicle: SimulatedVehicle, command: CommandMessage): void {
    this.report(vehicle, vehicle.obey(command));
    this.emit('changed', vehicle);
  }

  private send(vehicle: SimulatedVehicle, reports: ReportMessage[]): void {
    const topic = reportTopic(vehicle.id);
    for (const report of reports) {
      const payload = JSON.stringify(report);
      this.client.publish(topic, payload);
      if (vehicle.condition.fault === 'twice') this.client.publish(topic, payload);
      this.emit('reported', vehicle.id, report);
    }
  }

  private sendHeartbeats(): void {
    const nowMs = this.options.nowMs();
    let allowance = MIN_HEARTBEATS_PER_TICK + this.vehicles.size * HEARTBEAT_SHARE_PER_TICK;
    for (const vehicle of this.vehicles.values()) {
      const { locked, fault } = vehicle.condition;
      const intervalMs = locked ? HEARTBEAT_MS.locked : HEARTBEAT_MS.unlocked;
      if (fault === 'silent' || nowMs - vehicle.lastReportAtMs < intervalMs) continue;
      if (!locked || allowance-- > 0) this.report(vehicle);
    }
  }
}
