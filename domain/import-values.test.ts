import { describe, expect, it } from 'vitest';
import { readMileage, readPrice, readYear } from './import-values';

describe('a price', () => {
  it.each([
    ['18500', '18500'],
    ['18,500', '18500'],
    ['18.500', '18500'],
    ['18.500,50', '18500.5'],
    ['18,500.55', '18500.55'],
    ['18500,5', '18500.5'],
    ['18\u202f500,25 €', '18500.25'],
    ['CHF 18’500.–', '18500'],
    ['€ 18.500,-', '18500'],
    ['$1,218,500.00', '1218500'],
    ['18 500 $ CAD', '18500'],
    ['1,18,500', '118500'],
    ['18500.0000', '18500'],
    ['1.850025E+04', '18500.25'],
    ['1,8500E+04', '18500'],
    ['0', '0'],
    ['-5', '-5'],
  ])('reads %s as %s', (cell, amount) => expect(readPrice(cell)).toBe(amount));

  it.each(['on request', '18k', '1.85E+04', '(500)', '18,50,0', '1.2.3', '18 50', '100-200', '€'])(
    'does not guess at %s',
    (cell) => expect(readPrice(cell)).toBeUndefined(),
  );
});

describe('a mileage', () => {
  it.each([
    ['45.000 km', 'km', 45000],
    ['45000.6', 'km', 45001],
    ['10,000', 'miles', 16093],
    ['10,000 mi', 'km', 16093],
    ['10000km', 'miles', 10000],
  ] as const)('reads %s in a %s column as %d km', (cell, unit, km) =>
    expect(readMileage(cell, unit)).toBe(km),
  );

  it.each(['45k', '45 tkm', '120 hours', 'new', 'km'])('does not guess at %s', (cell) =>
    expect(readMileage(cell, 'km')).toBeUndefined(),
  );
});

describe('a year', () => {
  it.each([
    '2020',
    '2020.0',
    '2,020',
    '2020-05-15',
    '15.05.2020',
    '05/2020',
    'May 2020',
    '20200515',
    '2020-05-15T10:00:00.2019Z',
  ])('is found in %s', (cell) => expect(readYear(cell)).toBe(2020));

  it.each(['20', '15/05/20', '2019/2020', '43966'])('is not guessed from %s', (cell) =>
    expect(readYear(cell)).toBeUndefined(),
  );
});
