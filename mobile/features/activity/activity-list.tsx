import type { Change, TargetType } from '@yardline/domain/activity';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Loaded } from '@/components/loaded';
import { ShowMore } from '@/components/paged-list';
import { Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { color, space, text } from '@/constants/theme';
import { formatKm } from '@/format/numbers';
import type { TimeFormat } from '@/format/time';
import { inWords } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { itemsOf } from '@/store/api';
import { useActivityInfiniteQuery } from './api';

const MOMENT = /^\d{4}-\d\d-\d\dT\d\d:\d\d[\d:.]*Z$/;

function describeChange({ field, from, to }: Change, format: TimeFormat): string {
  function show(value: string | null): string {
    if (value === null) return '—';
    if (MOMENT.test(value)) return format.dateTime(value);
    if (field === 'due_date') return format.date(value);
    if (field.endsWith('_km')) return formatKm(Number(value));
    return field === 'status' ? inWords(value) : value;
  }
  return `${inWords(field)}: ${from === null ? '' : `${show(from)} → `}${show(to)}`;
}

export function ActivityList({ type, id, zone }: { type: TargetType; id: string; zone?: string }): ReactNode {
  const activity = useActivityInfiniteQuery({ target_type: type, target_id: id, limit: 10 });
  const format = useTimeFormat(zone);
  return (
    <Section title="Activity">
      <Loaded query={activity}>
        {(data) =>
          itemsOf(data).length === 0 ? (
            <Text style={text.muted}>Nothing has happened yet.</Text>
          ) : (
            <Rows>
              {itemsOf(data).map((entry) => (
                <View key={entry.id} style={styles.entry}>
                  <Text style={text.strong}>{entry.summary}</Text>
                  {entry.changes.map((change) => (
                    <Text key={change.field} style={styles.detail}>
                      {describeChange(change, format)}
                    </Text>
                  ))}
                  {entry.note ? <Text style={styles.detail}>{entry.note}</Text> : null}
                  <Text style={text.muted}>
                    {entry.actor_name} · {format.dateTime(entry.occurred_at)}
                  </Text>
                </View>
              ))}
            </Rows>
          )
        }
      </Loaded>
      <ShowMore query={activity} />
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2, paddingVertical: space.md },
  detail: { color: color.text, fontSize: 14 },
});
