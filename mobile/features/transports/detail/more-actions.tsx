import { isOpen, type Transport } from '@yardline/domain/transport';
import { handoverAt, TRANSPORT_ACTION_LABELS as LABELS } from '@yardline/domain/transport-steps';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { confirmOrStop } from '@/components/dialog';
import { goBack } from '@/components/header';
import type { IconName } from '@/components/icon';
import { useQueue } from '@/features/outbox/hooks';
import { useMay } from '@/store/hooks';
import { toast } from '@/store/toast';
import { ActionMenu, type MenuItem } from '../actions/action-menu';
import { useJobMenu } from '../actions/use-job-menu';
import type { ActionName } from '../actions/use-transport-actions';
import { useDeleteTransportMutation } from '../api';
import { problemHref, proofHref } from '../handover/handover';
import { UndoSheet } from './undo-sheet';

const link = (label: string, icon: IconName, href: Href, worksOffline = false): MenuItem => ({
  label,
  icon,
  worksOffline,
  onPress: () => router.push(href),
});

/** All that can be done with a transport besides its next step. */
export function MoreActions({
  transport,
  start,
}: {
  transport: Transport;
  start: (action: ActionName) => unknown;
}): ReactNode {
  const { id, number, type, status, actions, vehicle_id } = transport;
  const [mayBook, mayInspect] = [useMay('requestTransports'), useMay('inspect')];
  const [deleteTransport] = useDeleteTransportMutation();
  const { sharing, answers, cancel } = useJobMenu(transport, start);
  const handover = handoverAt(status);
  const [isUndoing, setUndoing] = useState(false);
  // The screen already shows a queued step, so the server would undo the one before it.
  const hasQueuedWork = useQueue().some(({ transport_id }) => transport_id === id);

  async function remove(): Promise<void> {
    const unsettled = transport.flags.includes('damage') ? 'Its damage is not settled yet. ' : '';
    const message = `${unsettled}It leaves every list, with its timeline and proofs.`;
    await confirmOrStop({ title: `Delete ${number}?`, message, confirmLabel: 'Delete', danger: true });
    await deleteTransport(id).unwrap();
    toast.success(`${number} deleted`);
    goBack('/planning');
  }

  return (
    <>
      <ActionMenu
        title={number}
        items={[
          actions.includes('report_problem') &&
            link(LABELS.report_problem, 'warning-outline', problemHref(transport), true),
          handover !== undefined &&
            actions.includes('add_proof') &&
            link(LABELS.add_proof, 'camera-outline', proofHref(transport, handover), true),
          mayInspect &&
            type === 'pickup' &&
            isOpen(status) &&
            link(
              'Inspect on arrival',
              'clipboard-outline',
              `/inspect?vehicle=${vehicle_id}&transport=${id}`,
              true,
            ),
          actions.includes('edit') && link(LABELS.edit, 'create-outline', `/transports/${id}/edit`),
          ...sharing,
          ...answers,
          mayBook && link('Duplicate', 'copy-outline', `/transports/new?copy=${id}`),
          mayBook && link('Book return trip', 'return-down-back', `/transports/new?back=${id}`),
          !hasQueuedWork &&
            actions.includes('undo') && {
              label: LABELS.undo,
              icon: 'arrow-undo-outline',
              onPress: () => setUndoing(true),
            },
          ...cancel,
          actions.includes('delete') && {
            label: LABELS.delete,
            icon: 'trash-outline',
            danger: true,
            onPress: remove,
          },
        ]}
      />
      {isUndoing && <UndoSheet transport={transport} onClose={() => setUndoing(false)} />}
    </>
  );
}
