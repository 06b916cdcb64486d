import { describe, expect, test } from 'vitest';
import { punctuality, windowInWords, windowPresets } from './transport-window';

const presets = (zone, now) =>
  Object.fromEntries(windowPresets(zone, new Date(now)).map(({ label, ...window }) => [label, window]));

describe('window presets', () => {
  test('follow the day of the organisation, not of UTC', () => {
    const moment = '2027-01-06T23:30:00Z';
    expect(presets('Europe/Amsterdam', moment)['This morning'].window_start).toBe('2027-01-07T07:00:00.000Z');
    expect(presets('America/Los_Angeles', moment)['This afternoon'].window_end).toBe(
      '2027-01-07T01:00:00.000Z',
    );
    expect(presets('America/Los_Angeles', moment)['This morning']).toBeUndefined();
  });

  test.each([
    ['2027-03-27T22:59:00Z', '2027-03-28T06:00:00.000Z'],
    ['2027-10-30T21:59:00Z', '2027-10-31T07:00:00.000Z'],
  ])('open at eight on the morning after a clock change (%s)', (now, start) => {
    expect(presets('Europe/Amsterdam', now)['Tomorrow morning'].window_start).toBe(start);
  });

  test('leave out a window that is nearly over', () => {
    expect(presets('UTC', '2027-01-06T11:30:00Z')).toHaveProperty(['This morning']);
    expect(presets('UTC', '2027-01-06T11:31:00Z')).not.toHaveProperty(['This morning']);
  });

  test.each([
    ['2027-01-06', 'Friday'],
    ['2027-01-07', 'Monday'],
    ['2027-01-08', 'Monday'],
    ['2027-01-09', 'Monday'],
    ['2027-01-10', 'Tuesday'],
  ])('end with the working day after tomorrow (%s)', (day, name) => {
    expect(windowPresets('UTC', new Date(`${day}T09:00:00Z`)).at(-1).label).toBe(`${name}, all day`);
  });
});

describe('in words', () => {
  const window = { window_start: '2027-01-06T21:00:00.000Z', window_end: '2027-01-06T23:30:00.000Z' };

  test('a window names both days only where it passes midnight', () => {
    expect(windowInWords(window, 'UTC')).toBe('Wed 6 Jan 21:00–23:30');
    expect(windowInWords(window, 'Europe/Amsterdam')).toBe('Wed 6 Jan 22:00 – Thu 7 Jan 00:30');
  });

  test.each([
    ['2027-01-06T19:00:00Z', '2 h early'],
    ['2027-01-06T23:30:00Z', 'on time'],
    ['2027-01-06T23:55:00Z', '25 min late'],
    ['2027-01-09T23:30:00Z', '3 days late'],
  ])('%s is %s', (actual, words) => {
    expect(punctuality(window, actual)).toBe(words);
  });
});
