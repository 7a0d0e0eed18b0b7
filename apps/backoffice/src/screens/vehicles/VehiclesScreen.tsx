import type { City, FleetVehicle } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { BatteryGauge } from '../../components/data/BatteryGauge';
import { DataTable, type Column } from '../../components/data/DataTable';
import { StatusTag } from '../../components/data/StatusTag';
import { formatInstant } from '../../components/format/dates';
import {
  VEHICLE_STATUSES,
  VEHICLE_TYPE_LABELS,
  vehicleStatus,
} from '../../components/format/labels';
import { formatNumber } from '../../components/format/numbers';
import { CitySelect, FilterSelect } from '../../components/forms/filters';
import { SearchInput } from '../../components/forms/SearchInput';
import { ListPage } from '../../components/layout/ListPage';
import { RowLink } from '../../components/navigation/links';
import { paths } from '../../components/navigation/paths';
import { ImportVehicles } from '../../components/vehicles/ImportVehicles';
import { useApiList } from '../../hooks/api/useApiList';
import { useWorkspace } from '../../hooks/useContexts';
import { useChoiceFilter, useFilter } from '../../hooks/useFilter';
import { NoCityScreen } from '../problems/NoCityScreen';

const columns: Column<FleetVehicle>[] = [
  { header: 'Plate', cell: ({ id, plate }) => <RowLink to={paths.vehicle(id)}>{plate}</RowLink> },
  { header: 'Type', cell: ({ type }) => VEHICLE_TYPE_LABELS[type] },
  { header: 'State', cell: (vehicle) => <StatusTag {...vehicleStatus(vehicle)} /> },
  {
    header: 'Last report',
    cell: ({ reportedAt }) => (reportedAt ? formatInstant(reportedAt) : 'Never'),
  },
  { header: 'Battery', cell: ({ batteryPct }) => <BatteryGauge pct={batteryPct} /> },
  { header: 'Range', kind: 'figure', cell: ({ rangeKm }) => `${formatNumber(rangeKm)} km` },
];

const NO_MATCH = {
  title: 'No vehicle matches',
  hint: 'Try part of the plate, another state or another city.',
};
const NO_FLEET = {
  title: 'This city has no vehicles yet',
  hint: 'An administrator imports them from a CSV file.',
};

function CityVehicles({ city }: { city: City }): ReactNode {
  const [search, setSearch] = useFilter('search');
  const [state, setState] = useChoiceFilter('state', VEHICLE_STATUSES);
  const vehicles = useApiList('GET /ops/vehicles', {
    query: { cityId: city.id, state, search: search || undefined },
  });
  const filters = (
    <>
      <SearchInput
        label="Search by plate"
        maxLength={40}
        defaultValue={search}
        onSearch={setSearch}
      />
      <CitySelect />
      <FilterSelect
        label="State"
        all="Every state"
        choices={VEHICLE_STATUSES}
        value={state}
        onChange={setState}
      />
    </>
  );
  return (
    <ListPage title="Vehicles" actions={<ImportVehicles city={city} primary />} filters={filters}>
      <DataTable
        label="Vehicles"
        list={vehicles}
        columns={columns}
        empty={search || state ? NO_MATCH : NO_FLEET}
      />
    </ListPage>
  );
}

export default function VehiclesScreen(): ReactNode {
  const { city } = useWorkspace();
  return city ? <CityVehicles city={city} /> : <NoCityScreen page="Vehicles" />;
}
