import { HANDOVER_LABELS, STEP_KINDS, type StepKind } from '@yardline/domain/handover';
import { stopsOf } from '@yardline/domain/trip-stops';
import { useLocalSearchParams, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { goBack } from '@/components/header';
import { Pending, readableData } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { EmptyState, Spinner } from '@/components/states';
import { BLANK_ANSWERS, type SeenJob } from '@/features/handover/answers';
import type { InRound } from '@/features/handover/round/in-round';
import { useDrafts, useIsOutboxRead } from '@/features/outbox/hooks';
import { useQuickPoll } from '@/hooks/use-quick-poll';
import { Proof } from '../handover/proof-screen';
import { jobOfEntry, UNEXAMINED } from '../handover/step-draft';
import { useTrip } from '../trip/use-trip';
import { useJobs } from '../use-jobs';
import { StopForm } from './stop-form';
import { carsReadyAt, firstReadyStop, stopHref } from './stop-link';

/** With `car`, it is that car's own form. With `check`, a new draft of it starts at the condition. */
type Params = { trip: string; at: string; car?: string; check?: string };

interface Opened {
  key: string;
  round: InRound['draft'];
  vehicle: SeenJob['vehicle'];
}

function StopOfTrip({ trip: id, at, car, check, kind }: Params & { kind: StepKind }): ReactNode {
  useQuickPoll();
  const query = useTrip(id);
  const trip = readableData(query);
  const cars = trip?.transports ?? [];
  const drafts = useDrafts();
  const isRead = [useIsOutboxRead(), useJobs().ready].every(Boolean);
  const [opened, setOpened] = useState<Opened>();
  const wanted = opened?.key ?? at;
  const stop = wanted === kind ? firstReadyStop(kind, cars) : stopsOf(cars).find(({ key }) => key === wanted);
  const ready = stop ? carsReadyAt(stop, cars) : [];

  function opening(): Opened | undefined {
    const key = stop?.key ?? at;
    const href = stopHref(id, key);
    const draft = drafts.find((each) => each.href === href);
    if (draft?.round) return { key, round: { href, round: draft.round }, vehicle: jobOfEntry(draft).vehicle };
    const [first] = ready;
    if (!first) return undefined;
    const round = `${first.trip_number} ${kind} at ${stop?.place}`;
    return { key, round: { href, round }, vehicle: { ...first.vehicle, id: first.vehicle_id } };
  }
  // Held from here on: the trip may change or be taken away while the driver is at work, and saving ends the drafts.
  const held = opened ?? (isRead ? opening() : undefined);
  if (held !== opened) setOpened(held);

  if (!held) {
    return (
      <Screen title={HANDOVER_LABELS[kind]}>
        {!isRead && <Spinner />}
        {isRead && !trip && <Pending query={query} />}
        {isRead && trip && (
          <EmptyState
            icon="checkmark-done-outline"
            title="No car waits here"
            message={`${trip.number} has no car that is ready for ${kind} at this stop.`}
          />
        )}
      </Screen>
    );
  }
  if (!car) return <StopForm scope={{ kind, round: held.round, ready, drafts }} vehicle={held.vehicle} />;
  const round = { draft: held.round, doneLabel: 'Done', onDone: () => goBack(held.round.href as Href) };
  return (
    <Proof key={car} id={car} handover={kind} blank={check ? BLANK_ANSWERS : UNEXAMINED} round={round} />
  );
}

export function StopScreen(): ReactNode {
  const { trip = '', at = 'loading', ...params } = useLocalSearchParams<Partial<Params>>();
  const kind = STEP_KINDS.find((name) => at.startsWith(name)) ?? 'loading';
  return <StopOfTrip key={`${trip} ${at}`} {...params} trip={trip} at={at} kind={kind} />;
}
