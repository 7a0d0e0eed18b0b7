import { isDeepStrictEqual } from 'node:util';
import type { BoxProfileData } from '@scooter/core/api';
import type { BoxDirectory } from '../boxes/directory';
import type { Fleet } from '../fleet';
import type { LiveVehicle } from '../types';

type Fitted = Pick<LiveVehicle, 'imei' | 'profile'>;

/** A box, and how it is spoken to and read. */
export type Fitting = [imei: string | null, profile: BoxProfileData | null];

/** What a vehicle showed before its box was swapped, or its profile corrected, proves nothing now. */
export class Fittings {
  /** For vehicles that await a check: the fitting that their last report came through. */
  private readonly heardThrough = new Map<string, Fitting>();

  constructor(
    fleet: Fleet,
    private readonly directory: BoxDirectory,
  ) {
    fleet.onReport((vehicle, { seq }) => {
      if (vehicle.needsCheck && vehicle.report?.timing.seq === seq) this.note(vehicle);
    });
  }

  of({ imei, profile }: Fitted): Fitting {
    return [imei, profile && this.directory.profile(profile)];
  }

  isStill(vehicle: Fitted, fitting: Fitting | undefined): boolean {
    return isDeepStrictEqual(this.of(vehicle), fitting);
  }

  /** Null until the vehicle has reported through its present fitting. */
  lockOf(vehicle: LiveVehicle): boolean | null {
    if (!vehicle.needsCheck) this.note(vehicle);
    const isCurrent = this.isStill(vehicle, this.heardThrough.get(vehicle.id));
    return isCurrent ? (vehicle.report?.locked ?? null) : null;
  }

  private note(vehicle: LiveVehicle): void {
    this.heardThrough.set(vehicle.id, this.of(vehicle));
  }
}
