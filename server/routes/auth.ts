import {
  acceptInviteInput,
  inviteSummarySchema,
  inviteToken,
  loginInput,
  refreshInput,
  signInSchema,
} from '@yardline/domain/account';
import { answerNothing, NO_CONTENT, type Routes } from '../http/routes';

const signsIn = { security: [], response: { 200: signInSchema } };

export const authRoutes: Routes = async (app, { accounts }) => {
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  app.post('/auth/login', { schema: { ...signsIn, body: loginInput } }, ({ body, ip }) =>
    accounts.signIn(body, ip),
  );

  app.post('/auth/refresh', { schema: { ...signsIn, body: refreshInput } }, ({ body }) =>
    accounts.refresh(body.refresh_token),
  );

  app.post(
    '/auth/logout',
    { schema: { security: [], body: refreshInput, response: NO_CONTENT } },
    ({ body }, reply) => answerNothing(reply, accounts.signOut(body.refresh_token)),
  );

  app.post(
    '/auth/inspect-invite',
    { schema: { security: [], body: inviteToken, response: { 200: inviteSummarySchema } } },
    ({ body }) => accounts.describeInvite(body.token),
  );

  app.post('/auth/accept-invite', { schema: { ...signsIn, body: acceptInviteInput } }, ({ body }) =>
    accounts.acceptInvite(body),
  );
};
