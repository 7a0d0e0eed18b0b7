import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';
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

/** Stands for these fields of a row in a prepared write. `valuesOf` fills them in. */
export function placeholdersFor<Field extends string>(fields: Field[]): Record<Field, SQL> {
  const entries = fields.map((field) => [field, sql`${sql.placeholder(field)}`]);
  return Object.fromEntries(entries) as Record<Field, SQL>;
}

/** Drizzle's own placeholders would also encode a null, which stores a JSON null or throws. */
export function valuesOf(table: Table, row: object): Record<string, unknown> {
  const columns = getTableColumns(table);
  return Object.fromEntries(
    Object.entries(row).map(([field, value]) => [
      field,
      value === null ? null : columns[field]?.mapToDriverValue(value),
    ]),
  );
}
