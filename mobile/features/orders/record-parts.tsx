import type { Invoice } from '@yardline/domain/invoice';
import type { Order } from '@yardline/domain/order';
import type { Quote } from '@yardline/domain/quote';
import type { ShareableType } from '@yardline/domain/share';
import { router, type Href } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/button';
import { confirm } from '@/components/dialog';
import { goBack } from '@/components/header';
import { DetailRow } from '@/components/rows';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { layout, text } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useProfile } from '@/store/hooks';
import { toast } from '@/store/toast';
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
        <StatusTag status={record.status} />
      </View>
      {record.vehicle && <VehicleTitle vehicle={record.vehicle} />}
    </>
  );
}

/** A link, except for a partner who holds nothing but a share of the quote or invoice. */
export function OrderRow({ paper, authorId }: { paper: Quote | Invoice; authorId: string }): ReactNode {
  const { role, org_id } = useProfile();
  const open = (): void => router.navigate(hrefOf('order', paper.order_id));
  const mayOpen = role !== 'external' || org_id === authorId;
  return <DetailRow label="Order" value={paper.order_number} onPress={mayOpen ? open : undefined} />;
}

export function EditButton({ href }: { href: Href }): ReactNode {
  return (
    <Button
      needsConnection
      variant="plain"
      size="small"
      icon="create-outline"
      label="Edit"
      onPress={() => router.push(href)}
    />
  );
}

interface WriteButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> {
  /** Asked first, for what cannot be undone. */
  question?: Omit<Parameters<typeof confirm>[0], 'confirmLabel'> & { confirmLabel?: string };
  write: () => Promise<unknown>;
}

export function WriteButton({ question, write, ...button }: WriteButtonProps): ReactNode {
  const [run, busy] = useAction(write);
  async function press(): Promise<void> {
    if (!question || (await confirm({ confirmLabel: button.label, danger: button.danger, ...question })))
      await run();
  }
  return <Button needsConnection {...button} busy={busy} onPress={press} />;
}

export function DeleteButton({ type, record }: { type: ShareableType; record: AnyRecord }): ReactNode {
  const [deleteRecord] = useDeleteOrderRecordMutation();
  if (!record.actions.includes('delete')) return null;
  async function remove(): Promise<void> {
    await deleteRecord({ type, id: record.id }).unwrap();
    toast.success(`${record.number} deleted`);
    goBack('/orders');
  }
  const message = `It disappears for everyone${type === 'order' ? ', and so do its quotes' : ''}.`;
  return (
    <WriteButton
      danger
      variant="plain"
      icon="trash-outline"
      label={`Delete ${type}`}
      question={{ title: `Delete ${record.number}?`, message, confirmLabel: 'Delete' }}
      write={remove}
    />
  );
}
