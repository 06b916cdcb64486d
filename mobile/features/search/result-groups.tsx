import { RESULTS_PER_TYPE, type SearchResults } from '@yardline/domain/search-results';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Section } from '@/components/section';
import { hrefOf } from '@/constants/links';
import { text } from '@/constants/theme';
import { InvoiceCard, OrderCard, QuoteCard } from '@/features/orders/cards';
import { TransportCard } from '@/features/transports/transport-card';
import { FoundVehicle } from '@/features/vehicles/found-vehicle';
import { FoundTrip } from './found-trip';

interface GroupProps<Item> {
  title: string;
  items: readonly Item[];
  children: (item: Item) => ReactNode;
}

function Group<Item extends { id: string }>({ title, items, children }: GroupProps<Item>): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
      {items.length === RESULTS_PER_TYPE && (
        <Text style={text.muted}>These are the first {RESULTS_PER_TYPE}. Type more to narrow them down.</Text>
      )}
    </Section>
  );
}

export function ResultGroups({ results }: { results: SearchResults }): ReactNode {
  return (
    <>
      <Group title="Vehicles" items={results.vehicles}>
        {(vehicle) => (
          <FoundVehicle vehicle={vehicle} onPress={() => router.push(hrefOf('vehicle', vehicle.id))} />
        )}
      </Group>
      <Group title="Trips" items={results.trips}>
        {(trip) => <FoundTrip trip={trip} />}
      </Group>
      <Group title="Transports" items={results.transports}>
        {(transport) => <TransportCard transport={transport} />}
      </Group>
      <Group title="Work orders" items={results.orders}>
        {(order) => <OrderCard order={order} />}
      </Group>
      <Group title="Quotes" items={results.quotes}>
        {(quote) => <QuoteCard quote={quote} />}
      </Group>
      <Group title="Invoices" items={results.invoices}>
        {(invoice) => <InvoiceCard invoice={invoice} />}
      </Group>
    </>
  );
}
