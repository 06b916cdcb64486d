import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { newFindings } from './comparison';
import { asKnown, conditionOf, NOTHING_WRONG, traceCondition } from './condition';
import { AREAS, DAMAGE_SIZES, describeDamage } from './findings';

const atHour = (hour: number) => new Date(Date.UTC(2027, 0, 1, hour)).toISOString();
const rated = (ratings = {}) =>
  AREAS.map((area) => ({ area, rating: ratings[area]?.[0] ?? 'ok', note: ratings[area]?.[1] ?? '' }));
const mark = (id: string, size = 'small', more = {}): any => ({
  ...{ area: 'exterior', panel: 'bonnet', kind: 'dent', note: '', photo_ids: [], earlier_photo_ids: [] },
  ...{ id, size, known: false, ...more },
});
const known = (id: string, size = 'small') => mark(id, size, { known: true });

/** Entries an hour apart. Answers the open damage, and for each entry its new damage. */
function trace(...parts: object[]) {
  const entries: any[] = parts.map((part, hour) => ({
    ...{ id: randomUUID(), at: atHour(hour), items: rated(), damages: [], repaired_ids: [], vouches: true },
    ...part,
  }));
  const { damages, missing, changes } = traceCondition(entries);
  const hourOf = (id) => entries.findIndex((entry) => entry.id === id);
  return {
    open: damages.map(
      ({ id, size, found_in }) => `${size ? id : 'rating'} ${size} found ${hourOf(found_in)}`,
    ),
    missing: missing.map(({ area }) => area),
    news: entries.map(({ id }) => (changes.has(id) ? newFindings(changes.get(id)!).length : null)),
    newlyMissing: entries.map(({ id }) => changes.get(id)?.newlyMissing),
  };
}

describe('marks', () => {
  it.each([
    [
      'a second one on a panel is new',
      [[mark('a')], [known('a'), mark('b')]],
      ['a small found 0', 'b small found 1'],
      [1, 1],
    ],
    [
      'two people who mark the same one find it once',
      [[mark('a')], [mark('b')], [known('b')]],
      ['a small found 0'],
      [1, 0, 0],
    ],
    [
      'two where there was one are one known, one new',
      [[mark('a')], [mark('b'), mark('c')]],
      ['a small found 0', 'c small found 1'],
      [1, 1],
    ],
    [
      'a larger one is the old one grown worse',
      [[mark('a')], [mark('b', 'large')]],
      ['a large found 0'],
      [1, 1],
    ],
    [
      'one marked worse by its id is a new finding',
      [[mark('a')], [mark('a', 'large')], [known('a')]],
      ['a large found 0'],
      [1, 1, 0],
    ],
    [
      'the largest pairs first, each with the smallest that is no smaller',
      [
        [mark('a', 'large'), mark('b', 'small')],
        [mark('c', 'small'), mark('d', 'medium')],
      ],
      ['a large found 0', 'b small found 0'],
      [2, 0],
    ],
    ['leaving one out changes nothing', [[mark('a')], []], ['a small found 0'], [1, 0]],
  ])('%s', (_name, lists, open, news) => {
    expect(trace(...lists.map((damages) => ({ damages })))).toMatchObject({ open, news });
  });

  it('after a repair are new, and an old listing does not bring the damage back', () => {
    const found = { damages: [mark('a', 'large')] };
    expect(trace(found, { repaired_ids: ['a'], damages: [mark('b')] })).toMatchObject({
      open: ['b small found 1'],
      news: [1, 1],
    });
    expect(
      trace(found, { items: null, repaired_ids: ['a'] }, { damages: [known('a', 'large')] }).open,
    ).toEqual([]);
    expect(trace(found, { repaired_ids: null }).open).toEqual([]);
  });
});

describe('a listing', () => {
  it('keeps the damage of a deleted finder open, and not that of a moved one', () => {
    const listing = { damages: [known('a')] };
    expect(trace({ damages: [mark('a')], removal: 'deleted' }, listing)).toMatchObject({
      open: ['a small found -1'],
      news: [null, 0],
    });
    expect(trace({ damages: [mark('a')], removal: 'deleted' }, {}).open).toEqual([]);
    expect(trace({ damages: [mark('a')], removal: 'moved' }, listing).open).toEqual([]);
  });

  it('names the damage that a second finder found, once the first is withdrawn', () => {
    const finders = [{ damages: [mark('a')], removal: 'deleted' }, { damages: [mark('b')] }];
    expect(trace(...finders, { damages: [known('a')] }).open).toEqual(['b small found 1']);
    expect(trace(...finders, { repaired_ids: ['a'] }).open).toEqual([]);
  });

  it('by a carrier cannot pass a new damage off as known, or a worse one as unchanged', () => {
    expect(trace({ damages: [known('made-up')], vouches: false }, { damages: [mark('b')] }).news).toEqual([
      0, 1,
    ]);
    expect(trace({ damages: [mark('a')] }, { damages: [known('a', 'large')], vouches: false }).news).toEqual([
      1, 1,
    ]);
  });
});

