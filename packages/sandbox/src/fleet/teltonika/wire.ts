// The box's side of Teltonika's protocol. It shares no code with the gateway, and so checks it.

const CODEC_8_EXTENDED = 0x8e;
const CODEC_12 = 0x0c;
const RESPONSE = 0x06;
const MAX_FRAME_BYTES = 1280;
const HEADER_BYTES = 8;
const CRC_BYTES = 4;
const ACK_BYTES = 4;
/** The codec, a count, the type and the text's size. */
const COMMAND_PREFIX_BYTES = 7;
const VALUE_WIDTHS = [1, 2, 4, 8] as const;

export const KEEP_ALIVE = Buffer.of(0xff);

export interface IoValue {
  id: number;
  bytes: (typeof VALUE_WIDTHS)[number];
  value: number;
}

export interface BoxRecord {
  atMs: number;
  lat: number;
  lng: number;
  satellites: number;
  speedKmh: number;
  /** The id whose change caused the record, or 0. */
  eventId: number;
  values: IoValue[];
}

/** What the server says after the handshake, and how many bytes that took. */
export type Inbound = { length: number } & ({ ackedCount: number } | { command: string });

function integer(bytes: number, value: number): Buffer {
  const wide = Buffer.alloc(8);
  wide.writeBigInt64BE(BigInt(Math.round(value)));
  return wide.subarray(-bytes);
}

function crc16(data: Buffer): number {
  let crc = 0;
  for (const byte of data) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
  }
  return crc;
}

function frame(codec: number, items: Buffer[]): Buffer {
  const data = Buffer.concat([Buffer.of(codec, items.length), ...items, Buffer.of(items.length)]);
  return Buffer.concat([integer(HEADER_BYTES, data.length), data, integer(CRC_BYTES, crc16(data))]);
}

export const handshake = (imei: string): Buffer =>
  Buffer.concat([integer(2, imei.length), Buffer.from(imei)]);

export const responseFrame = (text: string): Buffer =>
  frame(CODEC_12, [
    Buffer.concat([Buffer.of(RESPONSE), integer(4, text.length), Buffer.from(text)]),
  ]);

export function encodeRecord(record: BoxRecord): Buffer {
  const groups = VALUE_WIDTHS.flatMap((width) => {
    const values = record.values.filter(({ bytes }) => bytes === width);
    const pairs = values.flatMap(({ id, value }) => [integer(2, id), integer(width, value)]);
    return [integer(2, values.length), ...pairs];
  });
  const [priority, altitudeAndHeading, noLongValues] = [
    integer(1, 0),
    integer(4, 0),
    integer(2, 0),
  ];
  return Buffer.concat([
    integer(8, record.atMs),
    priority,
    integer(4, record.lng * 1e7),
    integer(4, record.lat * 1e7),
    altitudeAndHeading,
    integer(1, record.satellites),
    integer(2, record.speedKmh),
    integer(2, record.eventId),
    integer(2, record.values.length),
    ...groups,
    noLongValues,
  ]);
}

/** A frame of as many of the first records as fit. */
export function recordFrame(records: readonly Buffer[]): { bytes: Buffer; count: number } {
  let room = MAX_FRAME_BYTES - frame(CODEC_8_EXTENDED, []).length;
  const overflowing = records.findIndex(({ length }) => (room -= length) < 0);
  const fitting = overflowing < 0 ? [...records] : records.slice(0, overflowing);
  return { bytes: frame(CODEC_8_EXTENDED, fitting), count: fitting.length };
}

/** Null until a whole message is there. It throws on a command that is damaged. */
export function readInbound(bytes: Buffer): Inbound | null {
  if (bytes.length < ACK_BYTES) return null;
  const ackedCount = bytes.readUInt32BE();
  // A command begins as an acknowledgement of nothing does, so only what follows tells them apart.
  const isCommand =
    ackedCount === 0 && bytes.length > ACK_BYTES && (bytes[HEADER_BYTES] ?? CODEC_12) === CODEC_12;
  if (!isCommand) return { length: ACK_BYTES, ackedCount };
  if (bytes.length < HEADER_BYTES) return null;
  const dataEnd = HEADER_BYTES + bytes.readUInt32BE(ACK_BYTES);
  if (bytes.length < dataEnd + CRC_BYTES) return null;
  const data = bytes.subarray(HEADER_BYTES, dataEnd);
  if (bytes.readUInt32BE(dataEnd) !== crc16(data)) throw new Error('The command has a bad CRC');
  const command = data.subarray(COMMAND_PREFIX_BYTES, -1).toString();
  return { length: dataEnd + CRC_BYTES, command };
}
