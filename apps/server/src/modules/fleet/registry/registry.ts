import type { Clock } from '../../../platform';
import type { CityDirectory, LiveVehicle, MapRules, Report } from '../types';
import { TrackedVehicle, type StoredVehicle } from '../vehicle';
import { Roster } from './roster';

/** Hears of a vehicle whenever its record, its report, its city's rules or silence may have changed it. */
export type ChangeListener = (vehicle: LiveVehicle, rules: MapRules, nowMs: number) => void;

type MoveListener = (vehicle: LiveVehicle, formerCityId: string) => void;

/** Ids settle it, since a retired vehicle's plate can be given out again. */
export const comesBefore = (a: LiveVehicle, b: LiveVehicle): boolean =>
  a.plate === b.plate ? a.id < b.id : a.plate < b.plate;

/** Every vehicle and its last report, in this process's memory. */
export class Registry {
  private readonly vehicles = new Map<string, TrackedVehicle>();
  private readonly rosters = new Map<string, Roster>();
  private readonly listeners: ChangeListener[] = [];
  private readonly moveListeners: MoveListener[] = [];
  private sortedByPlate: TrackedVehicle[] | null = null;

  constructor(
    private readonly cities: CityDirectory,
    private readonly clock: Clock,
  ) {}

  get(id: string): TrackedVehicle | undefined {
    return this.vehicles.get(id);
  }

  all(): Iterable<TrackedVehicle> {
    return this.vehicles.values();
  }

  byPlate(): readonly TrackedVehicle[] {
    return (this.sortedByPlate ??= [...this.all()].sort((a, b) => (comesBefore(a, b) ? -1 : 1)));
  }

  roster(cityId: string): Roster {
    let roster = this.rosters.get(cityId);
    if (!roster) this.rosters.set(cityId, (roster = new Roster(cityId)));
    return roster;
  }

  onChange(listener: ChangeListener): void {
    this.listeners.push(listener);
  }

  onMove(listener: MoveListener): void {
    this.moveListeners.push(listener);
  }

  /** The saved report counts only for a vehicle that is new here, since live ones are fresher. */
  takeStored(stored: StoredVehicle, savedReport: Report | null): void {
    let vehicle = this.vehicles.get(stored.id);
    if (vehicle?.plate !== stored.plate) this.sortedByPlate = null;
    if (vehicle) {
      this.update(vehicle, stored);
    } else {
      const roster = this.roster(stored.cityId);
      vehicle = new TrackedVehicle(roster.cityId, stored, savedReport);
      this.vehicles.set(stored.id, vehicle);
      if (!stored.retiredAt) roster.add(vehicle);
    }
    this.announce(vehicle, this.clock.now().getTime());
  }

  takeReport(vehicle: TrackedVehicle, report: Report): void {
    vehicle.takeReport(report);
    this.roster(vehicle.cityId).heard(vehicle);
    this.announce(vehicle, report.reportedAtMs);
  }

  /** Tells the listeners what time and the city's settings have changed. Cheap when that is nothing. */
  refresh(cityId: string): void {
    const rules = this.cities.get(cityId);
    if (!rules) return;
    const nowMs = this.clock.now().getTime();
    for (const vehicle of this.roster(cityId).takeAffected(rules, nowMs))
      this.announce(vehicle, nowMs);
  }

  refreshAll(): void {
    for (const cityId of this.rosters.keys()) this.refresh(cityId);
  }

  announce(vehicle: TrackedVehicle, nowMs: number): void {
    const rules = this.cities.get(vehicle.cityId);
    if (!rules) return;
    vehicle.judgeArea(rules, this.cities);
    for (const listener of this.listeners) listener(vehicle, rules, nowMs);
  }

  private update(vehicle: TrackedVehicle, stored: StoredVehicle): void {
    const { cityId, retiredAt } = vehicle;
    vehicle.stored = stored;
    if (stored.cityId !== cityId) {
      this.roster(cityId).remove(vehicle);
      this.roster(stored.cityId).takeOver(vehicle);
      for (const listener of this.moveListeners) listener(vehicle, cityId);
    }
    if (stored.retiredAt && !retiredAt) this.roster(stored.cityId).remove(vehicle);
  }
}
