import type { Transport, TransportAction, TransportStatus } from '@yardline/domain/transport';
import type { BulkInput, BulkOutcome } from '@yardline/domain/transport-input';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Select } from '@/components/form/select';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { VehicleTitle } from '@/components/vehicle-title';
import { space, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { ActualTimeField, actualTimeField, type ActualTime } from '../actions/actual-time';
import { useEditTransportsMutation } from '../api';
import { useCarriers } from '../plan/carrier-field';
import { OWN_DRIVER } from '../wording';

export interface BulkDeed {
  label: string;
  done: string;
  needs: TransportAction;
  status?: TransportStatus;
}

export const BULK_DEEDS: BulkDeed[] = [
  { label: 'Schedule', done: 'Scheduled', needs: 'schedule', status: 'scheduled' },
  { label: 'Reassign', done: 'Reassigned', needs: 'edit' },
  { label: 'Load', done: 'Loaded', needs: 'load', status: 'in_transit' },
  { label: 'Deliver', done: 'Delivered', needs: 'deliver', status: 'delivered' },
];

const OWN = 'own';

interface BulkSheetProps {
  deed: BulkDeed;
  transports: Transport[];
  /** With the ids that were refused, once the change has been sent. */
  onClose: (failedIds?: string[]) => void;
}

/** Asks for what a change to several transports needs, then shows how each of them fared. */
export function BulkSheet({
  deed: { label, done, needs, status },
  transports,
  onClose,
}: BulkSheetProps): ReactNode {
  const [editAll] = useEditTransportsMutation();
  const carriers = useCarriers();
  const [carrier, setCarrier] = useState<string | null>(null);
  const [time, setTime] = useState<ActualTime>(null);
  const [error, setError] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const [results, setResults] = useState<BulkOutcome['results']>();
  const isHandover = needs === 'load' || needs === 'deliver';

  const [send, sending] = useAction(
    async () => {
      const moment = actualTimeField.safeParse(time);
      const gap =
        moment.error?.issues[0]?.message ?? (!status && !carrier ? 'Choose who drives them' : undefined);
      setError(gap);
      setFailure(undefined);
      if (gap) return;
      const body: BulkInput = { ids: transports.map(({ id }) => id), status, occurred_at: moment.data };
      if (carrier) body.carrier_org_id = carrier === OWN ? null : carrier;
      setResults((await editAll(body).unwrap()).results);
    },
    (refusal) => setFailure(failureOf(refusal).message),
  );

  const failedIds = results?.filter((result) => result.error).map(({ id }) => id);
  const close = (): void => onClose(failedIds);
  const count = plural(transports.length, 'transport');
  const hasFailed = ({ id }: Transport): number => Number(failedIds?.includes(id) ?? false);

  return (
    <Sheet
      title={
        failedIds
          ? `${done} ${transports.length - failedIds.length} of ${transports.length}`
          : `${label} ${count}`
      }
      onClose={close}
      footer={
        <>
          {failure && <Notice tone="danger" message={failure} />}
          {results ? (
            <Button label="Done" onPress={close} />
          ) : (
            <Button needsConnection label={`${label} ${count}`} busy={sending} onPress={send} />
          )}
        </>
      }
    >
      {!results &&
        (isHandover ? (
          <ActualTimeField value={time} onChange={setTime} zone={transports[0]?.timezone} error={error} />
        ) : (
          <Select
            label="Carrier"
            none={status && 'Keep as they are'}
            hint={status && !carrier ? 'Those without a carrier go to an own driver.' : undefined}
            choices={[...carriers, { value: OWN, label: OWN_DRIVER }]}
            value={carrier}
            onChange={setCarrier}
            error={error}
          />
        ))}
      {[...transports]
        .sort((one, other) => hasFailed(other) - hasFailed(one))
        .map((transport) => {
          const result = results?.find(({ id }) => id === transport.id);
          return (
            <View key={transport.id} testID={`result-${transport.number}`} style={styles.result}>
              <VehicleTitle vehicle={transport.vehicle}>
                <Text style={text.muted}>{transport.number}</Text>
              </VehicleTitle>
              {result?.error && <Notice tone="danger" message={result.error.message} />}
              {result?.transport && <Notice tone="success" icon="checkmark-circle" message={done} />}
            </View>
          );
        })}
    </Sheet>
  );
}

const styles = StyleSheet.create({ result: { gap: space.xs } });
