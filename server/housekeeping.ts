import type { Store } from './app';
import { clearOrphans } from './media/orphans';
import { clearStalePreviews } from './models/overview/import-job';
import { expireQuotes } from './models/orders/quote-expiry';

const EVERY_MS = 10 * 60_000;

/**
 * Does what falls due by the clock, now and every ten minutes. Every server does, so each chore must be safe to
 * run twice at once. The answer stops it, and resolves when the round in hand has ended.
 */
export function startHousekeeping(
  { database, media }: Pick<Store, 'database' | 'media'>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  const chores = [expireQuotes, clearStalePreviews, clearOrphans];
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
