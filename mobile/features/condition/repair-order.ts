import type { OpenDamage } from '@yardline/domain/condition';
import { router } from 'expo-router';
import { damageWithNote } from './wording';

/** Opens a new work order, with a line for each damage. */
export function startRepairOrder(vehicleId: string, damages: readonly OpenDamage[]): void {
  const description = [...new Set(damages.map(damageWithNote))].join('\n');
  router.push({
    pathname: '/work-orders/new',
    params: { vehicle: vehicleId, title: 'Repair damage', description },
  });
}
