import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useMay } from '@/store/hooks';
import { ExportSection } from './export-section';
import { ImportSection } from './import-section';

export function DataScreen(): ReactNode {
  return (
    <Screen title="Import and export" backTo="/more">
      {useMay('administer') ? (
        <>
          <ImportSection />
          <ExportSection />
        </>
      ) : (
        <EmptyState icon="lock-closed-outline" title="Only admins import and export" />
      )}
    </Screen>
  );
}
