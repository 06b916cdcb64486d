import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { layout, space, text } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { Button, FloatingAddButton } from './button';
import { Card } from './card';
import { Screen } from './screen';
import { SearchBox } from './search-box';

interface DirectoryScreenProps {
  title: string;
  searchHint: string;
  onSearch: (query: string) => void;
  /** Stands under the search box. */
  filters?: ReactNode;
  add?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** The frame of the lists under More: a search box, a list and a "+". */
export function DirectoryScreen({
  title,
  searchHint,
  onSearch,
  filters,
  add,
  children,
}: DirectoryScreenProps): ReactNode {
  return (
    <Screen
      title={title}
      backTo="/more"
      scroll={false}
      narrow
      top={
        <>
          <SearchBox placeholder={searchHint} onSearch={onSearch} />
          {filters}
        </>
      }
    >
      {children}
      {add && <FloatingAddButton {...add} />}
    </Screen>
  );
}

interface DirectoryCardProps {
  name: string;
  tag?: ReactNode;
  lines: (string | null | false)[];
  /** `DirectoryAction` buttons for the card's footer. */
  actions?: ReactNode;
}

export function DirectoryCard({ name, tag, lines, actions }: DirectoryCardProps): ReactNode {
  return (
    <Card footer={actions && <View style={styles.actions}>{actions}</View>}>
      <View style={layout.row}>
        <Text style={[text.strong, layout.fill]}>{name}</Text>
        {tag}
      </View>
      {lines.some(Boolean) && <Text style={text.muted}>{lines.filter(Boolean).join('\n')}</Text>}
    </Card>
  );
}

interface DirectoryActionProps {
  label: string;
  /** The card's name, so that a screen reader can tell the cards' buttons apart. */
  of: string;
  danger?: boolean;
  onPress: () => unknown;
}

export function DirectoryAction({ label, of, danger, onPress }: DirectoryActionProps): ReactNode {
  const [run, busy] = useAction(async () => onPress());
  return (
    <Button
      needsConnection
      variant="plain"
      size="small"
      label={label}
      accessibilityLabel={`${label}: ${of}`}
      danger={danger}
      busy={busy}
      onPress={run}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -space.sm + 2,
    marginLeft: -space.md - 2,
  },
});
