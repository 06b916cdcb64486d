import {
  APPOINTMENT_KIND_LABELS,
  appointmentInput,
  mayPlanFor,
  type Appointment,
  type AppointmentInput,
  type AppointmentPatch,
} from '@yardline/domain/appointment';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '@/components/button';
import { choicesByName, choicesOf } from '@/components/choice';
import { confirm } from '@/components/dialog';
import { OptionsField, SelectField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useCreate } from '@/components/form/use-create';
import { changedValues, useSchemaForm } from '@/components/form/use-form';
import { DetailRow, Rows } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { VehicleTitle } from '@/components/vehicle-title';
import { useColleagues, useLocations } from '@/features/directory/api';
import { VehiclePicker } from '@/features/vehicles/vehicle-picker';
import { useAction } from '@/hooks/use-action';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useProfile } from '@/store/hooks';
import { useAddAppointmentMutation, useDeleteAppointmentMutation, useEditAppointmentMutation } from './api';
import { SpanFields } from './span-fields';

/** A new one has no id yet. */
export type OpenAppointment = Omit<Appointment, 'id' | 'org_id'> & { id?: string };

interface AppointmentSheetProps {
  appointment: OpenAppointment;
  onSaved: (appointment: Appointment) => void;
  onClose: () => void;
}

function ReadOnlySheet({ appointment, onClose }: AppointmentSheetProps): ReactNode {
  const { title, kind, start, end, user_id, location_id, vehicle } = appointment;
  const format = useTimeFormat();
  return (
    <Sheet title={title} onClose={onClose}>
      {vehicle && <VehicleTitle vehicle={vehicle} />}
      <Rows>
        <DetailRow label={APPOINTMENT_KIND_LABELS[kind]} value={format.window(start, end)} />
        <DetailRow label="Employee" value={useColleagues().find(({ id }) => id === user_id)?.name} />
        <DetailRow label="Location" value={useLocations().find(({ id }) => id === location_id)?.name} />
      </Rows>
    </Sheet>
  );
}

function EditSheet({ appointment, onSaved, onClose }: AppointmentSheetProps): ReactNode {
  const { id } = appointment;
  const profile = useProfile();
  const people = useColleagues().filter((colleague) => mayPlanFor(profile, colleague.id));
  const locations = useLocations();
  const form = useSchemaForm(appointmentInput, appointment);
  const { control } = form;
  const [add] = useAddAppointmentMutation();
  const [editAppointment] = useEditAppointmentMutation();
  const edit = (patch: AppointmentPatch & { id: string }): Promise<Appointment> =>
    editAppointment(patch).unwrap();
  const create = useCreate({
    noun: 'appointment',
    add: (input: AppointmentInput) => add(input).unwrap(),
    edit,
  });
  const [deleteAppointment] = useDeleteAppointmentMutation();
  const [remove, removing] = useAction(async () => {
    if (
      !id ||
      !(await confirm({ title: `Delete ${appointment.title}?`, confirmLabel: 'Delete', danger: true }))
    )
      return;
    await deleteAppointment(id).unwrap();
    onClose();
  });

  return (
    <FormSheet
      title={id ? APPOINTMENT_KIND_LABELS[appointment.kind] : 'New appointment'}
      form={form}
      onClose={onClose}
      onSubmit={async (values) => {
        onSaved(await (id ? edit({ ...changedValues(appointment, values), id }) : create(values)));
        onClose();
      }}
    >
      <TextField control={control} name="title" label="Title" />
      <OptionsField control={control} name="kind" label="Kind" choices={choicesOf(APPOINTMENT_KIND_LABELS)} />
      <SpanFields control={control} />
      <SelectField
        control={control}
        name="user_id"
        label="Employee"
        choices={choicesByName(people)}
        none={mayPlanFor(profile, null) ? 'Nobody yet' : undefined}
      />
      <SelectField
        control={control}
        name="location_id"
        label="Location"
        choices={choicesByName(locations)}
        none="No location"
      />
      <Controller
        control={control}
        name="vehicle_id"
        render={({ field, fieldState }) => (
          <VehiclePicker
            clearable
            label="Vehicle"
            stored={appointment}
            value={field.value}
            onChange={(picked) => field.onChange(picked)}
            error={fieldState.error?.message}
          />
        )}
      />
      {id && (
        <Button variant="plain" danger needsConnection label="Delete" busy={removing} onPress={remove} />
      )}
    </FormSheet>
  );
}

export function AppointmentSheet(props: AppointmentSheetProps): ReactNode {
  return mayPlanFor(useProfile(), props.appointment.user_id) ? (
    <EditSheet {...props} />
  ) : (
    <ReadOnlySheet {...props} />
  );
}
