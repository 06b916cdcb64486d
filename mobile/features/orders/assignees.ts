import { SUPPLIER_TYPES, type OrderFields } from '@yardline/domain/order';
import type { Organisation } from '@yardline/domain/organisation';
import { choicesByName, type Choice } from '@/components/choice';
import { useColleagues, usePartners } from '@/features/directory/api';

type Assignee = Pick<OrderFields, 'assignee_user_id' | 'assignee_org_id'>;

export function useSuppliers(): Organisation[] {
  return usePartners().filter((partner) => SUPPLIER_TYPES.some((type) => type === partner.type));
}

/** Colleagues and suppliers as one list of choices. `fieldsOf` turns a choice into the order's two fields. */
export function useAssignees(): { choices: Choice[]; fieldsOf: (id: string | null) => Assignee } {
  const colleagues = useColleagues();
  const suppliers = useSuppliers();
  return {
    choices: [
      ...choicesByName(colleagues),
      ...suppliers.map(({ id, name, type }) => ({ value: id, label: `${name} (${type})` })),
    ],
    fieldsOf: (id) =>
      colleagues.some((colleague) => colleague.id === id)
        ? { assignee_user_id: id, assignee_org_id: null }
        : { assignee_user_id: null, assignee_org_id: id },
  };
}
