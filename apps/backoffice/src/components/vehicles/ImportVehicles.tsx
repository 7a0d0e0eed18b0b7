import type { City } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useApiAction, useApiCall } from '../../hooks/api/useApiAction';
import { DialogButton } from '../forms/buttons';
import { AdminOnly } from '../layout/AdminOnly';
import { FleetImportDialog } from './FleetImportDialog';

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
