import { TRANSPORT_STATUS_LABELS, TRANSPORT_TYPE_LABELS } from '@yardline/domain/transport';
import { TRANSPORT_FLAG_LABELS } from '@yardline/domain/transport-flags';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { choicesByName, choicesOf, type Choice } from '@/components/choice';
import { DateBox } from '@/components/form/date-box';
import { Select } from '@/components/form/select';
import { FilterSheet } from '@/components/sheet';
import { space } from '@/constants/theme';
import { useLocations } from '@/features/directory/api';
import { useProfile } from '@/store/hooks';
import { useCarriers } from '../plan/use-carriers';
import type { BoardFilters } from './board-view';

const OUTCOME_LABELS = { on_time: 'Delivered on time', late: 'Delivered late', damaged: 'Carrier’s damage' };

interface FilterField {
  name: 'status' | 'flag' | 'outcome' | 'type' | 'location_id' | 'carrier_org_id';
  label: string;
  choices: Choice[];
}

export function useFilterFields(): FilterField[] {
  const locations = choicesByName(useLocations());
  const carriers = useCarriers();
  const filterFields: FilterField[] = [
    { name: 'status', label: 'Status', choices: choicesOf(TRANSPORT_STATUS_LABELS) },
    { name: 'flag', label: 'Flag', choices: choicesOf(TRANSPORT_FLAG_LABELS) },
    { name: 'outcome', label: 'Outcome', choices: choicesOf(OUTCOME_LABELS) },
    { name: 'type', label: 'Type', choices: choicesOf(TRANSPORT_TYPE_LABELS) },
  ];
  if (useProfile().role === 'external') return filterFields;
  return [
    ...filterFields,
    { name: 'location_id', label: 'Location', choices: locations },
    { name: 'carrier_org_id', label: 'Carrier', choices: carriers },
  ];
}

interface BoardFilterSheetProps {
  filters: BoardFilters;
  filterFields: FilterField[];
  onApply: (filters: BoardFilters) => void;
  onClose: () => void;
}

export function BoardFilterSheet({
  filters,
  filterFields,
  onApply,
  onClose,
}: BoardFilterSheetProps): ReactNode {
  const [draft, setDraft] = useState(filters);
  const set = (name: keyof BoardFilters) => (value: string | null) =>
    setDraft({ ...draft, [name]: value ?? undefined });
  const { from, to, carrier_org_id, without_carrier } = draft;
  const error = from && to && to < from ? 'This is before the first day' : undefined;
  const apply = (): void =>
    onApply({ ...draft, without_carrier: carrier_org_id ? undefined : without_carrier });
  return (
    <FilterSheet onClose={onClose} onClear={() => onApply({})} onApply={() => error ?? apply()}>
      <View style={styles.fields}>
        <DateBox
          clearable
          mode="date"
          label="First day"
          value={from}
          onChange={set('from')}
          style={styles.field}
        />
        <DateBox
          clearable
          mode="date"
          label="Last day"
          value={to}
          onChange={set('to')}
          error={error}
          style={styles.field}
        />
        {filterFields.map(({ name, label, choices }) => (
          <Select
            key={name}
            label={label}
            none={`Any ${label.toLowerCase()}`}
            choices={choices}
            value={draft[name]}
            onChange={set(name)}
            style={styles.field}
          />
        ))}
      </View>
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.card },
  field: { flexGrow: 1, flexBasis: 220 },
});
