import { columnLetter, IMPORT_FIELD_LABELS } from '@yardline/domain/import';
import type { ImportColumn, ImportField, ImportJob } from '@yardline/domain/import';
import type { ReactNode } from 'react';
import { Notice } from '@/components/notice';
import { DetailRow, ListRow, Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { someOf } from './some-of';

const MILEAGE_LABELS = { km: 'Mileage, in km', miles: 'Mileage, miles to km' };

type NamedColumn = ImportColumn & { index: number; name: string };

/** Without the nameless, empty columns that a spreadsheet leaves at the right. */
export function filledColumns({ columns }: ImportJob): NamedColumn[] {
  return columns
    .map((column, index) => ({ ...column, index, name: column.header || `Column ${columnLetter(index)}` }))
    .filter(({ header, example }) => header || example);
}

/** Those that looked like one of ours come first. */
function ignoredNames(job: ImportJob): string[] {
  const ignored = filledColumns(job).filter(({ field }) => !field);
  return [...ignored.filter(({ note }) => note), ...ignored.filter(({ note }) => !note)].map(
    ({ name }) => name,
  );
}

export function IgnoredColumns({ job }: { job: ImportJob }): ReactNode {
  const names = ignoredNames(job);
  return names.length > 0 && <Notice icon="eye-off-outline" message={`Ignored: ${someOf(names, 4)}`} />;
}

/** What was assumed about a column, or why it is ignored. */
export function ColumnNotes({ job }: { job: ImportJob }): ReactNode {
  return filledColumns(job).map(
    ({ index, name, field, note }) =>
      note && (
        <Notice
          key={index}
          icon="information-circle"
          message={`${name}${field ? ':' : ' is ignored.'} ${note}`}
        />
      ),
  );
}

/** Which column fills which field, and which columns are left out. */
export function ImportColumns({ job }: { job: ImportJob }): ReactNode {
  const labelOf = (field: ImportField): string =>
    field === 'mileage_km' && job.mileage_unit
      ? MILEAGE_LABELS[job.mileage_unit]
      : IMPORT_FIELD_LABELS[field];
  const ignored = ignoredNames(job);
  return (
    <Section title="Columns">
      <Rows>
        {filledColumns(job).map(
          ({ name, field }) => field && <DetailRow key={field} label={name} value={labelOf(field)} />,
        )}
        {ignored.length > 0 && <ListRow title="Ignored" subtitle={ignored.join(', ')} />}
      </Rows>
    </Section>
  );
}
