import Fastify from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { Platform } from './platform';

/** On a port of their own, so that no mistake in a proxy's rules can publish them. */
export async function serveMetrics(platform: Platform): Promise<void> {
  const { metrics, config } = platform;
  collectDefaultMetrics({ register: metrics });
  const app = Fastify({ forceCloseConnections: true });
  app.get('/metrics', (_request, reply) => {
    void reply.type(metrics.contentType);
    return metrics.metrics();
  });
  platform.onClose(() => app.close());
  await app.listen(config.metrics);
}
