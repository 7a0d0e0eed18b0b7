import type { VehicleState } from '@scooter/core';
import type { fleetVehicle } from '@scooter/core/api';
import type { z } from 'zod';
import { describeVehicle, type Fleet, type LiveVehicle } from '../fleet';

export type StaffVehicle = z.output<typeof fleetVehicle>;

/** Vehicles as staff see them. */
export class StaffView {
  constructor(private readonly fleet: Fleet) {}

  /** Available means on the riders' map. One that is silent, flat, unlocked or unpriced is offline. */
  stateOf({ id, state }: LiveVehicle): VehicleState {
    return state === 'available' && !this.fleet.isRentable(id) ? 'offline' : state;
  }

  describe(vehicle: LiveVehicle): StaffVehicle {
    const { report } = vehicle;
    return {
      ...describeVehicle(vehicle),
      state: this.stateOf(vehicle),
      locked: report?.locked ?? null,
      reportedAt: report && new Date(report.reportedAtMs),
    };
  }
}
