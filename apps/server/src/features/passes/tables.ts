import type { Currency } from '@scooter/core';
import type { Pass } from '@scooter/core/api';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns';
import { centsColumn, ownerColumns } from '../ledger/tables';

const durationColumn = () => integer().$type<Pass['durationHours']>().notNull();

export const passOffers = pgTable(
  'pass_offers',
  {
    currency: text().$type<Currency>().notNull(),
    durationHours: durationColumn(),
    priceCents: centsColumn(),
    active: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.durationHours] })],
);

/** A pass shares its id with its purchase. */
export const passes = pgTable(
  'passes',
  {
    id: uuid().primaryKey(),
    ...ownerColumns(),
    durationHours: durationColumn(),
    priceCents: centsColumn(),
    startAt: instantColumn().notNull(),
    endAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.endAt)],
);
