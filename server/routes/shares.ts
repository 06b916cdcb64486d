import { shareInput, shareQuery, shareSchema } from '@yardline/domain/share';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import { addShare, listShares, readShare, removeShare } from '../models/orders/share';

export const shareRoutes: Routes = async (app) => {
  serveResource(app, '/shares', {
    record: shareSchema,
    list: [shareQuery, listShares],
    read: readShare,
    create: [shareInput, addShare],
    remove: removeShare,
  });
};
