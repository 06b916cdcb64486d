import type { SubscribableType } from '@yardline/domain/notification';
import type { ReactNode } from 'react';
import { OFFLINE_REASON } from '@/components/button';
import { Toggle } from '@/components/form/options';
import { Rows } from '@/components/rows';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/store/hooks';
import { notificationsApi } from './api';

export function SubscribeToggle({ type, id }: { type: SubscribableType; id: string }): ReactNode {
  const target = { target_type: type, target_id: id };
  const { currentData, refetch } = notificationsApi.useSubscriptionsQuery(target);
  const [subscribe] = notificationsApi.useSubscribeMutation();
  const [unsubscribe] = notificationsApi.useUnsubscribeMutation();
  const online = useOnline();
  const subscription = currentData?.items[0];

  const [toggle, busy] = useAction(async () => {
    await (subscription ? unsubscribe(subscription.id) : subscribe(target)).unwrap();
    await refetch();
  });

  return (
    <Rows>
      <Toggle
        label="Subscribe"
        hint={online ? `Be notified when this ${type} changes status` : OFFLINE_REASON}
        value={subscription !== undefined}
        disabled={!online || !currentData || busy}
        onChange={toggle}
      />
    </Rows>
  );
}
