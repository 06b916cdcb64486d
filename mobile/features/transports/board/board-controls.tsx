import { OPEN_TRANSPORT_STATUSES, TRANSPORT_STATUS_LABELS } from '@yardline/domain/transport';
import type { BoardCounts } from '@yardline/domain/transport-board';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Pill, PillRow } from '@/components/pill';
import { SearchBox } from '@/components/search-box';
import { color, layout, space } from '@/constants/theme';
import { formatCount } from '@/format/numbers';
import type { TimeFormat } from '@/format/time';
import { useTimeFormat } from '@/hooks/use-time-format';
import { BoardFilterSheet, useFilterFields } from './board-filter-sheet';
import { SCOPE_LABELS, scopeFor, type BoardFilters, type BoardView, type Scope } from './board-view';
import { FlagPills } from './flag-pills';

/** The filters that a tap on a main pill takes off, because they could leave its list empty. */
const WHOLE_LIST: BoardFilters = {
  ...{ status: undefined, flag: undefined, outcome: undefined },
  ...{ from: undefined, to: undefined, delivered_from: undefined, delivered_to: undefined },
};

function daysInWords(format: TimeFormat, from?: string, to?: string): string | undefined {
  if (from && to) return from === to ? format.day(from) : format.days(from, to);
  return from ? `From ${format.date(from)}` : to && `Until ${format.date(to)}`;
}

/** The box keeps its own text, so it starts again when a link brings another search. */
function BoardSearch({ q, onSearch }: { q: string; onSearch: (q: string) => void }): ReactNode {
  const [box, setBox] = useState({ q, typed: q, key: 0 });
  if (box.q !== q) setBox({ q, typed: q, key: box.key + Number(box.typed !== q) });
  function search(typed: string): void {
    setBox((before) => ({ ...before, typed }));
    onSearch(typed);
  }
  return <SearchBox key={box.key} placeholder="Car, place, carrier, driver" initial={q} onSearch={search} />;
}

interface BoardControlsProps {
  view: BoardView;
  counts: BoardCounts | undefined;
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

  const days = daysInWords(format, filters.from, filters.to);
  const deliveryDays = daysInWords(format, filters.delivered_from, filters.delivered_to);
  // An open status by itself has a pill of its own, and so has a flag under "Needs attention".
  const statusPill =
    scope === 'all' && !days
      ? OPEN_TRANSPORT_STATUSES.find((status) => status === filters.status)
      : undefined;
  const flagCounts = scope === 'attention' ? counts?.flags : undefined;
  const applied: { label: string | undefined; off: BoardFilters }[] = [
    ...filterFields
      .filter(
        ({ name }) => filters[name] && !(name === 'status' && statusPill) && !(name === 'flag' && flagCounts),
      )
      .map(({ name, label, choices }) => ({
        label: choices.find(({ value }) => value === filters[name])?.label ?? label,
        off: { [name]: undefined },
      })),
    { label: filters.without_carrier ? 'Without a carrier' : undefined, off: { without_carrier: undefined } },
    { label: days, off: { from: undefined, to: undefined } },
    {
      label: deliveryDays,
      off: { delivered_from: undefined, delivered_to: undefined },
    },
  ].filter(({ label }) => label);
  const narrow = (change: BoardFilters): void => onChange({ filters: { ...filters, ...change } });
  const show = (chosen: Scope, status?: BoardFilters['status']): void =>
    onChange({ scope: chosen, filters: { ...filters, ...WHOLE_LIST, status } });

  return (
    <>
      <View style={styles.tools}>
        <View style={layout.fill}>
          <BoardSearch q={q} onSearch={(typed) => onChange({ q: typed })} />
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
      <PillRow showsSelected={applied.length === 0}>
        {applied.map(({ label = '', off }) => (
          <Pill key={Object.keys(off)[0]} removable label={label} onPress={() => narrow(off)} />
        ))}
        {(['attention', 'today', 'open'] as const).map((name) => (
          <Pill
            key={name}
            label={counted(SCOPE_LABELS[name], counts?.pills[name])}
            tone={name === 'attention' ? 'warning' : 'accent'}
            icon={name === 'attention' && counts?.pills.attention ? 'alert-circle' : undefined}
            selected={scope === name}
            onPress={() => show(name)}
          />
        ))}
        {OPEN_TRANSPORT_STATUSES.map((status) => (
          <Pill
            key={status}
            label={counted(TRANSPORT_STATUS_LABELS[status], counts?.pills[status])}
            selected={statusPill === status}
            onPress={() => show('all', status)}
          />
        ))}
        <Pill
          label={SCOPE_LABELS.all}
          selected={scope === 'all' && !filters.status && !filters.outcome && !days && !deliveryDays}
          onPress={() => show('all')}
        />
      </PillRow>
      {flagCounts && (
        <FlagPills
          counts={flagCounts}
          selected={filters.flag}
          onPress={(flag) => narrow({ flag: flag === filters.flag ? undefined : flag })}
        />
      )}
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
