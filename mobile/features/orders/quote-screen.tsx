import type { Quote, QuoteAction } from '@yardline/domain/quote';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Loaded } from '@/components/loaded';
import { DetailRow, Rows } from '@/components/rows';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { ActivityList } from '@/features/activity/activity-list';
import { useRefreshAll } from '@/hooks/use-refresh-all';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useQuoteQuery } from './api';
import { PriceTable } from './price-table';
import { PINNED_ACTIONS, QuoteButtons } from './quote-buttons';
import { DeleteRecordButton, OrderRow, RecordHeading } from './record-parts';
import { Sharing } from './sharing';

function QuoteDetail({ quote }: { quote: Quote }): ReactNode {
  const { id, number, supplier_name, valid_until, notes, timezone } = quote;
  const format = useTimeFormat(timezone);
  const can = (action: QuoteAction): boolean => quote.actions.includes(action);

  return (
    <Screen
      title={number}
      backTo="/orders?segment=quotes"
      onRefresh={useRefreshAll()}
      actions={PINNED_ACTIONS.some(can) && <QuoteButtons quote={quote} />}
    >
      <RecordHeading title={quote.order_title} record={quote} />
      <Rows>
        <OrderRow record={quote} authorId={quote.supplier_org_id} />
        <DetailRow label="Supplier" value={supplier_name} />
        <DetailRow label="For" value={quote.org_name} />
        {valid_until && <DetailRow label="Valid until" value={format.date(valid_until)} />}
      </Rows>
      <PriceTable record={quote} />
      {notes !== '' && (
        <Section title="Notes">
          <Text selectable style={text.body}>
            {notes}
          </Text>
        </Section>
      )}
      {can('share') && <Sharing type="quote" id={id} />}
      <ActivityList type="quote" id={id} zone={timezone} />
      <DeleteRecordButton type="quote" record={quote} />
    </Screen>
  );
}

export function QuoteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useQuoteQuery(id)} screen={{ title: 'Quote', backTo: '/orders?segment=quotes' }}>
      {(quote) => <QuoteDetail quote={quote} />}
    </Loaded>
  );
}
