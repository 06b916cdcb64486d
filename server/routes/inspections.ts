import { idParams } from '@yardline/domain/fields';
import { receiptSchema } from '@yardline/domain/handover';
import {
  inspectionInput,
  inspectionQuery,
  inspectionRemovalQuery,
  inspectionSchema,
  moveInput,
} from '@yardline/domain/inspection';
import { dayIn } from '@yardline/domain/time';
import { inspectionBatchInput, inspectionReceiptsSchema } from '@yardline/domain/trip-input';
import { plateOrVin } from '@yardline/domain/vehicle';
import { walkInInput, walkInSchema } from '@yardline/domain/walk-in';
import * as z from 'zod';
import { serveResource } from '../http/resource';
import { answerCreated, answerNothing, createdOrRepeated, NO_CONTENT, type Routes } from '../http/routes';
import { listInspections, readInspection, readInspectionReport } from '../models/handovers/inspection';
import { deleteInspection, moveInspection } from '../models/handovers/inspection-correction';
import { addInspection, addInspections } from '../models/handovers/inspection-write';
import { walkIn } from '../models/handovers/walk-in';
import { dropMovedDamages } from '../models/orders/moved-damages';
import { sendPdf } from '../reports/send';

export const inspectionRoutes: Routes = async (app, { runTask }) => {
  serveResource(app, '/inspections', {
    record: inspectionSchema,
    list: [inspectionQuery, listInspections],
    read: readInspection,
  });

  app.post(
    '/vehicles/walk-in',
    { schema: { body: walkInInput, response: { 200: walkInSchema } } },
    (request) => request.transact((tx) => walkIn(tx, request.body)),
  );

  const response = createdOrRepeated(z.union([inspectionSchema, receiptSchema]));
  app.post('/inspections', { schema: { body: inspectionInput, response } }, async (request, reply) =>
    answerCreated(reply, await request.transact((tx) => addInspection(tx, request.body))),
  );

  app.post(
    '/inspections/batch',
    { schema: { body: inspectionBatchInput, response: { 200: inspectionReceiptsSchema } } },
    async (request) => ({ receipts: await request.transact((tx) => addInspections(tx, request.body)) }),
  );
  app.delete(
    '/inspections/:id',
    { schema: { params: idParams, querystring: inspectionRemovalQuery, response: NO_CONTENT } },
    (request, reply) =>
      answerNothing(
        reply,
        request.transact((tx) => deleteInspection(tx, request.params.id, request.query.undo_pickup)),
      ),
  );
  app.post(
    '/inspections/:id/move',
    { schema: { params: idParams, body: moveInput, response: { 200: inspectionSchema } } },
    (request) =>
      request.transact(async (tx) => {
        const inspection = await moveInspection(tx, request.params.id, request.body);
        await dropMovedDamages(tx, inspection.id);
        return inspection;
      }),
  );

  app.get(
    '/inspections/:id/report',
    { schema: { params: idParams, produces: ['application/pdf'] } },
    async (request, reply) => {
      const data = await request.transact((tx) => readInspectionReport(tx, request.params.id));
      const { kind, vehicle, performed_at } = data.inspection;
      const name = `${kind}-${plateOrVin(vehicle)}-${dayIn(data.zone, performed_at)}`;
      return sendPdf(reply, name, await runTask('printDocument', { inspection: data }));
    },
  );
};
