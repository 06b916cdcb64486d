import type { Quote, QuoteAction, QuotePatch } from '@yardline/domain/quote';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { withConfirmation } from '@/components/dialog';
import { WriteButton } from '@/components/record-buttons';
import { formatMoney } from '@/format/numbers';
import { useApprovedQuote, useDecideQuoteMutation } from './api';
import { SubmitQuoteButton } from './cards';

export const PINNED_ACTIONS: QuoteAction[] = ['submit', 'reject', 'approve', 'withdraw', 'renew'];

interface Ending {
  label: string;
  question: { title: string; message: string; confirmLabel: string };
  status: QuotePatch['status'];
}

/** How this reader can end the quote without approving it. */
function endingOf({ number, status, actions, supplier_name, org_name }: Quote): Ending | undefined {
  const withdraw = (label: string, message: string): Ending => ({
    label,
    question: { title: `Withdraw ${number}?`, message, confirmLabel: 'Withdraw' },
    status: 'withdrawn',
  });
  if (actions.includes('withdraw'))
    return withdraw('Withdraw quote', `${org_name} is told, and can no longer approve it.`);
  if (!actions.includes('reject')) return undefined;
  if (status === 'requested')
    return withdraw('Withdraw request', `${supplier_name} is told, and can no longer answer it.`);
  const question = {
    title: `Reject ${number}?`,
    message: `${supplier_name} is told.`,
    confirmLabel: 'Reject',
  };
  return { label: 'Reject', question, status: 'rejected' };
}

function ApproveButton({ quote }: { quote: Quote }): ReactNode {
  const { id, total, currency, order_id, order_number, supplier_name } = quote;
  const [decide] = useDecideQuoteMutation();
  const replaced = useApprovedQuote(order_id);
  const consequences = [
    replaced && `This replaces the approved ${replaced.number} from ${replaced.supplier_name}, who is told.`,
    `${order_number} is assigned to ${supplier_name}, and its other quotes are rejected.`,
  ];
  // The server asks about what this screen does not know of: a colleague's approval, or a changed order.
  const approve = (confirm: true | undefined): Promise<Quote> =>
    decide({ id, status: 'approved', replaces: replaced?.number, confirm: confirm ?? false }).unwrap();
  return (
    <WriteButton
      grow
      label="Approve"
      question={{
        title: `Approve ${formatMoney(total, currency)}?`,
        message: consequences.filter(Boolean).join(' '),
      }}
      write={() => withConfirmation(approve, 'Approve anyway')}
    />
  );
}

export function QuoteButtons({ quote }: { quote: Quote }): ReactNode {
  const { id, order_id, actions } = quote;
  const [decide] = useDecideQuoteMutation();
  const ending = endingOf(quote);
  return (
    <>
      {actions.includes('submit') && <SubmitQuoteButton orderId={order_id} />}
      {actions.includes('renew') && (
        <Button
          needsConnection
          grow
          label="Renew quote"
          onPress={() => router.push(`/quotes/new?order=${order_id}&from=${id}`)}
        />
      )}
      {ending && (
        <WriteButton
          grow
          danger
          variant="outlined"
          label={ending.label}
          question={ending.question}
          write={() => decide({ id, status: ending.status }).unwrap()}
        />
      )}
      {actions.includes('approve') && <ApproveButton quote={quote} />}
    </>
  );
}
