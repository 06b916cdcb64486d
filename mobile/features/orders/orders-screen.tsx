import { INVOICE_STATUS_LABELS, INVOICE_STATUSES } from '@yardline/domain/invoice';
import { ORDER_STATUS_LABELS, ORDER_STATUSES } from '@yardline/domain/order';
import { QUOTE_STATUS_LABELS, QUOTE_STATUSES } from '@yardline/domain/quote';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FloatingAddButton } from '@/components/button';
import { choicesOf } from '@/components/choice';
import { Select } from '@/components/form/select';
import { PagedList, type PagedResult } from '@/components/paged-list';
import { Pill, PillRow } from '@/components/pill';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { FilterSheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { useWide } from '@/hooks/use-wide';
import { useMay, useProfile } from '@/store/hooks';
import { useInvoicesInfiniteQuery, useOrdersInfiniteQuery, useQuotesInfiniteQuery } from './api';
import { useAssignees } from './assignees';
import { InvoiceCard, OrderCard, QuoteCard } from './cards';

interface ListProps {
  /** The pill that is on. */
  filter: string;
  assignee: string;
}

interface CardListProps<Item> {
  query: PagedResult<Item>;
  isFiltered: boolean;
  noun: string;
  /** Where the first one comes from. */
  hint: string;
  children: (item: Item) => ReactNode;
}

function CardList<Item extends { id: string }>({
  query,
  isFiltered,
  noun,
  hint,
  children,
}: CardListProps<Item>): ReactNode {
  const isPartner = useProfile().role === 'external';
  const empty = isFiltered
    ? { title: `No ${noun} match`, message: 'Take a filter off to see more.' }
    : {
        title: `No ${noun} yet`,
        message: isPartner ? 'Your own, and those shared with you, appear here.' : hint,
      };
  return (
    <PagedList
      query={query}
      columns={useWide() ? 3 : 1}
      renderItem={children}
      empty={<EmptyState icon="construct-outline" {...empty} />}
    />
  );
}

/** The filter `open` means every order that has not ended, so the status `open` is filtered as `unassigned`. */
const { open: _, ...LATER_STATUSES } = ORDER_STATUS_LABELS;
const ORDER_FILTERS = { open: 'Active', unassigned: ORDER_STATUS_LABELS.open, ...LATER_STATUSES };

function OrderList({ filter, assignee }: ListProps): ReactNode {
  const { assignee_user_id, assignee_org_id } = useAssignees().fieldsOf(assignee || null);
  const status = filter === 'unassigned' ? 'open' : ORDER_STATUSES.find((value) => value === filter);
  const orders = useOrdersInfiniteQuery({
    ...(filter === 'open' ? { open: true } : { status }),
    assignee_user_id: assignee_user_id ?? undefined,
    assignee_org_id: assignee_org_id ?? undefined,
  });
  return (
    <CardList
      query={orders}
      isFiltered={Boolean(filter || assignee)}
      noun="work orders"
      hint="Add one with the + button."
    >
      {(order) => <OrderCard order={order} />}
    </CardList>
  );
}

function QuoteList({ filter, assignee }: ListProps): ReactNode {
  const quotes = useQuotesInfiniteQuery({
    pending: filter === 'pending' || undefined,
    status: QUOTE_STATUSES.find((value) => value === filter),
    supplier_org_id: assignee,
  });
  return (
    <CardList
      query={quotes}
      isFiltered={Boolean(filter || assignee)}
      noun="quotes"
      hint="Open a work order to request one."
    >
      {(quote) => <QuoteCard quote={quote} />}
    </CardList>
  );
}

function InvoiceList({ filter }: ListProps): ReactNode {
  const invoices = useInvoicesInfiniteQuery({ status: INVOICE_STATUSES.find((value) => value === filter) });
  return (
    <CardList
      query={invoices}
      isFiltered={filter !== ''}
      noun="invoices"
      hint="Invoices start from a work order."
    >
      {(invoice) => <InvoiceCard invoice={invoice} />}
    </CardList>
  );
}

const ORDERS = { value: 'orders', label: 'Work orders', List: OrderList, filters: choicesOf(ORDER_FILTERS) };
const SEGMENTS = [
  ORDERS,
  {
    value: 'quotes',
    label: 'Quotes',
    List: QuoteList,
    filters: choicesOf({ pending: 'Pending', ...QUOTE_STATUS_LABELS }),
  },
  { value: 'invoices', label: 'Invoices', List: InvoiceList, filters: choicesOf(INVOICE_STATUS_LABELS) },
];

/** A quote has no assignee but its supplier. */
function AssigneePill({ assignee, suppliersOnly }: { assignee: string; suppliersOnly: boolean }): ReactNode {
  const { choices: everyone, fieldsOf } = useAssignees();
  const [picked, setPicked] = useState<string>();
  const choices = everyone.filter(({ value }) => !suppliersOnly || fieldsOf(value).assignee_org_id);
  const label = suppliersOnly ? 'Supplier' : 'Assignee';
  function apply(id = ''): void {
    router.setParams({ assignee: id });
    setPicked(undefined);
  }
  return (
    <>
      {assignee ? (
        <Pill
          removable
          label={choices.find(({ value }) => value === assignee)?.label ?? label}
          onPress={() => apply()}
        />
      ) : (
        <Pill icon="person-outline" label={label} onPress={() => setPicked('')} />
      )}
      {picked !== undefined && (
        <FilterSheet
          onApply={() => apply(picked)}
          onClear={() => apply()}
          onClose={() => setPicked(undefined)}
        >
          <Select
            label={label}
            none="Anyone"
            choices={choices}
            value={picked}
            onChange={(id) => setPicked(id ?? '')}
          />
        </FilterSheet>
      )}
    </>
  );
}

export function OrdersScreen(): ReactNode {
  const {
    segment,
    filter = '',
    assignee = '',
  } = useLocalSearchParams<Partial<ListProps> & { segment?: string }>();
  const segments = useMay('readQuotes') ? SEGMENTS : [ORDERS];
  const isStaff = useMay('editOrders');
  const { value, List, filters } = segments.find((choice) => choice.value === segment) ?? ORDERS;
  const top = (
    <>
      {segments.length > 1 && (
        <Segments
          choices={segments}
          value={value}
          onChange={(chosen) => router.setParams({ segment: chosen, filter: '', assignee: '' })}
        />
      )}
      <PillRow>
        {isStaff && value !== 'invoices' && (
          <AssigneePill assignee={assignee} suppliersOnly={value === 'quotes'} />
        )}
        {filters.map((pill) => (
          <Pill
            key={pill.value}
            label={pill.label}
            selected={pill.value === filter}
            onPress={() => router.setParams({ filter: pill.value === filter ? '' : pill.value })}
          />
        ))}
      </PillRow>
    </>
  );
  return (
    <Screen title="Orders" scroll={false} top={top}>
      <List filter={filter} assignee={assignee} />
      {isStaff && value === 'orders' && (
        <FloatingAddButton label="New order" onPress={() => router.push('/work-orders/new')} />
      )}
    </Screen>
  );
}
