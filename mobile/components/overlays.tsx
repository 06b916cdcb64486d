import { useEffect, useId, useSyncExternalStore, type ReactNode } from 'react';
import { toast } from '@/store/toast';
import { DialogHost, dismissQuestion } from './dialog';
import { observable } from './observable';
import { ToastHost } from './toast-host';

const layers = observable<string[]>([]);

/** At a sign-out: they are about the user who has left. */
export function closeOverlays(): void {
  dismissQuestion();
  toast.hide();
}

/** Dialogs and toasts. A modal hides those of the screen below, so each has its own. Only the top one draws. */
export function Overlays(): ReactNode {
  const id = useId();
  const isTopmost = useSyncExternalStore(layers.subscribe, () => layers.get().at(-1) === id);
  useEffect(() => {
    layers.set([...layers.get(), id]);
    return () => layers.set(layers.get().filter((layer) => layer !== id));
  }, [id]);
  if (!isTopmost) return null;
  return (
    <>
      <DialogHost />
      <ToastHost isOverModal={layers.get().length > 1} />
    </>
  );
}
