import type { Trip } from '@yardline/domain/trip';
import { nextStop, type Stop } from '@yardline/domain/trip-stops';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { color, layout, space, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { useAction } from '@/hooks/use-action';
import { useTimeFormat } from '@/hooks/use-time-format';
import { shareStatus } from '../actions/use-job-menu';
import { call } from '../call';
import { StopActions } from '../stop/stop-actions';

const MARKS = {
  done: { name: 'checkmark-circle', tint: color.success },
  next: { name: 'radio-button-on', tint: color.accent },
  ahead: { name: 'ellipse-outline', tint: color.inputEdge },
} as const;

function workAt({ kind, transport_ids, waiting_ids }: Stop): string {
  const [all, done] = [transport_ids.length, transport_ids.length - waiting_ids.length];
  if (done === 0) return `${kind === 'loading' ? 'Load' : 'Deliver'} ${plural(all, 'car')}`;
  return `${kind === 'loading' ? 'Loaded' : 'Delivered'} ${done === all ? plural(all, 'car') : `${done} of ${all}`}`;
}

function StopRow({ trip, stop, isNext }: { trip: Trip; stop: Stop; isNext: boolean }): ReactNode {
  const { kind, place, address, contact_name, contact_phone, eta, window_start, window_end } = stop;
  const format = useTimeFormat(trip.timezone);
  const [share] = useAction(() =>
    shareStatus(trip.transports.filter(({ id }) => stop.transport_ids.includes(id))),
  );
  const isDone = stop.waiting_ids.length === 0;
  const contact = joined(contact_name, contact_phone);
  return (
    <View style={styles.stop}>
      <Icon {...MARKS[isDone ? 'done' : isNext ? 'next' : 'ahead']} />
      <View style={styles.words}>
        <Text style={text.overline}>{workAt(stop)}</Text>
        <Text selectable style={text.strong}>
          {place}
        </Text>
        {address !== place && (
          <Text selectable style={text.muted}>
            {address}
          </Text>
        )}
        <Text style={text.muted}>{format.window(window_start, window_end)}</Text>
        {contact ? <Text style={text.muted}>{contact}</Text> : null}
        {eta && <Text style={[styles.eta, eta > window_end && styles.late]}>ETA {format.dateTime(eta)}</Text>}
      </View>
      {contact_phone && (
        <IconButton
          icon="call"
          tint={color.accent}
          label={`Call ${contact_name ?? contact_phone}`}
          onPress={() => call(contact_phone)}
        />
      )}
      {/* Each buyer hears only of their own cars. */}
      {kind === 'delivery' && trip.to.length > 1 && (
        <IconButton
          icon="share-outline"
          tint={color.accent}
          label={`Share status for ${place}`}
          onPress={share}
        />
      )}
    </View>
  );
}

export function TripStops({ trip }: { trip: Trip }): ReactNode {
  const next = nextStop(trip.transports);
  if (trip.stops.length === 0) return null;
  return (
    <View testID="stops">
      <Section title="Stops">
        <Rows>
          {trip.stops.map((stop) => (
            <View key={stop.key}>
              <StopRow trip={trip} stop={stop} isNext={stop.key === next?.key} />
              <StopActions trip={trip} stop={stop} isNext={stop.key === next?.key} />
            </View>
          ))}
        </Rows>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  words: { ...layout.fill, gap: 2 },
  eta: { color: color.moving, fontSize: 14, fontWeight: '600' },
  late: { color: color.danger },
});
