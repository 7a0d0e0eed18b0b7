import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/**
 * Claims a row by putting its next attempt off for 1, 2, 4… minutes. The claim is made before the
 * send, so a failure and a crash both need no further write.
 */
export function nextAttempt(attempts: PgColumn, now: Date): { attempts: SQL; dueAt: SQL } {
  return {
    attempts: sql`${attempts} + 1`,
    dueAt: sql`${now.toISOString()}::timestamptz + interval '1 minute' * 2 ^ least(${attempts}, 8)`,
  };
}
