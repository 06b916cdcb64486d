import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Starting a database takes seconds, and many more on a busy two-core machine.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    allowOnly: false,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      { extends: true, test: { name: 'api', include: ['server/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'system',
          include: ['e2e/**/*.test.ts'],
          exclude: ['e2e/hosting/**'],
          testTimeout: 600_000,
        },
      },
      // These need PostgreSQL and root, and fail without them.
      { extends: true, test: { name: 'hosting', include: ['e2e/hosting/*.test.ts'], testTimeout: 600_000 } },
    ],
  },
});
