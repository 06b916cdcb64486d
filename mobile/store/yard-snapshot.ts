import { yardAfterChanges, yardChangesSchema } from '@yardline/domain/snapshot-changes';
import { yardSchema, type Arrival, type Yard, type YardVehicle } from '@yardline/domain/yard';
import * as z from 'zod';
import { yardFile } from '@/platform/yard-file';
import { Snapshot } from './snapshot';
import { upgradeYard, type YardOf01 } from './yard-upgrade';

/** Checks only that this is our server's answer. Checking thousands of vehicles would freeze the screen. */
const vehicles = z.custom<YardVehicle[]>(Array.isArray);
const answerSchema = yardSchema.extend({ vehicles });
const changesSchema = yardChangesSchema.extend({ vehicles });

/** A car that has left the yard stays while a pickup brings it back. */
function yardWithout(yard: Yard, lostIds: string[]): Yard {
  const isKept = ({ transport_id }: Arrival): boolean => !lostIds.includes(transport_id);
  const [arrivals, upcoming] = [yard.arrivals.filter(isKept), yard.upcoming?.filter(isKept)];
  const expected = new Set([...arrivals, ...(upcoming ?? [])].map(({ vehicle_id }) => vehicle_id));
  const staying = yard.vehicles.filter(({ id }) => expected.has(id) || !lostIds.includes(id));
  return { ...yard, vehicles: staying, arrivals, upcoming, to_inspect: yard.to_inspect.filter(isKept) };
}

export const yardSnapshot = new Snapshot<Yard>({
  url: '/yard',
  file: yardFile,
  format: 2,
  parse: (answer, held) => {
    const changes = held && changesSchema.safeParse(answer).data;
    return changes ? yardAfterChanges(held, changes) : answerSchema.parse(answer);
  },
  without: yardWithout,
  upgrade: ({ format, yard }) => (format === 1 ? upgradeYard(yard as YardOf01) : undefined),
});
