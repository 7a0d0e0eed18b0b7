import { ALARM_KINDS, type AlarmKind } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { and, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { found, type Platform, type Tx } from '../../../platform';
import { cureAlerts } from '../alerts/alerts';
import { alarmCleared, alarmRaised, BY_SERVER, whereabouts, type Cause } from '../history';
import type { Registry } from '../registry/registry';
import { lockVehicle, writeVehicle } from '../stored';
import { alerts } from '../tables';
import { startTrail } from './trail';

export interface Alarm {
  kind: AlarmKind;
  vehicleId: string;
  tripId?: string | null;
  /** Where its trail begins, if it has left there already. */
  from?: LatLng | null;
}

const openAlarmsOf = (vehicleId: string): SQL | undefined =>
  and(inArray(alerts.kind, ALARM_KINDS), isNull(alerts.closedAt), eq(alerts.vehicleId, vehicleId));

/**
 * An alarm is an alert that keeps its vehicle off the map until staff clear it. The lock on the
 * vehicle's row makes it one alarm, however many processes saw its cause.
 */
export class Alarms {
  constructor(
    private readonly platform: Platform,
    private readonly registry: Registry,
  ) {}

  async raise(tx: Tx, { from, ...alarm }: Alarm): Promise<void> {
    const { kind, vehicleId } = alarm;
    const { hasAlarm } = await lockVehicle(tx, vehicleId);
    if ((await tx.$count(alerts, and(openAlarmsOf(vehicleId), eq(alerts.kind, kind)))) > 0) return;
    const now = this.platform.clock.now();
    const alert = { ...alarm, createdAt: now, callAt: now };
    await tx
      .insert(alerts)
      .values(alert)
      // A trip has one alert of a kind, which staff may have cleared already.
      .onConflictDoUpdate({
        target: [alerts.tripId, alerts.kind],
        targetWhere: isNotNull(alerts.tripId),
        set: { ...alert, closedAt: null, curedAt: null },
      });
    const vehicle = found(this.registry.get(vehicleId));
    // In a trip, where it is belongs to its rider, and the trip has that.
    const place = alarm.tripId ? { cityId: vehicle.cityId } : whereabouts(vehicle);
    tx.record(alarmRaised, { ...place, ...BY_SERVER, vehicleId, alarm: kind });
    if (hasAlarm) return;
    await writeVehicle(this.platform, tx, vehicleId, { hasAlarm: true });
    await startTrail(tx, vehicle, from, now);
  }

  /** Clears one of a vehicle's alarms, or all. It is offered again once none is left. */
  async clear(tx: Tx, vehicleId: string, cause: Cause, alertId?: string): Promise<void> {
    const { hasAlarm } = await lockVehicle(tx, vehicleId);
    const open = openAlarmsOf(vehicleId);
    const which = alertId ? and(open, eq(alerts.id, alertId)) : open;
    await cureAlerts(tx, which, this.platform.clock.now());
    if (!hasAlarm || (await tx.$count(alerts, open)) > 0) return;
    await writeVehicle(this.platform, tx, vehicleId, { hasAlarm: false });
    tx.record(alarmCleared, { ...whereabouts(found(this.registry.get(vehicleId))), ...cause });
  }
}
