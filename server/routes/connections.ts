import { inviteToken } from '@yardline/domain/account';
import {
  connectionInput,
  connectionPatch,
  connectionQuery,
  connectionSchema,
  invitedConnectionSchema,
} from '@yardline/domain/organisation';
import { serveResource } from '../http/resource';
import { answerCreated, createdOrRepeated, type Routes } from '../http/routes';
import {
  acceptConnection,
  invitePartner,
  listConnections,
  readConnection,
  revokeConnection,
} from '../models/accounts/connection';

export const connectionRoutes: Routes = async (app, { linkTo }) => {
  serveResource(app, '/connections', {
    record: connectionSchema,
    list: [connectionQuery, listConnections],
    read: readConnection,
    edit: [connectionPatch, revokeConnection],
    remove: revokeConnection,
  });

  app.post(
    '/connections',
    { schema: { body: connectionInput, response: createdOrRepeated(invitedConnectionSchema) } },
    async (request, reply) => {
      const invited = await request.transact((tx) => invitePartner(tx, request.body));
      return { ...answerCreated(reply, invited), url: linkTo(invited.token) };
    },
  );

  app.post(
    '/connections/accept',
    { schema: { body: inviteToken, response: { 200: connectionSchema } } },
    (request) => request.transact((tx) => acceptConnection(tx, request.body.token)),
  );
};
