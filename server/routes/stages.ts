import { pageQuery } from '@yardline/domain/fields';
import { stageInput, stagePatch, stageSchema } from '@yardline/domain/stage';
import { serveResource } from '../http/resource';
import type { Routes } from '../http/routes';
import { addStage, deleteStage, editStage, listStages, readStage } from '../models/vehicles/stage';

export const stageRoutes: Routes = async (app) => {
  serveResource(app, '/stages', {
    record: stageSchema,
    list: [pageQuery, listStages],
    read: readStage,
    create: [stageInput, addStage],
    edit: [stagePatch, editStage],
    remove: deleteStage,
  });
};
