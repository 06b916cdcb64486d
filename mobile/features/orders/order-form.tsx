import {
  isUnstarted,
  orderFields,
  orderFieldsOf,
  type Order,
  type OrderFields,
  type OrderPatch,
} from '@yardline/domain/order';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { withConfirmation } from '@/components/dialog';
import { DateField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/form-screen';
import { Select } from '@/components/form/select';
import { useCreate } from '@/components/form/use-create';
import { changedValues, useSchemaForm } from '@/components/form/use-form';
import { goBack } from '@/components/header';
import { Loaded } from '@/components/loaded';
import { hrefOf } from '@/constants/links';
import { VehiclePicker } from '@/features/vehicles/vehicle-picker';
import { useAddOrderMutation, useEditOrderMutation, useOrderQuery } from './api';
import { useAssignees } from './assignees';
import { DamageField } from './damage-field';

interface FieldsProps {
  control: Control<OrderFields, unknown, OrderFields>;
  /** The order being edited. */
  order?: Order;
}

function AssigneeField({ control, order }: FieldsProps): ReactNode {
  const { choices, fieldsOf } = useAssignees();
  const user = useController({ control, name: 'assignee_user_id' });
  const organisation = useController({ control, name: 'assignee_org_id' });
  const value = user.field.value ?? organisation.field.value;
  // The present assignee may have been deactivated or disconnected since.
  const isGone = value !== null && !choices.some((choice) => choice.value === value);
  function assign(id: string | null): void {
    const { assignee_user_id, assignee_org_id } = fieldsOf(id);
    user.field.onChange(assignee_user_id);
    organisation.field.onChange(assignee_org_id);
  }
  return (
    <Select
      label="Assignee"
      none={!order || isUnstarted(order.status) ? 'Nobody yet' : undefined}
      choices={isGone ? [{ value, label: order?.assignee_name ?? '' }, ...choices] : choices}
      value={value}
      onChange={assign}
      error={(user.fieldState.error ?? organisation.fieldState.error)?.message}
    />
  );
}

function Fields({ control, order }: FieldsProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'vehicle_id' });
  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="description" label="Description" multiline />
      {(!order || isUnstarted(order.status)) && (
        <VehiclePicker
          clearable
          label="Vehicle"
          stored={order}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
      <DamageField control={control} order={order} />
      <AssigneeField control={control} order={order} />
      <DateField control={control} name="due_date" label="Due date" mode="date" clearable />
    </>
  );
}

/** Asks first if the change would reject an approved quote. */
function useEditOrder(): (patch: OrderPatch & { id: string }) => Promise<Order> {
  const [editOrder] = useEditOrderMutation();
  return (patch) =>
    withConfirmation(
      (confirm) => editOrder({ ...patch, confirm: confirm ?? false }).unwrap(),
      'Reject quote',
    );
}

export function NewOrderScreen(): ReactNode {
  const {
    vehicle,
    title = '',
    damages,
  } = useLocalSearchParams<{ vehicle?: string; title?: string; damages?: string }>();
  const [addOrder] = useAddOrderMutation();
  const create = useCreate({
    noun: 'order',
    add: (input: OrderFields) => addOrder(input).unwrap(),
    edit: useEditOrder(),
  });
  const form = useSchemaForm(orderFields, {
    title,
    description: '',
    vehicle_id: vehicle || null,
    damage_ids: damages ? damages.split(',') : [],
    assignee_user_id: null,
    assignee_org_id: null,
    due_date: null,
  });
  async function save(values: OrderFields): Promise<void> {
    const { id } = await create(values);
    router.replace(hrefOf('order', id));
  }
  return (
    <FormScreen title="New order" backTo="/orders" form={form} onSubmit={save}>
      <Fields control={form.control} />
    </FormScreen>
  );
}

/** Sends only what was changed here, so that it undoes nothing that others changed meanwhile. */
function EditOrder({ order }: { order: Order }): ReactNode {
  const [before] = useState(() => orderFieldsOf(order));
  const editOrder = useEditOrder();
  const form = useSchemaForm(orderFields, before);
  const detail = hrefOf('order', order.id);
  async function save(values: OrderFields): Promise<void> {
    await editOrder({ id: order.id, ...changedValues(before, values) });
    goBack(detail);
  }
  return (
    <FormScreen title={`Edit ${order.number}`} backTo={detail} form={form} onSubmit={save}>
      <Fields control={form.control} order={order} />
    </FormScreen>
  );
}

export function EditOrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useOrderQuery(id)} screen={{ title: 'Edit order', backTo: '/orders' }}>
      {(order) => <EditOrder order={order} />}
    </Loaded>
  );
}
