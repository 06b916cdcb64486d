import { idParams } from '@yardline/domain/fields';
import { transportDetailSchema } from '@yardline/domain/transport';
import { evidenceAnswerSchema, transportHandoversSchema } from '@yardline/domain/transport-handovers';
import {
  handoverInput,
  leaveBehindInput,
  transportProblemInput,
  undoInput,
  withdrawalInput,
} from '@yardline/domain/transport-input';
import { handoverBatchInput, handoverReceiptsSchema } from '@yardline/domain/trip-input';
import { answerCreated, answerNothing, createdOrRepeated, NO_CONTENT, type Routes } from '../http/routes';
import { declineTransport, leaveBehind } from '../models/handovers/leave-behind';
import { reportProblem } from '../models/handovers/problem';
import { addHandover, addStop } from '../models/handovers/step-late';
import { readTransportHandovers, readTransportNote } from '../models/handovers/transport-handovers';
import { undoStep } from '../models/handovers/undo';
import { withdrawProof } from '../models/handovers/withdrawal';
import { sendPdf } from '../reports/send';

const ANSWERS_TRANSPORT = { params: idParams, response: { 200: transportDetailSchema } };

/** A transport's loadings and deliveries, and what a driver's phone sends. */
export const handoverRoutes: Routes = async (app, { runTask }) => {
  app.post(
    '/transports/:id/proofs',
    { schema: { params: idParams, body: handoverInput, response: { 200: evidenceAnswerSchema } } },
    (request) => request.transact((tx) => addHandover(tx, request.params.id, request.body)),
  );
  app.post(
    '/transports/proofs',
    { schema: { body: handoverBatchInput, response: { 200: handoverReceiptsSchema } } },
    (request) => request.transact((tx) => addStop(tx, request.body)),
  );
  app.post(
    '/transports/:id/decline',
    {
      schema: {
        params: idParams,
        body: leaveBehindInput,
        response: { 200: evidenceAnswerSchema, ...NO_CONTENT },
      },
    },
    (request, reply) => {
      const { params, body } = request;
      const isFromQueue = Object.keys(body).some((field) => field !== 'reason');
      if (isFromQueue) return request.transact((tx) => leaveBehind(tx, params.id, body));
      return answerNothing(
        reply,
        request.transact((tx) => declineTransport(tx, params.id, body.reason)),
      );
    },
  );
  app.post(
    '/transports/:id/problems',
    {
      schema: {
        params: idParams,
        body: transportProblemInput,
        response: createdOrRepeated(evidenceAnswerSchema),
      },
    },
    async (request, reply) =>
      answerCreated(
        reply,
        await request.transact((tx) => reportProblem(tx, request.params.id, request.body)),
      ),
  );
  app.post('/transports/:id/undo', { schema: { ...ANSWERS_TRANSPORT, body: undoInput } }, (request) =>
    request.transact((tx) => undoStep(tx, request.params.id, request.body)),
  );
  app.post(
    '/handovers/:id/withdraw',
    { schema: { ...ANSWERS_TRANSPORT, body: withdrawalInput } },
    (request) => request.transact((tx) => withdrawProof(tx, request.params.id, request.body.reason)),
  );

  app.get(
    '/transports/:id/handovers',
    { schema: { params: idParams, response: { 200: transportHandoversSchema } } },
    (request) => request.transact((tx) => readTransportHandovers(tx, request.params.id)),
  );
  app.get(
    '/transports/:id/report',
    { schema: { params: idParams, produces: ['application/pdf'] } },
    async (request, reply) => {
      const note = await request.transact((tx) => readTransportNote(tx, request.params.id));
      return sendPdf(reply, note.transport.number, await runTask('printDocument', { transport: note }));
    },
  );
};
