import type { Transport } from '@yardline/domain/transport';
import { bookingInput, type BookingInput } from '@yardline/domain/transport-input';
import { byTrip, type Trip } from '@yardline/domain/trip';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { useSchemaForm, useSubmit } from '@/components/form/use-form';
import { goBack } from '@/components/header';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { hrefOf } from '@/constants/links';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWide } from '@/hooks/use-wide';
import { useMay } from '@/store/hooks';
import { toast } from '@/store/toast';
import { RouteFields, ScheduleFields } from '../plan/plan-fields';
import { planFormSchema } from '../plan/plan-form';
import type { BookingValues } from './booking-values';
import { TrucksField } from './trucks-field';
import { useSaveBooking } from './use-save-booking';
import { VehiclesField } from './vehicles-field';

export const BOOKING_HEADER = { title: 'Book a transport', backTo: '/planning' } as const;
const schema = planFormSchema<BookingValues, BookingInput>(bookingInput);

type BookedStatus = NonNullable<BookingInput['status']>;

function bookedInWords(transports: Transport[], onto: Trip | undefined): string {
  const [first] = transports;
  const cars = transports.length === 1 ? first?.number : `${transports.length} cars`;
  if (onto) return `${cars} added to ${onto.number}`;
  const status = transports.every((car) => car.status === 'requested') ? 'requested' : 'scheduled';
  const trucks = byTrip(transports).length;
  if (trucks > 1) return `${cars} ${status} on ${trucks} trucks`;
  return first?.trip_number ? `${first.trip_number} ${status}: ${cars}` : `${cars} ${status}`;
}

interface BookingFormProps {
  initial: BookingValues;
  /** Opens the new transport after saving. Going back would show the one that it was copied from. */
  opensResult?: boolean;
  /** The trip that the cars join. */
  trip?: Trip;
  /** Says why the form starts with fewer cars than were asked for. */
  note?: string;
}

export function BookingForm({ initial, opensResult, trip, ...props }: BookingFormProps): ReactNode {
  const mayPlan = useMay('planTransports');
  const form = useSchemaForm(schema, {
    ...initial,
    ...(!mayPlan && { carrier_org_id: null, driver_user_id: null }),
  });
  const [note] = useState(props.note);
  const save = useSaveBooking();
  const scroll = useRef<ScrollView>(null);
  const wanted = useRef<BookedStatus>('requested');
  const [pressed, setPressed] = useState<BookedStatus>();

  const { submit, busy, failure, unsaved } = useSubmit(form, async (values) => {
    const isTrip = !trip && values.vehicles.length > 1;
    const { transports, amendment } = await save({
      ...values,
      status: wanted.current,
      trip: isTrip || undefined,
      cars_per_truck: isTrip ? values.cars_per_truck : undefined,
    });
    const booked = bookedInWords(transports, trip);
    toast.success(amendment ? `${booked}. ${amendment}` : booked);
    const [truck, ...otherTrucks] = byTrip(transports);
    const only = otherTrucks.length === 0 ? truck?.[0] : undefined;
    if (only?.trip_id && !trip) router.replace(hrefOf('trip', only.trip_id));
    else if (only && opensResult) router.replace(hrefOf('transport', only.id));
    else if (only) goBack(BOOKING_HEADER.backTo);
    else router.dismissTo('/planning?segment=transports&filter=open');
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
        {...BOOKING_HEADER}
        {...(trip && { title: `Add to ${trip.number}` })}
        wide={useWide()}
        scrollRef={scroll}
        actionsNote={failure && <Notice tone="danger" message={failure} />}
        actions={
          trip ? (
            button(trip.status === 'requested' ? 'requested' : 'scheduled', 'Add to trip', 'filled')
          ) : (
            <>
              {button('requested', 'Request', mayPlan ? 'outlined' : 'filled')}
              {mayPlan && button('scheduled', 'Schedule', 'filled')}
            </>
          )
        }
      >
        <Columns>
          <>
            {note ? <Notice message={note} /> : null}
            <VehiclesField />
            <TrucksField />
            <RouteFields />
          </>
          <ScheduleFields noCarrierLabel="None (own driver once scheduled)" hasCarrier={!trip} />
        </Columns>
      </Screen>
    </FormProvider>
  );
}
