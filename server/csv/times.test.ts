import { expect, test } from 'vitest';
import { timeWriter } from './times';

test('times keep the right offset on both sides of a clock change', () => {
  const moments = [
    '2026-03-28T12:00:00.500Z',
    '2026-03-29T00:59:00Z',
    '2026-03-29T01:00:00Z',
    '2026-03-30T23:00:00Z',
    null,
  ];
  expect(moments.map(timeWriter('Europe/Amsterdam'))).toEqual([
    '2026-03-28T13:00:00+01:00',
    '2026-03-29T01:59:00+01:00',
    '2026-03-29T03:00:00+02:00',
    '2026-03-31T01:00:00+02:00',
    null,
  ]);
});
