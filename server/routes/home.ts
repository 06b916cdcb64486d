import { homeCountsSchema } from '@yardline/domain/home';
import type { Routes } from '../http/routes';
import { homeCounts } from '../models/overview/home';

export const homeRoutes: Routes = async (app) => {
  app.get('/home', { schema: { response: { 200: homeCountsSchema } } }, (request) =>
    request.transact(homeCounts),
  );
};
