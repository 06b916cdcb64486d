import { migratedDatabaseFile } from './database-templates';

/** Makes the template database before the workers start, so that they do not each make their own. */
export default async function setup() {
  if (!process.env.TEST_DATABASE_URL) await migratedDatabaseFile();
}
