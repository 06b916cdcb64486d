import { passwordChange, profilePatch } from '@yardline/domain/account';
import { organisationPatch } from '@yardline/domain/organisation';
import type { ReactNode } from 'react';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { accountApi } from '@/features/account/api';
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from '@/features/account/sign-in-form';
import { useProfile } from '@/store/hooks';
import { toast } from '@/store/toast';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [editProfile] = accountApi.useEditProfileMutation();
  const form = useSchemaForm(profilePatch, { name: useProfile().name });
  return (
    <FormSheet
      title="Your name"
      form={form}
      onClose={onClose}
      onSubmit={(values) => editProfile(values).unwrap().then(onClose)}
    >
      <TextField control={form.control} name="name" label="Name" autoComplete="name" />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [changePassword] = accountApi.useChangePasswordMutation();
  const form = useSchemaForm(passwordChange, { current_password: '', password: '' });
  return (
    <FormSheet
      title="Change password"
      form={form}
      onClose={onClose}
      onSubmit={async (values) => {
        await changePassword(values).unwrap();
        onClose();
        toast.success('Password changed');
      }}
    >
      <TextField
        control={form.control}
        name="current_password"
        label="Current password"
        {...PASSWORD_INPUT}
      />
      <TextField control={form.control} name="password" label="New password" {...NEW_PASSWORD_INPUT} />
    </FormSheet>
  );
}

export function OrganisationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { id, name, timezone, currency } = useProfile().organisation;
  const [editOrganisation] = accountApi.useEditOrganisationMutation();
  const form = useSchemaForm(organisationPatch, { name, timezone, currency });
  return (
    <FormSheet
      title="Organisation"
      form={form}
      onClose={onClose}
      onSubmit={(values) =>
        editOrganisation({ ...values, id })
          .unwrap()
          .then(onClose)
      }
    >
      <TextField control={form.control} name="name" label="Name" />
      <TextField
        control={form.control}
        name="timezone"
        label="Time zone"
        hint="Such as Europe/Amsterdam. It decides what counts as today."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="currency"
        label="Currency"
        hint="Such as EUR. Amounts are not converted."
        autoCapitalize="characters"
        maxLength={3}
      />
    </FormSheet>
  );
}
