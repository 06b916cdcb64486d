import { HANDOVER_LABELS } from '@yardline/domain/handover';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { Arrival, YardVehicle } from '@yardline/domain/yard';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { Card, CardFact } from '@/components/card';
import { Section } from '@/components/section';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { text } from '@/constants/theme';
import { useLocations } from '@/features/directory/api';
import { TransportStatusTag } from '@/features/transports/transport-parts';
import { driverOf } from '@/features/transports/wording';
import { useYard } from '@/features/yard/use-yard';
import { YardNotices } from '@/features/yard/yard-notices';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useMay } from '@/store/hooks';

const SHOWN_AT_FIRST = 5;
const SHOWN_MORE = 20;

interface ArrivalCardProps {
  arrival: Arrival;
  vehicle: YardVehicle;
  destination: string | undefined;
}

function ArrivalCard({ arrival, vehicle, destination }: ArrivalCardProps): ReactNode {
  const { transport_id, suggested_kind: kind, eta, window_start, window_end } = arrival;
  const format = useTimeFormat();
  const hours = `${format.clock(window_start)}–${format.clock(window_end)}`;
  return (
    <Card
      onPress={() => router.push(hrefOf('transport', transport_id))}
      footer={
        <>
          <CardFact
            label={format.day(eta ?? window_start)}
            value={eta ? `ETA ${format.clock(eta)}` : hours}
          />
          <CardFact grow label="Carrier" value={driverOf(arrival) ?? '—'} />
          <Button
            label={HANDOVER_LABELS[kind]}
            accessibilityLabel={`${HANDOVER_LABELS[kind]} ${plateOrVin(vehicle)}`}
            onPress={() =>
              router.push(`/inspect?vehicle=${vehicle.id}&kind=${kind}&transport=${transport_id}`)
            }
          />
        </>
      }
    >
      <VehicleTitle vehicle={vehicle}>
        <TransportStatusTag status={arrival.status} />
      </VehicleTitle>
      <Text style={text.muted} numberOfLines={2}>
        {[arrival.from_address, destination].filter(Boolean).join(' → ')}
      </Text>
    </Card>
  );
}

function ArrivalList(): ReactNode {
  const { yard } = useYard();
  const locations = useLocations();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (!yard?.arrivals.length) return <YardNotices />;
  const hidden = yard.arrivals.length - shown;
  return (
    <Section title="Arriving today">
      <YardNotices />
      {yard.arrivals.slice(0, shown).map((arrival) => {
        const vehicle = yard.vehicles.find(({ id }) => id === arrival.vehicle_id);
        const destination = locations.find(({ id }) => id === arrival.to_location_id)?.name;
        return vehicle && <ArrivalCard key={arrival.transport_id} {...{ arrival, vehicle, destination }} />;
      })}
      {hidden > 0 && (
        <Button
          variant="plain"
          label={`Show more (${hidden})`}
          onPress={() => setShown(shown + SHOWN_MORE)}
        />
      )}
    </Section>
  );
}

export function Arrivals(): ReactNode {
  return useMay('inspect') && <ArrivalList />;
}
