import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { VehicleLink } from '../../../gateways/vehicles';
import { MINUTE_MS, SECOND_MS } from '../../../platform';
import type { FleetNeeds } from '..';
import type { Registry } from '../registry/registry';
import { alerts, vehicles } from '../tables';
import type { LiveVehicle, MapRules } from '../types';
import { isLowOnBattery, isSilent } from '../vehicle';

const CONDITION_KINDS = ['low_battery', 'silent_vehicle'] as const;
export type ConditionKind = (typeof CONDITION_KINDS)[number];

const SWEEP_EVERY_MS = 15 * SECOND_MS;
const BATCH_SIZE = 2000;

/**
 * Keeps the alerts about vehicles' own condition in step with the fleet. The work grows with the
 * number of vehicles in trouble, not with the fleet.
 */
export class ConditionWatch {
  private readonly troubled: Record<ConditionKind, Set<LiveVehicle>> = {
    low_battery: new Set(),
    silent_vehicle: new Set(),
  };

  constructor(
    private readonly platform: FleetNeeds,
    private readonly registry: Registry,
    private readonly link: VehicleLink,
  ) {}

  start(): void {
    this.registry.onChange((vehicle, rules, nowMs) => this.note(vehicle, rules, nowMs));
    this.platform.jobs.sweep('vehicle alerts', SWEEP_EVERY_MS, () => this.sweep());
  }

  /** Staff already know of a vehicle in maintenance, and of one that was never connected. */
  private note(vehicle: LiveVehicle, rules: MapRules, nowMs: number): void {
    const isInService = vehicle.report !== null && vehicle.state !== 'maintenance';
    this.mark('low_battery', vehicle, isInService && isLowOnBattery(vehicle, rules));
    this.mark('silent_vehicle', vehicle, isInService && isSilent(vehicle, rules, nowMs));
  }

  private mark(kind: ConditionKind, vehicle: LiveVehicle, isTroubled: boolean): void {
    if (isTroubled) this.troubled[kind].add(vehicle);
    else this.troubled[kind].delete(vehicle);
  }

  private async sweep(): Promise<boolean> {
    await this.closeLocked();
    // A process that cannot hear the vehicles has no opinion of them.
    if (this.link.listeningSinceMs === null) return false;
    this.registry.refreshAll();
    let hasMore = false;
    for (const kind of CONDITION_KINDS) hasMore = (await this.reconcile(kind)) || hasMore;
    return hasMore;
  }

  /** A vehicle is back in service only once it has confirmed a lock. */
  private async closeLocked(): Promise<void> {
    const { db, clock } = this.platform;
    await db
      .update(alerts)
      .set({ closedAt: clock.now() })
      .from(vehicles)
      .where(
        and(
          eq(alerts.kind, 'no_lock'),
          isNull(alerts.closedAt),
          eq(vehicles.id, alerts.vehicleId),
          inArray(vehicles.state, ['available', 'reserved']),
        ),
      );
  }

  /** True if there was more than one batch to raise. */
  private async reconcile(kind: ConditionKind): Promise<boolean> {
    const standing = await this.platform.db
      .select({ id: alerts.id, vehicleId: alerts.vehicleId })
      .from(alerts)
      .where(and(eq(alerts.kind, kind), isNull(alerts.tripId), isNull(alerts.curedAt)));
    const alertedIds = new Set(standing.map((alert) => alert.vehicleId));
    const cured = standing.filter((alert) => this.isCured(kind, alert.vehicleId));
    const fresh = [...this.troubled[kind]].filter(
      (vehicle) => !alertedIds.has(vehicle.id) && this.isToBlame(kind, vehicle),
    );
    if (cured.length > 0) await this.cure(cured.map((alert) => alert.id));
    if (fresh.length > 0) await this.raise(kind, fresh.slice(0, BATCH_SIZE));
    return fresh.length > BATCH_SIZE;
  }

  private isCured(kind: ConditionKind, vehicleId: string): boolean {
    const vehicle = this.registry.get(vehicleId);
    return vehicle !== undefined && !this.troubled[kind].has(vehicle);
  }

  /** Silence counts against a vehicle only for as long as we have been listening. */
  private isToBlame(kind: ConditionKind, { cityId }: LiveVehicle): boolean {
    if (kind !== 'silent_vehicle') return true;
    const listenedMs =
      this.platform.clock.now().getTime() - (this.link.listeningSinceMs ?? Infinity);
    return (
      listenedMs >=
      (this.platform.cities.get(cityId)?.settings.silentMinutes ?? Infinity) * MINUTE_MS
    );
  }

  private async cure(ids: string[]): Promise<void> {
    const { db, clock } = this.platform;
    const now = clock.now();
    await db
      .update(alerts)
      .set({ curedAt: now, closedAt: sql`coalesce(${alerts.closedAt}, ${now.toISOString()})` })
      .where(sql`${alerts.id} = any(${sql.param(ids)}::uuid[])`);
  }

  private async raise(kind: ConditionKind, troubled: LiveVehicle[]): Promise<void> {
    const { db, clock } = this.platform;
    const createdAt = clock.now();
    // Sorted, so that two processes raising the same alerts cannot deadlock.
    const vehicleIds = troubled.map((vehicle) => vehicle.id).sort();
    await db
      .insert(alerts)
      .values(vehicleIds.map((vehicleId) => ({ kind, vehicleId, createdAt })))
      .onConflictDoNothing();
  }
}
