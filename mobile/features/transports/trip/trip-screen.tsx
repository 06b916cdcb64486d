import { minutesLate } from '@yardline/domain/transport-window';
import { tripProgress, type Trip } from '@yardline/domain/trip';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { goBack } from '@/components/header';
import { Loaded } from '@/components/loaded';

import { Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { layout, text } from '@/constants/theme';
import { QueuedBadge } from '@/features/outbox/queued-badge';
import { useQuickPoll } from '@/hooks/use-quick-poll';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useWide } from '@/hooks/use-wide';
import { useOnline, useProfile } from '@/store/hooks';
import { ActionMenu } from '../actions/action-menu';
import { useJobMenu } from '../actions/use-job-menu';
import { usePinnedActions } from '../actions/use-pinned-actions';
import {
  useTransportActions,
  type ActionName,
  type TransportActions,
} from '../actions/use-transport-actions';
import { DriverNotes, usePlanRows } from '../detail/facts';
import { hasOneWindow } from '../job';
import { TransportStatusTag, TripMarks } from '../transport-parts';
import { AddCarSheet } from './add-car-sheet';
import { FlagReasons } from './flag-reasons';
import { TripCars } from './trip-cars';
import { TripRoute } from './trip-route';
import { TripStops } from './trip-stops';
import { TripTimeline } from './trip-timeline';
import { useTrip } from './use-trip';

function Overview({ trip }: { trip: Trip }): ReactNode {
  const { status } = trip;
  return (
    <Card testID="trip-progress">
      <View style={layout.row}>
        <Text style={[text.section, layout.fill]}>{tripProgress(trip)}</Text>
        <TransportStatusTag status={status} late={trip.transports.some((car) => minutesLate(car) > 0)} />
      </View>
      <TripRoute trip={trip} />
      {trip.loaded_count > 0 && <TripMarks trip={trip} />}
      <FlagReasons trip={trip} />
    </Card>
  );
}

function Detail({ trip, actions }: { trip: Trip; actions: TransportActions }): ReactNode {
  const [isAdding, setAdding] = useState(false);
  const start = (action: ActionName): Promise<void> => actions.start(action, trip);
  const { sharing, answers, cancel } = useJobMenu(trip, start);
  const mayAdd = useOnline() && trip.actions.includes('edit');
  const notes = [...new Set(trip.transports.flatMap((car) => car.notes ?? []))].join('\n');
  // One form cannot show several routes or windows. Those are changed on each car.
  const edit =
    trip.actions.includes('edit') &&
    trip.stops.length === 2 &&
    hasOneWindow(trip) &&
    ({
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => router.push(`/trips/${trip.id}/edit`),
    } as const);
  return (
    <Screen
      title={trip.number}
      backTo="/planning"
      wide={useWide()}
      onRefresh={useRefreshAll()}
      tools={
        <>
          <QueuedBadge />
          <ActionMenu title={trip.number} items={[edit, ...sharing, ...answers, ...cancel]} />
        </>
      }
      actions={usePinnedActions(trip, actions)}
    >
      <Columns>
        <>
          <Overview trip={trip} />
          <Rows>
            {usePlanRows(trip, start)}
            {notes ? <DriverNotes notes={notes} /> : null}
          </Rows>
          <TripStops trip={trip} />
        </>
        <>
          <TripCars trip={trip} onAdd={mayAdd ? () => setAdding(true) : undefined} />
          <TripTimeline trip={trip} />
        </>
      </Columns>
      {isAdding && <AddCarSheet trip={trip} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

export function TripScreen(): ReactNode {
  useQuickPoll();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isCarrier = useProfile().role === 'external';
  // A carrier can no longer read a trip that it has declined.
  const actions = useTransportActions(isCarrier ? () => goBack('/') : undefined);
  return (
    <>
      <Loaded query={useTrip(id)} screen={{ title: 'Trip', backTo: '/planning' }}>
        {(trip) => <Detail trip={trip} actions={actions} />}
      </Loaded>
      {actions.sheet}
    </>
  );
}
