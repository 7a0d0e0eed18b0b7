import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { EventKind, EventLog, EventSubject, RecordedEvent } from '../event-log';
import type { Db, Drizzle } from './types';

type Work = () => Promise<unknown>;

export interface Tx extends Db {
  /** Adds to the event log, which commits with this transaction. */
  record<Fields extends EventSubject>(kind: EventKind<Fields>, fields: Fields): void;
  /**
   * `transaction` resolves once this has run. A crash can lose it, so it only hastens what a job
   * would do anyway. The same function given twice runs once.
   */
  afterCommit(work: Work): void;
}

interface TransactionOptions {
  mode?: PgTransactionConfig;
  /** For a job whose own run the work after the commit would wait for. */
  leavesFollowUpsToJobs?: boolean;
}

export interface Pool extends Db {
  transaction<Result>(
    work: (tx: Tx) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result>;
}

export function toPool(drizzle: Drizzle, events: EventLog): Pool {
  const begin = drizzle.transaction.bind(drizzle);
  const transaction: Pool['transaction'] = async (work, { mode, leavesFollowUpsToJobs } = {}) => {
    const followUps = new Set<Work>();
    const result = await begin(async (handle) => {
      const recorded: RecordedEvent[] = [];
      const tx: Tx = Object.assign(handle, {
        record: ({ name }, fields) => void recorded.push({ name, fields }),
        afterCommit: (followUp) => void followUps.add(followUp),
      } satisfies Omit<Tx, keyof Db>);
      const done = await work(tx);
      await events.deliver(tx, recorded);
      return done;
    }, mode);
    if (!leavesFollowUpsToJobs) await Promise.all([...followUps].map((followUp) => followUp()));
    return result;
  };
  return Object.assign(drizzle as Db, { transaction });
}
