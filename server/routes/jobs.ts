import { sinceQuery } from '@yardline/domain/changes';
import { partOf } from '@yardline/domain/list-parts';
import { jobChangesSchema, wholeJobsSchema } from '@yardline/domain/snapshot-changes';
import * as z from 'zod';
import type { Routes } from '../http/routes';
import { readJobs } from '../models/handovers/jobs';
import { changedParts, digestParts } from '../models/handovers/part-digests';

const response = { 200: z.union([jobChangesSchema, wholeJobsSchema]), 304: z.void() };

export const jobRoutes: Routes = async (app) => {
  app.get('/jobs', { schema: { querystring: sinceQuery, response } }, async (request, reply) => {
    const { items, truncated } = await request.transact(readJobs);
    const cursor = digestParts([items], ({ id }) => id);
    const parts = changedParts(request.query.since, cursor);
    if (parts)
      return { cursor, truncated, parts, items: items.filter(({ id }) => parts.includes(partOf(id))) };

    const tag = `"${cursor}${Number(truncated)}"`;
    const isHeld = request.headers['if-none-match']?.includes(tag);
    return reply
      .header('etag', `W/${tag}`)
      .code(isHeld ? 304 : 200)
      .send(isHeld ? undefined : { cursor, truncated, items });
  });
};
