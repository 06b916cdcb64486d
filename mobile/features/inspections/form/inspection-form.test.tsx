import { act, screen } from '@testing-library/react-native';
import { CHANGED_AFTER_SIGNING } from '@/features/handover/step-errors';
import { outbox } from '@/features/outbox/outbox';
import { serverNow } from '@/store/store';
import { yardSnapshot } from '@/store/yard-snapshot';
import { choose, press } from '@/testing/controls';
import {
  addPhoto,
  draw,
  emptyTheOutbox,
  goToReview,
  markDamage,
  pressAll,
  rate,
  ratingButton,
  restart,
  sentTo,
  setSignal,
  sign,
  takePhotosOf,
  type,
} from '@/testing/handover-form';
import { damageOf } from '@/testing/handovers';
import { arrivalOf, idOf, northYard, parkedOf, yardOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { page, refusal, standIn } from '@/testing/stand-in';

const CAR = parkedOf().id;
const FORM = `/inspect?vehicle=${CAR}&kind=return`;
const southYard = { ...northYard, id: idOf(11), name: 'South Yard' };
const dent = damageOf(301);
const scratch = damageOf(302, { panel: 'front_bumper', kind: 'scratch' });

function serveYard({ damages = [], missing = [], ...more }: any = {}) {
  standIn.on('GET /yard', yardOf({ vehicles: [parkedOf({}, { damages, missing })], ...more }));
}

async function changeYard(yard) {
  serveYard(yard);
  await act(() => yardSnapshot.refresh());
}

async function openForm(yard = {}, location = FORM, role = 'employee') {
  serveYard(yard);
  await openApp(location, role);
  await screen.findByText('Rest is OK');
}

async function save() {
  await press('Save');
  return sentTo('POST /inspections');
}

beforeEach(async () => {
  await emptyTheOutbox();
  takePhotosOf(CAR);
  standIn.on('POST /inspections', ({ body }) => ({ id: body.id, missing_photo_ids: [] }));
});

test('asks for every answer, and lists known damage under its id', async () => {
  await openForm({ damages: [dent] });
  await press('Next');
  await screen.findByText('Rate the keys');
  await pressAll('Rest is OK', 'Next');
  await screen.findByText('Enter the odometer reading');
  await type('Odometer (km)', '41000');
  await press('75%', 'radio');
  await pressAll('Next', 'It is right');
  await screen.findByText('No new damage');

  expect(await save()).toMatchObject({
    ...{ kind: 'return', odometer_km: 41000, fuel_pct: 75, confirm: true },
    damages: [{ id: dent.id, known: true }],
    repaired_damage_ids: [],
    shown: { since: null, distance_km: null, newly_missing: [] },
  });
});

describe('damage', () => {
  test('a second scratch on a scratched bumper is new, beside the known one', async () => {
    await openForm({ damages: [scratch] });
    await rate('Exterior', 'Damage');
    await markDamage('front_bumper', 'Scratch', 'Small');
    await goToReview();
    await screen.findByText('1 new damage');

    const { damages, photo_ids } = await save();
    expect(damages).toMatchObject([
      { id: scratch.id, known: true },
      { panel: 'front_bumper', size: 'small', known: false, photo_ids },
    ]);
    expect(damages[1].id).not.toBe(scratch.id);
  });

  test('a mark without a photo of its own takes the one that was added afterwards', async () => {
    await openForm();
    await rate('Exterior', 'Damage');
    await markDamage('roof', 'Dent', 'Large', { withPhoto: false });
    await markDamage('boot', 'Dent', 'Small');
    await goToReview();
    await addPhoto();

    const { damages, photo_ids } = await save();
    expect(damages.map((damage) => damage.photo_ids)).toEqual([[photo_ids[1]], [photo_ids[0]]]);
  });

  test('two such marks take only the views that show them', async () => {
    await openForm();
    await rate('Exterior', 'Damage');
    for (const panel of ['bonnet', 'boot']) await markDamage(panel, 'Dent', 'Large', { withPhoto: false });
    await goToReview();
    await pressAll('Walk round', 'Take photo', 'Take photo', 'Done');
    await addPhoto();

    const { damages, views } = await save();
    expect(damages.map((damage) => damage.photo_ids)).toEqual([[views.front_left], [views.rear_left]]);
  });

  test('a rating with a note and a photo is new damage, once the user has said so', async () => {
    await openForm({ damages: [dent] });
    await rate('Exterior', 'Damage');
    await type('Exterior note', 'long scratch on the boot');
    await press('Rest is OK');
    await screen.findByText('Exterior has known damage. Say whether anything is new.');
    await press('Something new', 'radio');
    await goToReview();
    await addPhoto();
    await screen.findByText('1 new damage');

    const { damages, photo_ids } = await save();
    const mark = {
      area: 'exterior',
      panel: null,
      kind: 'other',
      size: null,
      note: 'long scratch on the boot',
    };
    expect(damages).toMatchObject([
      { known: true },
      { ...mark, known: false, photo_ids, id: expect.any(String) },
    ]);
  });

  test('"Nothing new" makes the rating OK and keeps the note', async () => {
    await openForm({ damages: [dent] });
    await rate('Exterior', 'Damage');
    await type('Exterior note', 'the old dent');
    await press('Nothing new', 'radio');
    await goToReview();

    const { items, damages } = await save();
    expect(items[0]).toEqual({ area: 'exterior', rating: 'ok', note: 'the old dent' });
    expect(damages).toMatchObject([{ known: true }]);
  });

  test('worse damage keeps its id, and a repair is named', async () => {
    await openForm({ damages: [scratch, damageOf(303, { size: 'large' })] });
    await press('It is worse, Front bumper: small scratch');
    expect(screen.queryByRole('radio', { name: 'Small' })).toBeNull();
    await press('Large', 'radio');
    await pressAll('Take photo', 'Done');
    await press('It has been repaired', 'checkbox');
    await goToReview();

    expect(await save()).toMatchObject({
      damages: [{ id: scratch.id, size: 'large', known: false }],
      repaired_damage_ids: [idOf(303)],
    });
  });

  test('"Rest is OK" repairs nothing that the phone has not heard of', async () => {
    await openForm();
    await goToReview();
    expect(await save()).toMatchObject({ damages: [], repaired_damage_ids: [] });
  });

  test('a torn seat and a missing key, by rating alone, are known to the next inspection offline', async () => {
    await openForm();
    await setSignal(false);
    await rate('Interior', 'Damage');
    await type('Interior note', 'Torn seat');
    await rate('Keys', 'Missing');
    await type('Keys note', 'Spare key');
    await goToReview();
    await addPhoto();
    await screen.findByText('Newly missing: keys');
    await pressAll('Save', 'Receive');
    await press(/KX482P/);

    await screen.findByText('Torn seat');
    expect(screen.getByText('Known')).toBeOnTheScreen();
    expect(await ratingButton('Keys', 'Missing')).toBeChecked();
    await goToReview();
    await screen.findByText('No new damage');
    expect(screen.queryByText(/Newly missing/)).toBeNull();
    await press('Save');
    await setSignal(true);

    const [first, second] = [await sentTo('POST /inspections'), await sentTo('POST /inspections', 1)];
    expect(first.shown.newly_missing).toEqual(['keys']);
    expect(second.items.at(-1)).toEqual({ area: 'keys', rating: 'missing', note: 'Spare key' });
    expect(second.damages).toMatchObject([{ id: first.damages[0].id, known: true }]);
  });

  test('a fresh mark needs a photo, also when its area is rated Missing', async () => {
    await openForm();
    await rate('Exterior', 'Damage');
    await markDamage('roof', 'Dent', 'Small', { withPhoto: false });
    await rate('Exterior', 'Missing');
    await goToReview();
    await press('Save');
    await screen.findByText('Add at least one photo of the damage');
    expect(standIn.callsTo('POST /inspections')).toEqual([]);
  });

  test('a wheel marked on the map that Exterior opened is one new damage', async () => {
    await openForm();
    await rate('Exterior', 'Damage');
    await markDamage('left_front_wheel', 'Scratch', 'Small');
    await press('Rest is OK');
    await screen.findByText('Nothing is marked under Exterior. Say whether anything is new.');
    await press('Nothing new', 'radio');
    await goToReview();
    expect((await save()).damages).toMatchObject([{ panel: 'left_front_wheel' }]);
  });

  test('removing the mark on a wheel leaves the tyres unrated', async () => {
    await openForm();
    await rate('Exterior', 'Damage');
    await markDamage('left_front_wheel', 'Scratch', 'Small', { withPhoto: false });
    expect(await ratingButton('Tyres', 'Damage')).toBeChecked();
    await pressAll(/^Photos and note/, 'Remove damage', 'Next');
    await screen.findByText('Rate the tyres');
  });
});

test('a refused inspection leaves the car expected, and its dent is not known to the next', async () => {
  standIn.on('POST /inspections', refusal('forbidden', 'North Yard is not one of your locations'));
  await openForm({ arrivals: [arrivalOf(10001)] });
  await rate('Exterior', 'Damage');
  await markDamage('roof', 'Dent', 'Small');
  await goToReview();
  await save();
  await act(() => outbox.wake());
  await act(() => outbox.wake());
  await restart('/');
  await screen.findByText('1 failed');
  await press('Receive KX482P');
  await screen.findByText('Rest is OK');
  expect(screen.queryByText('Known')).toBeNull();
});

test('an odometer that is no whole number comes back as typed, with its error', async () => {
  await openForm();
  await press('Rest is OK');
  await type('Odometer (km)', '10100.5');
  await pressAll('Previous', 'Next');
  expect(await screen.findByLabelText('Odometer (km)')).toHaveDisplayValue('10100.5');
  expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
});

describe('a signature', () => {
  const arrivals = [arrivalOf(10001)];

  const CHANGES = {
    'the kind, by Receive on the arrival after a restart': async () => {
      await restart('/');
      await press('Receive KX482P');
      await screen.findByText('Your draft: Return KX482P');
    },
    "a colleague's dent": async () => {
      serveYard({ arrivals, damages: [dent] });
      await restart('/');
      await press('Resume Return KX482P');
      await screen.findByText('Your draft: Return KX482P');
    },
    'a swapped photo': async () => {
      await pressAll('Enlarge photo 1', /^Remove/, 'Remove');
      await addPhoto();
    },
    'the pickup': () => press('Completes pickup TR-10001', 'checkbox'),
    'the place': () => choose('Location', southYard.id),
    'a reading': async () => {
      await press('Previous');
      await press('25%', 'radio');
      await press('Next');
    },
  };

  async function signReturn() {
    standIn.on('GET /locations', page([northYard, southYard]));
    await openForm({ arrivals }, FORM, 'admin');
    await goToReview();
    await addPhoto();
    await sign();
  }

  test.each(Object.keys(CHANGES))('is asked for again after a change of %s', async (name) => {
    await signReturn();
    await CHANGES[name]();
    await screen.findByText(CHANGED_AFTER_SIGNING);
    await press('Save');
    expect(standIn.callsTo('POST /inspections')).toEqual([]);

    await draw();
    expect((await save()).signature.strokes).toHaveLength(1);
  });

  test('is not renewed by choosing Skip and Signature again', async () => {
    await signReturn();
    await press('Skip', 'radio');
    await addPhoto();
    await press('Signature', 'radio');
    await screen.findByText(CHANGED_AFTER_SIGNING);
  });

  test('holds over a restart when nothing has changed, and dates the inspection', async () => {
    await signReturn();
    await restart('/');
    const resumedAt = serverNow().toISOString();
    await press('Resume Return KX482P');
    const sent = await save();
    expect(sent).toMatchObject({ signature: { name: 'Gate office' }, transport_id: idOf(10001) });
    expect(sent.performed_at < resumedAt).toBe(true);
  });
});

test('miles are sent with their km, and the same miles as the last reading are not doubted', async () => {
  await openForm({ vehicles: [parkedOf({ mileage_km: 1000 })] });
  await press('Rest is OK');
  await type('Odometer (km)', '621');
  await press('miles', 'radio');
  await press('50%', 'radio');
  await press('Next');
  expect(await screen.findByText('621 mi (999 km)')).toBeOnTheScreen();
  expect(await save()).toMatchObject({ odometer_km: 999, odometer_mi: 621, confirm: true });
});

test('a walk-round asks only for the views that are missing', async () => {
  await openForm();
  await goToReview();
  await screen.findByText(/^No overview photos/);
  await pressAll('Walk round', 'Skip front left', 'Take photo', 'Done');
  await pressAll('Walk round', 'Take photo');
  await screen.findByText('Rear right');
  await press('Done');
  const { views, photo_ids } = await save();
  expect(views).toEqual({ rear_left: photo_ids[0], front_left: photo_ids[1] });
});

describe('the pickup', () => {
  test.each([
    ['incoming', true],
    ['in_stock', false],
  ])('of a later day, for a car that is %s here, starts ticked: %s', async (status, checked) => {
    const upcoming = [arrivalOf(10001, { window_start: '2199-01-01T08:00:00.000Z' })];
    await openForm({ vehicles: [parkedOf({ status })], upcoming });
    expect(screen.getByRole('checkbox', { name: 'Completes pickup TR-10001', checked })).toBeOnTheScreen();
  });

  test('of a resumed draft gives way to the one that was loaded after it was cancelled', async () => {
    await openForm({ arrivals: [arrivalOf(10001)] }, `${FORM}&transport=${idOf(10001)}`);
    await goToReview();
    serveYard({ arrivals: [arrivalOf(10002, { status: 'in_transit' })] });
    await restart('/');
    await press('Resume Return KX482P');
    await screen.findByText('Completes pickup TR-10002');
    expect((await save()).transport_id).toBe(idOf(10002));
  });

  test('is dropped when it has left the yard', async () => {
    await openForm({ arrivals: [arrivalOf(10001)] });
    await goToReview();
    await changeYard({});
    expect((await save()).transport_id).toBeUndefined();
  });

  test('that has yet to leave North stays open when an admin inspects there, and shows its route', async () => {
    standIn.on('GET /locations', page([northYard, southYard]));
    const from = { from_location_id: northYard.id, from_location_name: northYard.name };
    const move = arrivalOf(10001, {
      ...from,
      to_location_id: southYard.id,
      to_location_name: southYard.name,
    });
    await openForm({ arrivals: [move] }, FORM, 'admin');
    expect(screen.getByRole('checkbox', { name: 'Completes pickup TR-10001' })).not.toBeChecked();
    expect(screen.getByText('North Yard → South Yard')).toBeOnTheScreen();
    await goToReview();

    const { transport_id, location_id } = await save();
    expect([transport_id, location_id]).toEqual([undefined, northYard.id]);
  });

  test('that was delivered first waits on Home, offline too, and takes "Happened in transport"', async () => {
    serveYard({
      to_inspect: [arrivalOf(10001, { status: 'delivered', delivered_at: '2026-03-02T10:00:00.000Z' })],
    });
    await openApp('/', 'employee');
    await screen.findByText('Delivered, to inspect');
    await setSignal(false);
    await restart('/');
    await press('Receive KX482P');
    await rate('Exterior', 'Damage');
    await markDamage('roof', 'Dent', 'Large');
    await goToReview();
    await press('Happened in transport', 'checkbox');
    await press('Save');
    await screen.findByText('1 queued');
    expect(screen.queryByText('Delivered, to inspect')).toBeNull();

    await setSignal(true);
    expect(await sentTo('POST /inspections')).toMatchObject({
      transport_id: idOf(10001),
      happened_in_transport: true,
    });
  });
});

test('an unsigned inspection is reopened offline, corrected, and sent once with its first time', async () => {
  await openForm();
  await setSignal(false);
  await goToReview();
  await press('Save');
  const savedBy = new Date().toISOString();
  await pressAll(/^Waiting to sync/, 'Reopen Return KX482P', 'Previous');
  await type('Odometer (km)', '41350');
  await pressAll('Next', 'Save');
  await setSignal(true);

  const { odometer_km, performed_at } = await sentTo('POST /inspections');
  expect([odometer_km, performed_at <= savedBy]).toEqual([41350, true]);
  await screen.findByText('Everything is synced');
  expect(standIn.callsTo('POST /inspections')).toHaveLength(1);
});
