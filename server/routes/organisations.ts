import { organisationPatch, organisationQuery, organisationSchema } from '@yardline/domain/organisation';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import { editOrganisation, listOrganisations, readOrganisation } from '../models/accounts/organisation';

export const organisationRoutes: Routes = async (app) => {
  serveResource(app, '/organisations', {
    record: organisationSchema,
    list: [organisationQuery, listOrganisations],
    read: readOrganisation,
    edit: [organisationPatch, editOrganisation],
  });
};
