import { staffRefusal, type Refusal } from '../../../platform';
import type { LiveVehicle } from '../types';

export const vehicleHeld = (): Refusal =>
  staffRefusal(409, 'vehicle_held', 'A rider holds this vehicle. Wait, or end their trip first');

export const isWithRider = ({ state }: Pick<LiveVehicle, 'state'>): boolean =>
  state === 'reserved' || state === 'in_trip';

export function requireUnheld<Vehicle extends Pick<LiveVehicle, 'state'>>(
  vehicle: Vehicle,
): Vehicle {
  if (isWithRider(vehicle)) throw vehicleHeld();
  return vehicle;
}

export function requireInService<Vehicle extends Pick<LiveVehicle, 'retiredAt'>>(
  vehicle: Vehicle,
): Vehicle {
  if (vehicle.retiredAt) throw staffRefusal(409, 'vehicle_retired', 'This vehicle is retired');
  return vehicle;
}
