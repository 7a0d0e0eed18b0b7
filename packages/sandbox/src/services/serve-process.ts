import { join } from 'node:path';
import type { Settings } from '@scooter/server';
import type { Gateway } from '../fleet/teltonika/modem';
import { Client } from '../testing/client';
import { Daemon } from './daemon';
import { freePort, LOOPBACK } from './ports';

interface Addresses {
  port: number;
  metricsPort: number;
  /** Undefined if it runs no Teltonika gateway. */
  gatewayPort: number | undefined;
}

/** One `serve` process. It keeps its ports when it is started again. */
export class ServeProcess extends Daemon {
  readonly url: string;
  readonly metricsUrl: string;
  readonly gateway: Gateway | undefined;

  static async create(cli: string, folder: string, settings: Settings): Promise<ServeProcess> {
    const gatewayPort = settings.TELTONIKA_NETWORKS ? await freePort() : undefined;
    const addresses = { port: await freePort(), metricsPort: await freePort(), gatewayPort };
    return new ServeProcess(cli, folder, settings, addresses);
  }

  private constructor(
    cli: string,
    folder: string,
    settings: Settings,
    { port, metricsPort, gatewayPort }: Addresses,
  ) {
    const url = `http://${LOOPBACK}:${port}`;
    super({
      command: process.execPath,
      args: [cli, 'serve'],
      env: {
        TELTONIKA_PORT: gatewayPort?.toString(),
        ...settings,
        PORT: String(port),
        METRICS_PORT: String(metricsPort),
      },
      logFile: join(folder, `serve-${port}.log`),
      isReady: async () => (await new Client(url).send('GET /health')).status === 200,
    });
    this.url = url;
    this.gateway = gatewayPort ? { host: LOOPBACK, port: gatewayPort } : undefined;
    this.metricsUrl = `http://${LOOPBACK}:${metricsPort}/metrics`;
  }

  /** Calls this process as that rider or member of staff, or as nobody. */
  as(caller?: { token?: string }): Client {
    return new Client(this.url, caller?.token);
  }
}
