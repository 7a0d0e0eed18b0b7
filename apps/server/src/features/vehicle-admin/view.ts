import type { VehicleState } from '@scooter/core';
import type { fleetVehicle } from '@scooter/core/api';
import type { z } from 'zod';
import type { Clock } from '../../platform';
import type { Cities } from '../cities';
import { describeVehicle, isSilent, type LiveVehicle } from '../fleet';

export type StaffVehicle = z.output<typeof fleetVehicle>;

/** Vehicles as staff see them. */
export class StaffView {
  constructor(
    private readonly cities: Cities,
    private readonly clock: Clock,
  ) {}

  /** A vehicle that would be available if only it spoke shows as offline. */
  stateOf(vehicle: LiveVehicle): VehicleState {
    if (vehicle.state !== 'available') return vehicle.state;
    const city = this.cities.require(vehicle.cityId);
    return isSilent(vehicle, city, this.clock.now().getTime()) ? 'offline' : 'available';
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
