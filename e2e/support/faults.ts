import type { BrowserContext } from '@playwright/test';

/** Reports what no test may cause: an uncaught error, or a request to any server but the test's own. */
export function watchFaults(
  context: BrowserContext,
  serverUrl: string,
  report: (fault: string) => void,
): void {
  const ownHost = new URL(serverUrl).host;
  const check = (address: string): void => {
    // blob: and data: addresses have no host.
    const { host } = new URL(address);
    if (host && host !== ownHost) report(`Request to another host: ${address}`);
  };
  context.on('request', (request) => check(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => check(socket.url())));
  context.on('weberror', (failure) =>
    report(`Uncaught: ${failure.error().stack ?? failure.error().message}`),
  );
  // A request that the page's policy blocks is never made, and shows only here.
  context.on('console', (message) => {
    if (message.type() === 'error' && message.text().includes('Content Security Policy'))
      report(message.text());
  });
}
