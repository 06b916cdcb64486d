import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Tokens } from '../auth/tokens';
import type { Database } from '../db/database';
import type { Tx } from '../db/transaction';
import { signedOut } from '../api-error';

declare module 'fastify' {
  interface FastifyRequest {
    sessionId: string;
    /** One short transaction under the caller's policies, read-only for a GET. Do nothing slow inside. */
    transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  }
}

/** Every route registered on `app` from here on needs a bearer token. */
export function requireSignIn(app: FastifyInstance, database: Database, tokens: Tokens): void {
  app.decorateRequest('sessionId', '');
  app.decorateRequest('transact', function <
    Result,
  >(this: FastifyRequest, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return database.asUser(this.sessionId, this.method === 'GET' ? 'read' : 'write', work);
  });
  app.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const sessionId = token && (await tokens.sessionOf(token));
    if (!sessionId) throw signedOut();
    request.sessionId = sessionId;
    reply.header('cache-control', 'no-store');
  });
}
