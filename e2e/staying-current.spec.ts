import type { Page } from '@playwright/test';
import { appointmentOf } from '../server/testing/access/records';
import { addPhoto } from '../server/testing/inspections';
import { ordersOf } from '../server/testing/orders';
import { hoursFromNow, pathOf, transportsOf } from '../server/testing/transports';
import { button, field, shown } from './support/controls';
import { centreOf } from './support/drag';
import { enterReadings, queuedBadge, save } from './support/inspections';
import { takePhotos } from './support/photos';
import { afterFirstPoll, pollNow } from './support/poll';
import { DESKTOP } from './support/screens';
import { expect, test } from './support/test';

test.use({ members: ['planner', 'employee', 'carrier', 'supplier', 'customer'] });

/** Opens a route once the app has polled and has stored what holds `text`. */
async function visit(page: Page, route: string, text: string) {
  await page.goto(`/app${route}`);
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect.poll(() => storedOn(page)).toContain(text);
  await afterFirstPoll(page);
}

const storedCursor = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('yardline.cache') ?? '{}').cursor);

/** The cache, the yard and the jobs, as one text. */
const storedOn = (page: Page) =>
  page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const hasSnapshots = (await indexedDB.databases()).some(({ name }) => name === 'yardline-yard');
    const database = hasSnapshots && (await result(indexedDB.open('yardline-yard')));
    const snapshots =
      database && (await result(database.transaction('snapshots').objectStore('snapshots').getAll()));
    return localStorage.getItem('yardline.cache') + JSON.stringify(snapshots);
  });

async function restartOffline(page: Page, route: string) {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (request) => request.abort(),
  );
  await page.goto(`/app${route}`);
  await expect(shown(page, 'Offline — changes will sync')).toBeVisible();
}

test('each screen follows a colleague with no notice, and an idle poll is one request', async ({
  company,
  open,
}) => {
  const { admin, planner, supplier } = company;
  const car = await company.addVehicle({ plate: 'KX482P' });
  const order = await ordersOf(company).addOrder({
    vehicle_id: car.id,
    assignee_org_id: supplier.user.org_id,
  });
  const ready = (await admin.list('/stages')).find(({ name }) => name === 'Ready');
  const page = await open(planner, undefined, DESKTOP);

  await visit(page, `/work-orders/${order.id}`, order.number);
  await supplier.patch(`/work-orders/${order.id}`, { status: 'in_progress' });
  await pollNow(page);
  await expect(shown(page, 'In progress')).toBeVisible();
  await expect(page.getByText('Assigned → In progress')).toBeVisible();

  await visit(page, `/vehicles/${car.id}`, car.vin);
  await admin.patch(`/vehicles/${car.id}`, { plate: 'R771TD' });
  await admin.patch(`/locations/${company.north.id}`, { name: 'Harbour Yard' });
  await pollNow(page);
  await expect(shown(page, 'R771TD').first()).toBeVisible();
  await expect(shown(page, 'Harbour Yard').first()).toBeVisible();

  await visit(page, '/pipeline', 'R771TD');
  await admin.patch(`/vehicles/${car.id}`, { stage_id: ready.id });
  await pollNow(page);
  await expect(page.getByRole('group', { name: 'Ready' }).getByText('R771TD')).toBeVisible();

  await Promise.all([page.waitForResponse(/\/appointments/), page.goto('/app/planning?segment=calendar')]);
  await admin.post('/appointments', appointmentOf({ title: 'Tyre check', start: hoursFromNow(0) }));
  await pollNow(page);
  await expect(page.getByText('Tyre check').first()).toBeVisible();

  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await expect(async () => {
    asked.length = 0;
    for (let poll = 0; poll < 3; poll++)
      await Promise.all([page.waitForResponse(/\/changes/), pollNow(page)]);
    expect(asked).toEqual(['/changes', '/changes', '/changes']);
  }).toPass();
});

test('the board follows by itself, before the 30-second poll', async ({ company, open }) => {
  const { book } = transportsOf(company);
  const first = await book();
  const page = await open(company.admin);
  await page.addInitScript(() => {
    const start = window.setInterval;
    Object.assign(window, {
      setInterval: (run: () => void, ms: number) => (ms > 10_000 ? 0 : start(run, ms)),
    });
  });
  await visit(page, '/planning', first.number);
  await expect(page.getByTestId((await book()).number)).toBeVisible({ timeout: 30_000 });
});

