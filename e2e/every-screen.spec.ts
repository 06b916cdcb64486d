import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { seedDemo } from '../server/demo/seed';
import { DEMO_PASSWORD } from '../server/demo/visitor';
import { Client } from '../server/testing/client';
import { addPhoto, inspectionOf, pickupOf, rated } from '../server/testing/inspections';
import { button } from './support/controls';
import { enterReadings, radio, rate } from './support/inspections';
import { saveScreen } from './support/screens';
import { storeSession } from './support/session';
import { test as base, expect } from './support/test';

const LONG = 'Internationale Autotransporte und Fahrzeugaufbereitung Müller-Lüdenscheidt';

/** A pickup with the damage flag. */
async function damagedPickup(admin: Client, location_id: string): Promise<string> {
  const car = await admin.post('/vehicles', { vin: 'WVWZZZ1KZAW000777', location_id });
  const { id } = await admin.post('/transports', pickupOf(car.id, location_id));
  const inspection = inspectionOf(car.id, {
    transport_id: id,
    happened_in_transport: true,
    items: rated({ exterior: 'damage' }),
    damages: [{ panel: 'right_front_wing', kind: 'scratch', size: 'medium', note: LONG }],
  });
  const photo = await addPhoto(admin, car.id, { inspection_id: inspection.id });
  await admin.post('/inspections', { ...inspection, photo_ids: [photo.id] });
  return id;
}

