import type { Views } from '@yardline/domain/views';
import { sql, type RawBuilder } from 'kysely';

/** The latest photo of each view, among the examined handovers that count and meet a condition on `taken`. */
export function latestViews(condition: RawBuilder<unknown>): RawBuilder<Views> {
  return sql`(
    select coalesce(jsonb_object_agg(key, value order by taken.performed_at, taken.id), '{}')
    from handover as taken, jsonb_each(taken.views)
    where ${condition} and taken.shown is not null and taken.deleted_at is null and taken.standing <> 'void')`;
}
