import type { ReactNode } from 'react';
import { DialogButton } from '../../components/forms/buttons';
import { FilterSelect } from '../../components/forms/filters';
import { AdminOnly } from '../../components/layout/AdminOnly';
import { ListPage } from '../../components/layout/ListPage';
import { ExportDialog } from '../../components/trips/ExportDialog';
import { TripTable } from '../../components/trips/TripTable';
import { useExport } from '../../hooks/api/useExport';
import { useSession, useCityNames } from '../../hooks/useContexts';
import { useChoiceFilter } from '../../hooks/useFilter';

const LIVE = { true: 'Under way' };

export default function TripsScreen(): ReactNode {
  const { serverNow } = useSession();
  const cities = useCityNames();
  const [cityId, setCityId] = useChoiceFilter('city', cities);
  const [live, setLive] = useChoiceFilter('live', LIVE);
  const download = useExport();

  const actions = (
    <AdminOnly>
      <DialogButton label="Export CSV">
        <ExportDialog now={serverNow()} onSubmit={download} />
      </DialogButton>
    </AdminOnly>
  );
  const filters = (
    <>
      <FilterSelect
        label="City"
        all="Every city"
        choices={cities}
        value={cityId}
        onChange={setCityId}
      />
      <FilterSelect label="State" all="Every trip" choices={LIVE} value={live} onChange={setLive} />
    </>
  );
  return (
    <ListPage title="Trips" actions={actions} filters={filters}>
      <TripTable
        query={{ cityId, live }}
        hint={live ? 'Nobody is riding here right now.' : 'They appear here as riders start them.'}
      />
    </ListPage>
  );
}
