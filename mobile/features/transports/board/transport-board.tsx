import type { BoardRow } from '@yardline/domain/planning';
import { dayIn } from '@yardline/domain/time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { color, layout, space } from '@/constants/theme';
import { useQuickPoll } from '@/hooks/use-quick-poll';
import { useWide } from '@/hooks/use-wide';
import { itemsOf } from '@/store/api';
import { useTransportActions } from '../actions/use-transport-actions';
import { useTransportCountsQuery } from '../api';
import type { ListedJob } from '../job';
import { TransportCard } from '../transport-card';
import { useAfterQueue } from '../use-jobs';
import { BoardControls } from './board-controls';
import { isNarrowed, queryOf } from './board-view';
import { BulkBar } from './bulk-bar';
import { DayHeading } from './day-heading';
import { EmptyBoard } from './empty-board';
import { RowAction } from './row-action';
import { TableRow } from './table-row';
import { Tick } from './tick';
import { TripEntry } from './trip-entry';
import { useBoardList } from './use-board-list';
import { useBoardView } from './use-board-view';
import { jobOf, useSelection } from './use-selection';

const dayOf = ({ transport }: BoardRow): string => dayIn(transport.timezone, transport.window_start);

export function TransportBoard(): ReactNode {
  useQuickPoll();
  const [view, changeView] = useBoardView();
  const query = queryOf(view);
  const { rows, isFromDevice } = useBoardList(query);
  const afterQueue = useAfterQueue();
  const counts = useTransportCountsQuery(query);
  const listed = itemsOf(rows.currentData);
  const selection = useSelection(listed.map(jobOf));
  const actions = useTransportActions();
  const wide = useWide();
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const [askedToSelect, setAskedToSelect] = useState(false);
  const isSelecting = askedToSelect || selection.jobs.length > 0;

  function heading(row: BoardRow): ReactNode {
    const day = dayOf(row);
    const group = wide || isSelecting ? listed.filter((other) => dayOf(other) === day).map(jobOf) : undefined;
    return (
      <DayHeading
        day={day}
        zone={row.transport.timezone}
        count={counts.currentData?.days.find((counted) => counted.day === day)?.count}
        tick={group && { checked: group.every(selection.has), onPress: () => selection.toggle(group) }}
      />
    );
  }

  function entry({ id, trip, transport: answered }: BoardRow): ReactNode {
    if (trip) {
      const isOpened = openedIds.includes(id);
      return (
        <TripEntry
          row={{ id, trip, transport: answered }}
          isNarrowed={isNarrowed(view) || view.scope === 'today'}
          onToggleOpened={() =>
            setOpenedIds(isOpened ? openedIds.filter((other) => other !== id) : [...openedIds, id])
          }
          {...{ isOpened, selection, isSelecting, actions }}
        />
      );
    }
    const transport = afterQueue(answered);
    const toggle = (): void => selection.toggle([answered]);
    const tick = { label: `Select ${transport.number}`, checked: selection.has(transport), onPress: toggle };
    const step = <RowAction row={{ transport, trip }} actions={actions} />;
    if (wide) return <TableRow job={transport} tick={tick} action={step} />;
    return (
      <TransportCard
        transport={transport}
        outlined={tick.checked}
        onPress={isSelecting ? toggle : undefined}
        onLongPress={toggle}
        action={isSelecting ? <Tick {...tick} /> : step}
      />
    );
  }

  function finishSelecting(refused: ListedJob[]): void {
    selection.replace(refused);
    setAskedToSelect(false);
  }

  return (
    <View style={layout.fill}>
      <PagedList
        query={rows}
        search={JSON.stringify(query)}
        gap={wide ? space.xs : space.md}
        header={
          <>
            <BoardControls view={view} counts={counts.data} onChange={changeView}>
              {!wide && (
                <IconButton
                  icon="checkbox-outline"
                  label="Select several"
                  tint={isSelecting ? color.accent : color.text}
                  onPress={() => (isSelecting ? finishSelecting([]) : setAskedToSelect(true))}
                />
              )}
            </BoardControls>
            {isFromDevice && (
              <Notice
                icon="cloud-offline"
                message="These are the open transports on this device. Filters need a connection."
              />
            )}
          </>
        }
        renderItem={(row, previous) => (
          <>
            {(!previous || dayOf(previous) !== dayOf(row)) && heading(row)}
            {entry(row)}
          </>
        )}
        empty={<EmptyBoard view={view} onShowAll={() => changeView({ scope: 'all', filters: {} })} />}
      />
      {isSelecting && <BulkBar jobs={selection.jobs} onFinish={finishSelecting} />}
      {actions.sheet}
    </View>
  );
}
