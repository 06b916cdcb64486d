import { inspectionInput, type InspectionBody } from '@yardline/domain/inspection';
import {
  handoverInput,
  leaveBehindInput,
  transportProblemInput,
  type HandoverBody,
} from '@yardline/domain/transport-input';
import { viewsOfTagged } from '@yardline/domain/views';
import type * as z from 'zod';
import type { Draft, QueuedRecord } from './entry';
import { OutboxError } from './errors';

type FromDraft = 'id' | 'vehicle_id' | 'photo_ids' | 'views' | 'inspector_id' | 'recorded_by';

export type InspectionAnswers = Omit<InspectionBody, FromDraft>;

export type StepAnswers = Omit<HandoverBody, FromDraft>;

export type HandoverAnswers =
  { type: 'inspection'; body: InspectionAnswers } | { type: 'step'; number: string; body: StepAnswers };

/** What a form knows of a record. The draft supplies the rest, and without a `performed_at` it happened now. */
export type RecordAnswers =
  | HandoverAnswers
  | { type: 'left_behind'; number: string; body: Omit<z.input<typeof leaveBehindInput>, FromDraft> }
  | { type: 'problem'; number: string; body: Omit<z.input<typeof transportProblemInput>, FromDraft> };

function checked<Body>(schema: z.ZodType<Body>, body: object): Body {
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new OutboxError(parsed.error.issues[0]?.message);
  return parsed.data;
}

/** The record as it will be sent. Throws an OutboxError for one that the server would refuse. */
export function recordOf(draft: Draft, answers: RecordAnswers): QueuedRecord {
  const { id, author, vehicle } = draft;
  const photo_ids = draft.photos.map((photo) => photo.id);
  const performed_at = answers.body.performed_at ?? draft.changed_at;
  const body = { ...answers.body, id, photo_ids, performed_at };
  if (answers.type === 'problem')
    return { ...answers, body: checked(transportProblemInput, { ...body, recorded_by: author.id }) };
  if (answers.type === 'left_behind')
    return { ...answers, body: checked(leaveBehindInput, { ...body, recorded_by: author.id }) };

  // Leaves out removed photos, which the server would otherwise wait for forever.
  const damages = answers.body.damages?.map((damage) => ({
    ...damage,
    photo_ids: damage.photo_ids?.filter((photoId) => photo_ids.includes(photoId)),
  }));
  const views = viewsOfTagged(draft.photos);
  const handover = {
    ...body,
    damages,
    ...(Object.keys(views).length > 0 && { views }),
    vehicle_id: vehicle.id,
  };
  if (answers.type === 'step')
    return { ...answers, body: checked(handoverInput, { ...handover, recorded_by: author.id }) };
  // A walk-in has no real vehicle id yet, so the check is given another id in its place.
  const inspection = checked(inspectionInput, { ...handover, vehicle_id: id, inspector_id: author.id });
  return { ...answers, body: { ...inspection, vehicle_id: vehicle.id } };
}
