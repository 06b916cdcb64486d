import { tripSummarySchema } from '@yardline/domain/trip';
import type { Stop } from '@yardline/domain/trip-stops';
import { plateOrVin } from '@yardline/domain/vehicle';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Tag } from '@/components/tag';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { text } from '@/constants/theme';
import type { TransportActions } from '../actions/use-transport-actions';
import { call } from '../call';
import { CarMarks } from '../car-marks';
import { QueuedNotices } from '../handover/queued-notices';
import { isTrip, nounOf, openCarsOf, type Job } from '../job';
import { MainButton } from '../stop/stop-button';
import { FlagReasons } from '../trip/flag-reasons';
import { Flags, TransportStatusTag, TripTitle } from '../transport-parts';

export const openJob = (job: Job): void => router.push(hrefOf(nounOf(job), job.id));

export const isNew = ({ actions }: Job): boolean => actions.includes('confirm');

export function JobTitle({ job }: { job: Job }): ReactNode {
  const tag = isNew(job) ? <Tag label="New" tone="accent" /> : <TransportStatusTag status={job.status} />;
  if (!isTrip(job)) return <VehicleTitle vehicle={job.vehicle}>{tag}</VehicleTitle>;
  return <TripTitle trip={job}>{tag}</TripTitle>;
}

/** References, cars that do not run, flags, and what has yet to reach the server. */
export function JobNotes({ job }: { job: Job }): ReactNode {
  const cars = openCarsOf(job);
  const references = cars.flatMap(({ reference, loaded_at }) => (reference && !loaded_at ? reference : []));
  const notRunning = cars
    .filter(({ does_not_run }) => does_not_run)
    .map(({ vehicle }) => plateOrVin(vehicle));
  return (
    <>
      {!isTrip(job) && <CarMarks {...job} />}
      {isTrip(job) && references.length > 0 && (
        <Text style={text.label} numberOfLines={3}>{`Ref. ${[...new Set(references)].join(', ')}`}</Text>
      )}
      {isTrip(job) && notRunning.length > 0 && (
        <Notice icon="construct" message={`Does not run: ${notRunning.join(', ')}`} />
      )}
      {isTrip(job) ? <FlagReasons trip={job} /> : <Flags transport={job} />}
      <QueuedNotices transport={job} />
    </>
  );
}

export function CallButton({ stop }: { stop: Stop }): ReactNode {
  const { contact_phone: phone, contact_name } = stop;
  if (!phone) return null;
  return (
    <Button
      variant="outlined"
      icon="call"
      label="Call"
      accessibilityLabel={`Call ${contact_name ?? phone}`}
      onPress={() => call(phone)}
    />
  );
}

/** The job's next step, beside Decline while it is new. */
export function JobButtons({ job, actions }: { job: Job; actions: TransportActions }): ReactNode {
  // The device holds only a trip's open cars, so a sheet must read the whole trip first.
  const listed = isTrip(job) ? tripSummarySchema.parse(job) : job;
  return (
    <>
      {isNew(job) && job.actions.includes('decline') && (
        <Button
          needsConnection
          variant="outlined"
          size="large"
          label="Decline"
          accessibilityLabel={`Decline ${job.number}`}
          onPress={() => actions.start('decline', listed)}
        />
      )}
      <MainButton job={job} listed={listed} actions={actions} />
    </>
  );
}
