import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import type { Job } from '../job';
import { MainButton } from '../stop/stop-button';
import { useMainAction } from './step-button';
import type { TransportActions } from './use-transport-actions';

/** What is pinned at the bottom of a job's screen: its next step, with Decline beside Confirm. Null when it has none. */
export function usePinnedActions(job: Job, actions: TransportActions): ReactNode {
  const action = useMainAction(job);
  if (!action) return null;
  return (
    <>
      {action === 'confirm' && job.actions.includes('decline') && (
        <Button
          needsConnection
          size="large"
          variant="outlined"
          label="Decline"
          onPress={() => actions.start('decline', job)}
        />
      )}
      <MainButton job={job} actions={actions} />
    </>
  );
}
