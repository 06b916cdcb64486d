import { idParams, pageOf } from '@yardline/domain/fields';
import {
  excerpt,
  FILE_TOO_LARGE,
  importJobSchema,
  importOptions,
  importQuery,
  importSummarySchema,
} from '@yardline/domain/import';
import { LIMITS } from '@yardline/domain/limits';
import type { FastifyRequest } from 'fastify';
import { failAtLimit } from '../http/file-part';
import type { Routes } from '../http/routes';
import {
  commitNextRows,
  importSettings,
  listImports,
  readImport,
  rowsToCommit,
  storePreview,
  type CommitProgress,
} from '../models/overview/import-job';
import { invalid, ApiError } from '../api-error';

const TOO_LARGE_CODES = ['FST_ERR_CTP_BODY_TOO_LARGE', 'FST_REQ_FILE_TOO_LARGE'];

/** React Native percent-encodes a file's name. One that merely holds a % is left as it is. */
function decodedName(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

async function uploadOf(request: FastifyRequest): Promise<{ bytes: Buffer; name: string | null }> {
  if (Buffer.isBuffer(request.body)) return { bytes: request.body, name: null };
  const limits = { fileSize: LIMITS.importBytes, files: 1, fields: 10 };
  try {
    const part = request.isMultipart() ? await request.file({ limits }) : undefined;
    if (part) {
      failAtLimit(part, new ApiError('too_large', FILE_TOO_LARGE));
      return { bytes: await part.toBuffer(), name: excerpt(decodedName(part.filename ?? '')) || null };
    }
  } catch (error) {
    // The multipart parser's own errors carry no status.
    throw error instanceof ApiError || (error instanceof Error && 'statusCode' in error)
      ? error
      : invalid('file', 'The upload broke off. Send it again');
  }
  throw invalid('file', 'Send the CSV as the multipart field “file”, or as a text/csv body');
}

export const importRoutes: Routes = async (app, { afterBulkWrite, runTask, step }) => {
  // Clients label a CSV in many ways, and its bytes must arrive undecoded under each.
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: LIMITS.importBytes },
    (_request, bytes, done) => done(null, bytes),
  );

  app.post(
    '/imports',
    {
      schema: {
        description:
          'Previews a CSV of vehicles, sent as the multipart field `file` or as a `text/csv` body. `columns`, such as `A:vin,C:plate`, lists all the columns to read, whatever their headers say.',
        querystring: importOptions,
        response: { 201: importJobSchema },
      },
      errorHandler(error) {
        throw TOO_LARGE_CODES.includes(error.code) ? new ApiError('too_large', FILE_TOO_LARGE) : error;
      },
    },
    async (request, reply) => {
      const settings = await request.transact(importSettings);
      const { bytes, name } = await uploadOf(request);
      const sheet = await runTask('previewSheet', { ...request.query, bytes, settings });
      const job = await request.transact((tx) => storePreview(tx, sheet, name));
      reply.statusCode = 201;
      return job;
    },
  );

  app.get(
    '/imports',
    { schema: { querystring: importQuery, response: { 200: pageOf(importSummarySchema) } } },
    (request) => request.transact((tx) => listImports(tx, request.query)),
  );

  const oneJob = { schema: { params: idParams, response: { 200: importJobSchema } } };
  app.get('/imports/:id', oneJob, (request) => request.transact((tx) => readImport(tx, request.params.id)));

  app.post('/imports/:id/commit', oneJob, async (request, reply) => {
    const { id } = request.params;
    const rows = await step(() => request.transact((tx) => rowsToCommit(tx, id)));
    let progress: CommitProgress = { status: 'preview', inserted_count: 0 };
    try {
      while (progress.status === 'preview')
        progress = await step(() => request.transact((tx) => commitNextRows(tx, id, rows)));
    } catch (error) {
      if (progress.inserted_count === 0 || error instanceof ApiError) throw error;
      // The fault's own answer may say that nothing was saved.
      request.log.error(String(error));
      throw new ApiError(
        'unavailable',
        'The import stopped after adding some of its vehicles. Try again to add the rest.',
      );
    }
    // After the answer: the embedded database does nothing else while it tidies up.
    reply.raw.once('close', () => void afterBulkWrite());
    return request.transact((tx) => readImport(tx, id));
  });
};
