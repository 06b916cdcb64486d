import { defineConfig } from 'vitest/config';

const DATABASES = 'server/testing/global-setup.ts';
const PROCESSES = {
  globalSetup: [DATABASES, 'e2e/processes/global-setup.ts'],
  testTimeout: 600_000,
  hookTimeout: 600_000,
};

export default defineConfig({
  test: {
    // Starting a database takes seconds, and many more on a busy two-core machine.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    allowOnly: false,
    // A worker loads the server and compiles the embedded engine once. Each file still gets a new database.
    isolate: false,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      { extends: true, test: { name: 'api', include: ['server/**/*.test.ts'], globalSetup: DATABASES } },
      {
        extends: true,
        test: {
          name: 'system',
          include: ['e2e/**/*.test.ts'],
          exclude: ['e2e/{hosting,webkit}/**'],
          ...PROCESSES,
        },
      },
      // These need PostgreSQL and root, and fail without them.
      { extends: true, test: { name: 'hosting', include: ['e2e/hosting/*.test.ts'], ...PROCESSES } },
      // This needs WebKitGTK and the built web app, and fails without them.
      {
        extends: true,
        test: {
          name: 'webkit',
          include: ['e2e/webkit/*.test.ts'],
          globalSetup: DATABASES,
          testTimeout: 600_000,
        },
      },
    ],
  },
});
