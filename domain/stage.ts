import * as z from 'zod';
import { idField, requiredText, wholeNumber } from './fields';

export const MOST_STAGES = 30;

export const stageSchema = z.object({
  id: z.string(),
  org_id: z.string(),
  name: z.string(),
  /** Counts from 0, without gaps. */
  position: z.number(),
  /** Of the vehicles that the caller may see. */
  vehicle_count: z.number(),
});
export type Stage = z.infer<typeof stageSchema>;

const stageFields = z.object({ name: requiredText(40, 'Enter a name'), position: wholeNumber(0, 9999) });

/** A new stage comes last. A `position` that another stage holds is refused. */
export const stageInput = stageFields.partial({ position: true }).extend({ id: idField.optional() });
export type StageInput = z.infer<typeof stageInput>;

/** A new `position` moves the stage there, and the others make room. */
export const stagePatch = stageFields.partial();
export type StagePatch = z.infer<typeof stagePatch>;
