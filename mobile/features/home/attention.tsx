import type { BoardRow } from '@yardline/domain/planning';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { Touchable } from '@/components/touchable';
import { VehicleTitle } from '@/components/vehicle-title';
import { layout, space, text } from '@/constants/theme';
import { useTransportActions } from '@/features/transports/actions/use-transport-actions';
import { useAttentionQuery } from '@/features/transports/board/api';
import { boardHref } from '@/features/transports/board/board-view';
import { FlagPills } from '@/features/transports/board/flag-pills';
import { RowAction } from '@/features/transports/board/row-action';
import { openJob } from '@/features/transports/open-transport';
import { Flags, Route, TripFlags, TripTitle } from '@/features/transports/transport-parts';
import { TripRoute } from '@/features/transports/trip/trip-route';
import { arrivalInWords, whoDrives } from '@/features/transports/wording';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useMay } from '@/store/hooks';

function UrgentRow({ row: { trip, transport }, action }: { row: BoardRow; action: ReactNode }): ReactNode {
  const job = trip ?? transport;
  const format = useTimeFormat(job.timezone);
  return (
    <View testID={`attention-${job.number}`} style={styles.row}>
      <Touchable onPress={() => openJob(job)} style={styles.facts}>
        {trip ? <TripTitle trip={trip} /> : <VehicleTitle vehicle={transport.vehicle} />}
        {trip ? <TripRoute trip={trip} /> : <Route transport={transport} />}
        {trip ? <TripFlags trip={trip} /> : <Flags transport={transport} />}
      </Touchable>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text style={text.label}>{format.window(job.window_start, job.window_end)}</Text>
          <Text style={text.caption} numberOfLines={1}>
            {joined(whoDrives(job), arrivalInWords(job, format))}
          </Text>
        </View>
        {action}
      </View>
    </View>
  );
}

function UrgentJobs(): ReactNode {
  const query = useAttentionQuery();
  const actions = useTransportActions();
  const seeAll = { label: 'See all', onPress: () => router.navigate(boardHref('attention')) };
  return (
    <Section title="Needs attention" action={query.data?.items.length ? seeAll : undefined}>
      <Loaded query={query}>
        {({ items, flags }) =>
          items.length === 0 ? (
            <Notice tone="neutral" icon="checkmark-circle" message="Every transport is going to plan." />
          ) : (
            <>
              <FlagPills
                counts={flags}
                onPress={(flag) => router.navigate(boardHref('attention', { flag }))}
              />
              <Rows>
                {items.map((row) => (
                  <UrgentRow key={row.id} row={row} action={<RowAction row={row} actions={actions} />} />
                ))}
              </Rows>
            </>
          )
        }
      </Loaded>
      {actions.sheet}
    </Section>
  );
}

/** The trips and transports that need a planner, worst first, each with its next step. */
export function Attention(): ReactNode {
  return useMay('planTransports') && <UrgentJobs />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, gap: space.xs },
  facts: { gap: space.xs },
});
