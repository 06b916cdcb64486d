import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { thumbnailKey } from '../../server/media/photo-files';
import type { Client } from '../../server/testing/client';
import { nextVin, type Company } from '../../server/testing/company';
import { addPhoto, inspectionOf, picture, pickupOf, rated } from '../../server/testing/inspections';
import { SIGNED } from '../../server/testing/transports';
import { filesOf } from './contents';
import type { Settings } from './program';
import { sqlOn } from './yardline';

const PHOTO = await picture(800, 600).jpeg().toBuffer();

const HALF_DONE = `
  select 'inspections at odds with the activity' as fault, id from vehicle
  where (select count(*) from handover where is_inspection and vehicle_id = vehicle.id)
    <> (select count(*) from activity where target_id = vehicle.id and action = 'inspected')
  union all
  select 'vehicle at odds with its transport', id from vehicle
  where (status = 'in_transport') <> exists (select from transport where vehicle_id = vehicle.id and status = 'in_transit')
  union all
  select 'vehicle at odds with its inspection', id from vehicle
  where (mileage_km is not distinct from 1000) <> exists (select from handover where is_inspection and vehicle_id = vehicle.id)`;

const STORED = `
  select 'vehicle ' || id as write from vehicle
  union all select 'booking ' || id from transport
  union all select 'loading ' || id from transport where status in ('in_transit', 'delivered')
  union all select 'proof ' || transport_id from handover where kind = 'loading' and has_evidence
  union all select 'delivery ' || id from transport where status = 'delivered'
  union all select 'inspection ' || id from handover where is_inspection
  union all select 'photo ' || id from photo`;

/** Cars being fetched and received, four at a time, with a note of every write that a server acknowledged. */
export class Workload {
  readonly acknowledged: string[] = [];
  private cars = 0;

  constructor(private readonly company: Company) {}

  async receiveCar(server: { as: (user: Client) => Client }) {
    const { north } = this.company;
    const [planner, carrier, employee] = (['planner', 'carrier', 'employee'] as const).map((role) =>
      server.as(this.company[role]),
    );
    const noted = async (kinds: string[], call: Promise<{ id: string }>) => {
      const { id } = await call;
      this.acknowledged.push(...kinds.map((kind) => `${kind} ${id}`));
      return id;
    };
    const car = await noted(
      ['vehicle'],
      planner.post('/vehicles', { vin: nextVin(), location_id: north.id }),
    );
    const pickup = pickupOf(car, north.id, { carrier_org_id: carrier.user.org_id });
    const transport_id = await noted(['booking'], planner.post('/transports', pickup));
    const path = `/transports/${transport_id}`;
    const proof = {
      signature: SIGNED,
      photo_ids: [await noted(['photo'], addPhoto(carrier, car, { transport_id }, PHOTO))],
    };
    await noted(['loading', 'proof'], carrier.patch(path, { status: 'in_transit', proof }));
    // Otherwise the inspection completes the pickup.
    if (this.cars++ % 2) await noted(['delivery'], carrier.patch(path, { status: 'delivered' }));

    const photo_ids = [randomUUID(), randomUUID()];
    const inspection = inspectionOf(car, { transport_id, photo_ids, items: rated({ exterior: 'damage' }) });
    const send = (id: string) =>
      noted(['photo'], addPhoto(employee, car, { id, inspection_id: inspection.id }, PHOTO));
    await send(photo_ids[0]!);
    await noted(['inspection'], employee.post('/inspections', inspection));
    this.acknowledged.push(`delivery ${transport_id}`);
    await send(photo_ids[1]!);
  }

  /** Works until `fault` has finished. Each worker stops at its first error, and these errors are returned. */
  async until(server: Parameters<Workload['receiveCar']>[0], fault: () => Promise<unknown>) {
    let isOver = false;
    const work = async () => {
      while (!isOver) await this.receiveCar(server);
    };
    const workers = Promise.allSettled([work(), work(), work(), work()]);
    await fault().finally(() => (isOver = true));
    return (await workers).flatMap((worker) =>
      worker.status === 'rejected' ? [worker.reason.message as string] : [],
    );
  }

  /** Waits until that many more writes have been acknowledged. */
  writes(count: number) {
    const target = this.acknowledged.length + count;
    return expect
      .poll(() => this.acknowledged.length, { interval: 2, timeout: 60_000 })
      .toBeGreaterThanOrEqual(target);
  }

  async expectNothingLostIn(store: Settings) {
    const stored = new Set((await sqlOn(store, STORED)).map(({ write }) => write));
    expect(this.acknowledged.filter((write) => !stored.has(write))).toEqual([]);
    await expectWhole(store);
  }
}

/** Checks that no action is half stored and no photo lacks a file. Returns the files that belong to no photo. */
export async function expectWhole(store: Settings) {
  expect(await sqlOn(store, HALF_DONE)).toEqual([]);
  const files = new Map(Object.entries(filesOf(store)));
  for (const { storage_key, sha256 } of await sqlOn(store, 'select storage_key, sha256 from photo')) {
    expect(files.get(storage_key), storage_key).toBe(sha256);
    expect([files.delete(storage_key), files.delete(thumbnailKey(storage_key))]).toEqual([true, true]);
  }
  return [...files.keys()];
}
