import type { AlertKind } from '@scooter/core/api';
import { and, eq, isNull } from 'drizzle-orm';
import type { Clock, Db } from '../../platform';
import type { ConditionKind } from './conditions';
import { alerts } from './tables';

export interface TripAlert {
  kind: Exclude<AlertKind, ConditionKind>;
  vehicleId: string;
  tripId: string;
}

export interface Alerts {
  /** Once for each trip and kind, however often it is called. */
  raise(tx: Db, alert: TripAlert): Promise<void>;
  /** For when the cause has gone, such as a photo that arrives late. */
  close(tx: Db, alert: Omit<TripAlert, 'vehicleId'>): Promise<void>;
}

export function createAlerts(clock: Clock): Alerts {
  return {
    async raise(tx, { kind, vehicleId, tripId }) {
      await tx
        .insert(alerts)
        .values({ kind, vehicleId, tripId, createdAt: clock.now() })
        .onConflictDoNothing();
    },
    async close(tx, { kind, tripId }) {
      await tx
        .update(alerts)
        .set({ closedAt: clock.now() })
        .where(and(eq(alerts.tripId, tripId), eq(alerts.kind, kind), isNull(alerts.closedAt)));
    },
  };
}
