import { join } from 'node:path';
import { createServer, loadConfig, type Server, type Settings } from '@scooter/server';
import { startBroker } from '../fleet/broker';
import type { OnClose } from './throwaway';

/**
 * The server's code on the cluster's database, for making riders and reading the books. It takes no
 * requests, runs no jobs and has an empty broker of its own, so it never does a process's work.
 */
export async function openBackstage(
  folder: string,
  settings: Settings,
  onClose: OnClose,
): Promise<Server> {
  const broker = await startBroker(join(folder, 'backstage-broker.json'));
  onClose(() => broker.close());
  const config = loadConfig({ ...settings, MQTT_URL: broker.operatorUrl, LOG_LEVEL: 'silent' });
  const server = await createServer(config);
  onClose(server.close);
  return server;
}
