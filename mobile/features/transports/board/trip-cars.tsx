import type { BoardTrip } from '@yardline/domain/planning';
import { isOpen, type Transport } from '@yardline/domain/transport';
import { minutesLate } from '@yardline/domain/transport-window';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Pending, readableData } from '@/components/loaded';
import { Touchable } from '@/components/touchable';
import { VehicleTitle } from '@/components/vehicle-title';
import { color, layout, size, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useWide } from '@/hooks/use-wide';
import { useOnline } from '@/store/hooks';
import type { TransportActions } from '../actions/use-transport-actions';
import { QueuedNotices } from '../handover/queued-notices';
import { openTransport } from '../open-transport';
import { CarRouteAndFlags, LateDelivery, TransportStatusTag } from '../transport-parts';
import { useTripQuery } from '../trip/api';
import { useAfterQueue, useJobs } from '../use-jobs';
import { RowAction } from './row-action';
import { TableRow } from './table-row';
import { Tick, type TickProps } from './tick';
import type { Selection } from './use-selection';

interface CarLineProps {
  car: Transport;
  trip: BoardTrip;
  /** Given while the user selects. */
  tick?: TickProps;
}

function CarLine({ car, trip, tick }: CarLineProps): ReactNode {
  return (
    <View testID={car.number} style={styles.line}>
      <Touchable onPress={tick?.onPress ?? (() => openTransport(car))} style={styles.car}>
        <VehicleTitle vehicle={car.vehicle}>
          <TransportStatusTag status={car.status} late={minutesLate(car) > 0} />
        </VehicleTitle>

        <Text style={text.caption}>
          {joined(car.number, car.reference, car.does_not_run && 'Does not run')}
        </Text>
        <CarRouteAndFlags car={car} within={trip} />
        <LateDelivery transport={car} />
        <QueuedNotices transport={car} />
      </Touchable>
      {tick && <Tick {...tick} />}
    </View>
  );
}

interface TripCarsProps {
  trip: BoardTrip;
  selection: Selection;
  isSelecting: boolean;
  actions: TransportActions;
}

/** The cars inside a trip's row. Those that match the board's filters come first. */
export function TripCars({ trip, selection, isSelecting, actions }: TripCarsProps): ReactNode {
  const query = useTripQuery(trip.id);
  const [online, wide, afterQueue] = [useOnline(), useWide(), useAfterQueue()];
  const onDevice = useJobs().data?.items.filter(({ trip_id }) => trip_id === trip.id) ?? [];
  const cars = readableData(query)?.transports ?? (online ? [] : onDevice);
  if (cars.length === 0) return <Pending query={query} />;
  const matching = cars.filter(({ id }) => trip.matching_ids.includes(id));
  const others = cars.filter((car) => !matching.includes(car));

  return [...matching, ...others].map((answered) => {
    const car = afterQueue(answered);
    const tick = isOpen(answered.status)
      ? {
          label: `Select ${car.number}`,
          checked: selection.has(car),
          onPress: () => selection.toggleCar(answered, trip, cars),
        }
      : undefined;
    // The trip's row has the button for its worst car, and for the flags of the whole truck.
    const hasOwnTrouble =
      car.id !== trip.flagged?.id && (car.flags.includes('problem') || car.flags.includes('damage'));
    return (
      <Fragment key={car.id}>
        {answered === others[0] && <Text style={[text.overline, styles.others]}>Also on this trip</Text>}
        {wide ? (
          <TableRow
            within={trip}
            job={car}
            tick={tick}
            action={hasOwnTrouble && <RowAction row={{ transport: car, trip: null }} actions={actions} />}
          />
        ) : (
          <CarLine car={car} trip={trip} tick={isSelecting ? tick : undefined} />
        )}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: color.rule },
  car: {
    ...layout.fill,
    gap: space.xs,
    minHeight: size.target,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
  },
  others: {
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: color.rule,
  },
});
