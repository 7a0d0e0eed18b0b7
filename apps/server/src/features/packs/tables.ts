import type { Currency } from '@scooter/core';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn } from '../../platform/database/columns';
import { centsColumn } from '../ledger/tables';

/** A pack's amounts never change, so a purchase that settles late gets what was offered. */
export const packs = pgTable('packs', {
  id: idColumn(),
  priceCents: centsColumn(),
  bonusCents: centsColumn(),
  currency: text().$type<Currency>().notNull(),
  active: boolean().notNull().default(true),
});
