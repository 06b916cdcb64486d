import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Accounts } from '../auth/accounts';
import type { Cursors } from '../auth/cursors';
import type { Created } from '../db/create-once';
import type { MediaStore } from '../media/store';
import type { RunTask } from '../threads/tasks';
import type { Step } from './give-way';

/** What routes may use beside `request.transact`. They get no direct access to the database. */
export type Services = {
  accounts: Accounts;
  cursors: Cursors;
  media: MediaStore;
  runTask: RunTask;
  step: Step;
  linkTo(token: string): string;
  ping(): Promise<void>;
  afterBulkWrite(): Promise<void>;
};

export type Routes = FastifyPluginAsyncZod<Services>;

export const NO_CONTENT = { 204: z.void() };

export function createdOrRepeated<Schema extends z.ZodType>(schema: Schema): { 200: Schema; 201: Schema } {
  return { 200: schema, 201: schema };
}

export function answerCreated<Item>(reply: Pick<FastifyReply, 'statusCode'>, created: Created<Item>): Item {
  reply.statusCode = created.isNew ? 201 : 200;
  return created.record;
}

export async function answerNothing(
  reply: Pick<FastifyReply, 'statusCode'>,
  work: Promise<unknown>,
): Promise<void> {
  await work;
  reply.statusCode = 204;
}
