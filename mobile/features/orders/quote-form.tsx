import type { Order } from '@yardline/domain/order';
import { offerFields } from '@yardline/domain/quote';
import { dayIn } from '@yardline/domain/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { DateField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { Loaded } from '@/components/loaded';
import { hrefOf } from '@/constants/links';
import { newId } from '@/platform/new-id';
import { serverNow } from '@/store/store';
import { useAddQuoteMutation, useOrderQuery } from './api';
import { BLANK_LINE, PriceFields } from './price-fields';
import { RecordHeading } from './record-parts';

const USUAL_VALIDITY_MS = 14 * 24 * 60 * 60 * 1000;

function QuoteForm({ order }: { order: Order }): ReactNode {
  const [id] = useState(newId);
  const [addQuote] = useAddQuoteMutation();
  const form = useSchemaForm(offerFields, {
    lines: [BLANK_LINE],
    vat_pct: '',
    valid_until: dayIn(order.timezone, new Date(serverNow().getTime() + USUAL_VALIDITY_MS)),
    notes: '',
  });
  return (
    <FormScreen
      title={`Quote for ${order.number}`}
      backTo={hrefOf('order', order.id)}
      submitLabel="Submit quote"
      form={form}
      onSubmit={async (offer) => {
        const quote = await addQuote({ id, order_id: order.id, ...offer }).unwrap();
        router.replace(hrefOf('quote', quote.id));
      }}
    >
      <RecordHeading title={order.title} record={order} />
      <FormProvider {...form}>
        <PriceFields currency={order.currency} />
      </FormProvider>
      <DateField
        control={form.control}
        name="valid_until"
        label="Valid until"
        mode="date"
        zone={order.timezone}
      />
      <TextField control={form.control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}

export function NewQuoteScreen(): ReactNode {
  const { order: id } = useLocalSearchParams<{ order: string }>();
  return (
    <Loaded query={useOrderQuery(id)} screen={{ title: 'Quote', backTo: '/orders' }}>
      {(order) => <QuoteForm order={order} />}
    </Loaded>
  );
}
