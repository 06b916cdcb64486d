import { useEffect, useRef } from 'react';
import type { DraftHandle } from '@/features/outbox/use-draft';
import { answersOf, type Answers } from './answers';

/**
 * Keeps these values in the draft, once there is one. It also stores a draft of release 0.1 in today's shape at
 * once, which binds its signature to the photos that it has now.
 */
export function useKeepInDraft(
  { stored, form, change }: DraftHandle<Answers>,
  values: Partial<Answers>,
): void {
  const differs = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(form[name as keyof Answers]) !== JSON.stringify(value);
  const isOutdated = stored !== undefined && Object.entries(values).some(differs);
  const needsUpgrade = stored !== undefined && !answersOf(stored);
  const hasUpgraded = useRef(false);
  useEffect(() => {
    if (!isOutdated && (!needsUpgrade || hasUpgraded.current)) return;
    hasUpgraded.current = true;
    change(values);
  });
}
