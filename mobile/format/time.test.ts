import { Settings } from 'luxon';
import { timeFormat } from './time';

// Half past midnight in Amsterdam, on the night that the clocks go forward.
const format = timeFormat('Europe/Amsterdam', () => new Date('2027-03-27T23:30:00Z'));

beforeEach(() => (Settings.defaultZone = 'Europe/Berlin'));

test("days are the organisation's, also across a clock change", () => {
  expect(format.dateTime('2027-03-27T22:59:00Z')).toBe('Yesterday 23:59');
  expect(format.window('2027-03-28T00:00:00Z', '2027-03-28T01:00:00Z')).toBe('Today 01:00–03:00');
  expect(format.window('2027-03-28T21:00:00Z', '2027-03-28T22:00:00Z')).toBe('Today 23:00 – Tomorrow 00:00');
  expect(format.day('2027-03-31')).toBe('Wed 31 Mar');
  expect(format.day('2026-12-31')).toBe('31 Dec 2026');
});

test("the zone is named only where the phone's clock differs", () => {
  expect(format.time('2027-03-28T10:00:00Z')).toBe('12:00');
  Settings.defaultZone = 'America/New_York';
  expect(format.time('2027-03-28T10:00:00Z')).toBe('12:00 (Amsterdam time)');
});

test('the last hour is counted in minutes', () => {
  expect(['23:31', '23:18', '22:00'].map((time) => format.ago(`2027-03-27T${time}:00Z`))).toEqual([
    'Just now',
    '12 min ago',
    'Yesterday 23:00',
  ]);
});
