import { bookingDoubts } from '@yardline/domain/booking-doubts';
import type { Transport } from '@yardline/domain/transport';
import type { BookingInput } from '@yardline/domain/transport-input';
import { listInWords } from '@yardline/domain/words';
import { useRef } from 'react';
import { CancelledByUser, confirmOrStop, withConfirmation } from '@/components/dialog';
import { useLocations } from '@/features/directory/api';
import { failureOf } from '@/store/failure';
import { useMay } from '@/store/hooks';
import { serverNow } from '@/store/store';
import { useBookTransportsMutation } from '../api';
import { useLookUpCarsMutation } from './api';
import { useAmendBooking } from './use-amend-booking';

interface SavedBooking {
  transports: Transport[];
  /** Says so, if an earlier save had arrived without its answer and has now been changed. */
  amendment?: string;
}

const numbersOf = (transports: { number: string }[]): string =>
  listInWords(
    transports.map(({ number }) => number),
    3,
  );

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
    if (repeated) return { transports: repeated };
    if (saved.length > 0 && !mayPlan)
      throw new Error(
        `Your request had arrived without your last change: ${numbersOf(saved)}. Ask a planner to change it.`,
      );

    const cars = items
      .filter(({ id }) => booking.vehicles.some(({ vehicle_id }) => vehicle_id === id))
      .map((car) => ({ ...car, open_transports: car.open_transports.filter((other) => !isOwn(other)) }));
    const nameOf = (yardId: string): string | undefined => locations.find(({ id }) => id === yardId)?.name;
    async function startSending(): Promise<void> {
      const message = bookingDoubts(cars, booking, nameOf, serverNow()).join('\n');
      if (message) await confirmOrStop({ title: 'Are you sure?', message, confirmLabel: 'Book anyway' });
      sent.current = [...earlier, booking];
    }

    if (saved.length === 0) {
      await startSending();
      const booked = await withConfirmation(
        (confirm) => book({ ...booking, confirm }).unwrap(),
        'Book anyway',
      );
      return { transports: booked.items };
    }
    try {
      await startSending();
      hasAmended.current = true;
      const transports = await amend(
        saved.map(({ id }) => id),
        earlier,
        booking,
      );
      const dropped = saved.filter(({ id }) => !transports.some((car) => car.id === id));
      const cancelled = dropped.length > 0 ? ` Cancelled: ${numbersOf(dropped)}.` : '';
      return { transports, amendment: `It had arrived already, and now has your change.${cancelled}` };
    } catch (error) {
      // Whoever leaves the form now must not think that nothing is booked.
      const cause = error instanceof CancelledByUser ? '' : ` ${failureOf(error).message}`;
      throw new Error(
        `Your earlier save is booked: ${numbersOf(saved)}. It does not have all your changes yet.${cause}`,
        { cause: error },
      );
    }
  };
}
