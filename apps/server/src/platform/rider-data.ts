import type { Tx } from './database/transactions';

/** A module's part in exporting and deleting a rider. Deletion calls all of them in one transaction. */
export interface RiderDataHolder {
  /** The key of this part in the export. */
  name: string;
  /** Before the transaction: passes deadlines that no job has come to yet. */
  catchUp?(userId: string): Promise<void>;
  /** Throws the refusal if the account cannot go yet. */
  checkDeletable?(tx: Tx, userId: string): Promise<void>;
  /** A list that may be too large to hold at once comes in pages, none of them empty. */
  export?(tx: Tx, userId: string): Promise<unknown> | AsyncIterable<object[]>;
  /** Work on outside services is staged here, for a sweep to carry out. */
  erase?(tx: Tx, userId: string): Promise<void>;
}

/** In the order that modules started, so a holder comes after those it depends on. */
export type RiderData = Set<RiderDataHolder>;
