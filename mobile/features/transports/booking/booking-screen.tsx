import type { LookupInput } from '@yardline/domain/booking-choice';
import { dayField, idField } from '@yardline/domain/fields';
import { LIMITS } from '@yardline/domain/limits';
import { allDayWindow } from '@yardline/domain/transport-window';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { plural } from '@/format/numbers';
import { useTimeFormat } from '@/hooks/use-time-format';
import { serverNow } from '@/store/store';
import { useTransportQuery } from '../api';
import { useTripQuery } from '../trip/api';
import { useBookingCarsQuery } from './api';
import { BOOKING_HEADER, BookingForm } from './booking-form';
import { BLANK_BOOKING, bookingFor, bookingOnto, copyOf, returnOf } from './booking-values';

const MOST = LIMITS.vehiclesPerBooking;

function ForCars(lookup: LookupInput): ReactNode {
  const [openedAt] = useState(Date.now);
  return (
    <Loaded query={useBookingCarsQuery({ ...lookup, openedAt })} screen={BOOKING_HEADER}>
      {({ items, truncated }) => {
        const free = items.filter(({ open_transports }) => open_transports.length === 0);
        const cars = lookup.import_id ? free : items;
        const notes = [
          cars.length < items.length &&
            `Left out as booked already: ${plural(items.length - cars.length, 'car')}.`,
          cars.length > MOST && `A booking holds ${MOST} cars. Book these, then come back for the others.`,
          truncated &&
            `Only the import’s first ${items.length} cars are offered here. Paste a list for the rest.`,
        ];
        return (
          <BookingForm initial={bookingFor(cars.slice(0, MOST))} note={notes.filter(Boolean).join(' ')} />
        );
      }}
    </Loaded>
  );
}

function FromTransport({ id, isReturn }: { id: string; isReturn?: boolean }): ReactNode {
  return (
    <Loaded query={useTransportQuery(id)} screen={BOOKING_HEADER}>
      {(transport) => (
        <BookingForm opensResult initial={isReturn ? returnOf(transport) : copyOf(transport, serverNow())} />
      )}
    </Loaded>
  );
}

function OntoTrip({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useTripQuery(id)} screen={BOOKING_HEADER}>
      {(trip) => <BookingForm initial={bookingOnto(trip)} trip={trip} />}
    </Loaded>
  );
}

type Start = 'vehicle' | 'import' | 'copy' | 'back' | 'trip' | 'day' | 'carrier_org_id' | 'driver_user_id';

/** `vehicle` is one id, or several with commas between them. */
export function BookingScreen(): ReactNode {
  const params = useLocalSearchParams<Partial<Record<Start, string>>>();
  const { zone } = useTimeFormat();
  if (params.copy) return <FromTransport id={params.copy} />;
  if (params.back) return <FromTransport isReturn id={params.back} />;
  if (params.trip) return <OntoTrip id={params.trip} />;
  if (params.import) return <ForCars import_id={params.import} />;
  if (params.vehicle) return <ForCars vehicle_ids={params.vehicle.split(',')} />;
  const day = dayField.safeParse(params.day).data;
  const [carrier_org_id = null, driver_user_id] = [params.carrier_org_id, params.driver_user_id].map(
    (id) => idField.safeParse(id).data,
  );
  return (
    <BookingForm
      initial={{ ...BLANK_BOOKING, ...(day && allDayWindow(day, zone)), carrier_org_id, driver_user_id }}
    />
  );
}
