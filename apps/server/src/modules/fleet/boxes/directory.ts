import type { BoxProfile } from '@scooter/core';
import type { BoxProfileData } from '@scooter/core/api';
import { DEFAULT_PROFILES, type VehicleDirectory } from '../../../gateways/vehicles';
import type { Platform } from '../../../platform';
import { VEHICLE_TOPIC } from '../registry/loader';
import type { Registry } from '../registry/registry';
import { boxProfiles } from '../tables';
import type { LiveVehicle } from '../types';

export const PROFILE_TOPIC = 'box_profiles';

/** Which box is on which vehicle, and what each profile says, kept in step with the database. */
export class BoxDirectory implements VehicleDirectory {
  private readonly imeisByVehicle = new Map<string, string>();
  private readonly vehiclesByImei = new Map<string, string>();
  private readonly removalListeners: ((vehicleId: string) => void)[] = [];
  private profiles = DEFAULT_PROFILES;

  constructor(
    private readonly platform: Platform,
    private readonly registry: Registry,
  ) {}

  /** After the registry has begun to follow the database, so that it hears of each change first. */
  async start(): Promise<void> {
    const { changes } = this.platform;
    changes.subscribe(VEHICLE_TOPIC, (ids) => this.reindex(ids));
    changes.subscribe(PROFILE_TOPIC, () => this.loadProfiles());
    this.reindex(null);
    await this.loadProfiles();
  }

  get(id: string): LiveVehicle | undefined {
    return this.registry.get(id);
  }

  async findByImei(imei: string): Promise<LiveVehicle | undefined> {
    // Another process may have imported it a moment ago.
    if (!this.vehiclesByImei.has(imei)) await this.platform.changes.catchUp();
    return this.get(this.vehiclesByImei.get(imei) ?? '');
  }

  profile(name: BoxProfile): BoxProfileData {
    return this.profiles[name];
  }

  hasBoxes(): boolean {
    return this.vehiclesByImei.size > 0;
  }

  onBoxRemoved(listener: (vehicleId: string) => void): void {
    this.removalListeners.push(listener);
  }

  private reindex(ids: string[] | null): void {
    for (const id of ids ?? [...this.registry.all()].map((vehicle) => vehicle.id)) {
      const imei = this.get(id)?.imei ?? undefined;
      const former = this.imeisByVehicle.get(id);
      if (imei === former) continue;
      if (former) this.remove(id, former);
      if (!imei) continue;
      this.imeisByVehicle.set(id, imei);
      this.vehiclesByImei.set(imei, id);
    }
  }

  private remove(vehicleId: string, imei: string): void {
    this.imeisByVehicle.delete(vehicleId);
    // It may have gone to a vehicle that came earlier in the same batch.
    if (this.vehiclesByImei.get(imei) === vehicleId) this.vehiclesByImei.delete(imei);
    for (const listener of this.removalListeners) listener(vehicleId);
  }

  private async loadProfiles(): Promise<void> {
    const corrected = await this.platform.db.select().from(boxProfiles);
    this.profiles = {
      ...DEFAULT_PROFILES,
      ...Object.fromEntries(corrected.map(({ name, data }) => [name, data])),
    };
  }
}
