import { expect, test } from 'vitest';
import { flagReason } from './transport-flags';

const job = {
  status: 'scheduled',
  window_start: '2027-01-06T08:00:00.000Z',
  window_end: '2027-01-06T10:00:00.000Z',
};

test.each([
  ['late', '10:25', {}, 'Late: not loaded, window ended 25 min ago'],
  ['late', '13:00', { status: 'in_transit' }, 'Late: not delivered, window ended 3 h ago'],
  ['late', '09:00', { eta: '2027-01-06T10:40:00.000Z' }, 'Late: expected 40 min after the window'],
  ['unconfirmed', '05:00', {}, 'Not confirmed, window opens in 3 h'],
  ['unconfirmed', '08:10', {}, 'Not confirmed, window opened 10 min ago'],
  ['no_carrier', '05:00', {}, 'No carrier yet'],
  [
    'no_carrier',
    '05:00',
    { declined_at: job.window_start, decline_reason: 'Full' },
    'Carrier declined: Full',
  ],
  [
    'no_carrier',
    '05:00',
    { carrier_org_id: 'x', carrier_name: 'Haul' },
    'No carrier: Haul is no longer connected',
  ],
  ['problem', '05:00', { problem: { kind: 'wont_start', note: null } }, "Won't start"],
])('%s at %s with %o', (flag, time, fields, reason) => {
  expect(flagReason(flag, { ...job, ...fields }, new Date(`2027-01-06T${time}:00Z`))).toBe(reason);
});
