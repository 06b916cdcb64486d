import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '@/components/form/form-screen';
import { goBack } from '@/components/header';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { plural } from '@/format/numbers';
import { toast } from '@/store/toast';
import { AgreementNotice, OnTheRoadNotice } from '../actions/edit-sheets';
import { useTransportQuery } from '../api';
import { isTrip, leadCarOf, nounOf, openCarsOf, type Job } from '../job';
import { RouteFields, ScheduleFields } from '../plan/plan-fields';
import { usePlan } from '../plan/plan-form';
import { useJobEdit } from '../plan/use-job-edit';
import { useTripQuery } from '../trip/api';
import { driverOf } from '../wording';
import { CarDetailFields, type CarDetails } from './car-details';

function CarFields(): ReactNode {
  const { plan, change } = usePlan<CarDetails>();
  return <CarDetailFields car={plan} onChange={change} />;
}

function EditForm({ opened }: { opened: Job }): ReactNode {
  const { job, form, save, changesNotice } = useJobEdit(opened);
  const detail = hrefOf(nounOf(job), job.id);
  return (
    <FormProvider {...form}>
      <FormScreen
        title={`Edit ${job.number}`}
        backTo={detail}
        form={form}
        note={changesNotice}
        onSubmit={async (values) => {
          if (await save(values)) toast.success(`${job.number} saved`);
          goBack(detail);
        }}
      >
        {isTrip(job) ? (
          <Notice
            tone="neutral"
            icon="car-outline"
            message={`What you change here is changed for ${plural(openCarsOf(job).length, 'car')}.`}
          />
        ) : (
          <VehicleTitle large vehicle={job.vehicle} />
        )}
        <AgreementNotice job={job} changing="window or route" />
        <OnTheRoadNotice job={job} />
        <RouteFields />
        <ScheduleFields noCarrierLabel={driverOf(leadCarOf(job)) ? undefined : 'None yet'} />
        {!isTrip(job) && <CarFields />}
      </FormScreen>
    </FormProvider>
  );
}

export function EditTransportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTransportQuery(id)} screen={{ title: 'Edit transport', backTo: '/planning' }}>
      {(transport) => <EditForm opened={transport} />}
    </Loaded>
  );
}

export function EditTripScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTripQuery(id)} screen={{ title: 'Edit trip', backTo: '/planning' }}>
      {(trip) => <EditForm opened={trip} />}
    </Loaded>
  );
}
