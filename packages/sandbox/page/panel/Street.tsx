import { offsetByM } from '@scooter/core';
import { useState, type ReactNode } from 'react';
import { call, newStaffToken, sandbox } from '../api';
import { phone } from '../phone/state';
import { Action } from './controls';

/** Metres east and north of where it stood. */
const GETAWAY = [
  [0, 400],
  [-700, 900],
  [-600, 2000],
] as const;

const openCrewPage = async (): Promise<unknown> =>
  window.open(
    `/office/crew#token=${await newStaffToken('crew')}`,
    '_blank',
    'width=390,height=844',
  );

/** Gives its plate. */
async function stealVehicle(): Promise<string> {
  const query = { cityId: phone.get().cityId, state: 'available', limit: 1 } as const;
  const [vehicle] = (await call('GET /ops/vehicles', await newStaffToken(), { query })).items;
  if (!vehicle) throw new Error('No vehicle is left to steal');
  for (const [eastM, northM] of GETAWAY)
    await sandbox(`vehicles/${vehicle.id}`, { ...offsetByM(vehicle, eastM, northM), towed: true });
  return vehicle.plate;
}

export function Street(): ReactNode {
  const [stolenPlate, setStolenPlate] = useState<string>();
  return (
    <div className="actions">
      <Action run={openCrewPage}>Open the crew’s page</Action>
      <Action run={() => stealVehicle().then(setStolenPlate)}>Steal a vehicle</Action>
      {stolenPlate && <p role="status">{stolenPlate} is gone. See Alerts in the back office.</p>}
    </div>
  );
}
