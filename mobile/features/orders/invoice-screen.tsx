import { skipToken } from '@reduxjs/toolkit/query';
import type { Invoice, InvoiceAction } from '@yardline/domain/invoice';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { EditButton, WriteButton } from '@/components/record-buttons';
import { DetailRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { ActivityList } from '@/features/activity/activity-list';
import { useVehicleQuery } from '@/features/vehicles/api';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useAddShareMutation, useEditInvoiceMutation, useInvoiceQuery } from './api';
import { PriceTable } from './price-table';
import { DeleteRecordButton, OrderRow, RecordHeading } from './record-parts';
import { Sharing } from './sharing';

const backTo = '/orders?segment=invoices';

function SendButton({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, number, org_id, issuer_org_id, vehicle_id, recipient_org_id, recipient_name } = invoice;
  const [addShare] = useAddShareMutation();
  // A draft follows its order, so its vehicle or that vehicle's customer may have changed since the form asked.
  const vehicle = useVehicleQuery(issuer_org_id === org_id && vehicle_id ? vehicle_id : skipToken);
  const customerId = vehicle.currentData?.customer_org_id ?? recipient_org_id;
  const warning = customerId === recipient_org_id ? '' : `${recipient_name} is not this vehicle’s customer. `;
  return (
    <WriteButton
      grow
      disabled={vehicle.isLoading}
      label={`Share with ${recipient_name}`}
      question={{
        title: `Send ${number}?`,
        message: `${warning}Once sent, it can no longer be changed.`,
        confirmLabel: 'Send',
      }}
      write={() => addShare({ target_type: 'invoice', target_id: id, org_id: recipient_org_id }).unwrap()}
    />
  );
}

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, number, recipient_org_id, recipient_name, sent_at, paid_at, timezone } = invoice;
  const [editInvoice] = useEditInvoiceMutation();
  const format = useTimeFormat(timezone);
  const can = (action: InvoiceAction): boolean => invoice.actions.includes(action);

  const send = can('send') && <SendButton invoice={invoice} />;
  const markPaid = can('mark_paid') && (
    <WriteButton
      grow
      label="Mark paid"
      question={{
        title: `Is ${number} paid?`,
        message: `The other side is told. Only ${invoice.issuer_name} can take this back.`,
      }}
      write={() => editInvoice({ id, status: 'paid' }).unwrap()}
    />
  );

  return (
    <Screen
      title={number}
      backTo={backTo}
      onRefresh={useRefreshAll()}
      tools={can('edit') && <EditButton href={`/invoices/${id}/edit`} />}
      actions={send || markPaid}
    >
      <RecordHeading title={invoice.order_title} record={invoice} />
      {invoice.status === 'draft' && (
        <Notice
          tone="neutral"
          icon="eye-off-outline"
          message={`${recipient_name} cannot see this until it is shared.`}
        />
      )}
      <Rows>
        <OrderRow record={invoice} authorId={invoice.issuer_org_id} />
        <DetailRow label="From" value={invoice.issuer_name} />
        <DetailRow label="To" value={recipient_name} />
        {sent_at && <DetailRow label="Sent on" value={format.date(sent_at)} />}
        {paid_at && <DetailRow label="Paid on" value={format.date(paid_at)} />}
      </Rows>
      <PriceTable record={invoice} />
      {can('share') && <Sharing type="invoice" id={id} recipientId={recipient_org_id} />}
      <ActivityList type="invoice" id={id} zone={timezone} />
      {can('mark_unpaid') && (
        <WriteButton
          variant="outlined"
          label="Mark unpaid"
          question={{ title: `Is ${number} not paid after all?`, message: `${recipient_name} is told.` }}
          write={() => editInvoice({ id, status: 'sent', confirm: true }).unwrap()}
        />
      )}
      <DeleteRecordButton type="invoice" record={invoice} />
    </Screen>
  );
}

export function InvoiceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useInvoiceQuery(id)} screen={{ title: 'Invoice', backTo }}>
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </Loaded>
  );
}
