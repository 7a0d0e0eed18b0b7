import type { LatLng } from '@scooter/core/api';
import Papa from 'papaparse';
import {
  decodeText,
  FileProblem,
  isZip,
  outcomeOfReading,
  type ReadOutcome,
} from '../../../platform/files';
import { findHeader, type Header } from './header';
import { plateKey, readRow, type FleetRow } from './row';

const MAX_FLEET_ROWS = 50_000;
/** The refusal's `fields` name every bad row. Its message stops at this many. */
const MAX_ROWS_IN_MESSAGE = 20;

interface NumberedRow {
  number: number;
  cells: string[];
}

/** Every vehicle of a CSV file, or a FileProblem that names every bad row. */
export function readFleetFile(bytes: Uint8Array, centre: LatLng): FleetRow[] {
  const text = csvTextOf(bytes);
  const header = findHeader(text);
  const vehicles: FleetRow[] = [];
  const problemsByRow = new Map<string, string>();
  const rowByPlate = new Map<string, number>();

  for (const { number, cells } of rowsBelow(header, text)) {
    const vehicle = readRow(cells, header, centre);
    if (Array.isArray(vehicle)) {
      problemsByRow.set(`row ${number}`, vehicle.join(', and '));
    } else if (rowByPlate.has(plateKey(vehicle.plate))) {
      const firstRow = rowByPlate.get(plateKey(vehicle.plate));
      problemsByRow.set(`row ${number}`, `plate ${vehicle.plate} is also in row ${firstRow}`);
    } else {
      rowByPlate.set(plateKey(vehicle.plate), number);
      vehicles.push(vehicle);
    }
  }
  if (problemsByRow.size > 0) throw badRows(problemsByRow);
  if (vehicles.length === 0) {
    throw new FileProblem('no_vehicles', 'The file has a header row but no vehicles.');
  }
  return vehicles;
}

function csvTextOf(bytes: Uint8Array): string {
  const text = decodeText(bytes);
  if (isZip(text)) {
    throw new FileProblem(
      'zipped_file',
      'The file is a workbook or another ZIP archive. Save the sheet as "CSV UTF-8".',
    );
  }
  // Excel hides a first line such as `sep=;`, so it has no row number.
  return text.replace(/\r\n?/g, '\n').replace(/^sep=.\n(?!$)/i, '');
}

/** The rows that have anything in them. It stops reading as soon as there are too many. */
function rowsBelow(header: Header, text: string): NumberedRow[] {
  const rows: NumberedRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step({ data: cells, errors }) {
      number++;
      if (number <= header.rowNumber || cells.every((cell) => cell.trim() === '')) return;
      // A stray quote swallows the rows after it, so nothing further can be trusted.
      if (errors.length > 0) throw badRows(new Map([[`row ${number}`, 'a quote is not closed']]));
      if (rows.length === MAX_FLEET_ROWS) throw tooManyRows();
      rows.push({ number, cells });
    },
  });
  return rows;
}

function tooManyRows(): FileProblem {
  const limit = MAX_FLEET_ROWS.toLocaleString('en');
  return new FileProblem('too_large', `The file has more than ${limit} rows. Split it up.`);
}

function badRows(problemsByRow: Map<string, string>): FileProblem {
  const named = [...problemsByRow].slice(0, MAX_ROWS_IN_MESSAGE);
  const unnamed = problemsByRow.size - named.length;
  const lines = [
    'Nothing was imported.',
    ...named.map(([row, problem]) => `In ${row}, ${problem}.`),
    ...(unnamed > 0 ? [`Further bad rows: ${unnamed}.`] : []),
  ];
  return new FileProblem('invalid_rows', lines.join(' '), Object.fromEntries(problemsByRow));
}

export function importFleet({
  bytes,
  centre,
}: {
  bytes: Uint8Array;
  centre: LatLng;
}): ReadOutcome<FleetRow[]> {
  return outcomeOfReading(() => readFleetFile(bytes, centre));
}
