import { isOpen, type Transport, type TransportAction } from '@yardline/domain/transport';
import { handoverAt, TRANSPORT_ACTION_LABELS } from '@yardline/domain/transport-steps';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { confirm } from '@/components/dialog';
import { goBack } from '@/components/header';
import type { IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { layout } from '@/constants/theme';
import { useQueue } from '@/features/outbox/hooks';
import { useAction } from '@/hooks/use-action';
import { downloadAndShare } from '@/store/download';
import { useMay, useOnline, useProfile } from '@/store/hooks';
import { toast } from '@/store/toast';
import type { ActionName } from '../actions/use-transport-actions';
import { useDeleteTransportMutation } from '../api';
import { proofHref } from '../handover/handover';
import { UndoSheet } from './undo-sheet';

/** All that can be done besides the next step. */
export function MoreActions({
  transport,
  start,
}: {
  transport: Transport;
  start: (action: ActionName) => unknown;
}): ReactNode {
  const { id, number, type, status, actions, vehicle_id, carrier_name } = transport;
  const online = useOnline();
  const isCarrier = useProfile().role === 'external';
  const [mayBook, mayInspect] = [useMay('requestTransports'), useMay('inspect')];
  const [deleteTransport] = useDeleteTransportMutation();
  const handover = handoverAt(status);
  const [isUndoing, setUndoing] = useState(false);
  // The screen already shows a queued step, so the server would undo the one before it.
  const hasQueuedWork = useQueue().some(({ transport_id }) => transport_id === id);

  const [share, sharing] = useAction(() =>
    downloadAndShare(`/transports/${id}/report`, `${number}.pdf`, 'application/pdf'),
  );
  const [remove] = useAction(async () => {
    const message = 'It leaves every list, with its timeline and proofs.';
    if (!(await confirm({ title: `Delete ${number}?`, message, confirmLabel: 'Delete', danger: true })))
      return;
    await deleteTransport(id).unwrap();
    toast.success(`${number} deleted`);
    goBack('/planning');
  });

  const pill = (label: string, icon: IconName, onPress: () => unknown, disabled = !online): ReactNode => (
    <Pill label={label} icon={icon} onPress={onPress} disabled={disabled} />
  );
  const offer = (
    action: TransportAction,
    icon: IconName,
    onPress: () => unknown,
    label = TRANSPORT_ACTION_LABELS[action],
  ): ReactNode => actions.includes(action) && pill(label, icon, onPress);

  return (
    <View style={layout.wrap}>
      {actions.includes('report_problem') &&
        pill(TRANSPORT_ACTION_LABELS.report_problem, 'warning-outline', () => start('report_problem'), false)}
      {offer('comment', 'chatbubble-outline', () => start('comment'))}
      {handover &&
        actions.includes('add_proof') &&
        pill(
          TRANSPORT_ACTION_LABELS.add_proof,
          'camera-outline',
          () => router.push(proofHref(transport, handover)),
          false,
        )}
      {mayInspect &&
        type === 'pickup' &&
        isOpen(status) &&
        pill(
          'Inspect on arrival',
          'clipboard-outline',
          () => router.push(`/inspect?vehicle=${vehicle_id}&transport=${id}`),
          false,
        )}
      {!isCarrier && offer('confirm', 'checkmark', () => start('confirm'), `Confirm for ${carrier_name}`)}
      {!isCarrier && offer('decline', 'close', () => start('decline'), 'Carrier declined')}
      {isCarrier && !actions.includes('confirm') && offer('decline', 'close', () => start('decline'))}
      {pill(sharing ? 'Preparing…' : 'Share note', 'share-outline', share, !online || sharing)}
      {mayBook && pill('Duplicate', 'copy-outline', () => router.push(`/transports/new?copy=${id}`))}
      {mayBook &&
        pill('Book return trip', 'return-down-back', () => router.push(`/transports/new?back=${id}`))}
      {!hasQueuedWork && offer('undo', 'arrow-undo-outline', () => setUndoing(true))}
      {offer('cancel', 'close-circle-outline', () => start('cancel'))}
      {offer('delete', 'trash-outline', remove)}
      {isUndoing && <UndoSheet transport={transport} onClose={() => setUndoing(false)} />}
    </View>
  );
}
