import type { Transport } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import type { BulkInput } from '@yardline/domain/transport-input';
import { failureOf } from '@/store/failure';
import { useEditTransportsMutation } from '../api';
import { changeInWords } from '../wording';

export type BulkChange = Omit<BulkInput, 'transports'>;

export interface Outcome {
  /** As it is now, as far as the answer tells. */
  transport: Transport;
  refusal?: string;
}

/** As after a first try whose answer was lost. The server takes a repeat as no change. */
function isMade({ status, carrier_org_id }: BulkChange, transport: Transport): boolean {
  return (
    (status === undefined || status === transport.status) &&
    (carrier_org_id === undefined || carrier_org_id === transport.carrier_org_id)
  );
}

/** Makes one change to several transports, sparing those that are no longer as the user saw them. */
export function useBulkEdit(): (seen: Transport[], change: BulkChange) => Promise<Outcome[]> {
  const [edit] = useEditTransportsMutation();

  async function editAll(seen: Transport[], change: BulkChange): Promise<Outcome[]> {
    const transports = seen.map(({ id, version }) => ({ id, version }));
    const { results } = await edit({ ...change, transports }).unwrap();
    const outcomes: Outcome[] = [];
    const again: Transport[] = [];
    for (const [index, before] of seen.entries()) {
      const { transport, error, latest } = results[index] ?? {};
      const theirs = latest ? transportChanges(before, latest).map(changeInWords) : [];
      if (!latest) outcomes.push({ transport: transport ?? before, refusal: error?.message });
      // A confirmation makes a new version too, but alters nothing that the user's choice rests on.
      else if (theirs.length === 0 || isMade(change, latest)) again.push(latest);
      else
        outcomes.push({
          transport: latest,
          refusal: ['Skipped: it has just been changed', ...theirs].join('\n'),
        });
    }
    if (again.length === 0) return outcomes;
    const failAll = (error: unknown): Outcome[] =>
      again.map((transport) => ({ transport, refusal: failureOf(error).message }));
    return [...outcomes, ...(await editAll(again, change).catch(failAll))];
  }
  return editAll;
}
