import { jobChangesSchema, jobsAfterChanges } from '@yardline/domain/snapshot-changes';
import { jobsSchema, type Jobs } from '@yardline/domain/transport-handovers';
import { jobsFile } from '@/platform/yard-file';
import { Snapshot } from './snapshot';

export const jobsSnapshot = new Snapshot<Jobs>({
  url: '/jobs',
  file: jobsFile,
  format: 1,
  parse: (answer, held) => {
    const changes = held && jobChangesSchema.safeParse(answer).data;
    return changes ? jobsAfterChanges(held, changes) : jobsSchema.parse(answer);
  },
  without: (jobs, lostIds) => ({ ...jobs, items: jobs.items.filter(({ id }) => !lostIds.includes(id)) }),
});
