import { hasFailed, holdUpReason } from './steps';
import { admin, answerWith, Bench, colleague, employee, noAnswer, otherAdmin } from './testing/bench';

const refuse = () =>
  answerWith(403, { code: 'forbidden', message: 'South Yard is not one of your locations' });

let bench: Bench;
beforeEach(() => {
  bench = new Bench();
});

describe('the order of sending', () => {
  test('a clean inspection goes before its photos, and then nothing is left on the phone', async () => {
    const ids = await bench.inspect(await bench.open(), 'ok', 2);

    expect(bench.sentIds).toEqual(ids);
    expect(bench.calls[1]?.fields).toMatchObject({ inspection_id: ids[0] });
    expect(bench.disk.texts.size + bench.disk.photos.size).toBe(0);
  });

  test('with damage one photo goes first', async () => {
    const [inspection, first, second] = await bench.inspect(await bench.open(), 'damage', 2);

    expect(bench.sentIds).toEqual([first, inspection, second]);
  });

  test('waiting inspections go oldest first, ahead of the remaining photos', async () => {
    const outbox = await bench.open();
    bench.intercept = noAnswer;
    const [older, olderPhoto] = await bench.inspect(outbox, 'ok', 1);
    const [newer, newerPhoto] = await bench.inspect(outbox, 'ok', 1);
    bench.intercept = () => undefined;
    bench.calls.length = 0;

    await outbox.wake();

    expect(bench.sentIds).toEqual([older, newer, olderPhoto, newerPhoto]);
  });

  test('a photo that the server reports missing is sent again', async () => {
    bench.intercept = ({ kind, id, fields }) =>
      kind === 'inspection' ? { id, missing_photo_ids: fields.photo_ids } : undefined;
    const [inspection, photo] = await bench.inspect(await bench.open(), 'damage', 1);

    expect(bench.sentIds).toEqual([photo, inspection, photo]);
  });
});

describe('trouble that passes', () => {
  test.each([
    ['no answer', noAnswer],
    ['a 500', () => answerWith(500, { code: 'internal', message: 'Something went wrong' })],
    ['a 401', () => answerWith(401, { code: 'unauthenticated', message: 'Sign in' })],
    ['a 408', () => answerWith(408, '')],
    ['a 429', () => answerWith(429, { code: 'too_often', message: 'Wait' })],
    ["a captive portal's 200", () => '<html>Accept the terms</html>'],
    ["a captive portal's 403", () => answerWith(403, '<html>Blocked</html>')],
    ['a receipt for another id', () => ({ id: 'other', storage_key: 'key', missing_photo_ids: [] })],
  ])('%s is retried with backoff, and fails nothing', async (_name, trouble) => {
    const outbox = await bench.open();
    bench.intercept = trouble;
    await bench.inspect(outbox, 'damage', 1);

    expect(await bench.waitOutPauses(7)).toEqual([2000, 4000, 8000, 16000, 32000, 60000, 60000]);
    expect(outbox.view.queue.map(hasFailed)).toEqual([false]);
    expect(bench.disk.photos.size).toBe(1);

    bench.intercept = () => undefined;
    await bench.waitOutPauses();
    expect(outbox.view.queue).toEqual([]);
  });

  test('an upload is cut only after it has stopped moving', async () => {
    bench.intercept = () => new Promise(() => {});
    await bench.inspect(await bench.open(), 'damage', 1);
    const { config } = bench.calls[0]!;
    const [firstWatch] = bench.clock.timers;

    config.onUploadProgress?.({ loaded: 1, bytes: 1, lengthComputable: false });

    expect(config.timeout).toBe(0);
    expect(bench.clock.timers.has(firstWatch!)).toBe(false);
    expect(config.signal?.aborted).toBe(false);
    expect(bench.clock.fireTimers()).toEqual([120_000]);
    expect(config.signal?.aborted).toBe(true);
  });

  test('the queue drains on a full disk, which frees it', async () => {
    const outbox = await bench.open();
    bench.intercept = noAnswer;
    await bench.inspect(outbox, 'damage', 3);
    bench.disk.isFull = true;
    bench.intercept = () => undefined;

    await outbox.wake();

    expect(bench.disk.texts.size + bench.disk.photos.size).toBe(0);
  });
});

