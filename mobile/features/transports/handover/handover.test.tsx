import { act, screen, waitFor } from '@testing-library/react-native';
import { TOO_EARLY } from '@yardline/domain/transport-handovers';
import { CHANGED_AFTER_SIGNING } from '@/features/handover/step-errors';
import { jobsSnapshot } from '@/store/jobs-snapshot';
import { store } from '@/store/store';
import { press } from '@/testing/controls';
import {
  addPhoto,
  draw,
  emptyTheOutbox,
  markDamage,
  pressAll,
  rate,
  restart,
  sentTo,
  setSignal,
  sign,
  takePhotosOf,
  type,
} from '@/testing/handover-form';
import { damageOf, evidenceOf } from '@/testing/handovers';
import { photoDisk } from '@/testing/photo-device';
import { idOf, jobOf, northYard, parkedOf, profileOf, yardOf } from '@/testing/records';
import { openApp } from '@/testing/render';
import { page, refusal, standIn } from '@/testing/stand-in';

const job = jobOf(10001);
const PATH = `/transports/${job.id}`;
const PROOFS = `POST ${PATH}/proofs`;
const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
const receiptOf = ({ id }, more = {}) => ({
  id,
  missing_photo_ids: [],
  standing: 'counts',
  reason: null,
  ...more,
});

/** The server holds this job, or has taken it away. */
function serve(held) {
  standIn.on('GET /jobs', { items: held && !held.delivered_at ? [held] : [], truncated: false });
  standIn.on(`GET ${PATH}`, held ?? refusal('not_found', 'Transport not found'));
}

async function openHome(held = job) {
  serve(held);
  await openApp('/', 'external');
  await screen.findByTestId(held.number);
}

const beginProof = () => pressAll('Mark loaded TR-10001', 'Add signature or photos');

beforeEach(async () => {
  await emptyTheOutbox();
  takePhotosOf(job.vehicle_id);
  standIn.emptyLists('/quotes', '/work-orders', '/invoices', '/activity');
  standIn.on(`GET ${PATH}/handovers`, evidenceOf());
  standIn.on(PROOFS, ({ body }) => ({ receipt: receiptOf(body) }));
});

describe('without a signal', () => {
  test('a job that was never opened is whole after a restart', async () => {
    const details = { notes: 'Ring the bell', from_contact_name: 'Gate', from_contact_phone: '0612345678' };
    await openHome({ ...job, ...details, condition: { damages: [damageOf(301)], missing: [] } });
    await setSignal(false);
    await restart('/');
    await press(/KX482P/);
    for (const words of [job.vehicle.vin, 'Ring the bell', 'Gate · 0612345678', '1. Roof'])
      expect(await screen.findByText(words)).toBeOnTheScreen();
  });

  test('a job is loaded, unconfirmed too, and delivered, and both go in order with their own times', async () => {
    await openHome({ ...job, awaits_confirmation: true, actions: ['confirm', 'decline', 'load'] });
    await setSignal(false);
    await pressAll('Mark loaded TR-10001', 'Yes, loaded');
    await screen.findByText(/^Loading queued/);
    expect(screen.getByTestId('TR-10001')).toHaveTextContent(/In transit/);
    await pressAll('Mark delivered TR-10001', 'Yes, delivered');
    await screen.findByText(/^Delivery queued/);
    expect(screen.queryByText(/^TR-10001 (loaded|delivered)/)).toBeNull();
    const backAt = new Date().toISOString();
    await setSignal(true);

    const [loading, delivery] = [await sentTo(PROOFS), await sentTo(PROOFS, 1)];
    const common = {
      vehicle_id: job.vehicle_id,
      carrier_org_id: job.carrier_org_id,
      recorded_by: profileOf('external').id,
    };
    expect(loading).toMatchObject({ ...common, handover: 'loading', location_id: null });
    expect(delivery).toMatchObject({ ...common, handover: 'delivery', location_id: northYard.id });
    expect(loading.performed_at < delivery.performed_at && delivery.performed_at <= backAt).toBe(true);
    await screen.findByText('TR-10001 delivered');
  });

  test('a signed proof is finished from Home, and goes by itself with its signature, note and photo', async () => {
    await openHome();
    await beginProof();
    await addPhoto();
    await type('Note (optional)', 'Two keys');
    await sign();
    await setSignal(false);
    await restart('/');
    await pressAll('Resume TR-10001 loading KX482P', 'Mark loaded');
    await screen.findByText(/^Loading queued/);
    const backAt = new Date().toISOString();
    await setSignal(true);

    const body = await sentTo(PROOFS);
    expect(body).toMatchObject({
      note: 'Two keys',
      signature: { name: 'Gate office' },
      photo_ids: [expect.any(String)],
    });
    expect([body.items, body.performed_at < backAt]).toEqual([undefined, true]);
    await waitFor(() => expect(photoDisk.photos.size).toBe(0));
  });

  test('damage marked at loading is known at delivery, where nothing can be repaired', async () => {
    await openHome({ ...job, condition: { damages: [damageOf(301, { panel: 'boot' })], missing: [] } });
    await setSignal(false);
    await pressAll('Mark loaded TR-10001', 'Check condition');
    await rate('Exterior', 'Damage');
    await markDamage('roof', 'Dent', 'Small');
    await pressAll('Rest is OK', 'Next', 'Mark loaded', 'Mark delivered TR-10001', 'Check condition');
    await screen.findByText('2. Roof');
    expect(screen.queryByText('It has been repaired')).toBeNull();
    await pressAll('Rest is OK', 'Next', 'Mark delivered');
    await setSignal(true);

    const [loading, delivery] = [await sentTo(PROOFS), await sentTo(PROOFS, 1)];
    expect(loading.damages).toMatchObject([{ id: idOf(301), known: true }, { known: false }]);
    expect(delivery.damages).toMatchObject(loading.damages.map(({ id }) => ({ id, known: true })));
  });

  test('a problem is queued with its photo', async () => {
    standIn.on(`POST ${PATH}/problems`, ({ body }) => ({ receipt: receiptOf(body) }));
    await openHome();
    await setSignal(false);
    await pressAll(/KX482P/, 'More actions', 'Report problem', 'Report');
    await screen.findByText('Choose what is wrong');
    await press("Won't start", 'radio');
    await addPhoto();
    await press('Report');
    await screen.findByText('TR-10001 problem');
    await setSignal(true);

    expect(await sentTo(`POST ${PATH}/problems`)).toMatchObject({
      kind: 'wont_start',
      photo_ids: [expect.any(String)],
    });
    await waitFor(() => expect(photoDisk.photos.size).toBe(0));
  });

  test('a step on the wrong car is discarded, and the job is as before', async () => {
    await openHome();
    await setSignal(false);
    await pressAll(
      'Mark loaded TR-10001',
      'Yes, loaded',
      /^Waiting to sync/,
      /^Discard TR-10001/,
      /^Discard$/,
      'Back',
    );
    await screen.findByRole('button', { name: 'Mark loaded TR-10001' });
    expect(store.getState().outbox.queue).toEqual([]);
  });

  test("the planner's board falls back to the jobs on the device", async () => {
    serve(job);
    standIn.emptyLists('/organisations');
    await openApp('/more', 'planner');
    await waitFor(() => expect(jobsSnapshot.state().data).not.toBeNull());
    await setSignal(false);
    await restart('/planning');
    await pressAll('Mark loaded TR-10001', 'Yes, loaded');
    await screen.findByText(/^Loading queued/);
  });
});

