import { found } from '@scooter/server';
import type { CommandMessage, ReportMessage } from '@scooter/server/vehicles';
import { type Random, seededRandom } from '../../seeded-random';
import { obeysAtOnce } from '../condition';
import type { SimulatedVehicle } from '../vehicle';
import type { Make } from './imei';
import { actionOf, WIRINGS } from './makes';
import { type Gateway, MAX_STORED_RECORDS, Modem } from './modem';
import { Recorder } from './records';
import { responseFrame } from './wire';

/** Nobody has documented what a box answers, so these say nothing of what happened. */
const RESPONSES = ['OK', 'Command executed', 'CAN command sent, status:0', 'Accepted'];
const GET_RECORD = 'getrecord';
const NEWEST_FIRST_RATE = 0.5;
const REPEATED_BACKLOG_RATE = 0.3;

export interface BoxOptions {
  imei: string;
  make: Make;
  /** It dials any of them, as a load balancer would choose. */
  gateways: readonly Gateway[];
  onCommand(command: CommandMessage): void;
  onRecordAsked(): void;
  /** The gateway has acknowledged every record, or has turned the box away. */
  onRested(): void;
}

/** A Teltonika box on a simulated vehicle. */
export class Box {
  readonly imei: string;
  private readonly random: Random;
  private readonly modem: Modem;
  private readonly recorder: Recorder;
  private readonly stored: Buffer[] = [];

  constructor(
    private readonly vehicle: SimulatedVehicle,
    private readonly options: BoxOptions,
  ) {
    this.imei = options.imei;
    this.random = seededRandom(this.imei);
    this.recorder = new Recorder(WIRINGS[options.make]);
    this.modem = new Modem(this.imei, () => this.pick(options.gateways), this.random);
    this.modem.on('command', (text) => this.take(text));
    this.modem.on('rested', () => options.onRested());
  }

  /** What was stored without a signal goes with them: before them, or after them and newest first. */
  send(reports: ReportMessage[]): void {
    const fresh = reports.map((report) => this.recorder.record(report));
    if (this.vehicle.condition.fault === 'twice') fresh.push(...fresh);
    const backlog = this.stored.splice(0);
    if (this.random() < REPEATED_BACKLOG_RATE) backlog.push(...backlog);
    const isNewestFirst = this.random() < NEWEST_FIRST_RATE;
    this.modem.send(isNewestFirst ? [...fresh, ...backlog.reverse()] : [...backlog, ...fresh]);
  }

  store(reports: ReportMessage[]): void {
    this.modem.loseSignal();
    this.stored.push(...reports.map((report) => this.recorder.record(report)));
    this.stored.splice(0, this.stored.length - MAX_STORED_RECORDS);
  }

  /** Answers a command that the vehicle has dealt with, and says whether a record is due as well. */
  respond({ id: text, action }: CommandMessage): boolean {
    this.say(this.pick(RESPONSES));
    const hasTurned = this.recorder.locked !== this.vehicle.sensedLock;
    return hasTurned || action === 'open_top_case' || text.startsWith('!');
  }

  close(): void {
    this.modem.close();
  }

  /** A box's commands have no id and never expire. */
  private take(text: string): void {
    const action = actionOf(WIRINGS[this.options.make], text);
    if (action) return this.options.onCommand({ id: text, action, expiresAt: Infinity });
    if (!obeysAtOnce(this.vehicle.condition.fault)) return;
    this.say(text === GET_RECORD ? this.pick(RESPONSES) : 'Unknown command or invalid format');
    if (text === GET_RECORD) this.options.onRecordAsked();
  }

  private say(text: string): void {
    this.modem.respond(responseFrame(text));
  }

  private pick<Item>(items: readonly Item[]): Item {
    return found(items[Math.floor(this.random() * items.length)]);
  }
}
