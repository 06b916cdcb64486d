import type { Stage } from '@yardline/domain/stage';
import type { Vehicle } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PagedList } from '@/components/paged-list';
import { color, layout, radius, space, text } from '@/constants/theme';
import { formatCount } from '@/format/numbers';
import { columnOf, useStageVehiclesInfiniteQuery } from './api';

export const COLUMN_WIDTH = 244;

interface StageColumnProps {
  stage: Stage;
  /** A card would land here if it were let go. */
  isTarget: boolean;
  /** The card that was last moved here. The column scrolls to its top, where that card stands. */
  arrival?: string;
  renderCard: (vehicle: Vehicle) => ReactNode;
}

export function StageColumn({ stage, isTarget, arrival, renderCard }: StageColumnProps): ReactNode {
  const vehicles = useStageVehiclesInfiniteQuery(columnOf(stage.id));
  return (
    <View role="group" aria-label={stage.name} style={[styles.column, isTarget && styles.target]}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} style={[text.strong, layout.fill]} numberOfLines={1}>
          {stage.name}
        </Text>
        <Text style={text.link}>{formatCount(stage.vehicle_count)}</Text>
      </View>
      <PagedList
        query={vehicles}
        search={arrival}
        gutter={space.sm}
        gap={space.sm}
        renderItem={renderCard}
        empty={<Text style={[text.muted, styles.empty]}>No vehicles. Drag one here.</Text>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, borderRadius: radius.card },
  target: { backgroundColor: color.accentHalo },
  head: {
    flexDirection: 'row',
    gap: space.sm,
    marginHorizontal: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: 2,
    borderColor: color.rule,
  },
  empty: { padding: space.gutter, textAlign: 'center' },
});
