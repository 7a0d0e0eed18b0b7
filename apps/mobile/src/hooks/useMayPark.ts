import { createParkingIndex, mayPark } from '@scooter/core';
import type { LatLng, Zones } from '@scooter/core/api';
import { useMemo } from 'react';
import { useHasConnection } from './useHasConnection';

/** The server's parking rule, run ahead of the slide. Undefined while there is too little to go on. */
export function useMayPark(
  zones: Zones | undefined,
  at: { vehicle: LatLng | null; phone: LatLng | null },
): boolean | undefined {
  const index = useMemo(() => zones && createParkingIndex(zones), [zones]);
  // With no connection, the vehicle's last known position is no longer where it is.
  const vehicle = useHasConnection() ? at.vehicle : null;
  if (!index || (!vehicle && !at.phone)) return undefined;
  return mayPark(index, { vehicle, phone: at.phone });
}
