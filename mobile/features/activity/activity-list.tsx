import type { Change, TargetType } from '@yardline/domain/activity';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ListSection } from '@/components/list-section';
import { color, space, text } from '@/constants/theme';
import { formatKm } from '@/format/numbers';
import type { TimeFormat } from '@/format/time';
import { inWords } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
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
    <ListSection title="Activity" query={activity} empty="Nothing has happened yet.">
      {(entry) => (
        <View style={styles.entry}>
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
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2, paddingVertical: space.md },
  detail: { color: color.text, fontSize: 14 },
});
