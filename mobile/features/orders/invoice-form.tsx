import { invoiceFields, type Invoice, type InvoicePatch } from '@yardline/domain/invoice';
import type { Order } from '@yardline/domain/order';
import type { Priced } from '@yardline/domain/pricing';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import * as z from 'zod';
import { choicesByName } from '@/components/choice';
import { withConfirmation } from '@/components/dialog';
import { SelectField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/form-screen';
import { useCreate } from '@/components/form/use-create';
import { useSchemaForm } from '@/components/form/use-form';
import { goBack } from '@/components/header';
import { Loaded } from '@/components/loaded';
import { hrefOf } from '@/constants/links';
import { usePartners } from '@/features/directory/api';
import { itemsOf } from '@/store/api';
import { useMay } from '@/store/hooks';
import {
  useAddInvoiceMutation,
  useEditInvoiceMutation,
  useInvoiceQuery,
  useOrderQuery,
  useQuotesInfiniteQuery,
} from './api';
import { BLANK_LINE, PriceFields } from './price-fields';

const FRAME = { title: 'Invoice', backTo: '/orders?segment=invoices' } as const;

/** What is left empty, the server fills in. */
const invoiceForm = z.object({
  ...invoiceFields.shape,
  number: invoiceFields.shape.number.nullable(),
  recipient_org_id: invoiceFields.shape.recipient_org_id.nullable(),
});

type DraftValues = Omit<InvoicePatch, 'status' | 'confirm'>;

interface InvoiceFormProps {
  title: string;
  currency: string;
  /** The draft being edited. */
  invoice?: Invoice;
  /** What the lines and the VAT rate start from. */
  prices?: Priced;
  onSave: (values: DraftValues) => Promise<void>;
}

function InvoiceForm({ title, currency, invoice, prices, onSave }: InvoiceFormProps): ReactNode {
  const customers = usePartners().filter(({ type }) => type === 'customer');
  const form = useSchemaForm(invoiceForm, {
    number: invoice?.number ?? null,
    recipient_org_id: invoice?.recipient_org_id ?? null,
    lines: prices?.lines.length ? prices.lines : [BLANK_LINE],
    vat_pct: prices?.vat_pct ?? '',
  });
  return (
    <FormScreen
      {...FRAME}
      title={title}
      submitLabel="Save draft"
      form={form}
      onSubmit={({ number, recipient_org_id, ...priced }) =>
        onSave({ ...priced, number: number ?? undefined, recipient_org_id: recipient_org_id ?? undefined })
      }
    >
      <TextField
        control={form.control}
        name="number"
        label="Invoice number"
        hint={invoice ? undefined : 'Your own, or leave it empty to be given one'}
        autoCapitalize="characters"
        nullable
      />
      {useMay('administer') && (
        <SelectField
          control={form.control}
          name="recipient_org_id"
          label="Customer"
          none={invoice ? undefined : 'The vehicle’s customer'}
          choices={choicesByName(customers)}
        />
      )}
      <FormProvider {...form}>
        <PriceFields currency={currency} />
      </FormProvider>
    </FormScreen>
  );
}

/** Asks first if the new recipient is not the vehicle's customer. */
function useEditDraft(): (patch: DraftValues & { id: string }) => Promise<Invoice> {
  const [editInvoice] = useEditInvoiceMutation();
  return (patch) =>
    withConfirmation((confirm) => editInvoice({ ...patch, confirm: confirm ?? false }).unwrap());
}

function NewInvoice({ order }: { order: Order }): ReactNode {
  const [addInvoice] = useAddInvoiceMutation();
  const create = useCreate({
    noun: 'invoice',
    add: (input: DraftValues) =>
      withConfirmation((confirm) =>
        addInvoice({ ...input, order_id: order.id, confirm: confirm ?? false }).unwrap(),
      ),
    edit: useEditDraft(),
  });
  const approved = useQuotesInfiniteQuery({ order_id: order.id, status: 'approved' });
  return (
    <Loaded query={approved} screen={FRAME}>
      {(data) => (
        <InvoiceForm
          key={itemsOf(data)[0]?.id}
          title={`Invoice for ${order.number}`}
          currency={(itemsOf(data)[0] ?? order).currency}
          prices={itemsOf(data)[0]}
          onSave={async (values) => {
            const { id } = await create(values);
            router.replace(hrefOf('invoice', id));
          }}
        />
      )}
    </Loaded>
  );
}

export function NewInvoiceScreen(): ReactNode {
  const { order: id } = useLocalSearchParams<{ order: string }>();
  return (
    <Loaded query={useOrderQuery(id)} screen={FRAME}>
      {(order) => <NewInvoice order={order} />}
    </Loaded>
  );
}

export function EditInvoiceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editDraft = useEditDraft();
  return (
    <Loaded query={useInvoiceQuery(id)} screen={FRAME}>
      {(invoice) => (
        <InvoiceForm
          title={`Edit ${invoice.number}`}
          currency={invoice.currency}
          invoice={invoice}
          prices={invoice}
          onSave={async (values) => {
            await editDraft({ id, ...values });
            goBack(hrefOf('invoice', id));
          }}
        />
      )}
    </Loaded>
  );
}
