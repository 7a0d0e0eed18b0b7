import type { FleetVehicle } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useApiAction } from '../../hooks/api/useApiAction';
import { ActionButton, DialogButton } from '../forms/buttons';
import { ConfirmDialog } from '../forms/ConfirmDialog';
import { ServiceButton } from './ServiceButton';

const KEEPS_QUEUE = { keepsQueue: true };

export function VehicleActions({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  const params = { id: vehicle.id };
  const horn = useApiAction('POST /ops/vehicles/:id/horn', 'Horn sounded', KEEPS_QUEUE);
  const lock = useApiAction('POST /ops/vehicles/:id/lock', 'Vehicle locked', KEEPS_QUEUE);
  if (vehicle.retiredAt) return null;
  return (
    <>
      <ActionButton label="Horn" hotkey="H" onRun={() => horn({ params })} />
      <DialogButton label="Lock" hotkey="L" disabled={vehicle.state === 'in_trip'}>
        <ConfirmDialog
          title={`Lock ${vehicle.plate}?`}
          effect="It locks only if it is standing still."
          submitLabel="Lock vehicle"
          onConfirm={() => lock({ params })}
        />
      </DialogButton>
      <ServiceButton vehicle={vehicle} />
    </>
  );
}
