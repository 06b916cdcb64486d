import type { ReactNode } from 'react';
import { Notice } from '@/components/notice';
import { plural } from '@/format/numbers';
import { useYard } from './use-yard';

/** Warns when the yard on this device is incomplete or could not be stored. */
export function YardNotices(): ReactNode {
  const { yard, unsaved } = useYard();
  return (
    <>
      {yard?.truncated && (
        <Notice
          message={`This device holds ${plural(yard.vehicles.length, 'vehicle')}. Finding the others needs a connection.`}
        />
      )}
      {unsaved && <Notice message="The yard could not be stored for offline use. Free some space." />}
    </>
  );
}
