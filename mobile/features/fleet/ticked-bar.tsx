import { LIMITS } from '@yardline/domain/limits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { plural } from '@/format/numbers';

/** Pinned under the fleet while cars are being ticked for a booking. */
export function TickedBar({ ids, onDone }: { ids: string[]; onDone: () => void }): ReactNode {
  const isTooMany = ids.length > LIMITS.vehiclesPerBooking;
  const label = ids.length === 0 ? 'Tick cars to book' : `Book ${plural(ids.length, 'car')}`;

  function book(): void {
    onDone();
    router.push(`/transports/new?vehicle=${ids.join(',')}`);
  }

  return (
    <>
      <Button variant="outlined" label="Cancel" accessibilityLabel="Cancel selecting" onPress={onDone} />
      <Button
        grow
        needsConnection
        disabled={ids.length === 0 || isTooMany}
        label={isTooMany ? `At most ${LIMITS.vehiclesPerBooking} cars` : label}
        onPress={book}
      />
    </>
  );
}
