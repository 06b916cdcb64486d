import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { Button } from '../button';
import { confirmDiscard } from '../dialog';
import type { HeaderProps } from '../header';
import { Notice } from '../notice';
import { Screen } from '../screen';
import { Sheet } from '../sheet';
import { useSubmit, type Form } from './use-form';

interface FormProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  /** Saves, then leaves. What it throws is shown, and the form keeps its values. */
  onSubmit: (values: Output) => Promise<unknown>;
  submitLabel?: string;
  /** Stands over the button, where it cannot scroll out of sight. */
  note?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel = 'Save',
  note,
  ...screen
}: FormProps<Values, Output> & HeaderProps): ReactNode {
  const { submit, busy, failure, unsaved } = useSubmit(form, onSubmit);
  useLeaveGuard(unsaved);
  return (
    <Screen
      {...screen}
      actionsNote={
        <>
          {note}
          {failure && <Notice tone="danger" message={failure} />}
        </>
      }
      actions={<Button grow needsConnection label={submitLabel} busy={busy} onPress={submit} />}
    />
  );
}

export function FormSheet<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel = 'Save',
  note,
  danger,
  onClose,
  ...sheet
}: FormProps<Values, Output> & { title: string; danger?: boolean; onClose: () => void }): ReactNode {
  const { submit, busy, failure, unsaved } = useSubmit(form, onSubmit);
  async function close(): Promise<void> {
    if (!unsaved || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <>
          {note}
          {failure && <Notice tone="danger" message={failure} />}
          <Button needsConnection danger={danger} label={submitLabel} busy={busy} onPress={submit} />
        </>
      }
    />
  );
}
