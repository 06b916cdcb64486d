import { api, TAGS } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

/** Pull to refresh for a screen whose sections each load their own data. */
export function useRefreshAll(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(api.util.invalidateTags([...TAGS]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
