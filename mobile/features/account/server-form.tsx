import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { TextField } from '@/components/form/fields';
import { useSchemaForm, useSubmit } from '@/components/form/use-form';
import { Notice } from '@/components/notice';
import { chooseServer } from './choose-server';
import { serverAddressInput } from './server-address';

interface ServerFormProps {
  current: string | null;
  onDone: () => void;
}

export function ServerForm({ current, onDone }: ServerFormProps): ReactNode {
  const form = useSchemaForm(serverAddressInput, { address: current ?? '' });
  const { submit, busy, failure } = useSubmit(form, async ({ address: { url, inviteToken } }) => {
    await chooseServer(url);
    onDone();
    if (inviteToken) router.push(`/invite#token=${inviteToken}`);
  });
  return (
    <>
      <TextField
        control={form.control}
        name="address"
        label="Server address or invite link"
        hint="Your admin has both"
        placeholder="yard.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="danger" message={failure} />}
      <Button label="Continue" busy={busy} onPress={submit} />
      {current && <Button variant="plain" label="Cancel" onPress={onDone} />}
    </>
  );
}
