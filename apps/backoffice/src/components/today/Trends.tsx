import type { ResponseOf } from '@scooter/core/api';
import { lazy, Suspense, type ReactNode } from 'react';
import type { Loadable } from '../../types/data';
import { Loaded, Loading } from '../data/Loaded';
import { formatMoney, formatNumber } from '../format/numbers';
import { Plate } from '../layout/Plate';

const DayChart = lazy(() => import('./DayChart'));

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
