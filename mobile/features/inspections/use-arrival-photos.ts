import { arrivalPhotoIds } from '@yardline/domain/yard';
import { useMemo } from 'react';
import { useKeepSmallCopies } from '@/features/photos/small-copies';
import { useYard } from '@/features/yard/use-yard';
import { useMay } from '@/store/hooks';

/** Keeps the earlier photos of the expected cars on the device, to compare with at a gate that has no signal. */
export function useArrivalPhotos(): void {
  const { yard } = useYard();
  const inspects = useMay('inspect');
  useKeepSmallCopies(useMemo(() => (inspects ? yard && arrivalPhotoIds(yard) : []), [inspects, yard]));
}
