import type { Transport } from '@yardline/domain/transport';
import { router } from 'expo-router';
import { hrefOf } from '@/constants/links';

export function openTransport({ id }: Pick<Transport, 'id'>): void {
  router.push(hrefOf('transport', id));
}
