import { sinceQuery } from '@yardline/domain/changes';
import { wholeYardSchema, yardChangesSchema } from '@yardline/domain/snapshot-changes';
import * as z from 'zod';
import type { Cursors } from '../auth/cursors';
import type { Routes } from '../http/routes';
import { readYard, type YardPosition } from '../models/handovers/yard-changes';

const response = { 200: z.union([wholeYardSchema, yardChangesSchema]), 304: z.void() };

/** The digests are no secret, and would be a third longer if they were sealed too. */
function cursorOf(cursors: Cursors, { pickupDigests, ...position }: YardPosition): string {
  return `${cursors.seal('yard', position)}.${pickupDigests}`;
}

function openCursor(cursors: Cursors, cursor = ''): YardPosition | undefined {
  const [sealed, pickupDigests = ''] = cursor.split('.');
  const position = cursors.open<Omit<YardPosition, 'pickupDigests'>>('yard', sealed);
  return position && { ...position, pickupDigests };
}

export const yardRoutes: Routes = async (app, { cursors }) => {
  app.get('/yard', { schema: { querystring: sinceQuery, response } }, async (request, reply) => {
    const held = request.headers['if-none-match'] ?? '';
    const since = openCursor(cursors, request.query.since);
    const { position, tag, yard } = await request.transact((tx) =>
      readYard(tx, since, (current) => held.includes(`"${current}"`)),
    );
    if (tag) reply.header('etag', `W/"${tag}"`);
    return reply.code(yard ? 200 : 304).send(yard && { ...yard, cursor: cursorOf(cursors, position) });
  });
};
