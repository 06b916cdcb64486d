import { ROLE_LABELS } from '@yardline/domain/permissions';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DetailRow, ListRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SignOutButton } from '@/features/account/sign-out-button';
import { useProfile } from '@/store/hooks';
import { DeviceSettings } from './device-settings';
import { NotificationSettings } from './notification-settings';
import { NameSheet, OrganisationSheet, PasswordSheet } from './settings-sheets';

export function SettingsScreen(): ReactNode {
  const { name, email, role, organisation, manages_users } = useProfile();
  const [sheet, setSheet] = useState<'name' | 'password' | 'organisation'>();
  const close = (): void => setSheet(undefined);
  return (
    <Screen title="Settings" backTo="/more">
      <Section title="Profile" action={{ label: 'Edit', onPress: () => setSheet('name') }}>
        <Rows>
          <DetailRow label="Name" value={name} />
          <DetailRow label="E-mail" value={email} />
          <DetailRow label="Role" value={ROLE_LABELS[role]} />
          <ListRow title="Change password" onPress={() => setSheet('password')} />
        </Rows>
      </Section>
      <DeviceSettings />
      <NotificationSettings />
      <Section
        title="Organisation"
        action={manages_users ? { label: 'Edit', onPress: () => setSheet('organisation') } : undefined}
      >
        <Rows>
          <DetailRow label="Name" value={organisation.name} />
          <DetailRow label="Time zone" value={organisation.timezone} />
          {role !== 'external' && <DetailRow label="Currency" value={organisation.currency} />}
          {manages_users && <ListRow title="Users and roles" onPress={() => router.push('/users')} />}
        </Rows>
      </Section>
      <SignOutButton />
      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'organisation' && <OrganisationSheet onClose={close} />}
    </Screen>
  );
}
