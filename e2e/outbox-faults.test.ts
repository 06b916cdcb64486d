import { walkInId } from '@yardline/domain/walk-in';
import fc from 'fast-check';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import type { DraftEditor, DraftSubject } from '../mobile/outbox/draft-editor';
import { STORAGE_FULL } from '../mobile/outbox/errors';
import { answersWith, FakeDisk } from '../mobile/outbox/testing/fake-phone';
import type { Client } from '../server/testing/client';
import { addColleague } from '../server/testing/company';
import { picture } from '../server/testing/inspections';
import { transportsOf } from '../server/testing/transports';
import { useServer } from '../server/testing/use-server';
import { NETWORK_FAULTS, startNetwork, type NetworkFault } from './outbox/network';
import { DISK_FAULTS, Phone } from './outbox/phone';

/** `.ci/run` asks for 200. The seed is fixed, so a short run plays the first schedules of a long one. */
const SCHEDULES = Number(process.env.FAULT_SCHEDULES ?? 30);
const SEED = 20270106;
const MOST_PHOTOS = 3;
const MOST_ROUNDS = 60;

const server = await useServer();
const company = await server.addCompany();
const stranger = await server.addOwner();
const authors = [
  company.employee,
  await addColleague(company.admin, 'Colleague', 'employee', [company.north.id]),
];

/** A picture's width tells which one it is. */
const widthOf = (index: number) => 16 + index;
const pictures = await Promise.all(
  Array.from({ length: MOST_PHOTOS }, async (_, index) => {
    return new Blob([new Uint8Array(await picture(widthOf(index), 16).jpeg().toBuffer())], {
      type: 'image/jpeg',
    });
  }),
);

/** What happens on the phone while a request is under way. */
const INTERRUPTIONS = {
  restart: (phone: Phone) => phone.kill(),
  'sign-out': (phone: Phone) => phone.signOut(),
  'session ended by the server': ({ signIn }: Phone) =>
    signIn && server.anonymous.post('/auth/logout', { refresh_token: signIn.refresh_token }),
  'colleague signs in': (phone: Phone) =>
    phone.signInAs(authors.find(({ user }) => user.id !== phone.signIn?.user.id)!.user),
  'stranger signs in': (phone: Phone) => phone.signInAs(stranger.user),
};
type Interruption = keyof typeof INTERRUPTIONS;
const REQUEST_FAULTS = [...NETWORK_FAULTS, ...(Object.keys(INTERRUPTIONS) as Interruption[])];

const sometimes = <Value>(values: readonly Value[], noFaultWeight: number) =>
  fc.oneof(
    { arbitrary: fc.constant(undefined), weight: noFaultWeight },
    { arbitrary: fc.constantFrom(...values), weight: 2 },
  );

const schedules = fc.sample(
  fc.record({
    jobs: fc.array(
      fc.record({
        kind: fc.constantFrom('ok', 'damage', 'damage', 'proof'),
        photos: fc.integer({ min: 0, max: MOST_PHOTOS }),
        author: fc.nat(1),
        walkIn: sometimes(['unknown car', 'car of another yard'] as const, 3),
      }),
      { minLength: 1, maxLength: 3 },
    ),
    requests: fc.array(sometimes(REQUEST_FAULTS, 1), { minLength: 4, maxLength: 14 }),
    writes: fc.array(sometimes(DISK_FAULTS, 8), { minLength: 30, maxLength: 30 }),
    adminFinishes: fc.boolean(),
  }),
  { seed: SEED, numRuns: SCHEDULES, unbiased: true },
);
type Schedule = (typeof schedules)[number];
type Job = Schedule['jobs'][number];

const faultCounts = new Map<string, number>();
function takeNext<Fault extends string>(faults: (Fault | undefined)[]) {
  const fault = faults.shift();
  if (fault) faultCounts.set(fault, (faultCounts.get(fault) ?? 0) + 1);
  return fault;
}

async function useAs(phone: Phone, { user }: Client, work: Parameters<Phone['use']>[0]) {
  if (phone.signIn?.user.id !== user.id) await phone.signInAs(user);
  await phone.use((outbox) => outbox.wake());
  await phone.use(async (outbox) => phone.signIn?.user.id === user.id && work(outbox));
}

let walkInCount = 0;

async function walkInCar(isKnown: boolean) {
  const vin = `WALK${String(walkInCount++).padStart(13, '0')}`;
  if (isKnown) await company.addVehicle({ vin, location_id: company.south.id });
  return { id: walkInId(vin), vin, plate: null };
}

async function subjectOf({ kind, walkIn }: Job): Promise<DraftSubject> {
  const vehicle = await (walkIn && kind !== 'proof'
    ? walkInCar(walkIn !== 'unknown car')
    : company.addVehicle());
  const subject = { slot: vehicle.id, vehicle, title: 'Job', href: '/' };
  if (kind !== 'proof') return subject;
  const transport = await transportsOf(company).book({ vehicle_id: vehicle.id, status: 'scheduled' });
  return { ...subject, transport_id: transport.id };
}

