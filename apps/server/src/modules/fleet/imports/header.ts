import { tidyText } from '@scooter/core';
import { FileProblem } from '../../../platform/files';
import { columnHeaded, type Column } from './words';

export interface Header {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  headings: string[];
  positions: Partial<Record<Column, number>>;
}

/** The top rows of a table, or of one way to read it. */
interface Top {
  rows: string[][];
}

export const ROWS_TO_HEADER = 51;
const MAX_HEADING_LENGTH = 60;

function missingFrom(columns: (Column | undefined)[]): Column[] {
  const place: Column[] = columns.includes('imei') ? [] : ['lat', 'lng'];
  return (['plate', 'type', ...place] as const).filter((column) => !columns.includes(column));
}

/** The first row that lacks the fewest columns, and the table that it is in. */
export function findHeader<Table extends Top>(tables: Table[]): { table: Table; header: Header } {
  const candidates = tables.flatMap((table) =>
    table.rows.slice(0, ROWS_TO_HEADER).map((cells, index) => {
      const columns = cells.map(columnHeaded);
      return { table, rowNumber: index + 1, cells, columns, missing: missingFrom(columns) };
    }),
  );
  const [best] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  if (!best) throw new FileProblem('empty_file', 'The file is empty.');
  const { table, rowNumber, cells, columns, missing } = best;
  if (missing.length > 0) throw missingColumns(missing, cells);

  const positions: Header['positions'] = {};
  for (const [position, column] of columns.entries()) {
    if (column === undefined) continue;
    if (column in positions)
      throw new FileProblem('repeated_column', `The header has more than one ${column} column.`);
    positions[column] = position;
  }
  return { table, header: { rowNumber, headings: cells.map(tidyText), positions } };
}

function missingColumns(missing: Column[], cells: string[]): FileProblem {
  const isGarbled = cells.some((cell) => cell.includes('\uFFFD'));
  return new FileProblem(
    'missing_columns',
    'The file needs a header row with the columns plate and type, and either lat and lng or imei. ' +
      `Missing: ${missing.join(', ')}.` +
      (isGarbled ? ' A heading has an unreadable character; save the file as "CSV UTF-8".' : ''),
  );
}

/** Every column that is not read and has a heading, or else has something in it. */
export function ignoredColumns({ headings, positions }: Header, rows: string[][]): string[] {
  const read = new Set(Object.values(positions));
  const filled = new Set<number>();
  for (const cells of rows) cells.forEach((cell, position) => cell.trim() && filled.add(position));
  return headings.flatMap((heading, position) => {
    if (read.has(position)) return [];
    if (heading !== '') return heading.slice(0, MAX_HEADING_LENGTH);
    return filled.has(position) ? `column ${position + 1}` : [];
  });
}
