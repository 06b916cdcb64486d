import { statusMessage } from '@yardline/domain/status-message';
import type { Transport } from '@yardline/domain/transport';
import { shareText } from '@/platform/share';
import { downloadAndShare } from '@/store/download';
import { useProfile } from '@/store/hooks';
import { toast } from '@/store/toast';
import { carsOf, isTrip, nounOf, type Job } from '../job';
import type { MenuItem } from './action-menu';
import type { ActionName } from './use-transport-actions';

export async function shareStatus(cars: Transport[]): Promise<void> {
  const outcome = await shareText(statusMessage(cars));
  if (outcome === 'copied') toast.success('Status copied. Paste it into your message.');
}

type Items = (MenuItem | false)[];

/** The menu items that a transport and a trip both have. */
export function useJobMenu(
  job: Job,
  start: (action: ActionName) => unknown,
): Record<'sharing' | 'answers' | 'cancel', Items> {
  const { id, number, actions, carrier_name } = job;
  const { role } = useProfile();
  const isCarrier = role === 'external';
  const noun = nounOf(job);
  const declineLabel =
    isCarrier || role === 'employee' ? 'Decline' : `${carrier_name ? 'Carrier' : 'Driver'} declined`;
  return {
    sharing: [
      {
        label: 'Share status',
        icon: 'chatbox-ellipses-outline',
        worksOffline: true,
        staysOpen: true,
        onPress: () => shareStatus(carsOf(job)),
      },
      {
        label: `Share ${noun} note`,
        icon: 'document-text-outline',
        staysOpen: true,
        onPress: () =>
          downloadAndShare(
            `/${isTrip(job) ? 'trips' : 'transports'}/${id}/report`,
            `${number}.pdf`,
            'application/pdf',
          ),
      },
    ],
    answers: [
      !isCarrier &&
        actions.includes('confirm') && {
          label: `Confirm for ${carrier_name}`,
          icon: 'checkmark',
          onPress: () => start('confirm'),
        },
      actions.includes('decline') && { label: declineLabel, icon: 'close', onPress: () => start('decline') },
    ],
    cancel: [
      actions.includes('cancel') && {
        label: `Cancel ${noun}`,
        icon: 'close-circle-outline',
        danger: true,
        onPress: () => start('cancel'),
      },
    ],
  };
}
