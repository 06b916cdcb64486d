import { lookupInput, type Bookable, type Bookables } from '@yardline/domain/booking-choice';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import * as z from 'zod';
import { Button } from '@/components/button';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { TickBox } from '@/components/icon';
import { PagedList } from '@/components/paged-list';
import { SearchBox } from '@/components/search-box';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { Touchable } from '@/components/touchable';
import { VehicleStatusTag, VehicleTitle } from '@/components/vehicle-title';
import { color, layout, size, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useBookableQuery, useLookUpCarsMutation } from './api';

export function BookedMark({ open_transports }: Pick<Bookable, 'open_transports'>): ReactNode {
  const format = useTimeFormat();
  const [first, ...others] = open_transports;
  if (!first) return null;
  return (
    <Text style={styles.booked}>
      {joined(
        `Booked on ${first.number}`,
        format.day(first.window_start),
        others.length > 0 && `${others.length} more`,
      )}
    </Text>
  );
}

interface CarPickerProps {
  onPick: (car: Bookable) => void;
  onClose: () => void;
  /** For choosing several: these are ticked, and the sheet gets a Done button. */
  pickedIds?: readonly string[];
}

/** Lists free cars first, and marks those that are booked. */
export function CarPicker({ onPick, onClose, pickedIds }: CarPickerProps): ReactNode {
  const [q, setQ] = useState('');
  const query = useBookableQuery(q ? { q } : {});
  const found = query.currentData;
  const onePage = { hasNextPage: false, isFetchingNextPage: false, fetchNextPage: query.refetch };
  return (
    <Sheet
      list
      title={pickedIds ? 'Choose vehicles' : 'Choose a vehicle'}
      onClose={onClose}
      footer={pickedIds && <Button label={`Done (${pickedIds.length})`} onPress={onClose} />}
    >
      <View style={styles.search}>
        <SearchBox placeholder="Plate, VIN, make or model" onSearch={setQ} />
        {found?.truncated && (
          <Text style={text.caption}>These are the first {found.items.length}. Type to find others.</Text>
        )}
      </View>
      <PagedList
        query={{
          ...query,
          ...onePage,
          currentData: found && { pages: [{ items: found.items, next_cursor: null }] },
        }}
        search={q}
        gap={0}
        empty={<EmptyState icon="car-outline" title={q ? 'No vehicle matches' : 'No vehicles yet'} />}
        renderItem={(car) => {
          const picked = pickedIds?.includes(car.id);
          return (
            <Touchable
              role={pickedIds ? 'checkbox' : 'button'}
              aria-checked={picked}
              onPress={() => onPick(car)}
              style={styles.choice}
            >
              {pickedIds && <TickBox checked={picked === true} />}
              <View style={styles.words}>
                <VehicleTitle vehicle={car}>
                  <VehicleStatusTag status={car.status} />
                </VehicleTitle>
                <BookedMark {...car} />
              </View>
            </Touchable>
          );
        }}
      />
    </Sheet>
  );
}

const pasted = z.object({ text: lookupInput.shape.text.unwrap().min(1, 'Paste VINs or plates') });

export function PasteSheet({
  onFound,
  onClose,
}: {
  onFound: (found: Bookables) => void;
  onClose: () => void;
}): ReactNode {
  const form = useSchemaForm(pasted, { text: '' });
  const [lookUp] = useLookUpCarsMutation();
  return (
    <FormSheet
      title="Paste a list"
      submitLabel="Find these cars"
      form={form}
      onClose={onClose}
      onSubmit={async (values) => onFound(await lookUp(values).unwrap())}
    >
      <TextField
        multiline
        control={form.control}
        name="text"
        label="VINs or plates"
        hint="One on each line, or with commas, tabs or spaces between them."
        numberOfLines={8}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  booked: { color: color.warning, fontSize: 14 },
  search: { gap: space.xs, paddingHorizontal: space.gutter },
  choice: {
    ...layout.row,
    gap: space.md,
    minHeight: size.ring,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
  words: { ...layout.fill, gap: space.xs },
});
