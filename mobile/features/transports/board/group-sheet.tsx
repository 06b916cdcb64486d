import { isOpen } from '@yardline/domain/transport';
import type { Trip } from '@yardline/domain/trip';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { withConfirmation } from '@/components/dialog';
import { Select } from '@/components/form/select';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import { newId } from '@/platform/new-id';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { isTrip, type ListedJob } from '../job';
import { useCarriers } from '../plan/use-carriers';
import { useAddTripMutation, useEditTripMutation, useLazyTripQuery } from '../trip/api';
import { OWN } from './bulk-fields';
import type { JobsSheetProps } from './bulk-sheet';
import { JobLine } from './job-line';
import { jobsInWords } from './use-selection';

/** Makes a trip of the selected jobs. If a trip is among them, the others join that one. */
export function GroupSheet({ jobs: selected, onClose }: JobsSheetProps): ReactNode {
  const [jobs] = useState(selected);
  const [id] = useState(newId);
  const [addTrip] = useAddTripMutation();
  const [editTrip] = useEditTripMutation();
  const [readTrip] = useLazyTripQuery();
  const carriers = useCarriers();
  const target = jobs.find(isTrip);
  const joining = jobs.filter((job) => job !== target);
  const present = [...new Set(jobs.map(({ carrier_org_id }) => carrier_org_id ?? OWN))];
  const mustChoose = !target && present.length > 1;
  const [carrier, setCarrier] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [failure, setFailure] = useState<string>();

  async function transportIdsOf(job: ListedJob): Promise<string[]> {
    if (!isTrip(job)) return [job.id];
    const { transports } = await readTrip(job.id).unwrap();
    return transports.filter(({ status }) => isOpen(status)).map((car) => car.id);
  }

  function send(ids: string[], confirm?: true): Promise<Trip> {
    if (target) return editTrip({ id: target.id, add_transport_ids: ids, confirm }).unwrap();
    const chosen = carrier && { carrier_org_id: carrier === OWN ? null : carrier };
    return addTrip({ id, transport_ids: ids, ...chosen, confirm }).unwrap();
  }

  const [group, sending] = useAction(
    async () => {
      setFailure(undefined);
      if (mustChoose && !carrier) return setError('Choose who drives the trip');
      const ids = (await Promise.all(joining.map(transportIdsOf))).flat();
      const trip = await withConfirmation((confirm) => send(ids, confirm), 'Group anyway');
      toast.success(`${trip.number} has ${plural(trip.car_count, 'car')}`);
      onClose([]);
    },
    (refusal) => setFailure(failureOf(refusal).message),
  );

  return (
    <Sheet
      title={target ? `Add to ${target.number}` : 'Make a trip'}
      onClose={() => onClose()}
      footer={
        <>
          {failure && <Notice tone="danger" message={failure} />}
          <Button
            needsConnection
            label={`${target ? 'Add' : 'Group'} ${jobsInWords(joining)}`}
            busy={sending}
            onPress={group}
          />
        </>
      }
    >
      <Text style={text.muted}>
        {target ? 'They get this trip’s carrier and driver.' : 'One truck takes them all.'} Each car keeps its
        own route and window.
      </Text>
      {mustChoose && (
        <Select
          label="Carrier"
          hint="They do not have the same carrier now."
          choices={[...carriers, { value: OWN, label: 'No carrier' }]}
          value={carrier}
          onChange={(chosen) => {
            setCarrier(chosen);
            setError(undefined);
          }}
          error={error}
        />
      )}
      {joining.map((job) => (
        <JobLine key={job.id} job={job} />
      ))}
    </Sheet>
  );
}
