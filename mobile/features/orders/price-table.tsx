import { lineTotal, totalsOf, type Priced } from '@yardline/domain/pricing';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { DetailRow, ListRow, Rows } from '@/components/rows';
import { color, text } from '@/constants/theme';
import { formatMoney } from '@/format/numbers';

interface TotalProps {
  lines: Parameters<typeof totalsOf>[0];
  vat_pct: number;
  currency: string;
}

export function TotalRows({ lines, vat_pct, currency }: TotalProps): ReactNode {
  const { rounding, subtotal, vat, total } = totalsOf(lines, vat_pct);
  return (
    <Rows>
      {Number(rounding) !== 0 && <DetailRow label="Rounding" value={formatMoney(rounding, currency)} />}
      <DetailRow label="Subtotal" value={formatMoney(subtotal, currency)} />
      <DetailRow label={`VAT ${vat_pct}%`} value={formatMoney(vat, currency)} />
      <DetailRow label="Total">
        <Text selectable testID="total" style={[text.section, { color: color.accentBright }]}>
          {formatMoney(total, currency)}
        </Text>
      </DetailRow>
    </Rows>
  );
}

export function PriceTable({ record }: { record: Priced & { currency: string } }): ReactNode {
  const { lines, vat_pct, currency } = record;
  if (lines.length === 0) return null;
  return (
    <>
      <Rows>
        {lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.desc}
            subtitle={`${line.qty} × ${formatMoney(line.unit_price, currency)}`}
          >
            <Text style={text.body}>{formatMoney(lineTotal(line), currency)}</Text>
          </ListRow>
        ))}
      </Rows>
      <TotalRows lines={lines} vat_pct={vat_pct} currency={currency} />
    </>
  );
}
