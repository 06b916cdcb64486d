import { createHash } from 'node:crypto';
import type { FastifyInstance, FastifyReply } from 'fastify';

const TAG_CHARACTERS = 16;

export const isJson = (reply: FastifyReply): boolean =>
  String(reply.getHeader('content-type')).startsWith('application/json');

/** Gives each JSON read an ETag, and answers 304 to a caller that holds it. It saves bytes, and none of the work. */
export function answerUnchangedWith304(app: FastifyInstance): void {
  app.addHook('onSend', (request, reply, payload, done) => {
    const isWhole = typeof payload === 'string' || Buffer.isBuffer(payload);
    const isRead = request.method === 'GET' && reply.statusCode === 200 && isJson(reply);
    // A call with `since` has a cursor for the same purpose.
    if (!isWhole || !isRead || reply.hasHeader('etag') || 'since' in Object(request.query))
      return done(null, payload);
    const tag = `"${createHash('sha1').update(payload).digest('base64url').slice(0, TAG_CHARACTERS)}"`;
    reply.header('etag', `W/${tag}`);
    if (!request.headers['if-none-match']?.includes(tag)) return done(null, payload);
    reply.code(304);
    done(null, null);
  });
}
