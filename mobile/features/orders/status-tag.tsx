import { INVOICE_STATUS_LABELS, type Invoice } from '@yardline/domain/invoice';
import { isOverdue, ORDER_STATUS_LABELS, SUPPLIER_TYPES, type Order } from '@yardline/domain/order';
import { QUOTE_STATUS_LABELS, type Quote } from '@yardline/domain/quote';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/tag';
import { space, type Tone } from '@/constants/theme';
import { useProfile } from '@/store/hooks';
import { serverNow } from '@/store/store';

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

/** The status of an order, a quote or an invoice, as this reader should understand it. */
export function StatusTag({ record }: { record: Order | Quote | Invoice }): ReactNode {
  const { type } = useProfile().organisation;
  if ('withdrawn_at' in record && record.withdrawn_at) return <Tag label="Withdrawn" />;
  const status = <Tag label={LABELS[record.status]} tone={TONES[record.status]} />;
  if (!('due_date' in record)) return status;

  const isSupplier = SUPPLIER_TYPES.some((each) => each === type);
  const isGivenOut = record.status === 'assigned' || record.status === 'in_progress';
  if (isSupplier && isGivenOut && !record.assignee_org_id) return <Tag label="Not assigned to you" />;
  return (
    <View style={styles.tags}>
      {status}
      {isOverdue(record, serverNow()) && <Tag label="Overdue" tone="danger" />}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { alignItems: 'flex-end', gap: space.xs } });
