import { IMPORT_FIELD_LABELS, type ImportField, type ImportJob } from '@yardline/domain/import';
import type { ReactNode } from 'react';
import { DetailRow, ListRow, Rows } from '@/components/rows';
import { Section } from '@/components/section';

const MILEAGE_LABELS = { km: 'Mileage, in km', miles: 'Mileage, miles to km' };

/** Which column fills which field, and which columns are left out. */
export function ImportColumns({ job: { columns, mileage_unit } }: { job: ImportJob }): ReactNode {
  const labelOf = (field: ImportField): string =>
    field === 'mileage_km' && mileage_unit ? MILEAGE_LABELS[mileage_unit] : IMPORT_FIELD_LABELS[field];
  const unknown = columns
    .filter(({ field, note }) => !field && !note)
    .map(({ header }) => header || '(no header)');
  return (
    <Section title="Columns">
      <Rows>
        {columns.map(
          ({ header, field }) => field && <DetailRow key={field} label={header} value={labelOf(field)} />,
        )}
        {columns.map(
          ({ header, note }, index) =>
            note && <ListRow key={index} title={`Ignored: ${header}`} subtitle={note} />,
        )}
        {unknown.length > 0 && <ListRow title="Ignored" subtitle={unknown.join(', ')} />}
      </Rows>
    </Section>
  );
}
