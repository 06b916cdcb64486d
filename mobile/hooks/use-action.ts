import { useRef, useState } from 'react';
import { CancelledByUser } from '@/components/dialog';
import { toast } from '@/store/toast';

/** Runs a button's work once at a time, and shows its failure. Gives `[run, busy]`. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure: (error: unknown) => void = toast.error,
): [(...args: Args) => Promise<void>, boolean] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      if (!(error instanceof CancelledByUser)) onFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [run, busy];
}
