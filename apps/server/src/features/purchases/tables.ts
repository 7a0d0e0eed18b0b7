import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, ownerColumns } from '../ledger/tables';
import type { PurchaseKind } from './types';

export const purchases = pgTable('purchases', {
  id: uuid().primaryKey(),
  ...ownerColumns(),
  kind: text().$type<PurchaseKind>().notNull(),
  item: text().notNull(),
  priceCents: centsColumn(),
  status: text({ enum: ['open', 'paid', 'failed'] }).notNull(),
  requestKey: uuid().notNull().unique(),
});
