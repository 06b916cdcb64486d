import { VEHICLE_STATUS_LABELS } from '@yardline/domain/vehicle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { choicesByName, choicesOf } from '@/components/choice';
import { Toggle } from '@/components/form/options';
import { Select } from '@/components/form/select';
import { NumberBox } from '@/components/form/text-box';
import { Pill, PillRow } from '@/components/pill';
import { FilterSheet } from '@/components/sheet';
import { layout, space } from '@/constants/theme';
import { useLocations } from '@/features/directory/api';
import { useVehicleMakesQuery, type VehicleFilters } from '@/features/vehicles/api';
import { useMay } from '@/store/hooks';

const STATUSES = choicesOf(VEHICLE_STATUS_LABELS);

interface FiltersProps {
  filters: VehicleFilters;
  onChange: (filters: VehicleFilters) => void;
}

function yearError(year: number | undefined, earliest = 0): string | undefined {
  if (year === undefined) return undefined;
  if (!(year >= 1000)) return 'Enter a year';
  return year < earliest ? 'Is before the first year' : undefined;
}

function FleetFilterSheet({ filters, onChange, onClose }: FiltersProps & { onClose: () => void }): ReactNode {
  const [draft, setDraft] = useState(filters);
  const [tried, setTried] = useState(false);
  const locations = useLocations();
  const makes = useVehicleMakesQuery().data?.makes ?? [];
  const errors = { from: yearError(draft.year_from), to: yearError(draft.year_to, draft.year_from) };
  const set =
    <Name extends keyof VehicleFilters>(name: Name) =>
    (value: VehicleFilters[Name] | null): void =>
      setDraft({ ...draft, [name]: value ?? undefined });

  function apply(chosen: VehicleFilters): void {
    onChange(chosen);
    onClose();
  }

  return (
    <FilterSheet
      onClose={onClose}
      onClear={() => apply({})}
      onApply={() => (errors.from || errors.to ? setTried(true) : apply(draft))}
    >
      <Select
        label="Status"
        none="Any status"
        choices={STATUSES}
        value={draft.status}
        onChange={set('status')}
      />
      <Select
        label="Location"
        none="Any location"
        choices={choicesByName(locations)}
        value={draft.location_id}
        onChange={set('location_id')}
      />
      <Select
        label="Make"
        none="Any make"
        choices={makes.map((make) => ({ value: make, label: make }))}
        value={draft.make}
        onChange={set('make')}
      />
      <View style={styles.years}>
        <NumberBox
          label="Year from"
          maxLength={4}
          style={layout.fill}
          value={draft.year_from ?? null}
          onChange={set('year_from')}
          error={tried ? errors.from : undefined}
        />
        <NumberBox
          label="Year to"
          maxLength={4}
          style={layout.fill}
          value={draft.year_to ?? null}
          onChange={set('year_to')}
          error={tried ? errors.to : undefined}
        />
      </View>
      {useMay('administer') && (
        <Toggle
          label="Deleted vehicles"
          value={draft.deleted ?? false}
          onChange={(on) => set('deleted')(on || null)}
        />
      )}
    </FilterSheet>
  );
}

/** The Filter button, the filters in force, and the statuses as shortcuts. */
export function FleetFilters({ filters, onChange }: FiltersProps): ReactNode {
  const [sheetOpen, setSheetOpen] = useState(false);
  const locations = useLocations();
  const applied = {
    status: filters.status && VEHICLE_STATUS_LABELS[filters.status],
    location_id:
      filters.location_id && (locations.find(({ id }) => id === filters.location_id)?.name ?? 'Location'),
    make: filters.make,
    year_from: filters.year_from && `From ${filters.year_from}`,
    year_to: filters.year_to && `To ${filters.year_to}`,
    deleted: filters.deleted && 'Deleted',
  };
  return (
    <>
      <PillRow>
        <Pill icon="options-outline" label="Filter" onPress={() => setSheetOpen(true)} />
        {Object.entries(applied).map(([name, label]) =>
          label ? (
            <Pill
              key={name}
              removable
              label={label}
              onPress={() => onChange({ ...filters, [name]: undefined })}
            />
          ) : null,
        )}
        {!filters.status &&
          STATUSES.map(({ value, label }) => (
            <Pill key={value} label={label} onPress={() => onChange({ ...filters, status: value })} />
          ))}
      </PillRow>
      {sheetOpen && (
        <FleetFilterSheet filters={filters} onChange={onChange} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ years: { flexDirection: 'row', gap: space.md } });
