// The wire format: https://wiki.teltonika-gps.com/view/Codec. Everything is big-endian.

export const CODEC_8 = 0x08;
export const CODEC_8_EXTENDED = 0x8e;
export const CODEC_12 = 0x0c;

export const ACCEPT = Buffer.of(1);
export const REFUSE = Buffer.of(0);

const IMEI_LENGTH = 15;
const HANDSHAKE_BYTES = 2 + IMEI_LENGTH;
const KEEP_ALIVE = 0xff;
const HEADER_BYTES = 8;
const CRC_BYTES = 4;
/** A codec and two counts. */
const MIN_BODY_BYTES = 3;
const MAX_BODY_BYTES = 1280;
const COMMAND = 0x05;
const RESPONSE = 0x06;
/** A codec, a count, a type and a size. */
const TEXT_OFFSET = 7;
const NOTHING: Buffer = Buffer.alloc(0);

export type Fault = 'bad_handshake' | 'oversized_frame' | 'malformed_frame';

/** After a fault, nothing tells where the next frame begins. */
export type Piece =
  | { kind: 'handshake'; imei: string }
  | { kind: 'frame' | 'bad_crc'; body: Buffer }
  | { kind: 'fault'; fault: Fault };

const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
  return crc;
});

/** CRC-16/ARC. */
export function crc16(bytes: Uint8Array, from = 0, to = bytes.length): number {
  let crc = 0;
  for (let at = from; at < to; at++)
    crc = (crc >>> 8) ^ (CRC_TABLE[(crc ^ (bytes[at] ?? 0)) & 0xff] ?? 0);
  return crc;
}

/** Cuts what a box sends into its handshake and frames, however TCP has split or joined them. */
export class FrameReader {
  private unread = NOTHING;
  private isGreeted = false;

  push(chunk: Buffer): void {
    this.unread = this.unread.length === 0 ? chunk : Buffer.concat([this.unread, chunk]);
  }

  /** Null until more has come. */
  next(): Piece | null {
    return this.isGreeted ? this.nextFrame() : this.handshake();
  }

  private handshake(): Piece | null {
    const { unread } = this;
    if (unread.length >= 2 && unread.readUInt16BE(0) !== IMEI_LENGTH)
      return { kind: 'fault', fault: 'bad_handshake' };
    if (unread.length < HANDSHAKE_BYTES) return null;
    const imei = unread.toString('latin1', 2, HANDSHAKE_BYTES);
    if (!/^\d+$/.test(imei)) return { kind: 'fault', fault: 'bad_handshake' };
    this.skip(HANDSHAKE_BYTES);
    this.isGreeted = true;
    return { kind: 'handshake', imei };
  }

  private nextFrame(): Piece | null {
    let keepAlives = 0;
    while (this.unread[keepAlives] === KEEP_ALIVE) keepAlives++;
    if (keepAlives > 0) this.skip(keepAlives);
    const { unread } = this;
    if (unread.length < HEADER_BYTES) return null;
    const length = unread.readUInt32BE(4);
    if (unread.readUInt32BE(0) !== 0 || length < MIN_BODY_BYTES)
      return { kind: 'fault', fault: 'malformed_frame' };
    if (length > MAX_BODY_BYTES) return { kind: 'fault', fault: 'oversized_frame' };
    const end = HEADER_BYTES + length;
    if (unread.length < end + CRC_BYTES) return null;
    const body = unread.subarray(HEADER_BYTES, end);
    this.skip(end + CRC_BYTES);
    return { kind: unread.readUInt32BE(end) === crc16(body) ? 'frame' : 'bad_crc', body };
  }

  /** An empty view would keep its whole chunk in memory, for each of thousands of idle boxes. */
  private skip(count: number): void {
    this.unread = count === this.unread.length ? NOTHING : this.unread.subarray(count);
  }
}

const ACKNOWLEDGEMENTS = Array.from({ length: 256 }, (_, count) => uint32(count));

/** Any count but the frame's own makes the box send the frame again. */
export const acknowledgement = (count: number): Buffer => ACKNOWLEDGEMENTS[count] ?? uint32(count);

export function commandFrame(words: string): Buffer {
  const text = Buffer.from(words, 'latin1');
  const body = Buffer.concat([
    Buffer.of(CODEC_12, 1, COMMAND),
    uint32(text.length),
    text,
    Buffer.of(1),
  ]);
  return Buffer.concat([uint32(0), uint32(body.length), body, uint32(crc16(body))]);
}

/** The words of a codec 12 body, as printable ASCII. Null unless it is a response. */
export function readResponse(body: Buffer): string | null {
  if (body.length <= TEXT_OFFSET || body[2] !== RESPONSE) return null;
  if (body.readUInt32BE(3) !== body.length - TEXT_OFFSET - 1) return null;
  return body
    .toString('latin1', TEXT_OFFSET, body.length - 1)
    .replace(/[^ -~]+/g, ' ')
    .trim();
}

function uint32(value: number): Buffer {
  const bytes = Buffer.allocUnsafe(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
