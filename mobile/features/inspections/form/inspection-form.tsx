import { HANDOVER_DONE_LABELS, HANDOVER_LABELS, type InspectionKind } from '@yardline/domain/handover';
import { plateOrVin } from '@yardline/domain/vehicle';
import { suggestedKind, type YardVehicle } from '@yardline/domain/yard';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { Button } from '@/components/button';
import { choicesByName } from '@/components/choice';
import { Checkbox } from '@/components/form/options';
import { Select } from '@/components/form/select';
import { goBack } from '@/components/header';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { VehicleTitle } from '@/components/vehicle-title';
import { useLocations } from '@/features/directory/api';
import { useDraft } from '@/features/outbox/use-draft';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { useOnline, useProfile } from '@/store/hooks';
import { toast } from '@/store/toast';
import { BLANK_ANSWERS, inspectionSlot, type Answers } from './answers';
import { ConditionStep } from './condition-step';
import { confirmReading } from './confirm-reading';
import { findingsOf, withRestOk } from './findings';
import { ReadingsStep } from './readings-step';
import { ReviewStep } from './review-step';
import { stepError } from './step-errors';
import { usePickup } from './use-pickup';

interface InspectionFormProps {
  vehicle: YardVehicle;
  urlKind: InspectionKind | undefined;
  draftKind: InspectionKind | undefined;
  transportId: string | undefined;
}

export function InspectionForm({ vehicle, urlKind, draftKind, transportId }: InspectionFormProps): ReactNode {
  const [firstKind] = useState(draftKind ?? suggestedKind(vehicle.status));
  const kind = urlKind ?? firstKind;
  const otherKind = kind === 'receive' ? 'return' : 'receive';
  const title = HANDOVER_LABELS[kind];
  const draft = useDraft<Answers>(
    { slot: inspectionSlot(vehicle.id), vehicle, title, href: `/inspect?vehicle=${vehicle.id}` },
    BLANK_ANSWERS,
  );
  const { form, change, exists } = draft;
  const { step } = form;
  const pickup = usePickup(vehicle.id, transportId, form.pickup);
  const linked = form.unlinked ? null : pickup;
  const { role, location_ids } = useProfile();
  const mayUseLocation = (id: string): boolean => role === 'admin' || location_ids.includes(id);
  const locations = useLocations().filter(({ id }) => mayUseLocation(id));
  const locationId = [form.location_id, linked?.to_location_id, vehicle.location_id, ...location_ids].find(
    (id) => id && mayUseLocation(id),
  );
  const online = useOnline();
  const scroller = useRef<ScrollView>(null);
  const [showErrors, setShowErrors] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);

  // Stored in the draft, because a resumed draft has no URL parameters and may have no yard snapshot.
  const isDraftOutdated = form.kind !== kind || form.pickup?.transport_id !== pickup?.transport_id;
  useEffect(() => {
    if (exists && isDraftOutdated) change({ kind, pickup, vehicle });
  });

  function goTo(next: Answers['step'], more: Partial<Answers> = {}): void {
    Keyboard.dismiss();
    change({ ...more, vehicle, step: next });
    setShowErrors(false);
    setRefusal(null);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  async function confirmOdometer(reading: number): Promise<void> {
    const confirmed = form.confirmed_km === reading || (await confirmReading(reading, vehicle));
    if (confirmed !== false) goTo(3, { confirmed_km: confirmed ? reading : null });
  }

  async function save(fuel_pct: number): Promise<void> {
    await draft.queueInspection({
      ...findingsOf(form, draft.photos, vehicle.last_inspection),
      kind,
      fuel_pct,
      signature: form.signature,
      transport_id: linked?.transport_id,
      location_id: locationId,
      confirm: form.confirmed_km === form.odometer_km,
    });
    const done = `${plateOrVin(vehicle)} ${HANDOVER_DONE_LABELS[kind].toLowerCase()}`;
    toast.success(online ? done : `${done}. It syncs when you are back online.`);
    goBack();
  }

  const [proceed, busy] = useAction(
    async () => {
      setRefusal(null);
      if (stepError(draft)) setShowErrors(true);
      else if (step === 1) goTo(2);
      else if (step === 2) await confirmOdometer(form.odometer_km ?? NaN);
      else await save(form.fuel_pct ?? NaN);
    },
    (error) => setRefusal(failureOf(error).message),
  );

  const message = draft.error ?? refusal ?? (showErrors && step !== 2 ? stepError(draft) : undefined);
  const stepProps = { draft, vehicle, showErrors };
  const pickupLink = pickup && (
    <Checkbox
      label={`Completes pickup ${pickup.number}`}
      value={!form.unlinked}
      onChange={(isLinked) => change({ unlinked: !isLinked })}
    />
  );
  const back = (): void => goTo(step === 3 ? 2 : 1);
  return (
    <Screen
      title={`${title} ${plateOrVin(vehicle)} (${step}/3)`}
      onBack={step === 1 ? undefined : back}
      scrollRef={scroller}
      actionsNote={message ? <Notice tone="danger" message={message} /> : null}
      actions={
        <>
          {step === 1 ? (
            <Button
              grow
              variant="outlined"
              label="Rest is OK"
              onPress={() => goTo(2, { ratings: withRestOk(form) })}
            />
          ) : (
            <Button grow variant="outlined" label="Previous" disabled={busy} onPress={back} />
          )}
          <Button grow label={step === 3 ? 'Save' : 'Next'} busy={busy && step === 3} onPress={proceed} />
        </>
      }
    >
      {step === 1 && (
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
          {pickupLink}
          <ConditionStep {...stepProps} />
        </>
      )}
      {step === 2 && <ReadingsStep {...stepProps} />}
      {step === 3 && (
        <ReviewStep {...stepProps}>
          {locations.length > 1 && (
            <Select
              label="Location"
              choices={choicesByName(locations)}
              value={locationId}
              onChange={(location_id) => change({ location_id })}
            />
          )}
          {pickupLink}
        </ReviewStep>
      )}
    </Screen>
  );
}
