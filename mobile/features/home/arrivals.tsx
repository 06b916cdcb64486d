import { HANDOVER_LABELS } from '@yardline/domain/handover';
import { plateOrVin } from '@yardline/domain/vehicle';
import { pickupRoute, type Arrival, type YardVehicle } from '@yardline/domain/yard';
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
}

function ArrivalCard({ arrival, vehicle }: ArrivalCardProps): ReactNode {
  const { transport_id, suggested_kind: kind, eta, delivered_at, window_start, window_end } = arrival;
  const format = useTimeFormat();
  const hours = `${format.clock(window_start)}–${format.clock(window_end)}`;
  const expected = eta ? `ETA ${format.clock(eta)}` : hours;
  return (
    <Card
      onPress={() => router.push(hrefOf('transport', transport_id))}
      footer={
        <>
          <CardFact
            label={format.day(delivered_at ?? eta ?? window_start)}
            value={delivered_at ? `Arrived ${format.clock(delivered_at)}` : expected}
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
        {pickupRoute(arrival)}
      </Text>
    </Card>
  );
}

function ArrivalList({
  title,
  arrivals,
  vehicles,
}: {
  title: string;
  arrivals: Arrival[];
  vehicles: YardVehicle[];
}): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (arrivals.length === 0) return null;
  const hidden = arrivals.length - shown;
  return (
    <Section title={title}>
      {arrivals.slice(0, shown).map((arrival) => {
        const vehicle = vehicles.find(({ id }) => id === arrival.vehicle_id);
        return vehicle && <ArrivalCard key={arrival.transport_id} arrival={arrival} vehicle={vehicle} />;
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

function YardLists(): ReactNode {
  const { yard } = useYard();
  // Loaded here, so that the form can name and offer them without a signal.
  useLocations();
  if (!yard) return null;
  return (
    <>
      <YardNotices />
      <ArrivalList title="Delivered, to inspect" arrivals={yard.to_inspect} vehicles={yard.vehicles} />
      <ArrivalList title="Arriving today" arrivals={yard.arrivals} vehicles={yard.vehicles} />
    </>
  );
}

/** The cars that wait for an inspection, and those on their way to one. */
export function Arrivals(): ReactNode {
  return useMay('inspect') && <YardLists />;
}
