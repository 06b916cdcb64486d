import { sinceQuery } from '@yardline/domain/changes';
import { wholeYardSchema, yardChangesSchema } from '@yardline/domain/snapshot-changes';
import * as z from 'zod';
import type { Routes } from '../http/routes';
import { readYard, type YardPosition } from '../models/handovers/yard-changes';

const response = { 200: z.union([wholeYardSchema, yardChangesSchema]), 304: z.void() };

export const yardRoutes: Routes = async (app, { cursors }) => {
  app.get('/yard', { schema: { querystring: sinceQuery, response } }, async (request, reply) => {
    const held = request.headers['if-none-match'] ?? '';
    const since = cursors.open<YardPosition>('yard', request.query.since);
    const { position, tag, yard } = await request.transact((tx) =>
      readYard(tx, since, (current) => held.includes(`"${current}"`)),
    );
    if (tag) reply.header('etag', `W/"${tag}"`);
    return reply.code(yard ? 200 : 304).send(yard && { ...yard, cursor: cursors.seal('yard', position) });
  });
};
