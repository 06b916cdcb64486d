import { expect, test } from 'vitest';
import { overlappingLanes } from './appointment';

const hours = (name, from, to) => ({
  name,
  start: `2027-03-01T${from}:00:00Z`,
  end: `2027-03-01T${to}:00:00Z`,
});

test('overlapping appointments share a group, and one that follows another reuses its lane', () => {
  const groups = overlappingLanes([
    hours('afternoon', '13', '14'),
    hours('morning', '09', '13'),
    hours('first', '10', '11'),
    hours('second', '11', '12'),
  ]);
  expect(groups.map((lanes) => lanes.map((lane) => lane.map(({ name }) => name)))).toEqual([
    [['morning'], ['first', 'second']],
    [['afternoon']],
  ]);
});
