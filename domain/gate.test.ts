import { describe, expect, it } from 'vitest';
import { signedComparison } from './comparison';
import type { Damage } from './findings';
import { signingStatement } from './statement';
import { overviewsOf, VIEWS } from './views';
import { isOneCharacterOff } from './vin';

it.each([
  ['WVWZZZ1KZAW000778', true],
  ['XVWZZZ1KZAW000777', true],
  ['WVWZZ1KZAW000777', true],
  ['WVWZZZ1KZAW0007777', true],
  ['WVWZZZ1KZAW000777', false],
  ['WVWZZZ1KZAW000788', false],
  ['', false],
])('%s is one character off: %s', (typed, isOff) => {
  expect(isOneCharacterOff('WVWZZZ1KZAW000777', typed)).toBe(isOff);
});

it.each([
  ['exterior', 'left_front_door', ['front_left', 'rear_left']],
  ['tyres', 'right_rear_wheel', ['rear_right', 'front_right']],
  ['exterior', 'boot', ['rear_left', 'rear_right']],
  ['exterior', 'windscreen', ['front_left', 'front_right']],
  ['interior', null, ['interior', 'dashboard']],
  ['keys', null, []],
] as const)('%s, %s is seen in %j', (area, panel, shown) => {
  expect(overviewsOf({ area, panel }, Object.fromEntries(VIEWS.map((view) => [view, view])))).toEqual(shown);
});

describe('what is signed', () => {
  const vehicle = { plate: 'KX482P', vin: 'WVWZZZ1KZAW000777' };
  const nothing = {
    since: null,
    distance_km: null,
    repaired_damages: [],
    newly_damaged: [],
    newly_missing: [],
  };
  const dented = (more = {}) => ({
    vehicle,
    as_signed: signedComparison([{ known: false }, { known: true }] as Damage[], { ...nothing, ...more }),
  });
  const unchecked = { vehicle, as_signed: null };

  it.each([
    ['return', [dented()], 'KX482P was returned in the condition shown above, with 1 new damage'],
    ['loading', [unchecked], 'KX482P was loaded as shown above, without a check of its condition'],
    [
      'receive',
      [dented({ without_history: true })],
      'KX482P was handed over in the condition shown above, which was not compared with any earlier record',
    ],
    [
      'delivery',
      [dented(), dented(), unchecked],
      'these 3 cars were delivered as shown above, with 2 new damages on the 2 checked',
    ],
  ] as const)('at a %s', (kind, cars, words) => {
    expect(signingStatement(kind, cars)).toBe(`I confirm that ${words}.`);
  });
});
