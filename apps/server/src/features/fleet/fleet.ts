import type { Action, VehicleLink } from '../../gateways/vehicles';
import type { Platform } from '../../platform';
import { Background } from './background';
import { Commands } from './commands';
import { Importer } from './importer';
import { Intake } from './intake';
import { followDatabase } from './loader';
import { type ChangeListener, Registry } from './registry';
import { changeState } from './states';
import type {
  CityDirectory,
  CommandOutcome,
  ImportCounts,
  ImportListener,
  LiveVehicle,
  ReportListener,
  VehicleRow,
} from './types';
import { isRentable } from './vehicle';

/** What other features may know of vehicles, and do to them. Reads come from memory. */
export class Fleet {
  readonly changeState = changeState;

  private readonly registry: Registry;
  private readonly commands: Commands;
  private readonly background: Background;
  private readonly intake: Intake;
  private readonly importer: Importer;

  constructor(
    private readonly platform: Platform,
    private readonly cities: CityDirectory,
    private readonly link: VehicleLink,
  ) {
    this.registry = new Registry(cities, platform.clock);
    this.importer = new Importer(platform);
    this.commands = new Commands(platform, link);
    this.background = new Background(platform.log);
    this.intake = new Intake(platform, this.registry, this.commands, this.background);
  }

  /** Loads the vehicles and starts listening. Call `onChange` first. */
  async open(): Promise<void> {
    await followDatabase(this.platform, this.registry);
    this.registry.refreshAll();
    this.platform.onClose(async () => {
      await this.link.close();
      this.commands.abandon();
      await this.background.idle();
    });
    await this.link.open((vehicleId, message) => this.intake.take(vehicleId, message));
  }

  get(id: string): LiveVehicle | undefined {
    return this.registry.get(id);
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
    const vehicle = this.registry.get(id);
    const rules = vehicle && this.cities.get(vehicle.cityId);
    return (
      rules !== undefined &&
      vehicle !== undefined &&
      isRentable(vehicle, rules, this.platform.clock.now().getTime())
    );
  }

  /** Waits for the vehicle, up to the vehicle timeout. Never call it inside a transaction. */
  async command(id: string, action: Action): Promise<CommandOutcome> {
    // So that listeners see the state that the caller has just committed when the answer comes.
    await this.platform.changes.fresh();
    return this.commands.ask(id, action);
  }

  /** Since when this process has missed no report, or null while the broker is out of reach. */
  listeningSinceMs(): number | null {
    return this.link.listeningSinceMs;
  }

  onReport(listener: ReportListener): void {
    this.intake.listeners.push(listener);
  }

  onChange(listener: ChangeListener): void {
    this.registry.onChange(listener);
  }

  /** Brings `onChange` listeners up to date with the clock and the city's settings. */
  refresh(cityId: string): void {
    this.registry.refresh(cityId);
  }

  refreshAll(): void {
    this.registry.refreshAll();
  }

  /** Resolves once all that reports have set off so far is done, and the broker has our commands. */
  async idle(): Promise<void> {
    await this.background.idle();
    await this.link.drain();
  }

  /** Plates must not repeat. This process knows the vehicles by the time it resolves. */
  importVehicles(
    cityId: string,
    rows: VehicleRow[],
    { dryRun = false } = {},
  ): Promise<ImportCounts> {
    return this.importer.run(cityId, rows, dryRun);
  }

  /** Hears of each batch that this process writes. The import waits for it. */
  onImport(listener: ImportListener): void {
    this.importer.listeners.push(listener);
  }
}