/** The demo data, with names too long for a small phone. Gives the ids that the routes below use. */
const test = base.extend<object, { ids: Record<string, string> }>({
  ids: [
    async ({ server }, provide) => {
      await seedDemo(server, server);
      const login = { email: 'admin@demo.example', password: DEMO_PASSWORD };
      const admin = new Client(server.url, await server.anonymous.post('/auth/login', login));
      const first = async (path: string) => (await admin.list(path))[0].id;
      const vehicle = await first('/vehicles?q=GH905L');
      const [transport, order] = [
        await first('/transports?status=in_transit&q=KX482P'),
        await first('/work-orders?q=dent'),
      ];
      await admin.patch(`/vehicles/${vehicle}`, {
        model: 'ID.4 Pro Performance 4MOTION Business Edition Long Range',
      });
      await admin.patch(`/transports/${transport}`, { from_address: LONG, from_contact_name: LONG });
      await admin.patch(`/work-orders/${order}`, { title: LONG });
      const north = await first('/locations?q=north');
      await admin.patch(`/locations/${north}`, { name: LONG });
      await admin.patch(`/users/${await first('/users?role=employee')}`, { name: LONG });
      await provide({
        vehicle,
        arriving: await first('/vehicles?q=KX482P'),
        transport,
        trip: (await admin.post('/trips', { transport_ids: [transport], confirm: true })).id,
        destination: (await admin.get(`/transports/${transport}`)).to_location_id,
        damaged: await damagedPickup(admin, north),
        loading: (await admin.get(`/transports/${transport}/handovers`)).handovers[0].id,
        order,
        inspection: await first(`/inspections?vehicle_id=${vehicle}`),
        quote: await first('/quotes?status=submitted'),
        invoice: await first('/invoices'),
        draft: (await admin.post('/invoices', { order_id: order })).id,
        import: (
          await admin.post(
            '/imports',
            new Blob(['vin,colour\nWVWZZZ1KZAW000001,red\nSHORT,blue'], { type: 'text/csv' }),
          )
        ).id,
      });
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

async function enterReadingsAndGoOn(page: Page): Promise<void> {
  await enterReadings(page, 24_000);
  await button(page, 'Next').click();
  await radio(page, 'Signature').click();
}

async function openDamage(page: Page): Promise<void> {
  await rate(page, 'Exterior', 'Damage');
  await page.getByTestId('bonnet').click();
}

/** Each is a route, with buttons to press on it for the steps and sheets that have no route of their own. */
const TOURS: Record<string, [string, ...(string | ((page: Page) => Promise<void>))[]][]> = {
  nobody: [['/sign-in'], ['/invite#token=unknown']],
  'admin at the fleet': [
    ['/'],
    ['/fleet', 'Filter'],
    ['/vehicles/:vehicle', 'Enlarge photo'],
    ['/vehicles/:vehicle/edit'],
    ['/vehicles/new'],
    ['/vehicles/:vehicle', 'Mark repaired'],
    ['/inspections/:inspection', 'Move to another car'],
    ['/pipeline', 'Move KX482P to…'],
    ['/search?q=GH905L'],
    ['/notifications'],
  ],
  'admin at the papers': [
    ['/orders'],
    ['/orders?segment=quotes'],
    ['/work-orders/:order', 'Request quotes'],
    ['/work-orders/:order/edit'],
    ['/work-orders/new'],
    ['/quotes/:quote'],
    ['/invoices/:invoice'],
    ['/invoices/:draft/edit'],
    ['/invoices/new?order=:order'],
  ],
  'admin at the settings': [
    ['/more'],
    ['/settings'],
    ['/users'],
    ['/locations'],
    ['/network'],
    ['/stages'],
    ['/data'],
    ['/imports/:import', 'Choose columns'],
  ],
  planner: [
    ['/'],
    ['/planning', 'Filter'],
    ['/planning?filter=attention', 'Show cars of TRIP', 'Select several'],
    ['/planning?segment=week', 'Move '],
    ['/planning?segment=punctuality', 'Dates'],
    ['/transports/:transport', 'More actions', 'Report problem'],
    ['/transports/:transport', 'More actions', 'Undo last step'],
    ['/transports/:damaged', 'Settle damage'],
    ['/transports/:transport/record?handover=:loading'],
    ['/transports/:transport/edit'],
    ['/transports/new', 'Choose a vehicle'],
    ['/transports/new?trip=:trip', 'Paste a list'],
    ['/trips/:trip', 'Add a car: Cars'],
    ['/trips/:trip/edit'],
    ['/planning?segment=calendar', 'Week', 'New appointment'],
  ],
  employee: [
    ['/'],
    ['/inspect?kind=receive'],
    ['/inspect?vehicle=walk-in-WVWZZZ1KZAW000999&kind=receive'],
    ['/inspect?vehicle=:vehicle&kind=return', 'Rest is OK', enterReadingsAndGoOn],
    ['/inspect?vehicle=:arriving&kind=receive', openDamage],
    ['/arrival?trip=:trip&yard=:destination'],
    ['/sync'],
    ['/nowhere'],
  ],
  carrier: [
    ['/'],
    ['/transports/:transport'],
    ['/trips/:trip', 'More actions'],
    ['/stop?trip=:trip&at=delivery', 'Take photos'],
    ['/transports/:transport/problem'],
    ['/transports/:transport/proof?handover=delivery', 'Add photos'],
  ],
  supplier: [['/'], ['/quotes/new?order=:order']],
  customer: [['/'], ['/orders?segment=invoices']],
};

/** Text that runs off the screen with no way to scroll to it. */
function textOffScreen(): string[] {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      (text) =>
        text.checkVisibility() &&
        text.getBoundingClientRect().right > innerWidth + 1 &&
        !scrollsSideways(text),
    )
    .map((text) => text.textContent!);
}

/** As a phone's larger text setting does: words grow, while icons and boxes do not. */
function scaleText(factor: number): void {
  for (const text of document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea, select')) {
    text.style.zoom =
      factor === 1 || /ionicons/i.test(getComputedStyle(text).fontFamily) ? '' : String(factor);
  }
}

async function inspectScreen(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(0);
  // Axe checks contrast, so a sheet must have finished sliding in.
  await page.waitForTimeout(400);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
      name,
    )
    .toEqual([]);
  await saveScreen(page, name);
  await page.evaluate(scaleText, 1.3);
  expect.soft(await page.evaluate(textOffScreen), name).toEqual([]);
  await saveScreen(page, `${name}-large`);
  await page.evaluate(scaleText, 1);
}

for (const [tour, stops] of Object.entries(TOURS)) {
  test(`${tour}: each screen opens by its address, fits a small phone and passes axe`, async ({
    ids,
    newPage,
    server,
  }) => {
    test.slow();
    const page = await newPage({ viewport: { width: 360, height: 640 } });
    const [user] = tour.split(' ');
    if (user !== 'nobody') {
      const login = { email: `${user}@demo.example`, password: DEMO_PASSWORD };
      await storeSession(page.context(), server.url, await server.anonymous.post('/auth/login', login));
    }
    for (const [route, ...presses] of stops) {
      await page.goto(`/app${route.replace(/:(\w+)/g, (_, name) => ids[name])}`);
      const name = `${user}${route}`.replace(/\W+/g, '-');
      await inspectScreen(page, name);
      if (!presses.length && (await button(page, 'Back').isVisible())) {
        const opened = page.url();
        await button(page, 'Back').click();
        await expect.soft(page, `Back from ${route}`).not.toHaveURL(opened);
      }
      for (const [index, press] of presses.entries()) {
        if (typeof press === 'string') await page.getByRole('button', { name: press }).first().click();
        else await press(page);
        await inspectScreen(page, `${name}-${index}`);
      }
    }
  });
}

test('the tours leave out no route', () => {
  const toured = Object.values(TOURS)
    .flat()
    .map(([route]) => route.split(/[?#]/)[0].replace(/:\w+/, '[id]'));
  const routes = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|not-found/.test(file))
    .map((file) => file.replace(/^\(\w+\)|\/index|\.tsx$/g, '') || '/');
  expect(toured).toEqual(expect.arrayContaining(routes));
});
