import type { OpenInvite } from '@yardline/domain/account';
import { ROLE_LABELS } from '@yardline/domain/permissions';
import type { ReactNode } from 'react';
import { confirmOrStop } from '@/components/dialog';
import { DirectoryAction, DirectoryCard } from '@/components/directory-screen';
import { Tag } from '@/components/tag';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useRevokeInviteMutation } from './api';

export function InviteCard({ invite: { id, email, role, expires_at } }: { invite: OpenInvite }): ReactNode {
  const [revokeInvite] = useRevokeInviteMutation();
  const format = useTimeFormat();

  async function revoke(): Promise<void> {
    await confirmOrStop({
      title: 'Revoke this invite?',
      message: `The link for ${email} stops working.`,
      confirmLabel: 'Revoke',
      danger: true,
    });
    await revokeInvite(id).unwrap();
  }

  return (
    <DirectoryCard
      name={email}
      tag={<Tag label="Invited" tone="warning" />}
      lines={[`${ROLE_LABELS[role]} · the link works until ${format.date(expires_at)}`]}
      actions={<DirectoryAction danger label="Revoke" of={email} onPress={revoke} />}
    />
  );
}
