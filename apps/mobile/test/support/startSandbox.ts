import { join } from 'node:path';
import { spawnSandbox } from '../../../../e2e/support/sandbox-process';

const CLI = join(__dirname, '../../../../cli/main.ts');

/** The screens under test talk to the real server. */
export default async function startSandbox() {
  const sandbox = await spawnSandbox([], [process.execPath, '--import', 'tsx', CLI]);
  process.env.SANDBOX_URL = sandbox.url;
  Object.assign(globalThis, { stopSandbox: sandbox.stop });
}
