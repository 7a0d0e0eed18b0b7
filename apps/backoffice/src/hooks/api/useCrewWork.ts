import type { CrewVehicle } from '@scooter/core/api';
import { keepPreviousData } from '@tanstack/react-query';
import type { CrewPlace } from '../../types/crew';
import type { Loadable } from '../../types/data';
import { useApiQuery } from './useApiQuery';

const LIST_POLL_MS = 10_000;
const VEHICLE_POLL_MS = 3000;

/** To about 100 m, so that walking does not ask for the list at every step. */
const coarse = (degrees: number): number => Math.round(degrees * 1000) / 1000;

export function useCrewWork({ city, phone }: CrewPlace, search: string): Loadable<CrewVehicle[]> {
  const { lat, lng } = phone ?? city.centre;
  const work = useApiQuery(
    'GET /ops/crew/vehicles',
    { query: { cityId: city.id, lat: coarse(lat), lng: coarse(lng), search: search || undefined } },
    { refetchInterval: LIST_POLL_MS, placeholderData: keepPreviousData },
  );
  return { ...work, data: work.data?.items };
}

export function useCrewVehicle(id: string): Loadable<CrewVehicle> {
  return useApiQuery(
    'GET /ops/crew/vehicles/:id',
    { params: { id } },
    { refetchInterval: VEHICLE_POLL_MS },
  );
}
