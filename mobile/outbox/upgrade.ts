type Stored = Record<string, unknown>;

/** The body of an inspection stays as it is: the server recognises a repeat by its content. */
function fromFormat1({ inspection, inspection_progress, ...entry }: Stored): Stored {
  if (entry.stage === 'draft') return { ...entry, format: 2, performed_at: null };
  return {
    ...entry,
    format: 2,
    record: inspection && { type: 'inspection', body: inspection },
    record_progress: inspection_progress,
    draft: null,
    remark: null,
  };
}

/** An entry of an earlier release in today's format. A draft's form is upgraded by the screen that opens it. */
export function upgradeEntry(stored: Stored): Stored {
  return stored.format === 1 ? fromFormat1(stored) : stored;
}
