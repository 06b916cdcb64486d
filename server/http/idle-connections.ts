import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { LIMITS } from '@yardline/domain/limits';

/** Closes a connection on which no byte moves, unless the caller is waiting for the server's own work. */
export function closeIdleConnections(server: Server): void {
  server.setTimeout(LIMITS.idleSeconds * 1000);
  // Node closes the connection by itself only when nobody listens, as is so until the headers have come.
  server.on('request', (request, response: ServerResponse) =>
    response.on('timeout', (socket: Socket) => {
      if (!request.complete || response.headersSent) socket.destroy();
    }),
  );
}
