import { sql } from 'drizzle-orm';
import { customType, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from './database/columns';

const xid8 = customType<{ data: string }>({ dataType: () => 'xid8' });

export const changes = pgTable(
  'changes',
  {
    xid: xid8()
      .notNull()
      .default(sql`pg_current_xact_id()`),
    topic: text().notNull(),
    key: text().notNull(),
  },
  (table) => [index().on(table.xid)],
);

export const idempotentRequests = pgTable(
  'idempotent_requests',
  {
    key: uuid().primaryKey(),
    ownerId: uuid().notNull(),
    fingerprint: text().notNull(),
    leasedUntil: instantColumn().notNull(),
    status: integer(),
    body: text(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.expiresAt)],
);

export const rateCounters = pgTable(
  'rate_counters',
  { key: text().primaryKey(), count: integer().notNull(), expiresAt: instantColumn().notNull() },
  (table) => [index().on(table.expiresAt)],
);
