import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { SERVER_TIME_HEADER } from '@scooter/core';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import { commonRefusals } from '../common-refusals';
import type { Config } from '../config';
import { sendFailure } from './failures';

// Below this, compressing costs the server more than the bytes cost the rider.
const COMPRESS_FROM_BYTES = 32 * 1024;

export async function createApp(
  config: Config,
  clock: Clock,
  log: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    // The stock lines hold addresses and query strings, and so riders' positions.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies ?? false,
    requestTimeout: 120_000,
    frameworkErrors: sendFailure,
  });
  // Bodies stay bytes until a route asks: a webhook's signature and a file import both need them so.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  await app.register(multipart);
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.header('x-content-type-options', 'nosniff').header('cache-control', 'no-store');
    done();
  });
  app.addHook('onSend', (_request, reply, payload, done) => {
    void reply.header(SERVER_TIME_HEADER, clock.now().toISOString());
    done(null, payload);
  });
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) =>
    sendFailure(commonRefusals.not_found(), request, reply),
  );
  return app;
}
