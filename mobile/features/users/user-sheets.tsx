import { inviteInput, userPatch, type User } from '@yardline/domain/account';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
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

export function EditUserSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const [editUser] = useEditUserMutation();
  const form = useSchemaForm(userPatch, {
    name: user.name,
    role: user.role,
    location_ids: user.location_ids,
  });
  return (
    <FormSheet
      title="Edit user"
      form={form}
      onClose={onClose}
      onSubmit={async (values) => {
        await editUser({ ...changedValues(user, values), id: user.id }).unwrap();
        onClose();
      }}
    >
      <TextField control={form.control} name="name" label="Name" />
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
    </FormSheet>
  );
}
