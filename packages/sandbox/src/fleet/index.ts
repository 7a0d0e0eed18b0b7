import { join } from 'node:path';
import { CONFIRMING_FIXES } from '@scooter/core';
import { lat, lng } from '@scooter/core/api';
import { found, VEHICLE_TOPIC, type LiveVehicle, type Placement } from '@scooter/server';
import { z } from 'zod';
import type { Host, StandIn, StandInOptions } from '../stand-in';
import { type Broker, startBroker } from './broker';
import { type Adjustment, FAULTS, INVERSIONS, obeysAtOnce } from './condition';
import { announceMove, playCrew } from './crew';
import { Deliveries } from './deliveries';
import { FleetMemory } from './memory';
import { Simulator } from './simulator';
import { makeOf } from './teltonika/imei';
import type { SimulatedVehicle } from './vehicle';

/** A late vehicle misses the server's first wait, and answers within the second. */
export const LATENESS = 1.25;
const MAX_CLOCK_SKEW_SECONDS = 86_400;
const LOOPBACK_FOR: Partial<Record<string, string>> = { '0.0.0.0': '127.0.0.1', '::': '::1' };

const adjustment = z
  .object({
    lat,
    lng,
    batteryPct: z.number().min(0).max(100),
    speedKmh: z.number().min(0).max(120),
    locked: z.boolean(),
    fault: z.enum(FAULTS),
    falseFix: z.object({ lat, lng }),
    clockSkewSeconds: z.number().min(-MAX_CLOCK_SKEW_SECONDS).max(MAX_CLOCK_SKEW_SECONDS),
    street: z.boolean(),
    basicReports: z.boolean(),
    inverted: z.enum(INVERSIONS),
    towed: z.boolean(),
    crashed: z.boolean(),
    unplugged: z.boolean(),
  })
  .partial();

export async function startFleet({
  dataDir,
  host,
  clock,
  vehicleTimeoutMs,
}: StandInOptions): Promise<SandboxFleet> {
  const memory = new FleetMemory(join(dataDir, 'vehicles.json'));
  const broker = await startBroker(join(dataDir, 'broker-accounts.json'));
  const simulator = await Simulator.start({
    brokerUrl: broker.operatorUrl,
    nowMs: () => clock.now().getTime(),
    lateMs: vehicleTimeoutMs * LATENESS,
  });
  return new SandboxFleet(broker, simulator, memory, host);
}

/** A broker, and a simulated twin for every vehicle that the server knows and that has no real box. */
export class SandboxFleet implements StandIn {
  readonly settings: StandIn['settings'];
  private deliveries: Deliveries | undefined;

  constructor(
    readonly broker: Broker,
    readonly simulator: Simulator,
    private readonly memory: FleetMemory,
    private readonly address: string,
  ) {
    this.settings = {
      MQTT_URL: broker.operatorUrl,
      TELTONIKA_PORT: '0',
      TELTONIKA_HOST: address,
      // Whoever can reach the sandbox may bring a box.
      TELTONIKA_NETWORKS: '0.0.0.0/0,::/0',
    };
    simulator.on('changed', (vehicle) => memory.keep(vehicle));
  }

  attach(host: Host): void {
    const { fleet, platform } = host.server;
    const deliveries = new Deliveries(this.broker, this.simulator, fleet);
    this.deliveries = deliveries;
    const port = found(fleet.channels.boxes.port);
    this.simulator.gateways.push({ host: LOOPBACK_FOR[this.address] ?? this.address, port });
    host.route('GET /sandbox/teltonika', z.object({}), () => ({ port }));

    for (const vehicle of fleet.all()) this.follow(vehicle);
    platform.changes.subscribe(VEHICLE_TOPIC, (ids) => {
      for (const vehicle of ids?.flatMap((id) => fleet.get(id) ?? []) ?? fleet.all())
        this.follow(vehicle);
    });

    fleet.importer.listeners.push(async (placements) => {
      await deliveries.connected();
      await this.simulator.inBursts(placements, (placement) => this.place(placement));
      await deliveries.settle();
    });

    const change = async (twin: SimulatedVehicle, input: Adjustment): Promise<void> => {
      await deliveries.connected();
      await announceMove(host.server, twin, input);
      this.showBerthBeforeCarrying(twin, input);
      this.simulator.adjust(twin, input);
      await deliveries.settle();
    };
    playCrew(host.server, this.simulator, change);
    host.route('POST /sandbox/vehicles/:id', adjustment, async ({ input, params }) => {
      const twin = found(this.simulator.get(params.id ?? ''));
      await change(twin, input);
      return { id: twin.id, ...twin.condition };
    });
  }

  obeysAtOnce(vehicleId: string): boolean {
    const fault = this.simulator.get(vehicleId)?.condition.fault;
    return fault !== undefined && obeysAtOnce(fault);
  }

  async settle(): Promise<void> {
    await this.deliveries?.connected();
    await this.simulator.catchUp();
    await this.deliveries?.settle();
  }

  /** Resolves once the server has heard the reports that are due, which it may still be working on. */
  async keepUp(): Promise<void> {
    this.simulator.keepUp();
    await this.deliveries?.delivered();
  }

  async close(): Promise<void> {
    await this.simulator.stop();
    this.memory.write();
    await this.broker.close();
  }

  /** Gives the vehicle a twin with the box that it has now, or none if it is retired or real. */
  private follow(vehicle: LiveVehicle): void {
    const { id, imei, fullRangeKm, lat, lng, batteryPct, report } = vehicle;
    if (vehicle.retiredAt || (imei && !makeOf(imei))) return this.simulator.remove(id);
    const seed = { id, fullRangeKm, lat, lng, batteryPct, locked: report?.locked ?? true };
    const twin =
      this.simulator.get(id) ?? this.simulator.add({ ...seed, ...this.memory.recall(id) });
    this.simulator.fit(twin, imei);
  }

  /**
   * A real vehicle has reported many times before anyone lifts it. Without that, the server would
   * take the old place for a wrong first fix.
   */
  private showBerthBeforeCarrying(twin: SimulatedVehicle, change: Adjustment): void {
    if (!twin.condition.locked || twin.distanceToM(change) === 0) return;
    for (let count = 1; count < CONFIRMING_FIXES; count++) this.simulator.report(twin);
  }

  /** Here a crew has really put each vehicle where the imported file says. */
  private place({ id, lat, lng, batteryPct }: Placement): void {
    const twin = this.simulator.get(id);
    if (twin?.lastReportAtMs === -Infinity) this.simulator.report(twin);
    else if (twin) this.simulator.adjust(twin, { lat, lng, batteryPct });
  }
}