describe('a draft', () => {
  test('is offered in place of a bare step, until it is discarded', async () => {
    await openHome();
    await beginProof();
    await type('Note (optional)', 'Two keys');
    await pressAll('Back', 'Mark loaded TR-10001');
    expect(screen.queryByText('Yes, loaded')).toBeNull();
    await press('Resume the draft');
    expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('Two keys');

    await pressAll('Discard draft', /^Discard$/, 'Mark loaded TR-10001', 'Yes, loaded');
    expect((await sentTo(PROOFS)).note).toBeUndefined();
  });

  test('of a loading is sent, dated before the delivery that the yard has recorded meanwhile', async () => {
    await openHome();
    await beginProof();
    await addPhoto();
    const delivered_at = new Date().toISOString();
    serve({
      ...job,
      status: 'delivered',
      loaded_at: delivered_at,
      loading_inferred: true,
      delivered_at,
      version: 2,
    });
    await restart('/');
    await pressAll('Resume TR-10001 loading KX482P', 'Save proof');
    expect((await sentTo(PROOFS)).performed_at < delivered_at).toBe(true);
  });

  test('is sent after the job was taken away, and the driver is told why it took no step', async () => {
    const reason = 'Delta Haul loaded KX482P at 09:12, but the job was cancelled';
    standIn.on(PROOFS, ({ body }) => ({ receipt: receiptOf(body, { standing: 'void', reason }) }));
    await openHome();
    await beginProof();
    await addPhoto();
    serve(null);
    await restart('/');
    await press('Resume TR-10001 loading KX482P');
    await screen.findByText(/^This job is no longer yours/);
    await press('Mark loaded');

    await screen.findByText(reason);
    expect(screen.queryByText('TR-10001 loaded')).toBeNull();
    await press(/^OK: TR-10001/);
    expect(store.getState().outbox).toMatchObject({ queue: [], drafts: [], remarks: [] });
  });

  test('warns that its job has been cancelled', async () => {
    await openHome();
    await beginProof();
    await addPhoto();
    serve(null);
    standIn.on(`GET ${PATH}`, { ...job, status: 'cancelled', version: 2 });
    await restart(`${PATH}/proof?handover=loading`);
    expect(await screen.findByText(/^This job has been cancelled/)).toBeOnTheScreen();
  });

  test('of staff names a change of carrier, and can follow it', async () => {
    const reassigned = { ...job, carrier_org_id: idOf(78), carrier_name: 'Rival Freight', version: 2 };
    serve(job);
    await openApp(PATH, 'employee');
    await beginProof();
    await addPhoto();
    serve(reassigned);
    await act(() => jobsSnapshot.refresh());
    await screen.findByText(/changed to Rival Freight. This record is still for Delta Haul/);
    await pressAll('It is for Rival Freight', 'Mark loaded');
    expect((await sentTo(PROOFS)).carrier_org_id).toBe(reassigned.carrier_org_id);
  });

  describe('whose job gets another car', () => {
    const swapped = {
      ...job,
      vehicle_id: idOf(77),
      vehicle: { ...job.vehicle, plate: 'ZT900B' },
      version: 2,
    };
    beforeEach(async () => {
      await openHome();
      await beginProof();
      await sign();
      serve(swapped);
      await act(() => jobsSnapshot.refresh());
      await screen.findByText(/changed to ZT900B. This record is still for KX482P/);
    });

    test('stays for the car that was signed for', async () => {
      await press('Mark loaded');
      expect((await sentTo(PROOFS)).vehicle_id).toBe(job.vehicle_id);
    });

    test('needs a new signature to be for the other', async () => {
      await press('It is for ZT900B');
      await screen.findByText(CHANGED_AFTER_SIGNING);
      await draw();
      await press('Mark loaded');
      expect((await sentTo(PROOFS)).vehicle_id).toBe(swapped.vehicle_id);
    });
  });
});

