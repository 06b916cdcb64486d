import {
  APPOINTMENT_KIND_LABELS,
  appointmentInput,
  mayPlanFor,
  type Appointment,
} from '@yardline/domain/appointment';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '@/components/button';
import { choicesByName, choicesOf } from '@/components/choice';
import { confirm } from '@/components/dialog';
import { DateField, OptionsField, SelectField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { changedValues, useSchemaForm } from '@/components/form/use-form';
import { DetailRow, Rows } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { useColleagues, useLocations } from '@/features/directory/api';
import { VehiclePicker } from '@/features/vehicles/vehicle-picker';
import { useAction } from '@/hooks/use-action';
import { useTimeFormat } from '@/hooks/use-time-format';
import { newId } from '@/platform/new-id';
import { useProfile } from '@/store/hooks';
import { useAddAppointmentMutation, useDeleteAppointmentMutation, useEditAppointmentMutation } from './api';

/** A new one has no id yet. */
export type OpenAppointment = Omit<Appointment, 'id' | 'org_id'> & { id?: string };

interface AppointmentSheetProps {
  appointment: OpenAppointment;
  onClose: () => void;
}

function ReadOnlySheet({ appointment, onClose }: AppointmentSheetProps): ReactNode {
  const { title, kind, start, end, user_id, location_id } = appointment;
  const format = useTimeFormat();
  return (
    <Sheet title={title} onClose={onClose}>
      <Rows>
        <DetailRow label={APPOINTMENT_KIND_LABELS[kind]} value={format.window(start, end)} />
        <DetailRow label="Employee" value={useColleagues().find(({ id }) => id === user_id)?.name} />
        <DetailRow label="Location" value={useLocations().find(({ id }) => id === location_id)?.name} />
      </Rows>
    </Sheet>
  );
}

function EditSheet({ appointment, onClose }: AppointmentSheetProps): ReactNode {
  const { id } = appointment;
  const profile = useProfile();
  const people = useColleagues().filter((colleague) => mayPlanFor(profile, colleague.id));
  const locations = useLocations();
  const [newAppointmentId] = useState(newId);
  const form = useSchemaForm(appointmentInput, appointment);
  const { control } = form;
  const [add] = useAddAppointmentMutation();
  const [edit] = useEditAppointmentMutation();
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
        await (
          id ? edit({ ...changedValues(appointment, values), id }) : add({ ...values, id: newAppointmentId })
        ).unwrap();
        onClose();
      }}
    >
      <TextField control={control} name="title" label="Title" />
      <OptionsField control={control} name="kind" label="Kind" choices={choicesOf(APPOINTMENT_KIND_LABELS)} />
      <DateField control={control} name="start" label="Start" mode="datetime" />
      <DateField control={control} name="end" label="End" mode="datetime" />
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
