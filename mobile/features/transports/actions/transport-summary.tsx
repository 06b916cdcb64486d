import type { Transport } from '@yardline/domain/transport';
import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { VehicleTitle } from '@/components/vehicle-title';
import { text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { carsOnTheRoad, isTrip, type Job } from '../job';
import { TripRoute } from '../trip/trip-route';
import { Route, TripProgress, TripTitle } from '../transport-parts';

export interface ActionSheetProps {
  transport: Transport;
  onClose: () => void;
}

export interface JobSheetProps {
  job: Job;
  onClose: () => void;
}

function When({ job }: { job: Job }): ReactNode {
  const format = useTimeFormat(job.timezone);
  return <Text style={text.muted}>{format.window(job.window_start, job.window_end)}</Text>;
}

/** Says which transport a sheet is about, since it may have been opened from a list of forty. */
export function TransportSummary({ transport }: { transport: Transport }): ReactNode {
  return (
    <View style={styles.summary}>
      <VehicleTitle vehicle={transport.vehicle}>
        <Text style={text.muted}>{transport.number}</Text>
      </VehicleTitle>
      <Route transport={transport} />
      <When job={transport} />
    </View>
  );
}

export function JobSummary({ job }: { job: Job }): ReactNode {
  if (!isTrip(job)) return <TransportSummary transport={job} />;
  return (
    <View style={styles.summary}>
      <TripTitle trip={job} />
      <TripRoute trip={job} />
      <When job={job} />
      <TripProgress trip={job} />
    </View>
  );
}

/** Starts a warning, if any car is loaded: "KX482P is on the road". */
export function onTheRoad(job: Job): string | undefined {
  const [first, ...others] = carsOnTheRoad(job);
  if (!first) return undefined;
  return `${others.length > 0 ? `${others.length + 1} cars are` : `${plateOrVin(first.vehicle)} is`} on the road`;
}

const styles = StyleSheet.create({ summary: { gap: 6 } });
