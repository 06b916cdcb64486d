import { yardSchema, type Yard, type YardVehicle } from '@yardline/domain/yard';
import * as z from 'zod';
import { yardFile } from '@/platform/yard-file';
import { Snapshot } from './snapshot';
import { upgradeYard, type YardOf01 } from './yard-upgrade';

/** Checks only that this is our server's answer. Checking thousands of vehicles would freeze the screen. */
const answerSchema = yardSchema.extend({ vehicles: z.custom<YardVehicle[]>(Array.isArray) });

export const yardSnapshot = new Snapshot<Yard>({
  url: '/yard',
  file: yardFile,
  format: 2,
  parse: (answer) => answerSchema.parse(answer),
  upgrade: ({ format, yard }) => (format === 1 ? upgradeYard(yard as YardOf01) : undefined),
});
