import { idParams, pageQuery } from '@yardline/domain/fields';
import {
  locationDependentsSchema,
  locationInput,
  locationPatch,
  locationSchema,
} from '@yardline/domain/organisation';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import {
  addLocation,
  deleteLocation,
  editLocation,
  listLocations,
  readLocation,
  readLocationDependents,
} from '../models/accounts/location';

export const locationRoutes: Routes = async (app) => {
  serveResource(app, '/locations', {
    record: locationSchema,
    list: [pageQuery, listLocations],
    read: readLocation,
    create: [locationInput, addLocation],
    edit: [locationPatch, editLocation],
    remove: deleteLocation,
  });

  app.get(
    '/locations/:id/dependents',
    { schema: { params: idParams, response: { 200: locationDependentsSchema } } },
    (request) => request.transact((tx) => readLocationDependents(tx, request.params.id)),
  );
};
