import type { ReactNode } from 'react';
import { Notice } from '@/components/notice';

/** What stands over a form's buttons. An error takes the place of a warning. */
export function pinnedNote(error: string | undefined, warning: string | false | undefined): ReactNode {
  if (error) return <Notice tone="danger" message={error} />;
  return warning && <Notice message={warning} />;
}
