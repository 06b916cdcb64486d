import { searchQuery, searchResultsSchema } from '@yardline/domain/search-results';
import type { Routes } from '../http/routes';
import { searchEverything } from '../models/overview/search';

export const searchRoutes: Routes = async (app) => {
  app.get(
    '/search',
    { schema: { querystring: searchQuery, response: { 200: searchResultsSchema } } },
    (request) => request.transact((tx) => searchEverything(tx, request.query.q)),
  );
};
