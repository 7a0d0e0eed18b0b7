import { createParkingIndex, judgeParking, type ParkingIndex } from '@scooter/core';
import type { LatLng, Trip, Zones } from '@scooter/core/api';
import { useMemo } from 'react';
import { useHasConnection } from './useHasConnection';
import { useNow } from './useNow';

/** Beyond drift, so that riding along the border raises no warning. */
const LEFT_AREA_M = 100;

export interface ParkingQuestion {
  index: ParkingIndex | undefined;
  trip: Trip;
  phone: LatLng | null;
}

interface Verdict {
  mayPark: boolean;
  hasLeftArea: boolean;
  /** Where the vehicle is taken to be. */
  spot?: LatLng;
}

export function useParkingIndex(zones: Zones | undefined): ParkingIndex | undefined {
  return useMemo(() => zones && createParkingIndex(zones), [zones]);
}

/**
 * The server's parking rule, run ahead of the slide. Undefined while there is too little to go on.
 * A vehicle's position grows old by the second, so keep the caller small.
 */
export function useParkingVerdict({
  index,
  trip: { vehicle, locatedAt, waiver },
  phone,
}: ParkingQuestion): Verdict | undefined {
  const now = useNow();
  const hasConnection = useHasConnection();
  if (waiver === 'fault') return { mayPark: true, hasLeftArea: false };
  if (!index || !vehicle || (!hasConnection && !phone)) return undefined;
  const { spot, isLegal } = judgeParking(index, {
    vehicle,
    // With no connection, the vehicle's last known position is no longer where it is.
    locatedAt: hasConnection && locatedAt ? Date.parse(locatedAt) : null,
    phone,
    now,
  });
  return {
    spot,
    mayPark: isLegal,
    hasLeftArea: !isLegal && !index.isNearService(spot, LEFT_AREA_M),
  };
}
