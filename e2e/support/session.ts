import type { BrowserContext } from '@playwright/test';
import type { SignIn } from '@yardline/domain/account';

/** One part of the app's store, in the form in which redux-persist saves it. */
const persisted = (key: string, value: object) =>
  JSON.stringify({
    [key]: JSON.stringify(value),
    _persist: JSON.stringify({ version: -1, rehydrated: true }),
  });

/** Gives a new browser the storage that the sign-in screen would leave for this answer of the API. */
export async function storeSession(
  context: BrowserContext,
  origin: string,
  { access_token, refresh_token, user }: SignIn,
): Promise<void> {
  const items = {
    'yardline.auth': persisted('session', { access_token, refresh_token, user_id: user.id }),
    'yardline.account': persisted('profile', user),
  };
  // Playwright's `storageState` would open a page of its own to write these.
  await context.addInitScript(
    ({ origin, items }) => {
      // Only at the first load, so that a reload keeps what the app has stored since, a sign-out too.
      if (location.origin === origin && localStorage.length === 0) Object.assign(localStorage, items);
    },
    { origin, items },
  );
}
