import type { Activity, TargetType } from '@yardline/domain/activity';
import { api, pagedQuery } from '@/store/api';

export const { useActivityInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    activity: pagedQuery<Activity, { target_type: TargetType; target_id: string; limit?: number }>(
      build,
      '/activity',
      ['Activity'],
    ),
  }),
});
