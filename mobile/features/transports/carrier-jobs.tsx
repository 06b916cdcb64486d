import { skipToken } from '@reduxjs/toolkit/query/react';
import { placeName, type Transport, type TransportEnd } from '@yardline/domain/transport';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { ShowMore } from '@/components/paged-list';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { VehicleTitle } from '@/components/vehicle-title';
import { color, layout, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useTimeFormat } from '@/hooks/use-time-format';
import { itemsOf } from '@/store/api';
import { failureOf } from '@/store/failure';
import { useProfile } from '@/store/hooks';
import { StepButton } from './actions/step-button';
import { useTransportActions, type TransportActions } from './actions/use-transport-actions';
import { useTransportsInfiniteQuery } from './api';
import { call } from './call';
import { openTransport } from './open-transport';
import { Flags, TransportStatusTag } from './transport-parts';
import { arrivalInWords, streetOf } from './wording';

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
  const nextStop = job.status === 'in_transit' ? 'to' : 'from';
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
        <View style={styles.buttons}>
          {secondButton}
          <StepButton large transport={job} actions={actions} />
        </View>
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
    </Card>
  );
}

function Jobs(): ReactNode {
  // A separate query, so that a loaded car is on top however many jobs are due before it.
  const onTheRoad = useTransportsInfiniteQuery({ status: 'in_transit', sort: 'earliest' });
  const open = useTransportsInfiniteQuery({ open: true, limit: 10 });
  // Also separate, so that no job that awaits confirmation is hidden behind Show more.
  const toConfirm = useTransportsInfiniteQuery(open.hasNextPage ? { to_confirm: true } : skipToken);
  const actions = useTransportActions();
  useKeptFresh(onTheRoad);
  useKeptFresh(open);
  useKeptFresh(toConfirm);
  const all = [onTheRoad.data, open.data, toConfirm.currentData].flatMap(itemsOf);
  const jobs = all.filter((job, index) => all.findIndex(({ id }) => id === job.id) === index);
  const failure = open.error && !open.data ? failureOf(open.error) : undefined;
  if (failure) return <Notice message={`Your transports could not be loaded. ${failure.message}`} />;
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
          <ShowMore query={open} />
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
