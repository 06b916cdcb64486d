import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { startServer } from '../processes/program';
import { button, field } from '../support/controls';
import { queuedBadge, save } from '../support/inspections';
import { storeSession } from '../support/session';
import { leaveInBrowser } from '../support/stored-entries';
import { signInAll } from './calls';
import { filesIn, folderOf, readJson, RELEASES, unpackFolder } from './release-files';

const test = base.extend<{ serve: (dataFolder: string) => Promise<string> }>({
  serve: async ({}, provide) => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'yardline-'));
    let running;
    await provide(async (dataFolder) => {
      await unpackFolder(dataFolder, DATA_DIR);
      running = await startServer({ DATA_DIR });
      return running.url;
    });
    await running?.stop();
    rmSync(DATA_DIR, { recursive: true });
  },
});

async function resumeSigned(page: Page, title: string, signer: string, stepsToGo = 0) {
  await page
    .getByRole('button', { name: new RegExp(`^Resume ${title}`) })
    .last()
    .click();
  for (let step = 0; step < stepsToGo; step++) await button(page, 'Next').click();
  await expect(field(page, 'Name of the signer')).toHaveValue(signer);
}

// Release 0.1's phone is a file of its own, with tests of its own.
for (const release of RELEASES.filter((each) => each !== '0.1')) {
  test(`release ${release}'s phone sends its queue, and its signed drafts save as they are`, async ({
    page,
    serve,
  }) => {
    test.slow();
    const files = filesIn(folderOf(release));
    const phone = readJson(files.queue);
    const url = await serve(files.dataFolder);
    const { accounts } = readJson(files.phones);
    const { admin, user } = await signInAll(url, { admin: accounts.admin, user: accounts[phone.user] });
    await storeSession(page.context(), url, user.session!);
    await page.goto(`${url}/app/`);
    await leaveInBrowser(page, phone);

    await page.goto(`${url}/app/sync`);
    await resumeSigned(page, phone.drafted.trip.number, 'Γιώργος');
    await button(page, 'Mark 2 loaded').click();
    await resumeSigned(page, 'Receive', 'Zoë Brontë', 2);
    await save(page);
    await page.goto(`${url}/app/`);
    await expect(page.getByTestId(phone.drafted.trip.number)).toBeVisible();
    await expect(queuedBadge(page)).toBeHidden();
    await expect(page.getByRole('button', { name: /^Resume/ })).toHaveCount(0);

    const loadingsOf = async ({ id }) => {
      const { transports } = await admin.get(`/trips/${id}`);
      const each = await Promise.all(transports.map((job) => admin.get(`/transports/${job.id}/handovers`)));
      return each.flatMap(({ handovers }) => handovers);
    };
    const signed = (name: string) => ({ standing: 'counts', signature: { name }, signed_for: [{}, {}] });
    expect(await loadingsOf(phone.queued.trip)).toMatchObject([signed('Auctioneer'), signed('Auctioneer')]);
    expect(await loadingsOf(phone.drafted.trip)).toMatchObject([
      { ...signed('Γιώργος'), new_damages: [{ panel: 'bonnet' }] },
      signed('Γιώργος'),
    ]);
    expect(await admin.list('/transports?q=QUEUEDLEFT')).toMatchObject([
      { trip_id: null, decline_reason: 'No keys' },
    ]);
    for (const { vin } of [phone.queued, phone.drafted]) {
      const [car] = await admin.list(`/vehicles?vin=${vin}`);
      expect(await admin.list(`/inspections?vehicle_id=${car.id}`)).toMatchObject([
        {
          odometer_km: 1200,
          damages: [{ panel: 'roof', photo_ids: [expect.any(String)] }],
          views: { front_left: expect.any(String) },
          signature: { name: 'Zoë Brontë' },
        },
      ]);
    }
    expect(phone.photoIds).toHaveLength(8);
    for (const id of phone.photoIds) expect((await admin.get(`/photos/${id}`)).readUInt16BE()).toBe(0xffd8);
  });
}
