import {
  organisationChoicesSchema,
  organisationPatch,
  organisationQuery,
  organisationSchema,
} from '@yardline/domain/organisation';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import {
  editOrganisation,
  listOrganisations,
  organisationChoices,
  readOrganisation,
} from '../models/accounts/organisation';

export const organisationRoutes: Routes = async (app) => {
  serveResource(app, '/organisations', {
    record: organisationSchema,
    list: [organisationQuery, listOrganisations],
    read: readOrganisation,
    edit: [organisationPatch, editOrganisation],
  });

  // In a transaction only to check the session, as every other call does.
  app.get('/organisations/choices', { schema: { response: { 200: organisationChoicesSchema } } }, (request) =>
    request.transact(async () => organisationChoices()),
  );
};
