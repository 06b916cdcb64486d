import { observable } from '@/components/observable';
import type { Installation } from './installation';

const UPDATE_CHECK_MS = 60 * 60 * 1000;

function filesAtStart(): Installation['files'] {
  if (!window.isSecureContext) return 'needs_https';
  // Expo's development server has no service worker.
  if (!('serviceWorker' in navigator) || __DEV__) return 'unsupported';
  return navigator.serviceWorker.controller ? 'stored' : 'storing';
}

export const installation = observable<Installation>({
  files: filesAtStart(),
  hasUpdate: false,
  isInstalled: window.matchMedia('(display-mode: standalone)').matches,
  install: null,
});

const change = (part: Partial<Installation>): void => installation.set({ ...installation.get(), ...part });

/** Resolves once a worker has stored its files and taken over, or has given up. */
function settled(worker: ServiceWorker | null): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (!worker || worker.state === 'activated' || worker.state === 'redundant') resolve();
    };
    worker?.addEventListener('statechange', check);
    check();
  });
}

/** Stores the app's files, or the newer ones that the server has. The page that is running is left alone. */
async function storeFiles(): Promise<void> {
  let registration = await navigator.serviceWorker.getRegistration();
  // Without signal the check fails, and the stored version stays good.
  if (registration?.active) await registration.update().catch(() => undefined);
  else registration = await navigator.serviceWorker.register('/app/sw.js', { scope: '/' });
  await settled(registration.installing ?? registration.waiting);
  change({ files: registration.active ? 'stored' : 'failed' });
}

let isKeeping = false;

/** Call it when the app has loaded, so that storing it neither slows the start nor downloads it twice. */
export function keepAppOnDevice(): void {
  if (isKeeping || !['stored', 'storing'].includes(installation.get().files)) return;
  isKeeping = true;

  const check = (): void => {
    if (!document.hidden) storeFiles().catch(() => change({ files: 'failed' }));
  };
  check();
  // An installed app may stay open for days, and a browser looks for a new worker only when a page loads.
  setInterval(check, UPDATE_CHECK_MS);
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
}

/** Call it at the very start, because a browser says each of these once. */
export function watchInstallation(): void {
  let hasWorker = installation.get().files === 'stored';
  navigator.serviceWorker?.addEventListener('controllerchange', () => {
    change({ files: 'stored', hasUpdate: hasWorker });
    hasWorker = true;
  });

  // Safari and Firefox make no such offer.
  window.addEventListener('beforeinstallprompt', (event) => {
    const offer = event as Event & { prompt: () => Promise<unknown> };
    change({ install: () => offer.prompt().finally(() => change({ install: null })) });
  });
  window.addEventListener('appinstalled', () => change({ isInstalled: true, install: null }));
}
