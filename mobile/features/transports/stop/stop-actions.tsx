import type { Trip } from '@yardline/domain/trip';
import type { Stop } from '@yardline/domain/trip-stops';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/constants/theme';
import { useProfile } from '@/store/hooks';
import { EtaButtons } from '../driving/eta-buttons';
import { StopButton } from './stop-button';
import { carsReadyAt } from './stop-link';

/** Under a stop on the trip's screen: a driver's ETA at the next one, and a way to take another out of turn. */
export function StopActions({ trip, stop, isNext }: { trip: Trip; stop: Stop; isNext: boolean }): ReactNode {
  const { id, role } = useProfile();
  const drives = role === 'external' || trip.driver_user_id === id;
  if (isNext ? !drives : carsReadyAt(stop, trip.transports).length === 0) return null;
  return (
    <View style={[!isNext && layout.row, styles.actions]}>
      {isNext ? <EtaButtons job={trip} stop={stop} /> : <StopButton outlined trip={trip} stop={stop} />}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: space.card } });
