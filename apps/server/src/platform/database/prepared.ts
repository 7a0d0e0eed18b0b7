import type { Db } from './types';

/**
 * A query that is built once for each connection rather than for each call, in a transaction or out
 * of one. Building a query costs this process more than running it, and PostgreSQL too plans a
 * named one only once. `sql.placeholder` marks its values, and the name must be unique.
 */
export function prepared<Statement>(
  name: string,
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  const bySession = new WeakMap<object, Statement>();
  return (db) => {
    const { session } = db._;
    const statement = bySession.get(session) ?? build(db).prepare(name);
    bySession.set(session, statement);
    return statement;
  };
}
