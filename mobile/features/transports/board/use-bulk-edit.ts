import { dayIn } from '@yardline/domain/time';
import type { Transport } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import type { BulkInput } from '@yardline/domain/transport-input';
import type { TripSummary } from '@yardline/domain/trip';
import { useRef } from 'react';
import { failureOf } from '@/store/failure';
import { useEditTransportsMutation } from '../api';
import { isTrip, type ListedJob } from '../job';
import { saveUnlessConflict } from '../save-unless-conflict';
import { useEditTripMutation, useLazyTripQuery } from '../trip/api';
import { changeInWords } from '../wording';
import { isTransport } from './use-selection';

export type BulkChange = Omit<BulkInput, 'transports'>;

export interface BulkResult {
  seen: ListedJob;
  /** The newest version that the answer shows. */
  latest: ListedJob;
  /** False when it was refused, or was so already. */
  changed: boolean;
  error?: unknown;
}

const SKIPPED = 'Skipped: it has just been changed';
/** A confirmation also makes a new version, but changes none of these. */
const TRIP_DETAILS = [
  ...(['status', 'window_start', 'window_end', 'from', 'to', 'carrier_org_id', 'driver_name'] as const),
  ...(['car_count', 'loaded_count', 'delivered_count'] as const),
];

/** True after a first try whose answer was lost. Sending it again is safe: the server changes nothing. */
function isAlreadyApplied(change: BulkChange, job: ListedJob): boolean {
  const present = { ...job, move_to_day: dayIn(job.timezone, job.window_start) };
  return (['status', 'carrier_org_id', 'window_start', 'window_end', 'move_to_day'] as const).every(
    (field) => change[field] === undefined || change[field] === present[field],
  );
}

/** Makes one change to several trips and transports, and skips those that somebody else has just changed. */
export function useBulkEdit(): (seen: ListedJob[], change: BulkChange) => Promise<BulkResult[]> {
  const [editTransports] = useEditTransportsMutation();
  const [editTrip] = useEditTripMutation();
  const [readTrip] = useLazyTripQuery();
  const hasLostAnswer = useRef(false);

  async function saveTransports(all: Transport[], change: BulkChange): Promise<BulkResult[]> {
    if (all.length === 0) return [];
    const changedIds = new Set<string>();
    const saved = await saveUnlessConflict(
      all,
      async (batch) => {
        const transports = batch.map(({ id, version }) => ({ id, version }));
        const { results } = await editTransports({ ...change, transports }).unwrap();
        for (const { id, changed } of results) if (changed) changedIds.add(id);
        return results.map(({ error, ...result }) => ({
          ...result,
          error: error && { ...error, status: null },
        }));
      },
      (before, latest) => {
        const changes = transportChanges(before, latest).map(changeInWords);
        if (changes.length === 0) return null;
        if (!isAlreadyApplied(change, latest)) return new Error([SKIPPED, ...changes].join('\n'));
        if (hasLostAnswer.current) changedIds.add(latest.id);
        return null;
      },
    ).catch((error: unknown) => {
      hasLostAnswer.current ||= failureOf(error).code === 'unreachable';
      throw error;
    });
    return all.flatMap((seen) =>
      saved
        .filter(({ transport }) => transport.id === seen.id)
        .map(({ transport, error }) => ({
          seen,
          latest: transport,
          error,
          changed: !error && changedIds.has(seen.id),
        })),
    );
  }

  async function saveTrip(
    seen: TripSummary,
    change: BulkChange,
    { id, version } = seen,
  ): Promise<BulkResult> {
    try {
      const latest = await editTrip({ ...change, id, version }).unwrap();
      return { seen, latest, changed: latest.version !== version };
    } catch (error) {
      const latest = failureOf(error).code === 'stale_version' ? (await readTrip(id)).data : undefined;
      if (!latest || latest.version === version) return { seen, latest: seen, changed: false, error };
      const isAsSeen = TRIP_DETAILS.every((field) => String(seen[field]) === String(latest[field]));
      if (isAsSeen || isAlreadyApplied(change, latest)) return saveTrip(seen, change, latest);
      return { seen, latest, changed: false, error: new Error(SKIPPED) };
    }
  }

  return async (jobs, change) => {
    const results = await saveTransports(jobs.filter(isTransport), change);
    for (const trip of jobs.filter(isTrip)) results.push(await saveTrip(trip, change));
    return results;
  };
}
