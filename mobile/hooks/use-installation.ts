import { useSyncExternalStore } from 'react';
import { installation, type Installation } from '@/platform/installation';

export function useInstallation(): Installation {
  return useSyncExternalStore(installation.subscribe, installation.get);
}
