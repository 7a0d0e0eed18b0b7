import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  inThrowawayFolder,
  startMosquitto,
  startPostgres,
  startSeaweed,
} from '@scooter/sandbox/services';

const given = process.argv.slice(2);

async function passes(args: string[], env: Record<string, string>): Promise<boolean> {
  const vitest = spawn('npx', ['vitest', 'run', ...args], {
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const [code] = await once(vitest, 'exit');
  return code === 0;
}

const services = await inThrowawayFolder(async (folder, onClose) => {
  const seaweed = await startSeaweed(folder);
  onClose(() => seaweed.daemon.kill());
  const postgres = await startPostgres(folder);
  onClose(() => postgres.daemon.kill());
  const mosquitto = await startMosquitto(folder);
  onClose(() => mosquitto.daemon.kill());
  const env = {
    TEST_DATABASE_URL: postgres.url,
    TEST_MQTT_URL: mosquitto.url,
    TEST_S3_SETTINGS: JSON.stringify(seaweed.settings),
  };
  return { env };
});

// Given paths, only the tests under them run.
const runs =
  given.length > 0
    ? [['--project=node', '--project=services', ...given]]
    : [['--project=node', 'apps/server'], ['--project=services']];
for (const args of runs) if (!(await passes(args, services.env))) process.exitCode = 1;
await services.close();
