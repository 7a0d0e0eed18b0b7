import type { Action } from '../../gateways/vehicles';
import { refuse, staffRefusal, type Refusal } from '../../platform';
import type { Fleet } from './fleet';

export const vehicleMoving = (): Refusal =>
  staffRefusal(409, 'vehicle_moving', 'The vehicle is moving, so it will not lock');
export const brokerDown = (): Refusal =>
  staffRefusal(
    503,
    'broker_unavailable',
    'The MQTT broker did not do this. Check it and the server’s log, then try again',
  );

/** Waits for the vehicle, and refuses with the reason unless it confirms. */
export async function commandForStaff(
  fleet: Fleet,
  id: string,
  action: Action,
  staffId: string,
): Promise<void> {
  const outcome = await fleet.command(id, action, { by: 'staff', staffId });
  if (outcome === 'moving') throw vehicleMoving();
  if (outcome === 'broker_down') throw brokerDown();
  if (outcome === 'unsupported')
    throw staffRefusal(409, 'unsupported_command', 'This vehicle’s profile has no such command');
  if (outcome === 'no_answer') throw refuse.vehicle_no_response();
}
