import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-screen';
import { Notice } from '@/components/notice';
import { toast } from '@/store/toast';
import { isTrip, leadCarOf, nounOf, openCarsOf, type Job } from '../job';
import { CarrierField } from '../plan/carrier-field';
import { DriverFields } from '../plan/driver-fields';
import { EtaFields } from '../plan/eta-fields';
import { RescheduleFields } from '../plan/reschedule-fields';
import { useJobEdit } from '../plan/use-job-edit';
import type { JobPatch } from '../use-job-calls';
import { JobSummary, onTheRoad, type JobSheetProps } from './transport-summary';

interface EditSheetProps extends JobSheetProps {
  title: string;
  submitLabel: string;
  /** Ends the sentence that starts with the job's number. */
  done: string | ((values: JobPatch, job: Job) => string);
  call?: 'confirm';
  extra?: (values: JobPatch, job: Job) => JobPatch;
  /** Gets the job as the form knows it, which is newer after a refused save. */
  children: (job: Job) => ReactNode;
}

function EditSheet({ job: opened, done, call, extra, children, ...sheet }: EditSheetProps): ReactNode {
  const { job, form, save, changesNotice } = useJobEdit(opened, call);
  return (
    <FormSheet
      {...sheet}
      form={form}
      note={changesNotice}
      onSubmit={async (values) => {
        const isSent = await save(values, extra?.(values, job));
        if (isSent) toast.success(`${job.number} ${typeof done === 'string' ? done : done(values, job)}`);
        else toast.info(`${job.number} is so already. Nothing was changed.`);
        sheet.onClose();
      }}
    >
      <JobSummary job={job} />
      <FormProvider {...form}>{children(job)}</FormProvider>
    </FormSheet>
  );
}

export function ScheduleSheet(props: JobSheetProps): ReactNode {
  return (
    <EditSheet
      {...props}
      title="Who drives it?"
      submitLabel="Schedule"
      done="scheduled"
      extra={() => ({ status: 'scheduled' })}
    >
      {() => <CarrierField />}
    </EditSheet>
  );
}

function reassignHint(job: Job): string {
  const { carrier_name, trip_number } = leadCarOf(job);
  const consequences = [
    carrier_name && `${carrier_name} is told that the ${nounOf(job)} is withdrawn`,
    !isTrip(job) && trip_number && `the car leaves ${trip_number}`,
  ].filter(Boolean);
  return consequences.length > 0 ? `If you choose another, ${consequences.join(', and ')}.` : '';
}

export function OnTheRoadNotice({ job }: { job: Job }): ReactNode {
  const warning = onTheRoad(job);
  return (
    warning && (
      <Notice message={`${warning}. Another carrier would have to take over from the present driver.`} />
    )
  );
}

export function ReassignSheet(props: JobSheetProps): ReactNode {
  return (
    <EditSheet
      {...props}
      title="Who drives it?"
      submitLabel="Assign"
      done={({ carrier_org_id, driver_name }, { status }) => {
        if (carrier_org_id) return 'assigned';
        return status === 'requested' && !driver_name ? 'now has no carrier' : 'goes to your own driver';
      }}
      // Naming no carrier chooses an own driver: after a decline, and for one car instead of its whole trip.
      extra={({ carrier_org_id, driver_user_id }, job) =>
        leadCarOf(job).declined_at || driver_user_id !== job.driver_user_id ? { carrier_org_id } : {}
      }
    >
      {(job) => (
        <>
          <OnTheRoadNotice job={job} />
          <CarrierField none={job.status === 'requested' ? 'None yet' : undefined} hint={reassignHint(job)} />
        </>
      )}
    </EditSheet>
  );
}

/** Until a car is loaded, a new window or route takes back what the carrier agreed to. */
export function AgreementNotice({ job, changing }: { job: Job; changing: string }): ReactNode {
  const waiting = openCarsOf(job).filter(({ loaded_at }) => !loaded_at);
  const effects = [
    waiting.some(({ eta, loading_eta }) => eta ?? loading_eta) && 'clears the ETA',
    waiting.some(({ confirmed_at }) => confirmed_at) && `asks ${job.carrier_name} to confirm again`,
  ].filter(Boolean);
  if (effects.length === 0) return null;
  return (
    <Notice
      tone="neutral"
      icon="information-circle"
      message={`A new ${changing} ${effects.join(', and ')}.`}
    />
  );
}

export function RescheduleSheet(props: JobSheetProps): ReactNode {
  return (
    <EditSheet {...props} title="Reschedule" submitLabel="Save window" done="rescheduled">
      {(job) => (
        <>
          <AgreementNotice job={job} changing="window" />
          <RescheduleFields job={job} />
        </>
      )}
    </EditSheet>
  );
}

const driverAndEtas = (job: Job): ReactNode => (
  <>
    {!isTrip(job) && job.trip_number && (
      <Notice
        tone="neutral"
        icon="information-circle"
        message={`This also holds for the other cars of ${job.trip_number}.`}
      />
    )}
    <DriverFields />
    <EtaFields job={job} />
  </>
);

export function DriverSheet(props: JobSheetProps): ReactNode {
  return (
    <EditSheet {...props} title="Driver and ETA" submitLabel="Save" done="updated">
      {driverAndEtas}
    </EditSheet>
  );
}

export function ConfirmSheet(props: JobSheetProps): ReactNode {
  const noun = nounOf(props.job);
  return (
    <EditSheet
      {...props}
      call="confirm"
      title={`Confirm this ${noun}`}
      submitLabel={`Confirm ${noun}`}
      done="confirmed"
    >
      {driverAndEtas}
    </EditSheet>
  );
}
