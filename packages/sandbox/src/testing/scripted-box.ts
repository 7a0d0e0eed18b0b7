import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import type { LatLng } from '@scooter/core/api';
import {
  encodeRecord,
  handshake,
  readInbound,
  recordFrame,
  responseFrame,
  type IoValue,
} from '../fleet/teltonika/wire';

export { handshake, responseFrame };

/** What an Askoll's box has to say at one moment. */
export interface Moment extends LatLng {
  atMs: number;
  /** Left out of the record if undefined. */
  locked?: boolean;
  speedKmh?: number;
  batteryPct?: number;
  satellites?: number;
  /** Further one-byte values, by id. */
  io?: Record<number, number>;
}

export function askollFrame(...moments: Moment[]): Buffer {
  const records = moments.map((moment) => {
    const { locked, speedKmh = 0, batteryPct = 80, satellites = 9, io } = moment;
    const lock = locked === undefined ? {} : { 846: Number(locked) };
    const values = Object.entries({ 824: batteryPct, 835: speedKmh, ...lock, ...io }).map(
      ([id, value]): IoValue => ({ id: Number(id), bytes: 1, value }),
    );
    return encodeRecord({ ...moment, satellites, speedKmh, eventId: 0, values });
  });
  return recordFrame(records).bytes;
}

/** Keeps what has arrived until someone asks for it. Null follows the last. */
class Arrivals<Item> {
  readonly unread: Item[] = [];
  private readonly readers: ((item: Item | null) => void)[] = [];
  private hasEnded = false;

  add(item: Item): void {
    const reader = this.readers.shift();
    if (reader) reader(item);
    else this.unread.push(item);
  }

  end(): void {
    this.hasEnded = true;
    for (const reader of this.readers.splice(0)) reader(null);
  }

  async next(): Promise<Item | null> {
    if (this.unread.length > 0 || this.hasEnded) return this.unread.shift() ?? null;
    return new Promise((resolve) => this.readers.push(resolve));
  }
}

/** A box that does nothing unless told, for tests of the gateway itself. */
export class ScriptedBox {
  /** The first is the answer to the handshake. */
  readonly acks = new Arrivals<number>();
  readonly commands = new Arrivals<string>();
  readonly closed: Promise<void>;
  private unread: Buffer = Buffer.alloc(0);
  private isGreeted = false;

  constructor(readonly socket: Socket) {
    socket.setNoDelay(true);
    socket.on('error', () => undefined).on('data', (chunk: Buffer) => this.take(chunk));
    this.closed = new Promise<void>((resolve) => socket.on('close', () => resolve())).then(() => {
      this.acks.end();
      this.commands.end();
    });
  }

  static async open(port: number, localAddress?: string): Promise<ScriptedBox> {
    const box = new ScriptedBox(connect({ host: '127.0.0.1', port, localAddress }));
    await once(box.socket, 'connect');
    return box;
  }

  static async connect(port: number, imei: string): Promise<ScriptedBox> {
    const box = await ScriptedBox.open(port);
    if ((await box.exchange(handshake(imei))) !== 1) throw new Error(`${imei} was refused`);
    return box;
  }

  /** Gives the answer, or null if the gateway hangs up. */
  exchange(bytes: Buffer): Promise<number | null> {
    this.socket.write(bytes);
    return this.acks.next();
  }

  send(...moments: Moment[]): Promise<number | null> {
    return this.exchange(askollFrame(...moments));
  }

  respond(words = 'OK'): void {
    this.socket.write(responseFrame(words));
  }

  private take(chunk: Buffer): void {
    this.unread = Buffer.concat([this.unread, this.isGreeted ? chunk : chunk.subarray(1)]);
    if (!this.isGreeted) this.acks.add(chunk.readUInt8());
    this.isGreeted = true;
    for (let inbound; (inbound = readInbound(this.unread));) {
      this.unread = this.unread.subarray(inbound.length);
      if ('command' in inbound) this.commands.add(inbound.command);
      else this.acks.add(inbound.ackedCount);
    }
  }
}

let imeiCount = 0;

/** One that this process has not given out before. The sandbox gives it no twin. */
export const newImei = (): string => `3563070${String(++imeiCount).padStart(8, '0')}`;
