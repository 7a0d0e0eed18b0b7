import { z } from 'zod';
import { DAMAGE_PARTS } from '../../vocabulary';
import { id, instant, latLng, vehicleType } from './common';

/** The most pressing first. */
export const crewNeed = z.enum(['alarm', 'damage', 'outside_area', 'low_battery', 'idle']);

/** It holds nothing of riders: no trip, no words of theirs, and no position while one has it. */
export const crewVehicle = z.object({
  id,
  cityId: id,
  plate: z.string(),
  type: vehicleType,
  heldBy: z.enum(['me', 'colleague', 'rider']).nullable(),
  /** Null while a rider holds it. */
  street: latLng
    .extend({
      batteryPct: z.int(),
      locked: z.boolean().nullable(),
      reportedAt: instant.nullable(),
      isParkingAllowed: z.boolean(),
    })
    .nullable(),
  needs: z.array(crewNeed),
  damage: z.array(z.object({ id, part: z.enum(DAMAGE_PARTS) })),
  isWithdrawn: z.boolean(),
  isOnMap: z.boolean(),
  /** Mine only. */
  job: z
    .object({ lapsesAt: instant, isPickedUp: z.boolean(), relocksAt: instant.nullable() })
    .nullable(),
});

export type CrewNeed = z.input<typeof crewNeed>;
export type CrewVehicle = z.input<typeof crewVehicle>;
