import type { FastifyInstance, FastifyReply } from 'fastify';
import helmet from 'helmet';
import { isJson } from './unchanged';

// Helmet itself, because its Fastify plugin builds the whole policy anew for each request.
const allHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  },
});
const noSniff = helmet.noSniff();

/** No browser opens such an answer as a page or embeds it, because neither can send a token. */
function isSignedInData(reply: FastifyReply): boolean {
  const isData = isJson(reply) || reply.statusCode === 304;
  return Boolean(reply.request.sessionId) && isData && !reply.hasHeader('content-disposition');
}

/** Every answer gets all the headers, except signed-in data, where they would be a third of what a phone receives. */
export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onSend', (request, reply, payload, done) => {
    (isSignedInData(reply) ? noSniff : allHeaders)(request.raw, reply.raw, () => done(null, payload));
  });
}
