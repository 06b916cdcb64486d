import type { Punctuality } from '@yardline/domain/planning';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '@/components/touchable';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { showOnBoard, type BoardFilters } from '@/features/transports/board/board-view';
import { formatNumber } from '@/format/numbers';
import { useWide } from '@/hooks/use-wide';

const FIGURES = [
  { name: 'delivered', label: 'Delivered', tint: color.accentBright },
  { name: 'on_time', label: 'On time', tint: color.success },
  { name: 'late', label: 'Late', tint: color.warning },
  { name: 'damaged', label: 'Damaged', tint: color.danger },
] as const;

export type Deliveries = Pick<Punctuality['items'][number], (typeof FIGURES)[number]['name']>;

interface CarrierRecordProps {
  name: string;
  deliveries: Deliveries;
  /** The board's filters for all these deliveries. */
  filters: BoardFilters;
  isTotal?: boolean;
}

/** One carrier's deliveries. Each figure opens the cars that it counts. */
export function CarrierRecord({ name, deliveries, filters, isTotal }: CarrierRecordProps): ReactNode {
  const wide = useWide();
  const { delivered, on_time, late } = deliveries;
  return (
    <View testID={`punctuality-${name}`} style={[styles.card, wide && styles.wide, isTotal && styles.total]}>
      <View style={[styles.summary, wide && layout.fill]}>
        <View style={layout.row}>
          <Text style={[text.strong, layout.fill]} numberOfLines={2}>
            {name}
          </Text>
          {/* Rounded down, so that 100% means none was late. */}
          {delivered > 0 && (
            <Text style={text.label}>{Math.floor((100 * on_time) / delivered)}% on time</Text>
          )}
        </View>
        <View aria-hidden style={styles.bar}>
          <View style={{ flex: on_time, backgroundColor: color.success }} />
          <View style={{ flex: late, backgroundColor: color.warning }} />
        </View>
      </View>
      <View style={[styles.figures, wide && styles.wideFigures]}>
        {FIGURES.map(({ name: figure, label, tint }) => {
          const count = deliveries[figure];
          const outcome = figure === 'delivered' ? undefined : figure;
          return (
            <Touchable
              key={figure}
              aria-label={`${name}: ${count} ${label.toLowerCase()}`}
              onPress={() => showOnBoard({ ...filters, outcome })}
              style={styles.figure}
            >
              <Text style={[styles.count, { color: count > 0 ? tint : color.mutedBright }]}>
                {formatNumber(count)}
              </Text>
              <Text style={styles.label}>{label}</Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: color.card, overflow: 'hidden' },
  wide: { flexDirection: 'row' },
  total: { backgroundColor: color.raised },
  summary: { justifyContent: 'center', gap: space.sm, padding: space.card },
  bar: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: color.rule },
  figures: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.cardFooter,
  },
  wideFigures: { width: 440, borderTopWidth: 0, borderLeftWidth: 1 },
  figure: {
    flex: 1,
    minHeight: size.glove,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
  count: { fontSize: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
  label: { color: color.mutedBright, fontSize: 12 },
});
