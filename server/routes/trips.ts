import { idParams } from '@yardline/domain/fields';
import { declineInput } from '@yardline/domain/transport-input';
import { tripSchema } from '@yardline/domain/trip';
import { driversSchema, tripConfirmInput, tripInput, tripPatch } from '@yardline/domain/trip-input';
import { answerCreated, answerNothing, createdOrRepeated, NO_CONTENT, type Routes } from '../http/routes';
import { readTripNote } from '../models/handovers/transport-handovers';
import { listDrivers } from '../models/transports/driver';
import { readTrip } from '../models/transports/trip';
import { addTrip } from '../models/transports/trip-members';
import { sendPdf } from '../reports/send';
import { confirmTrip, declineTrip, patchTrip } from './trip-patch';

const ONE = { params: idParams, response: { 200: tripSchema } };

export const tripRoutes: Routes = async (app, { runTask }) => {
  app.get('/drivers', { schema: { response: { 200: driversSchema } } }, (request) =>
    request.transact(listDrivers),
  );

  app.post(
    '/trips',
    { schema: { body: tripInput, response: createdOrRepeated(tripSchema) } },
    async (request, reply) => answerCreated(reply, await request.transact((tx) => addTrip(tx, request.body))),
  );
  app.get('/trips/:id', { schema: ONE }, (request) =>
    request.transact((tx) => readTrip(tx, request.params.id)),
  );
  app.patch('/trips/:id', { schema: { ...ONE, body: tripPatch } }, (request) =>
    request.transact((tx) => patchTrip(tx, request.params.id, request.body)),
  );
  app.post('/trips/:id/confirm', { schema: { ...ONE, body: tripConfirmInput.nullish() } }, (request) =>
    request.transact((tx) => confirmTrip(tx, request.params.id, request.body ?? {})),
  );
  app.post(
    '/trips/:id/decline',
    { schema: { params: idParams, body: declineInput, response: NO_CONTENT } },
    (request, reply) =>
      answerNothing(
        reply,
        request.transact((tx) => declineTrip(tx, request.params.id, request.body.reason)),
      ),
  );
  app.get(
    '/trips/:id/report',
    { schema: { params: idParams, produces: ['application/pdf'] } },
    async (request, reply) => {
      const note = await request.transact((tx) => readTripNote(tx, request.params.id));
      return sendPdf(reply, note.trip.number, await runTask('printDocument', { trip: note }));
    },
  );
};
