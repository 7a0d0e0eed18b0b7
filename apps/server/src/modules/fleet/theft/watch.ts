import { distanceM, STAYED_PUT_M } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import type { ReportMessage } from '../../../gateways/vehicles';
import { found, SECOND_MS, type Platform } from '../../../platform';
import type { Registry } from '../registry/registry';
import { lockVehicle } from '../stored';
import type { LiveVehicle } from '../types';
import type { Alarms } from './alarms';
import { isExcused } from './excuses';
import { ALARM_BY_SIGN, Lookout, type Sign } from './signs';
import { extendTrail } from './trail';

const RETRY_EVERY_MS = 5 * SECOND_MS;
const RECENT_EVENTS = { limit: 100 };

interface Sighting {
  vehicleId: string;
  sign: Sign;
  place: LatLng;
}

/** Raises an alarm for each sign of theft that the database cannot account for, and keeps its trail. */
export class TheftWatch {
  private readonly lookouts = new Map<string, Lookout>();
  /** By vehicle and sign. They wait here while the database is away. */
  private readonly unjudged = new Map<string, Sighting>();
  private readonly judgeAll: () => Promise<unknown>;

  constructor(
    private readonly platform: Platform,
    private readonly registry: Registry,
    private readonly alarms: Alarms,
  ) {
    this.judgeAll = platform.jobs.sweep('raise alarms', RETRY_EVERY_MS, () => this.judgeNext());
  }

  /** A box keeps its record until what this gives has resolved. */
  takeReport(vehicle: LiveVehicle, message: ReportMessage): Promise<unknown> | undefined {
    const { db, clock, jobs } = this.platform;
    const { id: vehicleId, report } = vehicle;
    let lookout = this.lookouts.get(vehicleId);
    if (!lookout) this.lookouts.set(vehicleId, (lookout = new Lookout()));
    const isTrailed = vehicle.hasAlarm && vehicle.state !== 'in_trip';
    if (isTrailed && report && (!lookout.last || distanceM(lookout.last, report) > STAYED_PUT_M))
      jobs.spawn('keeping a trail', () => extendTrail(db, vehicle, report, clock.now()));

    const signs = lookout.look(vehicle, message, clock.now().getTime());
    if (lookout.seemsCarried !== vehicle.seemsCarried) this.flag(vehicleId, lookout.seemsCarried);
    for (const sign of signs)
      this.unjudged.set(`${vehicleId} ${sign.what}`, { vehicleId, sign, place: report ?? vehicle });
    return signs.length > 0 ? this.judgeAll() : undefined;
  }

  private flag(vehicleId: string, seemsCarried: boolean): void {
    const vehicle = found(this.registry.get(vehicleId));
    vehicle.seemsCarried = seemsCarried;
    this.registry.announce(vehicle, this.platform.clock.now().getTime());
  }

  private async judgeNext(): Promise<boolean> {
    const [next] = this.unjudged;
    if (!next) return false;
    const [key, sighting] = next;
    await this.judge(sighting);
    if (this.unjudged.get(key) === sighting) this.unjudged.delete(key);
    return true;
  }

  private async judge({ vehicleId, sign, place }: Sighting): Promise<void> {
    const { db, events } = this.platform;
    await db.transaction(async (tx) => {
      const stored = await lockVehicle(tx, vehicleId);
      // Under the lock, so that the history leads up to this very state.
      const { items: history } = await events.ofVehicle(vehicleId, RECENT_EVENTS, tx);
      if (isExcused(sign, place, stored, history)) return;
      const tripId =
        stored.state === 'in_trip' ? history.find((event) => event.tripId)?.tripId : null;
      await this.alarms.raise(tx, {
        kind: ALARM_BY_SIGN[sign.what],
        vehicleId,
        tripId,
        from: sign.from,
      });
    });
  }
}
