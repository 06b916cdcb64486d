import { skipToken } from '@reduxjs/toolkit/query';
import { plateOrVin, makeAndModel, type Vehicle, type VehicleIdentity } from '@yardline/domain/vehicle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FieldFrame, inputStyles, type FieldProps } from '@/components/form/field-frame';
import { PickerButton } from '@/components/form/picker-button';
import { PagedList } from '@/components/paged-list';
import { SearchBox } from '@/components/search-box';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { Touchable } from '@/components/touchable';
import { VehicleStatusTag, VehicleTitle } from '@/components/vehicle-title';
import { color, layout, size, space, text } from '@/constants/theme';
import { useVehicleQuery, useVehiclesInfiniteQuery } from './api';

interface VehicleSheetProps {
  onPick: (vehicle: Vehicle) => void;
  onClose: () => void;
}

function VehicleSheet({ onPick, onClose }: VehicleSheetProps): ReactNode {
  const [q, setQ] = useState('');
  const vehicles = useVehiclesInfiniteQuery({ q });
  return (
    <Sheet list title="Choose a vehicle" onClose={onClose}>
      <View style={styles.search}>
        <SearchBox placeholder="Plate, VIN, make or model" onSearch={setQ} />
      </View>
      <PagedList
        query={vehicles}
        gap={0}
        empty={<EmptyState icon="car-outline" title={q ? 'No vehicle matches' : 'No vehicles yet'} />}
        renderItem={(vehicle) => (
          <Touchable onPress={() => onPick(vehicle)} style={styles.choice}>
            <View style={layout.fill}>
              <VehicleTitle vehicle={vehicle}>
                <VehicleStatusTag status={vehicle.status} />
              </VehicleTitle>
            </View>
          </Touchable>
        )}
      />
    </Sheet>
  );
}

interface VehiclePickerProps extends FieldProps {
  value: string | null | undefined;
  onChange: (id: string | null, vehicle?: Vehicle) => void;
  clearable?: boolean;
  /** The record's own copy of its vehicle, for a user who may not open that vehicle. */
  stored?: { vehicle_id: string | null; vehicle: VehicleIdentity | null };
}

export function VehiclePicker({
  value,
  onChange,
  clearable,
  stored,
  ...field
}: VehiclePickerProps): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const [picked, setPicked] = useState<Vehicle>();
  const known = value === picked?.id ? picked : value === stored?.vehicle_id ? stored?.vehicle : undefined;
  const { currentData, isError } = useVehicleQuery(value && !known ? value : skipToken);
  const vehicle = known ?? currentData;
  const unknown = isError ? 'A vehicle that could not be loaded' : 'Loading…';
  const name = vehicle && `${plateOrVin(vehicle)} ${makeAndModel(vehicle)}`;
  return (
    <FieldFrame {...field}>
      <PickerButton
        field={field}
        valueText={name ?? 'choose a vehicle'}
        icon="search"
        onPress={() => setChoosing(true)}
        onClear={clearable && value ? () => onChange(null) : undefined}
      >
        {vehicle ? (
          <VehicleTitle vehicle={vehicle} />
        ) : (
          <Text style={[text.body, inputStyles.placeholder]}>{value ? unknown : 'Choose a vehicle'}</Text>
        )}
      </PickerButton>
      {choosing && (
        <VehicleSheet
          onClose={() => setChoosing(false)}
          onPick={(chosen) => {
            setChoosing(false);
            setPicked(chosen);
            onChange(chosen.id, chosen);
          }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.ring,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
});
