import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Metadata, Sharp } from 'sharp';
import { LIMITS } from '@yardline/domain/limits';
import { invalid, ApiError } from '../api-error';
import { withoutMetadata } from './jpeg';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const STORED_EDGE = 4096;
/** Tried in turn, until the photo is no larger than it came. */
const STORED_QUALITIES = [85, 75, 65, 50, 35];
const THUMBNAIL_EDGE = 480;
const LEAST_LEGIBLE_EDGE = 240;
/** Table 3 is mozjpeg's own, which keeps more detail in a small file than the standard one. */
const FOR_A_PAGE = { quality: 62, quantisationTable: 3 };

// No image is decoded twice, so a cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

// Reports have a queue of their own, so that they never wait behind uploads. The last of Node's four pool threads is
// left to file reads and password checks.
const uploadsInTurn = pLimit(2);
const pagesInTurn = pLimit(1);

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

async function checkHeader(upload: Buffer): Promise<Metadata> {
  const header = await (async () => sharp(upload, { limitInputPixels: false }).metadata())().catch(
    () => null,
  );
  if (!header || !ACCEPTED_FORMATS.includes(header.format)) {
    throw invalid('file', 'The file is not a JPEG, PNG or WebP image');
  }
  if (header.width * header.height > LIMITS.photoPixels) {
    throw new ApiError('too_large', `A photo has at most ${LIMITS.photoPixels / 1e6} megapixels`);
  }
  return header;
}

type Picture = Pick<PreparedPhoto, 'bytes' | 'width' | 'height'>;

/** What the app sends is upright and small already. Encoding it again would only lose detail. */
function asItCame(
  upload: Buffer,
  { format, space, orientation = 1, width, height }: Metadata,
): Picture | undefined {
  const isReady = format === 'jpeg' && space === 'srgb' && orientation === 1;
  const bytes = isReady && Math.max(width, height) <= LIMITS.photoEdge && withoutMetadata(upload);
  return bytes ? { bytes, width, height } : undefined;
}

/** A PNG or WebP can be smaller than any JPEG of it that is worth keeping, so those get the best quality. */
async function encodedAgain(
  upload: Buffer,
  header: Metadata,
  [quality, ...lower] = STORED_QUALITIES,
): Promise<Picture> {
  const { data, info } = await fitted(upload, STORED_EDGE)
    // Optimised coding saves 3% of the file, but holds the whole image in memory to do it.
    .jpeg({ quality, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  if (header.format === 'jpeg' && data.length > upload.length && lower.length > 0)
    return encodedAgain(upload, header, lower);
  return { bytes: data, width: info.width, height: info.height };
}

function refuseDamaged(): never {
  throw invalid('file', 'The image is cut short or damaged');
}

/**
 * An upright JPEG without metadata, and its thumbnail. The upload is read only when its turn has come, so
 * that waiting uploads take no memory.
 */
export function preparePhoto(readUpload: () => Promise<Buffer>): Promise<PreparedPhoto> {
  return uploadsInTurn(async () => {
    const upload = await readUpload();
    const header = await checkHeader(upload);
    const picture = asItCame(upload, header) ?? (await encodedAgain(upload, header).catch(refuseDamaged));
    return {
      ...picture,
      thumbnail: await fitted(picture.bytes, THUMBNAIL_EDGE)
        .jpeg({ quality: 72 })
        .toBuffer()
        .catch(refuseDamaged),
      sha256: createHash('sha256').update(picture.bytes).digest('hex'),
    };
  });
}

/** A stored photo for a page, with as many pixels as fit in `mostBytes`. */
export async function shrinkPhoto(bytes: Buffer, edge: number, mostBytes: number): Promise<Buffer> {
  const { data, info } = await pagesInTurn(() =>
    fitted(bytes, edge).jpeg(FOR_A_PAGE).toBuffer({ resolveWithObject: true }),
  );
  const reached = Math.max(info.width, info.height);
  if (data.length <= mostBytes || reached <= LEAST_LEGIBLE_EDGE) return data;
  // Bytes go with the area. Aiming a little lower saves another round.
  const smaller = Math.floor(0.95 * reached * Math.sqrt(Math.max(0, mostBytes) / data.length));
  return shrinkPhoto(bytes, Math.max(smaller, LEAST_LEGIBLE_EDGE), mostBytes);
}
