import { passwordChange, profilePatch } from '@yardline/domain/account';
import { organisationPatch } from '@yardline/domain/organisation';
import type { ReactNode } from 'react';
import type { Choice } from '@/components/choice';
import { SelectField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { changedValues, useSchemaForm } from '@/components/form/use-form';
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

/** The stored value stays a choice, also under a name that the list spells differently. */
function including(current: string, choices: Choice[]): Choice[] {
  return choices.some(({ value }) => value === current)
    ? choices
    : [{ value: current, label: current }, ...choices];
}

export function OrganisationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { id, type, name, timezone, currency } = useProfile().organisation;
  const isOwner = type === 'owner';
  const [editOrganisation] = accountApi.useEditOrganisationMutation();
  const { timezones = [], currencies = [] } = accountApi.useOrganisationChoicesQuery().data ?? {};
  const before = { name, timezone, ...(isOwner && { currency }) };
  const form = useSchemaForm(organisationPatch, before);
  return (
    <FormSheet
      title="Organisation"
      form={form}
      onClose={onClose}
      onSubmit={(values) =>
        editOrganisation({ ...changedValues(before, values), id })
          .unwrap()
          .then(onClose)
      }
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint={isOwner ? undefined : 'The fleet owners that you work with are told of a new name.'}
      />
      <SelectField
        control={form.control}
        name="timezone"
        label="Time zone"
        hint="It decides what counts as today."
        choices={including(
          timezone,
          timezones.map((value) => ({ value, label: value.replaceAll('_', ' ') })),
        )}
      />
      {isOwner && (
        <SelectField
          control={form.control}
          name="currency"
          label="Currency"
          hint="Amounts are not converted. Submitted quotes and sent invoices keep their own."
          choices={including(
            currency,
            currencies.map((each) => ({ value: each.code, label: `${each.code} – ${each.name}` })),
          )}
        />
      )}
    </FormSheet>
  );
}
