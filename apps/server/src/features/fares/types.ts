import type { Currency } from '@scooter/core';
import type { Trip } from '@scooter/core/api';
import type { Db } from '../../platform';

export interface Fare {
  tripId: string;
  userId: string;
  currency: Currency;
  costCents: number;
}

export interface FareRefund {
  tripId: string;
  amountCents: number;
  /** A second refund under the same key does nothing. */
  key: string;
}

export interface FareDescription {
  creditUsedCents: number;
  /** The whole charge, with whatever was brought forward. */
  cardChargeCents: number;
  payment: NonNullable<Trip['payment']>;
}

export interface Fares {
  /** Call once, in the trip's closing transaction, with the rider locked. A free trip is fine. */
  bill(tx: Db, fare: Fare): Promise<void>;
  /** Call after the commit. It never throws and waits only briefly; a job finishes the rest. */
  collect(tripId: string): Promise<void>;
  /** Has an entry for each of these trips that was billed. */
  describe(db: Db, tripIds: string[]): Promise<Map<string, FareDescription>>;
  /**
   * Call with the rider locked, and `collect` after the commit to send the card's part at once.
   * Refuses more than is left to refund.
   */
  refund(tx: Db, refund: FareRefund): Promise<void>;
}
