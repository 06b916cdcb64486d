import { TRANSPORT_STATUS_LABELS, TRANSPORT_TYPE_LABELS } from '@yardline/domain/transport';
import { useState, type ReactNode } from 'react';
import { choicesByName, choicesOf, type Choice } from '@/components/choice';
import { DateBox } from '@/components/form/date-box';
import { Select } from '@/components/form/select';
import { FilterSheet } from '@/components/sheet';
import { useLocations } from '@/features/directory/api';
import { useProfile } from '@/store/hooks';
import { useCarriers } from '../plan/use-carriers';
import type { BoardFilters } from './board-view';

interface FilterField {
  name: Exclude<keyof BoardFilters, 'day'>;
  label: string;
  choices: Choice[];
}

export function useFilterFields(): FilterField[] {
  const locations = choicesByName(useLocations());
  const carriers = useCarriers();
  const filterFields: FilterField[] = [
    { name: 'status', label: 'Status', choices: choicesOf(TRANSPORT_STATUS_LABELS) },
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
  return (
    <FilterSheet onClose={onClose} onClear={() => onApply({})} onApply={() => onApply(draft)}>
      <DateBox clearable mode="date" label="Day" value={draft.day} onChange={set('day')} />
      {filterFields.map(({ name, label, choices }) => (
        <Select
          key={name}
          label={label}
          none={`Any ${label.toLowerCase()}`}
          choices={choices}
          value={draft[name]}
          onChange={set(name)}
        />
      ))}
    </FilterSheet>
  );
}
