import type { Invoice } from '@yardline/domain/invoice';
import type { Order } from '@yardline/domain/order';
import type { Quote } from '@yardline/domain/quote';
import type { ShareableType } from '@yardline/domain/share';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { DeleteButton } from '@/components/record-buttons';
import { DetailRow } from '@/components/rows';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { layout, text } from '@/constants/theme';
import { useProfile } from '@/store/hooks';
import { useDeleteOrderRecordMutation } from './api';
import { StatusTag } from './status-tag';

type AnyRecord = Order | Quote | Invoice;

export function RecordHeading({ title, record }: { title: string; record: AnyRecord }): ReactNode {
  return (
    <>
      <View style={layout.row}>
        <Text selectable style={[text.title, layout.fill]}>
          {title}
        </Text>
        <StatusTag record={record} />
      </View>
      {record.vehicle && <VehicleTitle vehicle={record.vehicle} />}
    </>
  );
}

/** Links to the order, except for a partner with whom only this was shared, or whose request was withdrawn. */
export function OrderRow({ record, authorId }: { record: Quote | Invoice; authorId: string }): ReactNode {
  const { role, org_id } = useProfile();
  const open = (): void => router.navigate(hrefOf('order', record.order_id));
  const isDeadRequest = 'withdrawn_at' in record && record.withdrawn_at !== null && !record.valid_until;
  const mayOpen = role !== 'external' || (org_id === authorId && !isDeadRequest);
  return <DetailRow label="Order" value={record.order_number} onPress={mayOpen ? open : undefined} />;
}

export function DeleteRecordButton({ type, record }: { type: ShareableType; record: AnyRecord }): ReactNode {
  const [deleteRecord] = useDeleteOrderRecordMutation();
  if (!record.actions.includes('delete')) return null;
  return (
    <DeleteButton
      noun={type}
      name={record.number}
      consequence={`It disappears for everyone${type === 'order' ? ', and so do its quotes' : ''}.`}
      remove={() => deleteRecord({ type, id: record.id }).unwrap()}
      backTo="/orders"
    />
  );
}
