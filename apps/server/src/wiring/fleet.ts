import { Gauge } from 'prom-client';
import { addAlertRoutes, type Alerts, ConditionWatch, createAlerts } from '../features/alerts';
import type { Cities } from '../features/cities';
import { Fleet } from '../features/fleet';
import { addMapRoutes, LiveMap } from '../features/map';
import { addVehicleAdminRoutes } from '../features/vehicle-admin';
import { VehicleLink } from '../gateways/vehicles';
import type { Platform } from '../platform';

export type FleetServices = Fleet & { alerts: Alerts };

export async function wireFleet(
  platform: Platform,
  { cities }: { cities: Cities },
): Promise<FleetServices> {
  const link = createLink(platform);
  const fleet = new Fleet(platform, cities, link);
  addMapRoutes(platform, cities, new LiveMap(fleet));
  addVehicleAdminRoutes(platform, { cities, fleet, link });
  addAlertRoutes(platform);
  new ConditionWatch(platform, fleet, cities).start();
  await fleet.open();
  return Object.assign(fleet, { alerts: createAlerts(platform.clock) });
}

function createLink({ config, clock, log, readiness, metrics }: Platform): VehicleLink {
  const link = new VehicleLink({ url: config.mqttUrl, nowMs: () => clock.now().getTime(), log });
  // A later outage leaves the process ready: every process shares it, and most requests need no vehicle.
  readiness.add(() => link.listeningSinceMs !== null || link.outages > 0);
  new Gauge({
    name: 'vehicle_broker_connected',
    help: '1 while this process hears the vehicles',
    registers: [metrics],
    collect() {
      this.set(link.listeningSinceMs === null ? 0 : 1);
    },
  });
  return link;
}
