import type { Zones } from '@scooter/core/api';
import type { Loadable } from '../../types/data';
import type { MapVehicle } from '../../types/fleet';
import { useApiQuery } from './useApiQuery';

const FLEET_POLL_MS = 3000;
/** A fleet of 50,000 is several megabytes, so it is asked for less often. */
const EXTRA_POLL_MS_PER_VEHICLE = 0.2;
const ZONES_FRESH_MS = 60_000;

export function useFleet(cityId: string): Loadable<MapVehicle[]> {
  const fleet = useApiQuery(
    'GET /ops/cities/:id/fleet',
    { params: { id: cityId } },
    {
      // The map finds what changed by itself. Comparing here too would walk the fleet twice.
      structuralSharing: false,
      refetchInterval: ({ state }) =>
        FLEET_POLL_MS + (state.data?.items.length ?? 0) * EXTRA_POLL_MS_PER_VEHICLE,
    },
  );
  return { ...fleet, data: fleet.data?.items };
}

export function useZones(cityId: string): Loadable<Zones> {
  return useApiQuery(
    'GET /cities/:id/zones',
    { params: { id: cityId } },
    { staleTime: ZONES_FRESH_MS, refetchOnWindowFocus: false },
  );
}
