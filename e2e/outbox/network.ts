import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export const NETWORK_FAULTS = [
  'dropped request',
  'dropped answer',
  '5xx before the server',
  '5xx after the server',
  'captive portal',
  'portal answering JSON',
  'expired token',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

export interface RequestPlan {
  fault?: NetworkFault;
  /** Runs once the server has done its work, while the answer is on its way. */
  meanwhile?: () => unknown;
}

/** A loopback proxy in front of the test's server, which asks `plan` what to do with each request. */
export async function startNetwork(serverUrl: string, plan: (body: Buffer) => Promise<RequestPlan>) {
  async function relay(request: IncomingMessage, response: ServerResponse) {
    const body = await buffer(request);
    const answer = (status: number, type: string, text: string) =>
      void response.writeHead(status, { 'content-type': type }).end(text);
    const { fault, meanwhile } = await plan(body);

    if (fault === 'dropped request') return void response.destroy();
    if (fault === '5xx before the server') return answer(503, 'text/html', '<h1>Service unavailable</h1>');
    if (fault === 'captive portal') return answer(200, 'text/html', '<h1>Welcome to the guest network</h1>');
    if (fault === 'portal answering JSON') return answer(200, 'application/json', '{"captive":true}');

    const authorization = fault === 'expired token' ? 'Bearer expired' : request.headers.authorization;
    const real = await fetch(serverUrl + request.url, {
      method: request.method,
      body,
      headers: { 'content-type': request.headers['content-type']!, ...(authorization && { authorization }) },
    });
    const text = await real.text();
    if (real.status >= 400 && real.status !== 401) refusals.push(`${request.url}: ${real.status} ${text}`);
    await meanwhile?.();

    if (fault === 'dropped answer') return void response.destroy();
    if (fault === '5xx after the server') return answer(504, 'text/html', '<h1>Gateway timeout</h1>');
    answer(real.status, real.headers.get('content-type')!, text);
  }

  const refusals: string[] = [];
  const relays: Promise<void>[] = [];
  const proxy = createServer((request, response) => {
    relays.push(relay(request, response).catch(() => void response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** The real server's error answers, apart from 401s. */
    refusals,
    async close() {
      proxy.closeAllConnections();
      proxy.close();
      await Promise.all(relays);
    },
  };
}
