import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, FloatingAddButton, IconButton } from '@/components/button';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { EmptyState } from '@/components/states';
import { color, layout, size } from '@/constants/theme';
import { useVehiclesInfiniteQuery, type VehicleFilters } from '@/features/vehicles/api';
import { YardNotices } from '@/features/yard/yard-notices';
import { useMay, useProfile } from '@/store/hooks';
import { FleetFilters } from './fleet-filters';
import { TickedBar } from './ticked-bar';
import { useOfflineFleet } from './use-offline-fleet';
import { VehicleTile, type TileVehicle } from './vehicle-tile';

const TILE_WIDTH = 220;

const addVehicle = (): void => router.push('/vehicles/new');

function EmptyFleet(): ReactNode {
  const { role, location_ids } = useProfile();
  const mayImport = useMay('administer');
  if (role === 'external')
    return <EmptyState icon="lock-closed-outline" title="Only its owner sees a fleet" />;
  if (role === 'employee' && location_ids.length === 0) {
    return (
      <EmptyState
        icon="location-outline"
        title="You have no location yet"
        message="Ask an admin to add you to one. Its vehicles then appear here."
      />
    );
  }
  return (
    <EmptyState icon="car-sport-outline" title="No vehicles yet — add or import">
      <View style={layout.row}>
        <Button needsConnection size="small" label="Add" onPress={addVehicle} />
        {mayImport && (
          <Button
            needsConnection
            size="small"
            variant="outlined"
            label="Import"
            onPress={() => router.push('/data')}
          />
        )}
      </View>
    </EmptyState>
  );
}

export function FleetScreen(): ReactNode {
  const [q, setQ] = useState('');
  const [filters, setFilters] = useState<VehicleFilters>({});
  const vehicles = useVehiclesInfiniteQuery({ ...filters, q });
  const onDevice = useOfflineFleet(q, filters);
  const width = Math.min(useWindowDimensions().width, size.page);
  const isFiltered = q !== '' || Object.values(filters).some((value) => value !== undefined);
  const mayBook = useMay('requestTransports');
  // Ticks stay when the search changes, so that a load can be picked plate by plate.
  const [ticked, setTicked] = useState<string[]>();
  const toggle = (id: string): void =>
    setTicked((ids = []) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  return (
    <Screen
      title="Fleet"
      tools={
        mayBook &&
        !ticked && (
          <IconButton
            icon="checkbox-outline"
            label="Select cars to book"
            tint={color.text}
            onPress={() => setTicked([])}
          />
        )
      }
      actions={ticked && <TickedBar ids={ticked} onDone={() => setTicked(undefined)} />}
      scroll={false}
      top={
        <>
          <SearchBox placeholder="Plate, VIN, make or model" onSearch={setQ} />
          <FleetFilters filters={filters} onChange={setFilters} />
          {onDevice && <YardNotices />}
        </>
      }
    >
      <PagedList<TileVehicle>
        query={onDevice && (q !== '' || !vehicles.currentData) ? onDevice : vehicles}
        search={q}
        columns={Math.max(2, Math.floor(width / TILE_WIDTH))}
        renderItem={(vehicle) => (
          <VehicleTile
            vehicle={vehicle}
            ticked={ticked?.includes(vehicle.id)}
            onTick={mayBook && !vehicle.deleted_at ? () => toggle(vehicle.id) : undefined}
          />
        )}
        empty={
          isFiltered ? (
            <EmptyState
              icon="search"
              title="No vehicle matches"
              message="Try fewer letters, or take a filter off."
            />
          ) : (
            <EmptyFleet />
          )
        }
      />
      {useMay('editVehicles') && !ticked && <FloatingAddButton label="Add vehicle" onPress={addVehicle} />}
    </Screen>
  );
}
