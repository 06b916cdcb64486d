import { odometerDoubt } from '@yardline/domain/odometer';
import { confirm } from '@/components/dialog';
import { serverNow } from '@/store/store';
import type { Filled } from './answers';
import { formatInUnit, unitOf } from './odometer';

/** Asks the user to confirm an unlikely odometer reading. Null when the reading needs no confirmation. */
export async function confirmReading(km: number, filled: Filled): Promise<boolean | null> {
  const { mileage_km, previous: last } = filled.subject;
  const at = last && last.odometer_km === mileage_km ? last.performed_at : null;
  const doubt = odometerDoubt(km, { mileage_km, at }, serverNow());
  if (!doubt || mileage_km === null) return null;
  const [reading, lastReading] = [km, mileage_km].map((each) => formatInUnit(each, unitOf(filled)));
  // The same number of miles can round to one kilometre less.
  if (reading === lastReading) return true;
  return confirm({
    title: `Is ${reading} right?`,
    message: `That is ${doubt === 'lower' ? 'lower than' : 'far above'} the last reading, ${lastReading}.`,
    confirmLabel: 'It is right',
    cancelLabel: 'Correct it',
  });
}
