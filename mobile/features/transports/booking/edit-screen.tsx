import type { Transport } from '@yardline/domain/transport';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '@/components/form/form-screen';
import { goBack } from '@/components/header';
import { Loaded } from '@/components/loaded';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { toast } from '@/store/toast';
import { useTransportQuery } from '../api';
import { PlanFields } from '../plan/plan-fields';
import { useJobEdit } from '../plan/use-job-edit';
import { driverOf } from '../wording';

function EditForm({ transport }: { transport: Transport }): ReactNode {
  const { form, save, changesNotice } = useJobEdit(transport);
  const detail = hrefOf('transport', transport.id);
  return (
    <FormProvider {...form}>
      <FormScreen
        title={`Edit ${transport.number}`}
        backTo={detail}
        form={form}
        note={changesNotice}
        onSubmit={async (values) => {
          await save(values);
          toast.success(`${transport.number} saved`);
          goBack(detail);
        }}
      >
        <VehicleTitle large vehicle={transport.vehicle} />
        <PlanFields noCarrierLabel={driverOf(transport) ? undefined : 'None yet'} />
      </FormScreen>
    </FormProvider>
  );
}

export function EditTransportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTransportQuery(id)} screen={{ title: 'Edit transport', backTo: '/planning' }}>
      {(transport) => <EditForm transport={transport} />}
    </Loaded>
  );
}
