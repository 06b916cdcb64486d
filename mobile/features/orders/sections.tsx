import type { Order } from '@yardline/domain/order';
import { router, type Href } from 'expo-router';
import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Loaded } from '@/components/loaded';
import { ShowMore, type PagedResult } from '@/components/paged-list';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { useRefetchOnReturn } from '@/hooks/use-refetch-on-return';
import { itemsOf } from '@/store/api';
import { useProfile } from '@/store/hooks';
import { useInvoicesInfiniteQuery, useOrdersInfiniteQuery, useQuotesInfiniteQuery } from './api';
import { InvoiceCard, OrderCard, QuoteCard } from './cards';

interface CardsProps<Item> extends Omit<ComponentProps<typeof Section>, 'children'> {
  query: PagedResult<Item>;
  children: (item: Item) => ReactNode;
}

function cardsOf<Item extends { id: string }>(items: Item[], draw: (item: Item) => ReactNode): ReactNode {
  return items.map((item) => <Fragment key={item.id}>{draw(item)}</Fragment>);
}

/** The records that belong to the one on the screen. */
function LinkedCards<Item extends { id: string }>({
  query,
  empty,
  children,
  ...section
}: CardsProps<Item> & { empty: string }): ReactNode {
  return (
    <Section {...section}>
      <Loaded query={query}>
        {(data) =>
          itemsOf(data).length ? cardsOf(itemsOf(data), children) : <Text style={text.muted}>{empty}</Text>
        }
      </Loaded>
      <ShowMore query={query} />
    </Section>
  );
}

export function VehicleOrders({ vehicleId }: { vehicleId: string }): ReactNode {
  const orders = useOrdersInfiniteQuery({ vehicle_id: vehicleId, limit: 5 });
  return (
    <LinkedCards title="Orders" query={orders} empty="No orders yet.">
      {(order) => <OrderCard brief order={order} />}
    </LinkedCards>
  );
}

export function OrderPapers({ order }: { order: Order }): ReactNode {
  const quotes = useQuotesInfiniteQuery({ order_id: order.id });
  const invoices = useInvoicesInfiniteQuery({ order_id: order.id });
  const draft = { label: 'New invoice', onPress: () => router.push(`/invoices/new?order=${order.id}`) };
  // A partner is shown a part of them, so its screen must not claim that there are none.
  const forYou = useProfile().role === 'external' ? 'for you to see' : 'yet';
  return (
    <>
      <LinkedCards title="Quotes" query={quotes} empty={`No quotes ${forYou}.`}>
        {(quote) => <QuoteCard brief quote={quote} />}
      </LinkedCards>
      <LinkedCards
        title="Invoices"
        query={invoices}
        empty={`No invoices ${forYou}.`}
        action={order.actions.includes('invoice') ? draft : undefined}
      >
        {(invoice) => <InvoiceCard brief invoice={invoice} />}
      </LinkedCards>
    </>
  );
}

function HomeCards<Item extends { id: string }>({
  title,
  query,
  all,
  children,
}: CardsProps<Item> & { all: Href }): ReactNode {
  useRefetchOnReturn(query);
  const items = itemsOf(query.currentData);
  if (items.length === 0) return null;
  return (
    <Section title={title} action={{ label: 'See all', onPress: () => router.navigate(all) }}>
      {cardsOf(items, children)}
    </Section>
  );
}

/** A supplier sees what waits for it, and a customer the latest that was shared. */
function PartnerCards(): ReactNode {
  const isCustomer = useProfile().organisation.type === 'customer';
  const limit = 3;
  const quotes = useQuotesInfiniteQuery({ limit, status: isCustomer ? undefined : 'requested' });
  const orders = useOrdersInfiniteQuery({ limit, open: isCustomer ? undefined : true });
  const invoices = useInvoicesInfiniteQuery({ limit, status: 'sent' });
  return (
    <>
      <HomeCards
        title={isCustomer ? 'Shared quotes' : 'Quote requests'}
        query={quotes}
        all={`/orders?segment=quotes&filter=${isCustomer ? '' : 'requested'}`}
      >
        {(quote) => <QuoteCard quote={quote} />}
      </HomeCards>
      <HomeCards
        title={isCustomer ? 'Shared orders' : 'Work orders'}
        query={orders}
        all={`/orders?segment=orders&filter=${isCustomer ? '' : 'open'}`}
      >
        {(order) => <OrderCard order={order} />}
      </HomeCards>
      <HomeCards title="Unpaid invoices" query={invoices} all="/orders?segment=invoices&filter=sent">
        {(invoice) => <InvoiceCard invoice={invoice} />}
      </HomeCards>
    </>
  );
}

export function PartnerWork(): ReactNode {
  return useProfile().role === 'external' ? <PartnerCards /> : null;
}
