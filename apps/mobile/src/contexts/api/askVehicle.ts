import { MAX_VEHICLE_ATTEMPTS } from '@scooter/core';
import { ApiError } from '@scooter/core/client';

export function isVehicleSilent(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'vehicle_no_response';
}

/** Makes a call that waits for a vehicle, and once more if the vehicle does not answer. */
export async function askVehicle<Answer>(
  call: () => Promise<Answer>,
  attempt = 1,
): Promise<Answer> {
  try {
    return await call();
  } catch (error) {
    if (!isVehicleSilent(error) || attempt >= MAX_VEHICLE_ATTEMPTS) throw error;
    return askVehicle(call, attempt + 1);
  }
}
