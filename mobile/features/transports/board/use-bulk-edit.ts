import type { Transport } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import type { BulkInput } from '@yardline/domain/transport-input';
import { useEditTransportsMutation } from '../api';
import { saveUnlessConflict, type SaveResult } from '../save-unless-conflict';
import { changeInWords } from '../wording';

export type BulkChange = Omit<BulkInput, 'transports'>;

/** True after a first try whose answer was lost. Sending it again is safe: the server changes nothing. */
function isAlreadyApplied({ status, carrier_org_id }: BulkChange, transport: Transport): boolean {
  return (
    (status === undefined || status === transport.status) &&
    (carrier_org_id === undefined || carrier_org_id === transport.carrier_org_id)
  );
}

/** Makes one change to several transports, and skips those that somebody else has just changed. */
export function useBulkEdit(): (seen: Transport[], change: BulkChange) => Promise<SaveResult[]> {
  const [edit] = useEditTransportsMutation();

  return (seen, change) =>
    saveUnlessConflict(
      seen,
      async (batch) => {
        const transports = batch.map(({ id, version }) => ({ id, version }));
        const { results } = await edit({ ...change, transports }).unwrap();
        return results.map((result) => ({
          ...result,
          error: result.error && new Error(result.error.message),
        }));
      },
      (before, latest) => {
        const changes = transportChanges(before, latest).map(changeInWords);
        // A confirmation also makes a new version, but changes none of the transport's details.
        if (changes.length === 0 || isAlreadyApplied(change, latest)) return null;
        return new Error(['Skipped: it has just been changed', ...changes].join('\n'));
      },
    );
}
