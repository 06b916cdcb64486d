import type { Order } from '@yardline/domain/order';
import { isDeepStrictEqual } from 'node:util';
import type { Events } from './events';

const DETAILS = {
  title: 'title',
  description: 'description',
  vehicle_id: 'vehicle',
  damages: 'damage to repair',
  due_date: 'due date',
} as const;

export function changedDetails(before: Order, after: Order): string[] {
  const fields = Object.keys(DETAILS) as (keyof typeof DETAILS)[];
  return fields
    .filter((field) => !isDeepStrictEqual(before[field], after[field]))
    .map((field) => DETAILS[field]);
}

/** The winner reads this, and may not learn the number of a rival's quote. */
export function replacedQuote({ record, replaced }: Events['quote.approved']): string {
  return replaced?.supplier_org_id === record.supplier_org_id ? replaced.number : 'an earlier quote';
}
