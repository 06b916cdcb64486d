const HOUR_MS = 3_600_000;

export const hoursAgo = (hours: number) => new Date(Date.now() - hours * HOUR_MS).toISOString();

// Every window and last day is either over or far off, so no flag or count depends on the day of reading.
export const pastWindow = (days: number) => ({
  window_start: hoursAgo(days * 24 + 4),
  window_end: hoursAgo(days * 24),
});
export const FAR_WINDOW = {
  window_start: '2098-06-02T08:00:00+02:00',
  window_end: '2098-06-02T12:00:00+02:00',
};
export const FAR_DAY = '2098-06-30';

export const signedBy = (name: string) => ({
  outcome: 'signed',
  name,
  strokes: [
    [
      [40, 160],
      [120 + name.length, 60],
      [420, 90],
    ],
    [[500, 200]],
  ],
});

/** All five areas, OK unless named with a rating and a note. */
export const rated = (ratings: Record<string, [string, string?]> = {}) =>
  ['exterior', 'interior', 'tyres', 'documents', 'keys'].map((area) => {
    const [rating, note] = ratings[area] ?? ['ok'];
    return { area, rating, note };
  });
