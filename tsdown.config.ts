import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: { cli: 'server/cli.ts', thread: 'server/threads/thread.ts' },
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  // domain/ is never published by itself, and bundling it keeps the workspaces out of an install.
  deps: { alwaysBundle: [/^@yardline\/domain\//] },
  // dist/web is built apart and has to survive.
  clean: ['dist/*.js', 'dist/migrations'],
  copy: [{ from: 'server/migrations/*.sql', to: 'dist/migrations' }],
});
