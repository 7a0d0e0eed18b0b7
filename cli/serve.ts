import { createServer, loadConfig, serveMetrics } from '@scooter/server';
import { closeOnSignal } from './shutdown';

export async function runServe({ check = false }: { check?: boolean }): Promise<void> {
  const config = loadConfig(process.env);
  if (check) return console.error('The settings are complete.');
  const { app, platform, close } = await createServer(config);
  await serveMetrics(platform);
  closeOnSignal(async () => {
    platform.log.info('stopping');
    await close();
  });
  await app.listen(config.listen);
  platform.jobs.start();
}
