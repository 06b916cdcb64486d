import * as z from 'zod';

export const EXPORT_ENTITIES = [
  'vehicles',
  'inspections',
  'transports',
  'orders',
  'quotes',
  'invoices',
  'appointments',
] as const;
export type ExportEntity = (typeof EXPORT_ENTITIES)[number];

export const exportParams = z.object({
  entity: z.preprocess(
    // Orders also go by the name of their resource.
    (name) => (name === 'work-orders' ? 'orders' : name),
    z.enum(EXPORT_ENTITIES, `Choose one of ${EXPORT_ENTITIES.join(', ')}`),
  ),
});

export function exportFileName(entity: ExportEntity, day: string): string {
  return `${entity}-${day}.csv`;
}
