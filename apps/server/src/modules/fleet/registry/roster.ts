import { RecencyList } from '../recency-list';
import type { MapRules, Report } from '../types';
import { isSilent, TrackedVehicle, type StoredVehicle } from '../vehicle';

const heardAtMs = (vehicle: TrackedVehicle): number => vehicle.report?.reportedAtMs ?? 0;

const showTheSame = (a: MapRules, b: MapRules): boolean =>
  a.settings.minBatteryPct === b.settings.minBatteryPct &&
  a.settings.silentMinutes === b.settings.silentMinutes &&
  a.settings.maxOutsideAreaM === b.settings.maxOutsideAreaM &&
  a.zonesVersion === b.zonesVersion &&
  !a.tariffs.bike === !b.tariffs.bike;

/** One city's vehicles, kept so that those falling silent are found without looking at the rest. */
export class Roster {
  readonly vehicles: TrackedVehicle[] = [];
  private readonly audible = new RecencyList<TrackedVehicle>();
  private appliedRules: MapRules | null = null;
  private sortedByPlate: TrackedVehicle[] = [];
  private sortedByPublicId: TrackedVehicle[] = [];

  /** Its vehicles share this one string, which makes looking the city up cheap on each report. */
  constructor(private readonly cityId: string) {}

  add(stored: StoredVehicle, report: Report | null): TrackedVehicle {
    const vehicle = new TrackedVehicle(this.cityId, this.vehicles.length, stored, report);
    this.vehicles.push(vehicle);
    if (report) this.heard(vehicle);
    return vehicle;
  }

  heard(vehicle: TrackedVehicle): void {
    this.audible.touch(vehicle);
  }

  /** Vehicles are never removed and keep their plates, so only additions spoil the order. */
  byPlate(): readonly TrackedVehicle[] {
    if (this.sortedByPlate.length !== this.vehicles.length) {
      this.sortedByPlate = this.vehicles.toSorted((a, b) => (a.plate < b.plate ? -1 : 1));
    }
    return this.sortedByPlate;
  }

  /** Few public ids change between two calls, and sorting what is nearly in order is quick. */
  byPublicId(): readonly TrackedVehicle[] {
    const added = this.vehicles.slice(this.sortedByPublicId.length);
    this.sortedByPublicId = this.sortedByPublicId
      .concat(added)
      .sort((a, b) => (a.publicId < b.publicId ? -1 : 1));
    return this.sortedByPublicId;
  }

  /** The vehicles that time, or a change of rules, may have affected since the last call. */
  takeAffected(rules: MapRules, nowMs: number): readonly TrackedVehicle[] {
    const rulesChanged = this.applyRules(rules);
    const fallenSilent: TrackedVehicle[] = [];
    const { audible } = this;
    while (audible.oldest && isSilent(audible.oldest, rules, nowMs)) {
      fallenSilent.push(audible.oldest);
      audible.remove(audible.oldest);
    }
    return rulesChanged ? this.vehicles : fallenSilent;
  }

  private applyRules(rules: MapRules): boolean {
    const applied = this.appliedRules;
    this.appliedRules = rules;
    if (applied && showTheSame(applied, rules)) return false;
    for (const vehicle of this.vehicles.toSorted((a, b) => heardAtMs(a) - heardAtMs(b))) {
      this.audible.touch(vehicle);
    }
    return true;
  }
}
