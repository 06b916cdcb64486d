import { router, type Href } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { inWords } from '@/format/words';
import { useAction } from '@/hooks/use-action';
import { toast } from '@/store/toast';
import { Button } from './button';
import { confirm } from './dialog';
import { goBack } from './header';

export function EditButton({ href }: { href: Href }): ReactNode {
  return (
    <Button
      needsConnection
      variant="plain"
      size="small"
      icon="create-outline"
      label="Edit"
      onPress={() => router.push(href)}
    />
  );
}

interface WriteButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> {
  /** Asked first, for what cannot be undone. */
  question?: Omit<Parameters<typeof confirm>[0], 'confirmLabel'> & { confirmLabel?: string };
  write: () => Promise<unknown>;
}

export function WriteButton({ question, write, ...button }: WriteButtonProps): ReactNode {
  const [run, busy] = useAction(write);
  async function press(): Promise<void> {
    if (!question || (await confirm({ confirmLabel: button.label, danger: button.danger, ...question })))
      await run();
  }
  return <Button needsConnection {...button} busy={busy} onPress={press} />;
}

interface DeleteButtonProps {
  /** Such as "vehicle". */
  noun: string;
  /** The record's own plate or number, if it has one. */
  name?: string;
  consequence: string;
  remove: () => Promise<unknown>;
  /** Where to go afterwards if there is no screen to go back to. */
  backTo: Href;
}

/** Asks, deletes the record on the screen, and leaves. */
export function DeleteButton({ noun, name, consequence, remove, backTo }: DeleteButtonProps): ReactNode {
  return (
    <WriteButton
      danger
      variant="plain"
      icon="trash-outline"
      label={`Delete ${noun}`}
      question={{ title: `Delete ${name ?? `this ${noun}`}?`, message: consequence, confirmLabel: 'Delete' }}
      write={async () => {
        await remove();
        toast.success(`${name ?? inWords(noun)} deleted`);
        goBack(backTo);
      }}
    />
  );
}
