const LENGTH_BYTES = 2;
/** Room for an item's numbers to gain digits without its having to move. */
const SPARE_BYTES = 16;
const COMMA = ','.charCodeAt(0);

/**
 * The JSON of numbered items, made when first asked for and kept in one buffer. A list is then
 * copied together from there, where strings would each be fetched from their own corner of the heap.
 */
export class JsonShelf {
  private bytes = Buffer.alloc(0);
  private view = new DataView(this.bytes.buffer);
  private usedBytes = 0;
  /**
   * Where each item's JSON begins. Its length stands just before, or 0 once it is forgotten, so that
   * adding up a list's lengths already has the processor fetch the items, many at a time.
   */
  private readonly starts: number[] = [];
  private readonly capacities: number[] = [];

  constructor(private readonly describe: (index: number) => object) {}

  /** Call it for each new item, and whenever one changes. */
  forget(index: number): void {
    if (this.starts[index] === undefined) this.allot(index, 0);
    this.setLength(index, 0);
  }

  text(index: number): string {
    const length = this.prepare(index);
    const start = this.starts[index] as number;
    return this.bytes.toString('utf8', start, start + length);
  }

  /** The items with commas between them, after `opening` and before `closing`. */
  join(opening: string, indexes: Int32Array, closing: string): Buffer {
    let size = Buffer.byteLength(opening + closing) + Math.max(indexes.length - 1, 0);
    for (let at = 0; at < indexes.length; at += 1) size += this.prepare(indexes[at] as number);
    const list = Buffer.allocUnsafe(size);
    const { buffer } = this.bytes;
    let end = list.write(opening);
    for (let at = 0; at < indexes.length; at += 1) {
      const index = indexes[at] as number;
      const length = this.prepare(index);
      if (at > 0) list[end++] = COMMA;
      list.set(new Uint8Array(buffer, this.starts[index], length), end);
      end += length;
    }
    list.write(closing, end);
    return list;
  }

  /** Answers the length of the item's JSON, which is in place by then. */
  private prepare(index: number): number {
    return this.view.getUint16((this.starts[index] as number) - LENGTH_BYTES) || this.write(index);
  }

  private write(index: number): number {
    const json = JSON.stringify(this.describe(index));
    const length = Buffer.byteLength(json);
    if (length > (this.capacities[index] as number)) this.allot(index, length + SPARE_BYTES);
    this.bytes.write(json, this.starts[index] as number);
    this.setLength(index, length);
    return length;
  }

  private setLength(index: number, length: number): void {
    this.view.setUint16((this.starts[index] as number) - LENGTH_BYTES, length);
  }

  private allot(index: number, capacity: number): void {
    this.starts[index] = this.usedBytes + LENGTH_BYTES;
    this.capacities[index] = capacity;
    this.usedBytes += LENGTH_BYTES + capacity;
    if (this.usedBytes <= this.bytes.length) return;
    const larger = Buffer.alloc(this.usedBytes * 2);
    this.bytes.copy(larger);
    this.bytes = larger;
    this.view = new DataView(larger.buffer);
  }
}
