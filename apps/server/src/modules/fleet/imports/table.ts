import Papa from 'papaparse';
import { decodeText, FileProblem, isWorkbook, readWorkbook } from '../../../platform/files';
import { describeBadRows } from './bad-rows';
import { findHeader, ROWS_TO_HEADER, type Header } from './header';

export const MAX_FLEET_ROWS = 50_000;
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_CHARACTERS_TO_HEADER = 100_000;

interface NumberedRow {
  number: number;
  cells: string[];
}

export interface Table {
  header: Header;
  /** Those below the header that have anything in them. */
  rows: NumberedRow[];
  /** A workbook's other sheets that have anything in them. */
  ignoredSheets: string[];
}

export async function readTable(bytes: Uint8Array): Promise<Table> {
  return isWorkbook(bytes) ? readSheet(bytes) : readCsv(decodeText(bytes));
}

export function badRows(problemsByRow: Map<number, string>): FileProblem {
  const { message, fields } = describeBadRows(problemsByRow);
  return new FileProblem('invalid_rows', message, fields);
}

async function readSheet(bytes: Uint8Array): Promise<Table> {
  const sheets = await readWorkbook(bytes, { maxRows: MAX_FLEET_ROWS + ROWS_TO_HEADER });
  const { table: sheet, header } = findHeader(sheets);
  const others = sheets.filter((other) => other !== sheet && !other.rows.every(isBlank));
  const table: Table = { header, rows: [], ignoredSheets: others.map(({ name }) => name) };
  sheet.rows.forEach((cells, index) => addRow(table, { number: index + 1, cells }));
  return table;
}

/** The header also settles the delimiter, which decimal commas and title rows make hard to guess. */
function readCsv(raw: string): Table {
  // Excel hides a first line such as `sep=;`, so it has no row number.
  const text = raw.replace(/\r\n?/g, '\n').replace(/^sep=.\n(?!$)/i, '');
  const top = text.slice(0, MAX_CHARACTERS_TO_HEADER);
  const { table: reading, header } = findHeader(
    DELIMITERS.map((delimiter) => ({
      delimiter,
      rows: Papa.parse<string[]>(top, { delimiter, preview: ROWS_TO_HEADER }).data,
    })),
  );
  const table: Table = { header, rows: [], ignoredSheets: [] };
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: reading.delimiter,
    step({ data: cells, errors }) {
      number++;
      // A stray quote swallows the rows after it, so nothing further can be trusted.
      if (errors.length > 0 && number > header.rowNumber)
        throw badRows(new Map([[number, 'a quote is not closed']]));
      addRow(table, { number, cells });
    },
  });
  return table;
}

const isBlank = (cells: string[]): boolean => cells.every((cell) => cell.trim() === '');

/** It stops the reading as soon as there are too many. */
function addRow({ header, rows }: Table, row: NumberedRow): void {
  if (row.number <= header.rowNumber || isBlank(row.cells)) return;
  if (rows.length === MAX_FLEET_ROWS) {
    const limit = MAX_FLEET_ROWS.toLocaleString('en');
    throw new FileProblem('too_large', `The file has more than ${limit} rows. Split it up.`);
  }
  rows.push(row);
}
