import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/button';
import { layout, text } from '@/constants/theme';
import { FIXED_API_URL } from '@/platform/api-url';
import { useAppSelector } from '@/store/hooks';
import { selectServerUrl } from '@/store/store';
import { ServerForm } from './server-form';

/** In a build without a server of its own, asks for one before it shows its children. */
export function ServerStep({ children }: { children: ReactNode }): ReactNode {
  const url = useAppSelector(selectServerUrl);
  const [isChanging, setChanging] = useState(false);
  if (FIXED_API_URL) return children;
  if (!url || isChanging) return <ServerForm current={url} onDone={() => setChanging(false)} />;
  return (
    <>
      <View style={layout.row}>
        <Text style={[text.muted, layout.fill]}>{url.replace(/^https:\/\//, '')}</Text>
        <Button variant="plain" size="small" label="Change server" onPress={() => setChanging(true)} />
      </View>
      {children}
    </>
  );
}
