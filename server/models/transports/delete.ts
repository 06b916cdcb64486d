import type { Tx } from '../../db/transaction';
import { lockTransport } from './lock';
import { demandAction } from './permission';
import { saveTransport } from './save';

export async function deleteTransport(tx: Tx, id: string): Promise<void> {
  const transport = await lockTransport(tx, id);
  demandAction(tx, transport.row, 'delete');
  const saved = await saveTransport(tx, transport, { deleted_at: new Date().toISOString() });
  tx.emit({ type: 'transport.deleted', ...saved });
}
