import { distanceM } from '@scooter/core';
import type { City, LatLng, Vehicle, VehicleChanges } from '@scooter/core/api';
import type { ApiError } from '@scooter/core/client';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useHasConnection } from './useHasConnection';
import { useSavedCopy } from './useSavedCopy';

/** A pin that someone reserves must leave the map within 2 s, and each poll costs a kilobyte of headers. */
const POLL_MS = 1200;
const SAVED_VEHICLES = 500;

interface Fleet {
  cursor: string;
  vehicles: Vehicle[];
}

/** The list stays the same object when nothing changed, so that nothing is drawn again. */
function applyChanges(fleet: Fleet | undefined, changes: VehicleChanges): Fleet {
  const { cursor, reset, vehicles, removedIds } = changes;
  if (reset || !fleet) return { cursor, vehicles };
  const outdated = new Set([...removedIds, ...vehicles.map(({ id }) => id)]);
  if (outdated.size === 0) return { cursor, vehicles: fleet.vehicles };
  return {
    cursor,
    vehicles: [...fleet.vehicles.filter(({ id }) => !outdated.has(id)), ...vehicles],
  };
}

export function nearestVehicles(
  vehicles: readonly Vehicle[],
  from: LatLng,
  limit: number,
): Vehicle[] {
  return vehicles
    .map((vehicle) => ({ vehicle, awayM: distanceM(from, vehicle) }))
    .sort((a, b) => a.awayM - b.awayM)
    .slice(0, limit)
    .map(({ vehicle }) => vehicle);
}

const selectVehicles = (fleet: Fleet): Vehicle[] => fleet.vehicles;

export interface Vehicles {
  data: Vehicle[] | undefined;
  error: ApiError | null;
  refetch: () => unknown;
}

/** A city's free vehicles, kept live while `isWatched`. Cut off, they are the last ones known. */
export function useVehicles(
  city: City | undefined,
  { around, isWatched }: { around: LatLng | undefined; isWatched: boolean },
): Vehicles {
  const api = useApi();
  const hasConnection = useHasConnection();
  const { data, error, refetch } = useQuery({
    queryKey: ['fleet', city?.id],
    queryFn: city
      ? async ({ client, queryKey }) => {
          const fleet = client.getQueryData<Fleet>(queryKey);
          const query = { cityId: city.id, cursor: fleet?.cursor };
          return applyChanges(fleet, await api.call('GET /vehicles/changes', { query }));
        }
      : skipToken,
    select: selectVehicles,
    structuralSharing: false,
    enabled: isWatched,
    refetchInterval: POLL_MS,
  });
  const lastKnown = useSavedCopy('lampo.vehicles', city?.id, data, (vehicles) =>
    around ? nearestVehicles(vehicles, around, SAVED_VEHICLES) : [],
  );
  return { data: hasConnection ? data : lastKnown, error, refetch };
}
