import { STORAGE_FULL } from './errors';
import type { Outbox } from './outbox';
import { hasFailed } from './steps';
import { answerWith, Bench, noAnswer, subject } from './testing/bench';
import { answersWith } from './testing/fake-phone';

const SIGNED = { outcome: 'signed', name: 'Gate office', strokes: [[[40, 120]]] } as any;
const REFUSAL = { code: 'invalid', message: 'This vehicle was never on this job' };

let bench: Bench;
let outbox: Outbox;
beforeEach(async () => {
  bench = new Bench();
  outbox = await bench.open();
  bench.isOnline = false;
});

const round = () => outbox.draft({ ...subject, slot: 'round' });
const steps = (handover, jobs = ['a', 'b', 'c']) =>
  jobs.map((transport_id) => ({
    subject: { ...subject, slot: `${transport_id} ${handover}`, transport_id },
    answers: { type: 'step', number: transport_id, body: { handover } } as any,
  }));

async function reconnect() {
  bench.isOnline = true;
  await outbox.wake();
}

/** Each request as its kind and how many records it held. */
const requests = () => bench.calls.map(({ kind, batch }) => (batch ? `${batch.length} at once` : kind));

test('a stop leaves in one request before its photos, and after the stop before it', async () => {
  const [first] = steps('loading');
  await outbox.draft(first!.subject).addPhoto('camera.jpg');
  await round().queueRound(steps('delivery'), null);
  await round().queueRound(steps('loading'), SIGNED, '2020-01-01T08:00:00.000Z');
  await reconnect();

  expect(requests()).toEqual(['3 at once', '3 at once', 'photo']);
  const loadings = bench.calls[0]!.batch!;
  const signed = { handover: 'loading', signature: SIGNED, signed_for: loadings.map(({ id }) => id) };
  expect(loadings).toMatchObject(['a', 'b', 'c'].map((transport_id) => ({ ...signed, transport_id })));
  expect(bench.disk.texts.size + bench.disk.photos.size).toBe(0);
});

test('a car that was signed for on its own keeps that signature, and is not among the others', async () => {
  const cars = steps('loading');
  cars[1]!.answers.body.signature = { ...SIGNED, name: 'Owner' };
  await round().queueRound(cars, SIGNED);
  await reconnect();

  const [a, b, c] = bench.calls[0]!.batch!;
  expect([a!.signed_for, b!.signed_for]).toEqual([[a!.id, c!.id], undefined]);
  expect(b!.signature).toMatchObject({ name: 'Owner' });
});

test.each([
  [422, REFUSAL],
  [500, { code: 'internal', message: 'Something went wrong' }],
  [413, '<h1>Too large</h1>'],
])(
  'after a %d for the batch each car goes alone, so that a bad one holds back no other',
  async (status, answer) => {
    await round().queueRound(steps('loading'), SIGNED);
    await round().queueRound(steps('delivery'), null);
    const bad = outbox.view.queue[1]!.id;
    bench.intercept = ({ id, batch }) => {
      if (batch?.some((record) => record.id === bad)) answerWith(status, answer);
      if (id === bad) answerWith(422, REFUSAL);
    };
    await reconnect();
    expect(requests()).toEqual(['3 at once', 'proofs', 'proofs', 'proofs', '2 at once']);

    await bench.waitOutPauses(3);
    expect(outbox.view.queue.map((item) => [item.id, hasFailed(item)])).toEqual([[bad, true]]);
  },
);

test('a batch stays whole for as long as nothing answers', async () => {
  await round().queueRound(steps('loading'), SIGNED);
  await round().queueRound(steps('delivery'), null);
  bench.intercept = noAnswer;
  await reconnect();
  await bench.waitOutPauses(8);
  bench.intercept = () => undefined;
  await bench.waitOutPauses();

  expect(new Set(requests())).toEqual(new Set(['3 at once']));
  expect(outbox.view.queue).toEqual([]);
});

describe('an arriving trip with a damaged car', () => {
  beforeEach(async () => {
    const cars = (['ok', 'damage', 'ok'] as const).map((exterior, index) => ({
      subject: { ...subject, slot: `car ${index}` },
      answers: { type: 'inspection', body: answersWith(exterior) } as const,
    }));
    await outbox.draft(cars[1]!.subject).addPhoto('camera.jpg');
    await round().queueRound(cars, SIGNED);
  });

  test('waits for that car’s photo', async () => {
    await reconnect();
    expect(requests()).toEqual(['photo', '3 at once']);
  });

  test.each([
    ['is refused', () => answerWith(422, REFUSAL), 0],
    ['never gets through', noAnswer, 4],
  ])('goes without that car when its photo %s', async (_, fail, pauses) => {
    bench.intercept = ({ kind }) => (kind === 'photo' ? fail() : undefined);
    await reconnect();
    await bench.waitOutPauses(pauses);
    expect(requests()).toEqual([...Array(pauses + 1).fill('photo'), '2 at once']);
    expect(outbox.view.queue).toHaveLength(1);
  });
});

test('a disk that fills up at any write of a save queues all the cars or none, also after a restart', async () => {
  const outcomes = new Set();
  for (let room = 0; room <= 7; room++) {
    bench = new Bench();
    bench.isOnline = false;
    outbox = await bench.open();
    const { setItem } = bench.disk.storage;
    let writes = 0;
    bench.disk.storage.setItem = (key, text) => ((bench.disk.isFull = writes++ >= room), setItem(key, text));
    const message = await round()
      .queueRound(steps('loading'), SIGNED)
      .catch((error) => error.message);

    const { queue } = (await bench.open()).view;
    expect([message, queue.length]).toEqual(message ? [STORAGE_FULL, 0] : [undefined, 3]);
    outcomes.add(queue.length);
  }
  expect(outcomes).toEqual(new Set([0, 3]));
});
