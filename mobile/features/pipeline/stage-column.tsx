import type { Stage } from '@yardline/domain/stage';
import type { Vehicle } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PagedList } from '@/components/paged-list';
import { color, layout, radius, space, text } from '@/constants/theme';
import { formatCount } from '@/format/numbers';
import { columnOf, useStageVehiclesInfiniteQuery } from './api';
import { COLUMN_WIDTH } from './use-card-drag';

interface StageColumnProps {
  stage: Stage;
  /** A card would land here if it were let go. */
  isTarget: boolean;
  renderCard: (vehicle: Vehicle) => ReactNode;
}

export function StageColumn({ stage, isTarget, renderCard }: StageColumnProps): ReactNode {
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
