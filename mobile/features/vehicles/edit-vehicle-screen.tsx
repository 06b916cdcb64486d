import { plateOrVin, type Vehicle } from '@yardline/domain/vehicle';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { confirm, CancelledByUser, withConfirmation } from '@/components/dialog';
import { FormScreen } from '@/components/form/form-screen';
import { changedValues, useSchemaForm } from '@/components/form/use-form';
import { goBack } from '@/components/header';
import { Loaded } from '@/components/loaded';
import { hrefOf } from '@/constants/links';
import { inWords } from '@/format/words';
import { failureOf } from '@/store/failure';
import { useMay } from '@/store/hooks';
import { useEditVehicleMutation, useVehicleQuery } from './api';
import { formValuesOf, VehicleFields, vehicleFormSchema, type VehicleValues } from './vehicle-form';

function EditVehicleForm({
  vehicle,
  reload,
}: {
  vehicle: Vehicle;
  reload: () => Promise<Vehicle>;
}): ReactNode {
  const isAdmin = useMay('administer');
  const [editVehicle] = useEditVehicleMutation();
  const form = useSchemaForm(vehicleFormSchema, formValuesOf(vehicle, isAdmin));
  const { isDirty, defaultValues: before = {} } = form.formState;
  const backTo = hrefOf('vehicle', vehicle.id);

  // The form may have opened on a cached copy.
  useEffect(() => {
    if (!isDirty && vehicle.version !== form.getValues('version')) form.reset(formValuesOf(vehicle, isAdmin));
  }, [form, isDirty, vehicle, isAdmin]);

  /** If another user has changed the same fields meanwhile, asks before replacing their change. */
  async function send(changes: Partial<VehicleValues>, version: number | undefined): Promise<unknown> {
    try {
      return await withConfirmation((confirmed) =>
        editVehicle({ ...changes, id: vehicle.id, version, confirm: confirmed }).unwrap(),
      );
    } catch (error) {
      if (failureOf(error).code !== 'stale_version') throw error;
      const latest = await reload();
      const clashes = Object.keys(changedValues(before, formValuesOf(latest, isAdmin))).filter(
        (name) => name in changes,
      );
      const message = `Someone else changed this while you were editing: ${clashes.map(inWords).join(', ')}.`;
      if (
        clashes.length > 0 &&
        !(await confirm({ title: 'Replace their change?', message, confirmLabel: 'Replace' }))
      )
        throw new CancelledByUser();
      return send(changes, latest.version);
    }
  }

  async function save(values: VehicleValues): Promise<void> {
    const changes = changedValues(before, values);
    if (Object.keys(changes).length > 0) await send(changes, values.version);
    goBack(backTo);
  }

  return (
    <FormScreen title={`Edit ${plateOrVin(vehicle)}`} backTo={backTo} form={form} onSubmit={save}>
      <VehicleFields form={form} vehicle={vehicle} />
    </FormScreen>
  );
}

export function EditVehicleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVehicleQuery(id);
  return (
    <Loaded query={query} screen={{ title: 'Edit vehicle', backTo: '/fleet' }}>
      {(vehicle) => <EditVehicleForm vehicle={vehicle} reload={() => query.refetch().unwrap()} />}
    </Loaded>
  );
}
