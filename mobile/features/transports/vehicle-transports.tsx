import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Loaded } from '@/components/loaded';
import { ShowMore } from '@/components/paged-list';
import { Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { itemsOf } from '@/store/api';
import { useTransportsInfiniteQuery } from './api';
import { TransportRow } from './transport-row';

export function VehicleTransports({ vehicleId }: { vehicleId: string }): ReactNode {
  const transports = useTransportsInfiniteQuery({ vehicle_id: vehicleId, limit: 5 });
  return (
    <Section title="Transports">
      <Loaded query={transports}>
        {(data) =>
          itemsOf(data).length === 0 ? (
            <Text style={text.muted}>No transports yet.</Text>
          ) : (
            <Rows>
              {itemsOf(data).map((transport) => (
                <TransportRow key={transport.id} hidePlate transport={transport} />
              ))}
            </Rows>
          )
        }
      </Loaded>
      <ShowMore query={transports} />
    </Section>
  );
}
