import { isOpen, placeName, type Transport } from '@yardline/domain/transport';
import type { Trip } from '@yardline/domain/trip';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '@/components/button';
import { confirmOrStop } from '@/components/dialog';
import { Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { Touchable } from '@/components/touchable';
import { VehicleTitle } from '@/components/vehicle-title';
import { layout, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/store/hooks';
import { toast } from '@/store/toast';
import { CarMarks } from '../car-marks';
import { QueuedNotices } from '../handover/queued-notices';
import { carsOf } from '../job';
import { openTransport } from '../open-transport';
import { useSaveUnlessConflict } from '../save-unless-conflict';
import { LateDelivery, TransportStatusTag } from '../transport-parts';
import { useEditTripMutation } from './api';

function TakeOffButton({ trip, car }: { trip: Trip; car: Transport }): ReactNode {
  const [[editTrip], saveUnlessConflict] = [useEditTripMutation(), useSaveUnlessConflict()];
  const plate = plateOrVin(car.vehicle);

  function findConflict(_seen: Trip, latest: Trip): Error | null {
    const isLoadedSince =
      !car.loaded_at && carsOf(latest).some(({ id, loaded_at }) => id === car.id && loaded_at);
    return isLoadedSince ? new Error(`Not taken off: ${plate} has just been loaded.`) : null;
  }

  const [takeOff, busy] = useAction(async () => {
    const message = [
      car.loaded_at && `${plate} is on the road.`,
      `${car.number} stays booked${car.carrier_name ? ` with ${car.carrier_name}` : ''}, as a transport of its own.`,
    ];
    await confirmOrStop({
      title: `Take ${plate} off ${trip.number}?`,
      message: message.filter(Boolean).join(' '),
      confirmLabel: 'Take off',
    });
    const send = ({ id, version }: Trip): Promise<unknown> =>
      editTrip({ id, version, remove_transport_ids: [car.id] }).unwrap();
    await saveUnlessConflict(trip, send, findConflict);
    toast.success(`${plate} taken off ${trip.number}`);
  });
  return (
    <IconButton
      icon="remove-circle-outline"
      label={`Take off ${plate}`}
      disabled={!useOnline() || busy}
      onPress={takeOff}
    />
  );
}

function CarRow({ trip, car }: { trip: Trip; car: Transport }): ReactNode {
  const route = joined(
    car.number,
    trip.from.length > 1 && `from ${placeName(car, 'from')}`,
    trip.to.length > 1 && `to ${placeName(car, 'to')}`,
  );
  const mayTakeOff = car.actions.includes('edit') && isOpen(car.status) && trip.transports.length > 1;
  return (
    <View testID={car.number} style={[layout.row, mayTakeOff && styles.withButton]}>
      <Touchable onPress={() => openTransport(car)} style={styles.car}>
        <VehicleTitle vehicle={car.vehicle}>
          {trip.transports.some(({ status }) => status !== car.status) && (
            <TransportStatusTag status={car.status} />
          )}
        </VehicleTitle>
        <Text style={text.muted}>{route}</Text>
        <CarMarks {...car} />
        <LateDelivery transport={car} />
        <QueuedNotices transport={car} />
      </Touchable>
      {mayTakeOff && <TakeOffButton trip={trip} car={car} />}
    </View>
  );
}

export function TripCars({ trip, onAdd }: { trip: Trip; onAdd?: () => void }): ReactNode {
  return (
    <Section title="Cars" action={onAdd && { label: 'Add a car', onPress: onAdd }}>
      <Rows>
        {trip.transports.map((car) => (
          <CarRow key={car.id} trip={trip} car={car} />
        ))}
      </Rows>
    </Section>
  );
}

const styles = StyleSheet.create({
  car: { ...layout.fill, gap: space.xs, paddingVertical: space.md },
  withButton: { marginRight: -space.md },
});
