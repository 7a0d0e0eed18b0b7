import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_DIR = fileURLToPath(new URL('..', import.meta.url));

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's CLI with no network and no telemetry. */
export function expo(args, { env, stdout = 'inherit' } = {}) {
  return execFileSync(process.execPath, [cli, ...args], {
    cwd: APP_DIR,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', stdout, 'inherit'],
    encoding: 'utf8',
  });
}
