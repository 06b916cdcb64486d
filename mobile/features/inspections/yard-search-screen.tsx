import { skipToken } from '@reduxjs/toolkit/query';
import { HANDOVER_LABELS, type InspectionKind } from '@yardline/domain/handover';
import type { YardVehicle } from '@yardline/domain/yard';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { EmptyState, Spinner } from '@/components/states';
import { useVehiclesInfiniteQuery } from '@/features/vehicles/api';
import { FoundVehicle } from '@/features/vehicles/found-vehicle';
import { searchVehicles } from '@/features/yard/search';
import { useDeviceList } from '@/features/yard/use-device-list';
import { useYard } from '@/features/yard/use-yard';
import { YardNotices } from '@/features/yard/yard-notices';
import { itemsOf } from '@/store/api';
import { useOnline } from '@/store/hooks';

type Listed = Omit<YardVehicle, 'last_inspection' | 'condition'>;

function NothingFound({ hasYard, isSearch }: { hasYard: boolean; isSearch: boolean }): ReactNode {
  if (!useOnline() && !hasYard) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="The yard is not on this device yet"
        message="Connect once, and it stays available without a signal."
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={isSearch ? 'No vehicle matches' : 'No vehicles at your locations'}
      message={isSearch ? 'Try fewer letters, or the end of the VIN.' : undefined}
    >
      <Button needsConnection size="small" label="Add vehicle" onPress={() => router.push('/vehicles/new')} />
    </EmptyState>
  );
}

/** Finds the vehicle to inspect: on the device, and on the server when the device may not have it. */
export function YardSearchScreen({ kind }: { kind: InspectionKind | undefined }): ReactNode {
  const [q, setQ] = useState('');
  const { yard, ready } = useYard();
  const online = useOnline();
  const onDevice = useMemo(() => searchVehicles(yard?.vehicles ?? [], q), [yard, q]);
  const asksServer = online && (!yard || (q !== '' && (yard.truncated || onDevice.length === 0)));
  const { currentData, isFetching } = useVehiclesInfiniteQuery(asksServer ? { q } : skipToken);
  const found = useMemo((): Listed[] => {
    const more = itemsOf(currentData).filter(({ id }) => !onDevice.some((vehicle) => vehicle.id === id));
    return [...onDevice, ...more];
  }, [onDevice, currentData]);
  const list = useDeviceList(found);

  return (
    <Screen
      narrow
      scroll={false}
      title={`${kind ? HANDOVER_LABELS[kind] : 'Inspect'} a vehicle`}
      top={
        <>
          <SearchBox autoFocus placeholder="Plate, VIN, make or model" onSearch={setQ} />
          <YardNotices />
        </>
      }
    >
      <PagedList
        query={list}
        search={q}
        renderItem={(vehicle) => (
          <FoundVehicle
            vehicle={vehicle}
            onPress={() => router.replace({ pathname: '/inspect', params: { vehicle: vehicle.id, kind } })}
          />
        )}
        empty={isFetching || !ready ? <Spinner /> : <NothingFound hasYard={!!yard} isSearch={q !== ''} />}
      />
    </Screen>
  );
}
