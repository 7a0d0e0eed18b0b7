import { CODEC_8, CODEC_8_EXTENDED, crc16 } from './frames';

const DEGREE = 10_000_000;
const VALUE_WIDTHS = [1, 2, 4, 8];
/** Time, priority and position, which both codecs lay out alike. */
const FIXED_BYTES = 24;

export interface BoxRecord {
  /** Tells a repeat from another record of the same millisecond. */
  checksum: number;
  atMs: number;
  lat: number;
  lng: number;
  satellites: number;
  /** By the receiver, not the wheels. */
  speedKmh: number;
  /** By id. Values of eight bytes, or of varying length, stay bytes. */
  io: Map<number, number | Buffer>;
}

/** Reads through a body, short of its last byte. Past that it gives zeros, and `isOverrun` says so. */
class Cursor {
  constructor(
    private readonly body: Buffer,
    public at: number,
  ) {}

  get isOverrun(): boolean {
    return this.at >= this.body.length;
  }

  number(width: number): number {
    this.at += width;
    return this.isOverrun ? 0 : this.body.readUIntBE(this.at - width, width);
  }

  bytes(length: number): Buffer {
    return this.body.subarray(this.at, (this.at += length));
  }
}

/** The records in a body of codec 8 or 8 Extended. Null for anything else, or if its counts do not add up. */
export function readRecords(body: Buffer): BoxRecord[] | null {
  const codec = body[0];
  const count = body[1] ?? 0;
  if ((codec !== CODEC_8 && codec !== CODEC_8_EXTENDED) || body.at(-1) !== count) return null;
  const cursor = new Cursor(body, 2);
  const records: BoxRecord[] = [];
  while (records.length < count) {
    const { at } = cursor;
    cursor.at += FIXED_BYTES;
    const io = readIo(cursor, codec === CODEC_8_EXTENDED);
    if (cursor.isOverrun) return null;
    records.push({
      checksum: crc16(body, at, cursor.at),
      atMs: body.readUInt32BE(at) * 2 ** 32 + body.readUInt32BE(at + 4),
      lng: body.readInt32BE(at + 9) / DEGREE,
      lat: body.readInt32BE(at + 13) / DEGREE,
      satellites: body.readUInt8(at + 21),
      speedKmh: body.readUInt16BE(at + 22),
      io,
    });
  }
  return cursor.at === body.length - 1 ? records : null;
}

function readIo(cursor: Cursor, isExtended: boolean): BoxRecord['io'] {
  const idWidth = isExtended ? 2 : 1;
  const io: BoxRecord['io'] = new Map();
  // Past the id that caused the record, and a total that the groups repeat.
  cursor.at += 2 * idWidth;
  for (const width of VALUE_WIDTHS) {
    for (let left = cursor.number(idWidth); left > 0 && !cursor.isOverrun; left--)
      io.set(cursor.number(idWidth), width <= 4 ? cursor.number(width) : cursor.bytes(width));
  }
  for (let left = isExtended ? cursor.number(2) : 0; left > 0 && !cursor.isOverrun; left--)
    io.set(cursor.number(2), cursor.bytes(cursor.number(2)));
  return io;
}
