import type { Change } from '@yardline/domain/activity';
import { windowDoubt } from '@yardline/domain/booking-doubts';
import { TRANSPORT_ENDS, type Transport } from '@yardline/domain/transport';
import { changesToCars } from '@yardline/domain/transport-changes';
import { transportPatch } from '@yardline/domain/transport-input';
import { windowMover } from '@yardline/domain/transport-window';
import { CREW_FIELDS } from '@yardline/domain/trip';
import { tripPatch } from '@yardline/domain/trip-input';
import { stopsOf, type Stop } from '@yardline/domain/trip-stops';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { confirmOrStop, withConfirmation } from '@/components/dialog';
import { changedValues, useSchemaForm, type Form } from '@/components/form/use-form';
import { Notice } from '@/components/notice';
import { serverNow } from '@/store/store';
import { carsOf, leadCarOf, nounOf, openCarsOf, type Job } from '../job';
import { useSaveUnlessConflict } from '../save-unless-conflict';
import { useJobCalls, type JobPatch } from '../use-job-calls';
import { changeInWords } from '../wording';
import { planFormSchema, planOf, type PlanValues } from './plan-form';

export type DriverValues = Pick<Transport, (typeof CREW_FIELDS)[number]>;

export type EditValues = PlanValues &
  DriverValues &
  Pick<Transport, 'reference' | 'does_not_run'> & {
    stop_etas: { stop: string; eta: string | null }[];
    move_to_day?: string;
  };

const schema = planFormSchema<EditValues, JobPatch>(
  transportPatch.extend({ stop_etas: tripPatch.shape.stop_etas }),
);

/** These fields are kept together: the user's start with someone else's end is a window that nobody chose. */
const GROUPS = [
  ['window_start', 'window_end'],
  ...TRANSPORT_ENDS.map((end) => [`${end}_location_id`, `${end}_address`] as const),
] as const;

/** The stops that the truck has yet to reach. */
export const stopsAhead = (job: Job): Stop[] =>
  stopsOf(carsOf(job)).filter(({ waiting_ids }) => waiting_ids.length > 0);

function valuesOf(job: Job): EditValues {
  const car = leadCarOf(job);
  const { driver_user_id, driver_name, driver_phone, truck, reference, does_not_run } = car;
  const stop_etas = stopsAhead(job).map(({ key, eta }) => ({ stop: key, eta }));
  return {
    ...planOf(car),
    driver_user_id,
    driver_name,
    driver_phone,
    truck,
    reference,
    does_not_run,
    stop_etas,
  };
}

/** What the user has changed. Of the ETAs, that is only those of the stops that differ. */
function changedSince<Values extends JobPatch | EditValues>(base: Job, values: Values): Partial<Values> {
  const before = valuesOf(base);
  const changed = changedValues({ ...before } as Values, { ...values, stop_etas: before.stop_etas });
  const stop_etas = values.stop_etas?.filter(
    ({ stop, eta }) => before.stop_etas.find((earlier) => earlier.stop === stop)?.eta !== eta,
  );
  // The server would fill in a new driver's last phone and truck, in place of those on the screen.
  const driver =
    'driver_user_id' in changed && Object.fromEntries(CREW_FIELDS.map((field) => [field, values[field]]));
  return { ...changed, ...driver, ...(stop_etas?.length && { stop_etas }) };
}

/** The newest version's values, under what the user has entered. */
function carriedOver(before: Job, latest: Job, values: EditValues): EditValues {
  const changed = changedSince(before, values);
  const grouped = GROUPS.filter((group) => group.some((field) => field in changed)).flat();
  const now = valuesOf(latest);
  return {
    ...now,
    ...changed,
    ...Object.fromEntries(grouped.map((field) => [field, values[field]])),
    stop_etas: now.stop_etas.map((each) => changed.stop_etas?.find(({ stop }) => stop === each.stop) ?? each),
  };
}

/** A loaded car's window may well be put in the past, to say what happened. */
function doubtAbout({ window_end, move_to_day }: JobPatch, job: Job): string | undefined {
  const [lead, cars] = [leadCarOf(job), openCarsOf(job)];
  const end = move_to_day ? windowMover(cars, move_to_day, job.timezone)(lead).window_end : window_end;
  return end && !lead.loaded_at ? windowDoubt(end, serverNow()) : undefined;
}

interface JobEdit {
  /** As the form knows it: when it opened, or after a save that was refused for a newer version. */
  job: Job;
  form: Form<EditValues, JobPatch>;
  /** Sends what the user changed, and `extra`. False when there was nothing to send. */
  save: (values: JobPatch, extra?: JobPatch) => Promise<boolean>;
  /** What has changed meanwhile, once a save has been refused for it. */
  changesNotice: ReactNode;
}

/** An edit of a transport or trip. With `call` set to `confirm`, saving also confirms it. */
export function useJobEdit(opened: Job, call: 'edit' | 'confirm' = 'edit'): JobEdit {
  const [job, setJob] = useState(opened);
  const form = useSchemaForm(schema, valuesOf(opened));
  const [otherChanges, setOtherChanges] = useState<Change[]>([]);
  const [calls, saveUnlessConflict] = [useJobCalls(), useSaveUnlessConflict()];

  /** Moves the form on to the newest version, and keeps what the user has entered. */
  function findConflict(before: Job, latest: Job): Error | null {
    setJob(latest);
    const changes = changesToCars(carsOf(before), carsOf(latest));
    // A confirmation or a reported problem also makes a new version, but changes none of the form's fields.
    if (changes.length === 0) return null;
    const values = carriedOver(before, latest, form.getValues());
    form.reset(valuesOf(latest));
    form.reset(values, { keepDefaultValues: true });
    setOtherChanges(changes);
    // It may be the user's own earlier save, whose answer was lost.
    return new Error(
      `This ${nounOf(latest)} has been changed meanwhile. Your input is kept; check it and save again.`,
    );
  }

  async function save(values: JobPatch, extra?: JobPatch): Promise<boolean> {
    const patch = { ...changedSince(job, values), ...extra };
    if (call === 'edit' && Object.keys(patch).length === 0) return false;
    const doubt = doubtAbout(patch, job);
    if (doubt) await confirmOrStop({ title: 'Are you sure?', message: doubt, confirmLabel: 'Save anyway' });
    const send = (sent: Job): Promise<unknown> =>
      withConfirmation((confirm) => calls[call](sent, { ...patch, confirm }));
    await saveUnlessConflict(job, send, findConflict);
    return true;
  }

  const changesNotice = otherChanges.length > 0 && (
    <View role="status">
      <Notice
        icon="swap-horizontal"
        message={['Changed meanwhile', ...otherChanges.map(changeInWords)].join('\n')}
      />
    </View>
  );
  return { job, form, save, changesNotice };
}
