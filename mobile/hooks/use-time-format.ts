import { useMemo } from 'react';
import { timeFormat, type TimeFormat } from '@/format/time';
import { useProfile } from '@/store/hooks';
import { serverNow } from '@/store/store';

/** Times in a record's zone, or else in that of the user's organisation. */
export function useTimeFormat(zone?: string): TimeFormat {
  const ownZone = useProfile().organisation.timezone;
  return useMemo(() => timeFormat(zone ?? ownZone, serverNow), [zone, ownZone]);
}
