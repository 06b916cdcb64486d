import { HANDOVER_LABELS } from '@yardline/domain/handover';
import { plateOrVin } from '@yardline/domain/vehicle';
import { listInWords } from '@yardline/domain/words';
import { pickupRoute, type Arrival, type Yard, type YardVehicle } from '@yardline/domain/yard';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card, CardFact } from '@/components/card';
import { Section } from '@/components/section';
import { Plate, VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { layout, text } from '@/constants/theme';
import { useLocations } from '@/features/directory/api';
import { arrivalHref } from '@/features/inspections/arrival/arrival-cars';
import { TransportStatusTag, TripTitle } from '@/features/transports/transport-parts';
import { driverOf } from '@/features/transports/wording';
import { useYard } from '@/features/yard/use-yard';
import { YardNotices } from '@/features/yard/yard-notices';
import { plural } from '@/format/numbers';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useMay } from '@/store/hooks';

const SHOWN_AT_FIRST = 5;
const SHOWN_MORE = 20;
const PLATES_SHOWN = 9;

/** One car, or the cars that a trip brings to one yard. */
type Load = [Arrival, ...Arrival[]];

const isDelivered = (load: Load): boolean => load.every(({ delivered_at }) => delivered_at);

function loadsOf({ arrivals, to_inspect }: Yard): Load[] {
  const loads = new Map<string, Load>();
  for (const arrival of [...arrivals, ...to_inspect]) {
    const key = arrival.trip_id ? arrivalHref(arrival) : arrival.transport_id;
    loads.set(key, [...(loads.get(key) ?? []), arrival] as Load);
  }
  return [...loads.values()];
}

function ArrivalFacts({ arrival }: { arrival: Arrival }): ReactNode {
  const { eta, delivered_at, window_start, window_end } = arrival;
  const format = useTimeFormat();
  const hours = `${format.clock(window_start)}–${format.clock(window_end)}`;
  const expected = eta ? `ETA ${format.clock(eta)}` : hours;
  return (
    <>
      <CardFact
        label={format.day(delivered_at ?? eta ?? window_start)}
        value={delivered_at ? `Arrived ${format.clock(delivered_at)}` : expected}
      />
      <CardFact grow label="Carrier" value={driverOf(arrival) ?? '—'} />
    </>
  );
}

function CarCard({ arrival, vehicle }: { arrival: Arrival; vehicle: YardVehicle }): ReactNode {
  const { transport_id, suggested_kind: kind } = arrival;
  return (
    <Card
      onPress={() => router.push(hrefOf('transport', transport_id))}
      footer={
        <>
          <ArrivalFacts arrival={arrival} />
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

function TripCard({ load, vehicles }: { load: Load; vehicles: YardVehicle[] }): ReactNode {
  const lead = load.find(({ status }) => status === 'in_transit') ?? load[0];
  const cars = plural(load.length, 'car');
  const origins = new Set(
    load.map(({ from_location_name, from_address }) => from_location_name ?? from_address),
  );
  return (
    <Card
      testID={`arriving-${lead.trip_number}`}
      onPress={() => router.push(hrefOf('trip', lead.trip_id ?? ''))}
      footer={
        <>
          <ArrivalFacts arrival={lead} />
          <Button
            label={HANDOVER_LABELS.receive}
            accessibilityLabel={`Receive ${cars} of ${lead.trip_number}`}
            onPress={() => router.push(arrivalHref(lead))}
          />
        </>
      }
    >
      <TripTitle trip={{ number: lead.trip_number ?? '', car_count: load.length }}>
        <TransportStatusTag status={lead.status} />
      </TripTitle>
      <View style={layout.wrap}>
        {vehicles.slice(0, PLATES_SHOWN).map((vehicle) => (
          <Plate key={vehicle.id} vehicle={vehicle} />
        ))}
        {vehicles.length > PLATES_SHOWN && (
          <Text style={text.muted}>{`+${vehicles.length - PLATES_SHOWN}`}</Text>
        )}
      </View>
      <Text style={text.muted} numberOfLines={2}>
        {`${listInWords([...origins], 2)} → ${lead.to_location_name}`}
      </Text>
    </Card>
  );
}

function ArrivalList({ title, loads, yard }: { title: string; loads: Load[]; yard: Yard }): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const zoneNote = useTimeFormat().zoneNote();
  if (loads.length === 0) return null;
  const hidden = loads.length - shown;
  return (
    <Section title={title}>
      {zoneNote !== '' && <Text style={text.muted}>{`Times as at the yard${zoneNote}`}</Text>}
      {loads.slice(0, shown).map((load) => {
        const [arrival] = load;
        const vehicles = load.flatMap(
          ({ vehicle_id }) => yard.vehicles.find(({ id }) => id === vehicle_id) ?? [],
        );
        if (load.length > 1) return <TripCard key={arrivalHref(arrival)} load={load} vehicles={vehicles} />;
        return vehicles[0] && <CarCard key={arrival.transport_id} arrival={arrival} vehicle={vehicles[0]} />;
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
  const loads = loadsOf(yard);
  return (
    <>
      <YardNotices />
      <ArrivalList title="Delivered, to inspect" loads={loads.filter(isDelivered)} yard={yard} />
      <ArrivalList title="Arriving today" loads={loads.filter((load) => !isDelivered(load))} yard={yard} />
    </>
  );
}

/** The cars that wait for an inspection, and those on their way to one. */
export function Arrivals(): ReactNode {
  return useMay('inspect') && <YardLists />;
}
