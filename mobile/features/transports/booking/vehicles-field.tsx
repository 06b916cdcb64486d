import type { Bookable, Bookables } from '@yardline/domain/booking-choice';
import { plateOrVin } from '@yardline/domain/vehicle';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '@/components/button';
import { FieldFrame, inputStyles } from '@/components/form/field-frame';
import { Icon, type IconName } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Rows } from '@/components/rows';
import { Touchable } from '@/components/touchable';
import { VehicleTitle } from '@/components/vehicle-title';
import { color, layout, size, space, text } from '@/constants/theme';

import { CarMarks } from '../car-marks';
import { usePlan } from '../plan/plan-form';
import { bookedVehicle, likelyRoute, type BookedVehicle, type BookingValues } from './booking-values';
import { CarDetailFields, type CarDetails } from './car-details';
import { BookedMark, CarPicker, PasteSheet } from './car-sheets';

/** A longer list would push the next fields off the screen. */
const SHOWN_AT_FIRST = 3;

function LinkRow({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[inputStyles.button, styles.link]}>
      <Icon name={icon} size={20} tint={color.accent} />
      <Text style={[text.link, layout.fill]}>{label}</Text>
    </Touchable>
  );
}

interface CarRowProps {
  car: BookedVehicle;
  onChange: (details: Partial<CarDetails>) => void;
  onRemove: () => void;
}

function CarRow({ car, onChange, onRemove }: CarRowProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const plate = plateOrVin(car.vehicle);
  return (
    <View style={styles.car}>
      <View style={styles.title}>
        <View style={styles.words}>
          <VehicleTitle vehicle={car.vehicle} />
          <BookedMark {...car} />
          {!isOpen && <CarMarks {...car} />}
        </View>
        <IconButton
          icon={isOpen ? 'chevron-up' : 'create-outline'}
          label={`Reference and condition of ${plate}`}
          onPress={() => setOpen(!isOpen)}
        />
        <IconButton icon="close-circle" label={`Remove ${plate}`} onPress={onRemove} />
      </View>
      {isOpen && <CarDetailFields car={car} onChange={onChange} />}
    </View>
  );
}

export function VehiclesField(): ReactNode {
  const { control, getFieldState } = useFormContext<BookingValues>();
  const { field, fieldState } = useController({ control, name: 'vehicles' });
  const { plan, change } = usePlan();
  // Most bookings are for one car, so the first choice closes the sheet by itself.
  const [sheet, setSheet] = useState<'first' | 'more' | 'paste'>();
  const [pasted, setPasted] = useState<Bookables>();
  const [showsAll, setShowsAll] = useState(false);
  const cars = field.value;
  const pickedIds = cars.map(({ vehicle_id }) => vehicle_id);

  const shown = showsAll || cars.length <= SHOWN_AT_FIRST + 1 ? cars : cars.slice(0, SHOWN_AT_FIRST);
  const close = (): void => setSheet(undefined);

  const remove = (id: string): void => field.onChange(cars.filter(({ vehicle_id }) => vehicle_id !== id));

  function add(found: Bookable[]): void {
    field.onChange([...cars, ...found.filter(({ id }) => !pickedIds.includes(id)).map(bookedVehicle)]);
    const hasRoute = plan.from_location_id || plan.from_address || plan.to_location_id || plan.to_address;
    if (!hasRoute && cars.length === 0)
      change(likelyRoute(found, getFieldState('type').isDirty ? plan.type : undefined));
  }

  function pick(car: Bookable): void {
    if (pickedIds.includes(car.id)) return remove(car.id);
    add([car]);
    if (sheet === 'first') close();
  }

  function addPasted(found: Bookables): void {
    add(found.items);
    setPasted(found);
    close();
  }

  return (
    <FieldFrame
      label={cars.length > 1 ? `Vehicles (${cars.length})` : 'Vehicle'}
      error={fieldState.error?.message}
    >
      {pasted && pasted.not_found.length > 0 && (
        <Notice message={`Not found: ${pasted.not_found.join(', ')}`} />
      )}
      {pasted && pasted.ambiguous.length > 0 && (
        <Notice message={`Several cars have this plate, so use the VIN: ${pasted.ambiguous.join(', ')}`} />
      )}
      <Rows>
        {shown.map((car) => (
          <CarRow
            key={car.id}
            car={car}
            onChange={(details) =>
              field.onChange(cars.map((each) => (each.id === car.id ? { ...car, ...details } : each)))
            }
            onRemove={() => remove(car.vehicle_id)}
          />
        ))}
        {shown.length < cars.length && (
          <LinkRow icon="chevron-down" label={`Show all ${cars.length}`} onPress={() => setShowsAll(true)} />
        )}
        {cars.length === 0 ? (
          <LinkRow icon="search" label="Choose a vehicle" onPress={() => setSheet('first')} />
        ) : (
          <LinkRow icon="add" label="Add vehicles to this route" onPress={() => setSheet('more')} />
        )}
        <LinkRow icon="clipboard-outline" label="Paste a list" onPress={() => setSheet('paste')} />
      </Rows>
      {sheet === 'paste' && <PasteSheet onFound={addPasted} onClose={close} />}
      {(sheet === 'first' || sheet === 'more') && (
        <CarPicker pickedIds={sheet === 'more' ? pickedIds : undefined} onPick={pick} onClose={close} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  car: { paddingVertical: space.xs },
  title: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  words: { ...layout.fill, gap: space.xs, paddingVertical: space.xs },
  link: { minHeight: size.field },
});
