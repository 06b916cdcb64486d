import { describe, expect, it } from 'vitest';
import { carriedOver, compareFindings, countNewDamage, earlierPhotoIds } from './comparison';
import type { Damage, Findings } from './findings';

const damage = (detail: Partial<Damage> = {}): Damage => ({
  area: 'exterior',
  panel: 'bonnet',
  kind: 'dent',
  size: 'medium',
  note: '',
  photo_ids: [],
  earlier_photo_ids: [],
  ...detail,
});
const findings = (detail: Partial<Findings> = {}): Findings => ({
  odometer_km: 1000,
  items: [],
  damages: [],
  ...detail,
});

describe('comparing with the previous inspection', () => {
  it.each([
    ['the same', {}, 'known_damages'],
    ['a smaller', { size: 'small' }, 'known_damages'],
    ['a larger', { size: 'large' }, 'new_damages'],
    ['another kind of', { kind: 'scratch' }, 'new_damages'],
    ["another panel's", { panel: 'roof' }, 'new_damages'],
  ] as const)('sorts %s damage', (_name, detail, list) => {
    const present = damage(detail);
    const comparison = compareFindings(findings({ damages: [present] }), findings({ damages: [damage()] }));
    expect(comparison[list]).toEqual([present]);
    expect(comparison.new_damages.length + comparison.known_damages.length).toBe(1);
  });

  it('tells damages without a panel apart by area', () => {
    const previous = findings({ damages: [damage({ area: 'interior', panel: null })] });
    const onKeys = damage({ area: 'keys', panel: null });
    const comparison = compareFindings(findings({ damages: [onKeys] }), previous);
    expect(comparison).toMatchObject({ new_damages: [onKeys], repaired_damages: previous.damages });
  });

  it('finds the distance, what is newly missing, and damage that was only rated', () => {
    const item = (area, rating) => ({ area, rating, note: '' });
    const previous = findings({ items: [item('keys', 'missing'), item('tyres', 'damage')] });
    const present = findings({
      odometer_km: 1450,
      items: [
        item('keys', 'missing'),
        item('documents', 'missing'),
        item('tyres', 'damage'),
        item('interior', 'damage'),
      ],
    });
    expect(compareFindings(present, previous)).toMatchObject({
      distance_km: 450,
      newly_missing: ['documents'],
      newly_damaged: ['interior'],
    });
    expect(countNewDamage(present, previous)).toBe(1);
  });

  it('keeps the photo of a damage through inspections that take none', () => {
    const first = findings({ damages: [damage({ photo_ids: ['first-photo'] })] });
    const second = findings({ damages: carriedOver(first) });
    const third = findings({ damages: carriedOver(second) });
    expect(countNewDamage(third, second)).toBe(0);
    expect(third.damages[0].photo_ids).toEqual([]);
    expect(earlierPhotoIds(damage({ size: 'large' }), third)).toEqual(['first-photo']);
  });
});
