import type { Db } from './database/types';

/** A feature's part in exporting and deleting a rider. Deletion calls all of them in one transaction. */
export interface RiderDataHolder {
  /** The key of this feature's part in the export. */
  name: string;
  /** Before the transaction: passes deadlines that no job has come to yet. */
  catchUp?(userId: string): Promise<void>;
  /** Throws the refusal if the account cannot go yet. */
  checkDeletable?(tx: Db, userId: string): Promise<void>;
  /** A list that may be too large to hold at once comes in pages, none of them empty. */
  export?(tx: Db, userId: string): Promise<unknown> | AsyncIterable<object[]>;
  /** Work on outside services is staged here, for a sweep to carry out. */
  erase(tx: Db, userId: string): Promise<void>;
}

/** In the order that features were built, so a holder comes after those it depends on. */
export type RiderData = Set<RiderDataHolder>;
