import type { TargetType } from '@yardline/domain/activity';
import { RESULTS_PER_TYPE, type SearchResults } from '@yardline/domain/search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { VehicleStatusTag, VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { text } from '@/constants/theme';

interface GroupProps<Item> {
  title: string;
  type: TargetType;
  items: readonly Item[];
  children: (item: Item) => ReactNode;
}

function Group<Item extends { id: string }>({ title, type, items, children }: GroupProps<Item>): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map((item) => (
        <Card key={item.id} onPress={() => router.push(hrefOf(type, item.id))}>
          {children(item)}
        </Card>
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
      <Group title="Vehicles" type="vehicle" items={results.vehicles}>
        {(vehicle) => (
          <>
            <VehicleTitle vehicle={vehicle}>
              <VehicleStatusTag status={vehicle.status} />
            </VehicleTitle>
            <Text style={text.muted}>{vehicle.vin}</Text>
          </>
        )}
      </Group>
    </>
  );
}
