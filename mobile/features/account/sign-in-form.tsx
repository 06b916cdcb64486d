import { loginInput } from '@yardline/domain/account';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { TextField } from '@/components/form/text-field';
import { useSchemaForm, useSubmit } from '@/components/form/use-form';
import { Notice } from '@/components/notice';
import { accountApi } from './api';
import { startSession } from './session';

export const EMAIL_INPUT = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;
export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
} as const;
export const NEW_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
  hint: 'At least 8 characters',
} as const;

export function SignInForm({ email = '' }: { email?: string }): ReactNode {
  const [login] = accountApi.useLoginMutation();
  const form = useSchemaForm(loginInput, { email, password: '' });
  const { submit, busy, failure } = useSubmit(form, async (values) =>
    startSession(await login(values).unwrap()),
  );
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT}
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        {...PASSWORD_INPUT}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="danger" message={failure} />}
      <Button label="Sign in" busy={busy} onPress={submit} />
    </>
  );
}
