import type { HomeCounts } from '@yardline/domain/home';
import type { Tx } from '../db/transaction';
import { countTransportsToday } from './transport-board';

export async function homeCounts(tx: Tx): Promise<HomeCounts> {
  return {
    open_orders: null,
    pending_quotes: null,

    transports_today: await countTransportsToday(tx),
  };
}
