import type { YardVehicle } from '@yardline/domain/yard';
import { useMemo } from 'react';
import type { PagedResult } from '@/components/paged-list';
import type { VehicleFilters } from '@/features/vehicles/api';
import { searchVehicles } from '@/features/yard/search';
import { useDeviceList } from '@/features/yard/use-device-list';
import { useYard } from '@/features/yard/use-yard';
import { useOnline } from '@/store/hooks';

const OFFLINE_FILTERS = ['status', 'location_id', 'make'] as const;

/** The fleet from the snapshot. Null online, with no snapshot, or for a filter that it cannot answer. */
export function useOfflineFleet(q: string, filters: VehicleFilters): PagedResult<YardVehicle> | null {
  const online = useOnline();
  const { yard } = useYard();
  const found = useMemo(() => {
    const applied = OFFLINE_FILTERS.filter((name) => filters[name] !== undefined);
    const asked = Object.values(filters).filter((value) => value !== undefined);
    if (online || !yard || asked.length > applied.length) return null;
    return searchVehicles(yard.vehicles, q).filter((vehicle) =>
      applied.every((name) => vehicle[name] === filters[name]),
    );
  }, [online, yard, q, filters]);
  const list = useDeviceList(found ?? []);
  return found && list;
}
