import { idParams, pageOf } from '@yardline/domain/fields';
import {
  photoInput,
  photoQuery,
  photoReceiptSchema,
  photoSchema,
  type PhotoInput,
} from '@yardline/domain/photo';
import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { answerCreated, createdOrRepeated, type Routes } from '../http/routes';
import { thumbnailKey } from '../media/photo-files';
import { withUpload } from '../media/upload';
import { listPhotos, readPhoto } from '../models/handovers/photo';
import { addPhoto } from '../models/handovers/photo-write';
import { found, invalid } from '../api-error';

const IMAGES = {
  '/photos/:id': (key: string): string => key,
  '/photos/:id/thumbnail': thumbnailKey,
};

/** A multipart body is still a stream when the request is validated, so its schema only describes it. */
const validateExceptBody: typeof validatorCompiler = (part) =>
  part.httpPart === 'body' ? (): boolean => true : validatorCompiler(part);

function parseFields(fields: unknown): PhotoInput {
  const { data, error } = photoInput.safeParse(fields);
  if (data) return data;
  throw invalid(String(error.issues[0]?.path[0]), error.issues[0]?.message ?? error.message);
}

export const photoRoutes: Routes = async (app, { media }) => {
  app.post(
    '/vehicles/:id/photos',
    {
      schema: {
        params: idParams,
        consumes: ['multipart/form-data'],
        body: z.object({ ...photoInput.shape, file: z.file() }),
        response: createdOrRepeated(photoReceiptSchema),
      },
      validatorCompiler: validateExceptBody as FastifySchemaCompiler<unknown>,
    },
    (request, reply) =>
      withUpload(request, async ({ fields, sha256, read }) => {
        const sent = { ...parseFields(fields), vehicle_id: request.params.id, upload_sha256: sha256, read };
        return answerCreated(reply, await addPhoto((work) => request.transact(work), media, sent));
      }),
  );

  app.get(
    '/vehicles/:id/photos',
    { schema: { params: idParams, querystring: photoQuery, response: { 200: pageOf(photoSchema) } } },
    (request) => request.transact((tx) => listPhotos(tx, request.params.id, request.query)),
  );

  for (const [path, keyOf] of Object.entries(IMAGES)) {
    app.get(path, { schema: { params: idParams, produces: ['image/jpeg'] } }, async (request, reply) => {
      const photo = await request.transact((tx) => readPhoto(tx, request.params.id));
      const bytes = found(await media.read(keyOf(photo.storage_key)), "The photo's file");
      // A photo never changes, but the browser's next user may have no right to it.
      const caching = { 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization' };
      return reply.type('image/jpeg').headers(caching).send(bytes);
    });
  }
};
