import type { InspectionKind } from '@yardline/domain/handover';
import { walkInId, walkInInput, walkInVehicle } from '@yardline/domain/walk-in';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Spinner } from '@/components/states';
import { useLocations } from '@/features/directory/api';
import { useIsOutboxRead, useStoredDraft } from '@/features/outbox/hooks';
import { useYard } from '@/features/yard/use-yard';
import { useProfile } from '@/store/hooks';
import { InspectionForm } from './inspection-form';
import { inspectionSlot } from './subject';
import { readInspectionDraft } from './upgrade';

interface WalkInFormProps {
  vin: string;
  plate: string | undefined;
  kind: InspectionKind | undefined;
}

/** The inspection of a car that is known only by its VIN. */
export function WalkInForm({ kind, ...identity }: WalkInFormProps): ReactNode {
  const [profile, locations, { yard, ready }] = [useProfile(), useLocations(), useYard()];
  const draftsRead = useIsOutboxRead();
  const draft = readInspectionDraft(useStoredDraft(inspectionSlot(walkInId(identity.vin))), profile);
  const seen = walkInInput.safeParse(identity).data;
  if (!seen) return <Redirect href={{ pathname: '/inspect', params: { kind } }} />;
  if (!ready || !draftsRead) {
    return (
      <Screen title="Inspection">
        <Spinner />
      </Screen>
    );
  }

  // A draft stays as it was begun, also when the device hears of the car meanwhile: it may be signed already.
  const [yardId = ''] = [...profile.location_ids, ...locations.map(({ id }) => id)];
  const vehicle =
    draft.vehicle ??
    yard?.vehicles.find(({ vin }) => vin === seen.vin) ??
    walkInVehicle({ vin: seen.vin, plate: seen.plate || null }, yardId);
  return (
    <InspectionForm
      key={vehicle.id}
      vehicle={vehicle}
      urlKind={kind}
      draftKind={draft.kind}
      transportId={undefined}
    />
  );
}
