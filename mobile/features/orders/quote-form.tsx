import type { Order } from '@yardline/domain/order';
import { offerFields, type Quote, type QuoteInput } from '@yardline/domain/quote';
import { dayIn } from '@yardline/domain/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { confirmOrStop } from '@/components/dialog';
import { DateField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/form-screen';
import { useCreateFinal } from '@/components/form/use-create';
import { useSchemaForm } from '@/components/form/use-form';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { hrefOf } from '@/constants/links';
import { failureOf } from '@/store/failure';
import { serverNow } from '@/store/store';
import {
  useAddQuoteMutation,
  useApprovedQuote,
  useDecideQuoteMutation,
  useOrderQuery,
  useQuoteQuery,
} from './api';
import { BLANK_LINE, PriceFields } from './price-fields';
import { RecordHeading } from './record-parts';

const USUAL_VALIDITY_MS = 14 * 24 * 60 * 60 * 1000;

const FRAME = { title: 'Quote', backTo: '/orders' } as const;

function useSubmitQuote(): (input: QuoteInput) => Promise<Quote> {
  const [addQuote] = useAddQuoteMutation();
  const [decide] = useDecideQuoteMutation();
  return useCreateFinal(
    (input: QuoteInput) => addQuote(input).unwrap(),
    async (id) => {
      await confirmOrStop({
        title: 'Your quote was already submitted',
        message: 'It arrived without your last change. Withdraw it, and submit the changed one?',
        confirmLabel: 'Replace it',
      });
      await decide({ id, status: 'withdrawn' }).unwrap();
    },
  );
}

/** `earlier` is the quote that this one renews. */
function QuoteForm({ order, earlier }: { order: Order; earlier?: Quote }): ReactNode {
  const submitQuote = useSubmitQuote();
  const approved = useApprovedQuote(order.id);
  // The order is refreshed under the form, so a change has to stop the quote once.
  const [seenVersion, setSeenVersion] = useState<number | undefined>(order.version);
  const form = useSchemaForm(offerFields, {
    lines: earlier?.lines ?? [BLANK_LINE],
    vat_pct: earlier?.vat_pct ?? '',
    valid_until: dayIn(order.timezone, new Date(serverNow().getTime() + USUAL_VALIDITY_MS)),
    notes: earlier?.notes ?? '',
  });
  return (
    <FormScreen
      title={`Quote for ${order.number}`}
      backTo={hrefOf('order', order.id)}
      submitLabel="Submit quote"
      form={form}
      onSubmit={async (offer) => {
        const quote = await submitQuote({
          ...offer,
          order_id: order.id,
          order_version: seenVersion ?? order.version,
        }).catch((error: unknown) => {
          if (failureOf(error).code === 'stale_version') setSeenVersion(undefined);
          throw error;
        });
        router.replace(hrefOf('quote', quote.id));
      }}
    >
      <RecordHeading title={order.title} record={order} />
      {approved && <Notice message={`If this is approved, it replaces your approved ${approved.number}.`} />}
      {earlier && earlier.currency !== order.currency && (
        <Notice
          message={`${earlier.number} was in ${earlier.currency}, and this is in ${order.currency}. Check the prices.`}
        />
      )}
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

function Renewal({ order, from }: { order: Order; from: string }): ReactNode {
  return (
    <Loaded query={useQuoteQuery(from)} screen={FRAME}>
      {(earlier) => <QuoteForm order={order} earlier={earlier} />}
    </Loaded>
  );
}

export function NewQuoteScreen(): ReactNode {
  const { order: id, from } = useLocalSearchParams<{ order: string; from?: string }>();
  return (
    <Loaded query={useOrderQuery(id)} screen={FRAME}>
      {(order) => (from ? <Renewal order={order} from={from} /> : <QuoteForm order={order} />)}
    </Loaded>
  );
}
