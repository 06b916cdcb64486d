import type { TargetType } from '@yardline/domain/activity';
import type { Href } from 'expo-router';

const FOLDERS = {
  vehicle: 'vehicles',
  transport: 'transports',
  trip: 'trips',
  order: 'work-orders',
  quote: 'quotes',
  invoice: 'invoices',
} as const satisfies Partial<Record<TargetType, string>>;

export function hrefOf(type: TargetType, id: string): Href {
  if (type === 'appointment') return `/planning?segment=calendar&appointment=${id}`;
  return `/${FOLDERS[type]}/${id}`;
}
