import type { AxiosInstance } from 'axios';
import type { ImageSource } from 'expo-image';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { ImageAccess } from './image-source';

const KEPT_IMAGES = 400;

/** Object URLs by path, least recently used first. An <img> cannot send a token. */
const images = new Map<string, Promise<string | null>>();

/** Counts the times that all were released, after which a photo on screen has to ask for its own again. */
let clearings = 0;
const listeners = new Set<() => void>();

function onCleared(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function release(path: string): void {
  void images.get(path)?.then((uri) => uri && URL.revokeObjectURL(uri));
  images.delete(path);
}

function load(http: AxiosInstance, path: string): Promise<string | null> {
  const image =
    images.get(path) ??
    http.get<Blob>(path, { responseType: 'blob' }).then(
      ({ data }) => URL.createObjectURL(data),
      () => {
        images.delete(path);
        return null;
      },
    );
  images.delete(path);
  images.set(path, image);
  const [oldest] = images.keys();
  if (oldest && images.size > KEPT_IMAGES) release(oldest);
  return image;
}

export function useImageSource(path: string | null, { http, online }: ImageAccess): ImageSource | null {
  const [loaded, setLoaded] = useState<{ cacheKey: string; uri: string; clearing: number }>();
  const clearing = useSyncExternalStore(onCleared, () => clearings);
  const isLoaded = loaded?.cacheKey === path && loaded.clearing === clearing;
  useEffect(() => {
    if (!path || isLoaded) return;
    let wanted = true;
    void load(http, path).then(
      (uri) => wanted && setLoaded(uri ? { cacheKey: path, uri, clearing } : undefined),
    );
    return () => {
      wanted = false;
    };
  }, [http, path, isLoaded, online, clearing]);
  // After a clearing, a photo stays until the server has answered, or all would blink at the loss of any one.
  return loaded?.cacheKey === path ? loaded : null;
}

export async function forgetImages(): Promise<void> {
  [...images.keys()].forEach(release);
  clearings++;
  listeners.forEach((listener) => listener());
}
