import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';
import { issueSetupInvite } from '../server/models/accounts/invite';
import { PASSWORD } from '../server/testing/client';
import { answer, button, field, fill, shown } from './support/controls';
import { card, goTo, join, openCard, openVehicle } from './support/day';
import { chooseCsv } from './support/files';
import { finishInspection, loseSignal, markDamage, queuedBadge, radio, rate } from './support/inspections';
import { fillLine, press, pressAndConfirm, totalOn } from './support/orders';
import { pollNow } from './support/poll';
import { test as base, expect } from './support/test';

// Playwright starts a new worker for a file with its own worker fixture, so this server is still empty.
const test = base.extend<object, { firstLink: string }>({
  firstLink: [
    async ({ server }, provide) =>
      provide(server.services.linkTo((await server.database.asAccounts(issueSetupInvite))!)),
    { scope: 'worker' },
  ],
});

const FLEET = `Plate,VIN,Make,Model,Mileage,Location,Customer
GH905L,TMBJJ7NE5K0100001,Škoda,Octavia,41000,North Yard,Lease Client
KX482P,KNACC81GFM5100002,Kia,Niro,23000,North Yard,
R771TD,WVWZZZE2ZMP100003,VW,ID.4,18000,North Yard,
T230BN,WF0XXXTTGXK100004,Ford,Transit,132000,North Yard,
P118ZK,VF1RJA00966100005,Renault,Clio,56000,North Yard,
S640HV,YV1XZEDVEM2100006,Volvo,XC40,34000,North Yard,`;
const PLATES = ['GH905L', 'KX482P', 'R771TD', 'T230BN', 'P118ZK', 'S640HV'] as const;
const [DAMAGED, CLEAN, DECLINED, LATE, CANCELLED] = PLATES;
const JOB = 'Repair damage';

const inHours = (hours: number) =>
  DateTime.now().setZone('Europe/Amsterdam').plus({ hours }).toFormat("yyyy-MM-dd'T'HH:mm");

async function scheduleWithCarrier(planner: Page): Promise<void> {
  await fill(planner, { Earliest: inHours(-2), Latest: inHours(6) });
  await field(planner, 'Carrier').selectOption({ label: 'Delta Haul' });
  await press(planner, 'Schedule');
}

async function takeStep(page: Page, plate: string, name: 'loaded' | 'delivered'): Promise<void> {
  await card(page, plate)
    .getByRole('button', { name: `Mark ${name}` })
    .click();
  await press(page, `Yes, ${name}`);
  await expect(button(page, `Yes, ${name}`)).toBeHidden();
}

const confirmJob = (carrier: Page, plate: string) =>
  card(carrier, plate)
    .getByRole('button', { name: /^Confirm/ })
    .click();

