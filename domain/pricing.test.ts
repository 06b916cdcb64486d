import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lineInput, totalsOf } from './pricing';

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

test('a line takes either decimal mark, and no thousands mark', () => {
  const line = { desc: 'Labour', qty: '0,5', unit_price: '12,50' };
  expect(lineInput.parse(line)).toEqual({ desc: 'Labour', qty: 0.5, unit_price: '12.50' });
  expect(lineInput.safeParse({ ...line, qty: '1,000' }).success).toBe(false);
  expect(lineInput.safeParse({ ...line, qty: 0 }).success).toBe(false);
});
