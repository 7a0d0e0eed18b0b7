import { parseInput, readJson, type Server } from '@scooter/server';
import type { FastifyRequest } from 'fastify';
import type { Host } from './stand-in';

export function createHost(
  server: Server,
  guard: (request: FastifyRequest) => Promise<void>,
): Host {
  return {
    server,
    route(key, schema, handler) {
      const [method, url] = key.split(' ') as [string, string];
      server.app.route<{ Params: Record<string, string> }>({
        method,
        url,
        onRequest: guard,
        async handler(request) {
          const input = parseInput(schema, method === 'GET' ? request.query : readJson(request));
          const answer = await handler({ input, params: request.params });
          server.platform.changes.noteWrite();
          return answer ?? {};
        },
      });
    },
  };
}
