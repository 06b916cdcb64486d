import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import type { SeenJob } from '@/features/handover/answers';

interface JobChangedProps {
  seen: SeenJob;
  latest: SeenJob;
  onFollow: () => void;
}

/** The form stays about the car and place that its photos show, unless the user says that it is the new ones. */
export function JobChanged({ seen, latest, onFollow }: JobChangedProps): ReactNode {
  const isOtherCar = seen.vehicle.id !== latest.vehicle.id;
  const isOtherPlace = seen.place !== null && JSON.stringify(seen.place) !== JSON.stringify(latest.place);
  if (!isOtherCar && !isOtherPlace) return null;
  const name = ({ vehicle, place }: SeenJob): string =>
    [isOtherCar && plateOrVin(vehicle), isOtherPlace && place?.name].filter(Boolean).join(' at ');
  return (
    <Card outlined>
      <Notice
        message={`The job has been changed to ${name(latest)}. This record is still for ${name(seen)}.`}
      />
      <Button variant="outlined" label={`It is for ${name(latest)}`} onPress={onFollow} />
    </Card>
  );
}
