import { changesSchema, sinceQuery } from '@yardline/domain/changes';
import type { Routes } from '../http/routes';
import { readChanges, type PollPosition } from '../models/overview/changes';

export const changeRoutes: Routes = async (app, { cursors }) => {
  app.get(
    '/changes',
    { schema: { querystring: sinceQuery, response: { 200: changesSchema } } },
    async (request, reply) => {
      const since = cursors.open<PollPosition>('changes', request.query.since);
      const { changes, position } = await request.transact((tx) => readChanges(tx, since));
      // A page cannot take photos out of the browser's own cache.
      if (changes.lost_photos) reply.header('clear-site-data', '"cache"');
      return { ...changes, cursor: cursors.seal('changes', position) };
    },
  );
};
