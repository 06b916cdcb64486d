import {
  placeName,
  TRANSPORT_STATUS_LABELS,
  type Transport,
  type TransportStatus,
} from '@yardline/domain/transport';
import { flagReason } from '@yardline/domain/transport-flags';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Notice } from '@/components/notice';
import { Tag } from '@/components/tag';
import { color, type Tone } from '@/constants/theme';
import { serverNow } from '@/store/store';

const STATUS_TONES: Record<TransportStatus, Tone> = {
  requested: 'neutral',
  scheduled: 'accent',
  in_transit: 'moving',
  delivered: 'success',
  cancelled: 'danger',
};

export function TransportStatusTag({ status }: { status: TransportStatus }): ReactNode {
  return <Tag label={TRANSPORT_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

export function Route({ transport }: { transport: Transport }): ReactNode {
  return (
    <Text style={styles.from} numberOfLines={3}>
      {placeName(transport, 'from')} → <Text style={styles.to}>{placeName(transport, 'to')}</Text>
    </Text>
  );
}

/** Why it needs attention, most urgent first. */
export function Flags({ transport }: { transport: Transport }): ReactNode {
  return transport.flags.map((flag) => (
    <Notice
      key={flag}
      icon={flag === 'problem' ? 'warning' : 'alert-circle'}
      message={flagReason(flag, transport, serverNow())}
    />
  ));
}

const styles = StyleSheet.create({
  from: { color: color.mutedBright, fontSize: 14 },
  to: { color: color.text },
});
