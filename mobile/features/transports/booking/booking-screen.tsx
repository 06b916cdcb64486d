import { bookingInput, type BookingInput } from '@yardline/domain/transport-input';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/button';
import { withConfirmation } from '@/components/dialog';
import { useSchemaForm, useSubmit } from '@/components/form/use-form';
import { goBack } from '@/components/header';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { hrefOf } from '@/constants/links';
import { useVehicleQuery } from '@/features/vehicles/api';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useMay } from '@/store/hooks';
import { serverNow } from '@/store/store';
import { toast } from '@/store/toast';
import { useBookTransportsMutation, useTransportQuery } from '../api';
import { PlanFields } from '../plan/plan-fields';
import { planFormSchema } from '../plan/plan-form';
import { BLANK_BOOKING, bookingFor, copyOf, returnOf, type BookingValues } from './booking-values';
import { VehiclesField } from './vehicles-field';

const HEADER = { title: 'Book a transport', backTo: '/planning' } as const;
const schema = planFormSchema<BookingValues, BookingInput>(bookingInput);

type BookedStatus = NonNullable<BookingInput['status']>;

interface BookingFormProps {
  initial: BookingValues;
  /** Opens the new transport after saving. Going back would show the one that it was copied from. */
  opensResult?: boolean;
}

function BookingForm({ initial, opensResult }: BookingFormProps): ReactNode {
  const mayPlan = useMay('planTransports');
  const form = useSchemaForm(schema, { ...initial, ...(!mayPlan && { carrier_org_id: null }) });
  const [book] = useBookTransportsMutation();
  const scroll = useRef<ScrollView>(null);
  const wanted = useRef<BookedStatus>('requested');
  const [pressed, setPressed] = useState<BookedStatus>();

  const { submit, busy, failure, unsaved } = useSubmit(form, async (values) => {
    const status = wanted.current;
    const { items } = await withConfirmation(
      (confirm) => book({ ...values, status, confirm }).unwrap(),
      'Book anyway',
    );
    const only = items.length === 1 ? items[0] : undefined;
    toast.success(`${only?.number ?? `${items.length} transports`} ${status}`);
    if (only && opensResult) router.replace(hrefOf('transport', only.id));
    else goBack(HEADER.backTo);
  });
  useLeaveGuard(unsaved);

  async function saveAs(status: BookedStatus): Promise<void> {
    wanted.current = status;
    setPressed(status);
    await submit();
    const firstFields = [
      'vehicles',
      'from_address',
      'to_address',
      'from_location_id',
      'to_location_id',
    ] as const;
    if (firstFields.some((field) => form.getFieldState(field).invalid)) scroll.current?.scrollTo({ y: 0 });
  }

  const button = (status: BookedStatus, label: string, variant: 'filled' | 'outlined'): ReactNode => (
    <Button
      grow
      needsConnection
      variant={variant}
      label={label}
      busy={busy && pressed === status}
      disabled={busy}
      onPress={() => saveAs(status)}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        {...HEADER}
        scrollRef={scroll}
        actionsNote={failure && <Notice tone="danger" message={failure} />}
        actions={
          <>
            {button('requested', 'Request', mayPlan ? 'outlined' : 'filled')}
            {mayPlan && button('scheduled', 'Schedule', 'filled')}
          </>
        }
      >
        <VehiclesField />
        <PlanFields noCarrierLabel="None (own driver once scheduled)" />
      </Screen>
    </FormProvider>
  );
}

function ForVehicle({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useVehicleQuery(id)} screen={HEADER}>
      {(vehicle) => <BookingForm initial={bookingFor(vehicle)} />}
    </Loaded>
  );
}

function FromTransport({ id, isReturn }: { id: string; isReturn?: boolean }): ReactNode {
  return (
    <Loaded query={useTransportQuery(id)} screen={HEADER}>
      {(transport) => (
        <BookingForm opensResult initial={isReturn ? returnOf(transport) : copyOf(transport, serverNow())} />
      )}
    </Loaded>
  );
}

export function BookingScreen(): ReactNode {
  const params = useLocalSearchParams<{ vehicle?: string; copy?: string; back?: string }>();
  if (params.copy) return <FromTransport id={params.copy} />;
  if (params.back) return <FromTransport isReturn id={params.back} />;
  return params.vehicle ? <ForVehicle id={params.vehicle} /> : <BookingForm initial={BLANK_BOOKING} />;
}
