import type { AxiosInstance } from 'axios';
import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';

export interface ImageAccess {
  http: AxiosInstance;
  token: string | undefined;
  online: boolean;
}

/** The cache key leaves the token out, so that a refresh downloads nothing again. */
export function useImageSource(path: string | null, { http, token }: ImageAccess): ImageSource | null {
  return useMemo(
    () =>
      path
        ? { uri: http.getUri({ url: path }), cacheKey: path, headers: { Authorization: `Bearer ${token}` } }
        : null,
    [http, path, token],
  );
}

export async function forgetImages(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
