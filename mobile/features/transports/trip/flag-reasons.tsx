import { TRANSPORT_FLAGS, type Transport, type TransportFlag } from '@yardline/domain/transport';
import { flagReason } from '@yardline/domain/transport-flags';
import type { Trip } from '@yardline/domain/trip';
import { plateOrVin } from '@yardline/domain/vehicle';
import { listInWords } from '@yardline/domain/words';
import type { ReactNode } from 'react';
import { joined } from '@/format/words';
import { serverNow } from '@/store/store';
import { FlagNotice } from '../transport-parts';

const PLATES_NAMED = 3;

/** Each reason once, most urgent first. It names its cars unless it holds for all of them. */
export function FlagReasons({ trip }: { trip: Trip }): ReactNode {
  const reasons = new Map<string, { flag: TransportFlag; cars: Transport[] }>();
  for (const flag of TRANSPORT_FLAGS) {
    for (const car of trip.transports.filter(({ flags }) => flags.includes(flag))) {
      const reason = flagReason(flag, car, serverNow());
      reasons.set(reason, { flag, cars: [...(reasons.get(reason)?.cars ?? []), car] });
    }
  }
  return [...reasons].map(([reason, { flag, cars }]) => {
    const plates = listInWords(
      cars.map(({ vehicle }) => plateOrVin(vehicle)),
      PLATES_NAMED,
    );
    return (
      <FlagNotice key={reason} flag={flag} message={joined(cars.length < trip.car_count && plates, reason)} />
    );
  });
}
