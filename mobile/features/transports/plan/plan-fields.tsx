import {
  TRANSPORT_ENDS,
  TRANSPORT_TYPE_LABELS,
  typeOfMove,
  type TransportType,
} from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { choicesOf } from '@/components/choice';
import { Options } from '@/components/form/options';
import { TextBox } from '@/components/form/text-box';
import { useLocations } from '@/features/directory/api';
import { useMay } from '@/store/hooks';
import { useRecentPlacesQuery } from '../api';
import { CarrierField } from './carrier-field';
import { PlaceField } from './place-field';
import { reversedRoute, usePlan } from './plan-form';
import { WindowField } from './window-field';

const TYPES = choicesOf(TRANSPORT_TYPE_LABELS);

// What booking and editing have in common.

export function RouteFields(): ReactNode {
  const { plan, change } = usePlan();
  const locations = useLocations();
  const recent = useRecentPlacesQuery().data?.items ?? [];
  const isBetweenYards = Boolean(plan.from_location_id && plan.to_location_id);

  /** A pickup ends at the yard and a delivery starts there, so the yard changes sides with the type. */
  function chooseType(type: TransportType): void {
    const yardIsAtWrongEnd =
      !isBetweenYards && plan[type === 'pickup' ? 'from_location_id' : 'to_location_id'];
    change({ type, ...(yardIsAtWrongEnd && reversedRoute(plan)) });
  }

  return (
    <>
      <Options
        label="Type"
        choices={TYPES}
        value={typeOfMove(plan)}
        onChange={chooseType}
        hint={isBetweenYards ? 'A move between your own locations is always a pickup.' : undefined}
      />
      {TRANSPORT_ENDS.map((end) => (
        <PlaceField key={end} end={end} locations={locations} recent={recent} />
      ))}
    </>
  );
}

interface ScheduleFieldsProps {
  noCarrierLabel?: string;
  /** False for cars that get the carrier of the trip that they join. */
  hasCarrier?: boolean;
}

export function ScheduleFields({ noCarrierLabel, hasCarrier = true }: ScheduleFieldsProps): ReactNode {
  const { plan, change, errorOf } = usePlan();
  return (
    <>
      <WindowField />
      {useMay('planTransports') && hasCarrier && <CarrierField none={noCarrierLabel} />}
      <TextBox
        multiline
        label="Notes for the driver"
        maxLength={2000}
        value={plan.notes ?? ''}
        onChange={(notes) => change({ notes: notes || null })}
        error={errorOf('notes')}
      />
    </>
  );
}
