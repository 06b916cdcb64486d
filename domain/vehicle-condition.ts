import * as z from 'zod';
import { conditionSchema, openDamageSchema } from './condition';
import { idField, instantSchema, textField } from './fields';
import { damageIdsField } from './findings';
import { handoverRefSchema, handoverSummarySchema } from './handover';

const repairSchema = z.object({
  id: z.string(),
  damages: z.array(openDamageSchema),
  note: z.string().nullable(),
  recorded_by: z.string(),
  recorded_by_name: z.string(),
  created_at: instantSchema,
});
export type Repair = z.infer<typeof repairSchema>;

const tracedDamageSchema = openDamageSchema.extend({
  /** Null when the record that found it was deleted or withdrawn. */
  first_found: handoverRefSchema.nullable(),
  /** The last handover that examined the car without it. */
  last_clear: handoverRefSchema.nullable(),
  /** The handover that last found it worse. */
  worsened: handoverRefSchema.nullable(),
});
export type TracedDamage = z.infer<typeof tracedDamageSchema>;

/** `GET /vehicles/:id/condition`. */
export const vehicleConditionSchema = conditionSchema.extend({
  damages: z.array(tracedDamageSchema),
  /** Latest first. Only an admin gets the deleted inspections, which can still be moved to the right car. */
  handovers: z.array(handoverSummarySchema),
  /** Those marked by staff, latest first. A repair that an inspection names is part of that inspection. */
  repairs: z.array(repairSchema),
});
export type VehicleCondition = z.infer<typeof vehicleConditionSchema>;

/** `POST /vehicles/:id/repairs` → the condition. `DELETE /repairs/:id` takes it back. */
export const repairInput = z.object({
  id: idField.optional(),
  damage_ids: damageIdsField.min(1, 'Choose a damage'),
  note: textField(1000).nullish(),
});
export type RepairInput = z.output<typeof repairInput>;
