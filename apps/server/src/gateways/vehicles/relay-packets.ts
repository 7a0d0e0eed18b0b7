import { z } from 'zod';
import {
  answerMessage,
  commandMessage,
  decode,
  SIGNALS,
  type ReportMessage,
  type Signals,
} from './protocol';

// A packet is a run of entries: a format, a two-byte length and that many bytes. Reports are packed,
// since writing their numbers as JSON would cost more than decoding the records that they came from.

/** With its topic, under the broker's `max_packet_size`. */
const PACKET_BYTES = 4000;
const HEADER_BYTES = 3;
const AS_JSON = 1;
const AS_REPORT = 2;
const ID_BYTES = 36;
const NUMBER_BYTES = 8;
const NUMBER_COUNT = 9;
/** After the id, the numbers: then the lock, and a byte for each signal. */
const REPORT_BYTES = ID_BYTES + NUMBER_COUNT * NUMBER_BYTES + 1 + SIGNALS.length;
const UNSAID = 2;

const vehicleId = z.string();
const notice = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('command'), vehicleId, command: commandMessage }),
  z.object({ kind: z.literal('answer'), vehicleId, answer: answerMessage }),
  z.object({ kind: z.literal('connected'), vehicleId }),
  // A process asks who runs a gateway, and those that do say so, until they stop.
  z.object({ kind: z.enum(['roll_call', 'pulse', 'stopped']) }),
]);

export type Notice = z.infer<typeof notice>;
export type Relayed = Notice | { kind: 'report'; vehicleId: string; report: ReportMessage };

export class PacketWriter {
  private readonly full: Buffer[] = [];
  private readonly packet = Buffer.alloc(PACKET_BYTES);
  private readonly view = new DataView(this.packet.buffer);
  private length = 0;

  addNotice(message: Notice): void {
    const json = JSON.stringify(message);
    this.packet.write(json, this.reserve(AS_JSON, Buffer.byteLength(json)));
  }

  addReport(id: string, report: ReportMessage): void {
    const { packet } = this;
    let at = this.reserve(AS_REPORT, REPORT_BYTES);
    at += packet.write(id, at, ID_BYTES, 'latin1');
    const { sentAt, boot, seq, batteryPct, speedKmh, lat, lng, accuracyM, odometerM } = report;
    for (const value of [sentAt, boot, seq, batteryPct, speedKmh, lat, lng, accuracyM, odometerM]) {
      this.view.setFloat64(at, value ?? NaN, true);
      at += NUMBER_BYTES;
    }
    packet[at++] = Number(report.locked);
    for (const name of SIGNALS) packet[at++] = Number(report.signals?.[name] ?? UNSAID);
  }

  /** All that was added since the last call. */
  takePackets(): Buffer[] {
    if (this.length > 0) this.closePacket();
    return this.full.splice(0);
  }

  /** Gives where the entry's bytes go. */
  private reserve(format: number, bytes: number): number {
    if (this.length + HEADER_BYTES + bytes > PACKET_BYTES) this.closePacket();
    this.packet[this.length] = format;
    const at = this.packet.writeUInt16LE(bytes, this.length + 1);
    this.length = at + bytes;
    return at;
  }

  private closePacket(): void {
    this.full.push(Buffer.from(this.packet.subarray(0, this.length)));
    this.length = 0;
  }
}

/** Skips what only a later release knows, as during an upgrade. */
export function* readPacket(packet: Buffer): Iterable<Relayed> {
  for (let at = 0; at + HEADER_BYTES <= packet.length;) {
    const format = packet[at];
    const start = at + HEADER_BYTES;
    at = start + packet.readUInt16LE(at + 1);
    const entry = packet.subarray(start, at);
    if (format === AS_REPORT && entry.length >= REPORT_BYTES) yield readReport(entry);
    const message = format === AS_JSON && decode(notice, entry);
    if (message) yield message;
  }
}

function readReport(entry: Buffer): Relayed {
  let at = ID_BYTES - NUMBER_BYTES;
  const number = (): number => entry.readDoubleLE((at += NUMBER_BYTES));
  const optional = (): number | undefined => {
    const value = number();
    return Number.isNaN(value) ? undefined : value;
  };
  const signals: Signals = {};
  const report: ReportMessage = {
    sentAt: number(),
    boot: number(),
    seq: number(),
    batteryPct: number(),
    speedKmh: number(),
    lat: optional(),
    lng: optional(),
    accuracyM: optional(),
    odometerM: optional(),
    locked: entry[(at += NUMBER_BYTES)] === 1,
    signals,
  };
  for (const name of SIGNALS) signals[name] = entry[++at] === UNSAID ? undefined : entry[at] === 1;
  return { kind: 'report', vehicleId: entry.toString('latin1', 0, ID_BYTES), report };
}
