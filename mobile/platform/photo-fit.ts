import { LIMITS } from '@yardline/domain/limits';

export const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** The size that a picture is stored at. A small one is never enlarged. */
export function fittedSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoEdge / Math.max(width, height));
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
}
