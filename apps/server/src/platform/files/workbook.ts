import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { FileProblem } from './file-problem';

export interface Sheet {
  name: string;
  /** Each cell as text. A number has all its digits, whatever format the spreadsheet shows it in. */
  rows: string[][];
}

const ZIP = Buffer.from('PK\u0003\u0004');
/** The old .xls, and also an .xlsx that has a password. */
const COMPOUND_FILE = Buffer.from('d0cf11e0', 'hex');
const MAX_UNPACKED_MB = 64;
/** The reader fills each sheet's whole rectangle, so one cell far out costs as much as all before it. */
const MAX_CELLS = 5_000_000;
const EXCEL_ROWS = 1_048_576;
const MAX_PARTS = 1000;
/** Deflate expands at most a thousandfold, so no step can overshoot the limit by much. */
const STEP_BYTES = 4096;

const startsWith = (bytes: Uint8Array, magic: Buffer): boolean =>
  magic.equals(bytes.subarray(0, magic.length));

export const isWorkbook = (bytes: Uint8Array): boolean =>
  startsWith(bytes, ZIP) || startsWith(bytes, COMPOUND_FILE);

export async function readWorkbook(
  bytes: Uint8Array,
  { maxRows }: { maxRows: number },
): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    checkSize(Object.values(parts), maxRows);
    // Packed again, so that the reader gets only what was measured, whatever the archive claimed.
    const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells) => cells.map(toText)),
    }));
  } catch (error) {
    if (error instanceof FileProblem) throw error;
    const cause = startsWith(bytes, ZIP)
      ? 'is damaged, or is an archive other than an Excel workbook'
      : 'is an old .xls workbook, or has a password';
    throw new FileProblem(
      'unreadable_workbook',
      `The file ${cause}. Save it as a plain .xlsx or as "CSV UTF-8".`,
    );
  }
}

/** A spreadsheet keeps 15 digits, so a longer number is written as the rounded one that it is. */
function toText(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString();
  if (typeof cell === 'number') return Math.abs(cell) < 1e15 ? String(cell) : cell.toExponential();
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

const tooLarge = (what: string): FileProblem =>
  new FileProblem('too_large', `The workbook ${what}. Split it up, or save the sheet as CSV.`);

/** The XML parts, counted as they come out. */
function unpack(bytes: Uint8Array): Record<string, Buffer> {
  const parts: Record<string, Buffer> = {};
  let partCount = 0;
  let unpackedBytes = 0;
  const archive = new Unzip((part) => {
    if (++partCount > MAX_PARTS) throw tooLarge(`has more than ${MAX_PARTS} parts`);
    if (!/\.xml(\.rels)?$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      if (unpackedBytes > MAX_UNPACKED_MB * 1024 ** 2)
        throw tooLarge(`unpacks to more than ${MAX_UNPACKED_MB} MB`);
      chunks.push(chunk);
      if (isLast) parts[part.name] = Buffer.concat(chunks);
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES)
    archive.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
  return parts;
}

/** A cell with a value: its column's letters and its row's number. One that is only formatted closes itself. */
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]{0,200}?\br=["']([A-Z]+)(\d+)["'][^<>]{0,200}(?<!\/)>/g;

const ROW = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"']*)/g;

function checkSize(parts: Buffer[], maxRows: number): void {
  let cellCount = 0;
  for (const part of parts) {
    const xml = part.toString('latin1');
    for (const [, number] of xml.matchAll(ROW))
      if (Number(number) > EXCEL_ROWS) throw tooLarge('has a sheet with too many rows');
    let [width, height, filledRows] = [0, 0, 0];
    for (const [, letters = '', digits] of xml.matchAll(FILLED_CELL)) {
      const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
      if (Number(digits) > height && ++filledRows > maxRows)
        throw tooLarge('has a sheet with too many rows');
      width = Math.max(width, column);
      height = Math.max(height, Number(digits));
    }
    cellCount += width * height;
    if (cellCount > MAX_CELLS)
      throw tooLarge(`spans more than ${MAX_CELLS.toLocaleString('en')} cells`);
  }
}
