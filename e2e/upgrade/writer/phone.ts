import { chromium, expect, type Page } from '@playwright/test';
import { ENTRY_KEY_PREFIX } from '../../../mobile/outbox/ports';
import type { Client } from '../../../server/testing/client';
import { LEAN_CHROMIUM } from '../../support/browser';
import { button, field, shown } from '../../support/controls';
import { enterReadings, markDamage, radio, rate, save } from '../../support/inspections';
import { drawSignature, takePhotos } from '../../support/photos';
import { PHONE } from '../../support/screens';
import { storeSession } from '../../support/session';
import type { Company } from './company';
import { pastWindow } from './parts';
import type { Recorder } from './recorder';

export const PHONE_USER = 'north';

/** What the phone's user has to do: two trips to drive, and two cars that nobody expects. */
export async function planPhoneWork({ users }: Recorder, { bookTrip, nextVin }: Company) {
  const ownDriver = { carrier_org_id: null, driver_user_id: users[PHONE_USER].user.id };
  const trip = async (plates: string[], days: number) => {
    const { id, number } = await bookTrip(plates, { ...pastWindow(days), ...ownDriver });
    return { id, number };
  };
  return {
    queued: { trip: await trip(['QUEUEDLEFT', 'QUEUED1', 'QUEUED2'], 18), vin: nextVin() },
    drafted: { trip: await trip(['DRAFTED1', 'DRAFTED2'], 17), vin: nextVin() },
  };
}

type PhoneWork = Awaited<ReturnType<typeof planPhoneWork>>;

async function sign(page: Page, name: string) {
  await radio(page, 'Signature').click();
  await field(page, 'Name of the signer').fill(name);
  await drawSignature(page);
}

/** Up to the save. */
async function fillInWalkIn(page: Page, vin: string) {
  await button(page, 'Receive').click();
  await page.getByRole('searchbox').filter({ visible: true }).fill(vin);
  await button(page, 'Receive by VIN').click();
  await rate(page, 'Exterior', 'Damage');
  await markDamage(page, 'roof', 'Dent', 'Small');
  await button(page, 'Rest is OK').click();
  await enterReadings(page, 1200);
  await button(page, 'Walk round').click();
  await takePhotos(page, 1);
  await button(page, 'Next').click();
  await sign(page, 'Zoë Brontë');
}

async function openStop(page: Page, { number }: { number: string }) {
  await page.getByRole('button', { name: new RegExp(`^Load \\d cars of ${number}`) }).click();
  await button(page, 'Take photos').click();
  await button(page, 'Take photo').click();
}

async function workOffline(page: Page, { queued, drafted }: PhoneWork) {
  await fillInWalkIn(page, queued.vin);
  await save(page);

  await openStop(page, queued.trip);
  await page.getByRole('button', { name: /^Leave .* behind$/ }).click();
  await radio(page, 'No keys').click();
  await button(page, 'Leave it behind').click();
  await button(page, 'Take photos of QUEUED2').click();
  await takePhotos(page, 1);
  await sign(page, 'Auctioneer');
  await button(page, 'Mark 2 loaded').click();

  await openStop(page, drafted.trip);
  await page.getByRole('button', { name: /^Mark damage on/ }).click();
  await rate(page, 'Exterior', 'Damage');
  await markDamage(page, 'bonnet', 'Dent', 'Small');
  for (const next of ['Rest is OK', 'Next', 'Done']) await button(page, next).click();
  await sign(page, 'Γιώργος');
  await button(page, 'Back').click();

  await fillInWalkIn(page, drafted.vin);
  for (let step = 0; step < 3; step++) await button(page, 'Back').click();
  await expect(shown(page, /^Receive .* \(\d\/3\)$/)).toBeHidden();
}

/** Does that work in the built app without a signal, and answers what the app has stored. */
export async function fillPhone({ url, session }: Client, work: PhoneWork) {
  const browser = await chromium.launch(LEAN_CHROMIUM);
  try {
    const context = await browser.newContext({ ...PHONE, permissions: ['camera'], serviceWorkers: 'block' });
    await storeSession(context, url, session!);
    const page = await context.newPage();
    await page.goto(`${url}/app/`);
    await page.getByTestId(work.queued.trip.number).waitFor();
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await workOffline(page, work);

    const stored = await page.evaluate(() => Object.entries<string>(localStorage));
    const texts = stored.filter(([key]) => key.startsWith(ENTRY_KEY_PREFIX));
    const photoIds = texts.flatMap(([, text]) => JSON.parse(text).photos.map(({ id }) => id));
    return { user: PHONE_USER, ...work, texts, photoIds };
  } finally {
    await browser.close();
  }
}
