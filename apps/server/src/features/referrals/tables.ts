import type { Currency } from '@scooter/core';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn } from '../../platform/database/columns';
import { centsColumn, ownerColumns } from '../ledger/tables';
import { users } from '../riders/tables';

export const referralRewards = pgTable('referral_rewards', {
  currency: text().$type<Currency>().primaryKey(),
  rewardCents: centsColumn(),
});

/** Each licence's first paid trip, referred or not. It outlives the account, so there is only one. */
export const firstFares = pgTable(
  'first_fares',
  {
    id: idColumn(),
    ...ownerColumns(),
    licenceFingerprint: text().notNull().unique(),
    /** Null when nobody earned a reward. */
    referrerId: uuid().references(() => users.id),
    rewardCents: centsColumn(),
    isReferrerDue: boolean().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId),
    index().on(table.referrerId),
    index('first_fares_due')
      .on(table.id)
      .where(sql`${table.isReferrerDue}`),
  ],
);
