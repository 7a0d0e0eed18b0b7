import type { reservation } from '@scooter/core/api';
import type { z } from 'zod';
import { found } from '../../platform';
import { describeVehicle } from '../fleet';
import type { ReservationContext } from './context';
import { statusAt } from './holds';
import type { ReservationRow } from './tables';

export type ReservationView = z.output<typeof reservation>;

export function viewReservation(
  { clock, fleet }: ReservationContext,
  row: ReservationRow,
): ReservationView {
  const status = statusAt(row, clock.now());
  const vehicle = describeVehicle(found(fleet.get(row.vehicleId)));
  const { id, userId, vehicleId, createdAt, expiresAt } = row;
  return {
    id,
    userId,
    vehicleId,
    createdAt,
    expiresAt,
    status,
    vehicle:
      status === 'active'
        ? { ...vehicle, state: 'reserved' }
        : { ...vehicle, lat: row.lat, lng: row.lng },
  };
}
