import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { color, layout, space, text } from '@/constants/theme';
import { useInstallation } from '@/hooks/use-installation';
import { reloadPage } from '@/platform/page-exit';
import { persistor } from '@/store/store';
import { Button } from './button';

/** Offers the new version. Nothing else ever reloads the page for it. */
export function UpdateBanner(): ReactNode {
  if (!useInstallation().hasUpdate) return null;
  return (
    <View role="status" style={styles.banner}>
      <View style={[layout.pageWidth, layout.row, styles.content]}>
        <Text style={[text.body, layout.fill]}>A new version is ready</Text>
        <Button size="small" label="Update" onPress={() => persistor.flush().finally(reloadPage)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: color.raised },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
