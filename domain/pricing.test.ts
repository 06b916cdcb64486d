import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lineInput, lineTotal, totalsOf } from './pricing';

test.each([
  [
    [
      [2, '100.00'],
      [1, '50.00'],
    ],
    21,
    '302.50',
  ],
  [[[0.5, '2.01']], 0, '1.01'],
  [
    [
      [0.5, '0.01'],
      [0.5, '0.01'],
      [0.5, '0.01'],
    ],
    0,
    '0.02',
  ],
  [[[0.5, '0.05']], 21, '0.03'],
  [[], 21, '0.00'],
] as const)('%j at %d per cent is %s, rounded once', (lines, vat, total) => {
  expect(
    totalsOf(
      lines.map(([qty, unit_price]) => ({ qty, unit_price })),
      vat,
    ).total,
  ).toBe(total);
});

test('agrees with whole-number arithmetic, and its parts add up', () => {
  const line = fc.tuple(fc.integer({ min: 1, max: 9_999_999 }), fc.bigInt({ min: 0n, max: 99_999_999_999n }));
  const cents = (amount: string) => BigInt(amount.replace('.', ''));
  const property = fc.property(fc.array(line), fc.integer({ min: 0, max: 10_000 }), (lines, vat) => {
    const {
      subtotal,
      vat: tax,
      total,
    } = totalsOf(
      lines.map(([qty, price]) => ({ qty: qty / 100, unit_price: `${price}e-2` })),
      vat / 100,
    );
    const exact = lines.reduce((sum, [qty, price]) => sum + BigInt(qty) * price, 0n) * BigInt(10_000 + vat);
    expect(cents(total)).toBe((exact + 500_000n) / 1_000_000n);
    expect(cents(subtotal) + cents(tax)).toBe(cents(total));
  });
  fc.assert(property, { seed: 1 });
});

test('a line takes either decimal mark, and no mark that could be both', () => {
  const line = { desc: 'Labour', qty: '0,5', unit_price: '12,50' };
  expect(lineInput.parse(line)).toEqual({ desc: 'Labour', qty: 0.5, unit_price: '12.50' });
  expect(lineInput.safeParse({ ...line, qty: '1,000' }).success).toBe(false);
  expect(lineInput.safeParse({ ...line, qty: 0 }).success).toBe(false);
});

test('the rounding is what the lines, as they are shown, differ from the subtotal', () => {
  const lines = [
    { qty: 0.5, unit_price: '2.01' },
    { qty: 1.5, unit_price: '45.55' },
  ];
  expect(lines.map(lineTotal)).toEqual(['1.01', '68.33']);
  expect(totalsOf(lines, 0)).toEqual({ rounding: '-0.01', subtotal: '69.33', vat: '0.00', total: '69.33' });
  expect(totalsOf(lines.slice(1), 0).rounding).toBe('0.00');
});

const priceOf = (typed: unknown) => {
  const { data, error } = lineInput.shape.unit_price.safeParse(typed);
  return data ?? error.issues.map(({ message }) => message).join();
};

test.each([
  ['16,000.00', '16000.00'],
  ['16.000,5', '16000.50'],
  ['16 000', '16000.00'],
  ['1,250,000', '1250000.00'],
  ['16,000', 'Use at most 2 decimals'],
  ['1,60.00', 'Enter a number, such as 12.50'],
  ['', 'A price is required'],
  [' ', 'A price is required'],
  [undefined, 'A price is required'],
])('the price %j reads as %s', (typed, read) => expect(priceOf(typed)).toBe(read));

test('a price is accepted as the app prints it, in any currency', () => {
  const printed = Intl.supportedValuesOf('currency').map((currency) =>
    (16000.5).toLocaleString('en-GB', { style: 'currency', currency, minimumFractionDigits: 2 }),
  );
  expect(printed.filter((text) => priceOf(text) !== '16000.50')).toEqual([]);
});
