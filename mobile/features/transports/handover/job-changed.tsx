import { plateOrVin } from '@yardline/domain/vehicle';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import type { SeenJob } from '@/features/handover/answers';
import { OWN_DRIVER } from '../wording';

interface JobChangedProps {
  seen: SeenJob;
  latest: SeenJob;
  onFollow: () => void;
}

/** The form stays about the car, place and carrier that it was begun for, unless the user says that it is the new ones. */
export function JobChanged({ seen, latest, onFollow }: JobChangedProps): ReactNode {
  const isOtherCar = seen.vehicle.id !== latest.vehicle.id;
  const isOtherPlace = seen.place !== null && JSON.stringify(seen.place) !== JSON.stringify(latest.place);
  const isOtherCarrier = seen.carrier_org_id !== undefined && seen.carrier_org_id !== latest.carrier_org_id;
  if (!isOtherCar && !isOtherPlace && !isOtherCarrier) return null;
  function name({ vehicle, place, carrier_name }: SeenJob): string {
    const load = [isOtherCar && plateOrVin(vehicle), isOtherPlace && place?.name]
      .filter(Boolean)
      .join(' at ');
    return [load, isOtherCarrier && (carrier_name ?? OWN_DRIVER)].filter(Boolean).join(' with ');
  }
  return (
    <Card outlined>
      <Notice
        message={`The job has been changed to ${name(latest)}. This record is still for ${name(seen)}.`}
      />
      <Button variant="outlined" label={`It is for ${name(latest)}`} onPress={onFollow} />
    </Card>
  );
}
