import { fileURLToPath } from 'node:url';

// Both paths are right from server/ in a checkout, and from dist/ in a build.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations/', import.meta.url));
export const WEB_DIRECTORY = fileURLToPath(new URL('../dist/web/', import.meta.url));

/** This exists only in a build. */
export const THREAD_FILE = fileURLToPath(new URL('./thread.js', import.meta.url));
