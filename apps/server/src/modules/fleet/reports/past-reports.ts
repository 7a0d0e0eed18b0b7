import { distanceM, DRIFT_M } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import { and, desc, eq, inArray, isNotNull, lte, sql } from 'drizzle-orm';
import { ALARMS, fixOf, type ReportMessage } from '../../../gateways/vehicles';
import type { Db, EventSubject, Platform, Tx } from '../../../platform';
import { events } from '../../../platform/tables';
import { reportedLate, stateChanged } from '../history';
import type { LiveVehicle } from '../types';

/** How far a run of late reports has got. */
interface Run {
  last: ReportMessage | null;
  /** The last place that went into the history. */
  place: LatLng;
}

const alarmsOf = ({ signals }: ReportMessage): (typeof ALARMS)[number][] =>
  ALARMS.filter((alarm) => signals?.[alarm]);

/**
 * Puts reports that came too late to be the present into their vehicle's history, each once. Those
 * that only repeat where it stood are left out, or a day's would bury all else.
 */
export class PastReports {
  private readonly runs = new Map<string, Run>();

  constructor(private readonly platform: Platform) {}

  /** `reports` are oldest first, though one call's may all be older than the last call's. */
  keep(vehicle: LiveVehicle, reports: ReportMessage[]): Promise<void> | undefined {
    const { id, lat, lng } = vehicle;
    let { last, place } = this.runs.get(id) ?? { last: null, place: { lat, lng } };
    const news = new Map<number, ReportMessage>();
    for (const report of reports) {
      const fix = fixOf(report);
      const hasMoved = fix !== null && distanceM(fix, place) > DRIFT_M;
      const hasTurned = last !== null && last.locked !== report.locked;
      // The later of two is the one that shows when the lock turned.
      if (last && hasTurned && last.sentAt > report.sentAt) news.set(last.sentAt, last);
      const isUnusual = report.locked !== vehicle.report?.locked || alarmsOf(report).length > 0;
      if (hasMoved || hasTurned || isUnusual) news.set(report.sentAt, report);
      if (hasMoved) place = fix;
      last = report;
    }
    const advance = (): void => void this.runs.set(id, { last, place });
    if (news.size === 0) return void advance();
    return this.platform.db
      .transaction((tx) => this.record(tx, vehicle, [...news.values()]))
      .then(advance);
  }

  private async record(tx: Tx, vehicle: LiveVehicle, reports: ReportMessage[]): Promise<void> {
    const { id: vehicleId, cityId } = vehicle;
    const times = reports.map(({ sentAt }) => new Date(sentAt));
    const known = await tx
      .select({ at: events.at })
      .from(events)
      .where(
        and(
          eq(events.cityId, cityId),
          inArray(events.at, times),
          eq(events.vehicleId, vehicleId),
          eq(events.kind, reportedLate.name),
        ),
      );
    for (const report of reports.toSorted((a, b) => a.sentAt - b.sentAt)) {
      if (known.some(({ at }) => at.getTime() === report.sentAt)) continue;
      const at = new Date(report.sentAt);
      tx.record(reportedLate, {
        ...(await whereAndWhose(tx, vehicleId, at, fixOf(report))),
        vehicleId,
        cityId,
        at,
        locked: report.locked,
        speedKmh: report.speedKmh,
        alarms: alarmsOf(report),
      });
    }
  }
}

/** Where a trip went while its vehicle could not say so. */
export async function placesReportedLate(
  db: Db,
  { id, vehicleId }: { id: string; vehicleId: string },
): Promise<(LatLng & { at: Date })[]> {
  return db
    .select({ at: events.at, lat: sql<number>`${events.lat}`, lng: sql<number>`${events.lng}` })
    .from(events)
    .where(
      and(
        eq(events.vehicleId, vehicleId),
        eq(events.tripId, id),
        eq(events.kind, reportedLate.name),
        isNotNull(events.lat),
      ),
    );
}

/** A position during a trip is its rider's data, and is not kept if they have deleted their account. */
async function whereAndWhose(
  tx: Tx,
  vehicleId: string,
  at: Date,
  fix: LatLng | null,
): Promise<EventSubject> {
  const [then] = await tx
    .select({ userId: events.userId, tripId: events.tripId, data: events.data })
    .from(events)
    .where(
      and(eq(events.vehicleId, vehicleId), eq(events.kind, stateChanged.name), lte(events.at, at)),
    )
    .orderBy(desc(events.id))
    .limit(1);
  if (then?.data.to !== 'in_trip') return { ...fix };
  return then.userId ? { ...fix, userId: then.userId, tripId: then.tripId ?? undefined } : {};
}
