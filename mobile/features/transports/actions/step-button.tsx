import { nextStep, TRANSPORT_ACTION_LABELS } from '@yardline/domain/transport-steps';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { useOnline, useProfile } from '@/store/hooks';
import type { ListedJob } from '../job';
import type { TransportActions } from './use-transport-actions';

const LABELS = { ...TRANSPORT_ACTION_LABELS, reassign: 'Assign' };
const SHORT_LABELS = { ...LABELS, load: 'Load', deliver: 'Deliver' };

export function useMainAction(job: ListedJob): ReturnType<typeof nextStep> | 'reassign' {
  const { status, flags, actions } = job;
  const [{ role }, online] = [useProfile(), useOnline()];
  // Confirming needs a connection, and must not keep a driver who has none from loading.
  if (!online && actions.includes('load')) return 'load';
  // A scheduled transport that has lost its carrier needs a new one before anyone can load it.
  const needsCarrier = status === 'scheduled' && flags.includes('no_carrier') && actions.includes('edit');
  return needsCarrier ? 'reassign' : nextStep(job, role);
}

interface StepButtonProps {
  /** Or a trip. */
  transport: ListedJob;
  actions: TransportActions;
  /** Fills its row, to be easy to hit with gloves on. */
  large?: boolean;
}

/** A job's next step. In a list it is filled only where the job waits for the user. */
export function StepButton({ transport, actions, large }: StepButtonProps): ReactNode {
  const action = useMainAction(transport);
  const online = useOnline();
  if (!action) return null;
  const isPlanning = action !== 'load' && action !== 'deliver';
  const button = {
    accessibilityLabel: `${LABELS[action]} ${transport.number}`,
    busy: actions.busyIds.includes(transport.id),
    onPress: () => actions.start(action, transport),
  };
  return large ? (
    <Button {...button} grow needsConnection={isPlanning} size="large" label={LABELS[action]} />
  ) : (
    // No "Needs a connection" here: a card has no room for it, and the offline banner says so.
    <Button
      {...button}
      variant={action === 'confirm' || transport.flags.includes('no_carrier') ? 'filled' : 'outlined'}
      disabled={isPlanning && !online}
      size="small"
      label={SHORT_LABELS[action]}
      style={styles.small}
    />
  );
}

const styles = StyleSheet.create({ small: { minWidth: 92 } });
