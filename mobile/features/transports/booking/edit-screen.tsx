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
import { AgreementNotice, OnTheRoadNotice } from '../actions/edit-sheets';
import { useTransportQuery } from '../api';
import { PlanFields } from '../plan/plan-fields';
import { usePlan } from '../plan/plan-form';
import { useJobEdit } from '../plan/use-job-edit';
import { driverOf } from '../wording';
import { CarDetailFields, type CarDetails } from './car-details';

function CarFields(): ReactNode {
  const { plan, change } = usePlan<CarDetails>();
  return <CarDetailFields car={plan} onChange={change} />;
}

function EditForm({ transport }: { transport: Transport }): ReactNode {
  const { job, form, save, changesNotice } = useJobEdit(transport);
  const detail = hrefOf('transport', transport.id);
  return (
    <FormProvider {...form}>
      <FormScreen
        title={`Edit ${transport.number}`}
        backTo={detail}
        form={form}
        note={changesNotice}
        onSubmit={async (values) => {
          if (await save(values)) toast.success(`${transport.number} saved`);
          goBack(detail);
        }}
      >
        <VehicleTitle large vehicle={transport.vehicle} />
        <AgreementNotice job={job} changing="window or route" />
        <OnTheRoadNotice job={job} />
        <CarFields />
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
