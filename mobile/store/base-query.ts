import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { failureOf, type Failure } from './failure';
import type { FollowOptions } from './in-view';
import { requestUnlessHeld } from './revalidate';
import { toast } from './toast';

export interface Call extends Pick<
  AxiosRequestConfig,
  'params' | 'headers' | 'timeout' | 'onUploadProgress' | 'responseType'
> {
  url: string;
  method?: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  body?: unknown;
  /** Never offers a retry when slow: for polls, and for calls that show their own progress. */
  quiet?: boolean;
  /** Like a DELETE, it takes the record from the caller. */
  removes?: boolean;
}

const SLOW_MS = 15_000;
const slowAttempts = new Set<AbortController>();

const unansweredRemovals = new Set<string>();

/** Notes a removal that got no answer. If the next try finds the record gone, the first one had arrived. */
function wasRemovedEarlier(url: string, { code }: Failure): boolean {
  if (code === 'unreachable') unansweredRemovals.add(url);
  return code === 'not_found' && unansweredRemovals.delete(url);
}

function offerRetry(attempt: AbortController): void {
  slowAttempts.add(attempt);
  toast.offer('The server is slow to answer', {
    label: 'Retry',
    onPress: () => slowAttempts.forEach((slow) => slow.abort()),
  });
}

/** Sends a call, and sends it again each time the user taps Retry on the slow toast. */
export async function send<Answer>(http: AxiosInstance, call: Call): Promise<Answer> {
  const { body, quiet, removes = call.method === 'DELETE', ...config } = call;
  const attempt = new AbortController();
  const slowTimer = quiet ? undefined : setTimeout(() => offerRetry(attempt), SLOW_MS);
  // Without a body, axios would label a POST as a form, which the server refuses.
  const data = body ?? (config.method === 'POST' ? {} : undefined);
  try {
    return await requestUnlessHeld<Answer>(http, { ...config, data, signal: attempt.signal });
  } catch (error) {
    if (removes && wasRemovedEarlier(call.url, failureOf(error))) return null as Answer;
    if (!attempt.signal.aborted) throw error;
  } finally {
    clearTimeout(slowTimer);
    if (slowAttempts.delete(attempt) && slowAttempts.size === 0) toast.hide();
  }
  return send(http, call);
}

export const baseQuery: BaseQueryFn<string | Call, unknown, Failure, FollowOptions> = async (
  call,
  { extra },
) => {
  const { http } = extra as { http: AxiosInstance };
  try {
    return { data: await send(http, typeof call === 'string' ? { url: call } : call) };
  } catch (error) {
    return { error: failureOf(error) };
  }
};
