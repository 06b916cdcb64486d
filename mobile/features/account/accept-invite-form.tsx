import { acceptInviteInput, type InviteKind } from '@yardline/domain/account';
import { zoneField } from '@yardline/domain/zone';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { TextField } from '@/components/form/fields';
import { useSchemaForm, useSubmit } from '@/components/form/use-form';
import { Notice } from '@/components/notice';
import { accountApi } from './api';
import { startSession } from './session';
import { EMAIL_INPUT, NEW_PASSWORD_INPUT } from './sign-in-form';

/** The fields that each kind of invite asks for, with their first values. */
const FIELDS_BY_KIND = {
  setup: { org_name: '', name: '', email: '' },
  user: { name: '' },
  connection: { name: '' },
  reset: {},
} satisfies Record<InviteKind, object>;

export function AcceptInviteForm({ token, kind }: { token: string; kind: InviteKind }): ReactNode {
  const [accept] = accountApi.useAcceptInviteMutation();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const form = useSchemaForm(acceptInviteInput, {
    token,
    password: '',
    // A device may name a zone that the server would refuse. Settings can set it later.
    timezone: zoneField.safeParse(timeZone).data,
    ...FIELDS_BY_KIND[kind],
  });
  const { control } = form;
  const { submit, busy, failure } = useSubmit(form, async (values) => {
    await startSession(await accept(values).unwrap());
    router.replace('/');
  });
  return (
    <>
      {kind === 'setup' && (
        <TextField control={control} name="org_name" label="Organisation" autoComplete="organization" />
      )}
      {kind !== 'reset' && <TextField control={control} name="name" label="Your name" autoComplete="name" />}
      {kind === 'setup' && (
        <TextField control={control} name="email" label="E-mail" {...EMAIL_INPUT} autoComplete="email" />
      )}
      <TextField
        control={control}
        name="password"
        label={kind === 'reset' ? 'New password' : 'Password'}
        {...NEW_PASSWORD_INPUT}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="danger" message={failure} />}
      <Button label={kind === 'reset' ? 'Set password' : 'Create account'} busy={busy} onPress={submit} />
    </>
  );
}
