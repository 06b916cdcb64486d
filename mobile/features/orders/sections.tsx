import type { Order } from '@yardline/domain/order';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { ListSection } from '@/components/list-section';
import { useProfile } from '@/store/hooks';
import { useInvoicesInfiniteQuery, useOrdersInfiniteQuery, useQuotesInfiniteQuery } from './api';
import { InvoiceCard, OrderCard, QuoteCard } from './cards';

export function VehicleOrders({ vehicleId }: { vehicleId: string }): ReactNode {
  const orders = useOrdersInfiniteQuery({ vehicle_id: vehicleId, limit: 5 });
  return (
    <ListSection cards title="Orders" query={orders} empty="No orders yet.">
      {(order) => <OrderCard brief order={order} />}
    </ListSection>
  );
}

export function openNewInvoice({ id }: Order): void {
  router.push(`/invoices/new?order=${id}`);
}

export function OrderQuotesAndInvoices({ order }: { order: Order }): ReactNode {
  const quotes = useQuotesInfiniteQuery({ order_id: order.id });
  const invoices = useInvoicesInfiniteQuery({ order_id: order.id });
  const draft = { label: 'New invoice', onPress: () => openNewInvoice(order) };
  // A partner sees only some of them, so its screen must not say that there are none.
  const forYou = useProfile().role === 'external' ? 'for you to see' : 'yet';
  return (
    <>
      <ListSection cards title="Quotes" query={quotes} empty={`No quotes ${forYou}.`}>
        {(quote) => <QuoteCard brief quote={quote} />}
      </ListSection>
      <ListSection
        cards
        title="Invoices"
        query={invoices}
        empty={`No invoices ${forYou}.`}
        action={order.actions.includes('invoice') ? draft : undefined}
      >
        {(invoice) => <InvoiceCard brief invoice={invoice} />}
      </ListSection>
    </>
  );
}
