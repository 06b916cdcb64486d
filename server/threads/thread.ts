import { on } from 'node:events';
import { parentPort, type MessagePort } from 'node:worker_threads';
import type { ApiErrorBody } from '@yardline/domain/api-error';
import { ApiError } from '../api-error';
import type { ReadPicture } from '../reports/photo-grid';
import { onThisThread, type RunTask } from './tasks';

/** A thread asks for pictures one at a time, and ends each task with a result or a refusal. */
export type FromThread =
  { picture: Parameters<ReadPicture> } | { result: unknown } | { refusal: ApiErrorBody };

const port = parentPort as MessagePort;
const messages = on(port, 'message');

async function exchange<Reply>(message?: FromThread): Promise<Reply> {
  if (message) port.postMessage(message);
  return ((await messages.next()).value as [Reply])[0];
}

/** Any other error ends the thread, and reaches the server that way. */
function asRefusal(error: unknown): FromThread {
  if (error instanceof ApiError) return { refusal: error.body };
  throw error;
}

const run = onThisThread((...picture) => exchange({ picture }));
for (let outcome: FromThread | undefined; ;) {
  const task = await exchange<Parameters<RunTask>>(outcome);
  outcome = await run(...task).then((result) => ({ result }), asRefusal);
}
