import { bookingDoubts } from '@yardline/domain/booking-doubts';
import type { Transport } from '@yardline/domain/transport';
import type { BookingInput } from '@yardline/domain/transport-input';
import { listInWords } from '@yardline/domain/words';
import { useRef } from 'react';
import { confirmOrStop, withConfirmation } from '@/components/dialog';
import { useLocations } from '@/features/directory/api';
import { failureOf } from '@/store/failure';
import { useMay } from '@/store/hooks';
import { serverNow } from '@/store/store';
import { useBookTransportsMutation } from '../api';
import { useLookUpCarsMutation } from './api';
import { useAmendBooking } from './use-amend-booking';

interface SavedBooking {
  transports: Transport[];
  /** An earlier save had arrived without its answer, and what was changed since has been applied to it. */
  wasAmended: boolean;
}

/** The save of one booking form. It asks about what looks like a mistake, and never books a car twice. */
export function useSaveBooking(): (booking: BookingInput) => Promise<SavedBooking> {
  const [[book], [lookUp], amend] = [useBookTransportsMutation(), useLookUpCarsMutation(), useAmendBooking()];
  const [locations, mayPlan] = [useLocations(), useMay('planTransports')];
  const sent = useRef<BookingInput[]>([]);
  const hasAmended = useRef(false);

  /** The server answers a booking that it has had before, and refuses the same ids with other details. */
  async function repeat(booking: BookingInput): Promise<Transport[] | undefined> {
    try {
      return (await book(booking).unwrap()).items;
    } catch (error) {
      if (!failureOf(error).existing) throw error;
      return undefined;
    }
  }

  return async (booking) => {
    const earlier = sent.current;
    const everyCar = [...earlier, booking].flatMap(({ vehicles }) => vehicles);
    const { items } = await lookUp({
      vehicle_ids: [...new Set(everyCar.map(({ vehicle_id }) => vehicle_id))],
    }).unwrap();
    const isOwn = ({ id }: { id: string }): boolean => everyCar.some((car) => car.id === id);
    const saved = items.flatMap(({ open_transports }) => open_transports.filter(isOwn));
    const hasSameCars =
      saved.length === booking.vehicles.length &&
      saved.every(({ id }) => booking.vehicles.some((car) => car.id === id));
    const repeated = hasSameCars && !hasAmended.current && (await repeat(booking));
    if (repeated) return { transports: repeated, wasAmended: false };
    if (saved.length > 0 && !mayPlan) {
      const numbers = listInWords(
        saved.map(({ number }) => number),
        3,
      );
      throw new Error(
        `Your request had arrived without your last change: ${numbers}. Ask a planner to change it.`,
      );
    }

    const cars = items
      .filter(({ id }) => booking.vehicles.some(({ vehicle_id }) => vehicle_id === id))
      .map((car) => ({ ...car, open_transports: car.open_transports.filter((other) => !isOwn(other)) }));
    const nameOf = (yardId: string): string | undefined => locations.find(({ id }) => id === yardId)?.name;
    const doubts = bookingDoubts(cars, booking, nameOf, serverNow());
    if (doubts.length > 0)
      await confirmOrStop({
        title: 'Are you sure?',
        message: doubts.join('\n'),
        confirmLabel: 'Book anyway',
      });

    sent.current = [...earlier, booking];
    if (saved.length > 0) {
      hasAmended.current = true;
      return {
        transports: await amend(
          saved.map(({ id }) => id),
          earlier,
          booking,
        ),
        wasAmended: true,
      };
    }
    const booked = await withConfirmation((confirm) => book({ ...booking, confirm }).unwrap(), 'Book anyway');
    return { transports: booked.items, wasAmended: false };
  };
}
