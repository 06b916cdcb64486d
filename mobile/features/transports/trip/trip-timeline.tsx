import type { Activity } from '@yardline/domain/activity';
import type { Page } from '@yardline/domain/fields';
import { LIMITS } from '@yardline/domain/limits';
import type { Trip } from '@yardline/domain/trip';

import { plateOrVin } from '@yardline/domain/vehicle';
import { listInWords } from '@yardline/domain/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListSection } from '@/components/list-section';
import { useActivityInfiniteQuery } from '@/features/activity/api';
import { useTimeFormat } from '@/hooks/use-time-format';
import { itemsOf } from '@/store/api';
import { TimelineEntry } from '../detail/timeline';

const PLATES_NAMED = 3;
const SAME_SAVE_MS = 5000;

type SharedEntry = Activity & { cars: Map<string, string> };

/** One save writes a line for each car. Those that read the same become one. */
function merged(data: { pages: Page<Activity>[] }): Page<SharedEntry> {
  const items: SharedEntry[] = [];
  const newestByWords = new Map<string, SharedEntry>();
  for (const entry of itemsOf(data)) {
    const car = entry.vehicle ? plateOrVin(entry.vehicle) : '';
    // A car that comes or goes changes its carrier and driver, which would read as the trip's.
    const changes = entry.changes.some(({ field }) => field === 'trip') ? [] : entry.changes;
    const words = JSON.stringify([entry.actor_id, entry.summary, changes, entry.note]);
    const alike = newestByWords.get(words);
    const isSameSave =
      alike &&
      !alike.cars.has(entry.target_id) &&
      Date.parse(alike.created_at) - Date.parse(entry.created_at) < SAME_SAVE_MS;
    if (isSameSave) {
      alike.cars.set(entry.target_id, car);
    } else {
      const shared = { ...entry, changes, cars: new Map([[entry.target_id, car]]) };
      newestByWords.set(words, shared);
      items.push(shared);
    }
  }
  return { items, next_cursor: null };
}

export function TripTimeline({ trip }: { trip: Trip }): ReactNode {
  const activity = useActivityInfiniteQuery({
    target_type: 'trip',
    target_id: trip.id,
    limit: LIMITS.pageItems,
  });
  const format = useTimeFormat(trip.timezone);

  function carsIn({ cars }: SharedEntry): string {
    const isAll = cars.size > 1 && trip.transports.every(({ id }) => cars.has(id));
    return isAll || cars.size > PLATES_NAMED ? `${cars.size} cars` : listInWords([...cars.values()]);
  }

  return (
    <View testID="timeline">
      <ListSection
        title="Timeline"
        query={{
          ...activity,
          currentData: activity.currentData && { pages: [merged(activity.currentData)] },
        }}
        empty="Nothing has happened yet."
      >
        {(entry) => <TimelineEntry entry={entry} format={format} subject={carsIn(entry)} />}
      </ListSection>
    </View>
  );
}
