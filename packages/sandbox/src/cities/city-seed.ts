import type { NewCity, Server, VehicleRow } from '@scooter/server';

/** A city for the sandbox to start with. Its source makes it the same city on every run. */
export interface CitySeed {
  city: NewCity & { source: string };
  vehicles: VehicleRow[];
}

/** Adds whatever an earlier run has not, so a run that was stopped halfway is finished. */
export async function plant({ cities, fleet }: Server, seed: CitySeed): Promise<void> {
  const city = cities.findBySource(seed.city.source) ?? (await cities.create(seed.city));
  const hasVehicles = fleet.inCity(city.id).length > 0;
  if (!hasVehicles) await fleet.importer.run(city.id, seed.vehicles);
}
