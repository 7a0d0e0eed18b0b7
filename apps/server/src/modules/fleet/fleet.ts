import { EventEmitter, on } from 'node:events';
import type { Action, VehicleLink } from '../../gateways/vehicles';
import { found, type Tx } from '../../platform';
import type { FleetNeeds } from '.';
import { Commands } from './commands';
import type { Cause } from './history';
import { Importer } from './imports/importer';
import type { Registry } from './registry/registry';
import { Intake } from './reports/intake';
import { changeState, type StateChange } from './states';
import type { CommandOutcome, LiveVehicle, ReportListener } from './types';
import { isRentable } from './vehicle';

/** What other modules may know of vehicles, and do to them. Reads come from memory. */
export class Fleet {
  readonly importer: Importer;
  private readonly commands: Commands;
  private readonly intake: Intake;

  constructor(
    private readonly needs: FleetNeeds,
    private readonly registry: Registry,
    private readonly link: VehicleLink,
  ) {
    this.importer = new Importer(needs);
    this.commands = new Commands(needs, link);
    this.intake = new Intake(needs, registry, this.commands);
  }

  async listen(): Promise<void> {
    this.needs.onClose(async () => {
      await this.link.close();
      this.commands.abandon();
      await this.needs.jobs.idle();
    });
    await this.link.open((vehicleId, message) => this.intake.take(vehicleId, message));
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

  inCityByPlate(cityId: string): readonly LiveVehicle[] {
    return this.registry.roster(cityId).byPlate();
  }

  inCityByPublicId(cityId: string): readonly LiveVehicle[] {
    return this.registry.roster(cityId).byPublicId();
  }

  /** Whether it is on the map now: available, locked, priced, charged enough and heard from lately. */
  isRentable(id: string): boolean {
    const vehicle = this.require(id);
    const rules = this.needs.cities.get(vehicle.cityId);
    return rules !== undefined && isRentable(vehicle, rules, this.needs.clock.now().getTime());
  }

  /** False means that the vehicle was in none of the `from` states. */
  changeState(tx: Tx, id: string, change: StateChange, cause: Cause): Promise<boolean> {
    return changeState(tx, this.require(id), change, cause);
  }

  /** Waits for the vehicle, up to the vehicle timeout. Never call it inside a transaction. */
  async command(id: string, action: Action, cause: Cause): Promise<CommandOutcome> {
    // So that the answer meets the state that the caller has just committed.
    await this.needs.changes.fresh();
    return this.commands.ask(this.require(id), action, cause);
  }

  /** For a command that nobody waits for. Whatever the vehicle does then arrives as a report. */
  tell(id: string, action: Action, cause: Cause): void {
    this.commands.tell(this.require(id), action, cause);
  }

  /** Since when this process has missed no report, or null while the broker is out of reach. */
  listeningSinceMs(): number | null {
    return this.link.listeningSinceMs;
  }

  /**
   * Names a vehicle whenever it reports while in use. An unlocked one always counts, because this
   * process may not have heard yet that it is in a trip.
   */
  reportsInUse(): AsyncIterable<[vehicleId: string]> {
    const heard = new EventEmitter();
    this.onReport(
      ({ id, state }, { locked }) => (state === 'in_trip' || !locked) && heard.emit('report', id),
    );
    return on(heard, 'report') as AsyncIterable<[string]>;
  }

  /** Also for the sandbox, which waits for its twins' reports. */
  onReport(listener: ReportListener): void {
    this.intake.listeners.push(listener);
  }

  /** Resolves once all that reports have set off so far is done, and the broker has our commands. */
  async idle(): Promise<void> {
    await this.needs.jobs.idle();
    await this.link.drain();
  }
}
