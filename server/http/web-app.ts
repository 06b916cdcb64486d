import { basename, extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_DIRECTORY } from '../paths';
import { ApiError } from '../api-error';

/** The build puts a hash of their content in these files' names. */
const HASHED = /[\\/](_expo[\\/]static|assets)[\\/]/;

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_DIRECTORY,
    prefix: '/app/',
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => {
      const isHashed = HASHED.test(path.slice(WEB_DIRECTORY.length - 1));
      response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      // The worker also answers for "/" when there is no signal.
      if (basename(path).startsWith('sw.js')) response.setHeader('service-worker-allowed', '/');
    },
  });
  for (const path of ['/', '/app'])
    app.get(path, { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));

  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen = request.method === 'GET' && path.startsWith('/app/') && !extname(path);
    if (isScreen) return reply.sendFile('index.html');
    throw new ApiError('not_found', `There is nothing at ${request.method} ${path}`);
  });
}
