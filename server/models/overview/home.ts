import type { HomeCounts } from '@yardline/domain/home';
import { may } from '@yardline/domain/permissions';
import type { Tx } from '../../db/transaction';
import { countOpenOrders } from '../orders/order';
import { countPendingQuotes } from '../orders/quote';
import { countTransportsToday } from '../transports/counts';

export async function homeCounts(tx: Tx): Promise<HomeCounts> {
  return {
    open_orders: await countOpenOrders(tx),
    pending_quotes: may(tx.actor.role, 'readQuotes') ? await countPendingQuotes(tx) : null,
    transports_today: await countTransportsToday(tx),
  };
}
