import type { BoardRow } from '@yardline/domain/planning';
import { remedyOf, type Remedy } from '@yardline/domain/transport-remedy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { useMay, useOnline } from '@/store/hooks';
import { serverNow } from '@/store/store';
import { StepButton } from '../actions/step-button';
import type { TransportActions } from '../actions/use-transport-actions';
import { openTransport } from '../open-transport';

const LABELS: Record<Remedy, string> = {
  resolve_problem: 'Resolve',
  review: 'Review',
  schedule: 'Schedule',
  reassign: 'Assign',
  reschedule: 'Reschedule',
  set_driver: 'Set ETA',
  confirm: 'Confirm',
};

interface RowActionProps {
  row: Pick<BoardRow, 'transport' | 'trip'>;
  actions: TransportActions;
}

/** For a planner, what mends the row's worst flag. Otherwise its next step. */
export function RowAction({ row: { trip, transport }, actions }: RowActionProps): ReactNode {
  const [isPlanner, online] = [useMay('planTransports'), useOnline()];
  const [job, car] = [trip ?? transport, trip?.flagged ?? transport];
  const remedy = online && isPlanner ? remedyOf(car, serverNow()) : undefined;
  if (!remedy) return <StepButton transport={job} actions={actions} />;
  return (
    <Button
      size="small"
      // Confirming is the carrier's to do. A planner does it only after a call.
      variant={remedy === 'confirm' ? 'outlined' : 'filled'}
      label={LABELS[remedy]}
      accessibilityLabel={`${LABELS[remedy]} ${job.number}`}
      busy={actions.busyIds.includes(job.id)}
      onPress={() =>
        remedy === 'review'
          ? openTransport(car)
          : actions.start(remedy, remedy === 'resolve_problem' ? car : job)
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 92 } });
