import type { Role } from '@yardline/domain/permissions';
import type { Transport } from '@yardline/domain/transport';
import { nextStep, TRANSPORT_ACTION_LABELS } from '@yardline/domain/transport-steps';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { useOnline, useProfile } from '@/store/hooks';
import type { TransportActions } from './use-transport-actions';

const LABELS = { ...TRANSPORT_ACTION_LABELS, reassign: 'Assign' };
const SHORT_LABELS = { ...LABELS, load: 'Loaded', deliver: 'Delivered' };

/** A scheduled transport that has lost its carrier needs a new one before anyone can load it. */
export function mainAction(transport: Transport, role: Role): ReturnType<typeof nextStep> | 'reassign' {
  const { status, flags, actions } = transport;
  const needsCarrier = status === 'scheduled' && flags.includes('no_carrier') && actions.includes('edit');
  return needsCarrier ? 'reassign' : nextStep(transport, role);
}

interface StepButtonProps {
  transport: Transport;
  actions: TransportActions;
  /** Fills its row, to be easy to hit with gloves on. */
  large?: boolean;
}

export function StepButton({ transport, actions, large }: StepButtonProps): ReactNode {
  const action = mainAction(transport, useProfile().role);
  const online = useOnline();
  if (!action) return null;
  const button = {
    accessibilityLabel: `${LABELS[action]} ${transport.number}`,
    busy: actions.busyIds.includes(transport.id),
    onPress: () => actions.start(action, transport),
  };
  return large ? (
    <Button {...button} grow needsConnection size="large" label={LABELS[action]} />
  ) : (
    // No "Needs a connection" here: a card has no room for it, and the offline banner says so.
    <Button {...button} disabled={!online} size="small" label={SHORT_LABELS[action]} style={styles.small} />
  );
}

const styles = StyleSheet.create({ small: { minWidth: 92 } });
