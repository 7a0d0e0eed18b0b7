import { inThrowawayFolder, startPostgres } from '@scooter/sandbox/services';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { isUnreachable } from './errors';
import { openPostgres } from './postgres';

const POOL_SIZE = 2;

const { postgres, db, close } = await inThrowawayFolder(async (folder, onClose) => {
  const postgres = await startPostgres(folder);
  onClose(() => postgres.daemon.kill());
  const database = await openPostgres(postgres.url, POOL_SIZE, pino({ level: 'silent' }));
  onClose(database.close);
  return { postgres, db: database.db };
});
afterAll(close);

const fillPool = (statement) =>
  Promise.allSettled(
    Array.from({ length: POOL_SIZE }, () => db.transaction((tx) => tx.execute(statement))),
  );
const outcomes = async (statement) =>
  (await fillPool(statement)).map(({ reason }) => (reason ? isUnreachable(reason) : 'done'));

it('gets back the connections whose transactions could not begin', async () => {
  await fillPool(sql`select 1`);
  const thaw = await postgres.freeze();
  onTestFinished(thaw);
  expect(await outcomes(sql`select 1`)).toEqual([true, true]);
  thaw();
  await expect.poll(() => outcomes(sql`select 1`)).toEqual(['done', 'done']);
});

it('lets slow queries finish, and turns away one that waits too long for a connection', async () => {
  const slow = outcomes(sql`select pg_sleep(8)`);
  await expect(db.execute(sql`select 1`)).rejects.toSatisfy(isUnreachable);
  expect(await slow).toEqual(['done', 'done']);
});
