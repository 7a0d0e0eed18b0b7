import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  installBundle,
  postgresProgram,
  run,
  ServeProcess,
  startPostgres,
  startWorld,
  type World,
} from '@scooter/sandbox/services';
import { postingTo } from '@scooter/sandbox/stripe';
import writeFileAtomically from 'write-file-atomic';
import { ADMIN_EMAIL, FULL_RANGE_KM, type Install } from './installation';

const DUMP = 'database.dump';
const VEHICLES = 'vehicles.json';
const STRIPE = 'stripe.jsonl';
const SECRET_KEY = 'not-a-secret-and-only-for-upgrade-tests';
const PINNED_CLOCK = new URL('pinned-clock.js', import.meta.url);

type SimulatedVehicle = NonNullable<ReturnType<World['simulator']['get']>>;
type KeptVehicle = SimulatedVehicle['condition'] & { id: string };

/** `serve` on PostgreSQL and Mosquitto. Its database is dumped and restored as in a backup. */
export const installServe: Install = async (folder, frozenAt, onClose) => {
  const at = (name: string): string => join(folder, name);
  const cli = await installBundle(folder);
  const postgres = await startPostgres(folder);
  onClose(() => postgres.daemon.kill());
  const given = { DATABASE_URL: postgres.url, SECRET_KEY };
  const world = await startWorld(folder, given, onClose, { frozenAt, stripeJournal: at(STRIPE) });
  const { clock, messages, simulator, stripe } = world;

  const reporting = new Set<string>();
  simulator.on('reported', (id) => reporting.add(id));
  if (existsSync(at(DUMP))) {
    const flags = ['--no-owner', '--single-transaction', `--dbname=${postgres.url}`];
    await run(postgresProgram('pg_restore'), [...flags, at(DUMP)]);
    for (const vehicle of JSON.parse(await readFile(at(VEHICLES), 'utf8')) as KeptVehicle[])
      simulator.add({ ...vehicle, fullRangeKm: FULL_RANGE_KM });
  }

  const env = {
    ...world.settings,
    NODE_OPTIONS: `--import=${PINNED_CLOCK.href}`,
    PINNED_CLOCK_FILE: at('now-ms'),
  };
  const shareClock = (): Promise<void> =>
    writeFileAtomically(env.PINNED_CLOCK_FILE, String(clock.now().getTime()));
  const command = async (...args: string[]): Promise<string> =>
    (await run(process.execPath, [cli, ...args], { env })).stdout;

  await shareClock();
  const serve = await ServeProcess.create(cli, folder, env);
  onClose(() => serve.kill());
  await serve.start();
  stripe.webhooks.target = postingTo([`${serve.url}/webhooks/stripe`]);

  return {
    url: serve.url,
    clock,
    messages,
    simulator,
    stripe,
    async advance(seconds) {
      clock.skip(seconds * 1000);
      await shareClock();
      await simulator.catchUp();
      await simulator.drain();
    },
    createAdministrator: async () => void (await command('create-admin', ADMIN_EMAIL, 'Ada Admin')),
    async stop() {
      await stripe.webhooks.idle();
      await serve.stop();
      const flags = ['--format=custom', `--file=${at(DUMP)}`];
      await run(postgresProgram('pg_dump'), [...flags, postgres.url]);
      const vehicles = [...reporting].map((id) => ({ id, ...simulator.get(id)?.condition }));
      await writeFile(at(VEHICLES), JSON.stringify(vehicles));
      return [DUMP, VEHICLES, STRIPE, 'photos', 'skipped-ms'];
    },
    audit: () => command('audit'),
  };
};