test('a full day, from an empty server to the shared invoice', async ({ newPage, firstLink }) => {
  test.setTimeout(600_000);
  const [admin, planner, employee] = await Promise.all([newPage(), newPage(), newPage()]);
  const [carrier, supplier, rival, customer] = await Promise.all([
    newPage(),
    newPage(),
    newPage(),
    newPage(),
  ]);

  await test.step('the first admin sets up a company with two yards', async () => {
    await admin.goto(firstLink);
    await fill(admin, {
      Organisation: 'Yard Co',
      'Your name': 'Admin',
      'E-mail': 'admin@yard.example',
      Password: PASSWORD,
    });
    await press(admin, 'Create account');
    await expect(shown(admin, 'Transports today')).toBeVisible();
    await press(admin, 'Name your yards');
    await press(admin, 'Edit: Main Yard');
    await fill(admin, { Name: 'North Yard', Address: 'Dijk 3, Zwolle' });
    await press(admin, 'Save');
    await press(admin, 'Add location');
    await fill(admin, { Name: 'South Yard', Address: 'Haven 12, Breda' });
    await press(admin, 'Save');
    await expect(button(admin, 'Edit: South Yard')).toBeVisible();
  });

  await test.step('staff and partners join by their links', async () => {
    await goTo(admin, 'More', 'Users and roles');
    for (const [page, role] of [
      [planner, 'Planner'],
      [employee, 'Employee'],
    ] as const) {
      await press(admin, 'Invite a user');
      await fill(admin, { 'E-mail': `${role}@yard.example` });
      await radio(admin, role).click();
      if (page === employee) await admin.getByRole('checkbox', { name: 'North Yard' }).click();
      await join(admin, page, role);
    }
    await pollNow(admin);
    await expect(button(admin, 'Edit: Employee')).toBeVisible();
    await goTo(admin, 'More', 'Network');
    for (const [page, name, type] of [
      [carrier, 'Delta Haul', 'Contractor'],
      [supplier, 'Body Works', 'Supplier'],
      [rival, 'Rival Repairs', 'Supplier'],
      [customer, 'Lease Client', 'Customer'],
    ] as const) {
      await press(admin, 'Invite an organisation');
      await fill(admin, { Organisation: name, 'E-mail': `office@${name.replace(' ', '')}.example` });
      await radio(admin, type).click();
      await join(admin, page, `${name} office`);
    }
    await pollNow(admin);
    await expect(shown(admin, 'Active')).toHaveCount(4);
  });

  await test.step('the admin imports the fleet', async () => {
    await goTo(admin, 'More', 'Import and export');
    await chooseCsv(admin, FLEET);
    await press(admin, 'Add 6 vehicles');
    await press(admin, 'Open fleet');
    await expect(shown(admin, DAMAGED)).toBeVisible();
  });

  await test.step('the planner books six pickups at once', async () => {
    await goTo(planner, 'Planning');
    await press(planner, 'Book a transport');
    await press(planner, 'Choose a vehicle');
    await planner.getByRole('dialog').getByRole('button', { name: DAMAGED }).click();
    await press(planner, 'Add vehicles to this route');
    for (const plate of PLATES.slice(1)) await planner.getByRole('checkbox', { name: plate }).click();
    await press(planner, 'Done (6)');
    await fill(planner, { 'Cars per truck': '1', From: 'Kanaalweg 8, Utrecht' });
    await scheduleWithCarrier(planner);
    await expect(card(planner, 'Delta Haul')).toHaveCount(6);
  });

  await test.step('the carrier declines one, loads four and is late with one', async () => {
    await pollNow(carrier);
    await card(carrier, DECLINED)
      .getByRole('button', { name: /^Decline/ })
      .click();
    await fill(carrier, { Reason: 'The truck is full' });
    await press(carrier, 'Decline job');
    await expect(card(carrier, DECLINED)).toBeHidden();
    for (const plate of [DAMAGED, CLEAN, LATE, CANCELLED]) {
      await confirmJob(carrier, plate);
      await takeStep(carrier, plate, 'loaded');
    }
    await openCard(carrier, LATE);
    await carrier.getByRole('button', { name: /^ETA/ }).click();
    await fill(carrier, { ETA: inHours(9) });
    await press(carrier, 'Save');
    await expect(shown(carrier, /^Late/).last()).toBeVisible();
  });

  await test.step('the planner sees both, sends an own driver, and cancels one in transit', async () => {
    await pollNow(planner);
    await planner.getByRole('button', { name: /^Needs attention/ }).click();
    await expect(card(planner, LATE)).toContainText('Late');
    await expect(card(planner, DECLINED)).toContainText(/declined/i);
    await card(planner, DECLINED)
      .getByRole('button', { name: /^Assign/ })
      .click();
    await answer(planner, 'Assign');
    await expect(card(planner, DECLINED)).toBeHidden();

    await press(planner, 'In transit 4');
    await openCard(planner, CANCELLED);
    await press(planner, 'More actions');
    await press(planner, 'Cancel transport');
    await fill(planner, { 'Reason (optional)': 'The seller wants it back' });
    await planner.getByRole('button', { name: /^Cancel TR-/ }).click();
    await expect(shown(planner, 'Cancelled').first()).toBeVisible();
    await openVehicle(planner, CANCELLED);
    await expect(shown(planner, 'Incoming').last()).toBeVisible();
    await goTo(carrier, 'Home');
    await pollNow(carrier);
    await expect(card(carrier, CANCELLED)).toBeHidden();
  });

  await test.step('the employee receives two cars without a signal', async () => {
    await pollNow(employee);
    await expect(button(employee, `Receive ${DAMAGED}`)).toBeVisible();
    await loseSignal(employee);
    for (const [plate, odometer] of [
      [DAMAGED, 41_020],
      [CLEAN, 23_010],
    ] as const) {
      await press(employee, `Receive ${plate}`);
      await finishInspection(employee, odometer);
    }
    await expect(queuedBadge(employee)).toBeVisible();
    await employee.context().setOffline(false);
    await expect(queuedBadge(employee)).toBeHidden();
    await pollNow(carrier);
    await expect(card(carrier, DAMAGED)).toBeHidden();
  });

  await test.step('one is returned with new damage, which becomes an order', async () => {
    await openVehicle(employee, DAMAGED);
    await press(employee, 'Return');
    await rate(employee, 'Exterior', 'Damage');
    await markDamage(employee, 'left_front_door', 'Dent', 'Large');
    await finishInspection(employee, 41_300);
    await expect(employee.getByRole('img', { name: 'Photo of the vehicle' }).first()).toBeVisible();
    await shown(employee, /^Returned · /).click();
    await expect(shown(employee, '1 new damage')).toBeVisible();
    await press(employee, 'New order');
    await press(employee, 'Save');
    await expect(shown(employee, 'Nobody yet')).toBeVisible();
  });

  await test.step('two suppliers quote', async () => {
    await goTo(admin, 'Home');
    await pollNow(admin);
    await admin.getByRole('button', { name: JOB }).click();
    await press(admin, 'Request quotes');
    for (const name of ['Body Works', 'Rival Repairs']) await admin.getByRole('checkbox', { name }).click();
    await press(admin, 'Send request');
    await expect(card(admin, 'Requested')).toHaveCount(2);
    for (const [page, price] of [
      [supplier, '250'],
      [rival, '400'],
    ] as const) {
      await pollNow(page);
      await press(page, 'Submit quote');
      await fillLine(page, 1, 'Beat out and paint', '1', price);
      await fill(page, { 'VAT rate (%)': '21' });
      await press(page, 'Submit quote');
      await expect(shown(page, 'Submitted').last()).toBeVisible();
    }
  });

  await test.step('the cheaper is approved, finished and invoiced', async () => {
    await pollNow(admin);
    await openCard(admin, '€302.50');
    await pressAndConfirm(admin, 'Approve');
    await expect(button(admin, 'Approve')).toHaveCount(0);
    await press(admin, 'Back');
    await expect(card(admin, 'Rival Repairs')).toContainText('Rejected');

    await goTo(supplier, 'Home');
    await pollNow(supplier);
    await openCard(supplier, 'Assigned');
    await pressAndConfirm(supplier, 'Start work');
    await pressAndConfirm(supplier, 'Mark done');
    await press(supplier, 'New invoice');
    await fill(supplier, { 'Invoice number': 'BW-42' });
    await press(supplier, 'Save draft');
    await pressAndConfirm(supplier, 'Share with Yard Co', 'Send');
    await expect(shown(supplier, 'Sent')).toBeVisible();
  });

  await test.step('the car is delivered to its customer', async () => {
    await openVehicle(planner, DAMAGED);
    await press(planner, 'Arrange transport');
    await expect(radio(planner, 'Delivery')).toBeChecked();
    await fill(planner, { To: 'Veldweg 12, Arnhem' });
    await scheduleWithCarrier(planner);
    await expect(button(planner, 'Arrange transport')).toBeVisible();
    await pollNow(carrier);
    await confirmJob(carrier, DAMAGED);
    await takeStep(carrier, DAMAGED, 'loaded');
    await takeStep(carrier, DAMAGED, 'delivered');
    await goTo(planner, 'Fleet');
    await pollNow(planner);
    await expect(planner.getByRole('button', { name: DAMAGED })).toContainText('Delivered');
  });

  await test.step('the admin shares the order, the quote and the invoice', async () => {
    async function share(): Promise<void> {
      await press(admin, 'Share: Shared with');
      await field(admin, 'Organisation').selectOption({ label: 'Lease Client' });
      await press(admin, 'Share');
      await expect(button(admin, 'Unshare with Lease Client')).toBeVisible();
    }
    await pollNow(admin);
    await share();
    for (const paper of ['Approved', 'BW-42']) {
      await openCard(admin, paper);
      await share();
      await press(admin, 'Back');
    }
    await pollNow(customer);
    await expect(card(customer, DAMAGED)).toHaveCount(3);
    await openCard(customer, 'BW-42');
    await expect(totalOn(customer)).toHaveText('€302.50');
  });
});
