import type { VehicleState } from '@scooter/core';
import type { City } from '@scooter/core/api';
import { lazy, Suspense, useMemo, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { Readouts } from '../../components/data/Facts';
import { Loaded, LoadFailure, Loading } from '../../components/data/Loaded';
import { formatDate } from '../../components/format/dates';
import { formatMoney, formatNumber } from '../../components/format/numbers';
import { CitySelect } from '../../components/forms/filters';
import { Page } from '../../components/layout/Page';
import { Split } from '../../components/layout/Split';
import { paths } from '../../components/navigation/paths';
import { Trends } from '../../components/today/Trends';
import { Waiting } from '../../components/today/Waiting';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useFleet, useZones } from '../../hooks/api/useCityMap';
import { useWorkspace } from '../../hooks/useContexts';
import type { MapVehicle } from '../../types/fleet';
import { NoCityScreen } from '../problems/NoCityScreen';

// The figures show first, while the map's library is still on its way.
const FleetMap = lazy(() => import('../../components/today/FleetMap'));

const FIGURES_POLL_MS = 30_000;
const UNKNOWN = '–';
const NO_VEHICLES: MapVehicle[] = [];

function countByState(vehicles: MapVehicle[]): Record<VehicleState, number> {
  const counts = { available: 0, reserved: 0, in_trip: 0, maintenance: 0, offline: 0 };
  for (const { state } of vehicles) counts[state] += 1;
  return counts;
}

function CityToday({ city }: { city: City }): ReactNode {
  const navigate = useNavigate();
  const zones = useZones(city.id);
  const fleet = useFleet(city.id);
  const figures = useApiQuery(
    'GET /ops/cities/:id/figures',
    { params: { id: city.id } },
    { refetchInterval: FIGURES_POLL_MS },
  );
  const vehicles = fleet.data ?? NO_VEHICLES;
  const counts = useMemo(() => countByState(vehicles), [vehicles]);
  const today = figures.data?.days.at(-1);

  return (
    <Page
      title="Today"
      summary={today ? `${city.name}, ${formatDate(today.date)}` : city.name}
      actions={<CitySelect />}
    >
      <Readouts
        of={{
          Takings: today ? formatMoney(today.takingsCents, city.currency) : UNKNOWN,
          Trips: today ? formatNumber(today.trips) : UNKNOWN,
          'Riding now': fleet.data ? formatNumber(counts.in_trip) : UNKNOWN,
          Available: fleet.data
            ? `${formatNumber(counts.available)} of ${formatNumber(vehicles.length)}`
            : UNKNOWN,
        }}
      />
      <Split
        aside={
          <>
            <Waiting />
            <Trends figures={figures} />
          </>
        }
      >
        <LoadFailure query={fleet} />
        <Loaded query={zones}>
          {(loaded) => (
            <Suspense fallback={<Loading />}>
              <FleetMap
                key={city.id}
                centre={city.centre}
                zones={loaded}
                vehicles={vehicles}
                counts={counts}
                onOpen={(id) => void navigate(paths.vehicle(id))}
              />
            </Suspense>
          )}
        </Loaded>
      </Split>
    </Page>
  );
}

export default function TodayScreen(): ReactNode {
  const { city } = useWorkspace();
  return city ? <CityToday city={city} /> : <NoCityScreen page="Today" />;
}
