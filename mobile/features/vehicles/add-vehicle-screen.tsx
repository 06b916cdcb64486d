import { walkInId } from '@yardline/domain/walk-in';
import { Redirect, router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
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
  const [isAdmin, mayInspect] = [useMay('administer'), useMay('inspect')];
  const [isWalkIn, setWalkIn] = useState(false);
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

  const refusal = form.formState.errors.vin && error ? failureOf(error) : undefined;
  const isTaken =
    Boolean(refusal?.fields?.vin) && form.formState.errors.vin?.message === refusal?.fields?.vin;

  /** A VIN that is taken never ends here: the car can be opened, restored, or taken in at this yard. */
  function nextStep(): ReactNode {
    const existing = refusal?.existing;
    const open = (): void => existing && router.push(hrefOf('vehicle', existing.id));
    if (existing && !existing.deleted)
      return <Button variant="outlined" size="small" label="Open that vehicle" onPress={open} />;
    if (existing && isAdmin) return <RestoreButton id={existing.id} onRestored={open} />;
    if (!isTaken || !mayInspect) return null;
    return <Button variant="outlined" label="It stands here: receive it" onPress={() => setWalkIn(true)} />;
  }

  // The form makes way first, or it would ask whether to discard the VIN.
  if (isWalkIn) {
    const { vin, plate } = form.getValues();
    const params = { kind: 'receive', vehicle: walkInId(vin), plate: plate || undefined };
    return <Redirect href={{ pathname: '/inspect', params }} />;
  }
  return (
    <FormScreen title="Add vehicle" backTo="/fleet" form={form} onSubmit={save}>
      <VehicleFields form={form} vinNote={nextStep()} />
    </FormScreen>
  );
}
