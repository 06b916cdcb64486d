import type { Profile } from '@yardline/domain/account';
import { may, type Permission } from '@yardline/domain/permissions';
import { useDispatch, useSelector } from 'react-redux';
import { selectProfile, type AppDispatch, type RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** The signed-in user, for screens behind the sign-in. */
export function useProfile(): Profile {
  const profile = useAppSelector(selectProfile);
  if (!profile) throw new Error('This screen needs a signed-in user');
  return profile;
}

export function useMay(permission: Permission): boolean {
  return may(useProfile().role, permission);
}

export function useOnline(): boolean {
  return useAppSelector((state) => state.serverLink.online);
}
