import type { OffMapReason, VehicleState } from '@scooter/core';
import { and, eq } from 'drizzle-orm';
import type { Action, Channel, Channels } from '../../gateways/vehicles';
import { found, type Tx } from '../../platform';
import type { FleetNeeds } from '.';
import { ConditionWatch } from './alerts/conditions';
import { Commands } from './commands';
import { Handling } from './crew/handling';
import { vehicleReleased, vehicleWithdrawn, whereabouts, type Cause } from './history';
import { Importer } from './imports/importer';
import { requireInService } from './life/guards';
import { isRentable, offMapReasons } from './off-map';
import { VEHICLE_TOPIC } from './registry/loader';
import type { Registry } from './registry/registry';
import { Intake } from './reports/intake';
import { AWAITING_LOCK, changeState, type StateChange } from './states';
import { vehicles } from './tables';
import { Alarms } from './theft/alarms';
import type {
  AnswerListener,
  CommandOutcome,
  LiveVehicle,
  MapRules,
  ReportListener,
} from './types';
import { Uptime, UPTIME_RECORDS, type Outage } from './uptime';

/** What other modules may know of vehicles, and do to them. Reads come from memory. */
export class Fleet {
  readonly importer: Importer;
  readonly handling: Handling;
  readonly alarms: Alarms;
  /** Raises and closes the alerts about vehicles' own condition now. It never rejects. */
  readonly checkConditions: () => Promise<unknown>;
  private readonly uptimes: Map<Channel, Uptime>;
  private readonly commands: Commands;
  private readonly intake: Intake;

  constructor(
    private readonly needs: FleetNeeds,
    private readonly registry: Registry,
    readonly channels: Channels,
  ) {
    this.importer = new Importer(needs);
    this.handling = new Handling(needs, registry);
    this.alarms = new Alarms(needs, registry);
    this.uptimes = new Map(
      (['broker', 'boxes'] as const).map((name) => [
        channels[name],
        new Uptime(needs, channels[name], UPTIME_RECORDS[name]),
      ]),
    );
    this.checkConditions = new ConditionWatch(needs, registry, channels).start();
    this.commands = new Commands(needs, channels);
    this.intake = new Intake(needs, registry, this.commands);
  }

  async listen(): Promise<void> {
    this.needs.onClose(async () => {
      await this.channels.close();
      this.commands.abandon();
      await this.needs.jobs.idle();
    });
    await this.channels.open(this.intake);
    for (const uptime of this.uptimes.values()) await uptime.start();
  }

  get(id: string): LiveVehicle | undefined {
    return this.registry.get(id);
  }

  require(id: string): LiveVehicle {
    return found(this.get(id));
  }

  all(): Iterable<LiveVehicle> {
    return this.registry.all();
  }

  inCity(cityId: string): readonly LiveVehicle[] {
    return this.registry.roster(cityId).vehicles;
  }

  /** Of every city, and the retired too. */
  byPlate(): readonly LiveVehicle[] {
    return this.registry.byPlate();
  }

  inCityByPlate(cityId: string): readonly LiveVehicle[] {
    return this.byPlate().filter((vehicle) => vehicle.cityId === cityId && !vehicle.retiredAt);
  }

  inCityByPublicId(cityId: string): readonly LiveVehicle[] {
    return this.registry.roster(cityId).byPublicId();
  }

  /** Whether it is on the riders' map now. */
  isRentable(id: string): boolean {
    return this.judge(id, isRentable) ?? false;
  }

  offMapReasons(id: string): OffMapReason[] {
    return this.judge(id, offMapReasons) ?? ['no_tariff'];
  }

  /** False means that the vehicle was in none of the `from` states. */
  changeState(tx: Tx, id: string, change: StateChange, cause: Cause): Promise<boolean> {
    return changeState(tx, this.require(id), change, cause);
  }

