import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { FormScreen } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { hrefOf } from '@/constants/links';
import { useLocations } from '@/features/directory/api';
import { newId } from '@/platform/new-id';
import { failureOf } from '@/store/failure';
import { useMay, useProfile } from '@/store/hooks';
import { useAddVehicleMutation } from './api';
import { RestoreButton } from './restore-button';
import { formValuesOf, VehicleFields, vehicleFormSchema, type VehicleValues } from './vehicle-form';

export function AddVehicleScreen(): ReactNode {
  const [id] = useState(newId);
  const isAdmin = useMay('administer');
  const [addVehicle, { error }] = useAddVehicleMutation();
  const form = useSchemaForm(vehicleFormSchema, formValuesOf({}, isAdmin));

  const firstLocation = useLocations()[0]?.id;
  const defaultLocation = useProfile().location_ids[0] ?? firstLocation;
  useEffect(() => {
    if (!form.getValues('location_id')) form.resetField('location_id', { defaultValue: defaultLocation });
  }, [form, defaultLocation]);

  async function save(values: VehicleValues): Promise<void> {
    await addVehicle({ ...values, id }).unwrap();
    router.replace(hrefOf('vehicle', id));
  }

  const existing = form.formState.errors.vin && error ? failureOf(error).existing : undefined;
  const openExisting = (): void => existing && router.push(hrefOf('vehicle', existing.id));
  const existingAction = existing?.deleted
    ? isAdmin && <RestoreButton id={existing.id} onRestored={openExisting} />
    : existing && <Button variant="outlined" size="small" label="Open that vehicle" onPress={openExisting} />;

  return (
    <FormScreen title="Add vehicle" backTo="/fleet" form={form} onSubmit={save}>
      <VehicleFields form={form} vinNote={existingAction} />
    </FormScreen>
  );
}
