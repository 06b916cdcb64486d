import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { color, layout, size, space, text } from '@/constants/theme';

interface GridProps<Column> {
  columns: Column[];
  rows: { key: string; cell: (column: Column) => ReactNode }[];
}

/** Scrolls both ways, and keeps the columns' names in view. */
export function Grid<Column extends { id: string | null; name: string }>({
  columns,
  rows,
}: GridProps<Column>): ReactNode {
  const line = (cell: (column: Column) => ReactNode): ReactNode => (
    <View style={styles.row}>
      {columns.map((column) => (
        <View key={column.id} style={styles.cell}>
          {cell(column)}
        </View>
      ))}
    </View>
  );
  return (
    <ScrollView horizontal style={layout.fill} contentContainerStyle={styles.sideways}>
      <View style={{ flexGrow: 1, width: columns.length * NARROWEST_COLUMN }}>
        {line(({ name }) => (
          <Text role="heading" aria-level={2} style={styles.name} numberOfLines={1}>
            {name}
          </Text>
        ))}
        <ScrollView tabIndex={0} style={layout.fill} contentContainerStyle={styles.downwards}>
          {rows.map(({ key, cell }) => (
            <Fragment key={key}>{line(cell)}</Fragment>
          ))}
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const NARROWEST_COLUMN = 170;

const styles = StyleSheet.create({
  sideways: { flexGrow: 1 },
  downwards: { paddingBottom: size.ring + space.xl },
  row: { flexDirection: 'row' },
  cell: { flex: 1, borderLeftWidth: 1, borderColor: color.rule },
  name: { ...text.label, padding: space.sm, color: color.text, backgroundColor: color.card },
});
