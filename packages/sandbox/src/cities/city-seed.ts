import type { LatLng } from '@scooter/core/api';
import type { NewCity, Server, VehicleRow } from '@scooter/server';
import { plateIssuer } from './plates';

export type PlacedRow = VehicleRow & LatLng;

/** A city for the sandbox to start with. Its source makes it the same city on every run. */
export interface CitySeed {
  city: NewCity & { source: string };
  vehicles: PlacedRow[];
}

/** Adds whatever an earlier run has not, so a run that was stopped halfway is finished. */
export async function plant({ cities, fleet }: Server, seed: CitySeed): Promise<void> {
  const city = cities.findBySource(seed.city.source) ?? (await cities.create(seed.city));
  const known = [...fleet.all()];
  if (known.some(({ cityId }) => cityId === city.id)) return;
  // Two operators' feeds may well use the same ids.
  const issuePlate = plateIssuer(known.map(({ plate }) => plate));
  const vehicles = seed.vehicles.map((row) => ({ ...row, plate: issuePlate(row.plate) }));
  await fleet.importer.run(city.id, vehicles);
}
