import { plateOrVin, type Vehicle } from '@yardline/domain/vehicle';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '@/components/button';
import { FieldFrame, inputStyles } from '@/components/form/field-frame';
import { Icon } from '@/components/icon';
import { Rows } from '@/components/rows';
import { Touchable } from '@/components/touchable';
import { VehicleTitle } from '@/components/vehicle-title';
import { color, size, space, text } from '@/constants/theme';
import { VehicleSheet } from '@/features/vehicles/vehicle-picker';
import { usePlan } from '../plan/plan-form';
import { bookedVehicle, likelyRoute, type BookingValues } from './booking-values';

export function VehiclesField(): ReactNode {
  const { control, getFieldState } = useFormContext<BookingValues>();
  const { field, fieldState } = useController({ control, name: 'vehicles' });
  const { plan, change } = usePlan();
  // Most bookings are for one car, so the first choice closes the sheet by itself.
  const [choosing, setChoosing] = useState<'first' | 'more'>();
  const pickedIds = field.value.map(({ vehicle_id }) => vehicle_id);
  const error = fieldState.error?.message;

  const remove = (id: string): void =>
    field.onChange(field.value.filter(({ vehicle_id }) => vehicle_id !== id));

  function pick(vehicle: Vehicle): void {
    if (pickedIds.includes(vehicle.id)) return remove(vehicle.id);
    field.onChange([...field.value, bookedVehicle(vehicle.id, vehicle)]);
    if (choosing !== 'first') return;
    setChoosing(undefined);
    const hasRoute = plan.from_location_id || plan.from_address || plan.to_location_id || plan.to_address;
    if (!hasRoute) change(likelyRoute(vehicle, getFieldState('type').isDirty ? plan.type : undefined));
  }

  const label = pickedIds.length === 0 ? 'Choose a vehicle' : 'Add vehicles to this route';
  return (
    <FieldFrame label={pickedIds.length > 1 ? `Vehicles (${pickedIds.length})` : 'Vehicle'} error={error}>
      <Rows>
        {field.value.map(({ vehicle_id, vehicle }) => (
          <View key={vehicle_id} style={styles.vehicle}>
            <VehicleTitle vehicle={vehicle}>
              <IconButton
                icon="close-circle"
                label={`Remove ${plateOrVin(vehicle)}`}
                onPress={() => remove(vehicle_id)}
              />
            </VehicleTitle>
          </View>
        ))}
        <Touchable
          aria-label={label}
          onPress={() => setChoosing(pickedIds.length === 0 ? 'first' : 'more')}
          style={[inputStyles.button, styles.add]}
        >
          <Icon name={pickedIds.length === 0 ? 'search' : 'add'} size={20} tint={color.accent} />
          <Text style={text.link}>{label}</Text>
        </Touchable>
      </Rows>
      {choosing && (
        <VehicleSheet
          pickedIds={choosing === 'more' ? pickedIds : undefined}
          onPick={pick}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  vehicle: { marginRight: -space.md, paddingVertical: space.xs },
  add: { minHeight: size.field },
});
