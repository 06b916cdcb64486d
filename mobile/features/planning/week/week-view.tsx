import { dayField } from '@yardline/domain/fields';
import type { WeekJob } from '@yardline/domain/planning';
import { dayIn, mondayOf } from '@yardline/domain/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { layout, space, text } from '@/constants/theme';
import { PeriodStepper } from '@/features/calendar/period-stepper';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useWide } from '@/hooks/use-wide';
import { serverNow } from '@/store/store';
import { useWeekQuery } from '../api';
import { DayList } from './day-list';
import { Legend } from './legend';
import { MoveSheet } from './move-sheet';
import { WeekGrid } from './week-grid';
import { carsIn } from './week-jobs';

const showDay = (day: string): void => router.setParams({ day });

function totalsOf(jobs: WeekJob[]): string {
  const trips = jobs.filter(({ vehicle }) => !vehicle).length;
  return joined(plural(carsIn(jobs), 'car'), trips > 0 && plural(trips, 'trip'));
}

export function WeekView(): ReactNode {
  const today = dayIn(useTimeFormat().zone, serverNow());
  const day = dayField.safeParse(useLocalSearchParams().day).data ?? today;
  const query = useWeekQuery(mondayOf(day));
  const jobs = query.currentData?.jobs;
  const wide = useWide();
  const [moving, setMoving] = useState<WeekJob>();

  return (
    <View style={layout.fill}>
      <View style={styles.controls}>
        <View style={wide ? styles.stepper : layout.fill}>
          <PeriodStepper unit="week" day={day} onChange={showDay} />
        </View>
        {wide && (
          <>
            {mondayOf(day) !== mondayOf(today) && (
              <Button size="small" variant="plain" label="This week" onPress={() => showDay(today)} />
            )}
            <Text style={[text.label, layout.fill]}>{jobs && totalsOf(jobs)}</Text>
            <Legend />
          </>
        )}
      </View>
      {query.currentData?.truncated && (
        <View style={styles.notice}>
          <Notice message="This week has more cars than fit here, so its last days are not complete. Transports lists them all." />
        </View>
      )}
      <Loaded query={query}>
        {(week) =>
          wide ? (
            <WeekGrid week={week} today={today} onChooseMove={setMoving} />
          ) : (
            <DayList
              {...{ week, day, today }}
              onChooseDay={showDay}
              onChooseMove={setMoving}
              onRefresh={query.refetch}
            />
          )
        }
      </Loaded>
      {moving && (
        <MoveSheet
          job={jobs?.find(({ id }) => id === moving.id) ?? moving}
          today={today}
          onClose={() => setMoving(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...layout.row, paddingHorizontal: space.sm, paddingVertical: space.xs },
  stepper: { minWidth: 280 },
  notice: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
