import type { VehicleType } from '@scooter/core';
import type { LatLng, Tariff } from '@scooter/core/api';
import type { Outline } from './outline';

export interface DemoCity {
  name: string;
  timeZone: string;
  centre: LatLng;
  serviceArea: Outline;
  noParkingByName: Record<string, Outline>;
  vehicleCounts: Record<VehicleType, number>;
  /** A moped's plate: 9 stands for a digit and ? for a letter. */
  platePattern: string;
}

export const DEMO_TARIFFS: Record<VehicleType, Tariff> = {
  scooter: { unlockFeeCents: 50, perMinuteCents: 33, pausedPerMinuteCents: 15 },
  bike: { unlockFeeCents: 50, perMinuteCents: 22, pausedPerMinuteCents: 10 },
};
