import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { VehicleTitle } from '@/components/vehicle-title';
import { space, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { isTrip, type ListedJob } from '../job';
import { TripTitle } from '../transport-parts';
import { stateInWords } from './bulk-wording';

/** A selected job in a sheet, over its children or else over how it stands. */
export function JobLine({ job, children }: { job: ListedJob; children?: ReactNode }): ReactNode {
  const format = useTimeFormat(job.timezone);
  return (
    <View testID={`result-${job.number}`} style={styles.line}>
      {isTrip(job) ? (
        <TripTitle trip={job} />
      ) : (
        <VehicleTitle vehicle={job.vehicle}>
          <Text style={text.muted}>{job.number}</Text>
        </VehicleTitle>
      )}
      {children ?? <Text style={text.muted}>{stateInWords(job, format)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ line: { gap: space.xs } });
