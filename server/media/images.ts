import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { LIMITS } from '@yardline/domain/limits';
import { invalid, ApiError } from '../api-error';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const STORED_EDGE = 4096;
const THUMBNAIL_EDGE = 480;
const LEAST_LEGIBLE_EDGE = 240;
/** Table 3 is mozjpeg's own, which keeps more detail in a small file than the standard one. */
const FOR_A_PAGE = { quality: 62, quantisationTable: 3 };

// No image is decoded twice, so a cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

/** Two at a time leaves half of Node's thread pool to file reads and password checks. */
const inTurn = pLimit(2);

export interface PreparedPhoto {
  bytes: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
  sha256: string;
}

function fitted(bytes: Buffer, edge: number): Sharp {
  // Many phones write JPEGs that decode with a warning, so only errors count.
  return sharp(bytes, { failOn: 'error', autoOrient: true, limitInputPixels: LIMITS.photoPixels })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

async function checkHeader(upload: Buffer): Promise<void> {
  const header = await (async () => sharp(upload, { limitInputPixels: false }).metadata())().catch(
    () => null,
  );
  if (!header || !ACCEPTED_FORMATS.includes(header.format)) {
    throw invalid('file', 'The file is not a JPEG, PNG or WebP image');
  }
  if (header.width * header.height > LIMITS.photoPixels) {
    throw new ApiError('too_large', `A photo has at most ${LIMITS.photoPixels / 1e6} megapixels`);
  }
}

/**
 * An upright JPEG without metadata, and its thumbnail. The upload is read only when its turn has come, so
 * that waiting uploads take no memory.
 */
export function preparePhoto(readUpload: () => Promise<Buffer>): Promise<PreparedPhoto> {
  return inTurn(async () => {
    const upload = await readUpload();
    await checkHeader(upload);
    const { data, info } = await fitted(upload, STORED_EDGE)
      // Optimised coding saves 3% of the file, but holds the whole image in memory to do it.
      .jpeg({ quality: 85, optimiseCoding: false })
      .toBuffer({ resolveWithObject: true })
      .catch(() => {
        throw invalid('file', 'The image is cut short or damaged');
      });
    return {
      bytes: data,
      thumbnail: await fitted(data, THUMBNAIL_EDGE).jpeg({ quality: 72 }).toBuffer(),
      width: info.width,
      height: info.height,
      sha256: createHash('sha256').update(data).digest('hex'),
    };
  });
}

/** A stored photo for a page, with as many pixels as fit in `mostBytes`. It does not wait for the uploads' turn. */
export async function shrinkPhoto(bytes: Buffer, edge: number, mostBytes: number): Promise<Buffer> {
  const { data, info } = await fitted(bytes, edge).jpeg(FOR_A_PAGE).toBuffer({ resolveWithObject: true });
  const reached = Math.max(info.width, info.height);
  if (data.length <= mostBytes || reached <= LEAST_LEGIBLE_EDGE) return data;
  // Bytes go with the area. Aiming a little lower saves another round.
  const smaller = Math.floor(0.95 * reached * Math.sqrt(Math.max(0, mostBytes) / data.length));
  return shrinkPhoto(bytes, Math.max(smaller, LEAST_LEGIBLE_EDGE), mostBytes);
}
