import * as z from 'zod';
import type { Routes } from '../http/routes';

const schema = { security: [], response: { 200: z.object({ status: z.literal('ok') }) } };

export const healthRoutes: Routes = async (app, { ping }) => {
  // NetInfo probes with HEAD.
  app.get('/health', { schema, exposeHeadRoute: true }, async (_, reply) => {
    await ping();
    reply.header('cache-control', 'no-store');
    return { status: 'ok' as const };
  });
};
