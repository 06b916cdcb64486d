import { choicesByName, type Choice } from '@/components/choice';
import { usePartners } from '@/features/directory/api';
import { useMay } from '@/store/hooks';
import { useRecentPlacesQuery } from '../api';

/** The carriers of recent bookings, latest first. Then contractors, which haulage firms usually are. */
export function useCarriers(): Choice[] {
  const partners = usePartners();
  const skip = !useMay('planTransports');
  const recentIds = useRecentPlacesQuery(undefined, { skip }).data?.carrier_org_ids ?? [];
  const all = ['contractor', 'supplier'].flatMap((kind) => partners.filter(({ type }) => type === kind));
  const recent = recentIds.flatMap((id) => all.filter((partner) => partner.id === id));
  return choicesByName([...new Set([...recent, ...all])]);
}
