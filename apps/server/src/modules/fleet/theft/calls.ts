import { BRAND_NAME, type AlarmKind } from '@scooter/core';
import type { AlertKind } from '@scooter/core/api';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { Message } from '../../../gateways/messenger';
import { addMs, MINUTE_MS, type Tx } from '../../../platform';
import type { FleetNeeds } from '..';
import { alerts, vehicles } from '../tables';

/** What happens meanwhile goes into one message. Someone may be hurt in a crash, so that waits less. */
const QUIET_MS = { usual: 5 * MINUTE_MS, crash: MINUTE_MS };
const MAX_NAMED = 5;

const WORDS: Partial<Record<AlertKind, string>> = {
  moved_while_locked: 'moved while locked',
  unlocked_without_trip: 'is unlocked without a trip',
  unplugged: 'was unplugged',
  crash: 'reported a crash',
  outside_area: 'left the area',
} satisfies Record<AlarmKind | 'outside_area', string>;

interface Case {
  id: string;
  kind: AlertKind;
  plate: string;
}

/** Tells whoever is on call of the alerts that are due, in the transaction that marks them as told. */
export async function callOnCall({ db, clock, config, messaging }: FleetNeeds): Promise<boolean> {
  const now = clock.now();
  const isDue = and(isNull(alerts.closedAt), lte(alerts.callAt, now));
  if ((await db.$count(alerts, isDue)) === 0) return false;
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('on call'))`);
    const cases = await tx
      .select({ id: alerts.id, kind: alerts.kind, plate: vehicles.plate })
      .from(alerts)
      .innerJoin(vehicles, eq(vehicles.id, alerts.vehicleId))
      .where(isDue)
      .orderBy(sql`${alerts.kind} <> 'crash'`, alerts.id);
    if (cases.length === 0 || (await isTooSoon(tx, cases, now))) return false;
    await tx
      .update(alerts)
      .set({ callAt: null, calledAt: now })
      .where(sql`${alerts.id} = any(${sql.param(cases.map(({ id }) => id))}::uuid[])`);
    await messaging.tellOnCall(tx, describe(cases, config.publicUrl));
    return true;
  });
}

async function isTooSoon(tx: Tx, [first]: Case[], now: Date): Promise<boolean> {
  const quietMs = QUIET_MS[first?.kind === 'crash' ? 'crash' : 'usual'];
  return (await tx.$count(alerts, gt(alerts.calledAt, addMs(now, -quietMs)))) > 0;
}

function describe(cases: Case[], publicUrl: string): Message {
  const lines = cases.slice(0, MAX_NAMED).map(({ plate, kind }) => `${plate} ${WORDS[kind]}`);
  if (cases.length > MAX_NAMED) lines.push(`and ${cases.length - MAX_NAMED} more`);
  const link = `${publicUrl}/office/queues/alerts`;
  return cases.length === 1
    ? { title: `${BRAND_NAME} alarm: ${lines.join()}`, body: link }
    : { title: `${BRAND_NAME}: ${cases.length} alarms`, body: [...lines, link].join('\n') };
}
