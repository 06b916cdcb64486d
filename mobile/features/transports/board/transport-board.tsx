import { dayIn } from '@yardline/domain/time';
import type { Transport } from '@yardline/domain/transport';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, FloatingAddButton } from '@/components/button';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { color, layout, space } from '@/constants/theme';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useWide } from '@/hooks/use-wide';
import { itemsOf } from '@/store/api';
import { useMay, useOnline } from '@/store/hooks';
import { StepButton } from '../actions/step-button';
import { useTransportActions } from '../actions/use-transport-actions';
import { useTransportCountsQuery } from '../api';
import { TransportCard } from '../transport-card';
import { useAfterQueue } from '../use-jobs';
import { BoardControls } from './board-controls';
import { queryOf } from './board-view';
import { BulkBar } from './bulk-bar';
import { DayHeading } from './day-heading';
import { EmptyBoard } from './empty-board';
import { TableRow } from './table-row';
import { Tick } from './tick';
import { useBoardList } from './use-board-list';
import { useBoardView } from './use-board-view';
import { useSelection } from './use-selection';

const BOOK = { label: 'Book a transport', onPress: () => router.push('/transports/new') };

const dayOf = ({ timezone, window_start }: Transport): string => dayIn(timezone, window_start);

export function TransportBoard(): ReactNode {
  const [view, changeView] = useBoardView();
  const query = queryOf(view);
  const { transports, isFromDevice } = useBoardList(query);
  const afterQueue = useAfterQueue();
  const counts = useTransportCountsQuery(query);
  useKeptFresh(counts);
  const listed = itemsOf(transports.currentData);
  const selection = useSelection(listed);
  const actions = useTransportActions();
  const [online, wide] = [useOnline(), useWide()];
  const mayBook = useMay('requestTransports');
  const [askedToSelect, setAskedToSelect] = useState(false);
  const selecting = askedToSelect || selection.transports.length > 0;

  function heading(transport: Transport): ReactNode {
    const day = dayOf(transport);
    const group = wide || selecting ? listed.filter((other) => dayOf(other) === day) : undefined;
    return (
      <DayHeading
        day={day}
        zone={transport.timezone}
        count={counts.currentData?.days.find((counted) => counted.day === day)?.count}
        tick={group && { checked: group.every(selection.has), onPress: () => selection.toggle(group) }}
      />
    );
  }

  function entry(answered: Transport): ReactNode {
    const transport = afterQueue(answered);
    const toggle = (): void => selection.toggle([answered]);
    const tick = { label: `Select ${transport.number}`, checked: selection.has(transport), onPress: toggle };
    const step = <StepButton transport={transport} actions={actions} />;
    if (wide) return <TableRow transport={transport} tick={tick} action={step} />;
    return (
      <TransportCard
        transport={transport}
        outlined={tick.checked}
        onPress={selecting ? toggle : undefined}
        onLongPress={toggle}
        action={selecting ? <Tick {...tick} /> : step}
      />
    );
  }

  function finishSelecting(refused: Transport[]): void {
    selection.replace(refused);
    setAskedToSelect(false);
  }

  return (
    <View style={layout.fill}>
      <PagedList
        query={transports}
        gap={wide ? space.xs : space.md}
        header={
          <>
            <BoardControls
              key={view.resetCount}
              view={view}
              counts={counts.data?.pills}
              onChange={changeView}
            >
              {/* The floating "+" would cover the table's column of buttons. */}
              {wide && mayBook && <Button {...BOOK} icon="add" disabled={!online} style={styles.book} />}
              {!wide && (
                <IconButton
                  icon="checkbox-outline"
                  label="Select several"
                  tint={selecting ? color.accent : color.text}
                  onPress={() => (selecting ? finishSelecting([]) : setAskedToSelect(true))}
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
        renderItem={(transport, previous) => (
          <>
            {(!previous || dayOf(previous) !== dayOf(transport)) && heading(transport)}
            {entry(transport)}
          </>
        )}
        empty={<EmptyBoard view={view} onShowAll={() => changeView({ scope: 'all', filters: {} })} />}
      />
      {selecting ? (
        <BulkBar transports={selection.transports} onFinish={finishSelecting} />
      ) : (
        !wide && mayBook && <FloatingAddButton {...BOOK} />
      )}
      {actions.sheet}
    </View>
  );
}

const styles = StyleSheet.create({ book: { marginHorizontal: space.sm } });
