import { idParams } from '@yardline/domain/fields';
import { repairInput, vehicleConditionSchema } from '@yardline/domain/vehicle-condition';
import { answerCreated, answerNothing, createdOrRepeated, NO_CONTENT, type Routes } from '../http/routes';
import { readCondition } from '../models/handovers/condition';
import { addRepair, takeBackRepair } from '../models/handovers/repair';

export const conditionRoutes: Routes = async (app) => {
  app.get(
    '/vehicles/:id/condition',
    { schema: { params: idParams, response: { 200: vehicleConditionSchema } } },
    (request) => request.transact((tx) => readCondition(tx, request.params.id)),
  );
  app.post(
    '/vehicles/:id/repairs',
    { schema: { params: idParams, body: repairInput, response: createdOrRepeated(vehicleConditionSchema) } },
    async (request, reply) =>
      answerCreated(reply, await request.transact((tx) => addRepair(tx, request.params.id, request.body))),
  );
  app.delete('/repairs/:id', { schema: { params: idParams, response: NO_CONTENT } }, (request, reply) =>
    answerNothing(
      reply,
      request.transact((tx) => takeBackRepair(tx, request.params.id)),
    ),
  );
};
