import type { StepKind } from '@yardline/domain/handover';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/components/button';
import { useSchemaForm, useSubmit } from '@/components/form/use-form';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useAppDispatch } from '@/store/hooks';
import { toast } from '@/store/toast';
import { TransportSummary, type ActionSheetProps } from '../actions/transport-summary';
import { transportCache } from '../api';
import { ActualTimeField, actualTimeField } from './actual-time';
import { HANDOVER_STEPS, proofHref } from './handover';
import { useHandover } from './use-handover';

const schema = z.object({ occurred_at: actualTimeField });

/** Asks for confirmation, because loading and delivery cannot be undone. */
export function HandoverSheet({
  transport: opened,
  handover,
  onClose,
}: ActionSheetProps & { handover: StepKind }): ReactNode {
  const { done } = HANDOVER_STEPS[handover];
  const [transport, setTransport] = useState(opened);
  const saveHandover = useHandover(handover, setTransport);
  const dispatch = useAppDispatch();
  const form = useSchemaForm(schema, { occurred_at: null });
  const { field, fieldState } = useController({ control: form.control, name: 'occurred_at' });

  const { submit, busy, failure } = useSubmit(form, async ({ occurred_at }) => {
    await saveHandover(transport, { occurred_at });
    toast.success(`${transport.number} ${done}`);
    onClose();
  });

  function addProof(): void {
    onClose();
    // The proof opens on the cached record, which may be older than what this sheet has shown.
    dispatch(
      transportCache.updateQueryData('transport', transport.id, (cached) => {
        if (cached.version < transport.version) Object.assign(cached, transport);
      }),
    );
    const time = field.value ? `&at=${encodeURIComponent(field.value)}` : '';
    router.push(`${proofHref(transport, handover)}${time}` as ReturnType<typeof proofHref>);
  }

  return (
    <Sheet
      title={`Mark as ${done}`}
      onClose={onClose}
      footer={
        <>
          {failure && !fieldState.error && <Notice tone="danger" message={failure} />}
          <Button needsConnection size="large" label={`Yes, ${done}`} busy={busy} onPress={submit} />
        </>
      }
    >
      <TransportSummary transport={transport} />
      <ActualTimeField
        value={field.value}
        onChange={field.onChange}
        zone={transport.timezone}
        error={fieldState.error?.message}
      />
      <Button variant="outlined" icon="camera-outline" label="Add signature or photos" onPress={addProof} />
    </Sheet>
  );
}
