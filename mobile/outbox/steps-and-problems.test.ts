import fixture from '../../e2e/fixtures/phone-queue-0.1.json';
import type { Outbox } from './outbox';
import { hasFailed } from './steps';
import { admin, answerWith, Bench, employee, noAnswer, subject } from './testing/bench';
import { mayReopen } from './undo';

const SIGNED = { outcome: 'signed', name: 'Gate office', strokes: [[[40, 120]]] };

let bench: Bench;
beforeEach(() => {
  bench = new Bench();
});

async function queueStep(
  outbox: Outbox,
  handover,
  { photos = 0, transport_id = 'job', ...body } = {} as any,
) {
  const draft = outbox.draft({ ...subject, slot: `${transport_id} ${handover}`, transport_id });
  await draft.saveForm({ note: handover });
  for (let taken = 0; taken < photos; taken++) await draft.addPhoto('camera.jpg');
  const id = await draft.queue({ type: 'step', number: 'TR-1', body: { handover, ...body } });
  await bench.settle();
  return id;
}

test('a step goes with its id, car, author and time, and then its photos go to its transport', async () => {
  const id = await queueStep(await bench.open(), 'loading', { photos: 1 });

  expect(bench.calls).toMatchObject([
    {
      kind: 'proofs',
      fields: {
        id,
        vehicle_id: subject.vehicle.id,
        recorded_by: employee.id,
        performed_at: expect.any(String),
      },
    },
    { kind: 'photo', fields: { transport_id: 'job' } },
  ]);
  expect(bench.disk.texts.size + bench.disk.photos.size).toBe(0);
});

test("one transport's records leave in the order that they happened, and hold up no other transport", async () => {
  const outbox = await bench.open();
  bench.isOnline = false;
  const delivery = await queueStep(outbox, 'delivery');
  const loading = await queueStep(outbox, 'loading', { performed_at: '2020-01-01T08:00:00.000Z' });
  const other = await queueStep(outbox, 'loading', { transport_id: 'other' });
  bench.isOnline = true;
  bench.intercept = ({ id }) => (id === loading ? noAnswer() : undefined);
  await outbox.wake();
  expect(bench.sentIds).toEqual([loading, other]);

  bench.intercept = () => undefined;
  await bench.waitOutPauses();
  expect(bench.sentIds.slice(2)).toEqual([loading, delivery]);
});

test('a loading that has failed does not hold up its delivery', async () => {
  const outbox = await bench.open();
  bench.intercept = ({ fields }) =>
    fields.handover === 'loading' ? answerWith(422, { code: 'invalid', message: 'No' }) : undefined;
  const loading = await queueStep(outbox, 'loading');
  const delivery = await queueStep(outbox, 'delivery');
  await bench.waitOutPauses(3);

  expect(bench.sentIds).toEqual([loading, loading, loading, delivery]);
  expect(outbox.view.queue.map(hasFailed)).toEqual([true]);
});

test.each([
  ['the transport without a receipt', ({ id }) => ({ id, status: 'in_transit' })],
  [
    'another receipt',
    () => ({ receipt: { id: 'other', missing_photo_ids: [], standing: 'counts', reason: null } }),
  ],
])('%s is not a success', async (_name, answer) => {
  const outbox = await bench.open();
  bench.intercept = answer;
  await queueStep(outbox, 'loading');
  expect(outbox.view.queue).toMatchObject([{ record_progress: { stored: false } }]);
});

test('the reason for a step that was not taken stays, over a restart, until its sender has read it', async () => {
  const reason = 'The job was cancelled';
  bench.intercept = ({ kind, id }) =>
    kind === 'proofs' ? { receipt: { id, missing_photo_ids: [], standing: 'void', reason } } : undefined;
  const id = await queueStep(await bench.open(), 'loading', { photos: 2 });
  expect(bench.disk.photos.size).toBe(0);
  expect((await bench.open(admin)).view.remarks).toEqual([]);

  const restarted = await bench.open();
  expect(restarted.view).toMatchObject({ queue: [], remarks: [{ id, remark: reason }] });
  await restarted.dismiss(id);
  expect(bench.disk.texts.size).toBe(0);
});

