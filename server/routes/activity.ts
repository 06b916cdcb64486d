import { activityQuery, activitySchema } from '@yardline/domain/activity';
import { pageOf } from '@yardline/domain/fields';
import type { Routes } from '../http/routes';
import { listActivity } from '../models/activity/activity';

export const activityRoutes: Routes = async (app) => {
  app.get(
    '/activity',
    { schema: { querystring: activityQuery, response: { 200: pageOf(activitySchema) } } },
    (request) => request.transact((tx) => listActivity(tx, request.query)),
  );
};
