import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { CHANGED_AFTER_SIGNING } from '@/features/handover/step-errors';
import { press } from '@/testing/controls';
import {
  addPhoto,
  emptyTheOutbox,
  goToReview,
  sentTo,
  setSignal,
  takePhotosOf,
} from '@/testing/handover-form';
import { damageOf } from '@/testing/handovers';
import { photoDisk } from '@/testing/photo-device';
import { arrivalOf, idOf, profileOf, yardOf } from '@/testing/records';
import { renderApp, signInAs } from '@/testing/render';
import { yardFile } from '@/testing/snapshot-files';
import { standIn } from '@/testing/stand-in';
import fixture from '../../../../e2e/fixtures/phone-queue-0.1.json';

const { ids, storage, photo_files } = fixture.signed_drafts;
const [inspection, proof] = Object.values<any>(storage);
const { vehicle, pickup } = inspection.form;
const user = profileOf('employee', { id: fixture.ids.author, location_ids: [ids.yard] });

/** The phone as release 0.1 left it. */
async function update(drafts, isOnline = false) {
  await signInAs(user);
  await setSignal(isOnline);
  yardFile.stored = {
    ...{ format: 1, user_id: user.id, etag: 'old' },
    yard: { vehicles: [vehicle], arrivals: [pickup], truncated: false },
  };
  for (const draft of drafts)
    await AsyncStorage.setItem(`yardline.outbox.${draft.id}`, JSON.stringify(draft));
  for (const id of photo_files) await photoDisk.files.keep(id, 'camera.jpg');
  await renderApp('/');
}

beforeEach(async () => {
  await emptyTheOutbox();
  takePhotosOf(ids.returned_vehicle);
  takePhotosOf(ids.loaded_vehicle);
  standIn.on('POST /inspections', ({ body }) => ({ id: body.id, missing_photo_ids: [] }));
});

test('a signed draft opens offline, and its repair goes as a complete list without ids', async () => {
  await update([inspection]);
  await press('Resume Return KX482P');
  await screen.findByText('Repaired');
  await press('Save');
  await setSignal(true);

  const body = await sentTo('POST /inspections');
  expect(body).toMatchObject({
    ...{ odometer_km: 1800, transport_id: ids.pickup, signature: inspection.form.signature },
    damages: [{ panel: 'bonnet' }, { panel: 'roof', photo_ids: [inspection.photos[0].id] }],
  });
  expect([body.repaired_damage_ids, ...body.damages.map(({ id }) => id)].filter(Boolean)).toEqual([]);
});

test("a signed draft's repair is named once the yard has the ids", async () => {
  const damages = vehicle.last_inspection.damages.map((damage, index) => damageOf(301 + index, damage));
  const vehicles = [{ ...vehicle, condition: { damages, missing: [] } }];
  standIn.on('GET /yard', yardOf({ vehicles, arrivals: [{ ...arrivalOf(10001), ...pickup }] }));
  await update([inspection], true);
  await screen.findByText(/North Yard/);
  await press('Resume Return KX482P');
  await press('Save');

  expect(await sentTo('POST /inspections')).toMatchObject({
    damages: [{ id: idOf(301), known: true }, { known: false }],
    repaired_damage_ids: [idOf(302)],
  });
});

test('a photo added to a signed draft asks for a new signature', async () => {
  await update([inspection]);
  await press('Resume Return KX482P');
  await addPhoto();
  await screen.findByText(CHANGED_AFTER_SIGNING);
});

test('a second scratch that was signed for as known asks for a new signature', async () => {
  const draft = JSON.stringify(inspection).replaceAll('roof', 'bonnet');
  await update([JSON.parse(draft.replace(/dent(\\?",\\?"size)/g, 'scratch$1'))]);
  await press('Resume Return KX482P');
  await screen.findByText('1 new damage');
  await screen.findByText(CHANGED_AFTER_SIGNING);
});

test('the stored yard serves a new inspection offline, which repairs nothing by itself', async () => {
  await update([]);
  await press('Receive KX482P');
  await goToReview('1100');
  await press('Save');
  await setSignal(true);

  const { damages, repaired_damage_ids } = await sentTo('POST /inspections');
  expect(damages.map(({ id, known }) => [id, known])).toEqual(Array(2).fill([undefined, true]));
  expect(repaired_damage_ids).toEqual([]);
});

test('a signed proof opens offline without its transport, and is sent whole', async () => {
  const route = `POST /transports/${ids.transport}/proofs`;
  standIn.on(route, ({ body }) => ({
    receipt: { id: body.id, missing_photo_ids: [], standing: 'counts', reason: null },
  }));
  await update([proof]);
  await press('Resume TR-10002 loading RT771B');
  await press('Mark loaded');
  await screen.findByText('1 queued');
  await setSignal(true);

  expect(await sentTo(route)).toMatchObject({
    ...{ id: proof.id, handover: 'loading', vehicle_id: ids.loaded_vehicle, odometer_km: 41200 },
    ...{
      note: 'Wet and dirty',
      signature: proof.form.signature,
      photo_ids: proof.photos.map(({ id }) => id),
    },
  });
});
