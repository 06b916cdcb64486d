import { observable } from '@/components/observable';

export interface Installation {
  /** Whether the app's own files are on the device, or why they are not. */
  files: 'stored' | 'storing' | 'failed' | 'needs_https' | 'unsupported';
  /** A newer version is stored, and runs from the next start. */
  hasUpdate: boolean;
  /** Runs from an icon of its own, not in a browser's tab. */
  isInstalled: boolean;
  /** Opens the browser's question, where it has offered one. */
  install: (() => Promise<unknown>) | null;
}

/** A phone build is installed whole. */
export const installation = observable<Installation>({
  files: 'stored',
  hasUpdate: false,
  isInstalled: true,
  install: null,
});

export function keepAppOnDevice(): void {}

export function watchInstallation(): void {}
