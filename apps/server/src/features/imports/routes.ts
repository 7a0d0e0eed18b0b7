import { type Platform, RawJson } from '../../platform';
import type { Cities } from '../cities';
import type { Fleet, LiveVehicle } from '../fleet';
import { type FleetRow, plateKey } from '../fleet-files';
import { ImportWorker } from './import-worker';
import { uploadedFile } from './uploaded-file';

/** Importing a file twice gives the same result, and the answers are too large to keep for replays. */
const NO_REPLAY = { replay: false };

export function addImportRoutes(platform: Platform, cities: Cities, fleet: Fleet): void {
  const { http, changes } = platform;
  const worker = new ImportWorker();
  platform.onClose(() => worker.close());

  http.route(
    'POST /ops/cities/:id/zones',
    async ({ params: { id }, query: { role, dryRun }, body, request }) => {
      const bytes = await uploadedFile(request, body);
      await changes.catchUp();
      // If another import is saved meanwhile, this file is applied again on top of that one.
      for (;;) {
        const { centre, zonesVersion } = cities.require(id);
        const input = { bytes, role, centre, currentJson: cities.zonesJson(id) };
        const { zonesJson, answerJson } = await worker.run('importZones', input);
        if (dryRun || (await cities.replaceZones(id, zonesVersion, zonesJson))) {
          return new RawJson(answerJson);
        }
      }
    },
    NO_REPLAY,
  );

  http.route(
    'POST /ops/cities/:id/vehicles',
    async ({ params: { id }, query: { dryRun }, body, request }) => {
      const bytes = await uploadedFile(request, body);
      await changes.catchUp();
      const rows = await worker.run('importFleet', { bytes, centre: cities.require(id).centre });
      const vehicles = withKnownSpelling(rows, fleet.inCity(id));
      const counts = await fleet.importVehicles(id, vehicles, { dryRun });
      return new RawJson(JSON.stringify({ vehicles, ...counts }));
    },
    NO_REPLAY,
  );
}

function withKnownSpelling(rows: FleetRow[], known: readonly LiveVehicle[]): FleetRow[] {
  const spellings = new Map(known.map(({ plate }) => [plateKey(plate), plate]));
  return rows.map((row) => ({ ...row, plate: spellings.get(plateKey(row.plate)) ?? row.plate }));
}
