import * as z from 'zod';
import { idField, instantField } from './fields';
import { receiptSchema } from './handover';
import { inspectionInput } from './inspection';
import { LIMITS } from './limits';
import { signOffSchema } from './sign-off';
import { transportDetailSchema } from './transport';
import { jobReceiptSchema } from './transport-handovers';
import { confirmInput, handoverInput, isDistinct, transportPatch } from './transport-input';

export const TOO_MANY_CARS = `A trip holds at most ${LIMITS.vehiclesPerBooking} cars`;

const transportIds = z
  .array(idField)
  .max(LIMITS.vehiclesPerBooking, TOO_MANY_CARS)
  .refine(isDistinct, 'A transport is listed twice');
const stopField = z.string().max(400);

/** `POST /trips` → the trip. Its transports are open, and have one carrier, or get `carrier_org_id`. */
export const tripInput = z.object({
  id: idField.optional(),
  transport_ids: transportIds.min(1, 'Select a transport'),
  carrier_org_id: idField.nullish(),
  /** Takes a car off the trip that it is on. */
  confirm: z.boolean().optional(),
});
export type TripInput = z.output<typeof tripInput>;

const stopEtas = z
  .array(z.object({ stop: stopField, eta: instantField.nullable() }))
  .max(2 * LIMITS.vehiclesPerBooking);

/** `PATCH /trips/:id`: as for a transport, applied to all its open cars or to none. */
export const tripPatch = transportPatch
  .omit({ vehicle_id: true, reference: true, does_not_run: true, proof: true })
  .extend({
    /** The `key` of the one stop whose waiting cars the change is for. */
    stop: stopField.optional(),
    stop_etas: stopEtas.optional(),
    /** One sign-off for all the cars that take the step. */
    proof: z.object({ signature: signOffSchema.nullish() }).optional(),
    /** These get the trip's carrier and driver. */
    add_transport_ids: transportIds.optional(),
    remove_transport_ids: transportIds.optional(),
  });
export type TripPatch = z.output<typeof tripPatch>;

/** `POST /trips/:id/confirm`. */
export const tripConfirmInput = confirmInput.extend({ stop_etas: stopEtas.optional() });
export type TripConfirmInput = z.output<typeof tripConfirmInput>;

/** `POST /transports/proofs`: a stop's loadings or deliveries, each as for one transport. All are stored, or none. */
export const handoverBatchInput = z.object({
  handovers: z
    .array(handoverInput.safeExtend({ id: idField, transport_id: idField }))
    .min(1, 'Send a handover')
    .max(LIMITS.vehiclesPerBooking, TOO_MANY_CARS)
    .refine((all) => isDistinct(all.map(({ transport_id }) => transport_id)), 'A transport is listed twice')
    .refine((all) => isDistinct(all.map(({ id }) => id)), 'A handover id is used twice'),
});
export type HandoverBatchInput = z.output<typeof handoverBatchInput>;
export const handoverReceiptsSchema = z.object({
  receipts: z.array(jobReceiptSchema),
  /** Those that the sender can still read. */
  transports: z.array(transportDetailSchema),
});

/** `POST /inspections/batch`: the cars of an arriving trip. All are stored, or none. */
export const inspectionBatchInput = z.object({
  inspections: z
    .array(inspectionInput)
    .min(1, 'Send an inspection')
    .refine((all) => isDistinct(all.map(({ vehicle_id }) => vehicle_id)), 'A vehicle is listed twice')
    .max(LIMITS.vehiclesPerBooking, TOO_MANY_CARS),
});
export type InspectionBatchInput = z.output<typeof inspectionBatchInput>;
export const inspectionReceiptsSchema = z.object({ receipts: z.array(receiptSchema) });

/** `GET /drivers`: the caller's colleagues, each with the phone and truck of the last job that they drove. */
export const driversSchema = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      driver_phone: z.string().nullable(),
      truck: z.string().nullable(),
    }),
  ),
});
export type Drivers = z.infer<typeof driversSchema>;
