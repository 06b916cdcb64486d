import { execFileSync } from 'node:child_process';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { tryPhoto } from '../../server/testing/inspections';
import { Workload } from '../processes/workload';
import { scratchFolder, serve, yardline } from '../processes/yardline';

const DISK_FULL = {
  status: 507,
  body: { code: 'storage_full', message: expect.stringContaining('disk is full') },
};

function smallDisk() {
  const folder = scratchFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', folder]);
  onTestFinished(() => void execFileSync('umount', [folder]));
  const filler = join(folder, 'filler');
  const clear = () => rmSync(filler, { force: true });
  function fill(megabytesLeft: number) {
    clear();
    const { bavail, bsize } = statfsSync(folder);
    writeFileSync(filler, Buffer.alloc(bavail * bsize - megabytesLeft * 2 ** 20));
  }
  return { store: { DATA_DIR: join(folder, 'data') }, fill, clear };
}

test('a full disk under the embedded database gives 507s, and the same process carries on once there is room', async () => {
  const { store, fill, clear } = smallDisk();
  const server = await serve(store);
  const company = await server.firstCompany();
  const { admin, employee, addVehicle } = company;
  const workload = new Workload(company);
  await workload.receiveCar(server);

  // Photos stop first, and all else goes on.
  fill(30);
  expect(await tryPhoto(employee, (await addVehicle()).id)).toMatchObject(DISK_FULL);

  const errors = await workload.until(server, async () => fill(0));
  expect(errors.length).toBeGreaterThan(0);
  for (const error of errors) expect(error).toContain('507 {"code":"storage_full"');
  clear();
  await workload.receiveCar(server);

  // Within a minute comes a checkpoint, and on a full disk that stops the engine itself.
  fill(0);
  await expect
    .poll(() => admin.try('GET', '/vehicles'), { interval: 1000, timeout: 120_000 })
    .toMatchObject(DISK_FULL);
  expect(await admin.try('GET', '/health')).toMatchObject(DISK_FULL);
  clear();
  await workload.receiveCar(server);

  fill(0);
  await server.stop();
  expect(await yardline(store, 'serve')).toEqual({ code: 1, output: expect.stringContaining('is full') });
  clear();
  await workload.expectNothingLostIn(store);
});
