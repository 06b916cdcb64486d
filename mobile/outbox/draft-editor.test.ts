import { DAMAGE_NEEDS_PHOTO } from '@yardline/domain/inspection';
import { TOO_MANY_PHOTOS } from '@yardline/domain/photo';
import { STORAGE_FULL } from './errors';
import { Bench, colleague, noAnswer, subject } from './testing/bench';
import { answersWith } from './testing/fake-phone';

let bench: Bench;
beforeEach(() => {
  bench = new Bench();
  bench.intercept = noAnswer;
});

test('a draft comes back after a restart, to its author alone', async () => {
  const draft = (await bench.open()).draft(subject);
  void draft.saveForm({ fuel: 25 });
  void draft.addPhoto('camera.jpg', 'bonnet');
  await draft.saveForm({ fuel: 50 });

  expect((await bench.open()).view.drafts).toMatchObject([
    { form: { fuel: 50 }, photos: [{ tag: 'bonnet' }] },
  ]);
  expect((await bench.open(colleague)).view.drafts).toEqual([]);
});

test('saving takes along a photo that is still being stored, and leaves no draft', async () => {
  const outbox = await bench.open();
  const draft = outbox.draft(subject);
  const photo = draft.addPhoto('camera.jpg');

  await draft.queue({ type: 'inspection', body: answersWith('damage') });

  expect(outbox.view).toMatchObject({
    drafts: [],
    queue: [{ record: { body: { photo_ids: [(await photo).id] } } }],
  });
  expect(bench.disk.texts.size).toBe(1);
});

test('a removed photo leaves the phone and the damage that named it', async () => {
  const outbox = await bench.open();
  const draft = outbox.draft(subject);
  const kept = await draft.addPhoto('camera.jpg');
  const removed = await draft.addPhoto('camera.jpg');
  await draft.removePhoto(removed.id);

  await draft.queue({
    type: 'inspection',
    body: {
      ...answersWith('damage'),
      damages: [{ panel: 'bonnet', kind: 'dent', size: 'small', photo_ids: [kept.id, removed.id] }],
    },
  });

  expect(outbox.view.queue[0]?.record?.body.photo_ids).toEqual([kept.id]);
  expect([...bench.disk.photos.keys()]).toEqual([kept.id]);
});

test('damage without a photo and a 31st photo are refused on the phone', async () => {
  const draft = (await bench.open()).draft(subject);
  await expect(draft.queue({ type: 'inspection', body: answersWith('damage') })).rejects.toThrow(
    DAMAGE_NEEDS_PHOTO,
  );

  await Promise.all(Array.from({ length: 30 }, () => draft.addPhoto('camera.jpg')));
  await expect(draft.addPhoto('camera.jpg')).rejects.toThrow(TOO_MANY_PHOTOS);
  expect(bench.disk.photos.size).toBe(30);
});

test('on a full disk nothing claims to be saved, and what was saved stays', async () => {
  const outbox = await bench.open();
  const draft = outbox.draft(subject);
  await draft.addPhoto('camera.jpg');
  const before = outbox.view;
  bench.disk.isFull = true;

  await expect(draft.saveForm({ fuel: 50 })).rejects.toThrow(STORAGE_FULL);
  await expect(draft.addPhoto('camera.jpg')).rejects.toThrow(STORAGE_FULL);
  await expect(draft.queue({ type: 'inspection', body: answersWith('damage') })).rejects.toThrow(
    STORAGE_FULL,
  );
  expect(outbox.view).toEqual(before);
  expect(bench.calls).toEqual([]);

  bench.disk.isFull = false;
  await draft.queue({ type: 'inspection', body: answersWith('damage') });
  expect(outbox.view.queue).toHaveLength(1);
});

describe('with two browser tabs', () => {
  test("one keeps the other's photos, and cannot turn a queued inspection back into a draft", async () => {
    const first = (await bench.open()).draft(subject);
    await first.saveForm({});
    const second = (await bench.open()).draft(subject);
    await first.addPhoto('camera.jpg');
    await second.addPhoto('camera.jpg');
    await first.queue({ type: 'inspection', body: answersWith('damage') });

    await second.saveForm({ fuel: 75 });
    await second.discard();

    expect((await bench.open()).view.queue[0]?.photos).toHaveLength(2);
    expect(bench.disk.photos.size).toBe(2);
  });

  test('only old files that no entry names are cleared', async () => {
    const idle = await bench.open(colleague);
    const inDraft = await (await bench.open()).draft(subject).addPhoto('camera.jpg');
    bench.disk.texts.set('yardline.outbox.later', '{"format":99,"pictures":["of-a-later-release"]}');
    await bench.disk.files.keep('of-a-later-release', 'camera.jpg');
    await bench.disk.files.keep('stray', 'camera.jpg');
    bench.disk.ageByADay();
    await bench.disk.files.keep('just-taken', 'camera.jpg');

    await idle.wake();
    await idle.clearStrayFiles();

    expect([...bench.disk.photos.keys()]).toEqual([inDraft.id, 'of-a-later-release', 'just-taken']);
    expect(bench.disk.texts.has('yardline.outbox.later')).toBe(true);
  });
});
