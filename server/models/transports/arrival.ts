import type { EffectsTx } from '../../db/transaction';
import type { Named } from '../activity/events';
import { lockTransport } from './lock';
import { saveTransport } from './save';

/**
 * Completes an open pickup whose vehicle was inspected on arrival, with the steps that nobody recorded. The caller
 * settles the vehicle afterwards.
 */
export async function completePickup(
  effects: EffectsTx,
  id: string,
  inspector: Named,
  at: string,
): Promise<void> {
  const transport = await lockTransport(effects, id);
  const { scheduled_at, loaded_at } = transport.row;
  const saved = await saveTransport(effects, transport, {
    status: 'delivered',
    scheduled_at: scheduled_at ?? at,
    loaded_at: loaded_at && loaded_at < at ? loaded_at : at,
    delivered_at: at,
  });
  effects.emit({ type: 'transport.received', ...saved, inspector, at });
}
