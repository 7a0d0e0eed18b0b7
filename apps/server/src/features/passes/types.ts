import type { Currency } from '@scooter/core';
import type { Db } from '../../platform';

export interface PassPeriod {
  id: string;
  startAt: Date;
  endAt: Date;
}

export interface Passes {
  /** The rider's passes that end after `from`, queued ones included, earliest first. */
  covering(db: Db, userId: string, currency: Currency, from: Date): Promise<PassPeriod[]>;
}
