import type { FastifyInstance } from 'fastify';
import { Histogram, type Registry } from 'prom-client';
import { SECOND_MS } from '../clock';

/**
 * Counts and logs each request under its route's pattern. The path, query and caller's address are
 * left out, since they hold riders' ids and positions.
 */
export function observeRequests(app: FastifyInstance, metrics: Registry): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Requests, by route and status',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 25],
    registers: [metrics],
  });
  app.addHook('onResponse', ({ method, routeOptions, log }, reply, done) => {
    const route = routeOptions.url ? `${method} ${routeOptions.url}` : 'other';
    const { statusCode: status, elapsedTime } = reply;
    durations.observe({ route, status }, elapsedTime / SECOND_MS);
    // Every open app reads once a second, which would bury all else.
    const level = method === 'GET' && status < 400 ? 'debug' : 'info';
    log[level]({ route, status, ms: Math.round(elapsedTime) }, 'request');
    done();
  });
}
