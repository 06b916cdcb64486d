import type { Transport } from '@yardline/domain/transport';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { useEditTransportMutation, usePostToTransportMutation } from '../api';
import { problemHref } from '../handover/handover';
import { HandoverSheet } from '../handover/handover-sheet';
import { DriverSheet, ReassignSheet, RescheduleSheet, ScheduleSheet } from './edit-sheets';
import { CancelSheet, CommentSheet, DeclineSheet, ResolveSheet } from './note-sheets';
import type { ActionSheetProps } from './transport-summary';

const SHEETS = {
  schedule: ScheduleSheet,
  reassign: ReassignSheet,
  reschedule: RescheduleSheet,
  set_driver: DriverSheet,
  load: (props: ActionSheetProps): ReactNode => <HandoverSheet {...props} handover="loading" />,
  deliver: (props: ActionSheetProps): ReactNode => <HandoverSheet {...props} handover="delivery" />,
  comment: CommentSheet,
  resolve_problem: ResolveSheet,
  decline: DeclineSheet,
  cancel: CancelSheet,
};
type SheetName = keyof typeof SHEETS;

export type ActionName = SheetName | 'confirm' | 'report_problem';

export interface TransportActions {
  start: (action: ActionName, transport: Transport) => Promise<void>;
  /** The transports with a one-tap step under way. */
  busyIds: string[];
  /** Render this once, outside any list: a recycled row would hand an open sheet to another transport. */
  sheet: ReactNode;
}

export function useTransportActions(onDeclined?: () => void): TransportActions {
  const [open, setOpen] = useState<{ name: SheetName; transport: Transport }>();
  const [busyIds, setBusyIds] = useState<string[]>([]);
  const [edit] = useEditTransportMutation();
  const [post] = usePostToTransportMutation();

  async function runWithoutSheet(
    { id, number }: Transport,
    done: string,
    call: Promise<unknown>,
  ): Promise<void> {
    setBusyIds((ids) => [...ids, id]);
    try {
      await call;
      toast.success(`${number} ${done}`);
    } catch (error) {
      const isStale = failureOf(error).code === 'stale_version';
      toast.error(isStale ? `${number} has just been changed. Check it, then try again.` : error);
    } finally {
      setBusyIds((ids) => ids.filter((other) => other !== id));
    }
  }

  async function start(action: ActionName, transport: Transport): Promise<void> {
    const { id, version, flags } = transport;
    if (action === 'report_problem') return router.push(problemHref(transport));
    if (action === 'confirm') {
      return runWithoutSheet(
        transport,
        'confirmed',
        post({ id, path: 'confirm', body: { version } }).unwrap(),
      );
    }
    if (action === 'schedule' && !flags.includes('no_carrier')) {
      return runWithoutSheet(transport, 'scheduled', edit({ id, version, status: 'scheduled' }).unwrap());
    }
    setOpen({ name: action, transport });
  }

  const OpenSheet = open && SHEETS[open.name];
  const sheet = OpenSheet && (
    <OpenSheet transport={open.transport} onClose={() => setOpen(undefined)} onDeclined={onDeclined} />
  );
  return { start, busyIds, sheet };
}
