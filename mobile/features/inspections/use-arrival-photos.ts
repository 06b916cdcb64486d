import { arrivalPhotoIds } from '@yardline/domain/yard';
import { useMemo } from 'react';
import { useKeepSmallCopies } from '@/features/photos/small-copies';
import { useYard } from '@/features/yard/use-yard';
import { useMay } from '@/store/hooks';

/** Keeps the earlier photos of the expected cars on the device, to compare with at a gate that has no signal. */
export function useArrivalPhotos(): void {
  const { yard, ready } = useYard();
  const inspects = useMay('inspect');
  const ids = useMemo(() => (yard ? arrivalPhotoIds(yard) : []), [yard]);
  // A yard that was removed takes its photos with it. One that is still being read does not.
  useKeepSmallCopies(inspects && !ready ? null : ids);
}
