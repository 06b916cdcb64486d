import { useProfile } from '@/store/hooks';
import type { ListedJob } from './job';
import { whoDrives } from './wording';

/** The other party: the carrier to an owner, and the owner to a carrier. */
export function useOtherParty(job: ListedJob): { label: string; value: string } {
  return useProfile().role === 'external'
    ? { label: 'For', value: job.org_name }
    : { label: 'Carrier', value: whoDrives(job) ?? '—' };
}
