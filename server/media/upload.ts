import { createHash, randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LIMITS } from '@yardline/domain/limits';
import type { FastifyRequest } from 'fastify';
import { failAtLimit } from '../http/file-part';
import { invalid, ApiError } from '../api-error';

export interface Upload {
  fields: Record<string, unknown>;
  sha256: string;
  read(): Promise<Buffer>;
}

const ENVELOPE_BYTES = 64 * 1024;
const PART_LIMITS = { fileSize: LIMITS.photoBytes, fields: 10, fieldSize: 200 };

const tooLarge = (): ApiError =>
  new ApiError('too_large', `A photo may be at most ${LIMITS.photoBytes / 1024 / 1024} MB`);

/** Unlinked while open, so that not even a crash leaves it behind. */
async function openSpool(): Promise<FileHandle> {
  const name = path.join(tmpdir(), `yardline-upload-${randomUUID()}`);
  const spool = await open(name, 'wx+', 0o600);
  await rm(name);
  return spool;
}

async function receive(request: FastifyRequest, spool: FileHandle): Promise<Upload> {
  // The parser would wait for ever for a sender that has already gone.
  if (request.raw.destroyed) throw new Error('the connection was closed');
  const fields: Upload['fields'] = {};
  const hash = createHash('sha256');
  let files = 0;
  for await (const part of request.parts({ limits: PART_LIMITS })) {
    if (part.type === 'field') {
      if (part.value !== '') fields[part.fieldname] = part.value;
      continue;
    }
    if (++files > 1) throw invalid('file', 'Send one photo a request');
    failAtLimit(part, tooLarge());
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      hash.update(chunk);
      await spool.appendFile(chunk);
    }
  }
  if (files === 0) throw invalid('file', 'Attach the photo as the part named file');
  const read = async (): Promise<Buffer> => {
    const bytes = Buffer.alloc((await spool.stat()).size);
    await spool.read(bytes, 0, bytes.length, 0);
    return bytes;
  };
  return { fields, sha256: hash.digest('hex'), read };
}

/** The parser reports a broken body with a bare Error. The disk's errors name their system call. */
function asBadRequest(error: NodeJS.ErrnoException & { statusCode?: number }): never {
  if (error instanceof ApiError || error.syscall || error.statusCode === 413) throw error;
  throw new ApiError('bad_request', `The upload could not be read: ${error.message}`);
}

/** Holds a multipart photo on disk while `use` runs, so that slow or many senders take no memory. */
export async function withUpload<Result>(
  request: FastifyRequest,
  use: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) throw new ApiError('unsupported_type', 'Send the photo as multipart/form-data');
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + ENVELOPE_BYTES) throw tooLarge();
  const spool = await openSpool();
  try {
    return await use(await receive(request, spool).catch(asBadRequest));
  } finally {
    await spool.close();
  }
}
