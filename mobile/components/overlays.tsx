import { useEffect, useId, useSyncExternalStore, type ReactNode } from 'react';
import { DialogHost } from './dialog';
import { shared } from './shared';
import { ToastHost } from './toast-host';

const layers = shared<string[]>([]);

/** Questions and toasts. A modal covers the root's, so each holds its own, and only the topmost draws them. */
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
      <ToastHost />
    </>
  );
}
