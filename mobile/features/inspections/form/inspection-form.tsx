import { HANDOVER_DONE_LABELS, HANDOVER_LABELS, type InspectionKind } from '@yardline/domain/handover';
import { plateOrVin } from '@yardline/domain/vehicle';
import { walkInVin } from '@yardline/domain/walk-in';
import { pickupRoute, suggestedKind, type YardVehicle } from '@yardline/domain/yard';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { choicesByName } from '@/components/choice';
import { Checkbox } from '@/components/form/options';
import { Select } from '@/components/form/select';
import { Notice } from '@/components/notice';
import { DetailRow, Rows } from '@/components/rows';
import { VehicleTitle } from '@/components/vehicle-title';
import { text } from '@/constants/theme';
import { NO_HISTORY } from '@/features/condition/wording';
import { useLocations } from '@/features/directory/api';
import type { Answers, Pickup } from '@/features/handover/answers';
import { findingsOf, hasNewDamage } from '@/features/handover/findings';
import { HandoverForm } from '@/features/handover/handover-form';
import type { InRound } from '@/features/handover/round/in-round';
import { timeOfSigning } from '@/features/handover/signing';
import { useKeepInDraft } from '@/features/handover/use-keep-in-draft';
import { useDraft } from '@/features/outbox/use-draft';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useOnline, useProfile } from '@/store/hooks';
import { toast } from '@/store/toast';
import { inspectionBody } from './record';
import { inspectionSlot, locationOf, mayInspectAt, subjectOf } from './subject';
import { readInspectionDraft } from './upgrade';
import { usePickup } from './use-pickup';

interface InspectionFormProps {
  vehicle: YardVehicle;
  urlKind: InspectionKind | undefined;
  draftKind: InspectionKind | undefined;
  transportId: string | undefined;
  round?: InRound;
}

const linkTo = ({ transport_id }: Pickup, is_linked: boolean): Answers['link'] => ({
  transport_id,
  is_linked,
});

export function InspectionForm({
  vehicle,
  urlKind,
  draftKind,
  transportId,
  round,
}: InspectionFormProps): ReactNode {
  const [inspector, online, format] = [useProfile(), useOnline(), useTimeFormat()];
  const [firstKind] = useState(draftKind ?? suggestedKind(vehicle.status));
  const kind = urlKind ?? firstKind;
  const otherKind = kind === 'receive' ? 'return' : 'receive';
  const draft = useDraft(
    {
      slot: inspectionSlot(vehicle.id),
      vehicle,
      title: HANDOVER_LABELS[kind],
      href: `/inspect?vehicle=${vehicle.id}`,
      ...round?.draft,
    },
    (stored) => readInspectionDraft(stored, inspector),
  );
  const { form, photos, change, stored, resumed } = draft;
  const { pickup, isLinked, isEarly } = usePickup(vehicle, transportId, form);
  const linked = isLinked ? pickup : null;
  const inspected = { kind, vehicle, linked, form, inspector };
  const [subject, locationId] = [subjectOf(inspected), locationOf(inspected)];
  const locations = useLocations().filter(({ id }) => mayInspectAt(inspector, id));

  // A resumed draft has no URL parameters and may have no yard snapshot, so it keeps what those gave.
  const link = pickup && pickup.transport_id === transportId ? linkTo(pickup, isLinked) : form.link;
  useKeepInDraft(draft, { kind, vehicle, pickup, link });

  const madeAt = stored?.performed_at ?? (resumed && timeOfSigning({ form, photos, subject }));

  async function save(): Promise<void> {
    const body = { ...inspectionBody(inspected, photos), performed_at: madeAt };
    await draft.queue({ type: 'inspection', body });
    const done = `${plateOrVin(vehicle)} ${HANDOVER_DONE_LABELS[kind].toLowerCase()}`;
    toast.success(online ? done : `${done}. It syncs when you are back online.`);
  }

  function chooseLocation(location_id: string | null): void {
    const isElsewhere = pickup && location_id !== pickup.to_location_id;
    change({ location_id, link: isElsewhere ? linkTo(pickup, false) : form.link });
  }

  const pickupLink = pickup && (
    <Checkbox
      label={`${pickup.status === 'delivered' ? 'Came with' : 'Completes'} pickup ${pickup.number}`}
      hint={joined(pickupRoute(pickup), isEarly && `planned for ${format.dateTime(pickup.window_start)}`)}
      value={isLinked}
      onChange={(isTicked) => change({ link: linkTo(pickup, isTicked) })}
    />
  );
  return (
    <HandoverForm
      draft={draft}
      subject={subject}
      saveLabel="Save"
      onSave={save}
      round={round}
      heading={
        <>
          <VehicleTitle vehicle={vehicle}>
            <Button
              variant="plain"
              icon="swap-horizontal"
              label={HANDOVER_LABELS[otherKind]}
              accessibilityLabel={`Switch to ${HANDOVER_LABELS[otherKind]}`}
              onPress={() => router.setParams({ kind: otherKind })}
            />
          </VehicleTitle>
          {walkInVin(vehicle.id) && (
            <Text selectable style={text.label}>{`Walk-in · VIN ${vehicle.vin}`}</Text>
          )}
          {form.step === 1 && subject.isWithoutHistory && (
            <Notice
              {...NO_HISTORY}
              message="This device has no earlier record of this car. Mark all the damage that you see."
            />
          )}
          {form.step === 1 && pickupLink}
        </>
      }
      terms={
        <>
          {locations.length > 1 ? (
            <Select
              label="Location"
              choices={choicesByName(locations)}
              value={locationId}
              onChange={chooseLocation}
            />
          ) : (
            <Rows>
              <DetailRow label="Location" value={locations[0]?.name} />
            </Rows>
          )}
          {pickupLink}
          {linked && hasNewDamage(findingsOf({ form, photos, subject })) && (
            <Checkbox
              label="Happened in transport"
              hint="The planner and the carrier are told."
              value={form.happened_in_transport === true}
              onChange={(happened_in_transport) => change({ happened_in_transport })}
            />
          )}
        </>
      }
    >
      {madeAt && (
        <Text style={text.muted}>
          {`It keeps the time of its ${stored?.performed_at ? 'first save' : 'signature'}: ${format.dateTime(madeAt)}.`}
        </Text>
      )}
    </HandoverForm>
  );
}
