import {
  appointmentInput,
  appointmentPatch,
  appointmentQuery,
  appointmentSchema,
} from '@yardline/domain/appointment';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import {
  addAppointment,
  deleteAppointment,
  editAppointment,
  listAppointments,
  readAppointment,
} from '../models/calendar/appointment';

export const appointmentRoutes: Routes = async (app) => {
  serveResource(app, '/appointments', {
    record: appointmentSchema,
    list: [appointmentQuery, listAppointments],
    read: readAppointment,
    create: [appointmentInput, addAppointment],
    edit: [appointmentPatch, editAppointment],
    remove: deleteAppointment,
  });
};
