import { punctualityQuery, type Punctuality, type PunctualityQuery } from '@yardline/domain/planning';
import { dayIn, shiftDay } from '@yardline/domain/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { DateBox } from '@/components/form/date-box';
import { Loaded } from '@/components/loaded';
import { Pill, PillRow } from '@/components/pill';
import { FilterSheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { layout, space, text } from '@/constants/theme';
import { useTimeFormat } from '@/hooks/use-time-format';
import { serverNow } from '@/store/store';
import { usePunctualityQuery } from './api';
import { CarrierRecord, type Deliveries } from './carrier-record';

const USUAL_DAYS = 30;
const OFFERED_DAYS = [7, USUAL_DAYS, 90];

interface PeriodSheetProps {
  period: PunctualityQuery;
  /** Without a period, it goes back to the usual one. */
  onApply: (period?: PunctualityQuery) => void;
  onClose: () => void;
}

function PeriodSheet({ period, onApply, onClose }: PeriodSheetProps): ReactNode {
  const [draft, setDraft] = useState<Record<keyof PunctualityQuery, string | null>>(period);
  const { data, error } = punctualityQuery.safeParse(draft);
  const box = (end: keyof PunctualityQuery, label: string): ReactNode => (
    <DateBox
      mode="date"
      label={label}
      value={draft[end]}
      onChange={(day) => setDraft({ ...draft, [end]: day })}
      error={error?.issues.find(({ path }) => path[0] === end)?.message}
    />
  );
  return (
    <FilterSheet onClose={onClose} onClear={() => onApply()} onApply={() => data && onApply(data)}>
      {box('from', 'First day')}
      {box('to', 'Last day')}
    </FilterSheet>
  );
}

function totalOf({ items }: Punctuality): Deliveries {
  const sum = (figure: keyof Deliveries): number => items.reduce((total, item) => total + item[figure], 0);
  return { delivered: sum('delivered'), on_time: sum('on_time'), late: sum('late'), damaged: sum('damaged') };
}

/** How each carrier delivered in a period. The period is in the address, so it outlasts a look at a list. */
export function PunctualityView(): ReactNode {
  const format = useTimeFormat();
  const today = dayIn(format.zone, serverNow());
  const lastDays = (days: number): PunctualityQuery => ({ from: shiftDay(today, 1 - days), to: today });
  const { since, until } = useLocalSearchParams();
  const period = punctualityQuery.safeParse({ from: since, to: until }).data ?? lastDays(USUAL_DAYS);
  const query = usePunctualityQuery(period);
  const [isChoosing, setIsChoosing] = useState(false);
  const chosenDays = OFFERED_DAYS.find((days) => period.to === today && period.from === lastDays(days).from);
  const delivered = { delivered_from: period.from, delivered_to: period.to };

  function show({ from, to } = lastDays(USUAL_DAYS)): void {
    setIsChoosing(false);
    router.setParams({ since: from, until: to });
  }

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <PillRow>
        {OFFERED_DAYS.map((days) => (
          <Pill
            key={days}
            label={`${days} days`}
            accessibilityLabel={`Last ${days} days`}
            selected={days === chosenDays}
            onPress={() => show(lastDays(days))}
          />
        ))}
        <Pill
          icon="calendar-outline"
          label="Dates"
          selected={!chosenDays}
          onPress={() => setIsChoosing(true)}
        />
      </PillRow>
      <Text role="heading" aria-level={2} style={text.overline}>
        Delivered {format.days(period.from, period.to)}
      </Text>
      <Loaded query={query}>
        {(punctuality) =>
          punctuality.items.length === 0 ? (
            <EmptyState
              icon="stats-chart-outline"
              title="No deliveries in this period"
              message="Choose a longer one."
            />
          ) : (
            <View style={layout.stack}>
              {punctuality.items.length > 1 && (
                <CarrierRecord
                  isTotal
                  name="All together"
                  deliveries={totalOf(punctuality)}
                  filters={delivered}
                />
              )}
              {punctuality.items.map(({ carrier_org_id, carrier_name, ...deliveries }) => (
                <CarrierRecord
                  key={carrier_org_id ?? 'own'}
                  name={carrier_org_id ? (carrier_name ?? 'Former carrier') : 'Own drivers'}
                  deliveries={deliveries}
                  filters={{
                    ...delivered,
                    ...(carrier_org_id ? { carrier_org_id } : { without_carrier: true }),
                  }}
                />
              ))}
              <Text style={text.muted}>
                A car is on time if it arrived by the end of its window. Damaged counts what was settled as
                the carrier’s.
              </Text>
            </View>
          )
        }
      </Loaded>
      {isChoosing && <PeriodSheet period={period} onApply={show} onClose={() => setIsChoosing(false)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.card, padding: space.gutter, paddingTop: space.card },
});
