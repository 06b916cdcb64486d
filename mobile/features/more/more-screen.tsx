import type { Profile } from '@yardline/domain/account';
import { may, ROLE_LABELS } from '@yardline/domain/permissions';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/icon';
import { ListRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { useProfile } from '@/store/hooks';

interface MenuItem {
  title: string;
  icon: IconName;
  href: Href;
  shownTo?: (profile: Profile) => boolean;
}

const isAdmin = ({ role }: Profile): boolean => may(role, 'administer');

const MENU: MenuItem[] = [
  { title: 'Waiting to sync', icon: 'cloud-upload-outline', href: '/sync' },
  { title: 'Users and roles', icon: 'people-outline', href: '/users', shownTo: (user) => user.manages_users },
  { title: 'Locations', icon: 'location-outline', href: '/locations', shownTo: isAdmin },
  { title: 'Network', icon: 'git-network-outline', href: '/network' },
  { title: 'Pipeline stages', icon: 'albums-outline', href: '/stages', shownTo: isAdmin },
  { title: 'Import and export', icon: 'swap-vertical-outline', href: '/data', shownTo: isAdmin },
  { title: 'Settings', icon: 'settings-outline', href: '/settings' },
];

export function MoreScreen(): ReactNode {
  const profile = useProfile();
  return (
    <Screen title="More">
      <Rows>
        <ListRow
          icon="person-circle-outline"
          title={profile.name}
          subtitle={`${ROLE_LABELS[profile.role]} · ${profile.organisation.name}`}
        />
      </Rows>
      <Rows>
        {MENU.filter(({ shownTo }) => shownTo?.(profile) ?? true).map(({ title, icon, href }) => (
          <ListRow key={title} title={title} icon={icon} onPress={() => router.push(href)} />
        ))}
      </Rows>
    </Screen>
  );
}
