import { TRANSPORT_TYPE_LABELS, type Transport } from '@yardline/domain/transport';
import { minutesLate } from '@yardline/domain/transport-window';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Card, CardFact } from '@/components/card';
import { VehicleTitle } from '@/components/vehicle-title';
import { layout, size, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { QueuedNotices } from './handover/queued-notices';
import type { ListedJob } from './job';
import { openTransport } from './open-transport';
import { Flags, LateDelivery, Route, TransportStatusTag } from './transport-parts';
import { useOtherParty } from './use-other-party';
import { arrivalInWords, windowHours } from './wording';

/** The footer of a trip's or a transport's card. */
export function JobFooter({ job, action }: { job: ListedJob; action: ReactNode }): ReactNode {
  const format = useTimeFormat(job.timezone);
  return (
    <View style={styles.footer}>
      <View style={styles.window}>
        <CardFact
          label={format.day(job.window_start) + format.zoneNote(job.window_start)}
          value={windowHours(job, format)}
        />
      </View>
      <CardFact grow {...useOtherParty(job)} />
      {action}
    </View>
  );
}

interface TransportCardProps {
  transport: Transport;
  /** Ends the footer: usually one small button. */
  action?: ReactNode;
  /** Replaces opening the transport. */
  onPress?: () => void;
  onLongPress?: () => void;
  outlined?: boolean;
}

export function TransportCard({ transport, action, onPress, ...card }: TransportCardProps): ReactNode {
  const { number, vehicle, type, status, timezone } = transport;
  const format = useTimeFormat(timezone);
  return (
    <Card
      {...card}
      testID={number}
      onPress={onPress ?? (() => openTransport(transport))}
      footer={<JobFooter job={transport} action={action} />}
    >
      <VehicleTitle vehicle={vehicle}>
        <TransportStatusTag status={status} late={minutesLate(transport) > 0} />
      </VehicleTitle>
      <View style={styles.route}>
        <Route transport={transport} />
        <Text style={text.caption}>
          {joined(
            number,
            transport.trip_number,
            TRANSPORT_TYPE_LABELS[type],
            arrivalInWords(transport, format),
          )}
        </Text>
      </View>
      <Flags transport={transport} />
      <LateDelivery transport={transport} />
      <QueuedNotices transport={transport} />
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { ...layout.row, flex: 1, gap: space.md, minHeight: size.target },
  window: { maxWidth: '36%' },
  route: { gap: 2 },
});
