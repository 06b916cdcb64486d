import type { DeclineInput, TransportPatch } from '@yardline/domain/transport-input';
import type { TripPatch } from '@yardline/domain/trip-input';
import { etasOfCar } from '@yardline/domain/trip-stops';
import { useEditTransportMutation, useLazyTransportQuery, usePostToTransportMutation } from './api';
import { isTrip, type Job, type ListedJob } from './job';
import {
  useConfirmTripMutation,
  useDeclineTripMutation,
  useEditTripMutation,
  useLazyTripQuery,
} from './trip/api';

export type JobPatch = TransportPatch & Pick<TripPatch, 'stop_etas'>;

/** A trip takes its ETAs by stop. A transport has a field for each of its two. */
function bodyFor(job: ListedJob, patch: JobPatch): JobPatch {
  if (isTrip(job)) return patch;
  const { stop_etas = [], ...fields } = patch;
  return { ...fields, ...etasOfCar(job, stop_etas) };
}

export type SendPatch = (job: ListedJob, patch: JobPatch) => Promise<unknown>;

interface JobCalls {
  read: (job: ListedJob) => Promise<Job>;
  /** These two are refused if the job is no longer the version that is given. */
  edit: SendPatch;
  confirm: SendPatch;
  /** A driver's word on when they arrive holds whatever else has changed. */
  setEta: (job: ListedJob, stop: string, eta: string) => Promise<unknown>;
  decline: (job: ListedJob, body: DeclineInput) => Promise<unknown>;
}

/** The calls that a transport and a trip both have. */
export function useJobCalls(): JobCalls {
  const [[readTransport], [readTrip]] = [useLazyTransportQuery(), useLazyTripQuery()];
  const [[editTransport], [editTrip]] = [useEditTransportMutation(), useEditTripMutation()];
  const [[confirmTrip], [declineTrip]] = [useConfirmTripMutation(), useDeclineTripMutation()];
  const [post] = usePostToTransportMutation();
  return {
    read: (job) => (isTrip(job) ? readTrip(job.id) : readTransport(job.id)).unwrap(),
    edit(job, patch) {
      const body = { ...bodyFor(job, patch), id: job.id, version: job.version };
      return (isTrip(job) ? editTrip(body) : editTransport(body)).unwrap();
    },
    confirm(job, patch) {
      const [{ id }, body] = [job, { ...bodyFor(job, patch), version: job.version }];
      return (isTrip(job) ? confirmTrip({ ...body, id }) : post({ id, path: 'confirm', body })).unwrap();
    },
    setEta(job, stop, eta) {
      const body = { ...bodyFor(job, { stop_etas: [{ stop, eta }] }), id: job.id };
      return (isTrip(job) ? editTrip(body) : editTransport(body)).unwrap();
    },
    decline: (job, body) =>
      (isTrip(job)
        ? declineTrip({ ...body, id: job.id })
        : post({ id: job.id, path: 'decline', body })
      ).unwrap(),
  };
}
