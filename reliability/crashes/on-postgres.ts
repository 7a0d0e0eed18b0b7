import { startCluster } from '@scooter/sandbox/services';
import type { Target } from './target';

const VEHICLE_TIMEOUT_MS = 3000;
/** Makes the moment between a charge and its record long enough for kills to land in. */
const STRIPE_LATENCY_MS = 40;

/** Two `serve` processes, each with a gateway, on a PostgreSQL and a Mosquitto of their own. */
export async function startOnPostgres(vehicleCount: number): Promise<Target> {
  const cluster = await startCluster({
    processes: 2,
    gateways: true,
    settings: { VEHICLE_TIMEOUT_MS: String(VEHICLE_TIMEOUT_MS) },
  });
  const { stripe, admin, rider, close } = cluster;
  // Half of the webhooks would otherwise hide a job that fails to finish what a kill left.
  Object.assign(stripe.faults, { latencyMs: STRIPE_LATENCY_MS, webhookDropRate: 0.5 });
  return {
    servers: cluster.processes.map((daemon) => ({ url: daemon.url, daemon })),
    services: { PostgreSQL: cluster.postgres.daemon, Mosquitto: cluster.mosquitto.daemon },
    admin,
    vehicles: (await cluster.openCity(vehicleCount, vehicleCount / 2)).vehicles,
    rider,
    hurryHeartbeats: () => cluster.simulator.catchUp(),
    openBooks: async () => ({ db: cluster.backstage.platform.db, stripe }),
    close,
  };
}
