import { expect, it } from 'vitest';
import { correctedVin } from './vin';

it.each([
  'WVWZZZ1KZ6W102301',
  'IWVWZZZ1KZ6W102301',
  'wvw-zzz-1kz-6w-102301',
  'WVW\u2011ZZZ 1KZ6W102301\r\n',
  'WVWZZZIKZ6WIO23OI',
  '*IWVWZZZ1KZ6W1Q2301*',
])('reads %j as the VIN that was meant', (typed) => {
  expect(correctedVin(typed)).toBe('WVWZZZ1KZ6W102301');
});

it('reads a leading I of 17 characters as a 1, not as a label', () => {
  expect(correctedVin('IHGCM82633A004352')).toBe('1HGCM82633A004352');
  expect(correctedVin('IIHGCM82633A004352')).toBe('1HGCM82633A004352');
});

it.each(['', 'WVWZZZ1KZ6W10230', 'XWVWZZZ1KZ6W102301', 'WVWZZZ1KZ6W10230É', 'Volkswagen Touareg'])(
  'makes no VIN of %j',
  (typed) => expect(correctedVin(typed)).toBeNull(),
);
