import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Clock } from '../../../platform';
import type { DamageDesk } from '../../fleet';
import { damageReports, trips } from '../tables';

const { id, part, resolvedAt } = damageReports;
const vehicleId = sql<string>`coalesce(${damageReports.vehicleId}, ${trips.vehicleId})`;

/** The crew learn which part is damaged. What the rider wrote and photographed stays at the desk. */
export const crewDesk = (clock: Clock): DamageDesk => ({
  open: (db, onVehicleId) =>
    db
      .select({ id, part, vehicleId })
      .from(damageReports)
      .leftJoin(trips, eq(trips.id, damageReports.tripId))
      .where(and(isNull(resolvedAt), onVehicleId ? eq(vehicleId, onVehicleId) : undefined))
      .orderBy(id),
  async close(tx, ids) {
    await tx.update(damageReports).set({ resolvedAt: clock.now() }).where(inArray(id, ids));
  },
});
