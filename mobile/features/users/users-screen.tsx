import type { User } from '@yardline/domain/account';
import type { Location } from '@yardline/domain/organisation';
import { ROLE_LABELS } from '@yardline/domain/permissions';
import { useState, type ReactNode } from 'react';
import { confirm } from '@/components/dialog';
import { DirectoryAction, DirectoryCard, DirectoryScreen } from '@/components/directory-screen';
import { PagedList } from '@/components/paged-list';
import { EmptyState } from '@/components/states';
import { Tag } from '@/components/tag';
import { LinkSheet, type LinkToSend } from '@/features/account/link-sheet';
import { useLocations } from '@/features/directory/api';
import { useProfile } from '@/store/hooks';
import { useEditUserMutation, useOpenInvitesQuery, useResetLinkMutation, useUsersInfiniteQuery } from './api';
import { InviteCard } from './invite-card';
import { EditUserSheet, InviteUserSheet } from './user-sheets';

interface UserCardProps {
  user: User;
  locations: Location[];
  onEdit: () => void;
  onLink: (link: LinkToSend) => void;
}

function UserCard({ user, locations, onEdit, onLink }: UserCardProps): ReactNode {
  const me = useProfile();
  const [editUser] = useEditUserMutation();
  const [resetLink] = useResetLinkMutation();
  const { id, name, email, active, role } = user;
  const places = locations.filter((location) => user.location_ids.includes(location.id));

  async function toggleActive(): Promise<void> {
    const message = 'They are signed out at once. What they have done stays, and you can reactivate them.';
    if (
      active &&
      !(await confirm({ title: `Deactivate ${name}?`, message, confirmLabel: 'Deactivate', danger: true }))
    )
      return;
    await editUser({ id, active: !active }).unwrap();
  }

  async function reset(): Promise<void> {
    const { url } = await resetLink(id).unwrap();
    onLink({ url, email, subject: 'Choose a new Yardline password' });
  }

  const isOther = id !== me.id;
  return (
    <DirectoryCard
      name={isOther ? name : `${name} (you)`}
      tag={
        active ? (
          <Tag label={ROLE_LABELS[role]} tone={user.manages_users ? 'accent' : 'neutral'} />
        ) : (
          <Tag label="Deactivated" tone="danger" />
        )
      }
      lines={[
        email,
        role === 'external' && user.manages_users && 'Manages users',
        user.drives_only && 'Drives only',
        role === 'employee' && (places.map((place) => place.name).join(', ') || 'No location'),
      ]}
      actions={
        me.manages_users && (
          <>
            {active && <DirectoryAction label="Edit" of={name} onPress={onEdit} />}
            {active && isOther && <DirectoryAction label="Reset password" of={name} onPress={reset} />}
            {isOther && (
              <DirectoryAction
                danger={active}
                label={active ? 'Deactivate' : 'Reactivate'}
                of={name}
                onPress={toggleActive}
              />
            )}
          </>
        )
      }
    />
  );
}

export function UsersScreen(): ReactNode {
  const [q, setQ] = useState('');
  const [sheet, setSheet] = useState<{ invite?: true; edit?: User; link?: LinkToSend }>({});
  const users = useUsersInfiniteQuery({ q });
  const { manages_users } = useProfile();
  const openInvites = useOpenInvitesQuery({ q }, { skip: !manages_users });
  const invites = (manages_users && openInvites.currentData) || [];
  const locations = useLocations();
  const close = (): void => setSheet({});
  const showLink = (link: LinkToSend): void => setSheet({ link });
  const add = manages_users
    ? { label: 'Invite a user', onPress: () => setSheet({ invite: true }) }
    : undefined;
  return (
    <DirectoryScreen title="Users and roles" searchHint="Name or e-mail" onSearch={setQ} add={add}>
      <PagedList
        query={users}
        header={invites.length > 0 && invites.map((invite) => <InviteCard key={invite.id} invite={invite} />)}
        empty={invites.length === 0 && <EmptyState icon="people-outline" title="Nobody matches" />}
        renderItem={(user) => (
          <UserCard
            user={user}
            locations={locations}
            onEdit={() => setSheet({ edit: user })}
            onLink={showLink}
          />
        )}
      />
      {sheet.invite && (
        <InviteUserSheet
          locationIds={locations.length === 1 ? locations.map(({ id }) => id) : []}
          onInvited={showLink}
          onClose={close}
        />
      )}
      {sheet.edit && <EditUserSheet user={sheet.edit} onClose={close} />}
      {sheet.link && <LinkSheet link={sheet.link} onClose={close} />}
    </DirectoryScreen>
  );
}
