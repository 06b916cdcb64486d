import { choicesByName, type Choice } from '@/components/choice';
import { usePartners } from '@/features/directory/api';

/** Haulage firms are usually contractors, so those come first. */
export function useCarriers(): Choice[] {
  const partners = usePartners();
  return choicesByName(
    ['contractor', 'supplier'].flatMap((kind) => partners.filter(({ type }) => type === kind)),
  );
}
