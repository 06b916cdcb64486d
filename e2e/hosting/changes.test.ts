import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { follow } from '../../server/testing/changes';
import { serve } from '../processes/yardline';
import { startCluster } from './cluster';

test('a write that commits after later ones holds none up, and is found through either server', async () => {
  const { store } = await startCluster();
  const [one, other] = [await serve(store), await serve(store)];
  const { admin, addVehicle } = await one.firstCompany();
  const [slow, quick] = [await addVehicle(), await addVehicle()];
  const [changes, yard] = [await follow(admin), await follow(admin, '/yard')];
  async function newsAt(server: typeof one) {
    const { changed, reset } = await changes(server.as(admin));
    return [changed, reset, (await yard(server.as(admin))).vehicles.map(({ plate }) => plate)];
  }

  const late = new pg.Client({ connectionString: store.DATABASE_URL });
  await late.connect();
  onTestFinished(() => late.end());
  await late.query('begin');
  await late.query("update vehicle set plate = 'SLOW' where id = $1", [slow.id]);
  await admin.patch(`/vehicles/${quick.id}`, { plate: 'QUICK' });
  expect(await newsAt(other)).toEqual([true, null, ['QUICK']]);
  expect(await newsAt(one)).toEqual([false, null, []]);

  await late.query('commit');
  expect(await newsAt(other)).toEqual([true, null, ['SLOW']]);
  expect(await newsAt(one)).toEqual([false, null, []]);
});
