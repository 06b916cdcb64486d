import { odometerDoubt } from '@yardline/domain/odometer';
import { confirm } from '@/components/dialog';
import { formatKm } from '@/format/numbers';
import { serverNow } from '@/store/store';
import type { Subject } from './answers';

/** Asks the user to confirm an unlikely odometer reading. Null when the reading needs no question. */
export async function confirmReading(
  reading: number,
  { mileage_km, previous: last }: Subject,
): Promise<boolean | null> {
  const at = last && last.odometer_km === mileage_km ? last.performed_at : null;
  const doubt = odometerDoubt(reading, { mileage_km, at }, serverNow());
  if (!doubt || mileage_km === null) return null;
  return confirm({
    title: `Is ${formatKm(reading)} right?`,
    message: `That is ${doubt === 'lower' ? 'lower than' : 'far above'} the last reading, ${formatKm(mileage_km)}.`,
    confirmLabel: 'It is right',
    cancelLabel: 'Correct it',
  });
}
