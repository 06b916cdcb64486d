import { ORDER_STEPS, type Order, type OrderAction, type OrderStep } from '@yardline/domain/order';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { Loaded } from '@/components/loaded';
import { EditButton, WriteButton } from '@/components/record-buttons';
import { DetailRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { hrefOf } from '@/constants/links';
import { text } from '@/constants/theme';
import { ActivityList } from '@/features/activity/activity-list';
import { RepairedByOrder } from '@/features/condition/repaired-by-order';
import { SubscribeToggle } from '@/features/notifications/subscribe-toggle';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useTimeFormat } from '@/hooks/use-time-format';
import { itemsOf } from '@/store/api';
import { useMay, useProfile } from '@/store/hooks';
import { useEditOrderMutation, useInvoicesInfiniteQuery, useOrderQuery } from './api';
import { SubmitQuoteButton } from './cards';
import { OrderDamages } from './order-damages';
import { DeleteRecordButton, RecordHeading } from './record-parts';
import { RequestQuotesSheet } from './request-quotes';
import { openNewInvoice, OrderQuotesAndInvoices } from './sections';
import { Sharing } from './sharing';

const PINNED_ACTIONS: OrderAction[] = ['request_quote', 'submit_quote', 'start', 'finish'];

function OrderFacts({ order }: { order: Order }): ReactNode {
  const { role } = useProfile();
  const format = useTimeFormat(order.timezone);
  const { vehicle, vehicle_id, assignee_name, due_date } = order;
  const isPartner = role === 'external';
  // An employee may be given work on a vehicle of another yard.
  const mayOpenVehicle = role === 'employee' ? order.actions.includes('edit') : !isPartner;
  const openVehicle =
    vehicle_id && mayOpenVehicle ? () => router.navigate(hrefOf('vehicle', vehicle_id)) : undefined;
  return (
    <Rows>
      {vehicle && <DetailRow label="VIN" value={vehicle.vin} onPress={openVehicle} />}
      {isPartner && <DetailRow label="From" value={order.org_name} />}
      {(!isPartner || assignee_name) && <DetailRow label="Assignee" value={assignee_name ?? 'Nobody yet'} />}
      <DetailRow label="Due date" value={due_date && format.date(due_date)} />
    </Rows>
  );
}

function OrderDetail({ order }: { order: Order }): ReactNode {
  const { id, number, title, description, timezone } = order;
  const [editOrder] = useEditOrderMutation();
  const [requesting, setRequesting] = useState(false);
  const mayReadQuotes = useMay('readQuotes');
  const can = (action: OrderAction): boolean => order.actions.includes(action);
  const awaitsInvoice = useProfile().role === 'external' && order.status === 'done' && can('invoice');
  const invoices = useInvoicesInfiniteQuery({ order_id: id }, { skip: !awaitsInvoice }).currentData;
  const isUninvoiced = awaitsInvoice && invoices !== undefined && itemsOf(invoices).length === 0;
  const take = (step: OrderStep) => () => editOrder({ id, status: ORDER_STEPS[step].to }).unwrap();

  const actions = (
    <>
      {can('request_quote') && (
        <Button
          needsConnection
          grow
          variant={can('start') ? 'outlined' : 'filled'}
          label="Request quotes"
          onPress={() => setRequesting(true)}
        />
      )}
      {can('submit_quote') && <SubmitQuoteButton orderId={id} outlined={can('start')} />}
      {can('start') && (
        <WriteButton
          grow
          label="Start work"
          question={
            mayReadQuotes
              ? {
                  title: `Start ${number}?`,
                  message: 'Quotes and requests that are still open then end, and no new one can be made.',
                }
              : undefined
          }
          write={take('start')}
        />
      )}
      {can('finish') && (
        <WriteButton
          grow
          label="Mark done"
          question={{ title: `Is ${number} done?`, message: 'A finished order cannot be reopened.' }}
          write={take('finish')}
        />
      )}
      {isUninvoiced && (
        <Button needsConnection grow label="New invoice" onPress={() => openNewInvoice(order)} />
      )}
    </>
  );

  return (
    <Screen
      title={number}
      backTo="/orders"
      onRefresh={useRefreshAll()}
      tools={can('edit') && <EditButton href={`/work-orders/${id}/edit`} />}
      actions={(PINNED_ACTIONS.some(can) || isUninvoiced) && actions}
    >
      <RecordHeading title={title} record={order} />
      {description !== '' && (
        <Text selectable style={text.body}>
          {description}
        </Text>
      )}
      <OrderFacts order={order} />
      <OrderDamages order={order} />
      {useMay('editVehicles') && order.status === 'done' && order.vehicle_id && (
        <RepairedByOrder order={order} vehicleId={order.vehicle_id} />
      )}
      <SubscribeToggle type="order" id={id} />
      {mayReadQuotes && <OrderQuotesAndInvoices order={order} />}
      {can('share') && <Sharing type="order" id={id} />}
      <ActivityList type="order" id={id} zone={timezone} />
      {can('cancel') && (
        <WriteButton
          danger
          variant="outlined"
          label="Cancel order"
          question={{ title: `Cancel ${number}?`, message: 'It cannot be reopened.', cancelLabel: 'Keep it' }}
          write={take('cancel')}
        />
      )}
      <DeleteRecordButton type="order" record={order} />
      {requesting && <RequestQuotesSheet orderId={id} onClose={() => setRequesting(false)} />}
    </Screen>
  );
}

export function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useOrderQuery(id)} screen={{ title: 'Work order', backTo: '/orders' }}>
      {(order) => <OrderDetail order={order} />}
    </Loaded>
  );
}
