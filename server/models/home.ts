import type { HomeCounts } from '@yardline/domain/home';
import type { Tx } from '../db/transaction';

export async function homeCounts(_tx: Tx): Promise<HomeCounts> {
  return {
    open_orders: null,
    pending_quotes: null,

    transports_today: null,
  };
}
