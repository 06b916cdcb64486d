import { bookableQuery, bookablesSchema, lookupInput } from '@yardline/domain/booking-choice';
import {
  attentionSchema,
  boardPageSchema,
  punctualityQuery,
  punctualitySchema,
  weekQuery,
  weekSchema,
} from '@yardline/domain/planning';
import { transportQuery } from '@yardline/domain/transport-board';
import type { Routes } from '../http/routes';
import { listBookable, lookUpVehicles } from '../models/transports/bookable';
import { listBoard, readAttention, readPunctuality, readWeek } from '../models/transports/planning';

export const planningRoutes: Routes = async (app) => {
  app.get(
    '/board',
    { schema: { querystring: transportQuery, response: { 200: boardPageSchema } } },
    (request) => request.transact((tx) => listBoard(tx, request.query)),
  );
  app.get('/board/attention', { schema: { response: { 200: attentionSchema } } }, (request) =>
    request.transact(readAttention),
  );
  app.get(
    '/transports/week',
    { schema: { querystring: weekQuery, response: { 200: weekSchema } } },
    (request) => request.transact((tx) => readWeek(tx, request.query.from)),
  );
  app.get(
    '/transports/punctuality',
    { schema: { querystring: punctualityQuery, response: { 200: punctualitySchema } } },
    (request) => request.transact((tx) => readPunctuality(tx, request.query)),
  );
  app.get(
    '/vehicles/bookable',
    { schema: { querystring: bookableQuery, response: { 200: bookablesSchema } } },
    (request) => request.transact((tx) => listBookable(tx, request.query)),
  );
  app.post(
    '/vehicles/lookup',
    { schema: { body: lookupInput, response: { 200: bookablesSchema } } },
    (request) => request.transact((tx) => lookUpVehicles(tx, request.body)),
  );
};
