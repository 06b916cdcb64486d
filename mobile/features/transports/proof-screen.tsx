import type { SignOff } from '@yardline/domain/sign-off';
import { HANDOVERS, type Handover, type Transport, type TransportDetail } from '@yardline/domain/transport';
import { proofInput } from '@yardline/domain/transport-input';
import { TRANSPORT_ACTION_LABELS } from '@yardline/domain/transport-steps';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/button';
import { confirm } from '@/components/dialog';
import { NumberBox, TextBox } from '@/components/form/text-box';
import { goBack } from '@/components/header';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Spinner } from '@/components/states';
import { hrefOf } from '@/constants/links';
import { useDraft } from '@/features/outbox/use-draft';
import { PhotoField } from '@/features/photos/photo-field';
import { SignOffField } from '@/features/sign-off/sign-off-field';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { ActualTimeField, actualTimeField, type ActualTime } from './actions/actual-time';
import { HANDOVER_STEPS, proofHref, proofSlot } from './actions/handover';
import { Subject } from './actions/subject';
import { vehicleOrRouteConflict, useHandover } from './actions/use-handover';
import { useReportOnTransportMutation, useTransportQuery } from './api';

interface ProofValues {
  occurred_at: ActualTime;
  signature: SignOff | null;
  odometer_km: number | null;
  note: string;
}

const schema = proofInput.extend({ occurred_at: actualTimeField });

interface ProofFormProps {
  transport: TransportDetail;
  handover: Handover;
  time: ActualTime;
}

function ProofForm({ transport, handover, time }: ProofFormProps): ReactNode {
  const { id, number, vehicle, vehicle_id, timezone } = transport;
  const { step, at, done } = HANDOVER_STEPS[handover];
  const hasHappened = transport[at] !== null;
  const detail = hrefOf('transport', id);
  const draft = useDraft<ProofValues>(
    {
      slot: proofSlot(transport, handover),
      vehicle: { id: vehicle_id, plate: vehicle.plate, vin: vehicle.vin },
      title: `${number} ${handover}`,
      href: proofHref(transport, handover),
      transport_id: id,
    },
    { occurred_at: null, signature: null, odometer_km: null, note: '' },
  );
  // A change counts from when the form or its draft was begun: a poll may bring one in while the camera hides it.
  const [opened] = useState(transport);
  const [told, setTold] = useState<Transport>();
  const seen = told ?? { ...opened, vehicle: { ...opened.vehicle, ...draft.formerVehicle } };
  const record = useHandover(handover, setTold);
  const [report] = useReportOnTransportMutation();
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const [failure, setFailure] = useState<string>();

  // A time just picked in the handover sheet outranks that of a draft begun earlier, once.
  useEffect(() => {
    if (!time || !draft.ready) return;
    if (!draft.exists || draft.form.occurred_at !== time) draft.change({ occurred_at: time });
    else router.setParams({ at: undefined });
  });

  function change(values: Partial<ProofValues>): void {
    draft.change(values);
    setErrors({});
    setFailure(undefined);
  }

  function refuse(message: string, fields = {}): void {
    setFailure(message);
    setErrors(fields);
  }

  const [save, saving] = useAction(
    async () => {
      const photo_ids = draft.photos.map((photo) => photo.id);
      const { data, error } = schema.safeParse({
        ...draft.form,
        photo_ids,
        ...(hasHappened && { occurred_at: null }),
      });
      if (error) {
        const fields = error.issues.map(({ path, message }) => [path[0], message]).reverse();
        return refuse('Check the marked fields.', Object.fromEntries(fields));
      }
      const { occurred_at, ...proof } = data;
      const isEmpty = !proof.signature && proof.odometer_km === null && !proof.note && photo_ids.length === 0;
      if (hasHappened && isEmpty) return refuse('Add a signature, a photo, a reading or a note first.');
      setTold(transport);
      const conflict = vehicleOrRouteConflict(seen, transport);
      if (conflict) throw conflict;
      if (hasHappened) await report({ id, path: 'proofs', body: { ...proof, handover } }).unwrap();
      else await record(transport, { occurred_at, proof });
      await (draft.exists ? draft.queueProof() : undefined);
      toast.success(hasHappened ? 'Proof saved' : `${number} ${done}`);
      goBack(detail);
    },
    (error) => refuse(failureOf(error).message, failureOf(error).fields),
  );

  const [discard] = useAction(async () => {
    const message = 'Its signature and photos have not been sent, and will be gone.';
    if (!(await confirm({ title: 'Discard this proof?', message, confirmLabel: 'Discard', danger: true })))
      return;
    await draft.discard();
    goBack(detail);
  });

  const trouble = draft.error ?? failure;
  return (
    <Screen
      title={`Proof of ${handover}`}
      backTo={detail}
      tools={draft.exists && <IconButton icon="trash-outline" label="Discard proof" onPress={discard} />}
      actionsNote={trouble && <Notice tone="danger" message={trouble} />}
      actions={
        <Button
          grow
          needsConnection
          size="large"
          label={hasHappened ? 'Save proof' : TRANSPORT_ACTION_LABELS[step]}
          disabled={!draft.ready}
          busy={saving}
          onPress={save}
        />
      }
    >
      <Subject transport={transport} />
      {draft.ready ? (
        <>
          <PhotoField draft={draft} label="Photos (optional)" error={errors.photo_ids} />
          <SignOffField
            value={draft.form.signature}
            onChange={(signature) => change({ signature })}
            error={errors.signature}
          />
          <NumberBox
            label="Odometer in km (optional)"
            hint="A record only: it does not change the vehicle's mileage."
            value={draft.form.odometer_km}
            onChange={(odometer_km) => change({ odometer_km })}
            error={errors.odometer_km}
          />
          <TextBox
            multiline
            label="Note (optional)"
            maxLength={2000}
            value={draft.form.note}
            onChange={(note) => change({ note })}
            error={errors.note}
          />
          {!hasHappened && (
            <ActualTimeField
              value={draft.form.occurred_at}
              onChange={(occurred_at) => change({ occurred_at })}
              zone={timezone}
              error={errors.occurred_at}
            />
          )}
        </>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

export function ProofScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; handover?: string; at?: string }>();
  const handover = HANDOVERS.find((name) => name === params.handover) ?? 'loading';
  const time = actualTimeField.safeParse(params.at).data ?? null;
  return (
    <Loaded query={useTransportQuery(params.id)} screen={{ title: `Proof of ${handover}` }}>
      {(transport) => <ProofForm transport={transport} handover={handover} time={time} />}
    </Loaded>
  );
}
