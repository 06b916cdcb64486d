import { expect, it } from 'vitest';
import { SIGNATURE_MAX_POINTS, signaturePath, signOffSchema } from './sign-off';

const signed = (strokes, name = 'Driver') => ({ outcome: 'signed', name, strokes });

it.each([
  ['no name', signed([[[1, 1]]], ' ')],
  ['no strokes', signed([])],
  ['a point outside the box', signed([[[601, 1]]])],
  ['too many points', signed([Array(SIGNATURE_MAX_POINTS).fill([1, 1]), [[2, 2]]])],
])('refuses a signature with %s', (_name, signOff) => {
  expect(signOffSchema.safeParse(signOff).success).toBe(false);
});

it('gives a single point some length, so that it shows', () => {
  expect(
    signaturePath([
      [
        [1, 2],
        [3, 4],
      ],
      [[5, 6]],
    ]),
  ).toBe('M1 2L3 4l0.01 0M5 6l0.01 0');
});
