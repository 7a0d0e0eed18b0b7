import type { DamagePart, VehicleType } from '@scooter/core';

/** The screen that a fault is reported from. */
export type FaultSource = 'reservation' | 'checklist' | 'trip' | 'receipt';

export interface FaultSubject {
  from: FaultSource;
  /** The reservation's, or else the trip's. */
  id: string;
  vehicleType: VehicleType;
}

export interface FaultValues {
  part: DamagePart;
  description: string;
  /** Empty without a photo. */
  photoUri: string;
}
