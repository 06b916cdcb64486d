import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { layout, text } from '@/constants/theme';
import { nameOf } from '@/features/outbox/entry-parts';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { Draft } from '@/outbox/entry';

/** Names the draft that a form has opened on, since the user may have meant to begin a new one. */
export function ResumedNote({
  draft,
  onStartAgain,
}: {
  draft: Draft;
  onStartAgain: () => unknown;
}): ReactNode {
  const format = useTimeFormat();
  return (
    <Card outlined>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text style={text.strong}>{`Your draft: ${nameOf(draft)}`}</Text>
          <Text style={text.muted}>
            {joined(format.dateTime(draft.changed_at), plural(draft.photos.length, 'photo'))}
          </Text>
        </View>
        <Button variant="plain" label="Start again" onPress={onStartAgain} />
      </View>
    </Card>
  );
}