  /** Takes a vehicle out of service: now if nobody holds it, and otherwise once they let it go. */
  async withdraw(tx: Tx, id: string, cause: Cause): Promise<void> {
    if (await this.setWithdrawn(tx, id, true))
      tx.record(vehicleWithdrawn, { ...whereabouts(this.require(id)), ...cause, vehicleId: id });
    // Staff have it in hand. Otherwise one that awaits its lock is first made to lock.
    const from: VehicleState[] =
      cause.by === 'staff' ? ['available', AWAITING_LOCK] : ['available'];
    await this.changeState(tx, id, { from, to: 'maintenance' }, cause);
  }

  /** One that the crew left unlocked is locked at its next report, and shown to riders only then. */
  async release(tx: Tx, id: string, cause: Cause): Promise<void> {
    requireInService(this.require(id));
    if (await this.setWithdrawn(tx, id, false))
      tx.record(vehicleReleased, { ...whereabouts(this.require(id)), ...cause });
    await this.changeState(tx, id, { from: 'maintenance', to: 'available' }, cause);
  }

  /** Waits for the vehicle, by default up to the vehicle timeout. Never call it inside a transaction. */
  async command(
    id: string,
    action: Action,
    cause: Cause,
    timeoutMs?: number,
  ): Promise<CommandOutcome> {
    // So that the answer meets the state that the caller has just committed.
    await this.needs.changes.fresh();
    return this.commands.ask(requireInService(this.require(id)), action, cause, timeoutMs);
  }

  /** For a command that nobody waits for. Whatever the vehicle does then arrives as a report. */
  tell(id: string, action: Action, cause: Cause): void {
    this.commands.tell(this.require(id), action, cause);
  }

  /** One that may still be ridden is left to the lock guard, which tries again at each report. */
  lockIfParked(id: string, cause: Cause): void {
    this.commands.lockIfParked(this.require(id), cause);
  }

  /** Since when this process has missed no report, or null while the broker is out of reach. */
  listeningSinceMs(): number | null {
    return this.channels.broker.listeningSinceMs;
  }

  /** Our outages as this vehicle's rider met them, oldest first. Not for use in a transaction. */
  outages(id: string): Promise<Outage[]> {
    return found(this.uptimes.get(this.channels.of(this.require(id)))).outages();
  }

  /**
   * Names a vehicle whenever it reports in a trip, or awaits its lock after one. An unlocked one
   * always counts, and so does its lock, because this process may not have heard yet of its trip.
   */
  onReportInUse(follow: (vehicleId: string) => Promise<unknown>): void {
    const unlocked = new Set<string>();
    this.onReport(({ id, state }, { locked }) => {
      const wasUnlocked = unlocked.delete(id);
      if (!locked) unlocked.add(id);
      const isInUse = state === 'in_trip' || state === AWAITING_LOCK || !locked || wasUnlocked;
      return isInUse && follow(id);
    });
  }

  /** Also for the sandbox, which waits for its twins' reports. */
  onReport(listener: ReportListener): void {
    this.intake.listeners.push(listener);
  }

  /** Hears what boxes respond to commands, on whichever process, and how those end. */
  onAnswer(listener: AnswerListener): void {
    this.intake.answerListeners.push(listener);
  }

  /** Resolves once all that reports have set off so far is done, and the broker has our commands. */
  async idle(): Promise<void> {
    await this.needs.jobs.idle();
    await this.channels.drain();
  }

  /** Undefined until this process has heard of the vehicle's city. */
  private judge<Verdict>(
    id: string,
    rule: (vehicle: LiveVehicle, rules: MapRules, nowMs: number) => Verdict,
  ): Verdict | undefined {
    const { cities, clock } = this.needs;
    const vehicle = found(this.registry.get(id));
    const rules = cities.get(vehicle.cityId);
    if (!rules) return undefined;
    vehicle.judgeArea(rules, cities);
    return rule(vehicle, rules, clock.now().getTime());
  }

  /** False if it was so already. */
  private async setWithdrawn(tx: Tx, id: string, isWithdrawn: boolean): Promise<boolean> {
    const changed = await tx
      .update(vehicles)
      .set({ isWithdrawn })
      .where(and(eq(vehicles.id, id), eq(vehicles.isWithdrawn, !isWithdrawn)))
      .returning({ id: vehicles.id });
    await this.needs.changes.publish(tx, VEHICLE_TOPIC, [id]);
    return changed.length > 0;
  }
}
