import type { SignOff } from '@yardline/domain/sign-off';
import type { StepKind } from '@yardline/domain/handover';
import type { Transport, TransportDetail } from '@yardline/domain/transport';
import { proofInput } from '@yardline/domain/transport-input';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { confirm } from '@/components/dialog';
import { goBack } from '@/components/header';
import { hrefOf } from '@/constants/links';
import { useDraft, type DraftHandle } from '@/features/outbox/use-draft';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { usePostToTransportMutation } from '../api';
import { actualTimeField, type ActualTime } from './actual-time';
import { HANDOVER_STEPS, proofHref, proofSlot } from './handover';
import { useHandover, vehicleOrRouteConflict } from './use-handover';

interface ProofValues {
  occurred_at: ActualTime;
  signature: SignOff | null;
  odometer_km: number | null;
  note: string;
}

const schema = proofInput.extend({ occurred_at: actualTimeField });

interface ProofForm {
  draft: DraftHandle<ProofValues>;
  /** The step is already recorded, so saving only adds its proof. */
  hasHappened: boolean;
  errors: Record<string, string | undefined>;
  /** Why the draft or the proof was not saved. */
  failure: string | undefined;
  change: (values: Partial<ProofValues>) => void;
  save: () => Promise<void>;
  saving: boolean;
  discard: () => Promise<void>;
}

/** The draft of a proof, and how it is checked and sent. `time` is what the user chose in the handover sheet. */
export function useProofForm(transport: TransportDetail, handover: StepKind, time: ActualTime): ProofForm {
  const { id, number, vehicle, vehicle_id } = transport;
  const { at, done } = HANDOVER_STEPS[handover];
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
  // Changes are compared with the transport as it was when the form or its draft was started. A poll may
  // update `transport` while the camera covers the screen.
  const [opened] = useState(transport);
  const [lastShown, setLastShown] = useState<Transport>();
  const seen = lastShown ?? { ...opened, vehicle: { ...opened.vehicle, ...draft.formerVehicle } };
  const saveHandover = useHandover(handover, setLastShown);
  const [post] = usePostToTransportMutation();
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const [failure, setFailure] = useState<string>();

  // A time chosen in the handover sheet replaces the draft's. It is then removed from the URL, to apply once.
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

  function showFailure(message: string, fields = {}): void {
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
        return showFailure('Check the marked fields.', Object.fromEntries(fields));
      }
      const { occurred_at, ...proof } = data;
      const isEmpty = !proof.signature && proof.odometer_km === null && !proof.note && photo_ids.length === 0;
      if (hasHappened && isEmpty) return showFailure('Add a signature, a photo, a reading or a note first.');
      setLastShown(transport);
      const conflict = vehicleOrRouteConflict(seen, transport);
      if (conflict) throw conflict;
      if (hasHappened) await post({ id, path: 'proofs', body: { ...proof, handover } }).unwrap();
      else await saveHandover(transport, { occurred_at, proof });
      await (draft.exists ? draft.queueProof() : undefined);
      toast.success(hasHappened ? 'Proof saved' : `${number} ${done}`);
      goBack(detail);
    },
    (error) => showFailure(failureOf(error).message, failureOf(error).fields),
  );

  const [discard] = useAction(async () => {
    const message = 'Its signature and photos have not been sent, and will be gone.';
    if (!(await confirm({ title: 'Discard this proof?', message, confirmLabel: 'Discard', danger: true })))
      return;
    await draft.discard();
    goBack(detail);
  });

  return { draft, hasHappened, errors, failure: draft.error ?? failure, change, save, saving, discard };
}
