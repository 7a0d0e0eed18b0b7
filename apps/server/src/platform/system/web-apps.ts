import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { paths } from '../../paths';
import { refuse } from '../refusal';

const HASHED_NAME = /[.-][\w-]{8,32}(@\dx)?\.\w+(\.br|\.gz)?$/;
const HASHED_FOLDER = /[\\/](assets|_expo)[\\/]/;

export async function serveWebApps(app: FastifyInstance): Promise<void> {
  await serveWebApp(app, '/app', paths.riderApp);
  await serveWebApp(app, '/office', paths.backOffice);
}

async function serveWebApp(app: FastifyInstance, prefix: string, root: string): Promise<void> {
  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
        setHeaders(reply, path) {
          const isHashed = HASHED_FOLDER.test(path) && HASHED_NAME.test(path);
          void reply.header(
            'cache-control',
            isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      // A path with no extension is one of the app's own screens.
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || /\.\w+(\?|$)/.test(request.url)) throw refuse.not_found();
        return request.url === prefix ? reply.redirect(`${prefix}/`) : reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}
