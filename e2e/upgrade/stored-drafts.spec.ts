import type { Page } from '@playwright/test';
import { JPEG } from '../../server/testing/inspections';
import { storedDraftsOf } from '../outbox/stored-queue';
import { button, field, shown } from '../support/controls';
import { expect, test } from '../support/test';

/** Writes entries and photo files where release 0.1 kept them. */
function leaveInBrowser(page: Page, { texts, photoIds }) {
  return page.evaluate(
    ({ texts, photoIds, bytes }) =>
      new Promise((resolve) => {
        for (const [key, text] of texts) localStorage.setItem(key, text);
        const opening = indexedDB.open('yardline-outbox');
        opening.onupgradeneeded = () => opening.result.createObjectStore('photos');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('photos', 'readwrite');
          for (const id of photoIds) {
            const file = new File([new Uint8Array(bytes)], `${id}.jpg`, { type: 'image/jpeg' });
            writing.objectStore('photos').put(file, id);
          }
          writing.oncomplete = () => resolve(undefined);
        };
      }),
    { texts, photoIds, bytes: [...JPEG] },
  );
}

async function expectSignedWithTwoPhotos(page: Page, signer: string) {
  await expect(field(page, 'Name of the signer')).toHaveValue(signer);
  await expect(page.getByRole('img', { name: 'Signature pad' }).locator('path[d*="L"]')).toBeVisible();
  await expect(button(page, 'Enlarge photo 2').locator('img')).toHaveJSProperty('naturalWidth', 64);
}

const photoIdsOf = (draft) => draft.photos.map(({ id }) => id);

test("release 0.1's signed drafts open whole, and save without a new signature", async ({
  company,
  open,
}) => {
  const stored = await storedDraftsOf(company);
  const { ids } = stored;
  const [inspection, proof] = stored.entries;
  const page = await open(company.employee);
  await leaveInBrowser(page, stored);

  await page.goto('/app/sync');
  await button(page, 'Resume Return KX482P').last().click();
  await expect(shown(page, 'Return KX482P (3/3)')).toBeVisible();
  await expectSignedWithTwoPhotos(page, 'Zoë Brontë');
  await button(page, 'Save').click();

  await expect
    .poll(async () => (await company.admin.try('GET', `/inspections/${inspection.id}`)).body)
    .toMatchObject({
      kind: 'return',
      odometer_km: 1800,
      fuel_pct: 50,
      transport_id: ids.pickup,
      items: [{ rating: 'damage' }, {}, {}, {}, { rating: 'missing', note: 'Spare key' }],
      comparison: {
        new_damages: [{ panel: 'roof', photo_ids: [inspection.photos[0].id] }],
        known_damages: [{ panel: 'bonnet' }],
        repaired_damages: [{ panel: 'boot' }],
      },
      signature: inspection.form.signature,
      photo_ids: photoIdsOf(inspection),
      missing_photo_ids: [],
    });

  await page
    .getByRole('button', { name: /^Resume .* loading/ })
    .last()
    .click();
  await expectSignedWithTwoPhotos(page, 'Gate office');
  await button(page, 'Mark loaded').click();

  await expect
    .poll(() => company.admin.get(`/transports/${ids.transport}`))
    .toMatchObject({
      status: 'in_transit',
      proofs: [
        {
          handover: 'loading',
          odometer_km: 41_200,
          note: 'Wet and dirty',
          signature: proof.form.signature,
          photo_ids: photoIdsOf(proof),
          missing_photo_ids: [],
        },
      ],
    });
});
