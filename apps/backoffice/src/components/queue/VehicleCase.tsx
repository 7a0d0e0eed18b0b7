import type { ReactNode } from 'react';
import { useVehicle } from '../../hooks/api/useVehicle';
import { Facts } from '../data/Facts';
import { Loaded } from '../data/Loaded';
import { ActionButton } from '../forms/buttons';
import { Plate } from '../layout/Plate';
import { TextLink } from '../navigation/links';
import { paths } from '../navigation/paths';
import { VehicleActions } from '../vehicles/VehicleActions';
import { VehicleOverview } from '../vehicles/VehicleOverview';
import { Decisions } from './Queue';

interface Props {
  subject: { vehicleId: string; plate: string; tripId: string | null; userId?: string };
  closeLabel: string;
  onClose: () => Promise<unknown>;
  /** What was reported. */
  children: ReactNode;
}

/** A queue item about a vehicle: what was reported, how the vehicle is now, and what can be done. */
export function VehicleCase({ subject, closeLabel, onClose, children }: Props): ReactNode {
  const { vehicleId, plate, tripId, userId } = subject;
  const vehicle = useVehicle(vehicleId);
  return (
    <>
      {children}
      <Loaded query={vehicle}>
        {(loaded) => (
          <VehicleOverview vehicle={loaded}>
            <Plate title="Records">
              <Facts
                of={{
                  Vehicle: <TextLink to={paths.vehicle(vehicleId)}>{plate}</TextLink>,
                  Trip: tripId && <TextLink to={paths.trip(tripId)}>Open the trip</TextLink>,
                  Rider: userId && <TextLink to={paths.rider(userId)}>Open the rider</TextLink>,
                }}
              />
            </Plate>
          </VehicleOverview>
        )}
      </Loaded>
      <Decisions hint="Close it once it is dealt with.">
        {vehicle.data && <VehicleActions vehicle={vehicle.data} />}
        <ActionButton label={closeLabel} hotkey="C" primary onRun={onClose} />
      </Decisions>
    </>
  );
}