test('a withdrawn share and a revoked connection leave the phone, also offline after a restart', async ({
  company,
  open,
}) => {
  const { admin, supplier, customer } = company;
  const { addOrder, quoteFrom, share } = ordersOf(company);
  const [secret, kept] = [
    await addOrder({ title: 'Secret repair' }),
    await addOrder({ title: 'Open repair' }),
  ];
  const quote = await quoteFrom(secret, supplier);
  const { body: withdrawn } = await share('order', secret, customer);
  await share('order', kept, customer);

  const theirs = await open(customer);
  await visit(theirs, `/work-orders/${secret.id}`, 'Secret repair');
  await visit(theirs, `/work-orders/${kept.id}`, 'Open repair');
  await admin.delete(`/shares/${withdrawn.id}`);
  await pollNow(theirs);
  await expect.poll(() => storedOn(theirs)).not.toContain('Secret repair');
  await restartOffline(theirs, `/work-orders/${kept.id}`);
  await expect(shown(theirs, 'Open repair')).toBeVisible();

  const page = await open(supplier);
  await visit(page, `/quotes/${quote.id}`, quote.number);
  await visit(page, `/work-orders/${secret.id}`, 'Secret repair');
  await admin.delete(`/connections/${supplier.connectionId}`);
  await pollNow(page);
  await expect(page.getByText('Secret repair')).toHaveCount(0);
  await expect.poll(() => storedOn(page)).not.toMatch(/Secret repair|Sealant/);
  await restartOffline(page, `/quotes/${quote.id}`);
  await expect(page.getByText(quote.number)).toHaveCount(0);
});

test('a reassigned job and a car of another yard leave the phone, the car’s photo too', async ({
  company,
  open,
}) => {
  const { admin, planner, carrier, employee } = company;
  const job = await transportsOf(company).book({ status: 'scheduled', notes: 'Gate code 4471' });
  const driver = await open(carrier);
  await visit(driver, pathOf(job), 'Gate code 4471');
  await planner.patch(pathOf(job), { carrier_org_id: null });
  await pollNow(driver);
  await expect(driver.getByText('Gate code 4471')).toHaveCount(0);
  await expect.poll(() => storedOn(driver)).not.toContain('Gate code 4471');

  const car = await company.addVehicle({ plate: 'KX482P' });
  const photo = await addPhoto(admin, car.id);
  const page = await open(employee);
  await visit(page, '/fleet', 'KX482P');
  const address = await page
    .getByRole('button', { name: /KX482P/ })
    .locator('img')
    .getAttribute('src');
  const statusesOfCopies = () =>
    page.evaluate(
      (urls) => {
        const { access_token } = JSON.parse(JSON.parse(localStorage.getItem('yardline.auth')!).session);
        const options = { headers: { authorization: `Bearer ${access_token}` } };
        return Promise.all(
          urls.map((url) =>
            fetch(url, options).then(
              ({ status }) => status,
              () => 'gone',
            ),
          ),
        );
      },
      [address!, `/photos/${photo.id}/thumbnail`],
    );
  await admin.patch(`/vehicles/${car.id}`, { location_id: company.south.id });
  expect(await statusesOfCopies()).toEqual([200, 200]);
  await pollNow(page);
  await expect(shown(page, 'KX482P')).toBeHidden();
  await expect.poll(() => storedOn(page)).not.toContain('KX482P');
  expect(await statusesOfCopies()).toEqual(['gone', 404]);
});

/** Polls, and waits until the app has taken in a change. */
async function pollForChange(page: Page) {
  const before = await storedCursor(page);
  await expect(async () => {
    await pollNow(page);
    await expect.poll(() => storedCursor(page), { timeout: 3000 }).not.toBe(before);
  }).toPass();
}

test('a poll leaves scrolling, ticks, photos, typing and a drag alone', async ({ company, open }) => {
  const { admin, employee, south } = company;
  const [leaving, edited] = [await company.addVehicle(), await company.addVehicle({ plate: 'EDITED' })];
  for (let count = 0; count < 12; count++) await company.addVehicle();
  const car = await company.addVehicle({ plate: 'KX482P' });
  await addPhoto(admin, car.id);
  let mileage_km = 50_000;
  const change = () => admin.patch(`/vehicles/${edited.id}`, { mileage_km: ++mileage_km, confirm: true });
  const page = await open(employee);

  await visit(page, '/fleet', 'KX482P');
  await button(page, 'Select cars to book').click();
  const tile = page.getByRole('checkbox', { name: /KX482P/ });
  await tile.click();
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  await page.mouse.wheel(0, 80);
  await page.evaluate(() => {
    const watch = () => {
      if (!document.querySelector('img[src^="blob:"]')) document.body.dataset.blinked = 'yes';
    };
    new MutationObserver(watch).observe(document.body, { subtree: true, childList: true });
  });
  const answers: string[] = [];
  page.on('response', (answer) => answers.push(`${answer.status()} ${new URL(answer.url()).pathname}`));
  await company.planner.post('/appointments', appointmentOf({ location_id: company.north.id }));
  await pollForChange(page);
  await expect.poll(() => answers).toContain('304 /vehicles');
  expect(answers.join()).not.toContain('/photos');
  const place = await tile.boundingBox();
  await admin.patch(`/vehicles/${leaving.id}`, { location_id: south.id });
  await pollForChange(page);
  await expect.poll(() => answers.join()).toContain('200 /photos');
  await expect(tile).toBeChecked();
  expect(await tile.boundingBox()).toEqual(place);
  await expect(page.locator('body')).not.toHaveAttribute('data-blinked');

  await page.goto(`/app/vehicles/${edited.id}/edit`);
  await field(page, 'Plate').fill('HALF');
  await change();
  await pollForChange(page);
  await page.keyboard.type('WAY');
  await expect(field(page, 'Plate')).toHaveValue('HALFWAY');

  const desk = await open(company.planner, undefined, DESKTOP);
  await visit(desk, '/pipeline', 'KX482P');
  await desk.getByText('KX482P').hover();
  await desk.mouse.down();
  const ready = await centreOf(desk.getByRole('group', { name: 'Ready' }));
  await desk.mouse.move(ready.x, ready.y, { steps: 10 });
  await company.addVehicle({ plate: 'NEWEST' });
  await pollNow(desk);
  await expect(desk.getByText('NEWEST')).toBeVisible();
  await desk.mouse.up();
  await expect(desk.getByText('KX482P moved to Ready')).toBeVisible();
});

