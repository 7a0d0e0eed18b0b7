import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Wherever a spreadsheet might begin a cell: one that expects semicolons or tabs ignores our
 * quotes, and so splits text at those and at line breaks.
 */
const BEFORE_FORMULA = /(^|[;\t\r\n])(?=\s*[=+\-@])/g;

const defuse = (cell: CsvCell): CsvCell =>
  typeof cell === 'string' ? cell.replace(BEFORE_FORMULA, "$1'") : cell;

/** No text in them runs as a formula. */
export const csvLines = (rows: CsvCell[][]): string =>
  rows.length > 0 ? `${Papa.unparse(rows.map((cells) => cells.map(defuse)))}\r\n` : '';

/** How a file begins. */
export const csvHeading = (headings: string[]): string => BYTE_ORDER_MARK + csvLines([headings]);
