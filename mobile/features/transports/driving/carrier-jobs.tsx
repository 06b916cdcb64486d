import { isOpen } from '@yardline/domain/transport';
import { nextStop, stopsOf, type Stop } from '@yardline/domain/trip-stops';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Spinner } from '@/components/states';
import { color, layout, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useTransportActions, type TransportActions } from '../actions/use-transport-actions';
import { carsOf, isTrip, leadCarOf, type Job } from '../job';
import { useJobs } from '../use-jobs';
import { arrivalInWords } from '../wording';
import { CallButton, isNew, JobButtons, JobNotes, JobTitle, openJob } from './job-parts';
import { useDriverJobs, useIsCarrier } from './use-driver-jobs';

const SHOWN_AT_ONCE = 10;

function StopLine({ stop, isNext }: { stop: Stop; isNext: boolean }): ReactNode {
  return (
    <View style={layout.row}>
      <Icon
        name={stop.kind === 'loading' ? 'ellipse-outline' : 'location'}
        size={16}
        tint={isNext ? color.accent : color.muted}
      />
      <Text style={[isNext ? text.body : text.muted, layout.fill]}>
        {[...new Set([stop.place, stop.address])].filter(Boolean).join(', ')}
      </Text>
    </View>
  );
}

function JobCard({ job, actions }: { job: Job; actions: TransportActions }): ReactNode {
  const format = useTimeFormat(job.timezone);
  const next = nextStop(carsOf(job));
  return (
    <Card
      testID={job.number}
      outlined={isNew(job)}
      onPress={() => openJob(job)}
      footer={
        isOpen(job.status) &&
        job.actions.some((action) => action !== 'comment') && (
          <View style={styles.buttons}>
            {next && !isNew(job) && <CallButton stop={next} />}
            <JobButtons job={job} actions={actions} />
          </View>
        )
      }
    >
      <JobTitle job={job} />
      <Text style={text.strong}>{format.window(job.window_start, job.window_end)}</Text>
      {stopsOf(carsOf(job)).map((stop) => (
        <StopLine key={stop.key} stop={stop} isNext={stop.key === next?.key} />
      ))}
      <Text style={text.caption}>
        {joined(
          !isTrip(job) && job.number,
          job.org_name,
          job.driver_name,
          arrivalInWords(leadCarOf(job), format),
        )}
      </Text>
      <JobNotes job={job} />
    </Card>
  );
}

/** On Home: a carrier's open jobs, or an own driver's, but for the one that is the next stop. */
export function CarrierJobs(): ReactNode {
  const { data, ready, unsaved } = useJobs();
  const { next, others } = useDriverJobs();
  const actions = useTransportActions();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const isCarrier = useIsCarrier();
  if (!ready) return isCarrier && <Spinner />;
  if (!data)
    return (
      isCarrier && (
        <Notice message="Your transports could not be loaded. They follow once the server answers." />
      )
    );
  const jobs = others.filter(
    (job, index) =>
      index < (next ? shown - 1 : shown) || job.status === 'in_transit' || job.awaits_confirmation,
  );
  return (
    <>
      {jobs.length > 0 && (
        <Section
          title="Your transports"
          action={{
            label: 'See all',
            onPress: () => router.navigate('/planning?segment=transports&filter=open'),
          }}
        >
          {jobs.map((job) => (
            <JobCard key={job.id} job={job} actions={actions} />
          ))}
          {others.length > jobs.length && (
            <Button
              variant="plain"
              label={`Show more (${others.length - jobs.length})`}
              onPress={() => setShown(shown + SHOWN_AT_ONCE)}
            />
          )}
          {data.truncated && (
            <Notice message="There are more than this device holds. See all needs a connection." />
          )}
        </Section>
      )}
      {unsaved && (next || jobs.length > 0) && (
        <Notice message="Your transports could not be stored for offline use. Free some space." />
      )}
      {actions.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
});
