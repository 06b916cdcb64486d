import { afterAll } from 'vitest';
import { startTestServer } from './server';

/** One server for a test file: `const server = await useServer()` at its top. */
export async function useServer() {
  const server = await startTestServer();
  afterAll(() => server.close());
  return server;
}
