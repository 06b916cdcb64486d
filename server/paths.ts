import { fileURLToPath } from 'node:url';

// Both paths are right from server/ in a checkout, and from dist/ in a build.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations/', import.meta.url));
export const WEB_DIRECTORY = fileURLToPath(new URL('../dist/web/', import.meta.url));
