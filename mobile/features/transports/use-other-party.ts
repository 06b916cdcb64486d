import type { Transport } from '@yardline/domain/transport';
import { useProfile } from '@/store/hooks';
import { driverOf } from './wording';

/** The other party: the carrier to an owner, and the owner to a carrier. */
export function useOtherParty(transport: Transport): { label: string; value: string } {
  return useProfile().role === 'external'
    ? { label: 'For', value: transport.org_name }
    : { label: 'Carrier', value: driverOf(transport) ?? '—' };
}
