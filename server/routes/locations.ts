import { pageQuery } from '@yardline/domain/fields';
import { locationInput, locationPatch, locationSchema } from '@yardline/domain/organisation';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import {
  addLocation,
  deleteLocation,
  editLocation,
  listLocations,
  readLocation,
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
};
