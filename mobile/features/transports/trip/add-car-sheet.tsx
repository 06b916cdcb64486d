import type { Transport } from '@yardline/domain/transport';
import type { Trip } from '@yardline/domain/trip';
import { plateOrVin } from '@yardline/domain/vehicle';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { withConfirmation } from '@/components/dialog';
import { PagedList } from '@/components/paged-list';
import { SearchBox } from '@/components/search-box';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { Touchable } from '@/components/touchable';
import { color, layout, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useAction } from '@/hooks/use-action';

import { toast } from '@/store/toast';
import { TransportSummary } from '../actions/transport-summary';
import { useTransportsInfiniteQuery } from '../api';
import { useEditTripMutation } from './api';

/** Adds a transport that is booked already, or leads to booking a new one for this truck. */
export function AddCarSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactNode {
  const [q, setQ] = useState('');
  const found = useTransportsInfiniteQuery({ q, open: true });

  const [editTrip] = useEditTripMutation();
  const pages = found.currentData?.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ trip_id }) => trip_id !== trip.id),
  }));

  const [add, busy] = useAction(async ({ id, vehicle }: Transport) => {
    await withConfirmation(
      (confirm) => editTrip({ id: trip.id, add_transport_ids: [id], confirm }).unwrap(),
      'Add it',
    );
    toast.success(`${plateOrVin(vehicle)} added to ${trip.number}`);
    onClose();
  });

  function book(): void {
    onClose();
    router.push(`/transports/new?trip=${trip.id}`);
  }

  return (
    <Sheet list title={`Add a car to ${trip.number}`} onClose={onClose}>
      <View style={styles.top}>
        <Button needsConnection icon="add" label="Book a car onto this trip" onPress={book} />
        <Text style={text.label}>Or add a transport that is booked already</Text>
        <SearchBox placeholder="Plate, number or place" onSearch={setQ} />
      </View>
      <PagedList
        query={{ ...found, currentData: pages && { pages } }}
        search={q}
        gap={0}
        empty={
          <EmptyState
            icon="car-outline"
            title={q ? 'No open transport matches' : 'No other open transports'}
          />
        }
        renderItem={(transport) => (
          <Touchable disabled={busy} onPress={() => add(transport)} style={styles.choice}>
            <TransportSummary transport={transport} />
            {(transport.carrier_name ?? transport.trip_number) && (
              <Text style={text.muted}>{joined(transport.carrier_name, transport.trip_number)}</Text>
            )}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { ...layout.stack, paddingHorizontal: space.gutter },
  choice: { gap: space.xs, paddingVertical: space.md, borderBottomWidth: 1, borderColor: color.rule },
});
