import { OPEN_TRANSPORT_STATUSES, TRANSPORT_STATUS_LABELS } from '@yardline/domain/transport';
import type { BoardCounts } from '@yardline/domain/transport-board';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Pill, PillRow } from '@/components/pill';
import { SearchBox } from '@/components/search-box';
import { color, layout, space } from '@/constants/theme';
import { formatCount } from '@/format/numbers';
import { useTimeFormat } from '@/hooks/use-time-format';
import { BoardFilterSheet, useFilterFields } from './board-filter-sheet';
import { SCOPE_LABELS, scopeFor, type BoardFilters, type BoardView, type Scope } from './board-view';

interface BoardControlsProps {
  view: BoardView;
  counts: BoardCounts['pills'] | undefined;
  onChange: (change: Partial<BoardView>) => void;
  /** Icon buttons after the filter's. */
  children?: ReactNode;
}

export function BoardControls({
  view: { scope, filters, q },
  counts,
  onChange,
  children,
}: BoardControlsProps): ReactNode {
  const [sheetOpen, setSheetOpen] = useState(false);
  const filterFields = useFilterFields();
  const format = useTimeFormat();
  const counted = (label: string, count?: number): string =>
    count === undefined ? label : `${label} ${formatCount(count)}`;

  // An open status by itself has a pill of its own.
  const statusPill =
    scope === 'all' && !filters.day
      ? OPEN_TRANSPORT_STATUSES.find((status) => status === filters.status)
      : undefined;
  const applied = [
    ...(filters.day ? [{ name: 'day', label: format.day(filters.day) }] : []),
    ...filterFields
      .filter(({ name }) => filters[name] && !(name === 'status' && statusPill))
      .map(({ name, label, choices }) => ({
        name,
        label: choices.find(({ value }) => value === filters[name])?.label ?? label,
      })),
  ];
  const show = (chosen: Scope, status?: BoardFilters['status']): void =>
    onChange({ scope: chosen, filters: { ...filters, status, day: undefined } });

  return (
    <>
      <View style={styles.tools}>
        <View style={layout.fill}>
          <SearchBox
            placeholder="Plate, number, address"
            initial={q}
            onSearch={(typed) => onChange({ q: typed })}
          />
        </View>
        <IconButton
          icon="options-outline"
          label="Filter"
          tint={color.text}
          badge={applied.length}
          onPress={() => setSheetOpen(true)}
        />
        {children}
      </View>
      <PillRow>
        {applied.map(({ name, label }) => (
          <Pill
            key={name}
            removable
            label={label}
            onPress={() => onChange({ filters: { ...filters, [name]: undefined } })}
          />
        ))}
        {(['attention', 'today', 'open'] as const).map((name) => (
          <Pill
            key={name}
            label={counted(SCOPE_LABELS[name], counts?.[name])}
            tone={name === 'attention' ? 'warning' : 'accent'}
            icon={name === 'attention' && counts?.attention ? 'alert-circle' : undefined}
            selected={scope === name}
            onPress={() => show(name)}
          />
        ))}
        {OPEN_TRANSPORT_STATUSES.map((status) => (
          <Pill
            key={status}
            label={counted(TRANSPORT_STATUS_LABELS[status], counts?.[status])}
            selected={statusPill === status}
            onPress={() => show('all', status)}
          />
        ))}
        <Pill
          label={SCOPE_LABELS.all}
          selected={scope === 'all' && !filters.status && !filters.day}
          onPress={() => show('all')}
        />
      </PillRow>
      {sheetOpen && (
        <BoardFilterSheet
          filters={filters}
          filterFields={filterFields}
          onClose={() => setSheetOpen(false)}
          onApply={(chosen) => {
            setSheetOpen(false);
            onChange({ filters: chosen, scope: scopeFor(chosen, scope) });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.sm },
});
