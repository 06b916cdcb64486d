import { HANDOVER_DONE_LABELS, isInspectionKind, type Handover } from '@yardline/domain/handover';
import type { Transport } from '@yardline/domain/transport';
import type { TransportHandovers } from '@yardline/domain/transport-handovers';
import { plateOrVin } from '@yardline/domain/vehicle';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { DetailRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { EmptyState, Spinner } from '@/components/states';
import { hrefOf } from '@/constants/links';
import { earlierIn } from '@/features/condition/earlier';
import { SignedRecordView } from '@/features/condition/signed-record';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useWide } from '@/hooks/use-wide';
import { useMay } from '@/store/hooks';
import { useTransportQuery } from '../api';
import { useHandoversQuery } from './api';
import { allRecords, recordsAtEnds } from './evidence';
import { WithdrawSheet } from './withdraw-sheet';

const STANDING_NOTICES = {
  counts: null,
  undone: 'This step was undone. What it found still counts.',
  unfit: 'This record could not take its step. What it found still counts.',
  void: 'The job had been cancelled, or given to another carrier or car. This record counts for nothing.',
  withdrawn: 'An admin has withdrawn this proof. It counts for nothing.',
} satisfies Record<Handover['standing'], string | null>;

interface RecordProps {
  transport: Transport;
  evidence: TransportHandovers;
  record: Handover;
}

function RecordDetail({ transport, evidence, record }: RecordProps): ReactNode {
  const { kind, standing, vehicle, carrier_name } = record;
  const format = useTimeFormat(transport.timezone);
  const [isWithdrawing, setWithdrawing] = useState(false);
  const isStep = !isInspectionKind(kind);
  const mayWithdraw = useMay('administer') && isStep && record.has_evidence && standing !== 'withdrawn';
  const notice = STANDING_NOTICES[standing];
  // Only what the server had by then, so that a late loading does not change what stands above the signature.
  const loadings = recordsAtEnds(record, evidence).atLoading.filter(
    ({ created_at }) => kind !== 'loading' && created_at < record.created_at,
  );
  return (
    <Screen
      title={`${HANDOVER_DONE_LABELS[kind]} ${plateOrVin(vehicle)}`}
      backTo={hrefOf('transport', transport.id)}
      wide={useWide()}
      onRefresh={useRefreshAll()}
    >
      {notice && <Notice message={notice} />}
      {record.is_excerpt && (
        <Notice
          tone="neutral"
          icon="information-circle"
          message="This is part of the yard’s inspection: the new damage, its photos and the sign-off."
        />
      )}
      <Columns>
        <SignedRecordView record={record} earlier={earlierIn(loadings)} zone={transport.timezone} />
        <>
          <Rows>
            <DetailRow label="Done" value={format.dateTime(record.performed_at)} />
            <DetailRow label="Reached the server" value={format.dateTime(record.created_at)} />
            <DetailRow label="Recorded by" value={record.recorded_by_name} />
            {isStep && carrier_name && <DetailRow label="Carrier" value={carrier_name} />}
            <DetailRow label="Place" value={record.place_name} />
            <DetailRow label="VIN" value={vehicle.vin} />
            <DetailRow
              label="Transport"
              value={transport.number}
              onPress={() => router.dismissTo(hrefOf('transport', transport.id))}
            />
          </Rows>
          {mayWithdraw && (
            <Button
              needsConnection
              danger
              variant="plain"
              icon="close-circle-outline"
              label="Withdraw proof"
              onPress={() => setWithdrawing(true)}
            />
          )}
        </>
      </Columns>
      {isWithdrawing && (
        <WithdrawSheet transport={transport} record={record} onClose={() => setWithdrawing(false)} />
      )}
    </Screen>
  );
}

/** One of a transport's handovers in full, as it was signed. */
export function RecordScreen(): ReactNode {
  const { id, handover } = useLocalSearchParams<{ id: string; handover?: string }>();
  const [transportQuery, handoversQuery] = [useTransportQuery(id), useHandoversQuery(id)];
  const frame = { title: 'Handover', backTo: hrefOf('transport', id) };
  const show = (transport: Transport, evidence: TransportHandovers): ReactNode => {
    const record = allRecords(evidence).find((listed) => listed.id === handover);
    if (record) return <RecordDetail transport={transport} evidence={evidence} record={record} />;
    return (
      <Screen {...frame}>
        {handoversQuery.isFetching ? (
          <Spinner />
        ) : (
          <EmptyState
            icon="eye-off-outline"
            title="No such handover"
            message={`Go back to see those of ${transport.number}.`}
          />
        )}
      </Screen>
    );
  };
  return (
    <Loaded query={transportQuery} screen={frame}>
      {(transport) => (
        <Loaded query={handoversQuery} screen={frame}>
          {(evidence) => show(transport, evidence)}
        </Loaded>
      )}
    </Loaded>
  );
}
