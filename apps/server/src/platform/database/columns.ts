import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Ids rise with time, so a list pages by its id index alone. */
export const newId = (): string => v7();

export const idColumn = () => uuid().primaryKey().$defaultFn(newId);

export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const centsColumn = () => bigint({ mode: 'number' }).notNull();
