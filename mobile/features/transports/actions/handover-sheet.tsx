import type { Handover, Transport } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/components/button';
import { useSchemaForm, useSubmit } from '@/components/form/use-form';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { useEditTransportMutation, useLazyTransportQuery } from '../api';
import { changeInWords } from '../wording';
import { ActualTimeField, actualTimeField } from './actual-time';
import { HANDOVER_STEPS, proofHref } from './handover';
import { Subject, type ActionSheetProps } from './subject';

const schema = z.object({ occurred_at: actualTimeField });

/** What a handover attests: which vehicle went from where to where. */
const ATTESTED = ['vehicle', 'from', 'to'];

/** Loading and delivery cannot be taken back, so each takes this second tap. */
export function HandoverSheet({
  transport: opened,
  handover,
  onClose,
}: ActionSheetProps & { handover: Handover }): ReactNode {
  const { status, done } = HANDOVER_STEPS[handover];
  const [edit] = useEditTransportMutation();
  const [read] = useLazyTransportQuery();
  const [transport, setTransport] = useState(opened);
  const form = useSchemaForm(schema, { occurred_at: null });
  const { field, fieldState } = useController({ control: form.control, name: 'occurred_at' });

  async function record(seen: Transport, occurred_at?: string): Promise<void> {
    const { id, version } = seen;
    try {
      await edit({ id, version, status, occurred_at }).unwrap();
    } catch (error) {
      if (failureOf(error).code !== 'stale_version') throw error;
      const latest = await read(id).unwrap();
      if (latest.version === version) throw error;
      setTransport(latest);
      const theirs = transportChanges(seen, latest).filter((change) => ATTESTED.includes(change.field));
      if (theirs.length === 0) return record(latest, occurred_at);
      throw new Error(
        ['Not saved: it has just been changed. Is this still right?', ...theirs.map(changeInWords)].join(
          '\n',
        ),
      );
    }
  }

  const { submit, busy, failure } = useSubmit(form, async ({ occurred_at }) => {
    await record(transport, occurred_at);
    toast.success(`${transport.number} ${done}`);
    onClose();
  });

  function addProof(): void {
    onClose();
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
      <Subject transport={transport} />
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
