import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { paths } from '@scooter/server';
import { ALL_COMMANDS, ALL_REPORTS } from '@scooter/server/vehicles';
import { globSync } from 'tinyglobby';
import { Daemon } from './daemon';
import { accepts, freePort, LOOPBACK } from './ports';
import { findProgram, run } from './programs';

const DEPLOYED = join(paths.packageRoot, 'deploy/mosquitto');

export interface Mosquitto {
  /** With the account that deploy/mosquitto/setup.sh makes for server processes. */
  url: string;
  /** With an account that may act as any vehicle, for the simulator. */
  fleetUrl: string;
  daemon: Daemon;
}

export async function startMosquitto(folder: string): Promise<Mosquitto> {
  const command = findProgram('mosquitto', 'Run: apt-get install mosquitto', ['/usr/sbin']);
  const port = await freePort();
  const password = randomUUID();
  const accountsFile = join(folder, 'dynamic-security.json');
  const configFile = join(folder, 'mosquitto.conf');
  await run('mosquitto_ctrl', ['dynsec', 'init', accountsFile, 'admin', password]);
  await writeFile(configFile, await localConfig(port, accountsFile));

  const daemon = new Daemon({
    command,
    args: ['-c', configFile],
    logFile: join(folder, 'mosquitto.log'),
    isReady: () => accepts(port),
  });
  await daemon.start();
  await addAccounts(port, password);
  const urlOf = (username: string): string => `mqtt://${username}:${password}@${LOOPBACK}:${port}`;
  return { url: urlOf('server'), fleetUrl: urlOf('fleet'), daemon };
}

/** The deployed file, with this machine's paths and one loopback listener. */
async function localConfig(port: number, accountsFile: string): Promise<string> {
  const [plugin] = globSync('{,*/}mosquitto_dynamic_security.so', {
    cwd: '/usr/lib',
    absolute: true,
  });
  const kept = (await readFile(join(DEPLOYED, 'mosquitto.conf'), 'utf8'))
    .split('\n')
    .filter((line) => !/^(plugin|listener|certfile|keyfile)/.test(line));
  return [
    ...kept,
    `user ${userInfo().username}`,
    `plugin ${plugin}`,
    `plugin_opt_config_file ${accountsFile}`,
    `listener ${port} ${LOOPBACK}\n`,
  ].join('\n');
}

async function addAccounts(port: number, password: string): Promise<void> {
  const given = { BROKER_HOST: LOOPBACK, BROKER_PORT: String(port) };
  await run('bash', [join(DEPLOYED, 'setup.sh')], {
    env: { ...process.env, ...given, ADMIN_PASSWORD: password, SERVER_PASSWORD: password },
  });
  const asAdmin = ['-h', LOOPBACK, '-p', String(port), '-u', 'admin', '-P', password, 'dynsec'];
  for (const command of [
    ['createRole', 'fleet'],
    ['addRoleACL', 'fleet', 'subscribeLiteral', ALL_COMMANDS, 'allow'],
    ['addRoleACL', 'fleet', 'publishClientSend', ALL_REPORTS, 'allow'],
    ['createClient', 'fleet', '-p', password],
    ['addClientRole', 'fleet', 'fleet'],
  ]) {
    await run('mosquitto_ctrl', [...asAdmin, ...command]);
  }
}
