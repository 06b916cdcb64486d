/** What a user may do since 0.2, by the record that offers it. Each comes last among that user's actions. */
function newActionsOn(record: any, orgId: string): string[] {
  if (record.status === 'submitted' && record.supplier_org_id === orgId) return ['withdraw'];
  if (record.status === 'paid' && record.issuer_org_id === orgId) return ['mark_unpaid'];
  return [];
}

/** A deliberate change: a stored answer, with the actions that its quotes and invoices have gained for this reader. */
export function withNewActions(answer: object, orgId: string) {
  return JSON.parse(JSON.stringify(answer), (_, value) =>
    value?.actions ? { ...value, actions: [...value.actions, ...newActionsOn(value, orgId)] } : value,
  );
}
