import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { Client, PASSWORD } from '../../../server/testing/client';
import { answerTo, send, signInAll } from '../calls';
import { runCommand, startServer, type Settings } from '../../processes/program';
import { filesIn, packFolder, writeJson } from '../release-files';
import { OWNERS, setUpCompany } from './company';
import { playGate } from './gate';
import { playInspections } from './inspections';
import { playOfficeWork } from './office';
import { fillPhone, PHONE_USER, planPhoneWork } from './phone';
import { questionsAbout, READERS } from './questions';
import { Recorder } from './recorder';
import { playTransports } from './transports';
import { playTrips } from './trips';

async function whileServing<Result>(place: Settings, work: (url: string) => Promise<Result>) {
  const { url, stop } = await startServer(place);
  return work(url).finally(stop);
}

/**
 * Not every request is still a repeat: its record may be deleted, or its sender may have lost the job.
 * A sender who lost it can also get a bare receipt, so the id that counts is the repeat's.
 */
async function repeatableRequests({ sent, users }: Recorder) {
  const repeatable = [];
  for (const request of sent.filter(({ user }) => READERS.includes(user))) {
    const { status, body } = await send(users[request.user], request);
    if (status === 200) repeatable.push({ ...request, answeredId: body.id });
    else console.log(`Left out, since a repeat answers ${status}: ${request.method} ${request.path}`);
  }
  return repeatable;
}

async function fillStore(place: Settings, recorder: Recorder) {
  const links = {};
  for (const [user, options] of Object.entries(OWNERS))
    links[user] = /http\S+#token=\S+/.exec(await runCommand(place, 'add-org', ...options))![0];

  return whileServing(place, async (url) => {
    const company = await setUpCompany(recorder, url, links);
    await playTransports(recorder, company);
    await playTrips(recorder, company);
    await playInspections(recorder, company);
    await playGate(recorder, company);
    await playOfficeWork(recorder, company);
    const phoneWork = await planPhoneWork(recorder, company);

    const { users, unsentPhotos } = recorder;
    const refreshToken = users.north.session!.refresh_token;
    const next = await new Client(url).post('/auth/refresh', { refresh_token: refreshToken });
    return {
      accounts: Object.fromEntries(
        READERS.map((user) => [user, { email: users[user].user.email, password: PASSWORD }]),
      ),
      session: { user: 'north', refreshToken, nextRefreshToken: next.refresh_token },
      sent: await repeatableRequests(recorder),
      unsentPhotos,
      phoneWork,
    };
  });
}

/** The one change that bypasses the API. A session would lapse after 90 days, and its test with it. */
async function prolongSessions({ DATA_DIR }: Settings) {
  const database = await PGlite.create(join(DATA_DIR, 'database/cluster'));
  await database.exec("update session set expires_at = '2098-01-01'");
  await database.close();
}

/** Fills a store with awkward records, and writes it to `folder` with what this release answers for it. */
export async function writeRelease(folder: string) {
  const scratch = await mkdtemp(join(tmpdir(), 'yardline-'));
  const place = { DATA_DIR: join(scratch, 'data') };
  const draft = join(scratch, 'release');
  const files = filesIn(draft);
  try {
    await mkdir(draft);
    const recorder = new Recorder();
    const { phoneWork, ...phones } = await fillStore(place, recorder);
    writeJson(files.phones, phones);
    await prolongSessions(place);
    await runCommand(place, 'backup', files.backup);

    await whileServing(place, async (url) => {
      const users = await signInAll(url, phones.accounts);
      const answers = [];
      for (const { user, path } of await questionsAbout(recorder, users.admin))
        answers.push({ user, path, ...(await answerTo(users[user], path)) });
      writeJson(files.answers, answers);
      writeJson(files.openapi, await new Client(url).get('/openapi.json'));
      writeJson(files.queue, await fillPhone(users[PHONE_USER], phoneWork));
    });
    await packFolder(place.DATA_DIR, files.dataFolder);
    await cp(draft, folder, { recursive: true });
  } finally {
    await rm(scratch, { recursive: true });
  }
}
