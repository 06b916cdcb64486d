import * as Clipboard from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Linking, StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { color, layout, radius, space, text } from '@/constants/theme';

export interface LinkToSend {
  url: string;
  email: string;
  subject: string;
}

/** The server sends no mail, so a link goes out through the admin's own mail app, or by copying. */
export function LinkSheet({
  link: { url, email, subject },
  onClose,
}: {
  link: LinkToSend;
  onClose: () => void;
}): ReactNode {
  const [copied, setCopied] = useState(false);
  const [error, setError] = useState<string>();
  const body = `Open this link within seven days:\n\n${url}`;
  const mailto = `mailto:${encodeURIComponent(email).replace('%40', '@')}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;

  async function copy(): Promise<void> {
    const done = await Clipboard.setStringAsync(url);
    setCopied(done);
    setError(done ? undefined : 'Copying failed. Select the link and copy it by hand.');
  }

  const mail = (): Promise<unknown> =>
    Linking.openURL(mailto).catch(() => setError('No mail app was found. Copy the link instead.'));

  return (
    <Sheet
      title="Send the link"
      onClose={onClose}
      footer={
        <View style={layout.row}>
          <Button
            grow
            variant="outlined"
            icon={copied ? 'checkmark' : 'copy-outline'}
            label={copied ? 'Copied' : 'Copy'}
            onPress={copy}
          />
          <Button grow icon="mail-outline" label="E-mail it" onPress={mail} />
        </View>
      }
    >
      <Text style={text.body}>
        Nothing has been sent yet. This link is for {email}, works once and lasts seven days.
      </Text>
      <Text selectable style={[text.label, styles.link]}>
        {url}
      </Text>
      {error && <Notice tone="danger" message={error} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  link: { padding: space.md, borderRadius: radius.small, backgroundColor: color.page },
});
