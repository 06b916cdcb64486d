import { idParams } from '@yardline/domain/fields';
import { transportDetailSchema, transportSchema } from '@yardline/domain/transport';
import {
  boardCountsSchema,
  boardQuery,
  recentPlacesSchema,
  transportQuery,
} from '@yardline/domain/transport-board';
import {
  bookingInput,
  bookingSchema,
  bulkInput,
  bulkOutcomeSchema,
  commentInput,
  confirmInput,
  resolutionInput,
  settlementInput,
  transportInput,
  transportPatch,
  type BulkOutcome,
} from '@yardline/domain/transport-input';
import { serveResource } from '../http/resource';
import { answerCreated, answerNothing, createdOrRepeated, NO_CONTENT, type Routes } from '../http/routes';
import { listTransports } from '../models/transports/board';
import { countBoard } from '../models/transports/counts';
import { recentPlaces } from '../models/transports/recent-places';
import { bookTransport, bookTransports } from '../models/transports/booking';
import { deleteTransport } from '../models/transports/delete';
import { addComment, resolveProblems } from '../models/transports/notes';
import { settleDamage } from '../models/transports/damage';
import { readTransport } from '../models/transports/read';
import { ApiError } from '../api-error';
import { confirmTransport, patchOneOfMany, patchTransport } from './transport-patch';

const ONE = { params: idParams, response: { 200: transportDetailSchema } };
const ADDED_TO_ONE = { params: idParams, response: createdOrRepeated(transportDetailSchema) };

export const transportRoutes: Routes = async (app, { step }) => {
  serveResource(app, '/transports', {
    record: transportSchema,
    detail: transportDetailSchema,
    list: [transportQuery, listTransports],
    read: readTransport,
  });
  app.get(
    '/transports/counts',
    { schema: { querystring: boardQuery, response: { 200: boardCountsSchema } } },
    (request) => request.transact((tx) => countBoard(tx, request.query)),
  );
  app.get('/transports/places', { schema: { response: { 200: recentPlacesSchema } } }, (request) =>
    request.transact(recentPlaces),
  );

  app.post(
    '/transports',
    { schema: { body: transportInput, response: ADDED_TO_ONE.response } },
    async (request, reply) =>
      answerCreated(reply, await request.transact((tx) => bookTransport(tx, request.body))),
  );
  app.post(
    '/transports/batch',
    { schema: { body: bookingInput, response: createdOrRepeated(bookingSchema) } },
    async (request, reply) =>
      answerCreated(reply, await request.transact((tx) => bookTransports(tx, request.body))),
  );

  app.post(
    '/transports/bulk',
    { schema: { body: bulkInput, response: { 200: bulkOutcomeSchema } } },
    async (request) => {
      const { transports, ...change } = request.body;
      const results: BulkOutcome['results'] = [];
      for (const { id, version } of transports) {
        try {
          results.push(
            await step(() => request.transact((tx) => patchOneOfMany(tx, id, { ...change, version }))),
          );
        } catch (error) {
          if (!(error instanceof ApiError) || error.body.code === 'unauthenticated') throw error;
          results.push({ id, transport: null, changed: false, error: error.body, latest: null });
        }
      }
      return { results };
    },
  );

  app.patch('/transports/:id', { schema: { ...ONE, body: transportPatch } }, (request) =>
    request.transact((tx) => patchTransport(tx, request.params.id, request.body)),
  );
  app.delete('/transports/:id', { schema: { params: idParams, response: NO_CONTENT } }, (request, reply) =>
    answerNothing(
      reply,
      request.transact((tx) => deleteTransport(tx, request.params.id)),
    ),
  );

  app.post('/transports/:id/confirm', { schema: { ...ONE, body: confirmInput.nullish() } }, (request) =>
    request.transact((tx) => confirmTransport(tx, request.params.id, request.body ?? {})),
  );
  app.post(
    '/transports/:id/comments',
    { schema: { ...ADDED_TO_ONE, body: commentInput } },
    async (request, reply) =>
      answerCreated(reply, await request.transact((tx) => addComment(tx, request.params.id, request.body))),
  );
  app.post('/transports/:id/resolve', { schema: { ...ONE, body: resolutionInput.nullish() } }, (request) =>
    request.transact((tx) => resolveProblems(tx, request.params.id, request.body ?? {})),
  );
  app.post('/transports/:id/settle', { schema: { ...ONE, body: settlementInput } }, (request) =>
    request.transact((tx) => settleDamage(tx, request.params.id, request.body)),
  );
};
