import type { Currency, Language } from '@scooter/core';
import type { Pass } from '@scooter/core/api';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { centsColumn, idColumn, instantColumn } from '../../platform/database/columns';
import { users } from '../identity/tables';

/** A pack's amounts never change, so a purchase that settles late gets what was offered. */
export const packs = pgTable('packs', {
  id: idColumn(),
  priceCents: centsColumn(),
  bonusCents: centsColumn(),
  currency: text().$type<Currency>().notNull(),
  active: boolean().notNull().default(true),
});

export const promotions = pgTable(
  'promotions',
  {
    id: idColumn(),
    code: text().notNull().unique(),
    title: text().notNull(),
    /** A language that is left out gets `title`. */
    titles: jsonb().$type<Partial<Record<Language, string>>>().notNull().default({}),
    creditCents: centsColumn(),
    currency: text().$type<Currency>().notNull(),
    validFrom: instantColumn().notNull(),
    validTo: instantColumn().notNull(),
    maxUsesPerUser: integer().notNull(),
    publishedAt: instantColumn(),
    notifiedAt: instantColumn(),
  },
  (table) => [index().on(table.validTo).where(isNotNull(table.publishedAt))],
);

export const redemptions = pgTable(
  'redemptions',
  {
    /** The request's key. */
    id: uuid().primaryKey(),
    promotionId: uuid()
      .notNull()
      .references(() => promotions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Outlives the account. Null until the rider has an approved licence. */
    licenceFingerprint: text(),
  },
  (table) => [index().on(table.userId), index().on(table.promotionId, table.licenceFingerprint)],
);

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

export const passOffers = pgTable(
  'pass_offers',
  {
    currency: text().$type<Currency>().notNull(),
    durationHours: integer().$type<Pass['durationHours']>().notNull(),
    priceCents: centsColumn(),
    active: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.durationHours] })],
);

/** A currency with no row has best price on. The upgrade from 1.0 turned every one off. */
export const bestPriceOffers = pgTable('best_price_offers', {
  currency: text().$type<Currency>().primaryKey(),
  isOn: boolean().notNull(),
});
