import type { Store } from './app';
import { clearOrphans } from './media/orphans';
import { clearOldChanges } from './models/activity/change-log';
import { clearStalePreviews } from './models/overview/import-job';
import { expireQuotes } from './models/orders/quote-expiry';

const EVERY_MS = 10 * 60_000;

/**
 * Runs the timed chores, now and every ten minutes. Every server does, so each chore must be safe to run twice at
 * once. Returns a function that stops them and waits for the running round.
 */
export function startHousekeeping(
  { database, media }: Pick<Store, 'database' | 'media'>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  const chores = [expireQuotes, clearStalePreviews, clearOldChanges, clearOrphans];
  let running = Promise.resolve();
  const round = (): void => {
    for (const chore of chores) running = running.then(() => chore(database, media)).catch(onError);
  };
  const timer = setInterval(round, EVERY_MS).unref();
  round();
  return () => {
    clearInterval(timer);
    return running;
  };
}