describe('an earlier time', () => {
  async function loadTwoHoursAgo() {
    await press('Mark loaded TR-10001');
    await press('Earlier', 'radio');
    await pressAll('2 h ago', 'Yes, loaded');
  }

  test('is refused more than 7 days before the booking and the window', async () => {
    await openHome({ ...job, created_at: hoursAgo(-24 * 7), window_start: hoursAgo(-24 * 8) });
    await loadTwoHoursAgo();
    await screen.findByText(TOO_EARLY);
    expect(standIn.callsTo(PROOFS)).toEqual([]);
  });

  test('is refused in the form too', async () => {
    serve(job);
    await openApp(`${PATH}/proof?handover=loading&at=2025-03-01T08:00:00.000Z`, 'external');
    await press('Mark loaded');
    await screen.findAllByText(TOO_EARLY);
    expect(standIn.callsTo(PROOFS)).toEqual([]);
  });

  test.each(['employee', 'planner'])(
    'makes the %s confirm it when a later inspection overrules it',
    async (role) => {
      const last_inspection = {
        id: idOf(500),
        performed_at: hoursAgo(1),
        odometer_km: 1,
        items: [],
        damages: [],
      };
      standIn.on('GET /yard', yardOf({ vehicles: [parkedOf({ last_inspection })] }));
      standIn.on('GET /inspections', page([last_inspection]));
      serve(job);
      await openApp(PATH, role);
      await loadTwoHoursAgo();
      await screen.findByText(/KX482P was inspected after that/);
      await press('Correct it');
      expect(standIn.callsTo(PROOFS)).toEqual([]);

      await pressAll('Yes, loaded', 'It is right');
      expect((await sentTo(PROOFS)).performed_at < last_inspection.performed_at).toBe(true);
    },
  );
});

test('a step that was stored still shows as taken when the signal goes before the next fetch', async () => {
  standIn.on(PROOFS, ({ body }) => {
    standIn.reachable = false;
    const loaded = { status: 'in_transit', loaded_at: body.performed_at, actions: ['deliver'], version: 2 };
    return { ...job, ...loaded, receipt: receiptOf(body) };
  });
  await openHome();
  await pressAll('Mark loaded TR-10001', 'Yes, loaded');
  await screen.findByText('TR-10001 loaded');
  await restart('/');
  await screen.findByRole('button', { name: 'Mark delivered TR-10001' });
});

test("a busy carrier's Home starts with the loaded car, and hides no job that awaits confirmation", async () => {
  const items = Array.from({ length: 14 }, (_, index) => jobOf(10001 + index));
  Object.assign(items[12], { awaits_confirmation: true, actions: ['confirm', 'decline'] });
  Object.assign(items[13], { status: 'in_transit', actions: ['deliver'] });
  standIn.on('GET /jobs', { items, truncated: false });
  await openApp('/', 'external');
  await screen.findByRole('button', { name: 'Decline TR-10013' });
  const numbers = () => screen.getAllByTestId(/^TR-\d+$/).map(({ props }) => props.testID);
  expect([numbers()[0], numbers().length]).toEqual(['TR-10014', 11]);
  await press('Show more (3)');
  expect(numbers()).toHaveLength(14);
});
