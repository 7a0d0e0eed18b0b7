import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import {
  inThrowawayFolder,
  postgresProgram,
  run,
  ServeProcess,
  startCluster,
  startPostgres,
} from '@scooter/sandbox/services';
import pg from 'pg';
import { afterAll, expect, it } from 'vitest';

const cluster = await startCluster({ processes: 1 });
afterAll(cluster.close);
const scratch = await inThrowawayFolder(async (folder, onClose) => ({ folder, onClose }));
afterAll(scratch.close);

const command = (args, settings) =>
  run(process.execPath, [cluster.cli, ...args], { env: { ...cluster.settings, ...settings } });

async function serveWith(settings) {
  const given = { ...cluster.settings, ...settings };
  const serve = await ServeProcess.create(cluster.cli, scratch.folder, given);
  scratch.onClose(() => serve.kill());
  await serve.start();
  return serve;
}

async function rowsOf(url, query) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
}

it('restores a dump on a new PostgreSQL, and audit names a charge made since', async () => {
  const body = { priceCents: 1000, bonusCents: 100, currency: 'EUR' };
  const params = { id: (await cluster.admin.call('POST /ops/packs', { body })).id };
  const rider = await cluster.rider();
  await rider.call('POST /packs/:id/purchase', { params });
  await cluster.openCity(1);
  // A server in use is many transactions ahead of a new one.
  await rowsOf(cluster.postgres.url, `insert into changes values ('9000000', 'unheard', 'any')`);

  const dump = join(scratch.folder, 'backup.dump');
  await run(postgresProgram('pg_dump'), [
    '--format=custom',
    `--file=${dump}`,
    cluster.postgres.url,
  ]);
  const { url, daemon } = await startPostgres(scratch.folder);
  scratch.onClose(() => daemon.kill());
  const restoreArgs = ['--no-owner', '--single-transaction', `--dbname=${url}`, dump];
  await run(postgresProgram('pg_restore'), restoreArgs);

  const restored = { DATABASE_URL: url };
  expect((await command(['audit'], restored)).stdout).toContain('agrees with Stripe');
  expect(await rowsOf(url, `select from changes where key = 'any'`)).toEqual([]);
  const serve = await serveWith(restored);
  expect((await serve.as(rider).call('GET /wallet')).creditCents).toBe(1100);

  await rider.call('POST /packs/:id/purchase', { params });
  await expect(command(['audit'], restored)).rejects.toMatchObject({
    code: 1,
    stdout: `Charge ${cluster.stripe.charges()[1].id} of 1000 EUR is only at Stripe\n`,
  });
});

it('restores a PGlite folder from a copy made while it was stopped', async () => {
  const [original, copy] = ['original', 'copy'].map((name) => join(scratch.folder, name));
  const first = await serveWith({ DATABASE_URL: '', DATABASE_DIR: original });
  const email = 'ana@example.com';
  await first.as().call('POST /auth/otp', { body: { email } });
  const { code } = cluster.messages.inbox.read(email);
  const rider = await first.as().call('POST /auth/verify', { body: { email, code } });
  await first.stop();

  await cp(original, copy, { recursive: true });
  const second = await serveWith({ DATABASE_URL: '', DATABASE_DIR: copy });
  expect((await second.as(rider).call('GET /me')).email).toBe(email);
});
