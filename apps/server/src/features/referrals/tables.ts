import type { Currency } from '@scooter/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn } from '../../platform/database/columns';
import { centsColumn } from '../ledger/tables';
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
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    licenceFingerprint: text().notNull().unique(),
    /** Null when nobody earned a reward. */
    referrerId: uuid().references(() => users.id),
  },
  (table) => [index().on(table.referrerId)],
);
