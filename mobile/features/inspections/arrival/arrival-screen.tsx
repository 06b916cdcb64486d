import { INSPECTION_KINDS } from '@yardline/domain/handover';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { goBack } from '@/components/header';
import { Screen } from '@/components/screen';
import { EmptyState, Spinner } from '@/components/states';
import { answersOf, type Subject } from '@/features/handover/answers';
import { useDrafts, useIsOutboxRead } from '@/features/outbox/hooks';
import { useYard } from '@/features/yard/use-yard';
import { useMay, useProfile } from '@/store/hooks';
import { InspectionForm } from '../form/inspection-form';
import { arrivalCars, arrivalHref, nextToInspect } from './arrival-cars';
import { ArrivalForm } from './arrival-form';

const TITLE = 'Arrival';

/** With `car`, it is that vehicle's own form. */
function TripAtYard({
  href,
  car: vehicleId,
  kind,
}: {
  href: string;
  car?: string;
  kind?: string;
}): ReactNode {
  const { yard, ready } = useYard();
  const isRead = useIsOutboxRead() && ready;
  const drafts = useDrafts();
  const cars = arrivalCars(href, yard, drafts, useProfile());

  // Held from here on, since saving ends the drafts and takes the cars off the yard's lists.
  const [opened, setOpened] = useState<{ title: string; vehicle: Subject['vehicle'] }>();
  const [first] = cars;
  if (!opened && isRead && first) {
    const number = cars.find(({ arrival }) => arrival)?.arrival?.trip_number;
    const title = drafts.find((draft) => draft.href === href)?.round ?? `${number} arrival`;
    setOpened({ title, vehicle: first.vehicle });
  }
  if (!opened) {
    return (
      <Screen title={TITLE}>
        {isRead ? (
          <EmptyState
            icon="checkmark-done-outline"
            title="No car of this trip is expected"
            message="Its cars have been inspected, or are not due here today."
          />
        ) : (
          <Spinner />
        )}
      </Screen>
    );
  }

  const round = { href, round: opened.title };
  const car = cars.find(({ vehicle }) => vehicle.id === vehicleId);
  if (!car) return <ArrivalForm round={round} cars={cars} vehicle={opened.vehicle} />;
  const next = nextToInspect(cars, car);
  const onDone = (): void =>
    next ? router.setParams({ car: next.vehicle.id, kind: undefined }) : goBack(href as Href);
  return (
    <InspectionForm
      key={car.vehicle.id}
      vehicle={car.vehicle}
      urlKind={INSPECTION_KINDS.find((known) => known === kind)}
      draftKind={answersOf(car.draft)?.kind ?? car.arrival?.suggested_kind}
      transportId={car.arrival?.transport_id}
      round={{ draft: round, doneLabel: next ? 'Next car' : 'Done', onDone }}
    />
  );
}

export function ArrivalScreen(): ReactNode {
  const {
    trip = '',
    yard = '',
    car,
    kind,
  } = useLocalSearchParams<{ trip?: string; yard?: string; car?: string; kind?: string }>();
  const href = arrivalHref({ trip_id: trip, to_location_id: yard });
  if (useMay('inspect')) return <TripAtYard key={href} href={href} car={car} kind={kind} />;
  return (
    <Screen title={TITLE}>
      <EmptyState icon="lock-closed-outline" title="Only employees and admins inspect vehicles" />
    </Screen>
  );
}
