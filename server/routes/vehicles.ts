import { idParams } from '@yardline/domain/fields';
import {
  makesSchema,
  oneVehicleQuery,
  vehicleInput,
  vehiclePatch,
  vehicleQuery,
  vehicleSchema,
} from '@yardline/domain/vehicle';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import { listMakes, listVehicles, openVehicle } from '../models/vehicles/vehicle';
import { addVehicle, deleteVehicle, editVehicle, restoreVehicle } from '../models/vehicles/vehicle-write';

export const vehicleRoutes: Routes = async (app) => {
  serveResource(app, '/vehicles', {
    record: vehicleSchema,
    list: [vehicleQuery, listVehicles],
    create: [vehicleInput, addVehicle],
    edit: [vehiclePatch, editVehicle],
    remove: deleteVehicle,
  });

  app.get(
    '/vehicles/:id',
    { schema: { params: idParams, querystring: oneVehicleQuery, response: { 200: vehicleSchema } } },
    (request) => request.transact((tx) => openVehicle(tx, request.params.id, request.query.deleted)),
  );

  app.get('/vehicles/makes', { schema: { response: { 200: makesSchema } } }, async (request) => ({
    makes: await request.transact(listMakes),
  }));

  app.post(
    '/vehicles/:id/restore',
    { schema: { params: idParams, response: { 200: vehicleSchema } } },
    (request) => request.transact((tx) => restoreVehicle(tx, request.params.id)),
  );
};
