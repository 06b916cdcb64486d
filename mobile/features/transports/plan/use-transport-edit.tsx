import type { Change } from '@yardline/domain/activity';
import { TRANSPORT_ENDS, type Transport } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import { transportPatch, type DriverInput, type TransportPatch } from '@yardline/domain/transport-input';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { withConfirmation } from '@/components/dialog';
import { changedValues, useSchemaForm, type Form } from '@/components/form/use-form';
import { Notice } from '@/components/notice';
import { useEditTransportMutation } from '../api';
import { useSaveUnlessConflict } from '../save-unless-conflict';
import { changeInWords } from '../wording';
import { planFormSchema, planOf, type PlanValues } from './plan-form';

type EditValues = PlanValues & Pick<Transport, keyof DriverInput>;

const schema = planFormSchema<EditValues, TransportPatch>(transportPatch);

/** These fields are kept together: the user's start with someone else's end is a window that nobody chose. */
const PAIRS = [
  ['window_start', 'window_end'],
  ...TRANSPORT_ENDS.map((end) => [`${end}_location_id`, `${end}_address`] as const),
] as const;

function valuesOf(transport: Transport): EditValues {
  const { driver_user_id, driver_name, driver_phone, truck, eta, loading_eta } = transport;
  return { ...planOf(transport), driver_user_id, driver_name, driver_phone, truck, eta, loading_eta };
}

function enteredSince(base: Transport, values: EditValues): Partial<EditValues> {
  const changed = changedValues(valuesOf(base), values);
  const paired = PAIRS.filter((pair) => pair.some((field) => field in changed)).flat();
  return { ...changed, ...Object.fromEntries(paired.map((field) => [field, values[field]])) };
}

interface TransportEdit {
  form: Form<EditValues, TransportPatch>;
  /** Sends what the user changed, and `extra`. */
  save: (values: TransportPatch, extra?: TransportPatch) => Promise<void>;
  /** What someone else changed, once a save has been refused for it. */
  changesNotice: ReactNode;
}

/** An edit of the transport as it was when the form opened. */
export function useTransportEdit(transport: Transport): TransportEdit {
  const base = useRef(transport);
  const form = useSchemaForm(schema, valuesOf(transport));
  const [otherChanges, setOtherChanges] = useState<Change[]>([]);
  const [edit] = useEditTransportMutation();
  const saveUnlessConflict = useSaveUnlessConflict();

  /** Moves the form on to the newest version, and keeps what the user has entered. */
  function findConflict(before: Transport, latest: Transport): Error | null {
    base.current = latest;
    const changes = transportChanges(before, latest);
    // A confirmation or a reported problem also makes a new version, but changes none of the form's fields.
    if (changes.length === 0) return null;
    const entered = enteredSince(before, form.getValues());
    form.reset(valuesOf(latest));
    form.reset({ ...valuesOf(latest), ...entered }, { keepDefaultValues: true });
    setOtherChanges(changes);
    return new Error(
      'Not saved: someone else changed this transport. Your input is kept; check it and save again.',
    );
  }

  function save(values: TransportPatch, extra?: TransportPatch): Promise<void> {
    function send(before: Transport): Promise<unknown> {
      const { id, version } = before;
      const patch = { ...changedValues(valuesOf(before), values), ...extra, id, version };
      return withConfirmation((confirm) => edit({ ...patch, confirm }).unwrap());
    }
    return saveUnlessConflict(base.current, send, findConflict);
  }

  const changesNotice = otherChanges.length > 0 && (
    <View role="status">
      <Notice
        icon="swap-horizontal"
        message={['Changed meanwhile', ...otherChanges.map(changeInWords)].join('\n')}
      />
    </View>
  );
  return { form, save, changesNotice };
}
