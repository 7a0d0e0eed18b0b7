import { integer } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns';

/** For a row that stands for a call to Stripe. `dueAt` is null once nothing is left to do. */
export const retryColumns = () => ({
  dueAt: instantColumn(),
  attempts: integer().notNull().default(0),
});
