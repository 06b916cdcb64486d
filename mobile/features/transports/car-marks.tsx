import type { Transport } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Tag } from '@/components/tag';
import { layout, text } from '@/constants/theme';

/** What a driver must know of one car before collecting it. */
export function CarMarks({
  reference,
  does_not_run,
}: Pick<Transport, 'reference' | 'does_not_run'>): ReactNode {
  if (!reference && !does_not_run) return null;
  return (
    <View style={layout.wrap}>
      {does_not_run && <Tag label="Does not run" tone="warning" />}
      {reference ? <Text style={[text.label, { flexShrink: 1 }]}>Ref. {reference}</Text> : null}
    </View>
  );
}
