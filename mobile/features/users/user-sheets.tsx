import { inviteInput, userPatch, type User } from '@yardline/domain/account';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { confirmOrStop } from '@/components/dialog';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { Toggle } from '@/components/form/options';
import { changedValues, useSchemaForm } from '@/components/form/use-form';
import type { LinkToSend } from '@/features/account/link-sheet';
import { EMAIL_INPUT } from '@/features/account/sign-in-form';
import { useProfile } from '@/store/hooks';
import { AccessFields } from './access-fields';
import { useEditUserMutation, useInviteUserMutation } from './api';

interface InviteUserSheetProps {
  /** Ticked to begin with. */
  locationIds: string[];
  onInvited: (link: LinkToSend) => void;
  onClose: () => void;
}

export function InviteUserSheet({ locationIds, onInvited, onClose }: InviteUserSheetProps): ReactNode {
  const { role, organisation } = useProfile();
  const [inviteUser] = useInviteUserMutation();
  const form = useSchemaForm(inviteInput, {
    email: '',
    role: role === 'external' ? role : 'employee',
    location_ids: locationIds,
  });
  return (
    <FormSheet
      title="Invite a user"
      submitLabel="Create invite"
      form={form}
      onClose={onClose}
      onSubmit={async (values) => {
        const { url } = await inviteUser(values).unwrap();
        onInvited({ url, email: values.email, subject: `Join ${organisation.name} on Yardline` });
      }}
    >
      <TextField control={form.control} name="email" label="E-mail" {...EMAIL_INPUT} />
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
    </FormSheet>
  );
}

const GIVE_UP_RIGHTS = {
  title: 'Give up your own rights?',
  message:
    'You can no longer manage users, and only a colleague who can is able to undo this. Invite links that you made stop working.',
  confirmLabel: 'Give them up',
  danger: true,
};

export function EditUserSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const [editUser] = useEditUserMutation();
  const { id, organisation } = useProfile();
  const isMe = id === user.id;
  const form = useSchemaForm(userPatch, {
    name: user.name,
    role: user.role,
    location_ids: user.location_ids,
    manages_users: user.manages_users,
    drives_only: user.drives_only,
  });
  const rights = useWatch({ control: form.control });

  /** Someone who only drives cannot manage users, so turning one on turns the other off. */
  function switchTo(field: 'manages_users' | 'drives_only', on: boolean): void {
    if (on) form.setValue(field === 'drives_only' ? 'manages_users' : 'drives_only', false);
    form.setValue(field, on, { shouldDirty: true });
  }

  return (
    <FormSheet
      title="Edit user"
      form={form}
      onClose={onClose}
      onSubmit={async (values) => {
        const changes = changedValues(user, values);
        if (isMe && (changes.role || changes.manages_users === false)) await confirmOrStop(GIVE_UP_RIGHTS);
        await editUser({ ...changes, id: user.id }).unwrap();
        onClose();
      }}
    >
      <TextField control={form.control} name="name" label="Name" />
      {user.role === 'external' && (
        <>
          <Toggle
            label="Manages users"
            hint="Invites, deactivates and resets colleagues, and edits the organisation."
            value={rights.manages_users ?? false}
            onChange={(on) => switchTo('manages_users', on)}
          />
          {organisation.type !== 'customer' && (
            <Toggle
              label="Drives only"
              hint="Sees only the jobs that they drive, and no orders, quotes or invoices."
              value={rights.drives_only ?? false}
              onChange={(on) => switchTo('drives_only', on)}
            />
          )}
        </>
      )}
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
    </FormSheet>
  );
}
