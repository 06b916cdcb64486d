import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Stands between a browser and the test's server, where even a service worker cannot get around it. */
export async function startGateway(serverUrl: string) {
  const edits = new Map<string, (body: string) => string>();
  let isCut = false;

  const proxy = createServer((incoming, outgoing) => {
    if (isCut) return void incoming.socket.destroy();
    const { url = '/', method, headers } = incoming;
    const edit = edits.get(url.split('?')[0]!);
    const onward = request(serverUrl + url, { method, headers: edit ? {} : headers }, async (answer) => {
      if (!edit) return void answer.pipe(outgoing.writeHead(answer.statusCode!, answer.headers));
      const { etag: _etag, 'content-length': _length, ...kept } = answer.headers;
      outgoing.writeHead(answer.statusCode!, kept).end(edit(await text(answer)));
    });
    incoming.pipe(onward.on('error', () => outgoing.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Changes the text of the answers for a path. */
    edit: (path: string, change: (body: string) => string) => edits.set(path, change),
    /** While it is cut, no request gets an answer. */
    cut(cut: boolean) {
      isCut = cut;
      if (cut) proxy.closeAllConnections();
    },
    async close() {
      proxy.close().closeAllConnections();
      await once(proxy, 'close');
    },
  };
}

export type Gateway = Awaited<ReturnType<typeof startGateway>>;
