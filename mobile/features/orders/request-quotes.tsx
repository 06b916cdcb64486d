import { LIMITS } from '@yardline/domain/limits';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Checkbox } from '@/components/form/options';
import { Notice } from '@/components/notice';
import { Rows } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { useAction } from '@/hooks/use-action';
import { itemsOf } from '@/store/api';
import { failureOf } from '@/store/failure';
import { useAddQuoteMutation, useQuotesInfiniteQuery } from './api';
import { useSuppliers } from './assignees';

export function RequestQuotesSheet({
  orderId,
  onClose,
}: {
  orderId: string;
  onClose: () => void;
}): ReactNode {
  const suppliers = useSuppliers();
  const requests = useQuotesInfiniteQuery({
    order_id: orderId,
    status: 'requested',
    limit: LIMITS.pageItems,
  });
  const [addQuote] = useAddQuoteMutation();
  const [picked, setPicked] = useState<string[]>([]);
  const [failure, setFailure] = useState<string>();
  const asked = itemsOf(requests.currentData).map(({ supplier_org_id }) => supplier_org_id);
  // After a failure halfway, sending again asks only the rest.
  const toAsk = picked.filter((id) => !asked.includes(id));

  const [send, busy] = useAction(
    async () => {
      setFailure(undefined);
      for (const supplier_org_id of toAsk) await addQuote({ order_id: orderId, supplier_org_id }).unwrap();
      onClose();
    },
    (error) => setFailure(failureOf(error).message),
  );

  const footer = (
    <>
      {failure && <Notice tone="danger" message={failure} />}
      <Button needsConnection label="Send request" disabled={toAsk.length === 0} busy={busy} onPress={send} />
    </>
  );
  return (
    <Sheet title="Request quotes" onClose={onClose} footer={footer}>
      {suppliers.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No suppliers yet"
          message="An admin invites them under More, Network."
        />
      ) : (
        <Rows>
          {suppliers.map(({ id, name }) => (
            <Checkbox
              key={id}
              label={name}
              hint={asked.includes(id) ? 'Asked, and yet to answer' : undefined}
              disabled={asked.includes(id)}
              value={asked.includes(id) || picked.includes(id)}
              onChange={(on) => setPicked(on ? [...picked, id] : picked.filter((other) => other !== id))}
            />
          ))}
        </Rows>
      )}
    </Sheet>
  );
}
