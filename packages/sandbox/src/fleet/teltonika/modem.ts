import { EventEmitter } from 'node:events';
import { connect, type Socket } from 'node:net';
import type { Random } from '../../seeded-random';
import { handshake, KEEP_ALIVE, readInbound, recordFrame } from './wire';

const ACCEPTED = 1;
const ANSWER_TIMEOUT_MS = 20_000;
const RETRY_MS = { first: 50, last: 2_000 };
const SPLIT_RATE = 0.3;
const KEEP_ALIVE_RATE = 0.2;
/** Its memory then overwrites the oldest. */
export const MAX_STORED_RECORDS = 1_000;

export interface Gateway {
  host: string;
  port: number;
}

interface Events {
  command: [text: string];
  /** The gateway has acknowledged every record, or has turned the box away. */
  rested: [];
}

/** A box's connection: it sends a frame of records at a time, until the gateway counts them rightly. */
export class Modem extends EventEmitter<Events> {
  private readonly records: Buffer[] = [];
  private socket: Socket | undefined;
  private abandoned: Socket | undefined;
  private isAccepted = false;
  private unackedCount = 0;
  private received = Buffer.alloc(0);
  private unwritten = Buffer.alloc(0);
  /** For an answer that is awaited, or else for the next try. */
  private timer: NodeJS.Timeout | undefined;
  private failures = 0;

  constructor(
    private readonly imei: string,
    private readonly findGateway: () => Gateway,
    private readonly random: Random,
  ) {
    super();
  }

  send(records: Buffer[]): void {
    this.records.push(...records);
    this.records.splice(this.unackedCount, this.records.length - MAX_STORED_RECORDS);
    if (this.socket) this.sendFrame();
    else this.dial();
  }

  /** It is lost without a connection. */
  respond(frame: Buffer): void {
    if (this.isAccepted) this.write(frame);
  }

  /** As in a tunnel: the gateway is not told, and still has the connection when the next is made. */
  loseSignal(): void {
    const { socket } = this;
    this.forgetSocket();
    if (!socket) return;
    this.abandoned?.destroy();
    this.abandoned = socket;
  }

  close(): void {
    this.loseSignal();
    this.abandoned?.destroy();
  }

  private dial(): void {
    const socket = connect({ ...this.findGateway(), noDelay: true }).unref();
    this.socket = socket;
    socket.on('data', (chunk) => this.socket === socket && this.receive(chunk));
    socket.on('close', () => this.socket === socket && this.redial());
    // A close follows.
    socket.on('error', () => undefined);
    this.ask(handshake(this.imei));
  }

  private redial(): void {
    this.forgetSocket();
    this.retry(() => this.dial());
  }

  private forgetSocket(): void {
    clearTimeout(this.timer);
    this.socket = undefined;
    this.isAccepted = false;
    this.unackedCount = 0;
    this.received = this.unwritten = Buffer.alloc(0);
  }

  private receive(chunk: Buffer): void {
    this.received = Buffer.concat([this.received, chunk]);
    if (!this.isAccepted) this.takeVerdict();
    try {
      for (let next; this.isAccepted && (next = readInbound(this.received));) {
        this.received = this.received.subarray(next.length);
        if ('command' in next) this.emit('command', next.command);
        else this.takeAck(next.ackedCount);
      }
    } catch {
      this.socket?.destroy();
    }
  }

  private takeVerdict(): void {
    this.isAccepted = this.received[0] === ACCEPTED;
    this.received = this.received.subarray(1);
    this.abandoned?.destroy();
    clearTimeout(this.timer);
    if (this.isAccepted) return this.sendFrame();
    this.socket?.destroy();
    this.emit('rested');
  }

  private takeAck(count: number): void {
    const sentCount = this.unackedCount;
    if (sentCount === 0) return;
    this.unackedCount = 0;
    if (count !== sentCount) return this.retry(() => this.sendFrame());
    clearTimeout(this.timer);
    this.failures = 0;
    this.records.splice(0, count);
    if (this.records.length > 0) this.sendFrame();
    else this.emit('rested');
  }

  private sendFrame(): void {
    if (!this.isAccepted || this.unackedCount > 0 || this.records.length === 0) return;
    const { bytes, count } = recordFrame(this.records);
    this.unackedCount = count;
    if (this.random() < KEEP_ALIVE_RATE) this.write(KEEP_ALIVE);
    this.ask(bytes);
  }

  private ask(bytes: Buffer): void {
    this.write(bytes);
    this.after(ANSWER_TIMEOUT_MS, () => this.socket?.destroy());
  }

  private retry(attempt: () => void): void {
    this.after(Math.min(RETRY_MS.last, RETRY_MS.first * 2 ** this.failures++), attempt);
  }

  private after(ms: number, work: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(work, ms).unref();
  }

  /** What is written together leaves joined, and is sometimes cut at any byte. */
  private write(bytes: Buffer): void {
    if (this.unwritten.length === 0) queueMicrotask(() => this.writeSome());
    this.unwritten = Buffer.concat([this.unwritten, bytes]);
  }

  private writeSome(): void {
    const { unwritten, random } = this;
    const cut = Math.ceil(unwritten.length * (random() < SPLIT_RATE ? random() : 1));
    this.socket?.write(unwritten.subarray(0, cut));
    this.unwritten = unwritten.subarray(cut);
    if (this.unwritten.length > 0) setImmediate(() => this.writeSome());
  }
}
