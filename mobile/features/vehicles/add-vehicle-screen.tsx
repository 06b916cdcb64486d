import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { withConfirmation } from '@/components/dialog';
import { FormScreen } from '@/components/form/form-screen';
import { useCreate } from '@/components/form/use-create';
import { useSchemaForm } from '@/components/form/use-form';
import { hrefOf } from '@/constants/links';
import { useLocations } from '@/features/directory/api';
import { failureOf } from '@/store/failure';
import { useMay, useProfile } from '@/store/hooks';
import { useAddVehicleMutation, useEditVehicleMutation } from './api';
import { RestoreButton } from './restore-button';
import { formValuesOf, VehicleFields, vehicleFormSchema, type VehicleValues } from './vehicle-form';

export function AddVehicleScreen(): ReactNode {
  const isAdmin = useMay('administer');
  const [addVehicle, { error }] = useAddVehicleMutation();
  const [editVehicle] = useEditVehicleMutation();
  const create = useCreate({
    noun: 'vehicle',
    add: (input: VehicleValues) => addVehicle(input).unwrap(),
    edit: (patch) => withConfirmation((confirm) => editVehicle({ ...patch, confirm }).unwrap()),
  });
  const form = useSchemaForm(vehicleFormSchema, formValuesOf({}, isAdmin));

  const firstLocation = useLocations()[0]?.id;
  const defaultLocation = useProfile().location_ids[0] ?? firstLocation;
  useEffect(() => {
    if (!form.getValues('location_id')) form.resetField('location_id', { defaultValue: defaultLocation });
  }, [form, defaultLocation]);

  async function save(values: VehicleValues): Promise<void> {
    const { id } = await create(values);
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
