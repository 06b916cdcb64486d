import { useEffect, useSyncExternalStore } from 'react';
import { smallCopyFiles } from '@/platform/small-copies';
import { useOnline } from '@/store/hooks';
import { http } from '@/store/store';

const held = new Set<string>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function changeHeld(change: () => unknown): void {
  change();
  listeners.forEach((listener) => listener());
}

export const useHasSmallCopy = (id: string): boolean => useSyncExternalStore(subscribe, () => held.has(id));

/** Null for a photo that is still on its sender's phone, and for a page that a captive portal sent in its place. */
async function download(id: string, signal: AbortSignal): Promise<ArrayBuffer | null> {
  const { data, headers } = await http.get<ArrayBuffer>(`/photos/${id}/thumbnail`, {
    responseType: 'arraybuffer',
    validateStatus: (status) => status === 200 || status === 404,
    signal,
  });
  return headers['content-type'] === 'image/jpeg' ? data : null;
}

async function keepOnly(wanted: string[], online: boolean, signal: AbortSignal): Promise<void> {
  const stored = await smallCopyFiles.ids();
  if (signal.aborted) return;
  changeHeld(() => {
    held.clear();
    stored.filter((id) => wanted.includes(id)).forEach((id) => held.add(id));
  });
  for (const id of stored.filter((other) => !held.has(other))) await smallCopyFiles.remove(id);
  // One at a time, which leaves the link to the queue and the screens.
  for (const id of online ? wanted.filter((other) => !held.has(other)) : []) {
    const jpeg = await download(id, signal);
    if (signal.aborted) return;
    if (!jpeg) continue;
    await smallCopyFiles.write(id, jpeg);
    changeHeld(() => held.add(id));
  }
}

const RETRY_MS = 120_000;

/** Keeps thumbnails of these photos on the device, the first ones first, and no others. Null leaves all as it is. */
export function useKeepSmallCopies(ids: string[] | null): void {
  const online = useOnline();
  const list = ids?.join();
  useEffect(() => {
    if (list === undefined) return;
    const wanted = list.split(',').filter(Boolean);
    const stop = new AbortController();
    let retry: ReturnType<typeof setTimeout> | undefined;
    async function keep(): Promise<void> {
      await keepOnly(wanted, online, stop.signal).catch(() => undefined);
      if (online && !stop.signal.aborted && held.size < wanted.length) retry = setTimeout(keep, RETRY_MS);
    }
    void keep();
    return () => {
      stop.abort();
      clearTimeout(retry);
    };
  }, [list, online]);
  useEffect(() => () => changeHeld(() => held.clear()), []);
}
