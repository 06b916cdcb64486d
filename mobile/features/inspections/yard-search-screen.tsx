import { skipToken } from '@reduxjs/toolkit/query';
import { HANDOVER_LABELS, type InspectionKind } from '@yardline/domain/handover';
import type { YardVehicle } from '@yardline/domain/yard';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { Spinner } from '@/components/states';
import { space } from '@/constants/theme';
import { useVehiclesInfiniteQuery } from '@/features/vehicles/api';
import { FoundVehicle } from '@/features/vehicles/found-vehicle';
import { searchVehicles } from '@/features/yard/search';
import { useDeviceList } from '@/features/yard/use-device-list';
import { useYard } from '@/features/yard/use-yard';
import { YardNotices } from '@/features/yard/yard-notices';
import { itemsOf } from '@/store/api';
import { useOnline } from '@/store/hooks';
import { startInspection, WalkInOffer } from './walk-in-offer';

type Listed = Omit<YardVehicle, 'last_inspection' | 'condition'>;

function NothingFound({ q, kind }: { q: string; kind: InspectionKind | undefined }): ReactNode {
  const [online, { yard }] = [useOnline(), useYard()];
  const reason = q === '' ? 'No vehicles at your locations' : 'No vehicle matches';
  return (
    <View style={styles.nothing}>
      <Notice
        tone="neutral"
        icon="search"
        message={online || yard ? reason : 'The yard is not on this device yet'}
      />
      <WalkInOffer key={q} searched={q} kind={kind} />
    </View>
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
  // A device that holds the whole yard offers the walk-in at once: a weak signal must not hold up the gate.
  const isUndecided = !ready || (isFetching && !currentData && (!yard || yard.truncated));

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
          <FoundVehicle vehicle={vehicle} onPress={() => startInspection(vehicle.id, kind)} />
        )}
        empty={isUndecided ? <Spinner /> : <NothingFound q={q} kind={kind} />}
      />
    </Screen>
  );
}

// The padding is that of a list's cell, so that the offer lines up with the search box.
const styles = StyleSheet.create({ nothing: { gap: space.md, padding: space.md / 2 } });
