import { TRANSPORT_TYPE_LABELS, type TransportDetail } from '@yardline/domain/transport';
import { minutesLate } from '@yardline/domain/transport-window';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { goBack } from '@/components/header';
import { Loaded, Pending, readableData } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Touchable } from '@/components/touchable';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { size, space, text, toneColor } from '@/constants/theme';
import { AddedLater } from '@/features/condition/signed-record';
import { QueuedBadge } from '@/features/outbox/queued-badge';
import { useQuickPoll } from '@/hooks/use-quick-poll';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useWide } from '@/hooks/use-wide';
import { useMay, useOnline, useProfile } from '@/store/hooks';
import { usePinnedActions } from '../actions/use-pinned-actions';
import {
  useTransportActions,
  type ActionName,
  type TransportActions,
} from '../actions/use-transport-actions';
import { KnownDamage } from '../handover/known-damage';
import { OnThisDevice } from '../handover/on-this-device';
import { FLAG_LOOKS, Flags, TransportStatusTag } from '../transport-parts';
import { useTransport } from '../use-transport';
import { useHandoversQuery } from './api';
import { DamageReports } from './damage-reports';
import { Facts } from './facts';
import { Handovers } from './handovers';
import { MoreActions } from './more-actions';
import { OfferedSteps } from './offered-step';
import { Problems } from './problems';
import { Progress } from './progress';
import { Timeline } from './timeline';

function Detail({
  transport,
  actions,
}: {
  transport: TransportDetail;
  actions: TransportActions;
}): ReactNode {
  const { id, number, type, status, vehicle, flags } = transport;
  const [online, wide, mayOpenVehicle] = [useOnline(), useWide(), useMay('editVehicles')];
  const evidenceQuery = useHandoversQuery(id);
  const evidence = readableData(evidenceQuery);
  const start = (chosen: ActionName): Promise<void> => actions.start(chosen, transport);
  const title = (
    <VehicleTitle large vehicle={vehicle}>
      <TransportStatusTag status={status} late={minutesLate(transport) > 0} />
    </VehicleTitle>
  );
  return (
    <Screen
      title={`${number} · ${TRANSPORT_TYPE_LABELS[type]}`}
      backTo="/planning"
      wide={wide}
      onRefresh={useRefreshAll()}
      tools={
        <>
          <QueuedBadge />
          <MoreActions transport={transport} start={start} />
        </>
      }
      actions={usePinnedActions(transport, actions)}
    >
      <Columns>
        <>
          {mayOpenVehicle ? (
            <Touchable
              accessibilityHint="Opens the vehicle"
              onPress={() => router.push(hrefOf('vehicle', transport.vehicle_id))}
              style={styles.vehicle}
            >
              {title}
            </Touchable>
          ) : (
            title
          )}
          {flags[0] && (
            <Card style={{ borderColor: toneColor[FLAG_LOOKS[flags[0]].tone] }}>
              <Flags transport={transport} />
              {evidence && <OfferedSteps transport={transport} problems={evidence.problems} />}
              {transport.actions.includes('resolve_problem') && (
                <Button
                  needsConnection
                  size="small"
                  variant="outlined"
                  label="Resolve problem"
                  onPress={() => start('resolve_problem')}
                />
              )}
            </Card>
          )}
          <OnThisDevice transport={transport} />
          {evidence && (
            <DamageReports transport={transport} evidence={evidence} onComment={() => start('comment')} />
          )}
          <Facts transport={transport} start={start} />
          <KnownDamage transport={transport} />
          {!wide && <Progress transport={transport} evidence={evidence} />}
        </>
        <>
          {wide && <Progress transport={transport} evidence={evidence} />}
          {evidence && (
            <>
              <Handovers transport={transport} evidence={evidence} />
              <Problems problems={evidence.problems} zone={transport.timezone} />
              <AddedLater ids={evidence.added_photo_ids} />
            </>
          )}
          {!evidence && (transport.loaded_at !== null || transport.proofs.length > 0) && (
            <Section title="Handovers">
              {online ? (
                <Pending query={evidenceQuery} />
              ) : (
                <Text style={text.muted}>These show when the connection is back.</Text>
              )}
            </Section>
          )}
          <Timeline
            transport={transport}
            onComment={transport.actions.includes('comment') ? () => start('comment') : undefined}
          />
        </>
      </Columns>
    </Screen>
  );
}

export function TransportScreen(): ReactNode {
  useQuickPoll();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isCarrier = useProfile().role === 'external';
  // A carrier can no longer read a job that it has declined.
  const actions = useTransportActions(isCarrier ? () => goBack('/') : undefined);
  return (
    <>
      <Loaded query={useTransport(id)} screen={{ title: 'Transport', backTo: '/planning' }}>
        {(transport) => <Detail transport={transport} actions={actions} />}
      </Loaded>
      {actions.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  vehicle: { minHeight: size.target, justifyContent: 'center', marginVertical: -space.sm },
});
