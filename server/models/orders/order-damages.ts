import { asOpenDamage, type OpenDamage } from '@yardline/domain/condition';
import { invalid } from '../../api-error';
import type { Tx } from '../../db/transaction';
import { readCarHistory } from '../handovers/car-history';

/** The damages for an order on a vehicle that the caller may see. Those that the order has already stay as they are. */
export async function damagesForOrder(
  tx: Tx,
  vehicleId: string | null,
  ids: readonly string[],
  carried: readonly OpenDamage[] = [],
): Promise<OpenDamage[]> {
  if (ids.length === 0) return [];
  if (!vehicleId) throw invalid('vehicle_id', 'Choose the vehicle that has this damage');
  const { condition } = await readCarHistory(tx.asEffects(tx.actor.org_id), vehicleId);
  const damages = ids.map((id) => {
    const open = condition.damages.find((damage) => damage.ids.includes(id));
    const damage = carried.find((each) => each.id === id) ?? (open && asOpenDamage(open));
    if (!damage) throw invalid('damage_ids', 'One of these damages has been repaired, or is not on this car');
    return damage;
  });
  return [...new Map(damages.map((damage) => [damage.id, damage])).values()];
}
