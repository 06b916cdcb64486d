import type { Page } from '@playwright/test';
import { storedDraftsOf } from '../outbox/stored-queue';
import { button, field, shown } from '../support/controls';
import { leaveInBrowser } from '../support/stored-entries';
import { expect, test } from '../support/test';

test.use({ members: ['planner', 'employee', 'carrier'] });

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
