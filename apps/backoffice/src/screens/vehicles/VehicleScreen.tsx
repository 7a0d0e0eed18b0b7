import type { FleetVehicle } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/data/Loaded';
import { DialogButton } from '../../components/forms/buttons';
import { AdminOnly } from '../../components/layout/AdminOnly';
import { Page } from '../../components/layout/Page';
import { Plate } from '../../components/layout/Plate';
import { ParentLink } from '../../components/navigation/links';
import { paths } from '../../components/navigation/paths';
import { TripTable } from '../../components/trips/TripTable';
import { CredentialsDialog } from '../../components/vehicles/CredentialsDialog';
import { VehicleActions } from '../../components/vehicles/VehicleActions';
import { VehicleOverview } from '../../components/vehicles/VehicleOverview';
import { useApiCall } from '../../hooks/api/useApiAction';
import { useVehicle } from '../../hooks/api/useVehicle';
import { useRecordId } from '../../hooks/useRecordId';

function Actions({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  const issue = useApiCall('POST /ops/vehicles/:id/credentials');
  return (
    <>
      <AdminOnly>
        <DialogButton label="Credentials">
          <CredentialsDialog
            plate={vehicle.plate}
            onIssue={() => issue({ params: { id: vehicle.id } })}
          />
        </DialogButton>
      </AdminOnly>
      <VehicleActions vehicle={vehicle} />
    </>
  );
}

export default function VehicleScreen(): ReactNode {
  const vehicle = useVehicle(useRecordId());
  return (
    <Page
      title={vehicle.data?.plate ?? 'Vehicle'}
      parent={<ParentLink to={paths.vehicles}>Vehicles</ParentLink>}
      actions={vehicle.data && <Actions vehicle={vehicle.data} />}
    >
      <Loaded query={vehicle}>
        {(loaded) => (
          <>
            <VehicleOverview vehicle={loaded} />
            <Plate title="Trips" flush>
              <TripTable
                query={{ vehicleId: loaded.id }}
                hint="This vehicle has not been ridden yet."
              />
            </Plate>
          </>
        )}
      </Loaded>
    </Page>
  );
}
