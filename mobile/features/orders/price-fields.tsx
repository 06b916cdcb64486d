import { LIMITS } from '@yardline/domain/limits';
import { lineInput, vatField, type LineEntry } from '@yardline/domain/pricing';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { MoneyField, TextField } from '@/components/form/fields';
import { layout, size, space, text } from '@/constants/theme';
import { TotalRows } from './price-table';

interface PriceEntry {
  lines: LineEntry[];
  vat_pct: string | number;
}

export const BLANK_LINE: LineEntry = { desc: '', qty: '1', unit_price: '' };

const amounts = lineInput.omit({ desc: true });

/** A line is added to the total as soon as its quantity and price are valid. */
function LiveTotal({ currency }: { currency: string }): ReactNode {
  const [entries, vat] = useWatch<PriceEntry, ['lines', 'vat_pct']>({ name: ['lines', 'vat_pct'] });
  const lines = entries.flatMap((entry) => amounts.safeParse(entry).data ?? []);
  return <TotalRows lines={lines} vat_pct={vatField.safeParse(vat).data ?? 0} currency={currency} />;
}

/** The lines, the VAT rate and the total of the form in the nearest `FormProvider`. */
export function PriceFields({ currency }: { currency: string }): ReactNode {
  const { control } = useFormContext<PriceEntry>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} testID={`line-${index + 1}`}>
          <View style={styles.head}>
            <Text style={[text.overline, layout.fill]}>Line {index + 1}</Text>
            {fields.length > 1 && (
              <IconButton
                icon="trash-outline"
                label={`Remove line ${index + 1}`}
                onPress={() => remove(index)}
              />
            )}
          </View>
          <TextField control={control} name={`lines.${index}.desc`} label="Description" />
          <View style={styles.pair}>
            <MoneyField control={control} name={`lines.${index}.qty`} label="Quantity" style={layout.fill} />
            <MoneyField
              control={control}
              name={`lines.${index}.unit_price`}
              label={`Unit price (${currency})`}
              style={layout.fill}
            />
          </View>
        </Card>
      ))}
      {fields.length < LIMITS.linesPerQuote && (
        <Button
          variant="outlined"
          size="small"
          icon="add"
          label="Add line"
          onPress={() => append(BLANK_LINE)}
        />
      )}
      <MoneyField control={control} name="vat_pct" label="VAT rate (%)" />
      <LiveTotal currency={currency} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', minHeight: size.target, marginVertical: -space.sm },
  pair: { flexDirection: 'row', gap: space.md },
});
