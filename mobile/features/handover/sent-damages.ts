import type { SentDamage } from '@yardline/domain/findings';
import { newId } from '@/platform/new-id';
import { isTemporaryId } from '@/store/yard-upgrade';
import { areaMarkId, type Findings } from './findings';

/** The damages of a request. Each goes under its id, unless the server cannot know that id. */
export function sentDamages({ damages, as_signed }: Findings): {
  damages: SentDamage[];
  repaired_damage_ids?: string[];
} {
  const repairedIds = (as_signed?.repaired_damages ?? []).map(({ id }) => id);
  // A repair that cannot be named is sent as a complete list: no ids at all, and what it leaves out is repaired.
  if (repairedIds.some(isTemporaryId)) return { damages: damages.map(({ id, ...damage }) => damage) };
  return {
    damages: damages.map(({ id, ...damage }) =>
      isTemporaryId(id) ? damage : { ...damage, id: id === areaMarkId(damage.area) ? newId() : id },
    ),
    repaired_damage_ids: repairedIds,
  };
}
