import { router, type Href } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import type { PagedResult } from '@/components/paged-list';
import { Section } from '@/components/section';
import { itemsOf } from '@/store/api';
import { useProfile } from '@/store/hooks';
import { useInvoicesInfiniteQuery, useOrdersInfiniteQuery, useQuotesInfiniteQuery } from './api';
import { InvoiceCard, OrderCard, QuoteCard } from './cards';

interface HomeCardsProps<Item> {
  title: string;
  query: PagedResult<Item>;
  all: Href;
  children: (item: Item) => ReactNode;
}

function HomeCards<Item extends { id: string }>({
  title,
  query,
  all,
  children,
}: HomeCardsProps<Item>): ReactNode {
  const items = itemsOf(query.currentData);
  if (items.length === 0) return null;
  return (
    <Section title={title} action={{ label: 'See all', onPress: () => router.navigate(all) }}>
      {items.map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
    </Section>
  );
}

/** A supplier sees what waits for it, and a customer the latest that was shared. */
function PartnerCards(): ReactNode {
  const isCustomer = useProfile().organisation.type === 'customer';
  const limit = 3;
  const quotes = useQuotesInfiniteQuery({ limit, status: isCustomer ? undefined : 'requested' });
  const orders = useOrdersInfiniteQuery({ limit, open: isCustomer ? undefined : true });
  const invoices = useInvoicesInfiniteQuery({ limit, status: isCustomer ? undefined : 'sent' });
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
      <HomeCards
        title={isCustomer ? 'Shared invoices' : 'Unpaid invoices'}
        query={invoices}
        all={`/orders?segment=invoices&filter=${isCustomer ? '' : 'sent'}`}
      >
        {(invoice) => <InvoiceCard invoice={invoice} />}
      </HomeCards>
    </>
  );
}

export function PartnerWork(): ReactNode {
  return useProfile().role === 'external' ? <PartnerCards /> : null;
}
