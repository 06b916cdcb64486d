import type { Week, WeekJob } from '@yardline/domain/planning';
import { TRANSPORT_FLAG_LABELS } from '@yardline/domain/transport-flags';
import { inLaneOrder, laneOf } from '@yardline/domain/week-plan';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card, CardFact } from '@/components/card';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { EmptyState } from '@/components/states';
import { VehicleTitle } from '@/components/vehicle-title';
import { color, layout, size, space, text } from '@/constants/theme';
import {
  FlagNotice,
  TransportStatusTag,
  TripProgress,
  TripTitle,
} from '@/features/transports/transport-parts';
import { TripRoute } from '@/features/transports/trip/trip-route';
import { windowHours } from '@/features/transports/wording';
import { useDeviceList } from '@/features/yard/use-device-list';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useOnline } from '@/store/hooks';
import { DayTab } from './day-total';
import { bookOn, carsIn, dayAs, nameOf, openWeekJob } from './week-jobs';

function JobCard({ job, onChooseMove }: { job: WeekJob; onChooseMove: (job: WeekJob) => void }): ReactNode {
  const [format, online] = [useTimeFormat(), useOnline()];
  const { vehicle, status, late_count } = job;
  const tag = <TransportStatusTag status={status} late={late_count > 0} />;
  return (
    <Card
      testID={job.number}
      onPress={() => openWeekJob(job)}
      footer={
        <View style={styles.footer}>
          <CardFact label="Window" value={windowHours(job, format)} />
          <CardFact grow label="Driver" value={joined(job.driver_name, job.truck) || '—'} />
          {job.actions.includes('edit') && (
            <Button
              size="small"
              variant="outlined"
              label="Move to…"
              accessibilityLabel={`Move ${nameOf(job)} to…`}
              disabled={!online}
              onPress={() => onChooseMove(job)}
            />
          )}
        </View>
      }
    >
      {vehicle ? (
        <VehicleTitle vehicle={vehicle}>{tag}</VehicleTitle>
      ) : (
        <TripTitle trip={job}>{tag}</TripTitle>
      )}
      <TripRoute trip={job} />
      {!vehicle && <TripProgress trip={job} />}
      {job.flags.map((flag) => (
        <FlagNotice key={flag} flag={flag} message={TRANSPORT_FLAG_LABELS[flag]} />
      ))}
      {!vehicle && late_count > 0 && (
        <Notice icon="time" message={`${plural(late_count, 'car')} arrived late`} />
      )}
    </Card>
  );
}

interface DayListProps {
  week: Week;
  day: string;
  today: string;
  onChooseDay: (day: string) => void;
  onChooseMove: (job: WeekJob) => void;
  onRefresh: () => unknown;
}

/** The week on a phone: a strip of days over one day's jobs, by carrier. */
export function DayList({ week, day, today, onChooseDay, onChooseMove, onRefresh }: DayListProps): ReactNode {
  const jobs = useMemo(() => {
    const ofDay = week.jobs.filter((job) => job.day === day);
    return inLaneOrder(ofDay.map(laneOf)).flatMap(({ key }) =>
      ofDay.filter((job) => laneOf(job).key === key),
    );
  }, [week, day]);
  const list = useDeviceList(jobs);

  function heading(job: WeekJob): ReactNode {
    const { key, name } = laneOf(job);
    return (
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} style={[text.overline, layout.fill]} numberOfLines={1}>
          {name}
        </Text>
        <Text style={text.label}>
          {plural(carsIn(jobs.filter((other) => laneOf(other).key === key)), 'car')}
        </Text>
      </View>
    );
  }

  return (
    <>
      <View role="tablist" style={styles.strip}>
        {week.days.map((each) => (
          <DayTab
            key={each}
            day={each}
            isToday={each === today}
            selected={each === day}
            jobs={week.jobs.filter((job) => job.day === each)}
            onPress={() => onChooseDay(each)}
          />
        ))}
      </View>
      <PagedList
        query={{ ...list, refetch: onRefresh }}
        search={day}
        renderItem={(job, previous) => (
          <>
            {(!previous || laneOf(previous).key !== laneOf(job).key) && heading(job)}
            <JobCard job={job} onChooseMove={onChooseMove} />
          </>
        )}
        empty={
          <EmptyState icon="trail-sign-outline" title={`Nothing starts on ${dayAs(day, 'cccc')}`}>
            {day >= today && (
              <Button
                needsConnection
                size="small"
                variant="outlined"
                label={`Book for ${dayAs(day, 'ccc d MMM')}`}
                onPress={() => bookOn(day)}
              />
            )}
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
  heading: { ...layout.row, paddingTop: space.xs, paddingBottom: space.sm, paddingRight: space.xs },
  footer: { ...layout.row, flex: 1, gap: space.md, minHeight: size.target },
});
