import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { layout, text } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import type { Remark } from '@/outbox/entry';
import { EntryTitle, nameOf } from './entry-parts';
import { outbox } from './outbox';

/** Stays until it is read, since a driver may not be looking when the queue is sent. */
export function RemarkCard({ remark }: { remark: Remark }): ReactNode {
  const [dismiss] = useAction(() => outbox.dismiss(remark.id));
  return (
    <Card>
      <EntryTitle entry={remark} label="Not counted" tone="warning" />
      <Notice message={remark.remark} />
      <View style={layout.row}>
        <Text style={[text.muted, layout.fill]}>The office has all that you recorded.</Text>
        <Button
          variant="outlined"
          label="OK"
          accessibilityLabel={`OK: ${nameOf(remark)}`}
          onPress={dismiss}
        />
      </View>
    </Card>
  );
}
