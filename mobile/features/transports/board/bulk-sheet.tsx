import {
  TRANSPORT_STATUS_LABELS,
  type Transport,
  type TransportAction,
  type TransportStatus,
} from '@yardline/domain/transport';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Select } from '@/components/form/select';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { VehicleTitle } from '@/components/vehicle-title';
import { space, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { ActualTimeField, actualTimeField, type ActualTime } from '@/features/handover/actual-time';
import { useCarriers } from '../plan/use-carriers';
import type { SaveResult } from '../save-unless-conflict';
import { driverOf, OWN_DRIVER } from '../wording';
import { useBulkEdit, type BulkChange } from './use-bulk-edit';

export interface BulkAction {
  label: string;
  done: string;
  needs: TransportAction;
  status?: TransportStatus;
}

export const BULK_ACTIONS: BulkAction[] = [
  { label: 'Schedule', done: 'Scheduled', needs: 'schedule', status: 'scheduled' },
  { label: 'Reassign', done: 'Reassigned', needs: 'edit' },
  { label: 'Load', done: 'Loaded', needs: 'load', status: 'in_transit' },
  { label: 'Deliver', done: 'Delivered', needs: 'deliver', status: 'delivered' },
];

const OWN = 'own';

interface BulkSheetProps {
  action: BulkAction;
  transports: Transport[];
  /** Gets the transports that were refused, or nothing if the change was never sent. */
  onClose: (refused?: Transport[]) => void;
}

function Line({ transport, children }: { transport: Transport; children?: ReactNode }): ReactNode {
  return (
    <View testID={`result-${transport.number}`} style={styles.result}>
      <VehicleTitle vehicle={transport.vehicle}>
        <Text style={text.muted}>{transport.number}</Text>
      </VehicleTitle>
      {children}
    </View>
  );
}

/** Asks for the details of a change to several transports, then shows the result for each. */
export function BulkSheet({
  action: { label, done, needs, status },
  transports: selected,
  onClose,
}: BulkSheetProps): ReactNode {
  // Keeps the versions that the user saw. The board behind the sheet goes on refreshing.
  const [transports] = useState(selected);
  const editAll = useBulkEdit();
  const carriers = useCarriers();
  const [carrier, setCarrier] = useState<string | null>(null);
  const [time, setTime] = useState<ActualTime>(null);
  const [error, setError] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const [results, setResults] = useState<SaveResult[]>();
  const isHandover = needs === 'load' || needs === 'deliver';

  const [send, sending] = useAction(
    async () => {
      const moment = actualTimeField.safeParse(time);
      const invalid =
        moment.error?.issues[0]?.message ?? (!status && !carrier ? 'Choose who drives them' : undefined);
      setError(invalid);
      setFailure(undefined);
      if (invalid) return;
      const change: BulkChange = { status, occurred_at: moment.data };
      if (carrier) change.carrier_org_id = carrier === OWN ? null : carrier;
      setResults(await editAll(transports, change));
    },
    (refusal) => setFailure(failureOf(refusal).message),
  );

  const onTheRoad = transports.filter(
    (transport) =>
      !status && transport.status === 'in_transit' && (transport.carrier_org_id ?? OWN) !== carrier,
  );
  const refused = results?.filter((result) => result.error) ?? [];
  const close = (): void => onClose(results && refused.map(({ transport }) => transport));
  const count = plural(transports.length, 'transport');

  return (
    <Sheet
      title={
        results
          ? `${done} ${transports.length - refused.length} of ${transports.length}`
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
      {!results && carrier && onTheRoad.length > 0 && (
        <Notice
          message={`This also takes ${plural(onTheRoad.length, 'loaded vehicle')} from the present driver.`}
        />
      )}
      {results
        ? [...refused, ...results.filter((result) => !result.error)].map(({ transport, error: refusal }) => (
            <Line key={transport.id} transport={transport}>
              {refusal ? (
                <Notice tone="danger" message={failureOf(refusal).message} />
              ) : (
                <Notice tone="success" icon="checkmark-circle" message={done} />
              )}
            </Line>
          ))
        : transports.map((transport) => (
            <Line key={transport.id} transport={transport}>
              <Text style={text.muted}>
                {joined(TRANSPORT_STATUS_LABELS[transport.status], driverOf(transport))}
              </Text>
            </Line>
          ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ result: { gap: space.xs } });
