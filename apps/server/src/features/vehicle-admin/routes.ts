import type { VehicleLink } from '../../gateways/vehicles';
import { found, type Platform } from '../../platform';
import type { Cities } from '../cities';
import { type Fleet, withJsonArray } from '../fleet';
import { StaffActions } from './actions';
import { searchVehicles } from './search';
import { StaffView } from './view';

interface Needs {
  cities: Cities;
  fleet: Fleet;
  link: VehicleLink;
}

export function addVehicleAdminRoutes(platform: Platform, { cities, fleet, link }: Needs): void {
  const { http, changes } = platform;
  const view = new StaffView(fleet);
  const actions = new StaffActions(platform, fleet, link);

  http.route('GET /ops/vehicles', async ({ query }) => {
    await changes.fresh();
    return searchVehicles(fleet, view, { ...query, cityId: cities.require(query.cityId).id });
  });

  http.route('GET /ops/vehicles/:id', async ({ params }) => {
    await changes.fresh();
    return view.describe(found(fleet.get(params.id)));
  });

  http.route('GET /ops/cities/:id/fleet', async ({ params }) => {
    await changes.fresh();
    return withJsonArray({}, 'items', fleet.inCity(cities.require(params.id).id), (vehicle) => {
      const { id, type, lat, lng } = vehicle;
      return JSON.stringify({ id, type, lat, lng, state: view.stateOf(vehicle) });
    });
  });

  http.route('POST /ops/vehicles/:id/maintenance', async ({ params, body }) => {
    const vehicle = found(fleet.get(params.id));
    await (body.on ? actions.takeOutOfService(vehicle) : actions.returnToService(vehicle));
    return view.describe(vehicle);
  });

  http.route('POST /ops/vehicles/:id/lock', async ({ params }) => {
    const vehicle = found(fleet.get(params.id));
    await actions.lock(vehicle);
    return view.describe(vehicle);
  });

  http.route('POST /ops/vehicles/:id/horn', ({ params }) =>
    actions.command(found(fleet.get(params.id)), 'horn'),
  );

  http.route(
    'POST /ops/vehicles/:id/credentials',
    ({ params }) => actions.issueCredentials(found(fleet.get(params.id))),
    { replay: false },
  );
}
