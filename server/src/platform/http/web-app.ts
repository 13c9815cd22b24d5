import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './refusals';

/** Serves the app's web build under /app/. Its routes exist only in the browser, so each gets the one page. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  await app.register(
    async (web) => {
      await web.register(serveStatic, {
        root,
        dotfiles: 'allow',
        cacheControl: false,
        setHeaders(reply, path) {
          const hashed = /[.-][0-9a-f]{32}\b/.test(path);
          void reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
        },
      });
      web.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || /^[^?]*\.\w+(\?|$)/.test(request.url)) throw notFound('file');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
