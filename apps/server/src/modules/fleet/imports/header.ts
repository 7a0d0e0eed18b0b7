import Papa from 'papaparse';
import { FileProblem } from '../../../platform/files';

export type Column = 'plate' | 'type' | 'lat' | 'lng';

export interface Header {
  delimiter: string;
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  width: number;
  positions: Record<Column, number>;
}

const NAMES: Record<Column, string[]> = {
  plate: ['plate', 'numberplate', 'licenceplate', 'licenseplate'],
  type: ['type', 'vehicletype'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
};
export const COLUMNS: Column[] = ['plate', 'type', 'lat', 'lng'];
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 50;
const MAX_CHARACTERS_TO_HEADER = 100_000;

/** The header also settles the delimiter, which decimal commas and title rows make hard to guess. */
export function findHeader(text: string): Header {
  const top = text.slice(0, MAX_CHARACTERS_TO_HEADER);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(top, { delimiter, preview: MAX_ROWS_ABOVE_HEADER + 1 }).data.map(
      (cells, index) => {
        const names = cells.map((cell) => cell.toLowerCase().replace(/[^\p{L}\d]/gu, ''));
        const missing = COLUMNS.filter((column) => positionsOf(column, names).length === 0);
        return { delimiter, rowNumber: index + 1, names, missing };
      },
    ),
  );
  const { delimiter, rowNumber, names, missing } = candidates.reduce((best, candidate) =>
    candidate.missing.length < best.missing.length ? candidate : best,
  );
  if (missing.length > 0) {
    throw new FileProblem(
      'missing_columns',
      `The file needs a header row with the columns plate, type, lat and lng. Missing: ${missing.join(', ')}.`,
    );
  }
  const positions = {
    plate: onlyPositionOf('plate', names),
    type: onlyPositionOf('type', names),
    lat: onlyPositionOf('lat', names),
    lng: onlyPositionOf('lng', names),
  };
  return { delimiter, rowNumber, width: names.length, positions };
}

function positionsOf(column: Column, names: string[]): number[] {
  return names.flatMap((name, position) => (NAMES[column].includes(name) ? [position] : []));
}

function onlyPositionOf(column: Column, names: string[]): number {
  const [position, another] = positionsOf(column, names);
  if (position !== undefined && another === undefined) return position;
  throw new FileProblem('repeated_column', `The header has more than one ${column} column.`);
}
