import { NOTICE_TOPICS, type NoticeTopic } from '@yardline/domain/notification';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Linking, Platform, Text } from 'react-native';
import { Button, OFFLINE_REASON } from '@/components/button';
import { Toggle } from '@/components/form/options';
import { ListRow, Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { accountApi } from '@/features/account/api';
import { inWords } from '@/format/words';
import { useAction } from '@/hooks/use-action';
import { systemNotices, type NoticePermission } from '@/platform/system-notices';
import { profileLoaded } from '@/store/auth';
import { useAppDispatch, useOnline, useProfile } from '@/store/hooks';

const PERMISSION_WORDS: Record<NoticePermission, string> = {
  granted: 'On, while Yardline is open',
  undetermined: 'Off',
  denied: 'Blocked on this device. The list in the app still works.',
};

function SystemNoticesRow(): ReactNode {
  const [permission, setPermission] = useState<NoticePermission>();
  useEffect(() => {
    const check = (): void => void systemNotices.permission().then(setPermission);
    check();
    const foreground = AppState.addEventListener('change', check);
    return () => foreground.remove();
  }, []);
  return (
    <ListRow title="System notices" subtitle={permission && PERMISSION_WORDS[permission]}>
      {permission === 'undetermined' && (
        <Button
          size="small"
          label="Turn on"
          onPress={() => systemNotices.askPermission().then(setPermission)}
        />
      )}
      {permission === 'denied' && Platform.OS !== 'web' && (
        <Button
          size="small"
          variant="outlined"
          label="Open settings"
          onPress={() => Linking.openSettings()}
        />
      )}
    </ListRow>
  );
}

export function NotificationSettings(): ReactNode {
  const { muted_topics, role } = useProfile();
  const online = useOnline();
  const dispatch = useAppDispatch();
  const [editProfile] = accountApi.useEditProfileMutation();
  const [setTopic, busy] = useAction(async (topic: NoticeTopic, wanted: boolean) => {
    const muted = wanted ? muted_topics.filter((other) => other !== topic) : [...muted_topics, topic];
    dispatch(profileLoaded(await editProfile({ muted_topics: muted }).unwrap()));
  });
  const topics = NOTICE_TOPICS.filter(
    (topic) =>
      !(role === 'external' && (topic === 'vehicles' || topic === 'calendar')) &&
      !(role === 'employee' && topic === 'invoices'),
  );
  return (
    <Section title="Notifications">
      <Rows>
        <SystemNoticesRow />
        {topics.map((topic) => (
          <Toggle
            key={topic}
            label={inWords(topic)}
            hint={online ? undefined : OFFLINE_REASON}
            value={!muted_topics.includes(topic)}
            disabled={!online || busy}
            onChange={(wanted) => setTopic(topic, wanted)}
          />
        ))}
      </Rows>
      <Text style={text.muted}>New orders and quotes always notify their assignee and the admins.</Text>
    </Section>
  );
}
