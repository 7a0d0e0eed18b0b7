import type { Vehicle } from '@scooter/core/api';
import type { Server } from '@scooter/server';
import type { Simulator } from '../fleet/simulator';
import type { Client } from '../testing/client';
import { newBox, newPlate, rowAt } from '../testing/fleet';
import { box, openCity, pointAt, polygon } from '../testing/zones';
import type { ServeProcess } from './serve-process';
import { waitUntil } from './wait';

const SPACING_M = 20;
const MARGIN_M = 500;

export interface ClusterCity {
  cityId: string;
  vehicles: Vehicle[];
}

interface Parts {
  backstage: Server;
  simulator: Simulator;
  processes: ServeProcess[];
  admin: Client;
  rider: () => Promise<Client>;
}

/** A new city with a square of simulated mopeds. Resolves once every process has them on its map. */
export async function openClusterCity(
  parts: Parts,
  vehicleCount: number,
  boxCount: number,
): Promise<ClusterCity> {
  const { backstage, simulator, admin } = parts;
  const side = Math.ceil(Math.sqrt(vehicleCount));
  const farM = side * SPACING_M + MARGIN_M;
  const { id: cityId } = await openCity(admin);
  const body = JSON.stringify(polygon(box(-MARGIN_M, -MARGIN_M, farM, farM)));
  await admin.call('POST /ops/cities/:id/zones', { params: { id: cityId }, body });

  await backstage.platform.changes.catchUp();
  const rows = Array.from({ length: vehicleCount }, (_, index) => {
    const place = pointAt((index % side) * SPACING_M, Math.floor(index / side) * SPACING_M);
    return rowAt(newPlate(), place, { batteryPct: 100, ...(index < boxCount && newBox()) });
  });
  await backstage.fleet.importer.run(cityId, rows);
  for (const { id, imei, fullRangeKm, lat, lng, batteryPct } of backstage.fleet.inCity(cityId))
    simulator.add({ id, imei, fullRangeKm, lat, lng, batteryPct });
  return { cityId, vehicles: await waitForMaps(parts, cityId, vehicleCount) };
}

/** A process drops the report of a vehicle that it has not heard of yet, so they keep reporting. */
async function waitForMaps(
  { simulator, processes, rider }: Parts,
  cityId: string,
  vehicleCount: number,
): Promise<Vehicle[]> {
  const onlooker = await rider();
  let vehicles: Vehicle[] = [];
  for (const each of processes) {
    await waitUntil('the vehicles are on the map', async () => {
      await simulator.catchUp();
      ({ items: vehicles } = await each.as(onlooker).call('GET /vehicles', { query: { cityId } }));
      return vehicles.length === vehicleCount;
    });
  }
  return vehicles;
}
