import { HANDOVER_DONE_LABELS, type HandoverSummary } from '@yardline/domain/handover';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { layout, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { findingLines, lateArrival, recorderOf, standingLabel } from './wording';

export function FindingLines({ handovers }: { handovers: readonly HandoverSummary[] }): ReactNode {
  return findingLines(handovers).map((line, index) => <Notice key={index} {...line} />);
}

interface HandoverRowProps {
  handover: HandoverSummary;
  zone?: string;
  /** Follows who recorded it, and where. */
  details?: string | null;
  onPress?: () => unknown;
  /** More lines, under the findings. */
  children?: ReactNode;
}

/** Who had the car when, and what they found. A child of `Rows`. */
export function HandoverRow({ handover, zone, details, onPress, children }: HandoverRowProps): ReactNode {
  const format = useTimeFormat(zone);
  const [standing, late] = [standingLabel(handover), lateArrival(handover, format)];
  const Frame = onPress ? Touchable : View;
  return (
    <Frame testID={`handover-${handover.id}`} onPress={onPress} style={styles.row}>
      <View style={styles.lines}>
        <View style={layout.wrap}>
          <Text style={text.strong}>
            {joined(HANDOVER_DONE_LABELS[handover.kind], format.dateTime(handover.performed_at))}
          </Text>
          {standing && <Tag label={standing} />}
        </View>
        <Text style={text.muted}>{joined(recorderOf(handover), handover.place_name, details)}</Text>
        {late && <Text style={text.muted}>{late}</Text>}
        <FindingLines handovers={[handover]} />
        {children}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: space.md },
  lines: { ...layout.fill, gap: space.xs },
});
