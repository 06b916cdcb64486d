import { createContext, Fragment, useCallback, useContext, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { offsetFrom, ScrollOrigin } from '@/components/scroll-origin';
import { color, layout, size, space, text } from '@/constants/theme';

/** Wide enough for a time and a plate. */
const NARROWEST_LANE = 180;

const Reveal = createContext<(view: View) => void>(() => undefined);

/** Gives a function that scrolls the grid to one of the views in it. */
export function useReveal(): (view: View) => void {
  return useContext(Reveal);
}

interface GridProps<Column> {
  columns: Column[];
  /** How many appointments stand side by side in a column, at most. */
  lanesIn: (column: Column) => number;
  rows: { key: string; cell: (column: Column) => ReactNode }[];
}

/** Scrolls both ways, and keeps the columns' names in view. */
export function Grid<Column extends { id: string | null; name: string }>({
  columns,
  lanesIn,
  rows,
}: GridProps<Column>): ReactNode {
  const sideways = useRef<ScrollView>(null);
  const downwards = useRef<ScrollView>(null);
  const origin = useRef<View>(null);
  const reveal = useCallback(async (view: View) => {
    if (!origin.current) return;
    const { x, y } = await offsetFrom(origin.current, view);
    sideways.current?.scrollTo({ x: Math.max(0, x - space.gutter) });
    downwards.current?.scrollTo({ y: Math.max(0, y - size.ring) });
  }, []);

  const lanes = columns.map(lanesIn);
  const line = (cell: (column: Column) => ReactNode): ReactNode => (
    <View style={styles.row}>
      {columns.map((column, index) => (
        <View key={column.id} style={[styles.cell, { flex: lanes[index] }]}>
          {cell(column)}
        </View>
      ))}
    </View>
  );
  return (
    <ScrollView ref={sideways} horizontal style={layout.fill} contentContainerStyle={styles.sideways}>
      <View style={{ flexGrow: 1, width: lanes.reduce((sum, count) => sum + count, 0) * NARROWEST_LANE }}>
        {line(({ name }) => (
          <Text role="heading" aria-level={2} style={styles.name} numberOfLines={1}>
            {name}
          </Text>
        ))}
        <ScrollView ref={downwards} tabIndex={0} style={layout.fill} contentContainerStyle={styles.downwards}>
          <ScrollOrigin ref={origin} />
          <Reveal value={reveal}>
            {rows.map(({ key, cell }) => (
              <Fragment key={key}>{line(cell)}</Fragment>
            ))}
          </Reveal>
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sideways: { flexGrow: 1 },
  downwards: { paddingBottom: size.ring + space.xl },
  row: { flexDirection: 'row' },
  cell: { borderLeftWidth: 1, borderColor: color.rule },
  name: { ...text.label, padding: space.sm, color: color.text, backgroundColor: color.card },
});
