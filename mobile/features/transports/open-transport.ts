import type { Transport } from '@yardline/domain/transport';
import { router } from 'expo-router';
import { hrefOf } from '@/constants/links';
import { nounOf, type ListedJob } from './job';

export function openTransport({ id }: Pick<Transport, 'id'>): void {
  router.push(hrefOf('transport', id));
}

export function openJob(job: ListedJob): void {
  router.push(hrefOf(nounOf(job), job.id));
}
