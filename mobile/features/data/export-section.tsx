import { EXPORT_ENTITIES, exportFileName, type ExportEntity } from '@yardline/domain/export';
import { dayIn } from '@yardline/domain/time';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import type { IconName } from '@/components/icon';
import { ListRow, Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { useAction } from '@/hooks/use-action';
import { downloadAndShare } from '@/store/download';
import { useProfile } from '@/store/hooks';

const EXPORTS: Record<ExportEntity, { title: string; icon: IconName }> = {
  vehicles: { title: 'Vehicles', icon: 'car-outline' },
  inspections: { title: 'Inspections', icon: 'clipboard-outline' },
  transports: { title: 'Transports', icon: 'navigate-outline' },
  orders: { title: 'Work orders', icon: 'construct-outline' },
  quotes: { title: 'Quotes', icon: 'pricetag-outline' },
  invoices: { title: 'Invoices', icon: 'receipt-outline' },
  appointments: { title: 'Appointments', icon: 'calendar-outline' },
};

function ExportRow({ entity }: { entity: ExportEntity }): ReactNode {
  const { title, icon } = EXPORTS[entity];
  const { timezone } = useProfile().organisation;
  const [download, busy] = useAction(() =>
    downloadAndShare(`/export/${entity}`, exportFileName(entity, dayIn(timezone)), 'text/csv'),
  );
  return (
    <ListRow title={title} icon={icon}>
      <Button
        size="small"
        variant="outlined"
        label="Export"
        accessibilityLabel={`Export ${title.toLowerCase()}`}
        busy={busy}
        needsConnection
        onPress={download}
      />
    </ListRow>
  );
}

export function ExportSection(): ReactNode {
  return (
    <Section title="Export as CSV">
      <Rows>
        {EXPORT_ENTITIES.map((entity) => (
          <ExportRow key={entity} entity={entity} />
        ))}
      </Rows>
    </Section>
  );
}
