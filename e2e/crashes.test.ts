import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { expectWhole, Workload } from './processes/workload';
import { emptyStore, serve, sqlOn } from './processes/yardline';

/** `.ci/run` asks for more. */
const KILLS = Number(process.env.KILLS ?? 2);

test(
  `${KILLS} kills lose no acknowledged write and leave no orphan`,
  { timeout: 300_000 + KILLS * 60_000 },
  async () => {
    const store = await emptyStore();
    let server = await serve(store);
    const company = await server.firstCompany();
    const workload = new Workload(company);
    await workload.receiveCar(server);

    for (let kill = 1; kill <= KILLS; kill++) {
      const errors = await workload.until(server, async () => {
        await workload.writes(8 + ((kill * 17) % 41));
        await server.stop('SIGKILL');
      });
      expect(errors.length).toBeGreaterThan(0);
      for (const error of errors) expect(error).toMatch(/^(fetch failed|terminated)$/);
      server = await serve(store);
      for (const user of [company.planner, company.carrier, company.employee])
        user.session = await server.anonymous.post('/auth/refresh', {
          refresh_token: user.session!.refresh_token,
        });
    }
    await server.stop('SIGKILL');
    await workload.expectNothingLostIn(store);
    const orphans = await expectWhole(store);
    console.log(
      `${KILLS} kills, ${workload.acknowledged.length} acknowledged writes, ${orphans.length} orphaned files`,
    );

    // A short run may leave no orphaned file, so the test adds one for the clean-up to find.
    await sqlOn(
      store,
      `insert into photo_upload (storage_key, org_id) values ('cut-off.jpg', '${company.orgId}')`,
    );
    writeFileSync(join(store.DATA_DIR, 'media', 'cut-off.jpg.part'), 'half a photo');
    await sqlOn(store, "update photo_upload set created_at = now() - interval '1 hour'");
    await (await serve(store)).stop();
    expect(await expectWhole(store)).toEqual([]);
  },
);
