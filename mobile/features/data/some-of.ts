import { formatNumber } from '@/format/numbers';

/** The start of a list, such as "a, b and 12 more". */
export function someOf(items: readonly (string | number)[], most: number): string {
  const shown = items.slice(0, most).join(', ');
  return items.length > most ? `${shown} and ${formatNumber(items.length - most)} more` : shown;
}
