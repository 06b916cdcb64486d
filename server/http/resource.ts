import { idParams, pageOf, type Page } from '@yardline/domain/fields';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { Created } from '../db/create-once';
import type { Listed } from '../db/json-record';
import type { Tx } from '../db/transaction';
import { answerCreated, answerNothing, createdOrRepeated, NO_CONTENT } from './routes';

interface Resource<Item, Query, Input, Patch> {
  record: z.ZodType<Item>;
  /** The schema of a single record, if it has more fields than a list item. */
  detail?: z.ZodType<Item>;
  list: [z.ZodType<Query>, (tx: Tx, query: Query) => Promise<Page<Listed<Item>>>];
  read?: (tx: Tx, id: string) => Promise<Listed<Item>>;
  create?: [z.ZodType<Input>, (tx: Tx, input: Input) => Promise<Created<Item>>];
  edit?: [z.ZodType<Patch>, (tx: Tx, id: string, patch: Patch) => Promise<Item>];
  remove?: (tx: Tx, id: string) => Promise<unknown>;
}

interface ById {
  Params: { id: string };
}

/** The usual calls at `path` and `path/:id`, each a schema and the model function that it feeds. */
export function serveResource<Item, Query, Input, Patch>(
  app: FastifyInstance,
  path: string,
  { record, detail = record, list, read, create, edit, remove }: Resource<Item, Query, Input, Patch>,
): void {
  const one = `${path}/:id`;
  const answersOne = { params: idParams, response: { 200: detail } };

  app.get(path, { schema: { querystring: list[0], response: { 200: pageOf(record) } } }, (request) =>
    request.transact((tx) => list[1](tx, request.query as Query)),
  );
  if (read) {
    app.get<ById>(one, { schema: answersOne }, (request) =>
      request.transact((tx) => read(tx, request.params.id)),
    );
  }
  if (create) {
    app.post(
      path,
      { schema: { body: create[0], response: createdOrRepeated(record) } },
      async (request, reply) =>
        answerCreated(reply, await request.transact((tx) => create[1](tx, request.body as Input))),
    );
  }
  if (edit) {
    app.patch<ById>(one, { schema: { ...answersOne, body: edit[0] } }, (request) =>
      request.transact((tx) => edit[1](tx, request.params.id, request.body as Patch)),
    );
  }
  if (remove) {
    app.delete<ById>(one, { schema: { params: idParams, response: NO_CONTENT } }, (request, reply) =>
      answerNothing(
        reply,
        request.transact((tx) => remove(tx, request.params.id)),
      ),
    );
  }
}
