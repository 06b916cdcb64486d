import type { Server } from 'node:http';
import { setImmediate, setTimeout } from 'node:timers/promises';

export type Step = <Result>(work: () => Promise<Result>) => Promise<Result>;

/**
 * Runs the steps of a long job. After a step during which another request came in, it rests for as long as the step
 * took, so the job has at most half of a busy server's time and all of an idle one's.
 */
export function givingWay(server: Server): Step {
  let requests = 0;
  server.on('request', () => requests++);
  return async (work) => {
    const [before, start] = [requests, performance.now()];
    const result = await work();
    // The embedded database answers without yielding, so waiting requests are only noticed here.
    await setImmediate();
    if (requests > before) await setTimeout(performance.now() - start);
    return result;
  };
}
