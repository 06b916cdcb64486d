import { windowDoubt } from '@yardline/domain/booking-doubts';
import { windowMover } from '@yardline/domain/transport-window';
import { earliest } from '@yardline/domain/trip-stops';
import { useState, type ReactNode } from 'react';
import { DateBox } from '@/components/form/date-box';
import { Options } from '@/components/form/options';
import { Select } from '@/components/form/select';
import { TextBox } from '@/components/form/text-box';
import { Notice } from '@/components/notice';
import { ActualTimeField, actualTimeField, type ActualTime } from '@/features/handover/actual-time';
import { plural } from '@/format/numbers';
import { serverNow } from '@/store/store';
import { isTrip, type ListedJob } from '../job';
import { DayPills } from '../plan/reschedule-fields';
import { useCarriers } from '../plan/use-carriers';
import { OWN_DRIVER } from '../wording';
import type { BulkAction } from './bulk-actions';
import type { BulkChange } from './use-bulk-edit';
import { isTransport } from './use-selection';

export const OWN = 'own';

const WAYS_TO_MOVE = [
  { value: 'day', label: 'Another day' },
  { value: 'window', label: 'One window' },
] as const;

interface Values {
  carrier: string | null;
  time: ActualTime;
  moveBy: 'day' | 'window';
  day: string | null;
  start: string | null;
  end: string | null;
  reason: string;
}

const BLANK: Values = {
  carrier: null,
  time: null,
  moveBy: 'day',
  day: null,
  start: null,
  end: null,
  reason: '',
};

/** The change, or a sentence that says what is missing. */
function changeOf({ name, status }: BulkAction, values: Values): BulkChange | string {
  const { carrier, time, moveBy, day, start, end, reason } = values;
  switch (name) {
    case 'schedule':
    case 'reassign':
      if (!carrier) return status ? { status } : 'Choose who drives them';
      return { status, carrier_org_id: carrier === OWN ? null : carrier };
    case 'reschedule':
      if (moveBy === 'day') return day ? { move_to_day: day } : 'Choose a day';
      if (!start || !end) return 'Enter both ends of the window';
      return start < end ? { window_start: start, window_end: end } : 'The window must end after it starts';
    case 'cancel':
      return { status, reason: reason.trim() || undefined };
    default: {
      const moment = actualTimeField.safeParse(time);
      return moment.error?.issues[0]?.message ?? { status, occurred_at: moment.data };
    }
  }
}

function carsOnTheRoad(jobs: ListedJob[]): number {
  const counts = jobs.map((job) =>
    isTrip(job) ? job.loaded_count - job.delivered_count : Number(job.status === 'in_transit'),
  );
  return counts.reduce((sum, count) => sum + count, 0);
}

const isConfirmed = ({ carrier_org_id, status, awaits_confirmation }: ListedJob): boolean =>
  carrier_org_id !== null && status === 'scheduled' && !awaits_confirmation;

/** A loaded car's window may well be put in the past, to say what happened. */
function doubtAbout({ moveBy, day, end }: Values, jobs: ListedJob[]): string | undefined {
  const ends = jobs
    .filter(({ status }) => status !== 'in_transit')
    .flatMap(
      (job) =>
        (moveBy === 'window' ? end : day && windowMover([job], day, job.timezone)(job).window_end) || [],
    );
  return ends.length > 0 ? windowDoubt(earliest(ends), serverNow()) : undefined;
}

function warningsOf({ name }: BulkAction, values: Values, jobs: ListedJob[]): string[] {
  const { carrier } = values;
  const reassigned = carrier ? jobs.filter(({ carrier_org_id }) => (carrier_org_id ?? OWN) !== carrier) : [];
  const [taken, loaded] = [carsOnTheRoad(reassigned), carsOnTheRoad(jobs)];
  const leaving = reassigned.filter(isTransport).filter(({ trip_id }) => trip_id).length;
  return [
    taken > 0 && `This also takes ${plural(taken, 'loaded vehicle')} from the present driver.`,
    name === 'reschedule' &&
      jobs.some(isConfirmed) &&
      'Carriers that have confirmed are asked to confirm again.',
    name === 'reschedule' && doubtAbout(values, jobs),
    leaving > 0 && `This takes ${plural(leaving, 'car')} off a trip.`,
    name === 'cancel' && loaded > 0 && `${plural(loaded, 'vehicle')} on the road will show as never loaded.`,
  ].filter((warning) => typeof warning === 'string');
}

/** What a bulk action asks for. `read` gives the change, or shows what is missing. */
export function useBulkFields(
  action: BulkAction,
  jobs: ListedJob[],
): { fields: ReactNode; read: () => BulkChange | undefined } {
  const carriers = useCarriers();
  const [values, setValues] = useState(BLANK);
  const [error, setError] = useState<string>();
  const bind = <Name extends keyof Values>(
    name: Name,
  ): { value: Values[Name]; onChange: (value: Values[Name]) => void } => ({
    value: values[name],
    onChange: (value) => setValues({ ...values, [name]: value }),
  });

  function read(): BulkChange | undefined {
    const change = changeOf(action, values);
    setError(typeof change === 'string' ? change : undefined);
    return typeof change === 'string' ? undefined : change;
  }

  const carrierField = (
    <Select
      label="Carrier"
      none={action.status && 'Keep as they are'}
      hint={action.status && !values.carrier ? 'Requests without a carrier go to an own driver.' : undefined}
      choices={[...carriers, { value: OWN, label: OWN_DRIVER }]}
      error={error}
      {...bind('carrier')}
    />
  );
  const timeField = <ActualTimeField zone={jobs[0]?.timezone} error={error} {...bind('time')} />;
  const fieldsByAction: Record<BulkAction['name'], ReactNode> = {
    schedule: carrierField,
    reassign: carrierField,
    load: timeField,
    deliver: timeField,
    reschedule: (
      <>
        <Options label="Give them" choices={WAYS_TO_MOVE} {...bind('moveBy')} />
        {values.moveBy === 'day' ? (
          <>
            <DayPills chosen={values.day} onChoose={bind('day').onChange} />
            <DateBox mode="date" label="Day" hint="Each keeps its hours." error={error} {...bind('day')} />
          </>
        ) : (
          <>
            <DateBox mode="datetime" label="Earliest" {...bind('start')} />
            <DateBox mode="datetime" label="Latest" error={error} {...bind('end')} />
          </>
        )}
      </>
    ),
    cancel: (
      <TextBox
        label="Reason (optional)"
        hint="Their carriers and drivers are told."
        maxLength={2000}
        {...bind('reason')}
      />
    ),
  };
  const warnings = warningsOf(action, values, jobs).map((warning) => (
    <Notice key={warning} message={warning} />
  ));
  return {
    read,
    fields: (
      <>
        {fieldsByAction[action.name]}
        {warnings}
      </>
    ),
  };
}
