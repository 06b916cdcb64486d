import { TRANSPORT_PROBLEM_LABELS } from '@yardline/domain/transport';
import type { TransportHandovers } from '@yardline/domain/transport-handovers';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { layout, space, text } from '@/constants/theme';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';

export function Problems({
  problems,
  zone,
}: Pick<TransportHandovers, 'problems'> & { zone: string }): ReactNode {
  const format = useTimeFormat(zone);
  if (problems.length === 0) return null;
  return (
    <View testID="problems">
      <Section title="Problems">
        <Rows>
          {problems.map(({ id, kind, note, reported_at, resolved_at, photo_ids }) => (
            <View key={id} style={styles.problem}>
              <View style={layout.row}>
                <Text style={[text.strong, layout.fill]}>{TRANSPORT_PROBLEM_LABELS[kind]}</Text>
                <Tag label={resolved_at ? 'Resolved' : 'Open'} tone={resolved_at ? 'neutral' : 'warning'} />
              </View>
              {note ? (
                <Text selectable style={text.body}>
                  {note}
                </Text>
              ) : null}
              <PhotoStrip ids={photo_ids} />
              <Text style={text.muted}>
                {joined(
                  format.dateTime(reported_at),
                  resolved_at && `resolved ${format.dateTime(resolved_at)}`,
                )}
              </Text>
            </View>
          ))}
        </Rows>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ problem: { gap: space.xs, paddingVertical: space.md } });