describe('a mistake in the queue', () => {
  let outbox: Outbox;
  beforeEach(async () => {
    outbox = await bench.open();
    bench.isOnline = false;
  });

  test('is reopened with its form, photos and time while it has not left the phone', async () => {
    const id = await queueStep(outbox, 'loading', { photos: 2 });
    const { performed_at } = outbox.view.queue[0]!.record!.body;
    await outbox.reopen(id);
    bench.isOnline = true;
    await outbox.wake();

    expect(outbox.view.drafts).toMatchObject([
      { id, form: { note: 'loading' }, photos: [{}, {}], performed_at },
    ]);
    expect(bench.calls).toEqual([]);
  });

  test('is not reopened over a newer draft, nor by an admin', async () => {
    const id = await queueStep(outbox, 'loading');
    await expect((await bench.open(admin)).reopen(id)).rejects.toThrow();
    await outbox.draft({ ...subject, slot: 'job loading' }).saveForm({});
    await expect(outbox.reopen(id)).rejects.toThrow(/newer draft/);
  });

  test('stays once a request has gone unanswered, since the server may have it', async () => {
    const id = await queueStep(outbox, 'loading');
    bench.isOnline = true;
    bench.intercept = noAnswer;
    await outbox.wake();

    expect((await bench.open()).view.queue.map(mayReopen)).toEqual([false]);
    await expect(outbox.reopen(id)).rejects.toThrow(/on its way/);
    await expect(outbox.discard(id)).rejects.toThrow(/on its way/);
  });

  test('that is signed can be discarded only after a refusal, and never reopened', async () => {
    const id = await queueStep(outbox, 'loading', { signature: SIGNED });
    await expect(outbox.discard(id)).rejects.toThrow();
    await expect(outbox.reopen(id)).rejects.toThrow();

    bench.isOnline = true;
    bench.intercept = () => answerWith(404, { code: 'not_found', message: 'Not found' });
    await outbox.wake();
    await bench.waitOutPauses(3);
    await expect(outbox.reopen(id)).rejects.toThrow();
    await outbox.discard(id);
    expect(bench.disk.texts.size).toBe(0);
  });
});

test("release 0.1's inspections are sent with exactly the body that they had, and its proof's photos alone", async () => {
  const entries = Object.values<any>(fixture.storage);
  for (const [key, entry] of Object.entries(fixture.storage))
    bench.disk.texts.set(key, JSON.stringify(entry));
  for (const id of fixture.photo_files) await bench.disk.files.keep(id, 'camera.jpg');
  const outbox = await bench.open({ ...employee, id: fixture.ids.author });
  await outbox.retry(entries[0].id);

  const sent = bench.calls.filter(({ kind }) => kind !== 'photo').map(({ fields }) => JSON.stringify(fields));
  expect(sent).toEqual([entries[1], entries[0]].map(({ inspection }) => JSON.stringify(inspection)));
  expect(bench.calls.filter(({ fields }) => fields.transport_id === fixture.ids.transport)).toHaveLength(1);
  expect(outbox.view).toMatchObject({ queue: [], drafts: [{ form: { fuel_pct: 75 } }] });
});

test('an uncounted step whose remark meets a full disk is finished after a restart, with its photo', async () => {
  bench.intercept = ({ kind, id }) => {
    if (kind === 'proofs')
      return { receipt: { id, missing_photo_ids: [], standing: 'void', reason: 'Cancelled' } };
    bench.disk.isFull = bench.calls.length === 2;
  };
  await queueStep(await bench.open(), 'loading', { photos: 1 });
  bench.disk.isFull = false;

  expect((await bench.open()).view).toMatchObject({ queue: [], remarks: [{ remark: 'Cancelled' }] });
  expect(bench.disk.photos.size).toBe(0);
});
