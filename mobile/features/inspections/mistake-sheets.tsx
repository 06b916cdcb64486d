import { moveInput, type Inspection, type MoveInput } from '@yardline/domain/inspection';
import { plateOrVin } from '@yardline/domain/vehicle';
import { pickupsOf, pickupToLink } from '@yardline/domain/yard';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Text } from 'react-native';
import * as z from 'zod';
import { FormSheet } from '@/components/form/form-screen';
import { Checkbox } from '@/components/form/options';
import { useSchemaForm } from '@/components/form/use-form';
import { goBack } from '@/components/header';
import { hrefOf } from '@/constants/links';
import { text } from '@/constants/theme';
import { VehiclePicker } from '@/features/vehicles/vehicle-picker';
import { useYard } from '@/features/yard/use-yard';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { useDeleteInspectionMutation, useLazyInspectionQuery, useMoveInspectionMutation } from './api';

type Pickup = Pick<Inspection, 'completed_pickup' | 'transport_number'>;

/** The offer to undo the pickup that an inspection completed, ticked at first. Gives `[undo_pickup, checkbox]`. */
function useUndoPickup(pickup?: Pickup): [true | undefined, ReactNode] {
  const [isTicked, setTicked] = useState(true);
  if (!pickup?.completed_pickup) return [undefined, null];
  return [
    isTicked || undefined,
    <Checkbox
      key="undo"
      label={`Undo the delivery of ${pickup.transport_number ?? 'its pickup'}`}
      hint="This inspection marked that pickup as delivered."
      value={isTicked}
      onChange={setTicked}
    />,
  ];
}

/** The offer to complete the pickup that brought the right car. Gives `[complete_pickup_id, checkbox]`. */
function useCompletePickup(vehicleId: string, inspection?: Inspection): [string | undefined, ReactNode] {
  const [chosen, setChosen] = useState<boolean>();
  const { yard } = useYard();
  const locationIds = inspection ? [inspection.location_id] : [];
  const pickup = yard && pickupToLink(pickupsOf(yard, vehicleId), { vehicleId, locationIds });
  if (!pickup || pickup.status === 'delivered') return [undefined, null];
  const isTicked = chosen ?? Boolean(inspection?.transport_id);
  return [
    isTicked ? pickup.transport_id : undefined,
    <Checkbox
      key="complete"
      label={`Mark ${pickup.number} delivered`}
      hint="This car is still expected on that pickup. It gets the inspection’s time."
      value={isTicked}
      onChange={setChosen}
    />,
  ];
}

const targetFields = z.object({
  vehicle_id: z.string().min(1, 'Choose the car').pipe(moveInput.shape.vehicle_id),
});

interface MoveSheetProps {
  id: string;
  /** Absent for a deleted inspection, which cannot be read until it has been moved. */
  inspection?: Inspection;
  onClose: () => void;
}

export function MoveSheet({ id, inspection, onClose }: MoveSheetProps): ReactNode {
  const [move] = useMoveInspectionMutation();
  const [undo_pickup, undoOffer] = useUndoPickup(inspection);
  const [presentCarId] = useState(inspection?.vehicle_id);
  const form = useSchemaForm(
    targetFields.refine(({ vehicle_id }) => vehicle_id !== presentCarId, {
      path: ['vehicle_id'],
      error: 'It is on this car already',
    }),
    { vehicle_id: '' },
  );
  const { field, fieldState } = useController({ control: form.control, name: 'vehicle_id' });
  const [complete_pickup_id, completeOffer] = useCompletePickup(field.value, inspection);

  async function save({ vehicle_id }: MoveInput): Promise<void> {
    const { moved_to, vehicle } = await move({ id, vehicle_id, undo_pickup, complete_pickup_id }).unwrap();
    toast.success(`The inspection is now on ${plateOrVin(moved_to ?? vehicle)}`);
    onClose();
  }

  return (
    <FormSheet title="Move to another car" submitLabel="Move" form={form} onSubmit={save} onClose={onClose}>
      <Text style={text.body}>
        {inspection
          ? 'Its photos, time and signature go with it.'
          : 'This brings the deleted inspection back, with its photos, time and signature.'}{' '}
        The report will say which car it was signed for, and who moved it.
      </Text>
      <VehiclePicker
        label="The car that was inspected"
        value={field.value}
        onChange={(chosen) => field.onChange(chosen ?? '')}
        error={fieldState.error?.message}
      />
      {undoOffer}
      {completeOffer}
    </FormSheet>
  );
}

export function DeleteSheet({
  inspection,
  onClose,
}: {
  inspection: Inspection;
  onClose: () => void;
}): ReactNode {
  const [{ id, vehicle_id }] = useState(inspection);
  const [[read], [deleteInspection]] = [useLazyInspectionQuery(), useDeleteInspectionMutation()];
  const [undo_pickup, undoOffer] = useUndoPickup(inspection);
  const form = useSchemaForm(z.object({}), {});

  async function remove(): Promise<void> {
    try {
      // A colleague may have mended the same mistake by moving it to the right car.
      const latest = await read(id).unwrap();
      if (latest.vehicle_id !== vehicle_id) {
        const car = plateOrVin(latest.moved_to ?? latest.vehicle);
        toast.error(`Not deleted: this inspection has just been moved to ${car}.`);
        return onClose();
      }
      await deleteInspection({ id, undo_pickup }).unwrap();
      toast.success('Inspection deleted');
    } catch (error) {
      if (failureOf(error).code !== 'not_found') throw error;
      toast.info('This inspection was already deleted');
    }
    onClose();
    goBack(hrefOf('vehicle', vehicle_id));
  }

  return (
    <FormSheet
      danger
      title="Delete this inspection?"
      submitLabel="Delete"
      form={form}
      onSubmit={remove}
      onClose={onClose}
    >
      <Text style={text.body}>
        It no longer counts for the vehicle’s condition, status, mileage and location, and its photos are
        hidden. If it was done on the wrong car, move it instead.
      </Text>
      {undoOffer}
    </FormSheet>
  );
}
