import { VEHICLE_STATUS_LABELS, vehicleInput, vehiclePatch, type Vehicle } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type * as z from 'zod';
import { choicesByName, choicesOf } from '@/components/choice';
import { MoneyField, NumberField, SelectField, TextField } from '@/components/form/fields';
import type { Form } from '@/components/form/use-form';
import { layout, space } from '@/constants/theme';
import { useLocations, usePartners } from '@/features/directory/api';
import { useMay, useProfile } from '@/store/hooks';
import { VinCorrection } from './vin-correction';

export const vehicleFormSchema = vehicleInput.extend(
  vehiclePatch.pick({ status: true, version: true }).shape,
);
export type VehicleEntry = z.input<typeof vehicleFormSchema>;
export type VehicleValues = z.output<typeof vehicleFormSchema>;

/** What the form starts with. Prices and the status are there only for an admin, who alone may send them. */
export function formValuesOf(vehicle: Partial<Vehicle>, isAdmin: boolean): VehicleEntry {
  const {
    vin = '',
    plate = null,
    make = null,
    model = null,
    year = null,
    mileage_km = null,
    customer_org_id = null,
  } = vehicle;
  const { location_id, version, status, purchase_price = null, sale_price = null } = vehicle;
  return {
    vin,
    plate,
    make,
    model,
    year,
    mileage_km,
    location_id,
    customer_org_id,
    version,
    ...(isAdmin && { purchase_price, sale_price, status }),
  };
}

const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface VehicleFieldsProps {
  form: Form<VehicleEntry, VehicleValues>;
  /** The vehicle being edited. */
  vehicle?: Vehicle;
  /** Stands under the VIN. */
  vinNote?: ReactNode;
}

export function VehicleFields({ form: { control }, vehicle, vinNote }: VehicleFieldsProps): ReactNode {
  const { role, location_ids, organisation } = useProfile();
  const isAdmin = useMay('administer');
  const locations = useLocations().filter(({ id }) => role !== 'employee' || location_ids.includes(id));
  const customers = usePartners().filter(({ type }) => type === 'customer');
  const vin = useController({ control, name: 'vin' }).field;
  return (
    <>
      <TextField
        control={control}
        name="vin"
        label="VIN"
        hint="17 characters, without I, O or Q"
        {...CODE_INPUT}
      />
      <VinCorrection typed={vin.value} onCorrect={vin.onChange} />
      {vinNote}
      <TextField
        control={control}
        name="plate"
        label="Plate"
        hint="Leave empty if it has none yet"
        nullable
        {...CODE_INPUT}
      />
      <View style={styles.pair}>
        <TextField control={control} name="make" label="Make" nullable style={layout.fill} />
        <TextField control={control} name="model" label="Model" nullable style={layout.fill} />
      </View>
      <View style={styles.pair}>
        <NumberField control={control} name="year" label="Year" maxLength={4} style={layout.fill} />
        <NumberField control={control} name="mileage_km" label="Mileage (km)" style={layout.fill} />
      </View>
      <SelectField control={control} name="location_id" label="Location" choices={choicesByName(locations)} />
      {(customers.length > 0 || vehicle?.customer_org_id) && (
        <SelectField
          control={control}
          name="customer_org_id"
          label="Customer"
          none="No customer"
          choices={choicesByName(customers)}
        />
      )}
      {isAdmin && (
        <View style={styles.pair}>
          <MoneyField
            control={control}
            name="purchase_price"
            label={`Purchase price (${organisation.currency})`}
            nullable
            style={layout.fill}
          />
          <MoneyField
            control={control}
            name="sale_price"
            label={`Sale price (${organisation.currency})`}
            nullable
            style={layout.fill}
          />
        </View>
      )}
      {isAdmin && vehicle && (
        <SelectField
          control={control}
          name="status"
          label="Status"
          hint="Inspections, transports and orders set this. Change it only to correct it."
          choices={choicesOf(VEHICLE_STATUS_LABELS)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.md } });