/** Fills in a draft and saves it. After each fault it continues from what the screen shows, as a person would. */
async function doJob(phone: Phone, job: Job) {
  const subject = await subjectOf(job);
  const wanted = Math.max(job.photos, job.kind === 'ok' ? 0 : 1);
  const shown: string[] = [];
  let finished: { id: string; photoIds: string[] } | undefined;
  let isQueued = false;

  const save = (editor: DraftEditor) =>
    editor.queue(
      job.kind === 'proof'
        ? { type: 'step', number: 'TR', body: { handover: 'loading' } }
        : { type: 'inspection', body: answersWith(job.kind) },
    );

  for (let round = 0; !isQueued; round++) {
    expect(round).toBeLessThan(MOST_ROUNDS);
    await useAs(phone, authors[job.author]!, async (outbox) => {
      const draft = outbox.view.drafts.find(({ slot }) => slot === subject.slot);
      if (finished && !draft) return (isQueued = true);
      const photoIds = draft?.photos.map(({ id }) => id) ?? [];
      expect(photoIds).toEqual(expect.arrayContaining(shown));
      const editor = outbox.draft(subject);
      try {
        if (!draft) await editor.saveForm({});
        else if (photoIds.length < wanted) shown.push((await editor.addPhoto(String(photoIds.length))).id);
        else {
          finished = { id: draft.id, photoIds };
          await save(editor);
          isQueued = true;
        }
      } catch (error) {
        expect(error).toHaveProperty('message', STORAGE_FULL);
      }
    });
  }
  return { ...job, ...finished!, subject };
}

async function expectStoredOnce(job: Awaited<ReturnType<typeof doJob>>) {
  const { id, kind, author, walkIn, photoIds, subject } = job;
  const { admin } = company;
  const cars = await admin.list(`/vehicles?q=${subject.vehicle.vin}`);
  expect(cars).toHaveLength(1);
  const vehicleId = cars[0].id;
  const parent = kind === 'proof' ? { transport_id: subject.transport_id } : { inspection_id: id };
  const photos = await admin.list(`/vehicles/${vehicleId}/photos`);
  expect(photos.sort((a, b) => a.width - b.width)).toMatchObject(
    photoIds.map((photoId, index) => ({ id: photoId, width: widthOf(index), ...parent })),
  );
  for (const photoId of photoIds) expect((await admin.try('GET', `/photos/${photoId}`)).status).toBe(200);
  if (kind === 'proof') {
    const { handovers } = await admin.get(`/transports/${subject.transport_id}/handovers`);
    return expect(handovers).toMatchObject([{ id, standing: 'counts', missing_photo_ids: [] }]);
  }

  expect(await admin.list(`/inspections?vehicle_id=${vehicleId}`)).toMatchObject([
    { id, inspector_id: authors[author]!.user.id, missing_photo_ids: [] },
  ]);
  expect(cars[0].location_id).toBe(company.north.id);
  // The vehicle's creation, its move to this yard if it had one, and the inspection.
  const lines = walkIn === 'car of another yard' ? 3 : 2;
  expect(await admin.list(`/activity?target_type=vehicle&target_id=${vehicleId}`)).toHaveLength(lines);
}

async function play(schedule: Schedule) {
  const [requests, writes] = [[...schedule.requests], [...schedule.writes]];
  const network = await startNetwork(server.url, async () => {
    const fault = takeNext(requests);
    if (!fault || !(fault in INTERRUPTIONS)) return { fault: fault as NetworkFault | undefined };
    return { meanwhile: () => INTERRUPTIONS[fault as Interruption](phone) };
  });
  const disk = new FakeDisk((index) => pictures[Number(index)]!);
  const phone = new Phone(disk, { server: server.url, network: network.url }, () => takeNext(writes));

  const done = [];
  try {
    for (const job of schedule.jobs) done.push(await doJob(phone, job));
    for (let round = 0; disk.texts.size > 0; round++) {
      expect(round).toBeLessThan(MOST_ROUNDS);
      await useAs(phone, schedule.adminFinishes ? company.admin : authors[round % 2]!, async (outbox) => {
        for (const { id } of outbox.view.leftByColleagues) await outbox.retry(id);
      });
    }
  } finally {
    await network.close();
  }

  expect(network.refusals).toEqual([]);
  for (const job of done) await expectStoredOnce(job);

  writes.length = 0;
  disk.ageByADay();
  await phone.use((outbox) => outbox.clearStrayFiles());
  expect(disk.photos.size).toBe(0);
}

test(`every handover and photo is stored once, through ${SCHEDULES} schedules of faults`, async () => {
  const failures: string[] = [];
  await pLimit(6).map(schedules, (schedule, index) =>
    play(schedule).catch((error) =>
      failures.push(`Schedule ${index}: ${error.stack}\n${JSON.stringify(schedule)}`),
    ),
  );

  expect(failures.slice(0, 3)).toEqual([]);
  expect(walkInCount).toBeGreaterThan(SCHEDULES / 4);
  for (const fault of [...REQUEST_FAULTS, ...DISK_FAULTS])
    expect(faultCounts.get(fault), fault).toBeGreaterThan(SCHEDULES / 10);
});
