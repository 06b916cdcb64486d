// Writes the web app's service worker, which holds the app's own files and no answer of the API.
import { join } from 'node:path';
import { argv } from 'node:process';
import { generateSW } from 'workbox-build';
import { ROOT } from './run.js';

const PAGE = '/app/index.html';
const web = argv[2] ?? join(ROOT, 'dist/web');

const { warnings } = await generateSW({
  globDirectory: web,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
  swDest: join(web, 'sw.js'),
  modifyURLPrefix: { '': '/app/' },
  // These have a hash in their names, so the browser's cache may supply them.
  dontCacheBustURLsMatching: /^\/app\/(_expo\/static|assets)\//,
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: PAGE,
  navigateFallbackAllowlist: [/^\/app\//],
  runtimeCaching: [
    {
      // People type the bare host name. The server redirects that, and without signal the app answers.
      urlPattern: ({ request, url }) => request.mode === 'navigate' && ['/', '/app'].includes(url.pathname),
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: PAGE } },
    },
  ],
  // A running page has all its code by then, so a new version need not wait until every tab is closed.
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
// A warning means that a file was left out, and the app would not start without signal.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
