import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { useAction } from '@/hooks/use-action';
import { toast } from '@/store/toast';
import { useRestoreVehicleMutation } from './api';

export function RestoreButton({
  id,
  grow,
  onRestored,
}: {
  id: string;
  grow?: boolean;
  onRestored?: () => void;
}): ReactNode {
  const [restoreVehicle] = useRestoreVehicleMutation();
  const [restore, busy] = useAction(async () => {
    await restoreVehicle(id).unwrap();
    toast.success('Vehicle restored');
    onRestored?.();
  });
  return (
    <Button
      needsConnection
      grow={grow}
      label="Restore vehicle"
      icon="arrow-undo"
      busy={busy}
      onPress={restore}
    />
  );
}
