import type { OpenDamage } from '@yardline/domain/condition';
import { router } from 'expo-router';

/** Opens a new work order, with these damages ticked. */
export function startRepairOrder(vehicleId: string, damages: readonly OpenDamage[]): void {
  router.push({
    pathname: '/work-orders/new',
    params: { vehicle: vehicleId, title: 'Repair damage', damages: damages.map(({ id }) => id).join() },
  });
}
