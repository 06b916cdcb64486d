import { subscriptionInput, subscriptionQuery, subscriptionSchema } from '@yardline/domain/notification';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import { listSubscriptions, readSubscription, subscribe, unsubscribe } from '../models/activity/subscription';

export const subscriptionRoutes: Routes = async (app) => {
  serveResource(app, '/subscriptions', {
    record: subscriptionSchema,
    list: [subscriptionQuery, listSubscriptions],
    read: readSubscription,
    create: [subscriptionInput, subscribe],
    remove: unsubscribe,
  });
};