describe('refusals', () => {
  test('three fail an item, which keeps its photos, blocks no other and can be retried', async () => {
    const outbox = await bench.open();
    bench.intercept = refuse;
    const [id] = await bench.inspect(outbox, 'ok', 1);
    await bench.waitOutPauses(5);

    expect(bench.sentIds).toEqual([id, id, id]);
    expect(outbox.view.queue.map(hasFailed)).toEqual([true]);
    expect(outbox.view.queue.map(holdUpReason)).toEqual(['South Yard is not one of your locations']);

    bench.intercept = () => undefined;
    await bench.inspect(outbox, 'ok', 1);
    const restarted = await bench.open();
    expect(restarted.view.queue.map((item) => item.id)).toEqual([id]);
    expect(bench.disk.photos.size).toBe(1);

    await restarted.retry(id!);
    expect(restarted.view.queue).toEqual([]);
  });

  test('one refused photo holds back neither the inspection nor the other photos', async () => {
    const outbox = await bench.open();
    bench.intercept = ({ id }) => (id === bench.sentIds[0] ? refuse() : undefined);
    const [inspection, bad, second, third] = await bench.inspect(outbox, 'damage', 3);
    await bench.waitOutPauses(5);

    expect(bench.sentIds).toEqual([bad, second, inspection, third, bad, bad]);
    expect(outbox.view.queue.map(hasFailed)).toEqual([true]);

    await outbox.discard(inspection!);
    expect(bench.disk.texts.size + bench.disk.photos.size).toBe(0);
  });
});

test('what one browser tab has discarded, another does not send', async () => {
  bench.isOnline = false;
  const first = await bench.open();
  const [id] = await bench.inspect(first, 'ok', 0);
  await (await bench.open()).discard(id!);
  bench.isOnline = true;

  await bench.inspect(first, 'ok', 0);

  expect(bench.sentIds).toHaveLength(1);
  expect(bench.sentIds).not.toContain(id);
});

describe('whose queue it is', () => {
  async function leaveOneBehind() {
    const outbox = await bench.open();
    bench.intercept = noAnswer;
    const [id] = await bench.inspect(outbox, 'ok', 1);
    await outbox.setUser(null);
    bench.intercept = () => undefined;
    bench.calls.length = 0;
    return { outbox, id: id! };
  }

  test.each([colleague, otherAdmin])('$name can neither see, send nor discard it', async (user) => {
    const { outbox, id } = await leaveOneBehind();
    await outbox.setUser(user);
    await outbox.retry(id);
    await outbox.discard(id);

    expect(outbox.view).toMatchObject({ queue: [], leftByColleagues: [] });
    expect(bench.calls).toEqual([]);

    await outbox.setUser(employee);
    expect(bench.calls).toHaveLength(2);
  });

  test('an admin sends it on request, credited to its author', async () => {
    const { outbox, id } = await leaveOneBehind();
    await outbox.setUser(admin);
    expect(outbox.view.leftByColleagues).toHaveLength(1);
    expect(bench.calls).toEqual([]);

    await outbox.retry(id);

    expect(bench.calls[0]?.fields).toMatchObject({ id, inspector_id: employee.id });
    expect(bench.disk.texts.size).toBe(0);
  });

  test('a change of user drops the request under way and holds its answer against nobody', async () => {
    const outbox = await bench.open();
    bench.intercept = () => {
      void outbox.setUser(colleague);
      refuse();
    };
    await bench.inspect(outbox, 'ok', 0);

    expect(bench.calls[0]?.config.signal?.aborted).toBe(true);
    expect((await bench.open(admin)).view.leftByColleagues.map(holdUpReason)).toEqual([null]);
  });
});
