import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { paths } from '@scooter/server';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { SECRET_COOKIE } from '../guard';

const PAGE_DIR = join(paths.packageRoot, 'packages/sandbox/dist');
const EQUIP_SCRIPT = '<script>parent.equipPhone?.(window)</script>';

export async function addDemoPage(
  app: FastifyInstance,
  guard: (request: FastifyRequest) => Promise<void>,
  secret: string | undefined,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: PAGE_DIR,
    prefix: '/demo/',
    decorateReply: false,
    suppressWarning: true,
  });

  app.get('/', { onRequest: guard }, async (_request, reply) => {
    if (secret)
      void reply.header(
        'set-cookie',
        `${SECRET_COOKIE}=${secret}; Path=/; HttpOnly; SameSite=Strict`,
      );
    return reply
      .type('text/html; charset=utf-8')
      .send(await readFile(join(PAGE_DIR, 'index.html')));
  });

  // The rider app as it is, but the page that frames it gets to fit a GPS, camera and radio first.
  app.get('/sandbox/phone', { onRequest: guard }, async (_request, reply) => {
    const page = await readFile(join(paths.riderApp, 'index.html'), 'utf8');
    return reply
      .type('text/html; charset=utf-8')
      .send(page.replace('<head>', `<head>${EQUIP_SCRIPT}`));
  });
}
