import type { Activity } from '@yardline/domain/activity';
import type { Transport } from '@yardline/domain/transport';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { ListSection } from '@/components/list-section';
import { color, layout, radius, space, text } from '@/constants/theme';
import { useActivityInfiniteQuery } from '@/features/activity/api';
import type { TimeFormat } from '@/format/time';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { changeInWords } from '../wording';

const MARKS: Record<string, { name: IconName; tint?: string }> = {
  created: { name: 'add-circle-outline' },
  status_changed: { name: 'arrow-forward-circle', tint: color.moving },
  assigned: { name: 'people-outline' },
  withdrawn: { name: 'people-outline' },
  confirmed: { name: 'checkmark-circle', tint: color.success },
  declined: { name: 'close-circle', tint: color.danger },
  commented: { name: 'chatbubble', tint: color.accent },
  problem_reported: { name: 'warning', tint: color.warning },
  problem_resolved: { name: 'checkmark-done', tint: color.success },
  damage_flagged: { name: 'alert-circle', tint: color.warning },
  damage_settled: { name: 'checkmark-done', tint: color.success },
  step_repeated: { name: 'copy-outline' },
  proof_withdrawn: { name: 'close-circle-outline' },
  proof_added: { name: 'camera-outline' },
};

/** A step that was entered this much after it happened shows both times. */
const LATE_ENTRY_MS = 5 * 60_000;

interface EntryProps {
  entry: Activity;
  format: TimeFormat;
  /** The cars that it is about, on a trip. */
  subject?: string;
}

export function TimelineEntry({ entry, format, subject }: EntryProps): ReactNode {
  const { action, summary, changes, note, actor_name, occurred_at, created_at } = entry;
  const wasEnteredLater = Date.parse(created_at) - Date.parse(occurred_at) > LATE_ENTRY_MS;
  return (
    <View style={styles.entry}>
      <Icon size={20} {...(MARKS[action] ?? { name: 'create-outline' })} />
      <View style={styles.words}>
        {(action !== 'commented' || subject) && (
          <Text style={text.strong}>
            {summary}
            {subject && <Text style={styles.subject}>{` · ${subject}`}</Text>}
          </Text>
        )}
        {changes
          .filter(({ field }) => action !== 'status_changed' || field !== 'status')
          .map((change) => (
            <Text key={change.field} style={styles.change}>
              {changeInWords(change)}
            </Text>
          ))}
        {note ? (
          <Text selectable style={[text.body, styles.note]}>
            {note}
          </Text>
        ) : null}
        <Text style={text.muted}>
          {joined(
            actor_name,
            format.dateTime(occurred_at),
            wasEnteredLater && `entered ${format.dateTime(created_at)}`,
          )}
        </Text>
      </View>
    </View>
  );
}

/** Progress, Handovers and Problems tell of these. A step with a reason, as when it is undone, is news all the same. */
const TOLD_ELSEWHERE = [
  'created',
  'status_changed',
  'confirmed',
  'proof_added',
  'problem_reported',
  'damage_flagged',
];
const isNews = ({ action, note }: Activity): boolean =>
  !TOLD_ELSEWHERE.includes(action) || (action === 'status_changed' && Boolean(note));

/** Comments and changes. The full timeline also says who took each step. */
export function Timeline({
  transport,
  onComment,
}: {
  transport: Transport;
  onComment?: () => unknown;
}): ReactNode {
  const activity = useActivityInfiniteQuery({ target_type: 'transport', target_id: transport.id, limit: 20 });
  const format = useTimeFormat(transport.timezone);
  const [isFull, setFull] = useState(false);
  const pages = activity.currentData?.pages.map((page) => ({
    ...page,
    items: isFull ? page.items : page.items.filter(isNews),
  }));
  return (
    <View testID="timeline">
      <ListSection
        title="Timeline"
        query={{ ...activity, currentData: pages && { pages } }}
        empty="No comments or changes."
      >
        {(entry) => <TimelineEntry entry={entry} format={format} />}
      </ListSection>
      <View style={styles.buttons}>
        {onComment && (
          <Button
            needsConnection
            variant="outlined"
            size="small"
            icon="chatbubble-outline"
            label="Comment"
            onPress={onComment}
          />
        )}
        {pages && (
          <Button
            variant="plain"
            size="small"
            label={isFull ? 'Hide the steps' : 'Show every step'}
            onPress={() => setFull(!isFull)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { ...layout.wrap, justifyContent: 'space-between', marginTop: space.md },
  entry: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  subject: { color: color.mutedBright },
  change: { color: color.mutedBright, fontSize: 14 },
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: color.raised,
  },
});
