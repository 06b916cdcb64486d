import { columnLetter, IMPORT_FIELD_LABELS, type ImportField, type ImportJob } from '@yardline/domain/import';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { choicesOf } from '@/components/choice';
import { Options } from '@/components/form/options';
import { Select } from '@/components/form/select';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { filledColumns } from './import-columns';
import { hasFileOf, useUpload } from './use-upload';

const FIELDS = choicesOf(IMPORT_FIELD_LABELS);
const UNITS = choicesOf({ km: 'Kilometres', miles: 'Miles' });

/** Lets the admin say what each column holds, and opens the preview that follows from it. */
export function ColumnsSheet({ job, onClose }: { job: ImportJob; onClose: () => void }): ReactNode {
  const [fields, setFields] = useState(job.columns.map(({ field }) => field));
  const [unit, setUnit] = useState(job.mileage_unit ?? undefined);
  const { upload, uploading, refusal } = useUpload(({ id }) => {
    onClose();
    router.setParams({ id });
  });
  const hasFile = hasFileOf(job.id);
  const problem = fields.includes('vin') ? refusal : 'Choose the column with the VIN';

  /** A field has one column, so the column that had it is then ignored. */
  function choose(index: number, chosen: ImportField | null): void {
    setFields(fields.map((field, other) => (other === index ? chosen : field === chosen ? null : field)));
    // The new column's header may name another unit.
    if (chosen === 'mileage_km') setUnit(undefined);
  }

  function apply(): Promise<void> {
    const columns = fields
      .flatMap((field, index) => (field ? `${columnLetter(index)}:${field}` : []))
      .join(',');
    return upload({ jobId: job.id, choices: { columns, mileage_unit: unit } });
  }

  const footer = (
    <>
      {problem !== undefined && <Notice tone="danger" message={problem} />}
      {!hasFile && <Notice message={`To apply this, choose ${job.file_name ?? 'the file'} again`} />}
      <Button
        label={hasFile ? 'Apply' : 'Choose the file and apply'}
        busy={uploading}
        disabled={!fields.includes('vin')}
        needsConnection
        onPress={apply}
      />
    </>
  );

  return (
    <Sheet title="Columns" footer={footer} onClose={onClose}>
      {filledColumns(job).flatMap(({ index, name, example }) => [
        <Select
          key={index}
          label={name}
          hint={example && `First value: ${example}`}
          choices={FIELDS}
          none="Ignore"
          value={fields[index]}
          onChange={(field) => choose(index, field)}
        />,
        fields[index] === 'mileage_km' && (
          <Options key="unit" label="The mileage is in" choices={UNITS} value={unit} onChange={setUnit} />
        ),
      ])}
    </Sheet>
  );
}
