import {
  OPEN_TRANSPORT_STATUSES,
  TRANSPORT_STATUS_LABELS,
  TRANSPORT_TYPE_LABELS,
} from '@yardline/domain/transport';
import type { BoardCounts } from '@yardline/domain/transport-board';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/button';
import { choicesByName, choicesOf, type Choice } from '@/components/choice';
import { DateBox } from '@/components/form/date-box';
import { Select } from '@/components/form/select';
import { Pill, PillRow } from '@/components/pill';
import { SearchBox } from '@/components/search-box';
import { FilterSheet } from '@/components/sheet';
import { color, layout, space } from '@/constants/theme';
import { useLocations } from '@/features/directory/api';
import { formatCount } from '@/format/numbers';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useProfile } from '@/store/hooks';
import { useCarriers } from '../plan/carrier-field';
import { SCOPE_LABELS, scopeFor, type BoardFilters, type BoardView, type Scope } from './board-view';

interface Selector {
  name: Exclude<keyof BoardFilters, 'day'>;
  label: string;
  choices: Choice[];
}

function useSelectors(): Selector[] {
  const locations = choicesByName(useLocations());
  const carriers = useCarriers();
  const selectors: Selector[] = [
    { name: 'status', label: 'Status', choices: choicesOf(TRANSPORT_STATUS_LABELS) },
    { name: 'type', label: 'Type', choices: choicesOf(TRANSPORT_TYPE_LABELS) },
  ];
  if (useProfile().role === 'external') return selectors;
  return [
    ...selectors,
    { name: 'location_id', label: 'Location', choices: locations },
    { name: 'carrier_org_id', label: 'Carrier', choices: carriers },
  ];
}

interface BoardSheetProps {
  filters: BoardFilters;
  selectors: Selector[];
  onApply: (filters: BoardFilters) => void;
  onClose: () => void;
}

function BoardSheet({ filters, selectors, onApply, onClose }: BoardSheetProps): ReactNode {
  const [draft, setDraft] = useState(filters);
  const set = (name: keyof BoardFilters) => (value: string | null) =>
    setDraft({ ...draft, [name]: value ?? undefined });
  return (
    <FilterSheet onClose={onClose} onClear={() => onApply({})} onApply={() => onApply(draft)}>
      <DateBox clearable mode="date" label="Day" value={draft.day} onChange={set('day')} />
      {selectors.map(({ name, label, choices }) => (
        <Select
          key={name}
          label={label}
          none={`Any ${label.toLowerCase()}`}
          choices={choices}
          value={draft[name]}
          onChange={set(name)}
        />
      ))}
    </FilterSheet>
  );
}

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
  const selectors = useSelectors();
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
    ...selectors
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
        <BoardSheet
          filters={filters}
          selectors={selectors}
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
