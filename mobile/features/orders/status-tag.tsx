import { INVOICE_STATUS_LABELS } from '@yardline/domain/invoice';
import { ORDER_STATUS_LABELS } from '@yardline/domain/order';
import { QUOTE_STATUS_LABELS } from '@yardline/domain/quote';
import type { ReactNode } from 'react';
import { Tag } from '@/components/tag';
import type { Tone } from '@/constants/theme';

const LABELS = { ...ORDER_STATUS_LABELS, ...QUOTE_STATUS_LABELS, ...INVOICE_STATUS_LABELS };
type AnyStatus = keyof typeof LABELS;

const TONES: Record<AnyStatus, Tone> = {
  open: 'moving',
  assigned: 'accent',
  in_progress: 'warning',
  done: 'success',
  cancelled: 'neutral',
  requested: 'moving',
  submitted: 'accent',
  approved: 'success',
  rejected: 'danger',
  expired: 'neutral',
  draft: 'neutral',
  sent: 'accent',
  paid: 'success',
};

/** The status of an order, a quote or an invoice. */
export function StatusTag({ status }: { status: AnyStatus }): ReactNode {
  return <Tag label={LABELS[status]} tone={TONES[status]} />;
}
