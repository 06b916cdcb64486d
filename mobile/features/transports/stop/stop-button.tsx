import type { Trip } from '@yardline/domain/trip';
import { nextStop, type Stop } from '@yardline/domain/trip-stops';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { plural } from '@/format/numbers';
import { StepButton, useMainAction } from '../actions/step-button';
import type { TransportActions } from '../actions/use-transport-actions';
import { isTrip, type Job, type ListedJob } from '../job';
import { carsReadyAt, stopHref } from './stop-link';

/** Such as "Load 8 cars". */
export const stopTask = ({ kind }: Pick<Stop, 'kind'>, count: number): string =>
  `${kind === 'loading' ? 'Load' : 'Deliver'} ${plural(count, 'car')}`;

/** Opens a stop, if a car is ready there. It fills its row. */
export function StopButton({
  trip,
  stop,
  outlined,
}: {
  trip: Trip;
  stop: Stop;
  outlined?: boolean;
}): ReactNode {
  const count = carsReadyAt(stop, trip.transports).length;
  if (count === 0) return null;
  return (
    <Button
      grow
      size="large"
      variant={outlined ? 'outlined' : 'filled'}
      label={stopTask(stop, count)}
      accessibilityLabel={`${stopTask(stop, count)} of ${trip.number} at ${stop.place}`}
      onPress={() => router.push(stopHref(trip.id, stop.key))}
    />
  );
}

interface MainButtonProps {
  job: Job;
  /** What a sheet is opened for, if not `job` itself. */
  listed?: ListedJob;
  actions: TransportActions;
}

/** A job's next step, which for a trip under way is its next stop. */
export function MainButton({ job, listed = job, actions }: MainButtonProps): ReactNode {
  const action = useMainAction(job);
  const stop = isTrip(job) && (action === 'load' || action === 'deliver') && nextStop(job.transports);
  if (stop && carsReadyAt(stop, job.transports).length > 0) return <StopButton trip={job} stop={stop} />;
  return <StepButton large transport={listed} actions={actions} />;
}
