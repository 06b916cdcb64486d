import { holdUpReason } from './steps';
import { admin, Bench, colleague, noAnswer } from './testing/bench';

let bench: Bench;
/** The calls that the server has not answered yet. */
let waiting: Map<string, (answer: unknown) => void>;

beforeEach(() => {
  bench = new Bench();
  waiting = new Map();
  bench.intercept = ({ id }) => new Promise((resolve) => waiting.set(id, resolve));
});

const underWay = () => [...waiting.keys()];

async function progress(id: string | undefined, loaded = 100) {
  const { config } = bench.calls.findLast((call) => call.id === id)!;
  config.onUploadProgress?.({ loaded, total: 100, bytes: 1, lengthComputable: true });
  await bench.settle();
}

async function answer(id: string | undefined, how: () => unknown = () => undefined) {
  waiting.get(id!)!(Promise.resolve().then(how));
  waiting.delete(id!);
  await bench.settle();
}

/** An inspection that is stored with its first photo. The second photo is under way. */
async function afterOnePhoto(photoMs = 0) {
  const outbox = await bench.open();
  const [inspection, first, ...photos] = await bench.inspect(outbox, 'damage', 5);
  bench.clock.pass(photoMs);
  await answer(first);
  await answer(inspection);
  return { outbox, photos };
}

async function withTwoUnderWay() {
  const started = await afterOnePhoto();
  await progress(started.photos[0]);
  return started;
}

test('a photo starts once the one before has left the phone, and never a third', async () => {
  const { photos } = await afterOnePhoto();
  await progress(photos[0], 99);
  expect(underWay()).toEqual(photos.slice(0, 1));

  await progress(photos[0]);
  await progress(photos[1]);
  expect(underWay()).toEqual(photos.slice(0, 2));

  await answer(photos[0]);
  expect(underWay()).toEqual(photos.slice(1, 3));
});

test('answers in any order are all kept, and no file goes before the last of them', async () => {
  const { outbox, photos } = await withTwoUnderWay();
  for (const id of photos.slice(1)) await answer(id);
  expect(bench.disk.photos.size).toBe(5);
  expect(outbox.view.sendingId).not.toBeNull();

  await answer(photos[0]);

  expect(bench.calls).toHaveLength(6);
  expect(bench.disk.texts.size + bench.disk.photos.size).toBe(0);
  expect(outbox.view.sendingId).toBeNull();
});

test('a new inspection takes the next turn, and nothing starts beside it or the photo that it needs', async () => {
  const { outbox, photos } = await withTwoUnderWay();
  const [inspection, needed] = await bench.inspect(outbox, 'damage', 2);
  await answer(photos[0]);
  await answer(photos[1]);
  await progress(needed);
  expect(underWay()).toEqual([needed]);

  await answer(needed);
  await progress(inspection);
  expect(underWay()).toEqual([inspection]);

  await answer(inspection);
  expect(underWay()).toEqual([photos[2]]);
});

test('a slow link carries one request at a time', async () => {
  const { photos } = await afterOnePhoto(30_000);
  await progress(photos[0]);

  expect(underWay()).toEqual([photos[0]]);
});

test('two that fail together are one setback, and one request then tries the link', async () => {
  const { photos } = await withTwoUnderWay();
  await answer(photos[0], noAnswer);
  await answer(photos[1], noAnswer);
  expect(underWay()).toEqual([]);

  expect(await bench.waitOutPauses()).toEqual([2000]);
  await progress(photos[2]);
  expect(underWay()).toEqual([photos[2]]);
});

test('a change of user drops both, and keeps every photo', async () => {
  const { outbox, photos } = await withTwoUnderWay();
  void outbox.setUser(colleague);
  await answer(photos[0], noAnswer);
  await answer(photos[1], noAnswer);

  expect(bench.calls.slice(2).map(({ config }) => config.signal?.aborted)).toEqual([true, true]);
  expect(bench.disk.photos.size).toBe(5);
  expect((await bench.open(admin)).view.leftByColleagues.map(holdUpReason)).toEqual([null]);
});
