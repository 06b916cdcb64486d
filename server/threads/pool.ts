import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { ApiError } from '../api-error';
import { THREAD_FILE } from '../paths';
import type { ReadPicture } from '../reports/photo-grid';
import type { RunTask } from './tasks';
import type { FromThread } from './thread';

const MOST_THREADS = 4;
/** An idle thread holds tens of megabytes, and a new one takes a moment to start. */
const IDLE_MS = 10 * 60_000;

type Outcome = Exclude<FromThread, { picture: unknown }>;

async function outcomeOf(thread: Worker, task: unknown, readPicture: ReadPicture): Promise<Outcome> {
  thread.postMessage(task);
  for await (const [message] of on(thread, 'message') as AsyncIterable<[FromThread]>) {
    if (!('picture' in message)) return message;
    thread.postMessage(await readPicture(...message.picture));
  }
  throw new Error('The thread has ended');
}

/** Runs each task on a thread of its own, so that the server goes on answering. */
export function onOtherThreads(readPicture: ReadPicture): RunTask {
  const inTurn = pLimit(MOST_THREADS);
  const idle: Worker[] = [];
  const retirement = setTimeout(
    () => idle.splice(0).forEach((thread) => void thread.terminate()),
    IDLE_MS,
  ).unref();

  async function run(task: unknown): Promise<unknown> {
    const thread = idle.pop() ?? new Worker(THREAD_FILE);
    const pending = outcomeOf(thread, task, readPicture);
    // After listening, which would undo it. A task whose request has gone must not keep the server from ending.
    thread.unref();
    const outcome = await pending.catch(async (error: unknown) => {
      await thread.terminate();
      throw error;
    });
    idle.push(thread);
    retirement.refresh();
    if ('result' in outcome) return outcome.result;
    const { code, message, ...detail } = outcome.refusal;
    throw new ApiError(code, message, detail);
  }

  return ((...task) => inTurn(run, task)) as RunTask;
}
