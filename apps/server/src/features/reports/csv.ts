import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import Papa from 'papaparse';

export const PAGE_SIZE = 1000;

type Cell = string | number | Date | null | undefined;

/** Each column's heading, and how to get its cell from a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

/** Gives up to `PAGE_SIZE` rows that follow `last`, or the first rows without it. */
export type ReadPage<Row> = (last: Row | undefined) => Promise<Row[]>;

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Wherever a spreadsheet might begin a cell: one that expects semicolons or tabs ignores our
 * quotes, and so splits text at those and at line breaks.
 */
const BEFORE_FORMULA = /(^|[;\t\r\n])(?=\s*[=+\-@])/g;

/** Holds two pages in memory at a time, and reads no faster than the caller downloads. */
export function streamCsv<Row>(columns: Columns<Row>, readPage: ReadPage<Row>): Readable {
  const readers = Object.values(columns);
  const write = (rows: Row[]): string =>
    toLines(rows.map((row) => readers.map((read) => read(row))));
  async function* chunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + toLines([Object.keys(columns)]);
    for (let rows = await readPage(undefined); rows.length > 0;) {
      // The database reads the next page while this one is written.
      const [next, lines] = await Promise.all([
        readPage(rows.at(-1)),
        setImmediate(rows).then(write),
      ]);
      yield lines;
      rows = next;
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}

function toLines(rows: Cell[][]): string {
  return `${Papa.unparse(rows.map((cells) => cells.map(defuse)))}\r\n`;
}

function defuse(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replace(BEFORE_FORMULA, "$1'") : cell;
}