test('the queue and an open draft outlast the loss of their cars and of the yard', async ({
  company,
  open,
}) => {
  const { admin, employee, north, south } = company;
  const [queued, drafted] = [await company.addVehicle(), await company.addVehicle()];
  const page = await open(employee);
  await page.route(
    ({ pathname }) => /^\/(inspections|vehicles\/.*\/photos)$/.test(pathname),
    (route) =>
      route.request().method() === 'POST'
        ? route.fulfill({ status: 500, json: { code: 'internal', message: 'Not now' } })
        : route.fallback(),
  );
  const inspect = async ({ id, vin }, odometer: number) => {
    await visit(page, `/vehicles/${id}`, vin);
    await button(page, 'Receive').click();
    await button(page, 'Rest is OK').click();
    await enterReadings(page, odometer);
    await button(page, 'Add photos').click();
    await takePhotos(page, 1);
  };
  await inspect(queued, 61_000);
  await button(page, 'Next').click();
  await save(page);
  await inspect(drafted, 62_000);
  const moveCars = (location_id: string) =>
    Promise.all([queued, drafted].map(({ id }) => admin.patch(`/vehicles/${id}`, { location_id })));
  const assign = (id: string) => admin.patch(`/users/${employee.user.id}`, { location_ids: [id] });

  await moveCars(south.id);
  await pollForChange(page);
  await expect.poll(() => storedOn(page)).not.toContain(drafted.vin);
  await expect(field(page, 'Odometer (km)')).toHaveValue('62000');
  await moveCars(north.id);
  await assign(south.id);
  await pollForChange(page);
  await page.reload();
  await expect(field(page, 'Odometer (km)')).toHaveValue('62000');

  await assign(north.id);
  await page.unrouteAll();
  await page.reload();
  await button(page, 'Next').click();
  await save(page);
  await expect(queuedBadge(page)).toBeHidden();
  for (const { id } of [queued, drafted])
    await expect.poll(() => admin.list(`/vehicles/${id}/photos`)).toHaveLength(1);
});

test('what a tab that is behind stores again still leaves at the next start', async ({ company, open }) => {
  const { admin, customer } = company;
  const { addOrder, share } = ordersOf(company);
  const order = await addOrder({ title: 'Secret repair' });
  const { body: withdrawn } = await share('order', order, customer);
  const behind = await open(customer);
  await visit(behind, `/work-orders/${order.id}`, 'Secret repair');
  await behind.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (request) => request.abort(),
  );
  const ahead = await behind.context().newPage();
  await ahead.goto('/app/more');
  await expect(ahead.getByRole('tablist')).toBeVisible();
  await admin.delete(`/shares/${withdrawn.id}`);
  await pollForChange(ahead);
  await expect.poll(() => storedOn(ahead)).not.toContain('Secret repair');

  await ahead.goto('/health');
  await behind.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => storedOn(behind)).toContain('Secret repair');
  await behind.close();
  await ahead.goto('/app/more');
  await expect.poll(() => storedOn(ahead)).not.toContain('Secret repair');
});

test('an employee’s Home shows a job to drive at the next poll, and follows it', async ({
  company,
  open,
}) => {
  const { planner, employee } = company;
  const job = await transportsOf(company).book({ status: 'scheduled', carrier_org_id: null });
  const page = await open(employee);
  await expect.poll(() => storedOn(page)).toContain(job.number);
  await afterFirstPoll(page);
  await planner.patch(pathOf(job), { driver_user_id: employee.user.id });
  await pollNow(page);
  await expect(page.getByTestId(job.number)).toBeVisible();
  await planner.patch(pathOf(job), { reference: 'Lot 4471' });
  await pollNow(page);
  await expect(page.getByTestId(job.number)).toContainText('Lot 4471');
});