describe('a rating', () => {
  const torn = { items: rated({ interior: ['damage', 'Torn seat'] }) };

  it('of Damage is a mark, which pairs only when its note is unchanged', () => {
    expect(trace(torn, {}, torn)).toMatchObject({ open: ['rating null found 0'], news: [1, 0, 0] });
    expect(trace(torn, { items: rated({ interior: ['damage', 'Burnt carpet'] }) }).news).toEqual([1, 1]);
  });

  it('of Damage beside known damage is new only when it says something new', () => {
    const dented = (note, damages) => ({ items: rated({ exterior: ['damage', note] }), damages });
    expect(trace(dented('', [mark('a')]), dented('', [known('a')])).news).toEqual([1, 0]);
    expect(trace(dented('', [mark('a')]), dented('Long scratch on the boot', [known('a')])).news).toEqual([
      1, 1,
    ]);
  });

  it('of Missing holds until the area is rated otherwise', () => {
    const noKey = { items: rated({ keys: ['missing'] }) };
    expect(trace(noKey, { items: [], damages: [mark('a')] }, noKey)).toMatchObject({
      missing: ['keys'],
      newlyMissing: [['keys'], [], []],
    });
    expect(trace(noKey, {}).missing).toEqual([]);
  });
});

describe('a simulated car', () => {
  const SPOTS = [
    { area: 'exterior', panel: 'bonnet', kind: 'dent' },
    { area: 'exterior', panel: 'bonnet', kind: 'scratch' },
    { area: 'exterior', panel: 'roof', kind: 'dent' },
  ];
  const action = fc.record({
    what: fc.constantFrom(
      'damage',
      'damage',
      'worsen',
      'repair',
      'inspect',
      'inspect',
      'inspect',
      'sync',
      'wrong car',
      'copy',
    ),
    phone: fc.nat(2),
    pick: fc.nat(8),
    size: fc.nat(2),
  });

  /**
   * Three phones inspect a car whose true damage is known. Each sees only what it had at its last sync, and its own
   * queue. A repair is recorded by staff who are up to date. Wrong records are made, and later deleted or moved.
   */
  function play(actions) {
    let truth: any[] = [];
    const entries: any[] = [];
    const phones = [0, 1, 2].map(() => ({ heard: NOTHING_WRONG, queue: [] as any[] }));
    const newsDue = new Map<string, number>();
    const entry = (fields) => {
      const made = {
        id: randomUUID(),
        at: atHour(entries.length),
        items: rated(),
        damages: [],
        repaired_ids: [],
        vouches: true,
        ...fields,
      };
      entries.push(made);
      return made;
    };
    const asMark = ({ spot, size }, id = randomUUID()) => mark(id, DAMAGE_SIZES[size], SPOTS[spot]);
    const live = () => traceCondition(entries).damages;
    const recordedAs = (real) => live().find(({ ids }) => ids.some((id) => real.ids.includes(id)));

    function inspect(phone) {
      const shown = traceCondition(phone.queue, phone.heard).damages;
      const damages = truth.map((real) => {
        const listed = shown.find(({ ids }) => ids.some((id) => real.ids.includes(id)));
        const isSame = listed?.size === DAMAGE_SIZES[real.size];
        const listing = listed && isSame ? asKnown(listed) : asMark(real, listed?.id);
        real.ids.push(listing.id);
        return listing;
      });
      // "Rest is OK" also carries over what has been repaired since this phone last heard.
      const stale = shown.filter(({ id }) => !damages.some((listing) => listing.id === id)).map(asKnown);
      const made = entry({ damages: [...damages, ...stale] });
      newsDue.set(made.id, truth.filter(({ size, seenSize }) => size > seenSize).length);
      for (const real of truth) Object.assign(real, { seenSize: real.size, finder: real.finder ?? made.id });
      phone.queue.push(made);
    }

    for (const { what, phone: index, pick, size } of actions) {
      const [phone, real] = [phones[index], truth[pick % truth.length]];
      // Two alike on one panel can be told apart only by a phone that knows both, so each spot gets one at a time.
      if (what === 'damage' && !truth.some(({ spot }) => spot === pick % 3))
        truth.push({ spot: pick % 3, size, seenSize: -1, ids: [] });
      if (what === 'worsen' && real) real.size = Math.min(2, real.size + 1);
      if (what === 'repair' && real?.finder) {
        entry({ items: null, repaired_ids: [recordedAs(real)!.id] });
        truth = truth.filter((other) => other !== real);
      }
      if (what === 'inspect') inspect(phone);
      if (what === 'sync') Object.assign(phone, { heard: conditionOf(traceCondition(entries)), queue: [] });
      if (what === 'wrong car' || what === 'copy') {
        const foreign = mark(randomUUID(), 'large', { panel: 'boot' });
        const wrong = entry({ damages: what === 'copy' ? truth.map((each) => asMark(each)) : [foreign] });
        if (what === 'wrong car') phone.queue.push({ ...wrong });
        wrong.removal = what === 'copy' ? 'deleted' : 'moved';
      }
    }
    inspect(phones[0]);
    return { truth, entries, newsDue };
  }

  it('ends with its true damage, each found where it was first seen, in any order of arrival', () => {
    const plays = fc
      .array(action, { minLength: 10, maxLength: 40 })
      .map(play)
      .chain((played) =>
        fc.tuple(
          fc.constant(played),
          fc.shuffledSubarray(played.entries, { minLength: played.entries.length }),
        ),
      );
    let damagesSeen = 0;
    fc.assert(
      fc.property(plays, ([{ truth, newsDue }, arrived]) => {
        const { damages, changes } = traceCondition(arrived);
        const expected = truth.map(({ spot, size, finder }) => [
          describeDamage({ ...SPOTS[spot], size: DAMAGE_SIZES[size] } as any),
          finder,
        ]);
        expect(damages.map((damage) => [describeDamage(damage), damage.found_in]).sort()).toEqual(
          expected.sort(),
        );
        for (const [id, count] of newsDue) expect(newFindings(changes.get(id)!)).toHaveLength(count);
        damagesSeen += truth.length;
      }),
      { seed: 14, numRuns: 400 },
    );
    expect(damagesSeen).toBeGreaterThan(400);
  });
});
