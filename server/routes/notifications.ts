import { markReadInput, notificationPageSchema, notificationQuery } from '@yardline/domain/notification';
import { answerNothing, NO_CONTENT, type Routes } from '../http/routes';
import { listNotifications, markRead } from '../models/activity/notification';

export const notificationRoutes: Routes = async (app) => {
  app.get(
    '/notifications',
    { schema: { querystring: notificationQuery, response: { 200: notificationPageSchema } } },
    (request) => request.transact((tx) => listNotifications(tx, request.query)),
  );

  app.post(
    '/notifications/read',
    { schema: { body: markReadInput.nullish(), response: NO_CONTENT } },
    (request, reply) =>
      answerNothing(
        reply,
        request.transact((tx) => markRead(tx, request.body?.ids)),
      ),
  );
};
