import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { blankDatabaseFolder } from '../../server/testing/database-templates';

export default async function setup() {
  // Tests run the built `yardline`, which starts faster than its sources, so the build must be up to date.
  const prepare = join(import.meta.dirname, '../../scripts/prepare.js');
  execFileSync(process.execPath, [prepare, '--no-web'], { stdio: 'inherit' });
  if (!process.env.TEST_DATABASE_URL) await blankDatabaseFolder();
}
