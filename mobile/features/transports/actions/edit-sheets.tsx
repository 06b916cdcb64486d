import type { TransportPatch } from '@yardline/domain/transport-input';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { DateField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { toast } from '@/store/toast';
import { CarrierField } from '../plan/carrier-field';
import { useTransportEdit } from '../plan/use-transport-edit';
import { WindowField } from '../plan/window-field';
import { TransportSummary, type ActionSheetProps } from './transport-summary';

interface EditSheetProps extends ActionSheetProps {
  title: string;
  submitLabel: string;
  /** Ends the sentence that starts with the transport's number. */
  done: string;
  extra?: (values: TransportPatch) => TransportPatch;
  children: ReactNode | ((form: ReturnType<typeof useTransportEdit>['form']) => ReactNode);
}

function EditSheet({ transport, done, extra, children, ...sheet }: EditSheetProps): ReactNode {
  const { form, save, changesNotice } = useTransportEdit(transport);
  return (
    <FormSheet
      {...sheet}
      form={form}
      note={changesNotice}
      onSubmit={async (values) => {
        await save(values, extra?.(values));
        toast.success(`${transport.number} ${done}`);
        sheet.onClose();
      }}
    >
      <TransportSummary transport={transport} />
      <FormProvider {...form}>{typeof children === 'function' ? children(form) : children}</FormProvider>
    </FormSheet>
  );
}

export function ScheduleSheet(props: ActionSheetProps): ReactNode {
  return (
    <EditSheet
      {...props}
      title="Who drives it?"
      submitLabel="Schedule"
      done="scheduled"
      extra={() => ({ status: 'scheduled' })}
    >
      <CarrierField />
    </EditSheet>
  );
}

export function ReassignSheet(props: ActionSheetProps): ReactNode {
  const { carrier_name, status } = props.transport;
  return (
    <EditSheet
      {...props}
      title="Who drives it?"
      submitLabel="Assign"
      done="assigned"
      // Sent even when unchanged: after a carrier has declined, saving with no carrier chooses an own driver.
      extra={({ carrier_org_id }) => ({ carrier_org_id })}
    >
      <CarrierField
        none={status === 'requested' ? 'None yet' : undefined}
        hint={
          carrier_name
            ? `If you choose another, ${carrier_name} is told that the job is withdrawn.`
            : undefined
        }
      />
    </EditSheet>
  );
}

export function RescheduleSheet(props: ActionSheetProps): ReactNode {
  return (
    <EditSheet {...props} title="Reschedule" submitLabel="Save window" done="rescheduled">
      <WindowField />
    </EditSheet>
  );
}

export function DriverSheet(props: ActionSheetProps): ReactNode {
  return (
    <EditSheet {...props} title="Driver and ETA" submitLabel="Save" done="updated">
      {({ control }) => (
        <>
          <DateField
            clearable
            control={control}
            name="eta"
            label="ETA"
            mode="datetime"
            zone={props.transport.timezone}
          />
          <TextField nullable control={control} name="driver_name" label="Driver" autoCapitalize="words" />
          <TextField nullable control={control} name="driver_phone" label="Driver's phone" inputMode="tel" />
          <TextField nullable control={control} name="truck" label="Truck" autoCorrect={false} />
        </>
      )}
    </EditSheet>
  );
}
