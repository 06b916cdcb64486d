import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { addPhoto, inspectionOf, rated } from '../../server/testing/inspections';
import { scratchFolder, serve, yardline } from '../processes/yardline';

const ROOT = join(import.meta.dirname, '../..');

async function run(cwd: string, program: string, ...args: string[]) {
  // The test runner's NODE_ENV would give a test build of the web app.
  const env = { ...process.env, NODE_ENV: undefined };
  return (await promisify(execFile)(program, args, { cwd, env, maxBuffer: Infinity })).stdout.trim();
}

const SOURCES = {
  'the tarball': async () => {
    const folder = scratchFolder();
    return join(folder, await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder));
  },
  'a git URL': async () => `git+${pathToFileURL(ROOT)}#${await run(ROOT, 'git', 'rev-parse', 'HEAD')}`,
};

test.for(Object.keys(SOURCES))(
  '%s gives a yardline that serves the app and completes an inspection',
  { timeout: 1_200_000 },
  async (source) => {
    const folder = scratchFolder();
    await run(
      folder,
      'npm',
      'install',
      '--prefix',
      folder,
      '--no-audit',
      '--no-fund',
      await SOURCES[source](),
    );
    expect(existsSync(join(folder, 'node_modules/expo'))).toBe(false);

    const installed = { PROGRAM: join(folder, 'node_modules/.bin/yardline'), DATA_DIR: join(folder, 'data') };
    const server = await serve(installed);
    const page = (await server.anonymous.get('/app/fleet')).toString();
    const [, bundle] = /<script src="([^"]+)"/.exec(page)!;
    expect((await server.anonymous.get(bundle!)).toString()).toContain('Sign in');
    const worker = (await server.anonymous.get('/app/sw.js')).toString();
    const [screens] = /_expo\/[^"]+\/router-\w+\.js/.exec(worker)!;
    expect((await server.anonymous.get(`/app/${screens}`)).toString()).toContain('Waiting to sync');

    const { employee, addVehicle } = await server.firstCompany();
    const car = await addVehicle();
    const photo = await addPhoto(employee, car.id);
    const findings = { kind: 'return', items: rated({ exterior: 'damage' }), photo_ids: [photo.id] };
    const { id } = await employee.post('/inspections', inspectionOf(car.id, findings));
    expect(await employee.get(`/vehicles/${car.id}`)).toMatchObject({ status: 'returned', mileage_km: 1000 });
    expect((await employee.get(`/inspections/${id}/report`)).toString()).toMatch(/^%PDF/);

    expect(await server.stop()).toMatchObject({ code: 0 });
    expect((await yardline(installed, 'backup', join(folder, 'backup.tar'))).output).toContain(
      '2 photo files',
    );
  },
);
