import type { City } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { DialogButton } from '../../components/forms/buttons';
import { AdminOnly } from '../../components/layout/AdminOnly';
import { FleetImportDialog } from '../../components/vehicles/FleetImportDialog';
import { useApiAction, useApiCall } from '../../hooks/api/useApiAction';

export function ImportVehicles({ city, primary }: { city: City; primary?: boolean }): ReactNode {
  const params = { id: city.id };
  const dryRun = useApiCall('POST /ops/cities/:id/vehicles');
  const save = useApiAction('POST /ops/cities/:id/vehicles', 'Vehicles imported');
  return (
    <AdminOnly>
      <DialogButton label="Import vehicles" primary={primary}>
        <FleetImportDialog
          cityName={city.name}
          onPreview={(body) => dryRun({ params, query: { dryRun: 'true' }, body })}
          onImport={(body) => save({ params, body })}
        />
      </DialogButton>
    </AdminOnly>
  );
}
