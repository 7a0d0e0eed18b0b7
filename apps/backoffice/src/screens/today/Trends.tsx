import type { ResponseOf } from '@scooter/core/api';
import { lazy, Suspense, type ReactNode } from 'react';
import { Loaded, Loading } from '../../components/data/Loaded';
import { formatMoney, formatNumber } from '../../components/format/numbers';
import { Plate } from '../../components/layout/Plate';
import type { Loadable } from '../../types/data';

const DayChart = lazy(() => import('../../components/today/DayChart'));

export function Trends({
  figures,
}: {
  figures: Loadable<ResponseOf<'GET /ops/cities/:id/figures'>>;
}): ReactNode {
  return (
    <Loaded query={figures}>
      {({ days, currency }) => (
        <Suspense fallback={<Loading />}>
          <Plate title="Trips by day">
            <DayChart
              name="Trips"
              color="var(--bike)"
              days={days.map(({ date, trips }) => ({ date, value: trips }))}
              format={(trips) => formatNumber(trips)}
            />
          </Plate>
          <Plate title={`Takings by day, ${currency}`}>
            <DayChart
              name="Takings"
              color="var(--brand)"
              days={days.map(({ date, takingsCents }) => ({ date, value: takingsCents / 100 }))}
              format={(amount) => formatMoney(amount * 100, currency)}
            />
          </Plate>
        </Suspense>
      )}
    </Loaded>
  );
}
