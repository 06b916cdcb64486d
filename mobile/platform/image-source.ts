import type { AxiosInstance } from 'axios';
import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { API_URL } from './api-url';

export interface ImageAccess {
  http: AxiosInstance;
  token: string | undefined;
  online: boolean;
}

/** The cache key leaves the token out, so that a refresh downloads nothing again. */
export function useImageSource(path: string | null, { token }: ImageAccess): ImageSource | null {
  return useMemo(
    () =>
      path ? { uri: API_URL + path, cacheKey: path, headers: { Authorization: `Bearer ${token}` } } : null,
    [path, token],
  );
}

export async function forgetImages(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
