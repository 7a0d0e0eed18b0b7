import { resolve } from 'node:path';
import { startSandbox } from '@scooter/sandbox';
import { closeOnSignal } from './shutdown';

export interface SandboxFlags {
  port: number;
  host: string;
  data: string;
  city?: string[];
}

export async function runSandbox({ port, host, data, city = [] }: SandboxFlags): Promise<void> {
  const { MAP_STYLE_URL, TELTONIKA_PORT = '0' } = process.env;
  const dataDir = resolve(data);
  console.log(`Starting the sandbox, with its data in ${dataDir}`);
  const { url, secret, close } = await startSandbox({
    port,
    host,
    dataDir,
    cityFolders: city,
    settings: { MAP_STYLE_URL, TELTONIKA_PORT },
    report: console.log,
  });
  closeOnSignal(close);
  console.log(`\nReady at ${url}/${secret ? `?secret=${secret}` : ''}`);
  console.log(`  Rider app    ${url}/app/\n  Back office  ${url}/office/`);
  if (secret)
    console.log(`  Secret       ${secret}  (the X-Sandbox-Secret header, for /sandbox/*)`);
}
