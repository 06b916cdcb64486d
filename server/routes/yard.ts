import { yardSchema } from '@yardline/domain/yard';
import * as z from 'zod';
import type { Routes } from '../http/routes';
import { readYard } from '../models/handovers/yard';

export const yardRoutes: Routes = async (app) => {
  app.get('/yard', { schema: { response: { 200: yardSchema, 304: z.void() } } }, async (request, reply) => {
    const held = request.headers['if-none-match'] ?? '';
    const { tag, yard } = await request.transact((tx) =>
      readYard(tx, (current) => held.includes(`"${current}"`)),
    );
    return reply
      .header('etag', `W/"${tag}"`)
      .code(yard ? 200 : 304)
      .send(yard);
  });
};
