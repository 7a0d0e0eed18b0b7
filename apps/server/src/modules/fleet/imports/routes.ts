import { RawJson, REPEATABLE, uploadedFile } from '../../../platform';
import type { FleetNeeds } from '..';
import type { Fleet } from '../fleet';
import type { LiveVehicle } from '../types';
import type { importFleet } from './read-fleet-file';
import { plateKey, type FleetRow } from './row';

export function addImportRoute({ http, changes, files, cities }: FleetNeeds, fleet: Fleet): void {
  http.route(
    'POST /ops/cities/:id/vehicles',
    async ({ params: { id }, query: { dryRun }, body, request }) => {
      const bytes = await uploadedFile(request, body);
      await changes.catchUp();
      const rows = await files.run<typeof importFleet>('importFleet', {
        bytes,
        centre: cities.require(id).centre,
      });
      const vehicles = withKnownSpelling(rows, fleet.inCity(id));
      const counts = await fleet.importer.run(id, vehicles, { dryRun });
      return new RawJson(JSON.stringify({ vehicles, ...counts }));
    },
    REPEATABLE,
  );
}

function withKnownSpelling(rows: FleetRow[], known: readonly LiveVehicle[]): FleetRow[] {
  const spellings = new Map(known.map(({ plate }) => [plateKey(plate), plate]));
  return rows.map((row) => ({ ...row, plate: spellings.get(plateKey(row.plate)) ?? row.plate }));
}
