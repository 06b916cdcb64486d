import type { BoardRow, BoardTrip } from '@yardline/domain/planning';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import { color, size, space, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { useWide } from '@/hooks/use-wide';
import type { TransportActions } from '../actions/use-transport-actions';
import { useAfterQueue, useJobs } from '../use-jobs';
import { RowAction } from './row-action';
import { TableRow } from './table-row';
import { Tick } from './tick';
import { TripCard } from './trip-card';
import { TripCars } from './trip-cars';
import type { Selection } from './use-selection';

interface TripEntryProps {
  row: BoardRow & { trip: BoardTrip };
  /** A search or a filter is on, so the row says which cars it is listed for. */
  isNarrowed: boolean;
  isOpened: boolean;
  onToggleOpened: () => void;
  selection: Selection;
  isSelecting: boolean;
  actions: TransportActions;
}

function matchInWords({
  trip: { matching_ids, car_count },
  transport,
}: TripEntryProps['row']): string | undefined {
  if (matching_ids.length >= car_count) return undefined;
  return matching_ids.length === 1
    ? `${plateOrVin(transport.vehicle)} matches`
    : `${matching_ids.length} of ${car_count} cars match`;
}

/** A trip on the board: one row that opens to its cars. */
export function TripEntry({
  row,
  isNarrowed,
  isOpened,
  onToggleOpened,
  ...shared
}: TripEntryProps): ReactNode {
  const { trip } = row;
  const { selection, isSelecting, actions } = shared;
  const [wide, afterQueue] = [useWide(), useAfterQueue()];
  const queued =
    useJobs().data?.items.filter((car) => car.trip_id === trip.id && afterQueue(car).status !== car.status) ??
    [];
  const match = isNarrowed && matchInWords(row);
  const toggle = (): void => selection.toggle([trip]);
  const tick = {
    label: `Select ${trip.number}`,
    checked: selection.has(trip),
    mixed: selection.hasPartOf(trip),
    onPress: toggle,
  };

  const note = (
    <>
      {match && <Notice tone="neutral" icon="search" message={match} />}
      {queued.length > 0 && (
        <Notice icon="cloud-upload" message={`A step is queued for ${plural(queued.length, 'car')}`} />
      )}
    </>
  );
  const verb = isOpened ? 'Hide' : 'Show';
  const opener = (
    <Touchable
      repeatable
      aria-label={`${verb} cars of ${trip.number}`}
      aria-expanded={isOpened}
      onPress={onToggleOpened}
      style={[styles.opener, !wide && styles.strip]}
    >
      {!wide && <Text style={text.label}>{verb} cars</Text>}
      <Icon name={isOpened ? 'chevron-up' : 'chevron-down'} size={18} />
    </Touchable>
  );
  const cars = isOpened && <TripCars trip={trip} {...shared} />;
  const action = <RowAction row={row} actions={actions} />;

  if (wide) {
    return (
      <TableRow job={trip} tick={tick} opener={opener} note={note} action={action}>
        {cars}
      </TableRow>
    );
  }
  return (
    <TripCard
      trip={trip}
      note={note}
      outlined={tick.checked}
      onPress={isSelecting ? toggle : undefined}
      onLongPress={toggle}
      action={isSelecting ? <Tick {...tick} /> : action}
    >
      {opener}
      {cars}
    </TripCard>
  );
}

const styles = StyleSheet.create({
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.target,
  },
  strip: { borderTopWidth: 1, borderColor: color.rule },
});
