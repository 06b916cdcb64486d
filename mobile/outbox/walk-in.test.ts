import { walkInId } from '@yardline/domain/walk-in';
import { hasFailed } from './steps';
import { answerWith, Bench, noAnswer, subject } from './testing/bench';
import { answersWith } from './testing/fake-phone';

const REAL_ID = '00000000-0000-4000-8000-00000000cafe';
const { vin, plate } = subject.vehicle;
const isWalkIn = ({ kind }) => kind === 'walk-in';

let bench: Bench;
beforeEach(() => {
  bench = new Bench();
});

async function queueDamaged(outbox) {
  const draft = outbox.draft({ ...subject, vehicle: { id: walkInId(vin), vin, plate } });
  await draft.addPhoto('camera.jpg');
  await draft.queue({ type: 'inspection', body: answersWith('damage') });
  await bench.settle();
}

test('the car goes first, and its real id outlives a restart', async () => {
  bench.intercept = (call) => (isWalkIn(call) ? { id: REAL_ID, deleted: false } : noAnswer());
  await queueDamaged(await bench.open());
  bench.intercept = () => undefined;
  const restarted = await bench.open();

  expect(bench.calls.map(({ kind }) => kind)).toEqual(['walk-in', 'photo', 'photo', 'inspection']);
  const [walkIn, , , inspection] = bench.calls.map(({ fields }) => fields);
  expect(walkIn).toMatchObject({ vin, plate, performed_at: inspection.performed_at });
  expect(inspection.vehicle_id).toBe(REAL_ID);
  expect([restarted.view.queue, restarted.view.remarks]).toEqual([[], []]);
});

test('nothing follows an answer that is not the server’s, and a refusal can be retried', async () => {
  const outbox = await bench.open();
  bench.intercept = () => '<html>Sign in to this network</html>';
  await queueDamaged(outbox);
  bench.intercept = () => answerWith(422, { code: 'invalid', message: 'Choose one of your locations' });
  await bench.waitOutPauses(4);
  expect(bench.calls.every(isWalkIn)).toBe(true);
  expect(outbox.view.queue.map(hasFailed)).toEqual([true]);

  bench.intercept = (call) => (isWalkIn(call) ? { id: REAL_ID, deleted: true } : undefined);
  await outbox.retry(outbox.view.queue[0].id);
  expect(outbox.view).toMatchObject({
    queue: [],
    remarks: [{ remark: expect.stringMatching(/was deleted/) }],
  });
});
