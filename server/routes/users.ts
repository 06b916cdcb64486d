import {
  inviteInput,
  linkSchema,
  openInviteSchema,
  passwordChange,
  profilePatch,
  profileSchema,
  userPatch,
  userQuery,
  userSchema,
} from '@yardline/domain/account';
import { idParams, pageQuery } from '@yardline/domain/fields';
import { serveResource } from '../http/resource';
import { answerNothing, NO_CONTENT, type Routes } from '../http/routes';
import { inviteColleague, resetColleague } from '../models/accounts/invite';
import { listOpenInvites, revokeInvite } from '../models/accounts/open-invite';
import { editProfile, editUser, listUsers, readProfile, readUser } from '../models/accounts/user';

export const userRoutes: Routes = async (app, { accounts, linkTo }) => {
  serveResource(app, '/users', {
    record: userSchema,
    list: [userQuery, listUsers],
    read: readUser,
    edit: [userPatch, editUser],
    remove: (tx, id) => editUser(tx, id, { active: false }),
  });

  serveResource(app, '/invites', {
    record: openInviteSchema,
    list: [pageQuery, listOpenInvites],
    remove: revokeInvite,
  });

  app.post(
    '/invites',
    { schema: { body: inviteInput, response: { 201: linkSchema } } },
    async (request, reply) => {
      const token = await request.transact((tx) => inviteColleague(tx, request.body));
      return reply.code(201).send({ url: linkTo(token) });
    },
  );

  app.post(
    '/users/:id/reset-link',
    { schema: { params: idParams, response: { 201: linkSchema } } },
    async (request, reply) => {
      const token = await request.transact((tx) => resetColleague(tx, request.params.id));
      return reply.code(201).send({ url: linkTo(token) });
    },
  );

  app.get('/me', { schema: { response: { 200: profileSchema } } }, (request) =>
    request.transact(readProfile),
  );

  app.patch('/me', { schema: { body: profilePatch, response: { 200: profileSchema } } }, (request) =>
    request.transact((tx) => editProfile(tx, request.body)),
  );

  app.post(
    '/me/password',
    { schema: { body: passwordChange, response: NO_CONTENT } },
    ({ sessionId, body, ip }, reply) =>
      answerNothing(reply, accounts.changePassword(sessionId, body.current_password, body.password, ip)),
  );
};
