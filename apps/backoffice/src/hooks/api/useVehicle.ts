import type { FleetVehicle, ResponseOf } from '@scooter/core/api';
import type { Loadable } from '../../types/data';
import { useApiQuery } from './useApiQuery';

const POLL_MS = 5000;

export function useVehicle(id: string): Loadable<FleetVehicle> {
  return useApiQuery('GET /ops/vehicles/:id', { params: { id } }, { refetchInterval: POLL_MS });
}

export function useTrail(id: string): Loadable<ResponseOf<'GET /ops/vehicles/:id/trail'>> {
  return useApiQuery(
    'GET /ops/vehicles/:id/trail',
    { params: { id } },
    { refetchInterval: POLL_MS },
  );
}
