import { createServer, loadConfig } from '@scooter/server';
import { closeOnSignal } from './shutdown';

export async function runServe(): Promise<void> {
  const config = loadConfig(process.env);
  const server = await createServer(config);
  await server.app.listen(config.listen);
  server.platform.jobs.start();
  closeOnSignal(server.close);
}
