import type { FleetVehicle } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useApiAction, useApiCall } from '../../hooks/api/useApiAction';
import { DialogButton } from '../forms/buttons';
import { ConfirmDialog } from '../forms/ConfirmDialog';
import { AdminOnly } from '../layout/AdminOnly';
import { CredentialsDialog } from './CredentialsDialog';
import { EditVehicleDialog } from './EditVehicleDialog';

export function VehicleAdmin({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  const { id, plate, imei } = vehicle;
  const params = { id };
  const edit = useApiAction('PATCH /ops/vehicles/:id', 'Vehicle saved');
  const retire = useApiAction('POST /ops/vehicles/:id/retire', 'Vehicle retired');
  const issue = useApiCall('POST /ops/vehicles/:id/credentials');
  return (
    <AdminOnly>
      <DialogButton label="Edit" compact>
        <EditVehicleDialog vehicle={vehicle} onSubmit={(body) => edit({ params, body })} />
      </DialogButton>
      {!imei && (
        <DialogButton label="Credentials" compact>
          <CredentialsDialog plate={plate} onIssue={() => issue({ params })} />
        </DialogButton>
      )}
      <DialogButton label="Retire" compact>
        <ConfirmDialog
          title={`Retire ${plate} for good?`}
          effect="It leaves the fleet, and can no longer be tracked or unlocked. Its plate and its box are free for another vehicle. Its trips and history are kept. This cannot be undone."
          submitLabel="Retire vehicle"
          destructive
          onConfirm={() => retire({ params })}
        />
      </DialogButton>
    </AdminOnly>
  );
}
