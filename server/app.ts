import type { AddressInfo } from 'node:net';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { LIMITS } from '@yardline/domain/limits';
import fastify, { LogController, type FastifyInstance, type FastifySerializerCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import pino from 'pino';
import type * as z from 'zod';
import { Accounts } from './auth/accounts';
import { Cursors } from './auth/cursors';
import { Tokens } from './auth/tokens';
import { inviteUrl, publicUrlOf, type Config } from './config';
import type { Database } from './db/database';
import { requireSignIn } from './http/authenticate';
import { answerError } from './http/errors';
import { givingWay } from './http/give-way';
import { closeIdleConnections } from './http/idle-connections';
import { acceptEmptyJson } from './http/json-body';
import { describeApi } from './http/openapi';
import type { Services } from './http/routes';
import { addSecurityHeaders } from './http/security-headers';
import { serializeAnswer } from './http/serialize';
import { answerUnchangedWith304 } from './http/unchanged';
import { serveWebApp } from './http/web-app';
import { picturesFrom } from './media/photo-files';
import type { MediaStore } from './media/store';
import { OPEN_ROUTES, SIGNED_IN_ROUTES } from './routes';
import { onOtherThreads } from './threads/pool';

/** Log lines are written in batches, within 200 ms and at exit, because a write for each slows every request. */
const LOG_BUFFER = { sync: false, minLength: 8192, periodicFlush: 200 };
const SMALL_ANSWER_BYTES = 128 * 1024;

export interface Store {
  database: Database;
  media: MediaStore;
  signingKey: Buffer;
}

export interface AppOptions extends Pick<Config, 'host' | 'port' | 'publicUrl' | 'trustProxy' | 'logLevel'> {
  /** Lets tests check each answer against its schema. In production, the types do that. */
  serializer?: (route: { schema: z.ZodType }) => typeof serializeAnswer;
  /** Where long tasks run. A thread needs the built server, which tests of the source do not have. */
  tasks?: typeof onOtherThreads;
}

export interface RunningApp {
  app: FastifyInstance;
  services: Services;
  url: string;
}

export async function startApp(
  { database, media, signingKey }: Store,
  options: AppOptions,
): Promise<RunningApp> {
  const app = fastify({
    logger: { level: options.logLevel, stream: pino.destination(LOG_BUFFER) },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    exposeHeadRoutes: false,
    frameworkErrors: answerError,
  });
  const url = (): string => publicUrlOf({ ...options, port: (app.server.address() as AddressInfo).port });
  const tokens = new Tokens(signingKey);
  const services: Services = {
    accounts: new Accounts(database, tokens),
    cursors: new Cursors(signingKey),
    media,
    runTask: (options.tasks ?? onOtherThreads)(picturesFrom(media)),
    step: givingWay(app.server),
    linkTo: (token) => inviteUrl(url(), token),
    ping: database.ping,
    afterBulkWrite: database.afterBulkWrite,
  };

  closeIdleConnections(app.server);
  acceptEmptyJson(app);
  app.setValidatorCompiler(validatorCompiler);
  // Fastify also takes bytes, though its types name only text.
  app.setSerializerCompiler(
    (options.serializer ?? (() => serializeAnswer)) as FastifySerializerCompiler<z.ZodType>,
  );
  app.setErrorHandler(answerError);
  app.addHook('onResponse', (request, reply, done) => {
    // Without the query string, which holds what people searched for.
    const [path] = request.url.split('?');
    request.log.info({
      method: request.method,
      path,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  addSecurityHeaders(app);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    // Small answers are compressed at once, so that they do not wait behind photos in the thread pool.
    syncThreshold: SMALL_ANSWER_BYTES,
    globalDecompression: false,
  });
  await app.register(multipart);
  await describeApi(app);
  await serveWebApp(app);

  for (const routes of OPEN_ROUTES) await app.register(routes, services);
  await app.register(async (signedIn) => {
    requireSignIn(signedIn, database, tokens);
    answerUnchangedWith304(signedIn);
    for (const routes of SIGNED_IN_ROUTES) await signedIn.register(routes, services);
  });

  await app.listen({ host: options.host, port: options.port });
  return { app, services, url: url() };
}
