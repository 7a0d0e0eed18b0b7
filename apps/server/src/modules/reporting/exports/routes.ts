import type { Platform } from '../../../platform';
import type { Cities } from '../../cities';
import { dailyFigures } from './figures';
import { periodOf } from './period';
import { exportTransactions } from './transactions-export';
import { exportTrips } from './trips-export';

export function addReportRoutes(platform: Platform, cities: Cities): void {
  const { http, db } = platform;

  http.route('GET /ops/cities/:id/figures', ({ params, query }) =>
    dailyFigures(platform, cities.require(params.id), query.days),
  );
  http.route('GET /ops/exports/trips', ({ query, reply }) => {
    const period = periodOf(query);
    void reply.headers(saveAs('trips', query));
    return exportTrips(db, period);
  });
  http.route('GET /ops/exports/transactions', ({ query, reply }) => {
    const period = periodOf(query);
    void reply.headers(saveAs('transactions', query));
    return exportTransactions(db, period);
  });
}

function saveAs(name: string, { from, to }: { from: string; to: string }): Record<string, string> {
  return { 'content-disposition': `attachment; filename="${name}-${from}-${to}.csv"` };
}
