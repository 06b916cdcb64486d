import { useEffect, useSyncExternalStore } from 'react';
import { observable } from '@/components/observable';
import { smallCopyFiles } from '@/platform/small-copies';
import { useOnline } from '@/store/hooks';
import { http } from '@/store/store';

const held = observable<string[]>([]);

export const useHasSmallCopy = (id: string): boolean =>
  useSyncExternalStore(held.subscribe, () => held.get().includes(id));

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
  held.set(stored.filter((id) => wanted.includes(id)));
  for (const id of stored.filter((other) => !wanted.includes(other))) await smallCopyFiles.remove(id);
  // One at a time, which leaves the link to the queue and the screens.
  for (const id of online ? wanted.filter((other) => !stored.includes(other)) : []) {
    const jpeg = await download(id, signal);
    if (signal.aborted) return;
    if (!jpeg) continue;
    await smallCopyFiles.write(id, jpeg);
    held.set([...held.get(), id]);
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
      if (online && !stop.signal.aborted && held.get().length < wanted.length)
        retry = setTimeout(keep, RETRY_MS);
    }
    void keep();
    return () => {
      stop.abort();
      clearTimeout(retry);
    };
  }, [list, online]);
  useEffect(() => () => held.set([]), []);
}
