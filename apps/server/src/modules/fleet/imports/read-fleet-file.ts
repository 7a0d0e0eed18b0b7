import type { LatLng } from '@scooter/core/api';
import { FileProblem, outcomeOfReading, type ReadOutcome } from '../../../platform/files';
import { ignoredColumns } from './header';
import { Repeats } from './repeats';
import { readRow, type FleetRow } from './row';
import { badRows, readTable } from './table';

export interface FleetFile {
  vehicles: FleetRow[];
  /** Each vehicle's row, as a spreadsheet numbers it. */
  rowNumbers: number[];
  ignoredColumns: string[];
  ignoredSheets: string[];
}

/** Every vehicle of a CSV file or a workbook, or a FileProblem that names every bad row. */
export async function readFleetFile(bytes: Uint8Array, centre: LatLng): Promise<FleetFile> {
  const { header, rows, ignoredSheets } = await readTable(bytes);
  const vehicles: FleetRow[] = [];
  const problemsByRow = new Map<number, string>();
  const repeats = new Repeats();

  for (const { number, cells } of rows) {
    const vehicle = readRow(cells, header, centre);
    const problem = Array.isArray(vehicle) ? vehicle.join(', and ') : repeats.find(vehicle, number);
    if (problem) problemsByRow.set(number, problem);
    else if (!Array.isArray(vehicle)) vehicles.push(vehicle);
  }
  if (problemsByRow.size > 0) throw badRows(problemsByRow);
  if (vehicles.length === 0) {
    throw new FileProblem('no_vehicles', 'The file has a header row but no vehicles.');
  }
  return {
    vehicles,
    rowNumbers: rows.map(({ number }) => number),
    ignoredColumns: ignoredColumns(
      header,
      rows.map(({ cells }) => cells),
    ),
    ignoredSheets,
  };
}

export function importFleet({
  bytes,
  centre,
}: {
  bytes: Uint8Array;
  centre: LatLng;
}): Promise<ReadOutcome<FleetFile>> {
  return outcomeOfReading(() => readFleetFile(bytes, centre));
}
