import { placeName, type Transport, type TransportEnd } from '@yardline/domain/transport';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Spinner } from '@/components/states';
import { Tag } from '@/components/tag';
import { VehicleTitle } from '@/components/vehicle-title';
import { color, layout, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useProfile } from '@/store/hooks';
import { StepButton } from './actions/step-button';
import { useTransportActions, type TransportActions } from './actions/use-transport-actions';
import { call } from './call';
import { QueuedNotices } from './handover/queued-notices';
import { openTransport } from './open-transport';
import { Flags, TransportStatusTag } from './transport-parts';
import { useAfterQueue, useJobs } from './use-jobs';
import { arrivalInWords, streetOf } from './wording';

const SHOWN_AT_ONCE = 10;

function Stop({ job, end, isNext }: { job: Transport; end: TransportEnd; isNext: boolean }): ReactNode {
  return (
    <View style={layout.row}>
      <Icon
        name={end === 'from' ? 'ellipse-outline' : 'location'}
        size={16}
        tint={isNext ? color.accent : color.muted}
      />
      <Text style={[isNext ? text.body : text.muted, layout.fill]}>
        {[placeName(job, end), streetOf(job, end)].filter(Boolean).join(', ')}
      </Text>
    </View>
  );
}

function JobCard({ job, actions }: { job: Transport; actions: TransportActions }): ReactNode {
  const format = useTimeFormat(job.timezone);
  const isNew = job.actions.includes('confirm');
  const nextStop = job.loaded_at ? 'to' : 'from';
  const phone = job[`${nextStop}_contact_phone`];
  const secondButton = isNew ? (
    <Button
      needsConnection
      variant="outlined"
      size="large"
      label="Decline"
      accessibilityLabel={`Decline ${job.number}`}
      onPress={() => actions.start('decline', job)}
    />
  ) : (
    phone && (
      <Button
        variant="outlined"
        size="large"
        icon="call"
        label="Call"
        accessibilityLabel={`Call ${job[`${nextStop}_contact_name`] ?? phone}`}
        onPress={() => call(phone)}
      />
    )
  );
  return (
    <Card
      testID={job.number}
      outlined={isNew}
      onPress={() => openTransport(job)}
      footer={
        job.status !== 'delivered' && (
          <View style={styles.buttons}>
            {secondButton}
            <StepButton large transport={job} actions={actions} />
          </View>
        )
      }
    >
      <VehicleTitle vehicle={job.vehicle}>
        {isNew ? <Tag label="New" tone="accent" /> : <TransportStatusTag status={job.status} />}
      </VehicleTitle>
      <Text style={text.strong}>{format.window(job.window_start, job.window_end)}</Text>
      <Stop job={job} end="from" isNext={nextStop === 'from'} />
      <Stop job={job} end="to" isNext={nextStop === 'to'} />
      <Text style={text.caption}>{joined(job.number, job.org_name, arrivalInWords(job, format))}</Text>
      <Flags transport={job} />
      <QueuedNotices transport={job} />
    </Card>
  );
}

function Jobs(): ReactNode {
  const { data, ready, unsaved } = useJobs();
  const afterQueue = useAfterQueue();
  const actions = useTransportActions();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  if (!ready) return <Spinner />;
  if (!data)
    return <Notice message="Your transports could not be loaded. They follow once the server answers." />;
  // Sorted by the server's status, so that no card moves under the finger while its step is queued.
  const isOnTheRoad = ({ status }: Transport): boolean => status === 'in_transit';
  const all = [...data.items]
    .sort(
      (a, b) =>
        Number(isOnTheRoad(b)) - Number(isOnTheRoad(a)) || a.window_start.localeCompare(b.window_start),
    )
    .map(afterQueue);
  const jobs = all.filter((job, index) => index < shown || isOnTheRoad(job) || job.awaits_confirmation);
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
          {all.length > jobs.length && (
            <Button
              variant="plain"
              label={`Show more (${all.length - jobs.length})`}
              onPress={() => setShown(shown + SHOWN_AT_ONCE)}
            />
          )}
          {data.truncated && (
            <Notice message="There are more than this device holds. See all needs a connection." />
          )}
          {unsaved && (
            <Notice message="Your transports could not be stored for offline use. Free some space." />
          )}
        </Section>
      )}
      {actions.sheet}
    </>
  );
}

/** A carrier's open jobs on Home. */
export function CarrierJobs(): ReactNode {
  const { type } = useProfile().organisation;
  return type === 'contractor' || type === 'supplier' ? <Jobs /> : null;
}

const styles = StyleSheet.create({
  buttons: { flex: 1, flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
});
