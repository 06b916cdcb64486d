import type { Invoice } from '@yardline/domain/invoice';
import type { Order } from '@yardline/domain/order';
import type { Quote } from '@yardline/domain/quote';
import type { ShareableType } from '@yardline/domain/share';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card, CardFact } from '@/components/card';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { layout, text } from '@/constants/theme';
import { formatMoney } from '@/format/numbers';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useProfile } from '@/store/hooks';
import { StatusTag } from './status-tag';

interface RecordCardProps {
  type: ShareableType;
  record: Order | Quote | Invoice;
  title: string;
  /** Leaves out the vehicle, on a screen that already names it. */
  brief?: boolean;
  outlined?: boolean;
  /** The footer. */
  children: ReactNode;
}

function RecordCard({ type, record, title, brief, outlined, children }: RecordCardProps): ReactNode {
  const { id, number, vehicle } = record;
  return (
    <Card testID={number} outlined={outlined} footer={children} onPress={() => router.push(hrefOf(type, id))}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text style={text.caption}>{number}</Text>
          <Text style={text.strong} numberOfLines={2}>
            {title}
          </Text>
        </View>
        <StatusTag record={record} />
      </View>
      {vehicle && !brief && <VehicleTitle vehicle={vehicle} />}
    </Card>
  );
}

export function OrderCard({ order, brief }: { order: Order; brief?: boolean }): ReactNode {
  const isPartner = useProfile().role === 'external';
  const format = useTimeFormat(order.timezone);
  const isNewJob = isPartner && order.actions.includes('start');
  return (
    <RecordCard type="order" record={order} title={order.title} brief={brief} outlined={isNewJob}>
      {isPartner ? (
        <CardFact grow label={order.assignee_org_id ? 'Assigned to you by' : 'From'} value={order.org_name} />
      ) : (
        <CardFact grow label="Assignee" value={order.assignee_name ?? 'Nobody yet'} />
      )}
      {order.due_date && <CardFact label="Due" value={format.day(order.due_date)} />}
    </RecordCard>
  );
}

interface SubmitQuoteProps {
  orderId: string;
  small?: boolean;
  outlined?: boolean;
}

export function SubmitQuoteButton({ orderId, small, outlined }: SubmitQuoteProps): ReactNode {
  return (
    <Button
      needsConnection
      grow={!small}
      size={small ? 'small' : 'regular'}
      variant={outlined ? 'outlined' : 'filled'}
      label="Submit quote"
      onPress={() => router.push(`/quotes/new?order=${orderId}`)}
    />
  );
}

/** `brief` is for the order's own screen: the card is then titled with the supplier's name. */
export function QuoteCard({ quote, brief }: { quote: Quote; brief?: boolean }): ReactNode {
  const { order_id, order_title, supplier_name, valid_until, total, currency } = quote;
  const isOwn = useProfile().org_id === quote.supplier_org_id;
  const format = useTimeFormat(quote.timezone);
  const awaitsOffer = quote.actions.includes('submit') && !brief;
  const title = brief ? supplier_name : order_title;
  return (
    <RecordCard type="quote" record={quote} title={title} brief={brief} outlined={awaitsOffer}>
      {brief ? (
        <CardFact
          grow
          label={valid_until ? 'Valid until' : 'Requested'}
          value={format.day(valid_until ?? quote.created_at)}
        />
      ) : (
        <CardFact grow label={isOwn ? 'For' : 'Supplier'} value={isOwn ? quote.org_name : supplier_name} />
      )}
      {valid_until && <CardFact label="Total" value={formatMoney(total, currency)} />}
      {awaitsOffer && <SubmitQuoteButton small orderId={order_id} />}
    </RecordCard>
  );
}

export function InvoiceCard({ invoice, brief }: { invoice: Invoice; brief?: boolean }): ReactNode {
  const isOwn = useProfile().org_id === invoice.issuer_org_id;
  return (
    <RecordCard type="invoice" record={invoice} title={invoice.order_title} brief={brief}>
      <CardFact
        grow
        label={isOwn ? 'To' : 'From'}
        value={isOwn ? invoice.recipient_name : invoice.issuer_name}
      />
      <CardFact label="Total" value={formatMoney(invoice.total, invoice.currency)} />
    </RecordCard>
  );
}
