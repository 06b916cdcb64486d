import type { Stop } from '@yardline/domain/trip-stops';
import { etaOffers } from '@yardline/domain/transport-window';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateBox } from '@/components/form/date-box';
import { Pill, PillRow } from '@/components/pill';
import { space } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { serverNow } from '@/store/store';
import type { Job } from '../job';
import { usePlan } from './plan-form';
import { stopsAhead, type EditValues } from './use-job-edit';

function labelOf({ kind, place }: Stop, stops: Stop[]): string {
  const isOnlyOne = stops.filter((other) => other.kind === kind).length === 1;
  if (!isOnlyOne) return `ETA to ${kind === 'loading' ? 'load' : 'deliver'} at ${place}`;
  return kind === 'loading' ? 'ETA at loading' : 'ETA';
}

/** An ETA for each stop that is still ahead, with hours of its window to tap. */
export function EtaFields({ job }: { job: Job }): ReactNode {
  const { plan, change } = usePlan<EditValues>();
  const format = useTimeFormat(job.timezone);
  const [now] = useState(serverNow);
  const stops = stopsAhead(job);
  return stops.map((stop) => {
    const label = labelOf(stop, stops);
    const value = plan.stop_etas.find((each) => each.stop === stop.key)?.eta ?? null;
    const set = (eta: string | null): void =>
      change({ stop_etas: plan.stop_etas.map((each) => (each.stop === stop.key ? { ...each, eta } : each)) });
    return (
      <View key={stop.key} style={{ gap: space.sm }}>
        <DateBox clearable mode="datetime" zone={job.timezone} label={label} value={value} onChange={set} />
        <PillRow>
          {etaOffers(stop, stop.kind, now).map((eta, index) => (
            <Pill
              key={eta}
              label={index === 0 ? `${format.day(eta)} ${format.clock(eta)}` : format.clock(eta)}
              accessibilityLabel={`${label} ${format.day(eta)} ${format.clock(eta)}`}
              selected={eta === value}
              onPress={() => set(eta)}
            />
          ))}
        </PillRow>
      </View>
    );
  });
}
