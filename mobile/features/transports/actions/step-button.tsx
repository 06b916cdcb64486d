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
export function mainDeed(transport: Transport, role: Role): ReturnType<typeof nextStep> | 'reassign' {
  const { status, flags, actions } = transport;
  const isStranded = status === 'scheduled' && flags.includes('no_carrier') && actions.includes('edit');
  return isStranded ? 'reassign' : nextStep(transport, role);
}

interface StepButtonProps {
  transport: Transport;
  actions: TransportActions;
  /** Fills its row, for a gloved thumb. */
  large?: boolean;
}

export function StepButton({ transport, actions, large }: StepButtonProps): ReactNode {
  const deed = mainDeed(transport, useProfile().role);
  const online = useOnline();
  if (!deed) return null;
  const button = {
    accessibilityLabel: `${LABELS[deed]} ${transport.number}`,
    busy: actions.busyIds.includes(transport.id),
    onPress: () => actions.start(deed, transport),
  };
  return large ? (
    <Button {...button} grow needsConnection size="large" label={LABELS[deed]} />
  ) : (
    // The banner gives the reason once, where forty cards have no room for it.
    <Button {...button} disabled={!online} size="small" label={SHORT_LABELS[deed]} style={styles.small} />
  );
}

const styles = StyleSheet.create({ small: { minWidth: 92 } });
