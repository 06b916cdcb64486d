import { expect, test } from 'vitest';
import { dialString } from './phone';

test.each([
  ['555-0100 x204', '5550100,204'],
  ['(555) 010-0100, ext. 7', '5550100100,7'],
  ['555 0100 #12', '5550100,12'],
  ['+31 (0)38 555 0100', '+31385550100'],
  ['\u202a+1 555\u20110100\u202c', '+15550100'],
])('%s is dialled as %s', (written, dialled) => {
  expect(dialString(written)).toBe(dialled);
});
